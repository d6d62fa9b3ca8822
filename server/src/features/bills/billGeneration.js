import { randomUUID } from 'node:crypto';
import { calculateDueDateAfter } from '@hanjip/domain/bills';
import { findBillSplit, getNextOccurrence } from '@hanjip/domain/billSplits';
import { getPeriod } from '@hanjip/domain/dates';
import { buildExpense } from '@hanjip/domain/expenses';
import { withSpaceTransaction } from '../../database/spaceLocks.js';
import { processSpaceBatches } from '../../jobs/spaceBatches.js';
import { publishEvents } from '../../realtime/events.js';
import { addGeneratedExpenses } from '../expenses/expenseService.js';
import {
  filterSpacesWithDueBills,
  HAS_DUE_BILL,
  listDueBillRows,
  saveOccurrences,
  setNextDueDates,
} from './billQueries.js';
import { loadMembersBySpaceId } from './billViews.js';

/**
 * Returns what becomes of an occurrence that is due, as `{ occurrence, expense? }`. A fixed bill
 * becomes an expense, a variable one awaits its amount, and one that cannot be split awaits its fix.
 */
export function resolveOccurrence(bill, members, dueOccurrence) {
  const { period, dueDate } = dueOccurrence;
  const occurrence = { billId: bill.id, period, dueDate };
  const split = bill.isPaused ? null : findBillSplit(bill, members, dueOccurrence);
  if (!split) return { occurrence: { ...occurrence, status: 'awaiting_fix' } };

  const { title, category, amountMinor, spaceId, createdByMemberId } = bill;
  if (amountMinor === null) return { occurrence: { ...occurrence, status: 'awaiting_amount' } };
  const expense = {
    ...buildExpense({ ...split, title, category, amountMinor, expenseDate: dueDate }),
    id: randomUUID(),
    spaceId,
    createdByMemberId,
    recurringBillId: bill.id,
  };
  return { occurrence: { ...occurrence, status: 'recorded', expenseId: expense.id }, expense };
}

/** Stores results of resolveOccurrence. */
export async function saveResolutions(transaction, context, resolutions) {
  const expenses = resolutions.flatMap(({ expense }) => expense ?? []);
  const occurrences = resolutions.map(({ occurrence }) => occurrence);
  await addGeneratedExpenses(transaction, context, expenses);
  await saveOccurrences(transaction, occurrences);
}

/** Resolves the next occurrence of each bill, and moves the bill on to the following period. */
async function advanceBills(transaction, context, bills) {
  const membersBySpaceId = await loadMembersBySpaceId(transaction, bills);
  const resolutions = bills.map((bill) =>
    resolveOccurrence(bill, membersBySpaceId.get(bill.spaceId), getNextOccurrence(bill)),
  );
  await saveResolutions(transaction, context, resolutions);

  const advancedBills = bills.map((bill) => ({
    id: bill.id,
    nextDueDate: calculateDueDateAfter(getPeriod(bill.nextDueDate), bill),
  }));
  await setNextDueDates(transaction, advancedBills);
  const events = [...membersBySpaceId.keys()].map((spaceId) => ({ type: 'bill.changed', spaceId }));
  await publishEvents(transaction, events);
}

/**
 * Processes every due date up to today in the spaces, which `transaction` must have locked.
 * Each pass advances the due bills by one month, so more than one is needed only after downtime.
 */
export async function processDueBills(transaction, context, { spaceIds, now }) {
  let dueBills = await listDueBillRows(transaction, { spaceIds, now });
  while (dueBills.length > 0) {
    await advanceBills(transaction, context, dueBills);
    dueBills = await listDueBillRows(transaction, { spaceIds, now });
  }
}

/**
 * Bills what is due before a member leaves. It commits on its own, because a departure that the new
 * shares then block must leave them visible.
 */
export async function generateSpaceBills(context, spaceIds) {
  const now = context.clock.now();
  for (const spaceId of await filterSpacesWithDueBills(context.pool, { spaceIds, now })) {
    await withSpaceTransaction(context.pool, spaceId, (transaction) =>
      processDueBills(transaction, context, { spaceIds: [spaceId], now }),
    );
  }
}

export function generateBillExpenses(context) {
  const now = context.clock.now();
  return processSpaceBatches(context, {
    dueCondition: HAS_DUE_BILL,
    now,
    processSpaces: (transaction, spaceIds) =>
      processDueBills(transaction, context, { spaceIds, now }),
  });
}
