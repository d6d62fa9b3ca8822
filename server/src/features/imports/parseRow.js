import { MAX_AMOUNT_MINOR } from '@hanjip/domain/money';
import { sumIntegers } from '@hanjip/domain/splits';
import { isPaymentLabel, parseCategory, parseSettlementNote } from '../../csv/splitwiseFormat.js';
import { MILLIS_PER_MINOR, parseMillis, roundToMinor, roundToZeroSum } from './parseAmounts.js';
import { parseDate } from './parseDates.js';

export const CURRENCY_CODE = /^[A-Z]{3}$/;

/** A blank cell is 0, and so is the dash of a spreadsheet's accounting format. */
function parsePersonCells(row, options) {
  return Array.from({ length: options.personCount }, (_, personIndex) => {
    const text = row.personCells[personIndex] ?? '';
    return text === '' || text === '-' ? 0 : parseMillis(text, options);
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
  const options = { ...fileOptions, lineNumber };
  const skipRow = (skipCode) => ({ lineNumber, title, skipCode });

  if (!CURRENCY_CODE.test(currency) || row.personCells.length > options.personCount) {
    return skipRow('columns_invalid');
  }
  if (currency !== options.currency) return { ...skipRow('other_currency'), currency };

  const date = parseDate(row.dateText, options);
  if (!date) return skipRow('date_invalid');

  const costMillis = parseMillis(row.costText, options);
  const netsMillis = parsePersonCells(row, options);
  const amountSkipCode = findAmountSkipCode(costMillis, netsMillis);
  if (amountSkipCode) return skipRow(amountSkipCode);

  const netsMinor = roundToZeroSum(netsMillis);
  const creditMinor = sumCredits(netsMinor);
  if (creditMinor === 0) return skipRow('no_balance_change');

  // A refund has a negative cost, and its cells already have the right signs. Rounding can lift the
  // credits above the cost.
  const costMinor = Math.max(roundToMinor(Math.abs(costMillis)), creditMinor);
  const isBetweenTwoPeople = netsMinor.filter(Boolean).length === 2;
  const isSettlement =
    isPaymentLabel(categoryLabel) && isBetweenTwoPeople && costMinor === creditMinor;
  return {
    lineNumber,
    date,
    title: title || date,
    category: parseCategory(categoryLabel),
    note: isSettlement ? parseSettlementNote(row.description) : null,
    isSettlement,
    isRefund: costMillis < 0 && !isSettlement,
    costMinor,
    netsMinor,
    costMillis,
    netsMillis,
  };
}

export function parseTotals(totalRow, options) {
  if (!totalRow) return [];
  return parsePersonCells(totalRow, { ...options, lineNumber: totalRow.lineNumber }).map(
    (millis) => (millis === null ? null : roundToMinor(millis)),
  );
}
