import { getExchangeRate } from '@hanjip/domain/exchangeRates';
import { toExpenseInput } from '@hanjip/domain/expenses';
import { findSplitIssue, normalizeSplit } from '@hanjip/domain/splits';

import { withSpaceLock } from '../../http/permissions.js';
import { publishEvent } from '../../realtime/events.js';
import { assertNoneDeparted, resolveMembers } from '../balances/ledgerMembers.js';
import { listMembers } from '../members/memberQueries.js';
import { listSpaceMembers } from '../members/memberService.js';
import {
  deleteDefaultSplit,
  findDefaultSplit,
  findLastPercentExpense,
  listExpensesByIds,
  listLastForeignExpenses,
  listLatestTitleUses,
  upsertDefaultSplit,
} from './suggestionQueries.js';

const RECENT_TITLE_COUNT = 8;
const TITLE_HISTORY_EXPENSE_COUNT = 2000;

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

  const residents = listResidents(await listSpaceMembers(context, space));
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
    const members = await listSpaceMembers({ ...context, pool: transaction }, space);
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

/** Returns the participants of the last percentage split, or none if one of them has left. */
export async function listUsualSplitParticipants({ pool }, spaceId) {
  const expense = await findLastPercentExpense(pool, spaceId);
  if (!expense) return [];

  const { participants } = toExpenseInput(expense);
  const memberIds = participants.map(({ memberId }) => memberId);
  const members = resolveMembers(await listMembers(pool, spaceId), memberIds);
  return members.every(({ leftAt }) => leftAt === null) ? participants : [];
}

/** Returns what the expense form can fill in from the space's history. */
export async function getExpenseSuggestions(context, space) {
  const { pool } = context;
  const titleUses = await listLatestTitleUses(pool, space.id, TITLE_HISTORY_EXPENSE_COUNT);
  // Nobody enters a recurring bill by hand, and a refund is rarely repeated.
  const recentIds = titleUses
    .filter(({ isRefund, recurringBillId }) => !isRefund && !recurringBillId)
    .slice(0, RECENT_TITLE_COUNT)
    .map(({ id }) => id);
  const foreignExpenses = await listLastForeignExpenses(pool, space.id);
  return {
    recentExpenses: await listExpensesByIds(pool, space.id, recentIds),
    titleCategories: titleUses.map(({ title, category }) => ({ title, category })),
    exchangeRates: foreignExpenses.map((expense) => ({
      currency: expense.original.currency,
      rate: getExchangeRate(expense, space.currency),
    })),
    defaultSplit: await getDefaultSplit(context, space),
  };
}
