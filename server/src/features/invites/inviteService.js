import { canManageInvites } from '@hanjip/domain/memberPermissions';
import { hasAccount, isGuest } from '@hanjip/domain/members';
import { hasTenancyTerms } from '@hanjip/domain/schemas/inviteSchemas';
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
  revokeTakeOverInvites,
  updateGeneralInvite,
} from './inviteQueries.js';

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

/** Whether accepting `invite` hands over the records of its `guestMemberId`. */
export function isTakeOverInvite(invite) {
  return invite.guestMemberId !== null && !invite.needsConfirmation;
}

/** Only managers see a code that hands over a person's records. */
export async function listPersonalInvites({ pool }, { space, member }) {
  assertInviteManager({ space, member });
  const invites = await listOpenInvites(pool, space.id);
  return member.isManager ? invites : invites.filter((invite) => !isTakeOverInvite(invite));
}

/** Checks that `input.guestMemberId` can be taken over, and voids that member's earlier invite. */
async function prepareTakeOver(transaction, { spaceId, input, now }) {
  const member = await findMember(transaction, spaceId, input.guestMemberId);
  if (!member || hasAccount(member) || member.leftAt) throw new ApiError('guest_not_found');
  if (!isGuest(member) && hasTenancyTerms(input)) throw new ApiError('invite_terms_not_allowed');
  await revokeTakeOverInvites(transaction, { spaceId, memberId: member.id, now });
}

async function issuePersonalInvite(transaction, { space, member }, input, now) {
  const spaceId = space.id;
  if (input.guestMemberId) await prepareTakeOver(transaction, { spaceId, input, now });
  if ((await listOpenInvites(transaction, spaceId)).length >= MAX_MEMBER_COUNT) {
    throw new ApiError('invite_limit_reached');
  }
  await publishEvent(transaction, { type: 'invite.changed', spaceId });
  return insertPersonalInvite(transaction, {
    ...input,
    ...(await generateInvite(transaction, now)),
    spaceId,
    needsConfirmation: input.guestMemberId !== null && !member.isManager,
    createdBy: member.id,
    createdAt: now,
  });
}

export function createPersonalInvite({ pool, clock }, membership, input) {
  return withSpaceLock(pool, membership, (transaction, { space, member }) => {
    assertInviteManager({ space, member });
    if (input.role || hasTenancyTerms(input)) {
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
