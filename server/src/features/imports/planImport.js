import { assertNoneDeparted } from '../balances/ledgerMembers.js';
import { addEntries, markDuplicates } from './classifyRows.js';
import { addEntryNets } from './compactEntries.js';
import {
  calculateNets,
  classifyDepartedMembers,
  countEntries,
  getUndoableImport,
  listSeries,
  subtractImports,
} from './importHistory.js';
import { matchPeople } from './matchPeople.js';

/** Returns a function that counts the imported rows that the file has changed or lacks. */
function createMissingRowCounter(markedRows) {
  const fingerprints = new Set(markedRows.map(({ fingerprint }) => fingerprint));
  const entryIds = new Set(markedRows.map(({ ledgerEntryId }) => ledgerEntryId));
  return (importedRows) =>
    importedRows.filter((row) => !fingerprints.has(row.fingerprint) && !entryIds.has(row.entryId))
      .length;
}

/**
 * Compares the file's `rows` with the earlier imports. A series whose entries were all deleted by
 * hand counts as undone, so its imports are among `removedImportIds` without being chosen.
 */
async function compareWithHistory(history, { rows, combination, replacedImportId }) {
  const countMissingRows = createMissingRowCounter(
    await markDuplicates(rows, history, combination),
  );
  const ledgerIds = new Set(history.ledgerEntries.map(({ id }) => id));
  const replacedImport = replacedImportId && getUndoableImport(history.imports, replacedImportId);
  const allSeries = listSeries(history).map((series) => ({
    ...series,
    missingRowCount: countMissingRows(series.rows),
    isEmpty: !series.rows.some(({ entryId }) => ledgerIds.has(entryId)),
    isReplaced: series.id === replacedImport?.seriesId,
  }));
  const isRemoved = ({ isEmpty, isReplaced }) => isEmpty || isReplaced;

  return {
    changedSeries: allSeries.filter((series) => !series.isEmpty && series.missingRowCount > 0),
    continuedSeries: allSeries.find((series) => !isRemoved(series) && series.missingRowCount === 0),
    removedImportIds: allSeries.filter(isRemoved).flatMap(({ importIds }) => importIds),
    isReplacing: allSeries.some(({ isReplaced }) => isReplaced),
    missingPermanentRowCount: countMissingRows(history.importedRows.filter((row) => !row.importId)),
  };
}

function isNewRow({ entry, skipCode }) {
  return Boolean(entry) && !skipCode;
}

function listNewEntries(rows) {
  return rows.filter(isNewRow).map(({ entry }) => entry);
}

/**
 * Skips the new rows of each departed member whose net the import would change. That changes other
 * nets, so it repeats. Throws if a departed member's net changes even without their rows.
 */
async function skipDepartedRows(rows, { members, ledgerEntries, createdMemberIds }) {
  const getNet = await calculateNets([...ledgerEntries, ...listNewEntries(rows)]);
  const { returningMembers, blockingMembers } = classifyDepartedMembers(members, {
    getNet,
    createdMemberIds,
  });
  if (blockingMembers.length === 0) return { rows, getNet, returningMembers };

  function isBlocked(row) {
    if (!isNewRow(row)) return false;
    const effects = addEntryNets(new Map(), row.entry);
    return blockingMembers.some(({ id }) => (effects.get(id) ?? 0) !== 0);
  }
  if (!rows.some(isBlocked)) assertNoneDeparted(blockingMembers);
  return skipDepartedRows(
    rows.map((row) => (isBlocked(row) ? { ...row, skipCode: 'member_departed' } : row)),
    { members, ledgerEntries, createdMemberIds },
  );
}

function summarizeRows(rows, entries) {
  const dates = [...new Set(entries.map(({ date }) => date))].sort();
  return {
    ...countEntries(entries),
    duplicateCount: rows.filter(({ isDuplicate }) => isDuplicate).length,
    firstDate: dates.at(0) ?? null,
    lastDate: dates.at(-1) ?? null,
    skippedRows: rows
      .filter(({ skipCode }) => skipCode)
      .map(({ lineNumber, skipCode, title, currency }) => ({
        lineNumber,
        code: skipCode,
        title,
        ...(skipCode === 'other_currency' && { currency }),
      })),
  };
}

/** Calculates what importing `file`, a result of parseLedgerFile, would do, without writing. */
export async function planImport(history, { space, file, input }) {
  const { memberMapping, replacedImportId, keepsEarlierImports, exchangeRates = {} } = input;
  const { currency } = space;
  const { members } = history;
  const { people, missingMembers, combination } = matchPeople({
    file,
    history,
    memberMapping,
    currency,
  });
  const fileRows = await addEntries(file.rows, { people, members, currency, exchangeRates });

  const comparison = await compareWithHistory(history, {
    rows: fileRows,
    combination,
    replacedImportId,
  });
  const remainder = subtractImports(history, comparison.removedImportIds);
  const { rows, getNet, returningMembers } = await skipDepartedRows(
    await markDuplicates(fileRows, remainder, combination),
    {
      members,
      ledgerEntries: remainder.ledgerEntries,
      createdMemberIds: history.imports.flatMap(({ createdMemberIds }) => createdMemberIds),
    },
  );

  const entries = listNewEntries(rows);
  const hasNewEntries = entries.length > 0;
  const newGuests = people
    .filter(({ isNewGuest }) => isNewGuest && hasNewEntries)
    .map((person) => ({
      ...person,
      isDeparted: person.isRemoved && getNet(person.memberId) === 0,
    }));
  const needsReplaceOrKeep = comparison.changedSeries.length > 0 && !comparison.isReplacing;
  const needsKeep = comparison.missingPermanentRowCount > 0 && hasNewEntries;

  return {
    ...comparison,
    history,
    remainder,
    people,
    missingMembers,
    newGuests,
    returningMembers,
    rows,
    newRows: rows.filter(isNewRow),
    getNet,
    isChoiceRequired: !keepsEarlierImports && (needsReplaceOrKeep || needsKeep),
    summary: { ...summarizeRows(rows, entries), guestCount: newGuests.length },
  };
}
