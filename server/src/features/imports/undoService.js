import { withSnapshot } from '../../database/withTransaction.js';
import { withManagerLock } from '../../http/permissions.js';
import { assertNoneDeparted } from '../balances/ledgerMembers.js';
import {
  calculateNets,
  classifyDepartedMembers,
  describeRemoval,
  getUndoableImport,
  loadHistory,
  subtractImports,
} from './importHistory.js';
import { listImports } from './importQueries.js';
import { readmitGuests, removeImports } from './ledgerChanges.js';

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
