import { randomUUID } from 'node:crypto';

import { MAX_MEMBER_COUNT } from '@hanjip/domain/schemas/memberSchemas';

import { withSnapshot } from '../../database/withTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import { withManagerLock } from '../../http/permissions.js';
import { publishEvent } from '../../realtime/events.js';
import { insertExpenseBatch, insertPayersAndShares } from '../expenses/expenseQueries.js';
import { insertNamedMember, markMemberDeparted } from '../members/memberQueries.js';
import { iterateBatches, mapInBatches } from './batches.js';
import { describeChoice, describePlan } from './describePlan.js';
import { loadHistory } from './importHistory.js';
import {
  extendIdleTimeout,
  findImport,
  insertImport,
  insertImportedRows,
  insertSettlementBatch,
  refreshExpenseStatistics,
  upsertImportedPeople,
} from './importQueries.js';
import { readmitGuests, recordLedgerChange, removeImports } from './ledgerChanges.js';
import { parseLedgerFile } from './parseLedgerFile.js';
import { planImport } from './planImport.js';

const LARGE_IMPORT_EXPENSE_COUNT = 1000;

function assertWithinMemberLimit({ history, newGuests, returningMembers }, details) {
  const memberCount =
    history.members.filter(({ leftAt }) => !leftAt).length +
    newGuests.filter(({ isDeparted }) => !isDeparted).length +
    returningMembers.length;
  if (memberCount > MAX_MEMBER_COUNT) {
    throw new ApiError('member_limit_reached', { maxMemberCount: MAX_MEMBER_COUNT, ...details });
  }
}

/** An import that repeats an undone one counts as the creator of that one's guests. */
function listCreatedMemberIds({ history, removedImportIds, people, newGuests }) {
  const inheritedIds = history.imports
    .filter(({ id, undoneAt }) => undoneAt || removedImportIds.includes(id))
    .flatMap(({ createdMemberIds }) => createdMemberIds);
  const inheritedPeople = people.filter(({ memberId }) => inheritedIds.includes(memberId));
  return [...inheritedPeople, ...newGuests].map(({ memberId }) => memberId);
}

async function storeGuests(transaction, { space, now }, guests) {
  const spaceId = space.id;
  for (const { memberId: id, guestName: name, isDeparted } of guests) {
    await insertNamedMember(transaction, { id, spaceId, name, role: 'guest', joinedAt: now });
    if (isDeparted) await markMemberDeparted(transaction, id, now);
  }
  if (guests.length > 0) await publishEvent(transaction, { type: 'member.changed', spaceId });
}

function addParts({ buildFullEntry, ...entry }) {
  const { payers, shares } = buildFullEntry();
  return { ...entry, payers, shares };
}

async function storeExpenses(transaction, expenses) {
  for (const batch of iterateBatches(expenses)) {
    await insertExpenseBatch(transaction, batch);
  }
  if (expenses.length >= LARGE_IMPORT_EXPENSE_COUNT) await refreshExpenseStatistics(transaction);
  for (const batch of iterateBatches(expenses)) {
    await insertPayersAndShares(transaction, await mapInBatches(batch, addParts));
  }
}

async function storeRows(transaction, origin, { importId, newRows }) {
  const { space, member, now } = origin;
  // Ascending ids keep consecutive inserts on the same index pages.
  const ids = newRows.map(() => randomUUID()).sort();
  const entries = await mapInBatches(newRows, ({ entry, fingerprint, buildFullEntry }, index) => ({
    ...entry,
    buildFullEntry,
    fingerprint,
    id: ids[index],
    spaceId: space.id,
    createdByMemberId: member.id,
    createdAt: now,
  }));
  const expenses = entries.filter(({ isSettlement }) => !isSettlement);
  const settlements = entries.filter(({ isSettlement }) => isSettlement);

  await storeExpenses(transaction, expenses);
  for (const batch of iterateBatches(settlements)) {
    await insertSettlementBatch(transaction, { space, memberId: member.id }, batch.map(addParts));
  }
  for (const batch of iterateBatches(entries)) {
    await insertImportedRows(transaction, { spaceId: space.id, importId }, batch);
  }
  await recordLedgerChange(transaction, origin, { entries });
}

/** Returns the import's result, or undefined if `importId` is taken. */
async function storePlan(transaction, origin, { importId, plan }) {
  const { space, now } = origin;
  const { newRows, removedImportIds, remainder } = plan;
  const result = { id: importId, ...plan.summary };
  const insertedCount = await insertImport(transaction, {
    spaceId: space.id,
    result,
    seriesId: plan.continuedSeries?.id ?? importId,
    createdMemberIds: listCreatedMemberIds(plan),
    createdAt: now,
  });
  if (insertedCount === 0) return undefined;

  const { removedEntries } = remainder;
  await removeImports(transaction, origin, { importIds: removedImportIds, removedEntries });
  await readmitGuests(transaction, space.id, plan.returningMembers);
  if (newRows.length > 0) {
    await storeGuests(transaction, origin, plan.newGuests);
    await upsertImportedPeople(transaction, space.id, plan.people);
    await storeRows(transaction, origin, { importId, newRows });
  }
  return result;
}

/** Returns the result that createImport would have now, with each person's match and net. */
export async function previewImport({ pool }, { space }, input) {
  const file = await parseLedgerFile(input.buffer);
  const history = await withSnapshot(pool, (snapshot) => loadHistory(snapshot, space));
  const plan = await planImport(history, { space, file, input });
  const preview = await describePlan(plan, { space, file, input });
  // With the preview, the user can still match people to members and so add fewer guests.
  assertWithinMemberLimit(plan, { preview });
  return preview;
}

export async function createImport({ pool, clock }, membership, input) {
  // Parsed before the lock, so that an invalid file does not delay the space's other writes.
  const file = await parseLedgerFile(input.buffer);

  return withManagerLock(pool, membership, (transaction, { space, member }) =>
    createOnce(transaction, {
      resourceType: 'import',
      membership: { space, member },
      input,

      async findStored() {
        const storedImport = await findImport(transaction, space.id, input.id);
        if (storedImport?.undoneAt) throw new ApiError('resource_deleted');
        return storedImport?.result;
      },
      async create() {
        await extendIdleTimeout(transaction);
        const plan = await planImport(await loadHistory(transaction, space), {
          space,
          file,
          input,
        });
        if (plan.isChoiceRequired)
          throw new ApiError('import_choice_required', describeChoice(plan));
        assertWithinMemberLimit(plan);
        const origin = { space, member, now: clock.now() };
        return storePlan(transaction, origin, { importId: input.id, plan });
      },
    }),
  );
}
