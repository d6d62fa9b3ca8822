import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { pt } from 'date-fns/locale/pt';

import { calendarDateSchema } from './schemas/commonSchemas.js';

// Dates as spreadsheets write them. Each function returns 'YYYY-MM-DD', or null for an invalid date.

const MONTH_NAME_LOCALES = [enUS, es, de, fr, pt, it, nl];

// A two-digit year is resolved to within 50 years of this date.
const REFERENCE_DATE = new Date(2030, 0, 1);

// A spreadsheet stores a date as the number of days since this one.
const SERIAL_EPOCH = new Date(1899, 11, 30);
// 1982 to 2064.
const SERIAL_DATE = /^[3-5]\d{4}$/;

const MONTH = String.raw`(?<month>\p{L}{3,10}\.?)`;
const YEAR_AND_TIME = String.raw`(?<year>\d{4}|\d{2})(?:,? \d{1,2}:\d\d.*)?$`;
const WEEKDAY = String.raw`^(?:\p{L}+,? )?`;
const MONTH_NAME_DATES = [
  String.raw`${WEEKDAY}(?<day>\d{1,2})\.?[-/ ](?:de )?${MONTH},?[-/ ](?:de )?${YEAR_AND_TIME}`,
  String.raw`${WEEKDAY}${MONTH}[-/ ](?<day>\d{1,2}),?[-/ ]${YEAR_AND_TIME}`,
  String.raw`^(?<year>\d{4})[-/ ]${MONTH}[-/ ](?<day>\d{1,2})$`,
].map((pattern) => new RegExp(pattern, 'iu'));

function parseWithPattern(text, pattern, locale) {
  const date = parse(text, pattern, REFERENCE_DATE, { locale });
  if (!isValid(date)) return null;
  return calendarDateSchema.safeParse(format(date, 'yyyy-MM-dd')).data ?? null;
}

export function parseNumericDate(year, month, day) {
  return parseWithPattern(`${year} ${month} ${day}`, 'yyyy M d');
}

/** Parses a date cell that has lost its format, such as 46328. */
export function parseSerialDate(text) {
  return SERIAL_DATE.test(text) ? format(addDays(SERIAL_EPOCH, Number(text)), 'yyyy-MM-dd') : null;
}

/** Parses dates such as 2-Nov-26, 2 Nov 2026 and November 2, 2026. */
export function parseMonthNameDate(text) {
  const match = MONTH_NAME_DATES.map((pattern) => text.match(pattern)).find(Boolean);
  if (!match) return null;
  const { day, month, year } = match.groups;
  const pattern = `d MMMM ${'y'.repeat(year.length)}`;
  for (const locale of MONTH_NAME_LOCALES) {
    const date = parseWithPattern(`${day} ${month} ${year}`, pattern, locale);
    if (date) return date;
  }
  return null;
}
