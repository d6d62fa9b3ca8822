import { createReminderSchema } from '@hanjip/domain/schemas/reminderSchemas';
import { Router } from 'express';

import { parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { buildList } from '../../http/pagination.js';
import { createReminder, listRemindersSentToday } from './reminderService.js';

export function createReminderRouter(context) {
  const router = Router();

  router.get('/spaces/:spaceId/reminders', async (request, response) => {
    response.json(buildList(await listRemindersSentToday(context, request.membership)));
  });

  router.post('/spaces/:spaceId/reminders', async (request, response) => {
    const input = parseWriteInput(createReminderSchema, request);
    sendCreateResult(response, await createReminder(context, request.membership, input));
  });

  return router;
}
