import { MAX_IMPORT_BYTES } from '@hanjip/domain/importLimits';
import { createImportSchema } from '@hanjip/domain/schemas/importSchemas';
import { Router } from 'express';

import { withTemporaryFile } from '../../csv/withTemporaryFile.js';
import { parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { createFileStorage, readFiles } from '../../http/multipart.js';
import { requireManager } from '../../http/permissions.js';
import { createParallelRequestLimit } from '../../http/rateLimits.js';
import { parseId } from '../../http/validation.js';
import { createImportQueue } from './importQueue.js';
import { createImport, previewImport } from './importService.js';
import { listPastImports, previewUndo, undoImport } from './undoService.js';

const FILE_OPTIONS = {
  fieldName: 'file',
  minCount: 1,
  maxCount: 1,
  maxFileBytes: MAX_IMPORT_BYTES,
};

export function createImportRouter(context) {
  const router = Router();
  const queueImportTask = createImportQueue(context);
  const limitParallelImports = createParallelRequestLimit(context.limits.parallelImportsPerAccount);

  /** The upload stays in `fileHandle` while it is queued, and is in memory only while its task runs. */
  async function handleUpload(request, response, fileHandle) {
    await readFiles(request, response, { ...FILE_OPTIONS, storage: createFileStorage(fileHandle) });
    const { isDryRun, ...fields } = parseWriteInput(createImportSchema, request);
    const runImport = isDryRun ? previewImport : createImport;

    const result = await queueImportTask(request, async () => {
      const buffer = Buffer.alloc(request.files[0].size);
      await fileHandle.read(buffer, { position: 0 });
      return runImport(context, request.membership, { ...fields, buffer });
    });
    if (isDryRun) response.json(result);
    else sendCreateResult(response, result);
  }

  router.post(
    '/spaces/:spaceId/imports',
    requireManager,
    limitParallelImports((request, response) =>
      withTemporaryFile(context, (fileHandle) => handleUpload(request, response, fileHandle)),
    ),
  );

  router.get('/spaces/:spaceId/imports', requireManager, async (request, response) => {
    response.json({ items: await listPastImports(context, request.membership.space) });
  });

  router.get(
    '/spaces/:spaceId/imports/:importId/undo',
    requireManager,
    limitParallelImports(async (request, response) => {
      const importId = parseId(request.params.importId);
      response.json(
        await queueImportTask(request, () =>
          previewUndo(context, request.membership.space, importId),
        ),
      );
    }),
  );

  router.delete(
    '/spaces/:spaceId/imports/:importId',
    requireManager,
    limitParallelImports(async (request, response) => {
      const importId = parseId(request.params.importId);
      await queueImportTask(request, () => undoImport(context, request.membership, importId));
      response.status(204).end();
    }),
  );

  return router;
}
