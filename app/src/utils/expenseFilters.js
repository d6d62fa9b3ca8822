import { getPeriod } from '@hanjip/domain/dates';
import { listPayers } from '@hanjip/domain/expenses';
import { parseAmountInput } from '@hanjip/domain/money';

// The server applies a filter to stored expenses. This module applies the same one to pending ones.

const DIACRITIC_PATTERN = /[\u0300-\u036f\u064b-\u0652\u0670]/g;
/** Letters that have no Unicode decomposition. */
const BASE_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss' };

/** Equivalent to the SQL function normalize_search_text. */
function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[øłđıß]/g, (letter) => BASE_LETTERS[letter])
    .replace(DIACRITIC_PATTERN, '')
    .normalize('NFC');
}

function matchesSearch(expense, search, { space, getMemberName }) {
  if (parseAmountInput(search, space.currency).amountMinor === expense.amountMinor) return true;
  const payerNames = listPayers(expense).map(({ memberId }) => getMemberName(memberId));
  return [expense.title, expense.note ?? '', ...payerNames].some((text) =>
    normalizeSearchText(text).includes(normalizeSearchText(search)),
  );
}

function involvesMember(expense, memberId) {
  return [...listPayers(expense), ...expense.shares].some((row) => row.memberId === memberId);
}

/** `filter` has the parameters of GET /expenses, each optional. */
export function matchesExpenseFilter(expense, filter, currentSpace) {
  const { period, fromDate, toDate, category, memberId, search } = filter;
  return (
    (!period || getPeriod(expense.expenseDate) === period) &&
    (!fromDate || expense.expenseDate >= fromDate) &&
    (!toDate || expense.expenseDate <= toDate) &&
    (!category || expense.category === category) &&
    (!memberId || involvesMember(expense, memberId)) &&
    (!search || matchesSearch(expense, search, currentSpace))
  );
}
