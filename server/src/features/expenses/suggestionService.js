import { getExchangeRate } from '@hanjip/domain/exchangeRates';
import { toExpenseInput } from '@hanjip/domain/expenses';

import { resolveMembers } from '../balances/ledgerMembers.js';
import { listMembers } from '../members/memberQueries.js';
import { getDefaultSplit } from './defaultSplitService.js';
import { listExpensesByIds } from './expenseQueries.js';
import {
  findLastPercentExpense,
  listLastForeignExpenses,
  listLatestTitleUses,
} from './suggestionQueries.js';

const RECENT_TITLE_COUNT = 8;
const TITLE_HISTORY_EXPENSE_COUNT = 2000;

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
