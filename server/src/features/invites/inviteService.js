import { canManageInvites } from '@hanjip/domain/memberPermissions';
import { MAX_MEMBER_COUNT } from '@hanjip/domain/schemas/memberSchemas';
import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import { assertProperty, withSpaceLock } from '../../http/permissions.js';
import { publishEvent } from '../../realtime/events.js';
import { findMember } from '../members/memberQueries.js';
import { generateInvite } from './generateInvite.js';
import {
  deleteInvitesExpiredBefore,
  findCreatedInvite,
  insertPersonalInvite,
  listOpenInvites,
  revokeInviteById,
  revokeMemberInvites,
  updateGeneralInvite,
} from './inviteQueries.js';

const TENANCY_TERM_FIELDS = ['monthlyRentMinor', 'depositAgreedMinor', 'startDate'];
// For this long an expired code is reported as expired instead of unknown.
const EXPIRED_INVITE_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

function assertInviteManager({ space, member }) {
  if (!canManageInvites(space, member)) throw new ApiError('forbidden');
}

/** Voids the space's general code and returns the new one. The caller holds the space's lock. */
export async function replaceGeneralInvite(transaction, spaceId, now) {
  const invite = await generateInvite(transaction, now);
  await updateGeneralInvite(transaction, spaceId, invite);
  await publishEvent(transaction, { type: 'space.changed', spaceId });
  await publishEvent(transaction, { type: 'invite.changed', spaceId });
  return invite;
}

export function regenerateGeneralInvite({ pool, clock }, membership) {
  return withSpaceLock(pool, membership, (transaction, { space, member }) => {
    assertInviteManager({ space, member });
    return replaceGeneralInvite(transaction, space.id, clock.now());
  });
}

export function listPersonalInvites({ pool }, membership) {
  assertInviteManager(membership);
  return listOpenInvites(pool, membership.space.id);
}

/** Checks that `guestMemberId` is a current guest, and voids that guest's earlier invite. */
async function prepareGuestClaim(transaction, { spaceId, guestMemberId, now }) {
  const guest = await findMember(transaction, spaceId, guestMemberId);
  if (guest?.role !== 'guest' || guest.leftAt) throw new ApiError('guest_not_found');
  await revokeMemberInvites(transaction, { spaceId, memberId: guestMemberId, now });
}

async function issuePersonalInvite(transaction, { space, member }, input, now) {
  const spaceId = space.id;
  if (input.guestMemberId) {
    await prepareGuestClaim(transaction, { spaceId, guestMemberId: input.guestMemberId, now });
  }
  if ((await listOpenInvites(transaction, spaceId)).length >= MAX_MEMBER_COUNT) {
    throw new ApiError('invite_limit_reached');
  }
  await publishEvent(transaction, { type: 'invite.changed', spaceId });
  return insertPersonalInvite(transaction, {
    ...input,
    ...(await generateInvite(transaction, now)),
    spaceId,
    createdBy: member.id,
    createdAt: now,
  });
}

export function createPersonalInvite({ pool, clock }, membership, input) {
  return withSpaceLock(pool, membership, (transaction, { space, member }) => {
    assertInviteManager({ space, member });
    if (TENANCY_TERM_FIELDS.some((field) => input[field] !== null)) {
      assertProperty(space);
    }
    return createOnce(transaction, {
      resourceType: 'invite',
      membership: { space, member },
      input,

      findStored: () => findCreatedInvite(transaction, { id: input.id, createdBy: member.id }),
      create: () => issuePersonalInvite(transaction, { space, member }, input, clock.now()),
    });
  });
}

export function revokePersonalInvite({ pool, clock }, membership, inviteId) {
  return withSpaceLock(pool, membership, async (transaction, { space, member }) => {
    assertInviteManager({ space, member });
    const spaceId = space.id;
    if ((await revokeInviteById(transaction, { spaceId, inviteId, now: clock.now() })) === 0) {
      throw new ApiError('invite_not_found');
    }
    await publishEvent(transaction, { type: 'invite.changed', spaceId });
  });
}

export function deleteExpiredInvites({ pool, clock }) {
  const cutoff = new Date(clock.now().getTime() - EXPIRED_INVITE_RETENTION_MS);
  return deleteInvitesExpiredBefore(pool, cutoff);
}
