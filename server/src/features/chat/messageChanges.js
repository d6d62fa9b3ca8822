import { z } from 'zod';
import { calculateFingerprint } from '../../http/fingerprints.js';
import { encodeCursor } from '../../http/pagination.js';
import { getConversationState, listDeletedMessageIds, listMessages } from './chatQueries.js';
import { getMessagePage } from './chatService.js';

/** Past this many new or deleted messages, the client starts again from the newest page. */
const MAX_CHANGE_COUNT = 200;

/** What a client has applied. `viewKey` changes when earlier messages appear, vanish or change author. */
export const syncPositionSchema = z.object({
  sequenceNumber: z.int().nonnegative(),
  deletionNumber: z.int().nonnegative(),
  viewKey: z.string().regex(/^[\w-]+$/),
});

/** Returns undefined if the client's messages cannot be updated from `previous` to `current`. */
async function findChanges(database, membership, { previous, current }) {
  // A position ahead of the database comes from before a restored backup.
  const isContinuous =
    previous?.viewKey === current.viewKey &&
    previous.sequenceNumber <= current.sequenceNumber &&
    previous.deletionNumber <= current.deletionNumber;
  if (!isContinuous) return undefined;

  const limit = MAX_CHANGE_COUNT + 1;
  const items = await listMessages(database, membership, {
    afterSequenceNumber: previous.sequenceNumber,
    beforeSequenceNumber: current.sequenceNumber + 1,
    limit,
  });
  const deletedIds = await listDeletedMessageIds(database, {
    spaceId: membership.space.id,
    afterDeletionNumber: previous.deletionNumber,
    limit,
  });
  if (items.length + deletedIds.length > MAX_CHANGE_COUNT) return undefined;
  return { isReset: false, items, deletedIds };
}

async function getReset(context, membership, { sequenceNumber }) {
  const { items, nextCursor } = await getMessagePage(context, membership, {
    beforeSequenceNumber: sequenceNumber + 1,
  });
  return { isReset: true, items, deletedIds: [], hasEarlier: nextCursor !== null };
}

/**
 * Returns the messages sent and deleted since the position `previous`, or else the newest page.
 * The new position is read first, so a concurrent change is reported again and never missed.
 */
export async function getMessageChanges(context, membership, previous) {
  const { member } = membership;
  const { sequenceNumber, deletionNumber, blockIds, mergeCount, unreadCount } =
    await getConversationState(context.pool, member.id);
  const viewKey = calculateFingerprint([member.id, member.joinedAt, blockIds, mergeCount]);
  const current = { sequenceNumber, deletionNumber, viewKey };

  const changes =
    (await findChanges(context.pool, membership, { previous, current })) ??
    (await getReset(context, membership, current));
  return {
    ...changes,
    lastSequenceNumber: sequenceNumber,
    unreadCount,
    syncCursor: encodeCursor(current),
  };
}
