import { ApiError } from '../../http/ApiError.js';
import { withSpaceLock } from '../../http/permissions.js';
import { publishEvent } from '../../realtime/events.js';
import { getNetMinor } from '../balances/balanceQueries.js';
import { deleteArchive, upsertArchive } from './archiveQueries.js';

/** An archive affects only the member's own Home, so only their account receives the event. */
function publishArchiveChange(transaction, { space, member }) {
  const { profileId } = member;
  return publishEvent(transaction, { type: 'space.changed', spaceId: space.id, profileId });
}

export function archiveSpace({ pool }, membership) {
  return withSpaceLock(pool, membership, async (transaction, { space, member }) => {
    if (space.kind !== 'friend_group') throw new ApiError('archive_friend_group_only');
    const netMinor = await getNetMinor(transaction, member.id);
    if (netMinor !== 0) throw new ApiError('archive_balance_open');

    await upsertArchive(transaction, member.id);
    await publishArchiveChange(transaction, { space, member });
  });
}

export function unarchiveSpace({ pool }, membership) {
  return withSpaceLock(pool, membership, async (transaction, { space, member }) => {
    await deleteArchive(transaction, member.id);
    await publishArchiveChange(transaction, { space, member });
  });
}
