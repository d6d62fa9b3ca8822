import { withTransaction } from '../../database/withTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import { withSpaceLock } from '../../http/permissions.js';
import { publishEvents } from '../../realtime/events.js';
import {
  deleteBlock,
  deleteBlockedNotifications,
  insertBlock,
  listAffectedSpaceIds,
} from './blockQueries.js';
import { getReceivedMessage } from './chatService.js';

/** Reaches only the blocker's own phones. */
async function publishBlockChange(transaction, block) {
  const spaceIds = await listAffectedSpaceIds(transaction, block);
  await publishEvents(
    transaction,
    spaceIds.map((spaceId) => ({ type: 'chat.message', spaceId, profileId: block.profileId })),
  );
}

/** Hides the author's chat messages from the caller, in every space. A repeat changes nothing. */
export function blockMessageAuthor({ pool, clock }, membership, messageId) {
  return withSpaceLock(pool, membership, async (transaction, { space, member }) => {
    const message = await getReceivedMessage(transaction, { space, member }, messageId);
    if (message.authorProfileId === null) throw new ApiError('member_not_found');

    const block = { profileId: member.profileId, blockedProfileId: message.authorProfileId };
    await insertBlock(transaction, block, clock.now());
    await deleteBlockedNotifications(transaction, block);
    await publishBlockChange(transaction, block);
  });
}

/** An unknown `blockId` changes nothing, so a repeat succeeds. */
export function removeBlock({ pool }, profile, blockId) {
  return withTransaction(pool, async (transaction) => {
    const block = await deleteBlock(transaction, { id: blockId, profileId: profile.id });
    if (block) await publishBlockChange(transaction, block);
  });
}
