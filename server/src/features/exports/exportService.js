import { getLocalDate } from '@hanjip/domain/dates';
import { getSignedAmount } from '@hanjip/domain/expenses';
import { toDecimalString } from '@hanjip/domain/money';
import { addNetEffects } from '@hanjip/domain/netEffects';

import { mapInBatches } from '../../csv/batches.js';
import {
  formatPayerMark,
  formatSettlementDescription,
  getCategoryLabel,
  getMemberColumnLabel,
  HEADER_LABELS,
  PAYMENT_LABEL,
  TOTAL_LABEL,
} from '../../csv/splitwiseFormat.js';
import { writeCsv } from '../../csv/writeCsv.js';
import { listMembers } from '../members/memberQueries.js';
import { listLedgerEntries } from './exportQueries.js';

const BLANK_ROW = [];

/** Returns the description and category cells of `entry`. */
function describeEntry(entry, labelsByMemberId) {
  if (!entry.isSettlement) return [entry.title, getCategoryLabel(entry.category)];
  const senderLabel = labelsByMemberId.get(entry.payers[0].memberId);
  const receiverLabel = labelsByMemberId.get(entry.shares[0].memberId);
  const description = formatSettlementDescription({ senderLabel, receiverLabel, note: entry.note });
  return [description, PAYMENT_LABEL];
}

/** Returns the space's expenses and settlements as CSV text in the format of a Splitwise export. */
export async function exportExpenses({ pool, clock }, space) {
  const { currency } = space;
  const entries = await listLedgerEntries(pool, space);
  // Read second, so that it has every member whom an entry names.
  const members = await listMembers(pool, space.id);
  const labelsByMemberId = new Map(
    members.map((member) => [member.id, getMemberColumnLabel(member)]),
  );
  const formatNets = (netsByMemberId) =>
    members.map(({ id }) => toDecimalString(netsByMemberId.get(id) ?? 0, currency));

  function formatPersonCells(entry) {
    const effects = addNetEffects(new Map(), entry);
    const cells = formatNets(effects);
    if ([...effects.values()].some((netMinor) => netMinor !== 0)) return cells;
    const isPayer = ({ id }) => entry.payers.some(({ memberId }) => memberId === id);
    return cells.map((cell, index) => (isPayer(members[index]) ? formatPayerMark(cell) : cell));
  }

  const totalsByMemberId = new Map();
  const entryRows = await mapInBatches(entries, (entry) => {
    addNetEffects(totalsByMemberId, entry);
    return [
      entry.date,
      ...describeEntry(entry, labelsByMemberId),
      toDecimalString(getSignedAmount(entry), currency),
      currency,
      ...formatPersonCells(entry),
    ];
  });

  const today = getLocalDate(clock.now(), space.timeZone);
  return writeCsv([
    [...HEADER_LABELS, ...labelsByMemberId.values()],
    BLANK_ROW,
    ...entryRows,
    BLANK_ROW,
    [today, TOTAL_LABEL, ' ', ' ', currency, ...formatNets(totalsByMemberId)],
  ]);
}
