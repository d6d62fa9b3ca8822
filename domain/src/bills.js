import { addPeriods, calculateDueDate, getPeriod } from './dates.js';

export const MAX_BILL_COUNT = 50;

/** Returns the bill's due date in the period after `period`, or null if the bill has ended by then. */
export function calculateDueDateAfter(period, { dueDay, endPeriod }) {
  if (endPeriod && period >= endPeriod) return null;
  return calculateDueDate(addPeriods(period, 1), dueDay);
}

/**
 * Returns the first due date of a bill that is saved on `today`, or null if it has ended by then.
 * It is never in the past, and never in or before `lastPeriod`, the latest period already billed.
 */
export function calculateNextDueDate({ dueDay, endPeriod }, { today, lastPeriod }) {
  const period = getPeriod(today);
  const hasDueDatePassed = calculateDueDate(period, dueDay) < today;
  const elapsedPeriod = hasDueDatePassed ? period : addPeriods(period, -1);
  const isBilledFurther = lastPeriod && lastPeriod > elapsedPeriod;
  return calculateDueDateAfter(isBilledFurther ? lastPeriod : elapsedPeriod, { dueDay, endPeriod });
}

/** Whether `member` may edit or stop `bill`. */
export function canChangeBill(member, bill) {
  return member.isManager || member.id === bill.createdByMemberId;
}

/** Whether `member` may enter or skip the amount of a variable `bill`. */
export function canEnterBillAmount(member, bill) {
  return member.id === bill.payerMemberId || canChangeBill(member, bill);
}
