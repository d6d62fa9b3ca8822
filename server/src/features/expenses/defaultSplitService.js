import { findSplitIssue, normalizeSplit } from '@hanjip/domain/splits';
import { withSpaceLock } from '../../http/permissions.js';
import { publishEvent } from '../../realtime/events.js';
import { assertNoneDeparted, resolveMembers } from '../balances/ledgerMembers.js';
import { listMembersWithResidence } from '../members/memberService.js';
import { deleteDefaultSplit, findDefaultSplit, upsertDefaultSplit } from './defaultSplitQueries.js';

function listResidents(members) {
  return members.filter(({ leftAt, hasMovedOut }) => !leftAt && !hasMovedOut);
}

/**
 * Returns the saved split without those who have left or moved out, or null if there is none. It
 * `isOutdated` if it no longer adds up, or if a housemate has come whom it could not consider.
 */
export async function getDefaultSplit(context, space) {
  const stored = await findDefaultSplit(context.pool, space.id);
  if (!stored) return null;

  const residents = listResidents(
    await listMembersWithResidence(context.pool, context, [space.id]),
  );
  const participants = stored.participants.filter(({ memberId }) =>
    residents.some(({ id }) => id === memberId),
  );
  const newMemberIds = residents
    .filter(({ role, isAwaitingMoveIn }) => role !== 'landlord' && !isAwaitingMoveIn)
    .filter(({ id }) => !stored.residentIds.includes(id))
    .map(({ id }) => id);
  const split = { splitMode: stored.splitMode, participants };
  const isOutdated = newMemberIds.length > 0 || findSplitIssue(split) !== null;
  return { ...split, newMemberIds, isOutdated };
}

export async function saveDefaultSplit(context, membership, input) {
  await withSpaceLock(context.pool, membership, async (transaction, { space }) => {
    const members = await listMembersWithResidence(transaction, context, [space.id]);
    const participantIds = input.participants.map(({ memberId }) => memberId);
    assertNoneDeparted(resolveMembers(members, participantIds));

    const memberIds = members.map(({ id }) => id);
    // A tenant who is left out before moving in counts as new on the move-in date.
    const residentIds = listResidents(members)
      .filter(({ id, isAwaitingMoveIn }) => !isAwaitingMoveIn || participantIds.includes(id))
      .map(({ id }) => id);
    const split = normalizeSplit(input, memberIds);
    await upsertDefaultSplit(transaction, space.id, { ...split, residentIds });
    await publishEvent(transaction, { type: 'expense.changed', spaceId: space.id });
  });
  return getDefaultSplit(context, membership.space);
}

export function removeDefaultSplit(context, membership) {
  return withSpaceLock(context.pool, membership, async (transaction, { space }) => {
    await deleteDefaultSplit(transaction, space.id);
    await publishEvent(transaction, { type: 'expense.changed', spaceId: space.id });
  });
}
