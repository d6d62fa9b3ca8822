import { sumIntegers } from '@hanjip/domain/allocation';
import { getLocalDate } from '@hanjip/domain/dates';
import { toDecimalString } from '@hanjip/domain/money';
import { isVoided } from '@hanjip/domain/rentCharges';
import { translate } from '../../i18n/translate.js';
import { iterateYearPayments } from '../dashboard/dashboardQueries.js';
import { listMembers } from '../members/memberQueries.js';
import { listPeriodCharges } from './chargeQueries.js';

const LEDGER_COLUMNS = [
  'period',
  'tenant',
  'dueDate',
  'status',
  'currency',
  'charged',
  'paid',
  'unpaid',
  'confirmedDate',
  'paidDate',
];

const PAYMENT_COLUMNS = [
  'paidDate',
  'property',
  'room',
  'tenant',
  'method',
  'currency',
  'paid',
  'note',
];

function getLabel(language, key) {
  return translate(language, `rentLedger.${key}`);
}

function getHeaderRow(language, columns) {
  return columns.map((column) => getLabel(language, `columns.${column}`));
}

function toRow(columns, record) {
  return columns.map((column) => record[column]);
}

/** Returns the currency, charged, paid and unpaid columns of the sum of `charges`. */
function summarizeCharges(charges, currency) {
  const formatSum = (field) =>
    toDecimalString(sumIntegers(charges.map((charge) => charge[field])), currency);
  return {
    currency,
    charged: formatSum('amountMinor'),
    paid: formatSum('paidMinor'),
    unpaid: formatSum('outstandingMinor'),
  };
}

function formatPaidDates({ allocations }) {
  const paidDates = new Set(allocations.map(({ paidDate }) => paidDate));
  return [...paidDates].sort().join(' + ') || null;
}

/** Yields the CSV rows of the rent charges of `year` and their total, labelled in `language`. */
export async function* iterateRentLedgerRows(snapshot, { space, year, language, now }) {
  const range = { firstPeriod: `${year}-01`, lastPeriod: `${year}-12` };
  const yearCharges = await listPeriodCharges(snapshot, { spaceId: space.id, ...range, now });
  const members = await listMembers(snapshot, space.id);
  const indexesByMemberId = new Map(members.map(({ id }, index) => [id, index]));
  const getMemberIndex = ({ memberId }) => indexesByMemberId.get(memberId);
  const charges = yearCharges
    .filter((charge) => !isVoided(charge))
    .sort(
      (first, second) =>
        first.period.localeCompare(second.period) || getMemberIndex(first) - getMemberIndex(second),
    );

  yield getHeaderRow(language, LEDGER_COLUMNS);
  for (const charge of charges) {
    yield toRow(LEDGER_COLUMNS, {
      ...charge,
      ...summarizeCharges([charge], space.currency),
      tenant: members[getMemberIndex(charge)].name ?? translate(language, 'formerMember'),
      status: getLabel(language, `statuses.${charge.isOverdue ? 'overdue' : charge.status}`),
      confirmedDate: charge.decidedAt && getLocalDate(charge.decidedAt, space.timeZone),
      paidDate: formatPaidDates(charge),
    });
  }
  yield toRow(LEDGER_COLUMNS, {
    period: getLabel(language, 'total'),
    ...summarizeCharges(charges, space.currency),
  });
}

/** Yields the CSV rows of the payments of `year` in every property that `profile` manages. */
export async function* iterateRentPaymentRows(snapshot, { profile, year, now }) {
  const { id: profileId, language } = profile;
  yield getHeaderRow(language, PAYMENT_COLUMNS);
  for await (const payment of iterateYearPayments(snapshot, { profileId, now, year })) {
    yield toRow(PAYMENT_COLUMNS, {
      ...payment,
      property: payment.spaceName,
      tenant: payment.tenantName ?? translate(language, 'formerMember'),
      method: getLabel(language, `methods.${payment.method}`),
      paid: toDecimalString(payment.amountMinor * (payment.isRefund ? -1 : 1), payment.currency),
    });
  }
}
