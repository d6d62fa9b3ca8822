import {
  createMaintenanceRequestSchema,
  createMaintenanceUpdateSchema,
  maintenanceStatusSchema,
  MAX_MAINTENANCE_PHOTO_COUNT,
} from '@hanjip/domain/schemas/maintenanceSchemas';
import { Router } from 'express';
import { z } from 'zod';
import { parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { requireManager, requireProperty } from '../../http/permissions.js';
import { sequencePageQuerySchema } from '../../http/sequencePagination.js';
import { parseId, parseInput } from '../../http/validation.js';
import { sendPhoto } from '../photos/photoStorage.js';
import { acceptPhotos } from '../photos/photoUploads.js';
import {
  createRequest,
  createUpdate,
  getPhotoFileName,
  getRequestPage,
  getRequestWithUpdates,
} from './maintenanceService.js';

const PATH = '/spaces/:spaceId/maintenance-requests';

const listQuerySchema = sequencePageQuerySchema.extend({
  status: maintenanceStatusSchema.optional(),
});
const photoParamsSchema = z.object({ photoIndex: z.coerce.number().int().nonnegative() });

export function createMaintenanceRouter(context) {
  const router = Router();
  router.use(PATH, requireProperty);

  router.get(PATH, async (request, response) => {
    const query = parseInput(listQuerySchema, request.query);
    response.json(await getRequestPage(context, request.membership, query));
  });

  router.post(
    PATH,
    acceptPhotos(
      context,
      { fieldName: 'photos', maxCount: MAX_MAINTENANCE_PHOTO_COUNT },
      async (request, response) => {
        const input = parseWriteInput(createMaintenanceRequestSchema, request);
        const result = await createRequest(context, request.membership, input, request.files);
        sendCreateResult(response, result);
      },
    ),
  );

  router.get(`${PATH}/:requestId`, async (request, response) => {
    const requestId = parseId(request.params.requestId);
    response.json(await getRequestWithUpdates(context, request.membership, requestId));
  });

  router.get(`${PATH}/:requestId/photos/:photoIndex`, async (request, response) => {
    const requestId = parseId(request.params.requestId);
    const { photoIndex } = parseInput(photoParamsSchema, request.params);
    const fileName = await getPhotoFileName(context, request.membership, requestId, photoIndex);
    await sendPhoto(context, response, fileName);
  });

  router.post(`${PATH}/:requestId/updates`, requireManager, async (request, response) => {
    const requestId = parseId(request.params.requestId);
    const input = parseWriteInput(createMaintenanceUpdateSchema, request);
    sendCreateResult(response, await createUpdate(context, request.membership, requestId, input));
  });

  return router;
}
