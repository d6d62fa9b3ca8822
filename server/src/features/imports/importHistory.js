import { memoize } from '@hanjip/domain/memoize';

import { ApiError } from '../../http/ApiError.js';
import { iterateLedgerEntries } from '../exports/exportQueries.js';
import { listMembers } from '../members/memberQueries.js';
import { mapInBatches } from './batches.js';
import { addEntryNets, compactEntry } from './compactEntries.js';
import { listImportedPeople, listImportedRows, listImports } from './importQueries.js';

// A `history` is what a space's imports left behind, beside its members and its ledger. A `series` is
// an import and the later ones that only added rows to the same file. It is replaced as a whole.

const MAX_LISTED_ENTRY_COUNT = 50;

async function listLedgerEntries(transaction, space) {
  // A copy of the member's id for each share would multiply the ledger's memory.
  const internId = memoize((memberId) => memberId);
  const entries = [];
  for await (const entry of iterateLedgerEntries(transaction, space)) {
    for (const part of [...entry.payers, ...entry.shares]) part.memberId = internId(part.memberId);
    entries.push(compactEntry(entry));
  }
  return entries;
}

export async function loadHistory(transaction, space) {
  return {
    imports: await listImports(transaction, space.id),
    importedRows: await listImportedRows(transaction, space.id),
    importedPeople: await listImportedPeople(transaction, space.id),
    ledgerEntries: await listLedgerEntries(transaction, space),
    members: await listMembers(transaction, space.id),
  };
}

export function getUndoableImport(imports, importId) {
  const storedImport = imports.find(({ id }) => id === importId);
  if (!storedImport) throw new ApiError('import_not_found');
  if (!storedImport.seriesId) throw new ApiError('import_not_undoable');
  return storedImport;
}

/** Lists `{ id, importIds, createdAt, rows }` of each series that has imported rows, oldest first. */
export function listSeries({ imports, importedRows }) {
  const activeIds = new Set(importedRows.map(({ importId }) => importId));
  const activeImports = imports.filter(({ id }) => activeIds.has(id));
  return [...new Set(activeImports.map(({ seriesId }) => seriesId))].map((id) => {
    const seriesImports = activeImports.filter(({ seriesId }) => seriesId === id);
    const importIds = seriesImports.map((storedImport) => storedImport.id);
    const rows = importedRows.filter(({ importId }) => importIds.includes(importId));
    return { id, importIds, createdAt: seriesImports.at(-1).createdAt, rows };
  });
}

/** Returns the `removedEntries` of undoing `importIds`, and the `importedRows` and `ledgerEntries` left. */
export function subtractImports({ importedRows, ledgerEntries }, importIds) {
  const isRemoved = ({ importId }) => importIds.includes(importId);
  const removedIds = new Set(importedRows.filter(isRemoved).map(({ entryId }) => entryId));
  return {
    removedEntries: ledgerEntries.filter(({ id }) => removedIds.has(id)),
    ledgerEntries: ledgerEntries.filter(({ id }) => !removedIds.has(id)),
    importedRows: importedRows.filter((row) => !isRemoved(row)),
  };
}

export function countEntries(entries) {
  const settlementCount = entries.filter(({ isSettlement }) => isSettlement).length;
  return { expenseCount: entries.length - settlementCount, settlementCount };
}

/** Returns what the confirmation of an undo or a replacement says about `removedEntries`. */
export function describeRemoval(removedEntries) {
  const editedEntries = removedEntries.filter(({ version }) => version > 1);
  return {
    ...countEntries(removedEntries),
    editedCount: editedEntries.length,
    editedEntries: editedEntries
      .slice(0, MAX_LISTED_ENTRY_COUNT)
      .map(({ id, title, date, amountMinor, isRefund }) => ({
        id,
        title,
        date,
        amountMinor,
        isRefund,
      })),
  };
}

/** Returns a function from a member id to the net that `entries` alone give that member. */
export async function calculateNets(entries) {
  const netsByMemberId = new Map();
  await mapInBatches(entries, (entry) => addEntryNets(netsByMemberId, entry));
  return (memberId) => netsByMemberId.get(memberId) ?? 0;
}

/**
 * Returns the departed members whose net is not 0 in `getNet`. A guest among `createdMemberIds`
 * becomes a member again (`returningMembers`). The net of the others (`blockingMembers`) is final.
 */
export function classifyDepartedMembers(members, { getNet, createdMemberIds }) {
  const changedMembers = members.filter(({ id, leftAt }) => leftAt && getNet(id) !== 0);
  const canReturn = ({ id, role }) => role === 'guest' && createdMemberIds.includes(id);
  return {
    returningMembers: changedMembers.filter(canReturn),
    blockingMembers: changedMembers.filter((member) => !canReturn(member)),
  };
}
