import {
  canChangeBill,
  canEnterBillAmount,
  completeBillEdit,
  MAX_BILL_COUNT,
  planBillSave,
} from '@hanjip/domain/bills';
import { normalizeBillParticipants } from '@hanjip/domain/billSplits';
import { calculateDueDate, getLocalDate } from '@hanjip/domain/dates';
import { hasAccount } from '@hanjip/domain/members';
import { updateBillSchema } from '@hanjip/domain/schemas/billSchemas';
import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import { withSpaceLock } from '../../http/permissions.js';
import { parseInput } from '../../http/validation.js';
import { editOnce } from '../../http/versionedEdits.js';
import { publishEvent } from '../../realtime/events.js';
import { assertNoneDeparted, resolveMembers } from '../balances/ledgerMembers.js';
import { addExpense, EXPENSE_RESOURCE, getExpense } from '../expenses/expenseService.js';
import { listMembersWithMoveDates } from '../members/memberQueries.js';
import { processDueBills, resolveOccurrence, saveResolutions } from './billGeneration.js';
import {
  countBills,
  findOccurrence,
  insertBill,
  replaceBill,
  saveOccurrences,
  setBillStopped,
} from './billQueries.js';
import { deletePauseReminders } from './billReminderQueries.js';
import { findBill } from './billViews.js';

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

/** A due date that the job has not reached yet is first billed on the terms that applied to it. */
async function getChangeableBill(transaction, context, membership, { billId, now }) {
  await processDueBills(transaction, context, { spaceIds: [membership.space.id], now });
  return getPermittedBill(transaction, membership, billId, canChangeBill);
}

function assertValidMembers(members, input) {
  const participantIds = input.participants.map(({ memberId }) => memberId);
  assertNoneDeparted(resolveMembers(members, [input.payerMemberId, ...participantIds]));
  const payer = members.find(({ id }) => id === input.payerMemberId);
  if (input.amountMinor === null && !hasAccount(payer)) {
    throw new ApiError('bill_payer_is_guest');
  }
}

/** Checks `input`, and returns the `bill` to store with its `plan` and the space's `members`. */
async function prepareSave(transaction, input, { space, now, storedBill }) {
  const members = await listMembersWithMoveDates(transaction, [space.id]);
  assertValidMembers(members, input);
  const today = getLocalDate(now, space.timeZone);
  const plan = planBillSave(input, { today, storedBill, members });
  // Only a bill that fell due before may be saved without a further due date.
  if (!plan.nextDueDate && !storedBill?.lastPeriod) throw new ApiError('bill_ends_too_early');
  const participants = normalizeBillParticipants(input);
  const bill = { ...input, spaceId: space.id, nextDueDate: plan.nextDueDate, participants };
  return { bill, plan, members };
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
        const now = context.clock.now();
        const { bill } = await prepareSave(transaction, input, { space, now });
        const row = { ...bill, createdByMemberId: member.id, createdAt: now };
        const isInserted = await insertBill(transaction, row);
        return isInserted ? completeSave(transaction, context, bill, now) : undefined;
      },
    }),
  );
}

function selectWaitingPeriods(bill, periods) {
  return bill.waitingPeriods.filter(({ period }) => periods.includes(period));
}

function setPeriodStatus(transaction, bill, { occurrences, status }) {
  const rows = occurrences.map(({ period, dueDate }) => ({
    billId: bill.id,
    period,
    dueDate,
    status,
  }));
  return saveOccurrences(transaction, rows);
}

/** Applies the plan of planBillSave to the periods that have passed. */
async function applyPlan(transaction, context, { stored, bill, plan, members }) {
  const savedBill = { ...bill, createdByMemberId: stored.createdByMemberId };
  const resolutions = selectWaitingPeriods(stored, plan.fixedPeriods).map((occurrence) =>
    resolveOccurrence(savedBill, members, occurrence),
  );
  await saveResolutions(transaction, context, resolutions);
  await setPeriodStatus(transaction, bill, {
    occurrences: selectWaitingPeriods(stored, plan.skippedPeriods),
    status: 'skipped',
  });
  await setPeriodStatus(transaction, bill, {
    occurrences: plan.reopenedPeriods.map((period) => ({
      period,
      dueDate: calculateDueDate(period, bill.dueDay),
    })),
    status: 'awaiting_amount',
  });
}

async function applyBillEdit(transaction, context, { space, stored, input, now }) {
  const edit = { ...parseInput(updateBillSchema, completeBillEdit(stored, input)), id: stored.id };
  const save = await prepareSave(transaction, edit, { space, now, storedBill: stored });
  await replaceBill(transaction, save.bill);
  await applyPlan(transaction, context, { ...save, stored });
  await deletePauseReminders(transaction, stored.id);
  return completeSave(transaction, context, save.bill, now);
}

export function updateBill(context, membership, billId, input) {
  return withSpaceLock(context.pool, membership, async (transaction, { space, member }) => {
    const now = context.clock.now();
    const stored = await getChangeableBill(
      transaction,
      context,
      { space, member },
      { billId, now },
    );
    return editOnce(transaction, {
      resourceType: 'bill',
      membership: { space, member },
      stored,
      input,
      assertEditable: () => {
        if (stored.stoppedAt) throw new ApiError('bill_not_found');
      },
      applyEdit: () => applyBillEdit(transaction, context, { space, stored, input, now }),
    });
  });
}

function assertWaitingPeriodsNamed(bill, skippedPeriods) {
  const periods = bill.waitingPeriods.map(({ period }) => period);
  if (!periods.every((period) => skippedPeriods.includes(period))) {
    throw new ApiError('bill_periods_waiting', { periods });
  }
}

/**
 * Keeps the expenses that the bill has created. `skippedPeriods` must name every waiting period.
 * Without it they stay open, and await an amount, because a stopped bill cannot be fixed.
 */
export function stopBill(context, membership, billId, { skippedPeriods }) {
  return withSpaceLock(context.pool, membership, async (transaction, lockedMembership) => {
    const now = context.clock.now();
    const bill = await getChangeableBill(transaction, context, lockedMembership, { billId, now });
    if (skippedPeriods) assertWaitingPeriodsNamed(bill, skippedPeriods);
    await setPeriodStatus(transaction, bill, {
      occurrences: bill.waitingPeriods,
      status: skippedPeriods ? 'skipped' : 'awaiting_amount',
    });
    await setBillStopped(transaction, billId, bill.stoppedAt ?? now);
    await publishBillChange(transaction, bill.spaceId);
  });
}

function assertWaiting(occurrence) {
  if (!occurrence?.isWaiting) throw new ApiError('bill_amount_not_requested');
}

/** Creates the expense of a waiting `period`. `input` follows createExpenseSchema. */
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
        assertWaiting(occurrence);
        const expense = await addExpense(transaction, context, {
          ...input,
          spaceId: space.id,
          createdByMemberId: member.id,
          actorMemberId: member.id,
          recurringBillId: billId,
        });
        if (!expense) return undefined;
        const recorded = { ...occurrence, status: 'recorded', expenseId: expense.id };
        await saveOccurrences(transaction, [recorded]);
        await publishBillChange(transaction, space.id);
        return expense;
      },
    });
  });
}

/** Closes a waiting `period` without an expense. */
export function skipBillPeriod(context, membership, { billId, period }) {
  return withSpaceLock(context.pool, membership, async (transaction, lockedMembership) => {
    const bill = await getPermittedBill(transaction, lockedMembership, billId, canEnterBillAmount);
    const occurrence = await findOccurrence(transaction, { billId, period });
    if (occurrence?.status === 'skipped') return;
    assertWaiting(occurrence);
    await saveOccurrences(transaction, [{ ...occurrence, status: 'skipped' }]);
    await publishBillChange(transaction, bill.spaceId);
  });
}
