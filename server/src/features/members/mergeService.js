import { mergeExpenseMembers, mergeParticipants } from '@hanjip/domain/memberMerges';
import { canMergeMembers } from '@hanjip/domain/memberPermissions';
import { ApiError } from '../../http/ApiError.js';
import { withManagerLock } from '../../http/permissions.js';
import { publishEvents } from '../../realtime/events.js';
import { getNetMinor } from '../balances/balanceQueries.js';
import { listMemberBillRows, replaceBillParticipants } from '../bills/billQueries.js';
import { findDefaultSplit, upsertDefaultSplit } from '../expenses/defaultSplitQueries.js';
import { listExpensesByIds, replaceExpenses } from '../expenses/expenseQueries.js';
import { revokeTakeOverInvites } from '../invites/inviteQueries.js';
import { updateNotifications } from '../notifications/notificationQueries.js';
import { notifyMembers } from '../notifications/notificationService.js';
import { mergeRentRecords, previewRentMerge } from '../rent/rentMerge.js';
import { findMember } from './memberQueries.js';
import {
  countMemberExpenses,
  countMutualSettlements,
  deleteCommonPlan,
  deleteMergedMember,
  deleteMutualSettlements,
  listCommonExpenseIds,
  reassignMemberRows,
} from './mergeQueries.js';

// A `merge` is `{ spaceId, sourceMemberId, targetMemberId }`. The source has no account.

const MERGE_EVENT_TYPES = [
  'member.changed',
  'expense.changed',
  'settlement.changed',
  'bill.changed',
  'invite.changed',
];

async function getMergeableSource(database, { spaceId, sourceMemberId, targetMemberId }) {
  const sourceMember = await findMember(database, spaceId, sourceMemberId);
  const targetMember = await findMember(database, spaceId, targetMemberId);
  if (!sourceMember || !targetMember) throw new ApiError('member_not_found');
  if (!canMergeMembers(sourceMember, targetMember)) throw new ApiError('merge_not_allowed');
  return sourceMember;
}

function includesMember(rows, memberId) {
  return rows.some((row) => row.memberId === memberId);
}

function includesBothMembers(rows, { sourceMemberId, targetMemberId }) {
  return includesMember(rows, sourceMemberId) && includesMember(rows, targetMemberId);
}

async function listCommonExpenses(database, merge) {
  return listExpensesByIds(database, merge.spaceId, await listCommonExpenseIds(database, merge));
}

async function listCommonBills(database, merge) {
  const bills = await listMemberBillRows(database, merge.sourceMemberId);
  return bills.filter(({ participants }) => includesBothMembers(participants, merge));
}

function becomesCustom(expense, merge) {
  return (
    expense.splitMode !== 'custom' && mergeExpenseMembers(expense, merge).splitMode === 'custom'
  );
}

/** Returns what mergeMembers would do, for the manager to confirm. */
export async function previewMerge({ pool }, { space }, targetMemberId, { sourceMemberId }) {
  const merge = { spaceId: space.id, sourceMemberId, targetMemberId };
  await getMergeableSource(pool, merge);
  const sourceNetMinor = await getNetMinor(pool, sourceMemberId);
  const targetNetMinor = await getNetMinor(pool, targetMemberId);
  const sharedExpenses = (await listCommonExpenses(pool, merge)).filter(
    ({ shares, deletedAt }) => !deletedAt && includesBothMembers(shares, merge),
  );
  const runningBills = (await listCommonBills(pool, merge)).filter((bill) => bill.nextDueDate);
  return {
    sourceNetMinor,
    targetNetMinor,
    netMinor: sourceNetMinor + targetNetMinor,
    expenseCount: await countMemberExpenses(pool, sourceMemberId),
    sharedExpenseCount: sharedExpenses.length,
    customSplitCount: sharedExpenses.filter((expense) => becomesCustom(expense, merge)).length,
    removedSettlementCount: await countMutualSettlements(pool, merge),
    sharedBills: runningBills.map(({ id, title }) => ({ billId: id, title })),
    rent: await previewRentMerge(pool, merge),
  };
}

/** Versions stay, so an edit that a phone queued earlier still applies, and is merged likewise. */
async function mergeCommonExpenses(transaction, merge) {
  const expenses = await listCommonExpenses(transaction, merge);
  const mergedExpenses = expenses.map((expense) => mergeExpenseMembers(expense, merge));
  await replaceExpenses(transaction, mergedExpenses);
}

async function mergeCommonBills(transaction, merge) {
  for (const bill of await listCommonBills(transaction, merge)) {
    const participants = mergeParticipants(bill.participants, merge);
    await replaceBillParticipants(transaction, { ...bill, participants });
  }
}

async function mergeDefaultSplit(transaction, merge) {
  const split = await findDefaultSplit(transaction, merge.spaceId);
  if (!split) return;
  const residents = split.residentIds.map((memberId) => ({ memberId }));
  await upsertDefaultSplit(transaction, merge.spaceId, {
    ...split,
    participants: mergeParticipants(split.participants, merge),
    residentIds: mergeParticipants(residents, merge).map(({ memberId }) => memberId),
  });
}

async function withdrawMergeOffers(transaction, { spaceId, sourceMemberId, targetMemberId }) {
  for (const params of [{ memberId: targetMemberId }, { claimedMemberId: sourceMemberId }]) {
    await updateNotifications(
      transaction,
      { spaceId, type: 'member_joined', params },
      { canMerge: false, claimedMemberId: null },
    );
  }
}

/** Moves all that names the source to the target, and deletes the source. A repeat changes nothing. */
export function mergeMembers(context, membership, targetMemberId, { sourceMemberId, keptTerms }) {
  return withManagerLock(context.pool, membership, async (transaction, { space, member }) => {
    const spaceId = space.id;
    const storedTarget = await findMember(transaction, spaceId, targetMemberId);
    if (storedTarget?.mergedMemberIds.includes(sourceMemberId)) return storedTarget;

    const merge = { spaceId, sourceMemberId, targetMemberId };
    const sourceMember = await getMergeableSource(transaction, merge);
    const now = context.clock.now();
    await mergeRentRecords(transaction, merge, { keptTerms, actorMemberId: member.id, now });
    await mergeCommonExpenses(transaction, merge);
    await mergeCommonBills(transaction, merge);
    await mergeDefaultSplit(transaction, merge);
    await deleteMutualSettlements(transaction, merge);
    await deleteCommonPlan(transaction, merge);
    await revokeTakeOverInvites(transaction, { spaceId, memberId: sourceMemberId, now });
    await withdrawMergeOffers(transaction, merge);
    await reassignMemberRows(transaction, merge);
    await deleteMergedMember(transaction, merge);

    await notifyMembers(transaction, context, {
      spaceId,
      memberIds: [targetMemberId],
      actorMemberId: member.id,
      type: 'member_merged',
      params: { sourceName: sourceMember.name },
    });
    await publishEvents(
      transaction,
      MERGE_EVENT_TYPES.map((type) => ({ type, spaceId })),
    );
    return findMember(transaction, spaceId, targetMemberId);
  });
}
