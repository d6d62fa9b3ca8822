import { createHash } from 'node:crypto';
import { getSignedAmount } from '@hanjip/domain/expenses';
import { normalizeText } from '../../csv/splitwiseFormat.js';
import { addEntryNets } from './compactEntries.js';

function hashOccurrence(text, occurrenceIndex) {
  return createHash('sha256').update(`${occurrenceIndex}:${text}`).digest('base64url');
}

/**
 * Returns a function from JSON content to a hash of that content and its occurrence index, which is
 * the number of earlier calls with equal content. Two identical rows thus get different hashes, and
 * the same two again in the next file.
 */
export function createFingerprinter() {
  const occurrenceCounts = new Map();
  return (content) => {
    const text = JSON.stringify(content);
    const firstHash = hashOccurrence(text, 0);
    const occurrenceIndex = occurrenceCounts.get(firstHash) ?? 0;
    occurrenceCounts.set(firstHash, occurrenceIndex + 1);
    return occurrenceIndex === 0 ? firstHash : hashOccurrence(text, occurrenceIndex);
  };
}

/**
 * Returns what identifies a row or an entry. It omits what differs between two exports of one
 * history: the category label, a settlement's generated title, column order and uninvolved people.
 *
 * @param nets `[rowKey or memberId, net]` pairs, in the unit of `amount`.
 */
function describeContent({ date, title, isSettlement }, amount, nets) {
  const involvedNets = nets.filter(([, net]) => net !== 0).map(String);
  return [date, isSettlement ? null : normalizeText(title), amount, involvedNets.sort()];
}

/** Describes a compact entry, with each member's net under `getId(memberId)` if that is given. */
export function describeEntry(entry, getId) {
  return describeContent(entry, getSignedAmount(entry), [...addEntryNets(new Map(), entry, getId)]);
}

/**
 * Uses the unrounded amounts, because a rounding tie is decided by column order. Hashes of the
 * result are stored, so a change to it makes every imported row look new.
 */
export function describeRow(row, rowKeys, spaceCurrency) {
  const nets = rowKeys.map((rowKey, personIndex) => [rowKey, row.netsMillis[personIndex]]);
  const content = describeContent(row, row.costMillis, nets);
  return row.currency === spaceCurrency ? content : [...content, row.currency];
}
