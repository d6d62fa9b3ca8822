import { parseMonthNameDate, parseNumericDate, parseSerialDate } from '@hanjip/domain/importDates';

import { ApiError } from '../../http/ApiError.js';

const MONTH_COUNT = 12;

// Three numbers, and optionally a time of day. Korean spreadsheets write "2027. 1. 31.".
const NUMERIC_DATE = /^(\d{1,4})[-/.] ?(\d{1,2})[-/.] ?(\d{1,4})\.?(?:[T ]\d{1,2}:\d\d.*)?$/i;
// 2027년 1월 31일, or its Japanese and Chinese form, and optionally a weekday or a time of day.
const LABELLED_DATE = /^(\d{4}) ?[년年] ?(\d{1,2}) ?[월月] ?(\d{1,2}) ?[일日]/;

function splitDate(text) {
  return (text.match(NUMERIC_DATE) ?? text.match(LABELLED_DATE))?.slice(1) ?? [];
}

/** Returns the order that a date such as 31/01/2027 proves: 'dayFirst', 'monthFirst' or null. */
export function detectDateOrder(text) {
  const [first, second, third] = splitDate(text);
  if (third?.length !== 4) return null;
  if (first > MONTH_COUNT && second <= MONTH_COUNT) return 'dayFirst';
  if (second > MONTH_COUNT && first <= MONTH_COUNT) return 'monthFirst';
  return null;
}

/**
 * Returns `text` as 'YYYY-MM-DD', or null if it is not a date. Throws if it has two readings.
 *
 * @param dateOrder The order that the file's dates prove, or null.
 */
export function parseDate(text, { dateOrder, lineNumber }) {
  const [first, second, third] = splitDate(text);
  if (first === undefined) return parseSerialDate(text) ?? parseMonthNameDate(text);
  if (first.length === 4) return parseNumericDate(first, second, third);

  const order = Number(first) === Number(second) ? 'dayFirst' : dateOrder;
  // A two-digit year can be the first or the last number.
  if (third.length !== 4 || order === null) {
    throw new ApiError('import_date_ambiguous', { lineNumber, value: text });
  }
  return order === 'dayFirst'
    ? parseNumericDate(third, second, first)
    : parseNumericDate(third, first, second);
}
