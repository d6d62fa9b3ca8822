import { sumIntegers } from '@hanjip/domain/allocation';
import { getCurrencyDecimals, normalizeDigits } from '@hanjip/domain/money';

import { ApiError } from '../../http/ApiError.js';

// Splitwise writes two decimals in every currency, so a cell can hold a fraction of a minor unit.
// Cells are read as integers of thousandths of a minor unit ("millis") and rounded by row.
export const MILLIS_PER_MINOR = 1000;

const MAX_AMOUNT_LENGTH = 40;
const IGNORED_CHARACTER = /[\s'’\p{Sc}]/gu;
const TRAILING_MINUS = /^([\d.,]+)-$/;
const SIGNED_NUMBER =
  /^\+?(?<positive>[\d.,]+)$|^[-−–](?<negative>[\d.,]+)$|^\((?<bracketed>[\d.,]+)\)$/;

// 1,234 and 1.234 are either a thousand or a fraction.
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER_BY_DECIMAL_MARK = {
  '.': /^(\d+|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3}|(?=\.))(?:\.(\d+))?$/,
  ',': /^(\d+|[1-9]\d{0,2}(?:\.\d{2,3})*\.\d{3}|(?=,))(?:,(\d+))?$/,
};
const DECIMAL_MARKS = Object.keys(NUMBER_BY_DECIMAL_MARK);

/** Returns `{ sign, digits }`, where `digits` keeps its separators, or null. */
function splitSign(text) {
  if (text.length > MAX_AMOUNT_LENGTH) return null;
  const compactText = normalizeDigits(text).replace(IGNORED_CHARACTER, '');
  const match = compactText.replace(TRAILING_MINUS, '-$1').match(SIGNED_NUMBER);
  if (!match) return null;
  const { positive, negative, bracketed } = match.groups;
  return { sign: positive ? 1 : -1, digits: positive ?? negative ?? bracketed };
}

export function isNumberText(text) {
  return splitSign(text) !== null;
}

function listValidDecimalMarks(digits) {
  return DECIMAL_MARKS.filter((mark) => NUMBER_BY_DECIMAL_MARK[mark].test(digits));
}

/** Returns the decimal mark that an amount such as 12,50 proves, or null. */
export function detectDecimalMark(text) {
  const marks = listValidDecimalMarks(splitSign(text)?.digits ?? '');
  return marks.length === 1 ? marks[0] : null;
}

/** Returns the decimal mark of an AMBIGUOUS_NUMBER, or null if nothing determines it. */
function resolveDecimalMark(digits, { decimalMark, currency }) {
  if (decimalMark) return decimalMark;
  const decimals = getCurrencyDecimals(currency);
  if (decimals === 3) return DECIMAL_MARKS.find((mark) => digits.includes(mark));
  if (decimals === 0) return DECIMAL_MARKS.find((mark) => !digits.includes(mark));
  return null;
}

/**
 * Returns the amount in millis, or null if `text` is not a number. Throws if it has two readings.
 *
 * @param decimalMark The mark that the file's amounts prove, or null.
 */
export function parseMillis(text, { decimalMark, currency, lineNumber }) {
  const { sign, digits = '' } = splitSign(text) ?? {};
  let [mark] = listValidDecimalMarks(digits);
  if (!mark) return null;
  if (AMBIGUOUS_NUMBER.test(digits)) {
    mark = resolveDecimalMark(digits, { decimalMark, currency });
    if (!mark) throw new ApiError('import_amount_ambiguous', { lineNumber, value: text });
  }
  const [, integer, fraction = '0'] = digits.match(NUMBER_BY_DECIMAL_MARK[mark]);
  const amountMajor = Number(`${integer.replace(/\D/g, '')}.${fraction}`);
  const millis = Math.round(amountMajor * 10 ** getCurrencyDecimals(currency) * MILLIS_PER_MINOR);
  return millis === 0 ? 0 : sign * millis;
}

export function roundToMinor(millis) {
  return Math.round(millis / MILLIS_PER_MINOR);
}

/** Rounds amounts whose sum rounds to 0 to minor units that sum to 0, by largest remainder. */
export function roundToZeroSum(millisValues) {
  const amountsMinor = millisValues.map((millis) => Math.floor(millis / MILLIS_PER_MINOR));
  const getRemainder = (index) => millisValues[index] - amountsMinor[index] * MILLIS_PER_MINOR;
  const roundedUpIndexes = [...millisValues.keys()]
    .sort((first, second) => getRemainder(second) - getRemainder(first))
    .slice(0, -sumIntegers(amountsMinor));
  for (const index of roundedUpIndexes) amountsMinor[index] += 1;
  return amountsMinor;
}
