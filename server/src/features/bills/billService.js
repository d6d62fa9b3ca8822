import {
  calculateNextDueDate,
  canChangeBill,
  canEnterBillAmount,
  MAX_BILL_COUNT,
} from '@hanjip/domain/bills';
import { getLocalDate } from '@hanjip/domain/dates';
import { hasAccount } from '@hanjip/domain/members';
import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import { withSpaceLock } from '../../http/permissions.js';
import { editOnce } from '../../http/versionedEdits.js';
import { publishEvent } from '../../realtime/events.js';
import { assertNoneDeparted, resolveMembers } from '../balances/ledgerMembers.js';
import { addExpense, EXPENSE_RESOURCE, getExpense } from '../expenses/expenseService.js';
import { listMembers } from '../members/memberQueries.js';
import { processDueBills } from './billGeneration.js';
import {
  countBills,
  findBill,
  findOccurrence,
  insertBill,
  replaceBill,
  setBillStopped,
  updateOccurrence,
} from './billQueries.js';
import { deletePauseReminders } from './billReminderQueries.js';

function publishBillChange(transaction, spaceId) {
  return publishEvent(transaction, { type: 'bill.changed', spaceId });
}

/** Returns the bill if `isPermitted(member, bill)`. */
async function getPermittedBill(transaction, { space, member }, billId, isPermitted) {
  const bill = await findBill(transaction, space.id, billId);
  if (!bill) throw new ApiError('bill_not_found');
  if (!isPermitted(member, bill)) throw new ApiError('forbidden');
  return bill;
}

async function assertValidMembers(transaction, spaceId, input) {
  const members = await listMembers(transaction, spaceId);
  const participantIds = input.participants.map(({ memberId }) => memberId);
  assertNoneDeparted(resolveMembers(members, [input.payerMemberId, ...participantIds]));
  const payer = members.find(({ id }) => id === input.payerMemberId);
  if (input.amountMinor === null && !hasAccount(payer)) {
    throw new ApiError('bill_payer_is_guest');
  }
}

/** Only a bill that was billed before may be saved without a further due date. */
function scheduleBill(input, { space, now, storedBill }) {
  const today = getLocalDate(now, space.timeZone);
  const nextDueDate = calculateNextDueDate(input, { today, storedBill });
  if (!nextDueDate && !storedBill?.lastPeriod) throw new ApiError('bill_ends_too_early');
  return { ...input, spaceId: space.id, nextDueDate };
}

/** Bills the saved bill at once if it is due today, and returns it. */
async function completeSave(transaction, context, { id, spaceId }, now) {
  await processDueBills(transaction, context, { spaceIds: [spaceId], now });
  await publishBillChange(transaction, spaceId);
  return findBill(transaction, spaceId, id);
}

export function createBill(context, membership, input) {
  return withSpaceLock(context.pool, membership, (transaction, { space, member }) =>
    createOnce(transaction, {
      resourceType: 'bill',
      membership: { space, member },
      input,
      editableFields: ['version', 'stoppedAt'],

      findStored: async () => {
        const bill = await findBill(transaction, space.id, input.id);
        return bill?.createdByMemberId === member.id ? bill : undefined;
      },
      create: async () => {
        if ((await countBills(transaction, space.id)) >= MAX_BILL_COUNT) {
          throw new ApiError('bill_limit_reached', { limit: MAX_BILL_COUNT });
        }
        await assertValidMembers(transaction, space.id, input);
        const now = context.clock.now();
        const bill = scheduleBill(input, { space, now });
        const row = { ...bill, createdByMemberId: member.id, createdAt: now };
        const isInserted = await insertBill(transaction, row);
        return isInserted ? completeSave(transaction, context, bill, now) : undefined;
      },
    }),
  );
}

export function updateBill(context, membership, billId, input) {
  return withSpaceLock(context.pool, membership, async (transaction, { space, member }) => {
    const now = context.clock.now();
    // A due date that the job has not reached yet is billed on the terms that applied to it.
    await processDueBills(transaction, context, { spaceIds: [space.id], now });
    const stored = await getPermittedBill(transaction, { space, member }, billId, canChangeBill);
    return editOnce(transaction, {
      resourceType: 'bill',
      membership: { space, member },
      stored,
      input,
      assertEditable: () => {
        if (stored.stoppedAt) throw new ApiError('bill_not_found');
      },
      applyEdit: async () => {
        await assertValidMembers(transaction, space.id, input);

        const bill = scheduleBill({ ...input, id: billId }, { space, now, storedBill: stored });
        await replaceBill(transaction, bill);
        await deletePauseReminders(transaction, billId);
        return completeSave(transaction, context, bill, now);
      },
    });
  });
}

/** Keeps the expenses that the bill has created. */
export function stopBill(context, membership, billId) {
  return withSpaceLock(context.pool, membership, async (transaction, lockedMembership) => {
    const bill = await getPermittedBill(transaction, lockedMembership, billId, canChangeBill);
    if (bill.stoppedAt) return;
    await setBillStopped(transaction, billId, context.clock.now());
    await publishBillChange(transaction, bill.spaceId);
  });
}

function assertAwaitingAmount(occurrence) {
  if (occurrence?.status !== 'awaiting_amount') throw new ApiError('bill_amount_not_requested');
}

/** Creates the expense of a variable bill for `period`. `input` follows createExpenseSchema. */
export function recordBillExpense(context, membership, { billId, period }, input) {
  return withSpaceLock(context.pool, membership, async (transaction, { space, member }) => {
    await getPermittedBill(transaction, { space, member }, billId, canEnterBillAmount);
    const occurrence = await findOccurrence(transaction, { billId, period });
    return createOnce(transaction, {
      ...EXPENSE_RESOURCE,
      membership: { space, member },
      input,
      findStored: () =>
        occurrence?.expenseId === input.id
          ? getExpense(transaction, space.id, input.id)
          : undefined,
      create: async () => {
        assertAwaitingAmount(occurrence);
        const expense = await addExpense(transaction, context, {
          ...input,
          spaceId: space.id,
          createdByMemberId: member.id,
          actorMemberId: member.id,
          recurringBillId: billId,
        });
        if (!expense) return undefined;
        const expenseId = expense.id;
        await updateOccurrence(transaction, { billId, period, status: 'recorded', expenseId });
        await publishBillChange(transaction, space.id);
        return expense;
      },
    });
  });
}

/** Closes a variable bill's `period` without an expense. */
export function skipBillPeriod(context, membership, { billId, period }) {
  return withSpaceLock(context.pool, membership, async (transaction, lockedMembership) => {
    const bill = await getPermittedBill(transaction, lockedMembership, billId, canEnterBillAmount);
    const occurrence = await findOccurrence(transaction, { billId, period });
    if (occurrence?.status === 'skipped') return;
    assertAwaitingAmount(occurrence);
    await updateOccurrence(transaction, { billId, period, status: 'skipped' });
    await publishBillChange(transaction, bill.spaceId);
  });
}
