import { addPeriods, calculateDueDate, getPeriod } from './dates.js';

export const MAX_BILL_COUNT = 50;

/** Returns the bill's due date in the period after `period`, or null if the bill has ended by then. */
export function calculateDueDateAfter(period, { dueDay, endPeriod }) {
  if (endPeriod && period >= endPeriod) return null;
  return calculateDueDate(addPeriods(period, 1), dueDay);
}

/**
 * Returns the next due date of a bill that is saved on `today`, or null if it has ended by then.
 * `storedBill` is the bill before the edit. The date is never in the past, and never in a period
 * that was billed. If the current period was still to be billed and `dueDay` has passed, it is today.
 */
export function calculateNextDueDate({ dueDay, endPeriod }, { today, storedBill = {} }) {
  const { lastPeriod, nextDueDate } = storedBill;
  const period = getPeriod(today);
  if (lastPeriod && lastPeriod >= period) {
    return calculateDueDateAfter(lastPeriod, { dueDay, endPeriod });
  }

  const dueDate = calculateDueDate(period, dueDay);
  const isScheduled = Boolean(nextDueDate) && getPeriod(nextDueDate) <= period;
  // Saving first bills a stored due date that has arrived, on the stored terms.
  const hasElapsed = isScheduled
    ? calculateDueDate(period, storedBill.dueDay) <= today
    : dueDate < today;
  if (hasElapsed) return calculateDueDateAfter(period, { dueDay, endPeriod });
  if (endPeriod && endPeriod < period) return null;
  return dueDate < today ? today : dueDate;
}

/** Whether `member` may edit or stop `bill`. */
export function canChangeBill(member, bill) {
  return member.isManager || member.id === bill.createdByMemberId;
}

/** Whether `member` may enter or skip the amount of a variable `bill`. */
export function canEnterBillAmount(member, bill) {
  return member.id === bill.payerMemberId || canChangeBill(member, bill);
}
