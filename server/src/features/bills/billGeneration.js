import { randomUUID } from 'node:crypto';
import { calculateDueDateAfter } from '@hanjip/domain/bills';
import { getPeriod } from '@hanjip/domain/dates';
import { processSpaceBatches } from '../../jobs/spaceBatches.js';
import { publishEvent } from '../../realtime/events.js';
import { addExpense } from '../expenses/expenseService.js';
import {
  insertOccurrence,
  listDueBills,
  lockSpacesWithDueBills,
  setNextDueDate,
} from './billQueries.js';

/** A fixed bill becomes an expense. A variable bill awaits its amount. */
async function createOccurrence(transaction, context, bill) {
  const dueDate = bill.nextDueDate;
  const occurrence = { billId: bill.id, period: getPeriod(dueDate), dueDate };
  if (bill.amountMinor === null) {
    await insertOccurrence(transaction, { ...occurrence, status: 'awaiting_amount' });
    return;
  }
  const expense = await addExpense(transaction, context, {
    ...bill,
    id: randomUUID(),
    expenseDate: dueDate,
    recurringBillId: bill.id,
    actorMemberId: null,
  });
  await insertOccurrence(transaction, { ...occurrence, status: 'recorded', expenseId: expense.id });
}

/** Processes the bill's next due date. A due date that passes while it is paused is not billed. */
async function advanceBill(transaction, context, bill) {
  if (!bill.isPaused) await createOccurrence(transaction, context, bill);
  const nextDueDate = calculateDueDateAfter(getPeriod(bill.nextDueDate), bill);
  await setNextDueDate(transaction, bill.id, nextDueDate);
  await publishEvent(transaction, { type: 'bill.changed', spaceId: bill.spaceId });
}

/**
 * Processes every due date up to today in the spaces, which `transaction` must have locked.
 * Each pass advances the due bills by one month, so more than one is needed only after downtime.
 */
export async function processDueBills(transaction, context, { spaceIds, now }) {
  let dueBills = await listDueBills(transaction, { spaceIds, now });
  while (dueBills.length > 0) {
    for (const bill of dueBills) {
      await advanceBill(transaction, context, bill);
    }
    dueBills = await listDueBills(transaction, { spaceIds, now });
  }
}

export function generateBillExpenses(context) {
  const now = context.clock.now();
  return processSpaceBatches(context.pool, {
    lockSpaces: (transaction, batch) => lockSpacesWithDueBills(transaction, { ...batch, now }),
    processSpaces: (transaction, spaceIds) =>
      processDueBills(transaction, context, { spaceIds, now }),
  });
}
