import { createMessageSchema, readPositionSchema } from '@hanjip/domain/schemas/messageSchemas';
import { Router } from 'express';
import { parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { requireProperty } from '../../http/permissions.js';
import { sequencePageQuerySchema } from '../../http/sequencePagination.js';
import { parseInput } from '../../http/validation.js';
import { countUnreadMessages } from './chatQueries.js';
import { createMessage, getMessagePage, markMessagesRead } from './chatService.js';

const PATH = '/spaces/:spaceId/messages';

export function createChatRouter(context) {
  const router = Router();
  router.use(PATH, requireProperty);

  router.get(PATH, async (request, response) => {
    const query = parseInput(sequencePageQuerySchema, request.query);
    response.json(await getMessagePage(context, request.membership, query));
  });

  router.post(PATH, async (request, response) => {
    const input = parseWriteInput(createMessageSchema, request);
    sendCreateResult(response, await createMessage(context, request.membership, input));
  });

  router.get(`${PATH}/unread-count`, async (request, response) => {
    const unreadCount = await countUnreadMessages(context.pool, request.membership.member.id);
    response.json({ unreadCount });
  });

  router.put(`${PATH}/read-position`, async (request, response) => {
    const input = parseInput(readPositionSchema, request.body);
    await markMessagesRead(context.pool, request.membership, input);
    response.status(204).end();
  });

  return router;
}
