import { isDeepStrictEqual } from 'node:util';

import { completeExpenseEdit, listExpenseChanges } from '@hanjip/domain/expenses';
import { canChangeExpense } from '@hanjip/domain/ledgerPermissions';
import { retainShares } from '@hanjip/domain/memberMerges';
import { addNetEffects } from '@hanjip/domain/netEffects';
import { expenseSumsSchema } from '@hanjip/domain/schemas/expenseSchemas';

import { ApiError } from '../../http/ApiError.js';
import { createOnce, deleteOrCancelCreate } from '../../http/idempotency.js';
import { withSpaceLock } from '../../http/permissions.js';
import { parseInput } from '../../http/validation.js';
import { assertCurrentVersion, editOnce } from '../../http/versionedEdits.js';
import { publishEvent, publishEvents } from '../../realtime/events.js';
import { insertActivities, insertActivity } from '../activities/activityQueries.js';
import { assertNoneDeparted, resolveMembers } from '../balances/ledgerMembers.js';
import { listMembers } from '../members/memberQueries.js';
import { createNotifications } from '../notifications/notificationService.js';
import { getSpaceSettings } from '../spaces/spaceQueries.js';
import { buildContent, listInvolvedMemberIds } from './expenseContent.js';
import {
  findExpense,
  insertExpense,
  insertExpenseBatch,
  insertPayersAndShares,
  replaceExpenses,
  setExpenseDeletedAt,
} from './expenseQueries.js';

/** The fields that an activity's `changedFields` can name. Its `changes` cover every field. */
const SUMMARY_FIELDS = [
  'title',
  'amountMinor',
  'category',
  'expenseDate',
  'payerMemberId',
  'splitMode',
  'shares',
];

/** The createOnce options of every route that creates an expense. */
export const EXPENSE_RESOURCE = {
  resourceType: 'expense',
  editableFields: ['version', 'deletedAt'],
};

/** A request need not name the space's currency, which the check of `original` depends on. */
function assertSumsMatch(input, { currency }) {
  parseInput(expenseSumsSchema, { ...input, currency });
}

/** Returns a Map from member id to what `expense` adds to that member's net. */
function calculateNetEffects(expense) {
  return expense.deletedAt ? new Map() : addNetEffects(new Map(), expense);
}

function assertDepartedNetsUnchanged(members, before, after) {
  const [previousEffects, effects] = [before, after].map(calculateNetEffects);
  assertNoneDeparted(
    members.filter(({ id }) => (previousEffects.get(id) ?? 0) !== (effects.get(id) ?? 0)),
  );
}

/** Returns what an activity or a notification says about `expense`. */
function describeExpense({ id, title, amountMinor, isRefund }) {
  return { expenseId: id, title, amountMinor, ...(isRefund && { isRefund }) };
}

/** Adds the change to the activity list and publishes it to the space. */
async function recordChange(transaction, { clock }, { type, actorMemberId, expense, details }) {
  const { spaceId } = expense;
  await insertActivity(transaction, {
    spaceId,
    type,
    actorMemberId,
    details: { ...describeExpense(expense), ...details },
    createdAt: clock.now(),
  });
  await publishEvent(transaction, { type: 'expense.changed', spaceId });
}

/** Adds new `expenses` to the activity lists, publishes them, and notifies those involved. */
async function announceExpenses(transaction, context, { expenses, actorMemberId }) {
  const type = 'expense_added';
  const createdAt = context.clock.now();
  const activities = expenses.map((expense) => {
    const details = describeExpense(expense);
    return { spaceId: expense.spaceId, type, actorMemberId, details, createdAt };
  });
  const drafts = expenses.flatMap((expense) => {
    const draft = {
      spaceId: expense.spaceId,
      type,
      actorMemberId,
      params: describeExpense(expense),
    };
    return [...new Set(listInvolvedMemberIds(expense))].map((memberId) => ({ ...draft, memberId }));
  });
  const events = expenses.map(({ spaceId }) => ({ type: 'expense.changed', spaceId }));
  await Promise.all([
    insertActivities(transaction, activities),
    publishEvents(transaction, events),
    createNotifications(transaction, context, drafts),
  ]);
}

export async function getExpense(database, spaceId, expenseId) {
  const expense = await findExpense(database, spaceId, expenseId);
  if (!expense) throw new ApiError('expense_not_found');
  return expense;
}

export async function getChangeableExpense(database, { space, member }, expenseId) {
  const expense = await getExpense(database, space.id, expenseId);
  if (!canChangeExpense(member, expense)) throw new ApiError('forbidden');
  return expense;
}

/**
 * Stores an expense in `transaction`, which must hold the space lock, and returns it, or undefined
 * if `input.id` is taken. `input` has the fields of `createExpenseSchema` with `spaceId`,
 * `createdByMemberId`, `actorMemberId` and optionally `recurringBillId`.
 */
export async function addExpense(transaction, context, input) {
  const { spaceId, actorMemberId } = input;
  if (input.original) assertSumsMatch(input, await getSpaceSettings(transaction, spaceId));
  const members = await listMembers(transaction, spaceId);
  const content = await buildContent(transaction, input, members);
  const memberIds = listInvolvedMemberIds(content);
  assertNoneDeparted(resolveMembers(members, memberIds));

  const createdAt = context.clock.now();
  const expense = await insertExpense(transaction, { ...input, ...content, createdAt });
  if (!expense) return undefined;

  await announceExpenses(transaction, context, { expenses: [expense], actorMemberId });
  return expense;
}

/**
 * Stores expenses that no member entered, in spaces that `transaction` has locked. Each is a result
 * of buildExpense among current members, with `id`, `spaceId` and `createdByMemberId`.
 */
export async function addGeneratedExpenses(transaction, context, expenses) {
  if (expenses.length === 0) return;
  const createdAt = context.clock.now();
  const rows = expenses.map((expense) => ({ ...expense, createdAt }));
  await insertExpenseBatch(transaction, rows);
  await insertPayersAndShares(transaction, rows);
  await announceExpenses(transaction, context, { expenses, actorMemberId: null });
}

/** A repeat returns the stored expense before any rule is checked, so a retry never fails. */
export function createExpense(context, membership, input) {
  return withSpaceLock(context.pool, membership, (transaction, { space, member }) =>
    createOnce(transaction, {
      ...EXPENSE_RESOURCE,
      membership: { space, member },
      input,
      findStored: async () => {
        const expense = await findExpense(transaction, space.id, input.id);
        return expense?.createdByMemberId === member.id ? expense : undefined;
      },
      create: () =>
        addExpense(transaction, context, {
          ...input,
          spaceId: space.id,
          createdByMemberId: member.id,
          actorMemberId: member.id,
        }),
    }),
  );
}

/** Makes an edit or a deletion that names the stored version, and is still in transit, conflict. */
async function incrementVersion(transaction, stored) {
  const expense = { ...stored, version: stored.version + 1 };
  await replaceExpenses(transaction, [expense]);
  await publishEvent(transaction, { type: 'expense.changed', spaceId: stored.spaceId });
  return expense;
}

async function applyExpenseEdit(transaction, context, { space, member }, { stored, input }) {
  const completeInput = completeExpenseEdit(stored, input);
  assertSumsMatch(completeInput, space);
  const members = await listMembers(transaction, space.id);
  const content = await buildContent(transaction, completeInput, members);
  const edited = { ...stored, ...retainShares(stored, content) };

  const changes = listExpenseChanges(stored, edited);
  if (changes.length === 0) {
    return input.cancelsAttempts ? incrementVersion(transaction, stored) : stored;
  }
  assertDepartedNetsUnchanged(members, stored, edited);

  await replaceExpenses(transaction, [{ ...edited, version: stored.version + 1 }]);
  const expense = await getExpense(transaction, space.id, stored.id);
  await recordChange(transaction, context, {
    type: 'expense_changed',
    actorMemberId: member.id,
    expense,
    details: {
      changes,
      // A changed weight, share or payer list cannot be read without these three.
      splitMode: expense.splitMode,
      payerMemberId: expense.payerMemberId,
      original: expense.original,
      changedFields: SUMMARY_FIELDS.filter(
        (field) => !isDeepStrictEqual(stored[field], expense[field]),
      ),
      previousTitle: stored.title,
      previousAmountMinor: stored.amountMinor,
    },
  });
  return expense;
}

export function updateExpense(context, membership, expenseId, input) {
  return withSpaceLock(context.pool, membership, async (transaction, lockedMembership) => {
    const stored = await getChangeableExpense(transaction, lockedMembership, expenseId);
    return editOnce(transaction, {
      resourceType: 'expense',
      membership: lockedMembership,
      stored,
      input,
      assertEditable: () => {
        if (stored.deletedAt) throw new ApiError('expense_deleted');
      },
      applyEdit: () => applyExpenseEdit(transaction, context, lockedMembership, { stored, input }),
    });
  });
}

async function changeDeletedAt(transaction, context, { stored, deletedAt, actorMemberId }) {
  const expense = { ...stored, deletedAt };
  assertDepartedNetsUnchanged(await listMembers(transaction, stored.spaceId), stored, expense);
  await setExpenseDeletedAt(transaction, expense.id, deletedAt);
  const type = deletedAt ? 'expense_deleted' : 'expense_restored';
  await recordChange(transaction, context, { type, actorMemberId, expense });
  return expense;
}

/** Without a `version`, deletes whichever version is stored. */
export function deleteExpense(context, membership, expenseId, { version, editId, cancelsCreate }) {
  async function deleteStored(transaction, { space, member }) {
    const stored = await getChangeableExpense(transaction, { space, member }, expenseId);
    if (stored.deletedAt) return;
    await assertCurrentVersion(transaction, {
      resourceType: 'expense',
      membership: { space, member },
      stored,
      input: { version: version ?? stored.version, editId },
    });
    const deletedAt = context.clock.now();
    await changeDeletedAt(transaction, context, { stored, deletedAt, actorMemberId: member.id });
  }

  return deleteOrCancelCreate(context.pool, membership, {
    resourceType: 'expense',
    resourceId: expenseId,
    notFoundCode: 'expense_not_found',
    cancelsCreate,
    deleteStored,
  });
}

export function restoreExpense(context, membership, expenseId) {
  return withSpaceLock(context.pool, membership, async (transaction, { space, member }) => {
    const stored = await getChangeableExpense(transaction, { space, member }, expenseId);
    if (!stored.deletedAt) return stored;
    return changeDeletedAt(transaction, context, {
      stored,
      deletedAt: null,
      actorMemberId: member.id,
    });
  });
}
