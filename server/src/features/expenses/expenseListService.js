import { getPeriodRange } from '@hanjip/domain/dates';
import { parseAmountInput } from '@hanjip/domain/money';

import { buildPage } from '../../http/pagination.js';
import { listExpenses, summarizeExpenses } from './expenseListQueries.js';

const PAGE_SIZE = 30;

/** Returns the dates that lie both in `period` and from `fromDate` to `toDate`. */
function getDateRange({ period, fromDate, toDate }) {
  if (!period) return { fromDate, toDate };
  const { fromDate: firstDate, toDate: lastDate } = getPeriodRange(period);
  return {
    fromDate: fromDate > firstDate ? fromDate : firstDate,
    toDate: toDate < lastDate ? toDate : lastDate,
  };
}

function parseSearch(text, { currency }) {
  return { text, amountMinor: parseAmountInput(text, currency).amountMinor };
}

/** Returns a page of the expenses that match `query`, with the totals of all its pages. */
export async function getExpensePage({ pool }, { space, member }, { cursor, ...query }) {
  const search = query.search ? parseSearch(query.search, space) : undefined;
  const filter = { ...query, ...getDateRange(query), search, spaceId: space.id };
  const [expenses, summary] = await Promise.all([
    listExpenses(pool, filter, { cursor, limit: PAGE_SIZE + 1 }),
    summarizeExpenses(pool, filter, member.id),
  ]);
  const page = buildPage(expenses, PAGE_SIZE, (row) => [row.expenseDate, row.sequenceNumber]);
  return { ...page, ...summary };
}
