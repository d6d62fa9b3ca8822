import { canMergeMembers } from '@hanjip/domain/memberPermissions';
import { doesManagementPass } from '@hanjip/domain/members';
import { withSpaceTransaction } from '../../database/spaceLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { publishEvent } from '../../realtime/events.js';
import { getNetMinor } from '../balances/balanceQueries.js';
import { assignLandlordsAsManagers } from '../members/managementService.js';
import {
  countCurrentMembers,
  findMember,
  findProfileMember,
  listManagers,
  listMembers,
} from '../members/memberQueries.js';
import { addAccountMember, assertBelowMemberLimit } from '../members/memberService.js';
import { notifyManagers } from '../notifications/notificationService.js';
import { findTenancy } from '../tenancies/tenancyQueries.js';
import { findInviteByCode, markInviteAccepted } from './inviteQueries.js';
import { isTakeOverInvite } from './inviteService.js';

const FAILED_ATTEMPT_CODES = ['invite_not_found', 'invite_expired'];

/**
 * Counts an attempt before `action` runs, so that parallel guesses cannot exceed the limits.
 * A visitor of the invite page has no `profileId`.
 */
async function limitFailedAttempts({ rateLimiters }, { profileId, ipAddress }, action) {
  if (profileId) await rateLimiters.inviteByAccount.consume(profileId);
  await rateLimiters.inviteByIp.consume(ipAddress);
  let isFailedAttempt = false;
  try {
    return await action();
  } catch (error) {
    isFailedAttempt = FAILED_ATTEMPT_CODES.includes(error.code);
    throw error;
  } finally {
    if (!isFailedAttempt) {
      if (profileId) await rateLimiters.inviteByAccount.refund(profileId);
      await rateLimiters.inviteByIp.refund(ipAddress);
    }
  }
}

async function getInvite(database, inviteCode) {
  const invite = await findInviteByCode(database, inviteCode);
  if (!invite || invite.revokedAt) throw new ApiError('invite_not_found');
  return invite;
}

function assertInviteOpen(invite, now) {
  if (invite.acceptedBy) throw new ApiError('invite_not_found');
  if (invite.expiresAt <= now) throw new ApiError('invite_expired');
}

/** Returns `{ spaceName, spaceKind }`: all that a code reveals without an account. */
export function getInvitedSpace(context, ipAddress, inviteCode) {
  return limitFailedAttempts(context, { ipAddress }, async () => {
    const invite = await getInvite(context.pool, inviteCode);
    assertInviteOpen(invite, context.clock.now());
    return { spaceName: invite.spaceName, spaceKind: invite.spaceKind };
  });
}

/** @param ownMember The caller's current or departed member in the invite's space, if any. */
async function assertJoinable(database, { invite, ownMember, now }) {
  if (ownMember && !ownMember.leftAt) {
    throw new ApiError('already_member', { spaceId: invite.spaceId, spaceName: invite.spaceName });
  }
  assertInviteOpen(invite, now);
  if (!isTakeOverInvite(invite)) {
    await assertBelowMemberLimit(database, invite.spaceId);
  } else if (ownMember) {
    throw new ApiError('guest_claim_conflict');
  }
}

function getInvitedRole({ role, spaceKind }) {
  return role ?? (spaceKind === 'property' ? 'tenant' : 'member');
}

/** A tenant by name brings their own terms. */
async function getOfferedTerms(database, invite) {
  const { spaceId, guestMemberId: memberId } = invite;
  const tenancy = memberId && (await findTenancy(database, { spaceId, memberId }));
  const { monthlyRentMinor, depositAgreedMinor, startDate, rentDay } = tenancy ?? invite;
  return {
    monthlyRentMinor,
    maintenanceFeeMinor: tenancy?.maintenanceFeeMinor ?? 0,
    depositAgreedMinor,
    startDate,
    rentDay: rentDay ?? invite.rentDay,
  };
}

async function describeGuest(database, invite) {
  const { spaceId, guestMemberId } = invite;
  const { name } = await findMember(database, spaceId, guestMemberId);
  const netMinor = isTakeOverInvite(invite) ? await getNetMinor(database, guestMemberId) : null;
  return { name, netMinor };
}

/** Returns what Join shows before the user confirms. `caller` is `{ profileId, ipAddress }`. */
export function previewInvite(context, caller, inviteCode) {
  const { pool, clock } = context;
  return limitFailedAttempts(context, caller, async () => {
    const invite = await getInvite(pool, inviteCode);
    const ownMember = await findProfileMember(pool, invite.spaceId, caller.profileId);
    await assertJoinable(pool, { invite, ownMember, now: clock.now() });
    const managerMembers = await listManagers(pool, invite.spaceId);
    const managers = managerMembers.map(({ name, role }) => ({ name, role }));
    return {
      spaceName: invite.spaceName,
      spaceKind: invite.spaceKind,
      currency: invite.currency,
      memberCount: await countCurrentMembers(pool, invite.spaceId),
      manager: managers[0],
      managers,
      name: invite.name,
      role: getInvitedRole(invite),
      passesManagement: invite.role === 'landlord' && doesManagementPass(managerMembers),
      needsConfirmation: invite.needsConfirmation,
      ...(await getOfferedTerms(pool, invite)),
      guest: invite.guestMemberId && (await describeGuest(pool, invite)),
    };
  });
}

/** Returns the params of member_joined, which offer a merge if `member` may already be listed by name. */
async function getMergeOffer(transaction, invite, member) {
  const members = await listMembers(transaction, invite.spaceId);
  const canMerge = members.some((sourceMember) => canMergeMembers(sourceMember, member));
  if (!canMerge || isTakeOverInvite(invite)) return {};
  return { memberId: member.id, canMerge, claimedMemberId: invite.guestMemberId };
}

async function joinSpace(transaction, context, { invite, profileId, now }) {
  const { spaceId, guestMemberId, monthlyRentMinor, depositAgreedMinor, startDate } = invite;
  const member = await addAccountMember(transaction, {
    spaceId,
    profileId,
    role: getInvitedRole(invite),
    claimedMember: isTakeOverInvite(invite)
      ? await findMember(transaction, spaceId, guestMemberId)
      : null,
    tenancyTerms: { monthlyRentMinor, depositAgreedMinor, startDate },
    now,
  });
  if (invite.id) {
    await markInviteAccepted(transaction, invite.id, member.id);
    await publishEvent(transaction, { type: 'invite.changed', spaceId });
  }
  await notifyManagers(transaction, context, {
    spaceId,
    actorMemberId: member.id,
    type: 'member_joined',
    params: await getMergeOffer(transaction, invite, member),
  });
  if (member.role !== 'landlord') return member;

  await assignLandlordsAsManagers(transaction, context, { spaceId, actorMemberId: member.id });
  return { ...member, isManager: true };
}

/** Returns `{ resource: member, isCreated }`. `caller` is `{ profileId, ipAddress }`. */
export function acceptInvite(context, caller, inviteCode) {
  const { profileId } = caller;
  return limitFailedAttempts(context, caller, async () => {
    const { spaceId } = await getInvite(context.pool, inviteCode);
    return withSpaceTransaction(context.pool, spaceId, async (transaction) => {
      // The code may have been used or voided while this transaction waited for the lock.
      const invite = await getInvite(transaction, inviteCode);
      const ownMember = await findProfileMember(transaction, spaceId, profileId);
      if (ownMember && !ownMember.leftAt && invite.acceptedBy === ownMember.id) {
        return { resource: ownMember, isCreated: false };
      }
      const now = context.clock.now();
      await assertJoinable(transaction, { invite, ownMember, now });
      const member = await joinSpace(transaction, context, { invite, profileId, now });
      return { resource: member, isCreated: true };
    });
  });
}
