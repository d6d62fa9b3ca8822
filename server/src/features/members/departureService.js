import { canManageInvites, canRemoveMember } from '@hanjip/domain/memberPermissions';
import { ApiError } from '../../http/ApiError.js';
import { withSpaceLock } from '../../http/permissions.js';
import { publishEvent, publishMembershipChange } from '../../realtime/events.js';
import { getNetMinor } from '../balances/balanceQueries.js';
import { generateSpaceBills } from '../bills/billGeneration.js';
import { listHeldDeposits } from '../deposits/depositQueries.js';
import { revokeMemberInvites, revokeSpaceInvites } from '../invites/inviteQueries.js';
import { replaceGeneralInvite } from '../invites/inviteService.js';
import { generateChargesForSpaces } from '../rent/chargeGeneration.js';
import { listUnpaidRent } from '../rent/chargeQueries.js';
import { endTenancy } from '../tenancies/tenancyService.js';
import { findMember, markMemberDeparted } from './memberQueries.js';

/** Lists the amounts that keep a member from leaving, as `{ code, amountMinor }`. */
export async function listDepartureBlockers(database, { memberId }) {
  const netMinor = await getNetMinor(database, memberId);
  const [unpaidRent] = await listUnpaidRent(database, [memberId]);
  const [heldDeposit] = await listHeldDeposits(database, [memberId]);
  return [
    { code: 'net_not_zero', amountMinor: netMinor },
    { code: 'unpaid_rent', amountMinor: unpaidRent?.unpaidMinor ?? 0 },
    { code: 'deposit_held', amountMinor: heldDeposit?.heldMinor ?? 0 },
  ].filter(({ amountMinor }) => amountMinor !== 0);
}

/** Ends a membership without any check. The caller holds the space's lock. */
export async function departMember(transaction, { clock }, { space, memberId }) {
  const now = clock.now();
  const spaceId = space.id;
  const { profileId } = await markMemberDeparted(transaction, memberId, now);
  await endTenancy(transaction, { spaceId, memberId, now });
  if (profileId) {
    await publishMembershipChange(transaction, { profileId, spaceId, member: null });
  }
  if ((await revokeMemberInvites(transaction, { spaceId, memberId, now })) > 0) {
    await publishEvent(transaction, { type: 'invite.changed', spaceId });
  }
  await publishEvent(transaction, { type: 'member.changed', spaceId });
}

async function getRemovableMember(database, { space, member }, memberId) {
  const targetMember = await findMember(database, space.id, memberId);
  if (!targetMember) throw new ApiError('member_not_found');
  if (!canRemoveMember(member, targetMember)) throw new ApiError('forbidden');
  return targetMember;
}

export async function previewRemoval({ pool }, membership, memberId) {
  await getRemovableMember(pool, membership, memberId);
  return listDepartureBlockers(pool, { memberId });
}

/** Voids every code that `removedMember` could use to rejoin. */
async function voidKnownInvites(transaction, { space, removedMember, now }) {
  await replaceGeneralInvite(transaction, space.id, now);
  if (canManageInvites(space, removedMember)) {
    await revokeSpaceInvites(transaction, { spaceId: space.id, now });
  }
}

/** Removes `memberId`, who may be the caller. Removing a departed member changes nothing. */
export async function removeMember(context, membership, memberId) {
  await generateSpaceBills(context, [membership.space.id]);
  return withSpaceLock(context.pool, membership, async (transaction, { space, member }) => {
    const removedMember = await getRemovableMember(transaction, { space, member }, memberId);
    if (removedMember.leftAt) return;
    if (removedMember.isManager) throw new ApiError('management_transfer_required');
    const now = context.clock.now();
    // Rent that the job has not charged yet is unpaid too.
    await generateChargesForSpaces(transaction, { spaceIds: [space.id], now });
    const blockers = await listDepartureBlockers(transaction, { memberId });
    if (blockers.length > 0) throw new ApiError('departure_blocked', { blockers });
    await departMember(transaction, context, { space, memberId });
    if (removedMember.role !== 'guest' && removedMember.id !== member.id) {
      await voidKnownInvites(transaction, { space, removedMember, now });
    }
  });
}
