import { createOnce } from '../../http/idempotency.js';
import { withSpaceLock } from '../../http/permissions.js';
import { loadSequencePage } from '../../http/sequencePagination.js';
import { publishEvent } from '../../realtime/events.js';
import { notifyMembers } from '../notifications/notificationService.js';
import {
  advanceReadPosition,
  deleteReadChatNotification,
  findOwnMessage,
  insertMessage,
  listMessages,
  listUnnotifiedMemberIds,
} from './chatQueries.js';

export function getMessagePage(context, { space, member }, { cursor }) {
  return loadSequencePage(cursor, (range) =>
    listMessages(context.pool, { spaceId: space.id, joinedAt: member.joinedAt, ...range }),
  );
}

export async function markMessagesRead(database, { space, member }, { sequenceNumber }) {
  await advanceReadPosition(database, { spaceId: space.id, memberId: member.id, sequenceNumber });
  await deleteReadChatNotification(database, member.id);
}

/** A member's chat notification exists until they have read everything, and prevents another. */
async function notifyOfMessage(transaction, context, space, message) {
  await notifyMembers(transaction, context, {
    spaceId: space.id,
    memberIds: await listUnnotifiedMemberIds(transaction, space.id),
    actorMemberId: message.authorMemberId,
    type: 'chat_message',
    params: { body: message.body },
  });
}

/** Sending also marks the conversation read up to the new message. */
export function createMessage(context, membership, input) {
  const { id, body } = input;
  return withSpaceLock(context.pool, membership, (transaction, { space, member }) =>
    createOnce(transaction, {
      resourceType: 'message',
      membership: { space, member },
      input,

      findStored: () => findOwnMessage(transaction, { id, memberId: member.id }),
      create: async () => {
        const message = await insertMessage(transaction, {
          id,
          spaceId: space.id,
          memberId: member.id,
          body,
          createdAt: context.clock.now(),
        });
        if (!message) return undefined;
        await markMessagesRead(transaction, { space, member }, message);
        await publishEvent(transaction, { type: 'chat.message', spaceId: space.id });
        await notifyOfMessage(transaction, context, space, message);
        return message;
      },
    }),
  );
}
