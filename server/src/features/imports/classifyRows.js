import { MAX_AMOUNT_MINOR } from '@hanjip/domain/money';

import { getColumnId } from '../../csv/personColumns.js';
import { mapInBatches } from './batches.js';
import { buildEntry, convertCost } from './buildEntry.js';
import { compactEntry } from './compactEntries.js';
import { createFingerprinter, describeEntry, describeRow } from './rowFingerprints.js';

function findConversionSkipCode(row, { rate, currency }) {
  if (row.currency === currency) return null;
  if (!rate) return 'other_currency';
  const amountMinor = convertCost(row, { rate, currency });
  if (amountMinor > MAX_AMOUNT_MINOR) return 'amount_too_large';
  return amountMinor === 0 ? 'amount_invalid' : null;
}

/** People who are not members yet follow the members, in the order in which they will be added. */
function getMemberOrders(members, people) {
  const memberIds = new Set([
    ...members.map(({ id }) => id),
    ...people.map(({ memberId }) => memberId),
  ]);
  return new Map([...memberIds].map((memberId, index) => [memberId, index]));
}

/**
 * Adds `fingerprint` to each readable row, and its compact `entry` or else the `skipCode` of its
 * conversion. `buildFullEntry()` returns the entry with its payers and shares.
 */
export function addEntries(rows, { people, members, currency, exchangeRates }) {
  const getRowFingerprint = createFingerprinter();
  const getEntryFingerprint = createFingerprinter();
  const rowKeys = people.map(({ rowKey }) => rowKey);
  const memberIds = people.map(({ memberId }) => memberId);
  const memberOrders = getMemberOrders(members, people);

  return mapInBatches(rows, (row) => {
    if (row.skipCode) return row;
    const fingerprint = getRowFingerprint(describeRow(row, rowKeys, currency));
    const rate = row.currency === currency ? undefined : exchangeRates[row.currency];
    const skipCode = findConversionSkipCode(row, { rate, currency });
    if (skipCode) return { ...row, fingerprint, skipCode };
    const buildFullEntry = () => buildEntry(row, { memberIds, memberOrders, rate, currency });
    const entry = compactEntry(buildFullEntry());
    const entryFingerprint = getEntryFingerprint(describeEntry(entry));
    return { ...row, fingerprint, entry, entryFingerprint, buildFullEntry };
  });
}

/**
 * Marks the duplicates among `rows`, a result of addEntries. A row is a duplicate if it is among
 * `importedRows`, whatever became of its entry since, or if `ledgerEntries` hold its entry, which is
 * then its `ledgerEntryId`. The second rule makes importing a space's own export add nothing.
 */
export async function markDuplicates(rows, { importedRows, ledgerEntries }, combination) {
  const getFingerprint = createFingerprinter();
  const ledgerIdsByFingerprint = new Map(
    await mapInBatches(ledgerEntries, (entry) => [
      getFingerprint(describeEntry(entry, (memberId) => getColumnId(memberId, combination))),
      entry.id,
    ]),
  );
  const importedFingerprints = new Set(importedRows.map(({ fingerprint }) => fingerprint));

  return mapInBatches(rows, (row) => {
    const { fingerprint } = row;
    const ledgerEntryId = ledgerIdsByFingerprint.get(row.entryFingerprint);
    const isDuplicate = ledgerEntryId || importedFingerprints.has(fingerprint);
    return isDuplicate ? { isDuplicate: true, fingerprint, ledgerEntryId } : row;
  });
}
