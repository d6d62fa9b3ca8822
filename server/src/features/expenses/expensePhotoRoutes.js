import { uploadExpensePhotoSchema } from '@hanjip/domain/schemas/expenseSchemas';
import { Router } from 'express';

import { parseDeletionOptions, parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { parseId } from '../../http/validation.js';
import { sendPhoto } from '../photos/photoStorage.js';
import { acceptPhotos } from '../photos/photoUploads.js';
import {
  addExpensePhoto,
  getExpensePhotoFileName,
  removeExpensePhoto,
} from './expensePhotoService.js';

const PATH = '/spaces/:spaceId/expenses/:expenseId/photos';

function parsePhotoKey(params) {
  return { expenseId: parseId(params.expenseId), photoId: parseId(params.photoId) };
}

export function createExpensePhotoRouter(context) {
  const router = Router();

  router.post(
    PATH,
    acceptPhotos(
      context,
      { fieldName: 'file', minCount: 1, maxCount: 1 },
      async (request, response) => {
        const expenseId = parseId(request.params.expenseId);
        const input = parseWriteInput(uploadExpensePhotoSchema, request);
        const upload = { expenseId, input, files: request.files };
        sendCreateResult(response, await addExpensePhoto(context, request.membership, upload));
      },
    ),
  );

  router.get(`${PATH}/:photoId`, async (request, response) => {
    const photoKey = parsePhotoKey(request.params);
    const fileName = await getExpensePhotoFileName(context, request.membership, photoKey);
    await sendPhoto(context, response, fileName);
  });

  router.delete(`${PATH}/:photoId`, async (request, response) => {
    const photoKey = parsePhotoKey(request.params);
    await removeExpensePhoto(context, request.membership, photoKey, parseDeletionOptions(request));
    response.status(204).end();
  });

  return router;
}
