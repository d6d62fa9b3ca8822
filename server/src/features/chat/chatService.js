import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import { assertSelfOrManager, withSpaceLock } from '../../http/permissions.js';
import { loadSequencePage } from '../../http/sequencePagination.js';
import { publishEvent } from '../../realtime/events.js';
import { deleteNotifications } from '../notifications/notificationQueries.js';
import { notifyMembers } from '../notifications/notificationService.js';
import {
  advanceReadPosition,
  deleteReadChatNotification,
  eraseMessage,
  findMessage,
  findOwnMessage,
  insertMessage,
  listMessages,
  listNotifiableMemberIds,
} from './chatQueries.js';
import { isChatSuspended } from './suspensionQueries.js';

export function getMessagePage({ pool }, membership, { cursor, beforeSequenceNumber }) {
  const sortKey = beforeSequenceNumber ? [beforeSequenceNumber] : cursor;
  return loadSequencePage(sortKey, (range) => listMessages(pool, membership, range));
}

/** Returns a message, possibly deleted, that someone else sent since the member joined. */
export async function getReceivedMessage(database, { space, member }, messageId) {
  const message = await findMessage(database, { spaceId: space.id, messageId });
  if (!message || message.createdAt < member.joinedAt) throw new ApiError('message_not_found');
  if (message.authorMemberId === member.id) throw new ApiError('forbidden');
  return message;
}

export async function markMessagesRead(database, { space, member }, { sequenceNumber }) {
  await advanceReadPosition(database, { spaceId: space.id, memberId: member.id, sequenceNumber });
  await deleteReadChatNotification(database, member.id);
}

/** A member's chat notification exists until they have read everything, and prevents another. */
async function notifyOfMessage(transaction, context, { space, member }, message) {
  const audience = { spaceId: space.id, authorProfileId: member.profileId };
  await notifyMembers(transaction, context, {
    spaceId: space.id,
    memberIds: await listNotifiableMemberIds(transaction, audience),
    actorMemberId: message.authorMemberId,
    type: 'chat_message',
    params: { messageId: message.id, body: message.body },
  });
}

async function findStoredMessage(transaction, { id, memberId }) {
  const message = await findOwnMessage(transaction, { id, memberId });
  if (message?.body === null) throw new ApiError('resource_deleted');
  return message;
}

/** Sending also marks the conversation read up to the new message. */
export function createMessage(context, membership, input) {
  const { id, body } = input;
  return withSpaceLock(context.pool, membership, (transaction, { space, member }) =>
    createOnce(transaction, {
      resourceType: 'message',
      membership: { space, member },
      input,

      findStored: () => findStoredMessage(transaction, { id, memberId: member.id }),
      create: async () => {
        if (await isChatSuspended(transaction, member.profileId)) {
          throw new ApiError('chat_suspended');
        }
        const message = await insertMessage(transaction, {
          id,
          spaceId: space.id,
          member,
          body,
          createdAt: context.clock.now(),
        });
        if (!message) return undefined;
        await markMessagesRead(transaction, { space, member }, message);
        await publishEvent(transaction, { type: 'chat.message', spaceId: space.id });
        await notifyOfMessage(transaction, context, { space, member }, message);
        return message;
      },
    }),
  );
}

/** Deleting the notifications also cancels their pending pushes. A repeat changes nothing. */
export async function removeMessage(transaction, { spaceId, messageId }) {
  if ((await eraseMessage(transaction, { spaceId, messageId })) === 0) return;
  await deleteNotifications(transaction, { spaceId, type: 'chat_message', params: { messageId } });
  await publishEvent(transaction, { type: 'chat.message', spaceId });
}

export function deleteMessage(context, membership, messageId) {
  return withSpaceLock(context.pool, membership, async (transaction, { space, member }) => {
    const message = await findMessage(transaction, { spaceId: space.id, messageId });
    if (!message) throw new ApiError('message_not_found');
    assertSelfOrManager(member, message.authorMemberId);
    await removeMessage(transaction, { spaceId: space.id, messageId: message.id });
  });
}
