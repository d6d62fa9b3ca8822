import { MAX_IMPORT_BYTES } from '@hanjip/domain/importLimits';
import { createImportSchema } from '@hanjip/domain/schemas/importSchemas';
import { Router } from 'express';

import { parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { acceptFiles } from '../../http/multipart.js';
import { requireManager } from '../../http/permissions.js';
import { parseId } from '../../http/validation.js';
import { createImport, previewImport } from './importService.js';
import { listPastImports, previewUndo, undoImport } from './undoService.js';

export function createImportRouter(context) {
  const router = Router();

  router.post(
    '/spaces/:spaceId/imports',
    requireManager,
    acceptFiles({ fieldName: 'file', minCount: 1, maxCount: 1, maxFileBytes: MAX_IMPORT_BYTES }),
    async (request, response) => {
      const { isDryRun, ...fields } = parseWriteInput(createImportSchema, request);
      const input = { ...fields, buffer: request.files[0].buffer };
      if (isDryRun) {
        response.json(await previewImport(context, request.membership, input));
      } else {
        sendCreateResult(response, await createImport(context, request.membership, input));
      }
    },
  );

  router.get('/spaces/:spaceId/imports', requireManager, async (request, response) => {
    response.json({ items: await listPastImports(context, request.membership.space) });
  });

  router.get(
    '/spaces/:spaceId/imports/:importId/undo',
    requireManager,
    async (request, response) => {
      response.json(
        await previewUndo(context, request.membership.space, parseId(request.params.importId)),
      );
    },
  );

  router.delete('/spaces/:spaceId/imports/:importId', requireManager, async (request, response) => {
    await undoImport(context, request.membership, parseId(request.params.importId));
    response.status(204).end();
  });

  return router;
}
