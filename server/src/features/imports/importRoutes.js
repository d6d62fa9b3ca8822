import { MAX_IMPORT_BYTES } from '@hanjip/domain/importLimits';
import { createImportSchema } from '@hanjip/domain/schemas/importSchemas';
import { Router } from 'express';

import { parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { acceptFiles } from '../../http/multipart.js';
import { requireManager } from '../../http/permissions.js';
import { createParallelRequestLimit } from '../../http/rateLimits.js';
import { parseId } from '../../http/validation.js';
import { createImportQueue } from './importQueue.js';
import { createImport, previewImport } from './importService.js';
import { listPastImports, previewUndo, undoImport } from './undoService.js';

export function createImportRouter(context) {
  const router = Router();
  const queueImportTask = createImportQueue(context);
  const limitParallelImports = createParallelRequestLimit(context.limits.parallelImportsPerAccount);

  router.post(
    '/spaces/:spaceId/imports',
    requireManager,
    limitParallelImports,
    acceptFiles({ fieldName: 'file', minCount: 1, maxCount: 1, maxFileBytes: MAX_IMPORT_BYTES }),
    async (request, response) => {
      const { isDryRun, ...fields } = parseWriteInput(createImportSchema, request);
      const input = { ...fields, buffer: request.files[0].buffer };
      if (isDryRun) {
        response.json(
          await queueImportTask(request, () => previewImport(context, request.membership, input)),
        );
      } else {
        const result = await queueImportTask(request, () =>
          createImport(context, request.membership, input),
        );
        sendCreateResult(response, result);
      }
    },
  );

  router.get('/spaces/:spaceId/imports', requireManager, async (request, response) => {
    response.json({ items: await listPastImports(context, request.membership.space) });
  });

  router.get(
    '/spaces/:spaceId/imports/:importId/undo',
    requireManager,
    limitParallelImports,
    async (request, response) => {
      const importId = parseId(request.params.importId);
      response.json(
        await queueImportTask(request, () =>
          previewUndo(context, request.membership.space, importId),
        ),
      );
    },
  );

  router.delete(
    '/spaces/:spaceId/imports/:importId',
    requireManager,
    limitParallelImports,
    async (request, response) => {
      const importId = parseId(request.params.importId);
      await queueImportTask(request, () => undoImport(context, request.membership, importId));
      response.status(204).end();
    },
  );

  return router;
}
