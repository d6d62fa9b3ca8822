import { createOnce } from '../../http/idempotency.js';
import { withSpaceLock } from '../../http/permissions.js';
import { loadSequencePage } from '../../http/sequencePagination.js';
import { publishEvent } from '../../realtime/events.js';
import {
  advanceReadPosition,
  countUnreadMessages,
  findOwnMessage,
  insertMessage,
  listMessages,
} from './chatQueries.js';

// The badge shows "99+" above 99, so counting further would only cost time.
const MAX_UNREAD_COUNT = 100;

export function getMessagePage(context, { space, member }, { cursor }) {
  return loadSequencePage(cursor, (range) =>
    listMessages(context.pool, { spaceId: space.id, joinedAt: member.joinedAt, ...range }),
  );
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
        await advanceReadPosition(transaction, {
          spaceId: space.id,
          memberId: member.id,
          sequenceNumber: message.sequenceNumber,
        });
        await publishEvent(transaction, { type: 'chat.message', spaceId: space.id });
        return message;
      },
    }),
  );
}

export function getUnreadCount(context, { space, member }) {
  return countUnreadMessages(context.pool, {
    spaceId: space.id,
    memberId: member.id,
    joinedAt: member.joinedAt,
    limit: MAX_UNREAD_COUNT,
  });
}

export async function markMessagesRead(context, { space, member }, { sequenceNumber }) {
  await advanceReadPosition(context.pool, {
    spaceId: space.id,
    memberId: member.id,
    sequenceNumber,
  });
}
