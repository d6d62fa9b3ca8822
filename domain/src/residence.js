import { countDaysBetween } from './dates.js';

/** Includes both ends. The result is 0 if the period ends before it starts. */
export function countPeriodDays({ periodStartDate, periodEndDate }) {
  return Math.max(countDaysBetween(periodStartDate, periodEndDate) + 1, 0);
}

/** Counts the days of the period from `moveInDate` to `moveOutDate`. Either may be null or absent. */
export function countDaysAtHome({ moveInDate, moveOutDate }, { periodStartDate, periodEndDate }) {
  return countPeriodDays({
    periodStartDate: moveInDate && moveInDate > periodStartDate ? moveInDate : periodStartDate,
    periodEndDate: moveOutDate && moveOutDate < periodEndDate ? moveOutDate : periodEndDate,
  });
}
