import { sumIntegers } from '@hanjip/domain/allocation';
import { memoize } from '@hanjip/domain/memoize';
import { CURRENCY_CODES, MAX_AMOUNT_MINOR } from '@hanjip/domain/money';

import {
  isPayerMark,
  isPaymentLabel,
  parseCategory,
  parseSettlementNote,
} from '../../csv/splitwiseFormat.js';
import { mapInBatches } from './batches.js';
import { MILLIS_PER_MINOR, parseMillis, roundToMinor, roundToZeroSum } from './parseAmounts.js';
import { parseDate } from './parseDates.js';

export const CURRENCY_CODE = /^[A-Z]{3}$/;

/** A blank cell is 0, and so is the dash of a spreadsheet's accounting format. */
function parsePersonCells(row, options) {
  const parseCell = memoize((text) => parseMillis(text, options));
  return Array.from({ length: options.personCount }, (_, personIndex) => {
    const text = row.personCells[personIndex] ?? '';
    return text === '' || text === '-' ? 0 : parseCell(text);
  });
}

function sumCredits(amounts) {
  return sumIntegers(amounts.filter((amount) => amount > 0));
}

function findAmountSkipCode(costMillis, netsMillis) {
  const amounts = [costMillis, ...netsMillis];
  if (amounts.includes(null)) return 'amount_invalid';
  if (amounts.some((millis) => Math.abs(millis) > MAX_AMOUNT_MINOR * MILLIS_PER_MINOR)) {
    return 'amount_too_large';
  }
  if (roundToMinor(sumIntegers(netsMillis)) !== 0) return 'row_unbalanced';
  if (sumCredits(netsMillis) > Math.abs(costMillis)) return 'cost_too_small';
  return null;
}

/** Returns a row with its values, or with the `skipCode` that says why it has none. */
export function parseRow(row, fileOptions) {
  const { lineNumber, title, currency, categoryLabel } = row;
  const options = { ...fileOptions, lineNumber, currency };
  const skipRow = (skipCode, netsMillis) => ({ lineNumber, title, currency, skipCode, netsMillis });

  if (!CURRENCY_CODE.test(currency) || row.personCells.length > options.personCount) {
    return skipRow('columns_invalid');
  }
  if (!CURRENCY_CODES.includes(currency)) return skipRow('other_currency');

  const date = parseDate(row.dateText, options);
  const costMillis = parseMillis(row.costText, options);
  const cellsMillis = parsePersonCells(row, options);
  // A typed array is outside the heap. It stores an unreadable cell as 0.
  const netsMillis = new Float64Array(cellsMillis);
  const skipCode = date ? findAmountSkipCode(costMillis, cellsMillis) : 'date_invalid';
  if (skipCode) return skipRow(skipCode, netsMillis);

  const netsMinor = roundToZeroSum(cellsMillis);
  const creditMinor = sumCredits(netsMinor);

  // A refund has a negative cost, and its cells already have the right signs. Rounding can lift the
  // credits above the cost.
  const costMinor = Math.max(roundToMinor(Math.abs(costMillis)), creditMinor);
  const markedPayerIndexes = [...row.personCells.keys()].filter((index) =>
    isPayerMark(row.personCells[index]),
  );
  const hasPayer = creditMinor > 0 || markedPayerIndexes.length > 0;
  if (!hasPayer || costMinor === 0) return skipRow('no_balance_change', netsMillis);

  const isBetweenTwoPeople = netsMinor.filter(Boolean).length === 2;
  const isSettlement =
    isPaymentLabel(categoryLabel) && isBetweenTwoPeople && costMinor === creditMinor;
  return {
    lineNumber,
    date,
    currency,
    title: title || date,
    category: parseCategory(categoryLabel),
    note: isSettlement ? parseSettlementNote(row.description) : null,
    isSettlement,
    isRefund: costMillis < 0 && !isSettlement,
    costMinor,
    netsMinor,
    markedPayerIndexes,
    costMillis,
    netsMillis,
  };
}

/** Returns the values of a total row. `matchesRows` is whether its currency's `rows` add up to them. */
export async function parseTotal(totalRow, rows, options) {
  const { lineNumber, currency } = totalRow;
  const totalsMillis = parsePersonCells(totalRow, { ...options, lineNumber, currency });
  const currencyRows = rows.filter((row) => row.currency === currency);
  const columnMatches = await mapInBatches(totalsMillis, (totalMillis, index) => {
    const sumMillis = sumIntegers(currencyRows.map(({ netsMillis }) => netsMillis?.[index] ?? 0));
    return totalMillis === null || roundToMinor(sumMillis - totalMillis) === 0;
  });
  const totalsMinor = totalsMillis.map((millis) => (millis === null ? null : roundToMinor(millis)));
  return { lineNumber, currency, totalsMinor, matchesRows: columnMatches.every(Boolean) };
}
