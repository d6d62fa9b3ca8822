import { hasAccount } from '@hanjip/domain/members';
import { MAX_MEMBER_COUNT, MAX_SPACE_COUNT } from '@hanjip/domain/schemas/memberSchemas';
import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import { withManagerLock, withSpaceLock } from '../../http/permissions.js';
import { publishEvent, publishMembershipChange } from '../../realtime/events.js';
import { lockActiveProfile } from '../profile/profileQueries.js';
import { archiveTenancy } from '../tenancies/tenancyQueries.js';
import { startTenancy } from '../tenancies/tenancyService.js';
import {
  attachProfile,
  countCurrentMembers,
  countCurrentSpaces,
  findMember,
  findProfileMember,
  insertNamedMember,
  listMembersOfSpaces,
  listResidences,
  upsertAccountMember,
} from './memberQueries.js';

const UNKNOWN_RESIDENCE = {
  moveInDate: null,
  moveOutDate: null,
  isAwaitingMoveIn: false,
  hasMovedOut: false,
};

/** Lists the members with their dates of residence, all that every member may see of a tenancy. */
export async function listMembersWithResidence(database, { clock }, spaceIds) {
  const members = await listMembersOfSpaces(database, spaceIds);
  const residences = await listResidences(database, spaceIds, clock.now());
  const residencesById = new Map(residences.map(({ memberId, ...dates }) => [memberId, dates]));
  return members.map((member) => ({
    ...member,
    ...(residencesById.get(member.id) ?? UNKNOWN_RESIDENCE),
  }));
}

export async function assertBelowMemberLimit(database, spaceId) {
  if ((await countCurrentMembers(database, spaceId)) >= MAX_MEMBER_COUNT) {
    throw new ApiError('member_limit_reached', { maxMemberCount: MAX_MEMBER_COUNT });
  }
}

/**
 * Makes a profile a current member of a space, whose lock the caller holds. Returns the member.
 *
 * @param claimedMember The member without an account whose records the profile takes over, if any.
 * @param tenancyTerms A new tenant's `{ monthlyRentMinor, depositAgreedMinor, startDate }`, if agreed.
 */
export async function addAccountMember(
  transaction,
  { spaceId, profileId, role, isManager = false, claimedMember, tenancyTerms, now },
) {
  if (!(await lockActiveProfile(transaction, profileId))) throw new ApiError('unauthenticated');
  if ((await countCurrentSpaces(transaction, profileId)) >= MAX_SPACE_COUNT) {
    throw new ApiError('space_limit_reached', { maxSpaceCount: MAX_SPACE_COUNT });
  }
  if (claimedMember) {
    await attachProfile(transaction, { memberId: claimedMember.id, profileId, role, now });
  } else {
    await upsertAccountMember(transaction, { spaceId, profileId, role, isManager, now });
  }
  const member = await findProfileMember(transaction, spaceId, profileId);
  // A former tenant's tenancy stays current until they return, in whichever role.
  if (!claimedMember) await archiveTenancy(transaction, member.id);
  if (role === 'tenant' && claimedMember?.role !== 'tenant') {
    await startTenancy(transaction, { ...tenancyTerms, spaceId, memberId: member.id, now });
  }
  await publishMembershipChange(transaction, { profileId, spaceId, member });
  await publishEvent(transaction, { type: 'member.changed', spaceId });
  return member;
}

/**
 * Adds a guest or a tenant by name to a space whose lock the caller holds. Returns undefined if the
 * id is taken.
 */
export async function addNamedMember(transaction, { id, spaceId, name, role, joinedAt }) {
  await assertBelowMemberLimit(transaction, spaceId);
  const insertedRow = await insertNamedMember(transaction, { id, spaceId, name, role, joinedAt });
  if (!insertedRow) return undefined;
  if (role === 'tenant') await startTenancy(transaction, { spaceId, memberId: id, now: joinedAt });
  await publishEvent(transaction, { type: 'member.changed', spaceId });
  return findMember(transaction, spaceId, id);
}

function createNamedMember(transaction, { clock }, membership, { input, role }) {
  const { id, name } = input;
  const spaceId = membership.space.id;
  return createOnce(transaction, {
    resourceType: role,
    membership,
    input,
    editableFields: ['name', 'role'],
    findStored: () => findMember(transaction, spaceId, id),
    matchesUnrecorded: (stored) => stored.role === role && !hasAccount(stored),
    create: () => addNamedMember(transaction, { id, spaceId, name, role, joinedAt: clock.now() }),
  });
}

export function createGuest(context, membership, input) {
  return withSpaceLock(context.pool, membership, (transaction, lockedMembership) =>
    createNamedMember(transaction, context, lockedMembership, { input, role: 'guest' }),
  );
}

export function createTenant(context, membership, input) {
  return withManagerLock(context.pool, membership, (transaction, lockedMembership) =>
    createNamedMember(transaction, context, lockedMembership, { input, role: 'tenant' }),
  );
}
