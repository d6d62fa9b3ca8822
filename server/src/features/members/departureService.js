import { getLocalDate } from '@hanjip/domain/dates';
import { canManageInvites, canRemoveMember, isSoleManager } from '@hanjip/domain/memberPermissions';
import { hasAccount } from '@hanjip/domain/members';
import { ApiError } from '../../http/ApiError.js';
import { withSpaceLock } from '../../http/permissions.js';
import { publishEvent, publishMembershipChange } from '../../realtime/events.js';
import { getNetMinor } from '../balances/balanceQueries.js';
import { generateSpaceBills } from '../bills/billGeneration.js';
import { listUnbilledBills } from '../bills/billViews.js';
import {
  revokeCreatedInvites,
  revokeSpaceInvites,
  revokeTakeOverInvites,
} from '../invites/inviteQueries.js';
import { replaceGeneralInvite } from '../invites/inviteService.js';
import { listTenancyBlockers } from '../moveOut/moveOutService.js';
import { notifyManagers, notifyMembers } from '../notifications/notificationService.js';
import { endTenancy } from '../tenancies/tenancyService.js';
import { endManagement } from './managementService.js';
import { findMember, listManagers, markMemberDeparted } from './memberQueries.js';

/** Lists the amounts that keep a member from leaving, as `{ code, amountMinor }`. */
async function listDepartureBlockers(database, { spaceId, memberId, now }) {
  const netMinor = await getNetMinor(database, memberId);
  const blockers = await listTenancyBlockers(database, { spaceId, memberId, now });
  return netMinor === 0 ? blockers : [{ code: 'net_not_zero', amountMinor: netMinor }, ...blockers];
}

/** Ends a membership without any check. The caller holds the space's lock. */
export async function departMember(transaction, context, { spaceId, memberId, actorMemberId }) {
  const now = context.clock.now();
  const { role, isManager } = await findMember(transaction, spaceId, memberId);
  if (isManager) await endManagement(transaction, { spaceId, memberId });
  const { profileId } = await markMemberDeparted(transaction, memberId, now);
  await endTenancy(transaction, { spaceId, memberId, now });
  if (profileId) {
    await publishMembershipChange(transaction, { profileId, spaceId, member: null });
  }
  if ((await revokeTakeOverInvites(transaction, { spaceId, memberId, now })) > 0) {
    await publishEvent(transaction, { type: 'invite.changed', spaceId });
  }
  if (role === 'tenant') {
    const draft = { spaceId, actorMemberId, type: 'tenant_left', params: { memberId } };
    await notifyManagers(transaction, context, draft);
  }
  await publishEvent(transaction, { type: 'member.changed', spaceId });
}

async function getRemovableMember(database, { space, member }, memberId) {
  const targetMember = await findMember(database, space.id, memberId);
  if (!targetMember) throw new ApiError('member_not_found');
  if (!canRemoveMember(member, targetMember)) throw new ApiError('forbidden');
  return targetMember;
}

/** Returns the `blockers` of a removal, and the `unbilledBills` that it would leave to the others. */
export async function previewRemoval({ pool, clock }, membership, memberId) {
  await getRemovableMember(pool, membership, memberId);
  const { id: spaceId, timeZone } = membership.space;
  const now = clock.now();
  const today = getLocalDate(now, timeZone);
  return {
    blockers: await listDepartureBlockers(pool, { spaceId, memberId, now }),
    unbilledBills: await listUnbilledBills(pool, { spaceId, memberId, today }),
  };
}

/** Voids every code that `removedMember` could use to rejoin. */
async function voidKnownInvites(transaction, { space, removedMember, now }) {
  await replaceGeneralInvite(transaction, space.id, now);
  if (canManageInvites(space, removedMember)) {
    await revokeSpaceInvites(transaction, { spaceId: space.id, now });
  } else {
    await revokeCreatedInvites(transaction, { spaceId: space.id, memberId: removedMember.id, now });
  }
}

/** Removes `memberId`, who may be the caller. Removing a departed member changes nothing. */
export async function removeMember(context, membership, memberId) {
  await generateSpaceBills(context, [membership.space.id]);
  return withSpaceLock(context.pool, membership, async (transaction, { space, member }) => {
    const removedMember = await getRemovableMember(transaction, { space, member }, memberId);
    if (removedMember.leftAt) return;
    if (isSoleManager(await listManagers(transaction, space.id), removedMember)) {
      throw new ApiError('management_transfer_required');
    }
    const now = context.clock.now();
    const blockers = await listDepartureBlockers(transaction, { spaceId: space.id, memberId, now });
    if (blockers.length > 0) throw new ApiError('departure_blocked', { blockers });

    const change = { spaceId: space.id, actorMemberId: member.id };
    if (hasAccount(removedMember) && memberId !== member.id) {
      // A departed member cannot be notified, so this comes first.
      await notifyMembers(transaction, context, {
        ...change,
        memberIds: [memberId],
        type: 'member_removed',
      });
      await voidKnownInvites(transaction, { space, removedMember, now });
    }
    await departMember(transaction, context, { ...change, memberId });
  });
}
