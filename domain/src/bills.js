import { findBillSplit } from './billSplits.js';
import { addPeriods, calculateDueDate, getPeriod, listPeriods } from './dates.js';
import { completeWeights } from './splits.js';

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

/** Lists the periods from an ended bill's old end up to `nextDueDate`, or else up to its new end. */
function listReopenedPeriods({ endPeriod }, { storedBill, nextDueDate }) {
  if (!storedBill?.endPeriod || storedBill.nextDueDate) return [];
  const lastClosedPeriod = [storedBill.endPeriod, storedBill.lastPeriod ?? ''].sort().at(-1);
  const lastPeriod = nextDueDate ? addPeriods(getPeriod(nextDueDate), -1) : endPeriod;
  return listPeriods(addPeriods(lastClosedPeriod, 1), lastPeriod);
}

/**
 * Returns what saving `bill` on `today` does to its periods. The form shows it, and the server
 * applies it. `storedBill` is the bill before the edit.
 *
 * - `fixedPeriods` awaited a fix, and are billed on the saved terms.
 * - `unfixedPeriods` still cannot be split.
 * - `skippedPeriods` awaited a fix, and lie after the new `endPeriod`.
 * - `reopenedPeriods` passed while the bill had ended, and will await an amount.
 */
export function planBillSave(bill, { today, storedBill, members }) {
  const nextDueDate = calculateNextDueDate(bill, { today, storedBill });
  const plan = {
    nextDueDate,
    fixedPeriods: [],
    unfixedPeriods: [],
    skippedPeriods: [],
    reopenedPeriods: listReopenedPeriods(bill, { storedBill, nextDueDate }),
  };
  for (const occurrence of storedBill?.waitingPeriods ?? []) {
    const { period, status } = occurrence;
    if (status !== 'awaiting_fix') continue;
    if (bill.endPeriod && period > bill.endPeriod) plan.skippedPeriods.push(period);
    else if (findBillSplit(bill, members, occurrence)) plan.fixedPeriods.push(period);
    else plan.unfixedPeriods.push(period);
  }
  return plan;
}

/** Returns the input `edit` with the value of `storedBill` for each field or weight that it omits. */
export function completeBillEdit(storedBill, edit) {
  return {
    ...edit,
    isForEveryone: edit.isForEveryone ?? storedBill.isForEveryone,
    participants: completeWeights(storedBill, edit),
  };
}

/** Whether `member` may edit or stop `bill`. */
export function canChangeBill(member, bill) {
  return member.isManager || member.id === bill.createdByMemberId;
}

/** Whether `member` may enter the amount of a waiting period of `bill`, or skip it. */
export function canEnterBillAmount(member, bill) {
  return member.id === bill.payerMemberId || canChangeBill(member, bill);
}
