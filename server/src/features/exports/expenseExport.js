import { getLocalDate } from '@hanjip/domain/dates';
import { getSignedAmount } from '@hanjip/domain/expenses';
import { toDecimalString } from '@hanjip/domain/money';
import { addNetEffects } from '@hanjip/domain/netEffects';
import { combineMembers, planPersonColumns } from '../../csv/personColumns.js';
import {
  formatPayerMark,
  formatSettlementDescription,
  getCategoryLabel,
  getMemberColumnLabel,
  HEADER_LABELS,
  PAYMENT_LABEL,
  TOTAL_LABEL,
} from '../../csv/splitwiseFormat.js';
import { listMembers } from '../members/memberQueries.js';
import {
  countLedgerEntries,
  iterateLedgerEntries,
  listInvolvedDepartedIds,
} from './exportQueries.js';

const BLANK_ROW = [];
// Above this many person cells, zeros alone would take a large part of MAX_IMPORT_BYTES.
const MAX_ZERO_FILLED_CELL_COUNT = 500_000;

/** Returns the description and category cells of `entry`. */
function describeEntry(entry, labelsByMemberId) {
  if (!entry.isSettlement) return [entry.title, getCategoryLabel(entry.category)];
  const senderLabel = labelsByMemberId.get(entry.payers[0].memberId);
  const receiverLabel = labelsByMemberId.get(entry.shares[0].memberId);
  const description = formatSettlementDescription({ senderLabel, receiverLabel, note: entry.note });
  return [description, PAYMENT_LABEL];
}

function formatPersonCells(entry, { columns, currency, zeroCell }) {
  const effects = addNetEffects(new Map(), entry);
  // A settlement within the combined column changes no net either, but is no expense of its sender.
  const needsPayerMarks = !entry.isSettlement && [...effects.values()].every((net) => net === 0);
  return columns.map(({ id }) => {
    if (needsPayerMarks && entry.payers.some(({ memberId }) => memberId === id)) {
      return formatPayerMark(toDecimalString(0, currency));
    }
    return effects.get(id) ? toDecimalString(effects.get(id), currency) : zeroCell;
  });
}

/** Yields the CSV rows of the space's expenses and settlements, in the format of a Splitwise export. */
export async function* iterateExpenseRows(snapshot, { space, now }) {
  const { currency } = space;
  const members = await listMembers(snapshot, space.id);
  const labelsByMemberId = new Map(
    members.map((member) => [member.id, getMemberColumnLabel(member)]),
  );
  const involvedIds = new Set(await listInvolvedDepartedIds(snapshot, space.id));
  const { columns, combination } = planPersonColumns(members, involvedIds);
  const cellCount = columns.length * (await countLedgerEntries(snapshot, space.id));
  const zeroCell = cellCount > MAX_ZERO_FILLED_CELL_COUNT ? '' : toDecimalString(0, currency);

  yield [...HEADER_LABELS, ...columns.map(({ label }) => label)];
  yield BLANK_ROW;
  const totalsByColumnId = new Map();
  for await (const entry of iterateLedgerEntries(snapshot, space)) {
    const combinedEntry = combineMembers(entry, combination);
    addNetEffects(totalsByColumnId, combinedEntry);
    yield [
      entry.date,
      ...describeEntry(entry, labelsByMemberId),
      toDecimalString(getSignedAmount(entry), currency),
      currency,
      ...formatPersonCells(combinedEntry, { columns, currency, zeroCell }),
    ];
  }
  yield BLANK_ROW;
  const totals = columns.map(({ id }) => toDecimalString(totalsByColumnId.get(id) ?? 0, currency));
  yield [getLocalDate(now, space.timeZone), TOTAL_LABEL, ' ', ' ', currency, ...totals];
}
