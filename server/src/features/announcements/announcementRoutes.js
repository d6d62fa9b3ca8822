import {
  createAnnouncementSchema,
  updateAnnouncementSchema,
} from '@hanjip/domain/schemas/announcementSchemas';
import { Router } from 'express';
import { parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { requireManager, requireProperty } from '../../http/permissions.js';
import { sequencePageQuerySchema } from '../../http/sequencePagination.js';
import { parseId, parseInput } from '../../http/validation.js';
import {
  createAnnouncement,
  deleteAnnouncement,
  getAnnouncementPage,
  updateAnnouncement,
} from './announcementService.js';

const PATH = '/spaces/:spaceId/announcements';

export function createAnnouncementRouter(context) {
  const router = Router();
  router.use(PATH, requireProperty);

  router.get(PATH, async (request, response) => {
    const query = parseInput(sequencePageQuerySchema, request.query);
    response.json(await getAnnouncementPage(context, request.membership, query));
  });

  router.post(PATH, requireManager, async (request, response) => {
    const input = parseWriteInput(createAnnouncementSchema, request);
    sendCreateResult(response, await createAnnouncement(context, request.membership, input));
  });

  router.put(`${PATH}/:announcementId`, requireManager, async (request, response) => {
    const announcementId = parseId(request.params.announcementId);
    const input = parseInput(updateAnnouncementSchema, request.body);
    response.json(await updateAnnouncement(context, request.membership, announcementId, input));
  });

  router.delete(`${PATH}/:announcementId`, requireManager, async (request, response) => {
    await deleteAnnouncement(context, request.membership, parseId(request.params.announcementId));
    response.status(204).end();
  });

  return router;
}
