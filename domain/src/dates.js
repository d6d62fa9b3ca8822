import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { memoize } from './memoize.js';

// A calendar date is a 'YYYY-MM-DD' string and a period is a 'YYYY-MM' string. Both compare
// correctly with < and >. Date objects exist only inside these functions.

const DATE_FORMAT = 'yyyy-MM-dd';
const MAX_DAY_OF_MONTH = 31;

// Constructing an Intl.DateTimeFormat costs far more than using one.
const getDateFormatter = memoize(
  (timeZone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    }),
);

/**
 * Returns the calendar date of `instant` in the IANA `timeZone`, or on this device without one.
 * It uses neither `formatToParts` nor the 'longOffset' time zone name, which Hermes lacks.
 */
export function getLocalDate(instant, timeZone) {
  if (timeZone === undefined) return lightFormat(new Date(instant), DATE_FORMAT);

  const [month, day, year] = getDateFormatter(timeZone).format(new Date(instant)).match(/\d+/g);
  return `${year}-${month}-${day}`;
}

export function getPeriod(date) {
  return date.slice(0, 7);
}

/** Takes a date or a period. */
export function getYear(date) {
  return Number(date.slice(0, 4));
}

export function addPeriods(period, count) {
  return lightFormat(addMonths(parseISO(period), count), 'yyyy-MM');
}

/** Includes both ends. The list is empty if `lastPeriod` is before `firstPeriod`. */
export function listPeriods(firstPeriod, lastPeriod) {
  const periods = [];
  for (let period = firstPeriod; period <= lastPeriod; period = addPeriods(period, 1)) {
    periods.push(period);
  }
  return periods;
}

export function addCalendarDays(date, count) {
  return lightFormat(addDays(parseISO(date), count), DATE_FORMAT);
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate, toDate) {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

// A change of rent terms asks for the due date of every month of every tenant.
const countDaysInPeriod = memoize((period) => getDaysInMonth(parseISO(period)));

/** Returns `dayOfMonth` in `period`, or the period's last day if it is shorter. */
export function calculateDueDate(period, dayOfMonth) {
  const day = Math.min(dayOfMonth, countDaysInPeriod(period));
  return `${period}-${String(day).padStart(2, '0')}`;
}

/** Returns the first and the last date of `period`. */
export function getPeriodRange(period) {
  return { fromDate: `${period}-01`, toDate: calculateDueDate(period, MAX_DAY_OF_MONTH) };
}
