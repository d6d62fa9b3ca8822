import { hasAccount } from '@hanjip/domain/members';
import { MAX_MEMBER_COUNT } from '@hanjip/domain/schemas/memberSchemas';
import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import { withManagerLock, withSpaceLock } from '../../http/permissions.js';
import { publishEvent, publishMembershipChange } from '../../realtime/events.js';
import { lockActiveProfile } from '../profile/profileQueries.js';
import { startTenancy } from '../tenancies/tenancyService.js';
import {
  attachProfileToGuest,
  countCurrentMembers,
  findMember,
  findProfileMember,
  insertGuest,
  listMembersOfSpaces,
  listResidences,
  updateManagerFlag,
  upsertAccountMember,
} from './memberQueries.js';

const UNKNOWN_RESIDENCE = { moveInDate: null, moveOutDate: null, hasMovedOut: false };

/** Lists the members with their dates of residence, all that every member may see of a tenancy. */
export async function describeMembers({ pool, clock }, spaceIds) {
  const members = await listMembersOfSpaces(pool, spaceIds);
  const residences = await listResidences(pool, spaceIds, clock.now());
  const residencesById = new Map(residences.map(({ memberId, ...dates }) => [memberId, dates]));
  return members.map((member) => ({
    ...member,
    ...(residencesById.get(member.id) ?? UNKNOWN_RESIDENCE),
  }));
}

export function listSpaceMembers(context, space) {
  return describeMembers(context, [space.id]);
}

export async function assertBelowMemberLimit(database, spaceId) {
  if ((await countCurrentMembers(database, spaceId)) >= MAX_MEMBER_COUNT) {
    throw new ApiError('member_limit_reached', { maxMemberCount: MAX_MEMBER_COUNT });
  }
}

/**
 * Makes a profile a current member of a space, whose lock the caller holds. Returns the member.
 *
 * @param guestMemberId The guest whose row, history and net the profile takes over, if any.
 * @param tenancyTerms A tenant's `{ monthlyRentMinor, depositAgreedMinor, startDate }`, if agreed.
 */
export async function addAccountMember(
  transaction,
  { spaceId, profileId, role, isManager = false, guestMemberId, tenancyTerms, now },
) {
  if (!(await lockActiveProfile(transaction, profileId))) throw new ApiError('unauthenticated');
  if (guestMemberId) {
    await attachProfileToGuest(transaction, { guestMemberId, profileId, role, now });
  } else {
    await upsertAccountMember(transaction, { spaceId, profileId, role, isManager, now });
  }
  const member = await findProfileMember(transaction, spaceId, profileId);
  if (role === 'tenant') {
    await startTenancy(transaction, { ...tenancyTerms, spaceId, memberId: member.id, now });
  }
  await publishMembershipChange(transaction, { profileId, spaceId, member });
  await publishEvent(transaction, { type: 'member.changed', spaceId });
  return member;
}

/** Adds a guest to a space whose lock the caller holds. Returns undefined if the id is taken. */
export async function addGuestMember(transaction, { id, spaceId, name, joinedAt }) {
  await assertBelowMemberLimit(transaction, spaceId);
  if (!(await insertGuest(transaction, { id, spaceId, name, joinedAt }))) return undefined;
  await publishEvent(transaction, { type: 'member.changed', spaceId });
  return findMember(transaction, spaceId, id);
}

export function createGuest({ pool, clock }, membership, input) {
  const { id, name } = input;
  return withSpaceLock(pool, membership, (transaction, { space, member }) =>
    createOnce(transaction, {
      resourceType: 'guest',
      membership: { space, member },
      input,

      findStored: async () => {
        const stored = await findMember(transaction, space.id, id);
        return stored?.role === 'guest' ? stored : undefined;
      },
      create: () =>
        addGuestMember(transaction, { id, spaceId: space.id, name, joinedAt: clock.now() }),
    }),
  );
}

async function setManagerFlag(transaction, { spaceId, memberId, isManager }) {
  const member = await updateManagerFlag(transaction, memberId, isManager);
  await publishMembershipChange(transaction, { profileId: member.profileId, spaceId, member });
}

/** Moves the manager's permissions to `memberId`. Both members keep their roles. */
export function transferManagement({ pool }, membership, { memberId }) {
  return withManagerLock(pool, membership, async (transaction, { space, member }) => {
    const spaceId = space.id;
    const successor = await findMember(transaction, spaceId, memberId);
    if (!successor || successor.leftAt) throw new ApiError('member_not_found');
    if (!hasAccount(successor)) throw new ApiError('account_required');
    if (successor.id !== member.id) {
      await setManagerFlag(transaction, { spaceId, memberId: member.id, isManager: false });
      await setManagerFlag(transaction, { spaceId, memberId, isManager: true });
      await publishEvent(transaction, { type: 'member.changed', spaceId });
    }
    return { ...successor, isManager: true };
  });
}
