import { addCalendarDays, addPeriods, countDaysBetween, getPeriod } from './dates.js';
import { findCharge, sumAmounts } from './rentCharges.js';
import { hasMonthlyRent } from './rentGeneration.js';
import {
  calculateMonthlyRent,
  getAccountTerms,
  getMonthlyTotal,
  getScheduledDueDate,
  isPeriodBillable,
} from './rentSchedule.js';

// A cycle runs from a due date to the day before the next.

/** Rounds half up. The numerator is below 10^14, so it is exact in a double. */
export function calculateProratedRent({ monthlyMinor, dayCount, cycleDayCount }) {
  return Math.floor((2 * monthlyMinor * dayCount + cycleDayCount) / (2 * cycleDayCount));
}

/** Returns the cycle that holds `date`, given the due date of each period. */
function findCycle(date, getDueDate) {
  const period = addPeriods(getPeriod(date), getDueDate(getPeriod(date)) <= date ? 0 : -1);
  const endDate = addCalendarDays(getDueDate(addPeriods(period, 1)), -1);
  return { period, startDate: getDueDate(period), endDate };
}

function countDays({ startDate, endDate }) {
  return countDaysBetween(startDate, endDate) + 1;
}

/** Returns null unless `part` is some of the days of `cycle`, and not all. */
function buildOffer(part, cycle, monthlyMinor) {
  const dayCount = countDays(part);
  const cycleDayCount = countDays(cycle);
  if (dayCount < 1 || dayCount >= cycleDayCount) return null;
  const amountMinor = calculateProratedRent({ monthlyMinor, dayCount, cycleDayCount });
  return amountMinor > 0 ? { ...part, dayCount, cycleDayCount, amountMinor } : null;
}

/** The days from moving in to the first due date, if that due date is the tenancy's first. */
export function getMoveInOffer(account) {
  const terms = getAccountTerms(account);
  const { startDate } = terms;
  const period = getPeriod(startDate);
  const cycle = findCycle(startDate, (duePeriod) => getScheduledDueDate(terms, duePeriod));
  const firstRent = calculateMonthlyRent(terms, addPeriods(cycle.period, 1));
  if (!firstRent || startDate === cycle.startDate || !isPeriodBillable(terms, period)) return null;

  const [endDate] = [cycle.endDate, terms.endDate].filter(Boolean).sort();
  const dueDate = firstRent.period === period ? firstRent.dueDate : startDate;
  return buildOffer({ period, startDate, endDate, dueDate }, cycle, getMonthlyTotal(terms, period));
}

/** The days of the cycle that holds the end date, if that cycle is or will be charged. */
export function getMoveOutOffer(account) {
  const terms = { ...getAccountTerms(account), moveOutPart: null };
  const { endDate, nextChargePeriod } = terms;
  if (endDate === null || nextChargePeriod === null) return null;

  const findRentCharge = (period) => [findCharge(account.charges, period)].find(hasMonthlyRent);
  const cycle = findCycle(
    endDate,
    (period) => findRentCharge(period)?.dueDate ?? getScheduledDueDate(terms, period),
  );
  const { period, startDate } = cycle;
  const isAwaitingGeneration = period >= nextChargePeriod && !findCharge(account.charges, period);
  const rent = isAwaitingGeneration ? calculateMonthlyRent(terms, period) : findRentCharge(period);
  if (!rent) return null;

  const rateLines = rent.lines.filter(({ type }) => type === 'rent' || type === 'maintenance_fee');
  const monthlyMinor = sumAmounts(rateLines) || getMonthlyTotal(terms, period);
  return buildOffer({ period, startDate, endDate, dueDate: startDate }, cycle, monthlyMinor);
}
