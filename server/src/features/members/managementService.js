import { hasAccount } from '@hanjip/domain/members';
import { ApiError } from '../../http/ApiError.js';
import { withManagerLock } from '../../http/permissions.js';
import { publishEvent, publishMembershipChange } from '../../realtime/events.js';
import { setRentAccountConfirmed } from '../bankDetails/bankDetailsQueries.js';
import { deleteManagerNotifications } from '../notifications/notificationQueries.js';
import { notifyMembers } from '../notifications/notificationService.js';
import { needsRentAccountConfirmation } from '../spaces/spaceQueries.js';
import { findMember, listManagers, listMembers, updateManagerFlag } from './memberQueries.js';

// A space is managed either by all of its landlords or by one other member. Every function that
// takes a transaction requires the space's lock.

async function setManagerFlag(transaction, { spaceId, memberId, isManager }) {
  const member = await updateManagerFlag(transaction, memberId, isManager);
  await publishMembershipChange(transaction, { profileId: member.profileId, spaceId, member });
}

/** The account for rent may be that member's own, so the remaining managers must confirm it. */
export async function endManagement(transaction, { spaceId, memberId }) {
  await setManagerFlag(transaction, { spaceId, memberId, isManager: false });
  await deleteManagerNotifications(transaction, { spaceId, memberId });
  await setRentAccountConfirmed(transaction, spaceId, false);
  await publishEvent(transaction, { type: 'space.changed', spaceId });
}

/** Makes `managerIds` the only managers, and notifies each member for whom that is a change. */
async function assignManagers(transaction, context, { spaceId, managerIds, actorMemberId }) {
  const previousIds = (await listManagers(transaction, spaceId)).map(({ id }) => id);
  const removedIds = previousIds.filter((id) => !managerIds.includes(id));
  const addedIds = managerIds.filter((id) => !previousIds.includes(id));
  for (const memberId of removedIds) {
    await endManagement(transaction, { spaceId, memberId });
  }
  for (const memberId of addedIds) {
    await setManagerFlag(transaction, { spaceId, memberId, isManager: true });
  }
  await notifyMembers(transaction, context, {
    spaceId,
    memberIds: removedIds,
    actorMemberId,
    type: 'management_ended',
    params: { memberId: managerIds[0] },
  });
  await notifyMembers(transaction, context, {
    spaceId,
    memberIds: addedIds,
    type: 'manager_assigned',
    params: {
      needsRentAccountConfirmation: await needsRentAccountConfirmation(transaction, spaceId),
    },
  });
  await publishEvent(transaction, { type: 'member.changed', spaceId });
}

/** Makes the current landlords the managers. Does nothing in a space without one. */
export async function assignLandlordsAsManagers(transaction, context, { spaceId, actorMemberId }) {
  const members = await listMembers(transaction, spaceId);
  const managerIds = members
    .filter(({ role, leftAt }) => role === 'landlord' && !leftAt)
    .map(({ id }) => id);
  if (managerIds.length === 0) return;
  await assignManagers(transaction, context, { spaceId, managerIds, actorMemberId });
}

/** Moves the caller's management to `memberId`. Both members keep their roles. */
export function transferManagement(context, membership, { memberId }) {
  return withManagerLock(context.pool, membership, async (transaction, { space, member }) => {
    const successor = await findMember(transaction, space.id, memberId);
    if (!successor || successor.leftAt) throw new ApiError('member_not_found');
    if (!hasAccount(successor)) throw new ApiError('account_required');

    const change = { spaceId: space.id, actorMemberId: member.id };
    if (successor.role === 'landlord') {
      await assignLandlordsAsManagers(transaction, context, change);
    } else {
      const managers = await listManagers(transaction, space.id);
      if (managers.length > 1) throw new ApiError('other_landlord_manages');
      await assignManagers(transaction, context, { ...change, managerIds: [memberId] });
    }
    return { ...successor, isManager: true };
  });
}
