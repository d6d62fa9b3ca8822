import { createHash } from 'node:crypto';

import { getSignedAmount } from '@hanjip/domain/expenses';
import { addNetEffects } from '@hanjip/domain/netEffects';

import { normalizeText } from '../../csv/splitwiseFormat.js';

/**
 * Returns a function from JSON content to a hash of that content and its occurrence index, which is
 * the number of earlier calls with equal content. Two identical rows thus get different hashes, and
 * the same two again in the next file.
 */
export function createFingerprinter() {
  const occurrenceCounts = new Map();
  return (content) => {
    const text = JSON.stringify(content);
    const occurrenceIndex = occurrenceCounts.get(text) ?? 0;
    occurrenceCounts.set(text, occurrenceIndex + 1);
    return createHash('sha256').update(`${occurrenceIndex}:${text}`).digest('base64url');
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

export function describeEntry(entry) {
  return describeContent(entry, getSignedAmount(entry), [...addNetEffects(new Map(), entry)]);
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
