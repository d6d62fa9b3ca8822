import { getSignedAmount } from '@hanjip/domain/expenses';
import { addNetEffects } from '@hanjip/domain/netEffects';

import { mapInBatches } from '../../csv/batches.js';
import { normalizeText } from '../../csv/splitwiseFormat.js';
import { listLedgerEntries } from '../exports/exportQueries.js';
import { listMembers } from '../members/memberQueries.js';
import { buildEntry } from './buildEntry.js';
import { createFingerprinter } from './fingerprints.js';
import { listImportedFingerprints, listImportedPeople } from './importQueries.js';
import { matchPeople } from './matchPeople.js';

/**
 * Returns what identifies a row or an entry. It omits what differs between two exports of one
 * history: the category label, a settlement's generated title, column order and uninvolved people.
 *
 * @param nets `[personKey or memberId, net]` pairs, in the unit of `amount`.
 */
function describeContent({ date, title, isSettlement }, amount, nets) {
  const involvedNets = nets.filter(([, net]) => net !== 0).map(String);
  return [date, isSettlement ? null : normalizeText(title), amount, involvedNets.sort()];
}

function describeEntry(entry) {
  return describeContent(entry, getSignedAmount(entry), [...addNetEffects(new Map(), entry)]);
}

/** Uses the unrounded amounts, because a rounding tie is decided by column order. */
function describeRow(row, people) {
  const nets = people.map(({ key }, personIndex) => [key, row.netsMillis[personIndex]]);
  return describeContent(row, row.costMillis, nets);
}

async function listLedgerFingerprints(database, space) {
  const getFingerprint = createFingerprinter();
  const entries = await listLedgerEntries(database, space);
  return mapInBatches(entries, (entry) => getFingerprint(describeEntry(entry)));
}

/**
 * Adds `entry`, `fingerprint` and `isDuplicate` to each readable row. A row is a duplicate if an
 * earlier import added it, whatever became of it since, or if the ledger holds its entry now. The
 * second rule makes importing a space's own export add nothing.
 */
async function classifyRows(database, { space, rows, people, members }) {
  const importedFingerprints = new Set(await listImportedFingerprints(database, space.id));
  const ledgerFingerprints = new Set(await listLedgerFingerprints(database, space));
  const getRowFingerprint = createFingerprinter();
  const getEntryFingerprint = createFingerprinter();
  const memberIds = people.map(({ memberId }) => memberId);
  const departedIds = new Set(members.filter(({ leftAt }) => leftAt).map(({ id }) => id));

  return mapInBatches(rows, (row) => {
    if (row.skipCode) return row;

    const entry = buildEntry(row, memberIds);
    const fingerprint = getRowFingerprint(describeRow(row, people));
    const isInLedger = ledgerFingerprints.has(getEntryFingerprint(describeEntry(entry)));
    if (isInLedger || importedFingerprints.has(fingerprint)) return { isDuplicate: true };

    if (memberIds.some((id, index) => departedIds.has(id) && row.netsMinor[index] !== 0)) {
      return { ...row, skipCode: 'member_departed' };
    }
    return { entry, fingerprint };
  });
}

function summarizeRows(rows, entries) {
  const settlementCount = entries.filter(({ isSettlement }) => isSettlement).length;
  const dates = [...new Set(entries.map(({ date }) => date))].sort();
  return {
    expenseCount: entries.length - settlementCount,
    settlementCount,
    duplicateCount: rows.filter(({ isDuplicate }) => isDuplicate).length,
    firstDate: dates.at(0) ?? null,
    lastDate: dates.at(-1) ?? null,
    skippedRows: rows
      .filter(({ skipCode }) => skipCode)
      .map(({ lineNumber, skipCode, title, currency }) => ({
        lineNumber,
        code: skipCode,
        title,
        currency,
      })),
  };
}

/**
 * Calculates what importing `file`, a result of parseLedgerFile, would do, without writing.
 * Returns the `people`, new `entries` and `fingerprints` to store, and the `summary` to respond with.
 */
export async function planImport(database, { space, file, memberMapping }) {
  const members = await listMembers(database, space.id);
  const importedPeople = await listImportedPeople(database, space.id);
  const people = matchPeople({
    personLabels: file.personLabels,
    members,
    memberMapping,
    importedMemberIdsByKey: new Map(importedPeople.map((row) => [row.personKey, row.memberId])),
  });

  const rows = await classifyRows(database, { space, rows: file.rows, people, members });
  const newRows = rows.filter((row) => row.entry);
  const entries = newRows.map((row) => row.entry);
  const guestCount = entries.length > 0 ? people.filter(({ isNewGuest }) => isNewGuest).length : 0;
  return {
    people,
    entries,
    fingerprints: newRows.map((row) => row.fingerprint),
    summary: { ...summarizeRows(rows, entries), guestCount },
  };
}
