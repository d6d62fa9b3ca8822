import { LANGUAGES } from '@hanjip/domain/languages';
import {
  deviceTokenSchema,
  markNotificationsReadSchema,
} from '@hanjip/domain/schemas/notificationSchemas';
import { Router } from 'express';
import { z } from 'zod';
import { sequencePageQuerySchema } from '../../http/sequencePagination.js';
import { parseId, parseInput } from '../../http/validation.js';
import {
  getInboxPage,
  getUnreadCount,
  markNotificationRead,
  markNotificationsRead,
} from './inboxService.js';
import { registerDeviceToken } from './pushDelivery.js';

const inboxQuerySchema = sequencePageQuerySchema.extend({ language: z.enum(LANGUAGES).optional() });

export function createNotificationRouter(context) {
  const router = Router();

  router.get('/notifications', async (request, response) => {
    const query = parseInput(inboxQuerySchema, request.query);
    response.json(await getInboxPage(context, request.profile, query));
  });

  router.get('/notifications/unread-count', async (request, response) => {
    response.json({ unreadCount: await getUnreadCount(context, request.profile) });
  });

  router.put('/notifications/read', async (request, response) => {
    const input = parseInput(markNotificationsReadSchema, request.body);
    await markNotificationsRead(context, request.profile, input);
    response.status(204).end();
  });

  router.put('/notifications/:notificationId/read', async (request, response) => {
    await markNotificationRead(context, request.profile, parseId(request.params.notificationId));
    response.status(204).end();
  });

  router.put('/device-tokens', async (request, response) => {
    const { profile, session } = request;
    const input = parseInput(deviceTokenSchema, request.body);
    await registerDeviceToken(context, { profile, session }, input);
    response.status(204).end();
  });

  return router;
}
