import { isDeepStrictEqual } from 'node:util';

import { canChangeExpense } from '@hanjip/domain/ledgerPermissions';
import { calculateShares } from '@hanjip/domain/splits';

import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import { withSpaceLock } from '../../http/permissions.js';
import { assertCurrentVersion, editOnce } from '../../http/versionedEdits.js';
import { publishEvent } from '../../realtime/events.js';
import { insertActivity } from '../activities/activityQueries.js';
import { assertNoneDeparted, resolveMembers } from '../balances/ledgerMembers.js';
import { addNetEffects } from '../balances/netEffects.js';
import { listMembers } from '../members/memberQueries.js';
import { notifyMembers } from '../notifications/notificationService.js';
import {
  findExpense,
  findLastPercentExpense,
  insertExpense,
  replaceExpense,
  setExpenseDeletedAt,
} from './expenseQueries.js';

const EDITABLE_FIELDS = [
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

function listInvolvedMemberIds({ payerMemberId, participants }) {
  return [payerMemberId, ...participants.map(({ memberId }) => memberId)];
}

/** Returns the shares in member order, whatever order `input` lists its participants in. */
function buildShares(input, members) {
  const involvedMembers = resolveMembers(members, listInvolvedMemberIds(input));
  const memberOrders = new Map(involvedMembers.map(({ id, memberOrder }) => [id, memberOrder]));
  const participants = input.participants.toSorted(
    (first, second) => memberOrders.get(first.memberId) - memberOrders.get(second.memberId),
  );
  return calculateShares({ ...input, participants }).map((share, index) => ({
    ...share,
    basisPoints: input.splitMode === 'percent' ? participants[index].basisPoints : null,
  }));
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

/** Adds the change to the activity list and publishes it to the space. */
async function recordChange(transaction, { clock }, { type, actorMemberId, expense, details }) {
  const { id, spaceId, title, amountMinor } = expense;
  await insertActivity(transaction, {
    spaceId,
    type,
    actorMemberId,
    details: { expenseId: id, title, amountMinor, ...details },
    createdAt: clock.now(),
  });
  await publishEvent(transaction, { type: 'expense.changed', spaceId });
}

export async function getExpense(database, spaceId, expenseId) {
  const expense = await findExpense(database, spaceId, expenseId);
  if (!expense) throw new ApiError('expense_not_found');
  return expense;
}

async function getChangeableExpense(transaction, { space, member }, expenseId) {
  const expense = await getExpense(transaction, space.id, expenseId);
  if (!canChangeExpense(member, expense)) throw new ApiError('forbidden');
  return expense;
}

/**
 * Stores an expense in `transaction`, which must hold the space lock, and returns it, or undefined
 * if `input.id` is taken. `input` has the fields of `createExpenseSchema` with `spaceId`,
 * `createdByMemberId`, `actorMemberId` (null for a job) and optionally `recurringBillId`.
 */
export async function addExpense(transaction, context, input) {
  const { spaceId, actorMemberId, title, amountMinor } = input;
  const members = await listMembers(transaction, spaceId);
  const memberIds = listInvolvedMemberIds(input);
  assertNoneDeparted(resolveMembers(members, memberIds));

  const expense = await insertExpense(transaction, {
    ...input,
    shares: buildShares(input, members),
    createdAt: context.clock.now(),
  });
  if (!expense) return undefined;

  const type = 'expense_added';
  await recordChange(transaction, context, { type, actorMemberId, expense });
  await notifyMembers(transaction, context, {
    spaceId,
    memberIds,
    actorMemberId,
    type,
    params: { expenseId: expense.id, title, amountMinor },
  });
  return expense;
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

async function applyExpenseEdit(transaction, context, { space, member }, { stored, input }) {
  const members = await listMembers(transaction, space.id);
  const edited = { ...stored, ...input, shares: buildShares(input, members) };
  assertDepartedNetsUnchanged(members, stored, edited);

  const changedFields = EDITABLE_FIELDS.filter(
    (field) => !isDeepStrictEqual(stored[field], edited[field]),
  );
  if (changedFields.length === 0) return stored;

  const expense = await replaceExpense(transaction, edited);
  await recordChange(transaction, context, {
    type: 'expense_changed',
    actorMemberId: member.id,
    expense,
    details: {
      changedFields,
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
export function deleteExpense(context, membership, expenseId, { version, editId }) {
  return withSpaceLock(context.pool, membership, async (transaction, { space, member }) => {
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

/** Returns the participants of the last percentage split, or none if one of them has left. */
export async function listUsualSplitParticipants(database, spaceId) {
  const expense = await findLastPercentExpense(database, spaceId);
  if (!expense) return [];

  const participants = expense.shares.map(({ memberId, basisPoints }) => ({
    memberId,
    basisPoints,
  }));
  const memberIds = participants.map(({ memberId }) => memberId);
  const members = resolveMembers(await listMembers(database, spaceId), memberIds);
  return members.every(({ leftAt }) => leftAt === null) ? participants : [];
}
