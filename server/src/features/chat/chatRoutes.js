import {
  createMessageSchema,
  messageReportSchema,
  readPositionSchema,
} from '@hanjip/domain/schemas/messageSchemas';
import { Router } from 'express';
import { z } from 'zod';
import { parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { buildList, createCursorSchema } from '../../http/pagination.js';
import { requireManager, requireProperty } from '../../http/permissions.js';
import { sequencePageQuerySchema } from '../../http/sequencePagination.js';
import { parseId, parseInput } from '../../http/validation.js';
import { listBlocks } from './blockQueries.js';
import { blockMessageAuthor, removeBlock } from './blockService.js';
import { countUnreadMessages } from './chatQueries.js';
import { createMessage, deleteMessage, getMessagePage, markMessagesRead } from './chatService.js';
import { getMessageChanges, syncPositionSchema } from './messageChanges.js';
import { getReportedMessage, reportMessage } from './reportService.js';

const PATH = '/spaces/:spaceId/messages';
const MESSAGE_PATH = `${PATH}/:messageId`;

const pageQuerySchema = sequencePageQuerySchema.extend({
  beforeSequenceNumber: z.coerce.number().int().positive().optional(),
});
const changesQuerySchema = z.object({ cursor: createCursorSchema(syncPositionSchema) });

function parseMessageId(request) {
  return parseId(request.params.messageId, 'message_not_found');
}

export function createChatRouter(context) {
  const router = Router();
  router.use(PATH, requireProperty);

  router.get(PATH, async (request, response) => {
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await getMessagePage(context, request.membership, query));
  });

  router.post(PATH, async (request, response) => {
    const input = parseWriteInput(createMessageSchema, request);
    sendCreateResult(response, await createMessage(context, request.membership, input));
  });

  router.get(`${PATH}/changes`, async (request, response) => {
    const { cursor } = parseInput(changesQuerySchema, request.query);
    response.json(await getMessageChanges(context, request.membership, cursor));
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

  router.delete(MESSAGE_PATH, async (request, response) => {
    await deleteMessage(context, request.membership, parseMessageId(request));
    response.status(204).end();
  });

  router.put(`${MESSAGE_PATH}/report`, async (request, response) => {
    const messageId = parseMessageId(request);
    const { reason } = parseInput(messageReportSchema, request.body);
    await reportMessage(context, request.membership, { messageId, reason });
    response.status(204).end();
  });

  router.get(`${MESSAGE_PATH}/report`, requireManager, async (request, response) => {
    response.json(await getReportedMessage(context, request.membership, parseMessageId(request)));
  });

  router.put(`${MESSAGE_PATH}/author-block`, async (request, response) => {
    await blockMessageAuthor(context, request.membership, parseMessageId(request));
    response.status(204).end();
  });

  router.get('/blocks', async (request, response) => {
    response.json(buildList(await listBlocks(context.pool, request.profile.id)));
  });

  router.delete('/blocks/:blockId', async (request, response) => {
    await removeBlock(context, request.profile, parseId(request.params.blockId));
    response.status(204).end();
  });

  return router;
}
