import { randomUUID } from 'node:crypto';
import { canManageInvites } from '@hanjip/domain/memberPermissions';
import { hasAccount } from '@hanjip/domain/members';
import { getSpaceAppearance } from '@hanjip/domain/spaceAppearance';
import { withTransaction } from '../../database/withTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import { assertProperty, withManagerLock } from '../../http/permissions.js';
import { publishEvent, publishMembershipChange } from '../../realtime/events.js';
import {
  setRentAccountConfirmed,
  updateRentBankDetails,
} from '../bankDetails/bankDetailsQueries.js';
import { generateInvite } from '../invites/generateInvite.js';
import { listMembers } from '../members/memberQueries.js';
import { addAccountMember, addNamedMember } from '../members/memberService.js';
import { changePropertyTerms } from '../tenancies/tenancyService.js';
import { deleteOrCloseSpace } from './spaceDeletion.js';
import {
  findCreatedSpace,
  findProfileSpace,
  hasStoredAmount,
  insertSpace,
  isDatabaseTimeZone,
  listProfileSpaces,
  updateSpaceRow,
} from './spaceQueries.js';

const PROPERTY_ONLY_FIELDS = ['rentDay', 'reminderLeadDays', 'bankDetails'];

function hideRestrictedInvite(space) {
  return canManageInvites(space, space.member)
    ? space
    : { ...space, inviteCode: null, inviteExpiresAt: null };
}

/** The rent jobs convert time zones in SQL, where one unknown zone would fail a whole batch. */
async function assertSupportedTimeZone(pool, timeZone) {
  if (!(await isDatabaseTimeZone(pool, timeZone))) throw new ApiError('time_zone_unsupported');
}

export async function listSpaces(database, profileId) {
  const spaces = await listProfileSpaces(database, profileId);
  return spaces.map(hideRestrictedInvite);
}

export async function getSpace(database, { space, member }) {
  const storedSpace = await findProfileSpace(database, member.profileId, space.id);
  if (!storedSpace) throw new ApiError('space_not_found');
  const isCurrencyLocked = await hasStoredAmount(database, space.id);
  return { ...hideRestrictedInvite(storedSpace), isCurrencyLocked };
}

async function insertSpaceWithManager(transaction, { input, profileId, now }) {
  const invite = await generateInvite(transaction, now);
  const isProperty = input.kind === 'property';
  const insertedSpace = await insertSpace(transaction, {
    ...input,
    ...getSpaceAppearance(input),
    rentDay: isProperty ? input.rentDay : null,
    inviteCode: invite.inviteCode,
    inviteExpiresAt: invite.expiresAt,
    createdBy: profileId,
    createdAt: now,
  });
  if (!insertedSpace) return undefined;
  const propertyRole = input.isResident ? 'tenant' : 'landlord';
  await addAccountMember(transaction, {
    spaceId: input.id,
    profileId,
    role: isProperty ? propertyRole : 'member',
    isManager: true,
    now,
  });
  for (const name of input.guestNames ?? []) {
    const guest = { id: randomUUID(), spaceId: input.id, name, role: 'guest', joinedAt: now };
    await addNamedMember(transaction, guest);
  }
  return findProfileSpace(transaction, profileId, input.id);
}

export async function createSpace({ pool, clock }, profileId, input) {
  await assertSupportedTimeZone(pool, input.timeZone);
  return withTransaction(pool, (transaction) =>
    createOnce(transaction, {
      resourceType: 'space',
      // The membership that this request creates.
      membership: { space: input, member: { profileId } },
      input,
      editableFields: [
        'name',
        'currency',
        'rentDay',
        'reminderLeadDays',
        'timeZone',
        'icon',
        'color',
      ],
      findStored: async () => {
        const space = await findCreatedSpace(transaction, profileId, input.id);
        return space && hideRestrictedInvite(space);
      },
      create: () => insertSpaceWithManager(transaction, { input, profileId, now: clock.now() }),
    }),
  );
}

export async function updateSpace(context, membership, changes) {
  const { pool } = context;
  if (PROPERTY_ONLY_FIELDS.some((field) => field in changes)) {
    assertProperty(membership.space);
  }
  if (changes.timeZone) {
    await assertSupportedTimeZone(pool, changes.timeZone);
  }
  return withManagerLock(pool, membership, async (transaction, lockedMembership) => {
    const space = await getSpace(transaction, lockedMembership);
    const updatedSpace = { ...space, ...changes };
    if (space.isCurrencyLocked && updatedSpace.currency !== space.currency) {
      throw new ApiError('currency_locked');
    }
    await changePropertyTerms(transaction, context, lockedMembership, {
      rentDay: updatedSpace.rentDay,
      updateSpaceRow: () => updateSpaceRow(transaction, updatedSpace),
    });
    await updateRentBankDetails(transaction, {
      spaceId: space.id,
      profileId: lockedMembership.member.profileId,
      bankDetails: updatedSpace.bankDetails,
    });
    if ('bankDetails' in changes) await setRentAccountConfirmed(transaction, space.id, true);
    await publishEvent(transaction, { type: 'space.changed', spaceId: space.id });
    return getSpace(transaction, lockedMembership);
  });
}

export function deleteSpace({ pool, clock }, membership) {
  return withManagerLock(pool, membership, async (transaction, { space, member }) => {
    const members = await listMembers(transaction, space.id);
    if (members.some((other) => other.id !== member.id && hasAccount(other) && !other.leftAt)) {
      throw new ApiError('space_has_members');
    }
    await deleteOrCloseSpace(transaction, { spaceId: space.id, now: clock.now() });
    await publishMembershipChange(transaction, {
      profileId: member.profileId,
      spaceId: space.id,
      member: null,
    });
  });
}
