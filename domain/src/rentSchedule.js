import { addCalendarDays, addPeriods, calculateDueDate, getPeriod } from './dates.js';
import { isVoided, isVoidedByHand, replaceLines, sumAmounts } from './rentCharges.js';

/**
 * @typedef {object} RentTerms A tenancy whose `rentDay` is its own, or else the property's.
 * @property {number | null} monthlyRentMinor Null while the rent is not set.
 * @property {string} joinDate The date on which the tenancy was entered.
 * @property {string | null} paidThroughPeriod The last period settled before the tenancy was entered.
 * @property {string[]} retainedDueDates See retainDueDates.
 * @property {string[]} unavailablePeriods Those charged under the member's other tenancies.
 */

/** The next period is charged at least this many days before it is due. */
const MIN_NOTICE_DAY_COUNT = 7;

export const DEFAULT_TERMS = {
  monthlyRentMinor: null,
  maintenanceFeeMinor: 0,
  endDate: null,
  paidThroughPeriod: null,
  rentChange: null,
  moveInPart: null,
  moveOutPart: null,
  retainedDueDates: [],
  unavailablePeriods: [],
  waitingLines: [],
};

/** @returns {RentTerms} */
export function getRentTerms(tenancy, propertyRentDay) {
  // In V8 this is about ten times faster than two spreads, and generation runs it for every tenancy.
  return Object.assign({}, DEFAULT_TERMS, tenancy, { rentDay: tenancy.rentDay ?? propertyRentDay });
}

export function getAccountTerms({ tenancy, space }) {
  return getRentTerms(tenancy, space.rentDay);
}

/** The latest period to charge on `today`. Mirrors the SQL function get_last_charge_period. */
export function getLastChargePeriod({ rentDay }, { reminderLeadDays }, today) {
  const nextPeriod = addPeriods(getPeriod(today), 1);
  const noticeEndDate = addCalendarDays(today, Math.max(MIN_NOTICE_DAY_COUNT, reminderLeadDays));
  return calculateDueDate(nextPeriod, rentDay) <= noticeEndDate ? nextPeriod : getPeriod(today);
}

export function getScheduledDueDate({ rentDay, retainedDueDates }, period) {
  const retainedDueDate = retainedDueDates.find((date) => getPeriod(date) === period);
  return retainedDueDate ?? calculateDueDate(period, rentDay);
}

/** The due date to suggest for a charge added by hand: in the first month, not before moving in. */
export function getDefaultDueDate(terms, period) {
  const dueDate = getScheduledDueDate(terms, period);
  return period === getPeriod(terms.startDate) && dueDate < terms.startDate
    ? terms.startDate
    : dueDate;
}

/** The rent and fee lines of a whole month. */
export function listRateLines(terms, period) {
  if (terms.monthlyRentMinor === null) return [];
  const rates = terms.rentChange && period >= terms.rentChange.period ? terms.rentChange : terms;
  return [
    { type: 'rent', amountMinor: rates.monthlyRentMinor },
    { type: 'maintenance_fee', amountMinor: rates.maintenanceFeeMinor },
  ].filter((line) => line.amountMinor > 0);
}

export function getMonthlyTotal(terms, period) {
  return sumAmounts(listRateLines(terms, period));
}

export function isSettledBefore({ paidThroughPeriod }, period) {
  return paidThroughPeriod !== null && period <= paidThroughPeriod;
}

function isAfterStart({ startDate, joinDate, paidThroughPeriod }, dueDate) {
  return startDate <= dueDate && (paidThroughPeriod !== null || joinDate <= dueDate);
}

/** An agreed last part of a month ends the rent, also if the rent day changes afterwards. */
export function isAfterEnd({ endDate, moveOutPart }, { period, dueDate }) {
  if (moveOutPart) return period > moveOutPart.period;
  return endDate !== null && dueDate > endDate;
}

function isWithinTenancy(terms, dueDate) {
  const period = getPeriod(dueDate);
  return isAfterStart(terms, dueDate) && !isAfterEnd(terms, { period, dueDate });
}

export function isPeriodBillable(terms, period) {
  return !isSettledBefore(terms, period) && !terms.unavailablePeriods.includes(period);
}

function toPartLine(type, { amountMinor, startDate, endDate }) {
  return { type, amountMinor, startDate, endDate };
}

export function listMoveInLines(terms, period) {
  const isCharged = terms.moveInPart?.period === period && isPeriodBillable(terms, period);
  return isCharged ? [toPartLine('move_in', terms.moveInPart)] : [];
}

/** Returns the `{ period, dueDate, lines }` of a month's rent, whatever the end date, or null. */
export function calculateMonthlyRent(terms, period) {
  const dueDate = getScheduledDueDate(terms, period);
  if (terms.moveOutPart?.period === period) {
    return { period, dueDate, lines: [toPartLine('move_out', terms.moveOutPart)] };
  }
  const lines = listRateLines(terms, period);
  const isCharged = isPeriodBillable(terms, period) && isAfterStart(terms, dueDate);
  return isCharged && lines.length > 0 ? { period, dueDate, lines } : null;
}

/** Like calculateMonthlyRent, but null after the end of the tenancy. */
export function calculateRentUntilEnd(terms, period) {
  const monthlyRent = calculateMonthlyRent(terms, period);
  return monthlyRent && !isAfterEnd(terms, monthlyRent) ? monthlyRent : null;
}

/** Returns the charge that `terms` produce for `period`, or null. */
export function calculateCharge(terms, period) {
  const monthlyRent = calculateRentUntilEnd(terms, period);
  const lines = [...listMoveInLines(terms, period), ...(monthlyRent?.lines ?? [])];
  if (lines.length === 0) return null;
  const dueDate = monthlyRent?.dueDate ?? terms.startDate;
  return replaceLines({ period, dueDate, status: 'pending' }, lines);
}

/**
 * Returns the retainedDueDates of `terms`. A new rent day can fall before the start of the tenancy
 * in its first period, or after the end in its last. Such a period stays charged, on the due date
 * that it had under `previousTerms`.
 */
export function retainDueDates(previousTerms, terms) {
  const boundaryDates = [terms.joinDate, terms.startDate, terms.endDate].filter(Boolean);
  const previousDueDates = boundaryDates
    .map((date) => calculateRentUntilEnd(previousTerms, getPeriod(date))?.dueDate)
    .filter((dueDate) => dueDate && isWithinTenancy(terms, dueDate));
  const candidateDates = new Set([...previousTerms.retainedDueDates, ...previousDueDates]);
  const datedTerms = { ...terms, moveOutPart: null };
  return [...candidateDates].filter(
    (dueDate) => !isWithinTenancy(datedTerms, calculateDueDate(getPeriod(dueDate), terms.rentDay)),
  );
}

/** Returns the next charge that generation will create, with the lines that wait for it, or null. */
export function findUpcomingCharge({ terms, charges, nextChargePeriod, today }) {
  const firstPeriod = [
    nextChargePeriod ?? getPeriod(today),
    getPeriod(terms.startDate),
    terms.paidThroughPeriod ?? getPeriod(terms.joinDate),
  ]
    .sort()
    .at(-1);
  const chargedPeriods = charges
    .filter((charge) => !isVoided(charge) || isVoidedByHand(charge))
    .map((charge) => charge.period);

  // firstPeriod may have no rent, and each period that is taken defers the charge by one.
  const skippedCount = [...chargedPeriods, ...terms.unavailablePeriods].filter(
    (period) => period >= firstPeriod,
  ).length;
  const periods = Array.from({ length: skippedCount + 2 }, (_, index) =>
    addPeriods(firstPeriod, index),
  );
  // A rent of 0 may change in a later period.
  if (terms.rentChange?.period > periods.at(-1)) periods.push(terms.rentChange.period);

  const charge = periods
    .filter((period) => !chargedPeriods.includes(period))
    .map((period) => calculateCharge(terms, period))
    .find(Boolean);
  return charge ? replaceLines(charge, [...charge.lines, ...terms.waitingLines]) : null;
}

export function findAccountUpcomingCharge(account, today) {
  const { nextChargePeriod } = account.tenancy;
  if (nextChargePeriod === null) return null;
  const terms = getAccountTerms(account);
  return findUpcomingCharge({ terms, charges: account.charges, nextChargePeriod, today });
}
