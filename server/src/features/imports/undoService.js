import { withSnapshot } from '../../database/withTransaction.js';
import { withManagerLock } from '../../http/permissions.js';
import { publishEvent, publishEvents } from '../../realtime/events.js';
import { insertActivity } from '../activities/activityQueries.js';
import { assertNoneDeparted } from '../balances/ledgerMembers.js';
import { clearMemberDeparture } from '../members/memberQueries.js';
import { assertBelowMemberLimit } from '../members/memberService.js';
import { iterateBatches } from './batches.js';
import {
  calculateNets,
  classifyDepartedMembers,
  countEntries,
  describeRemoval,
  getUndoableImport,
  loadHistory,
  subtractImports,
} from './importHistory.js';
import { listImports, markEntriesDeleted, markImportsUndone } from './importQueries.js';

// An `origin` is `{ space, member, now }`: where, by whom and when a change is made.

/** Adds an import or its undo to the activity list, and publishes it to the space. */
export async function recordLedgerChange(
  transaction,
  { space, member, now },
  { entries, isUndone = false },
) {
  await insertActivity(transaction, {
    spaceId: space.id,
    type: 'expenses_imported',
    actorMemberId: member.id,
    details: { ...countEntries(entries), ...(isUndone && { isUndone }) },
    createdAt: now,
  });
  await publishEvents(transaction, [
    { type: 'expense.changed', spaceId: space.id },
    { type: 'settlement.changed', spaceId: space.id },
  ]);
}

export async function readmitGuests(transaction, spaceId, guests) {
  for (const { id } of guests) {
    await assertBelowMemberLimit(transaction, spaceId);
    await clearMemberDeparture(transaction, id);
    await publishEvent(transaction, { type: 'member.changed', spaceId });
  }
}

export async function removeImports(transaction, origin, { importIds, removedEntries }) {
  // One statement over a million shares could exceed the statement timeout.
  for (const batch of iterateBatches(removedEntries)) {
    await markEntriesDeleted(transaction, batch, origin.now);
  }
  await markImportsUndone(transaction, { spaceId: origin.space.id, importIds, now: origin.now });
  if (removedEntries.length === 0) return;
  await recordLedgerChange(transaction, origin, { entries: removedEntries, isUndone: true });
}

/** Lists the imports that added entries and are not undone, latest first. */
export async function listPastImports({ pool }, space) {
  const imports = await listImports(pool, space.id);
  return imports
    .filter(
      ({ undoneAt, summary }) => !undoneAt && summary.expenseCount + summary.settlementCount > 0,
    )
    .map(({ id, createdAt, seriesId, summary }) => ({
      id,
      createdAt,
      expenseCount: summary.expenseCount,
      settlementCount: summary.settlementCount,
      firstDate: summary.firstDate,
      lastDate: summary.lastDate,
      canUndo: seriesId !== null,
    }))
    .reverse();
}

async function planUndo(transaction, space, importId) {
  const history = await loadHistory(transaction, space);
  const { createdMemberIds } = getUndoableImport(history.imports, importId);
  const { removedEntries, ledgerEntries } = subtractImports(history, [importId]);
  const getNet = await calculateNets(ledgerEntries);
  return {
    removedEntries,
    ...classifyDepartedMembers(history.members, { getNet, createdMemberIds }),
  };
}

export async function previewUndo({ pool }, space, importId) {
  const { removedEntries, returningMembers, blockingMembers } = await withSnapshot(
    pool,
    (snapshot) => planUndo(snapshot, space, importId),
  );
  return {
    ...describeRemoval(removedEntries),
    returningMemberIds: returningMembers.map(({ id }) => id),
    blockingMemberIds: blockingMembers.map(({ id }) => id),
  };
}

/** An undone import has no rows left, so a repeat changes nothing. */
export function undoImport({ pool, clock }, membership, importId) {
  return withManagerLock(pool, membership, async (transaction, { space, member }) => {
    const { removedEntries, returningMembers, blockingMembers } = await planUndo(
      transaction,
      space,
      importId,
    );
    assertNoneDeparted(blockingMembers);
    await readmitGuests(transaction, space.id, returningMembers);
    const origin = { space, member, now: clock.now() };
    await removeImports(transaction, origin, { importIds: [importId], removedEntries });
  });
}
