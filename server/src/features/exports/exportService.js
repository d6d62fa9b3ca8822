import { getLocalDate } from '@hanjip/domain/dates';
import { getSignedAmount } from '@hanjip/domain/expenses';
import { toDecimalString } from '@hanjip/domain/money';
import { addNetEffects } from '@hanjip/domain/netEffects';
import { sumIntegers } from '@hanjip/domain/splits';

import { mapInBatches } from '../../csv/batches.js';
import {
  formatSettlementDescription,
  getCategoryLabel,
  getMemberColumnLabel,
  HEADER_LABELS,
  PAYMENT_LABEL,
  TOTAL_LABEL,
} from '../../csv/splitwiseFormat.js';
import { writeCsv } from '../../csv/writeCsv.js';
import { translate } from '../../i18n/translate.js';
import { listMembers } from '../members/memberQueries.js';
import { listLedgerEntries, listYearCharges } from './exportQueries.js';

const BLANK_ROW = [];

const RENT_LEDGER_COLUMNS = [
  'period',
  'tenant',
  'dueDate',
  'status',
  'currency',
  'charged',
  'paid',
  'unpaid',
  'confirmedDate',
];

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

  const totalsByMemberId = new Map();
  const entryRows = await mapInBatches(entries, (entry) => {
    addNetEffects(totalsByMemberId, entry);
    return [
      entry.date,
      ...describeEntry(entry, labelsByMemberId),
      toDecimalString(getSignedAmount(entry), currency),
      currency,
      ...formatNets(addNetEffects(new Map(), entry)),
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

/** Returns the currency, charged, paid and unpaid columns of the sum of `charges`. */
function summarizeCharges(charges, currency) {
  const sumCharges = (items) => sumIntegers(items.map(({ amountMinor }) => amountMinor));
  const chargedMinor = sumCharges(charges);
  const paidMinor = sumCharges(charges.filter(({ status }) => status === 'paid'));
  return {
    currency,
    charged: toDecimalString(chargedMinor, currency),
    paid: toDecimalString(paidMinor, currency),
    unpaid: toDecimalString(chargedMinor - paidMinor, currency),
  };
}

/** Returns the rent charges of `year` and their total as CSV text, labelled in `language`. */
export async function exportRentLedger({ pool, clock }, space, { year, language }) {
  const today = getLocalDate(clock.now(), space.timeZone);
  const charges = await listYearCharges(pool, { space, year, today });
  const getLabel = (key) => translate(language, `rentLedger.${key}`);

  const records = charges.map((charge) => ({
    ...charge,
    ...summarizeCharges([charge], space.currency),
    tenant: charge.tenantName ?? translate(language, 'formerMember'),
    status: getLabel(`statuses.${charge.isOverdue ? 'overdue' : charge.status}`),
  }));
  const total = { period: getLabel('total'), ...summarizeCharges(charges, space.currency) };
  return writeCsv([
    RENT_LEDGER_COLUMNS.map((column) => getLabel(`columns.${column}`)),
    ...[...records, total].map((record) => RENT_LEDGER_COLUMNS.map((column) => record[column])),
  ]);
}
