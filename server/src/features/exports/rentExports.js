import { getLocalDate, listPeriods } from '@hanjip/domain/dates';
import { toDecimalString } from '@hanjip/domain/money';
import { isVoided } from '@hanjip/domain/rentCharges';
import { translate } from '../../i18n/translate.js';
import { iterateYearPayments } from '../dashboard/dashboardQueries.js';
import { listMembers } from '../members/memberQueries.js';
import { listPeriodCharges } from '../rent/chargeQueries.js';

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

function formatAmountColumns({ amountMinor, paidMinor, outstandingMinor }, currency) {
  return {
    currency,
    charged: toDecimalString(amountMinor, currency),
    paid: toDecimalString(paidMinor, currency),
    unpaid: toDecimalString(outstandingMinor, currency),
  };
}

function formatPaidDates({ allocations }) {
  const paidDates = new Set(allocations.map(({ paidDate }) => paidDate));
  return [...paidDates].sort().join(' + ') || null;
}

/** Yields the charges of `year` that are not voided. Only one month's are in memory. */
async function* iterateYearCharges(snapshot, { spaceId, year, now }, getSortKey) {
  for (const period of listPeriods(`${year}-01`, `${year}-12`)) {
    const range = { firstPeriod: period, lastPeriod: period };
    const charges = await listPeriodCharges(snapshot, { spaceId, ...range, now });
    yield* charges
      .filter((charge) => !isVoided(charge))
      .sort((first, second) => getSortKey(first) - getSortKey(second));
  }
}

/** Yields the CSV rows of the rent charges of `year` and their total, labelled in `language`. */
export async function* iterateRentLedgerRows(snapshot, { space, year, language, now }) {
  const members = await listMembers(snapshot, space.id);
  const indexesByMemberId = new Map(members.map(({ id }, index) => [id, index]));
  const getMemberIndex = ({ memberId }) => indexesByMemberId.get(memberId);
  const charges = iterateYearCharges(snapshot, { spaceId: space.id, year, now }, getMemberIndex);
  const totals = { amountMinor: 0, paidMinor: 0, outstandingMinor: 0 };

  yield getHeaderRow(language, LEDGER_COLUMNS);
  for await (const charge of charges) {
    for (const field of Object.keys(totals)) totals[field] += charge[field];
    yield toRow(LEDGER_COLUMNS, {
      ...charge,
      ...formatAmountColumns(charge, space.currency),
      tenant: members[getMemberIndex(charge)].name ?? translate(language, 'formerMember'),
      status: getLabel(language, `statuses.${charge.isOverdue ? 'overdue' : charge.status}`),
      confirmedDate: charge.decidedAt && getLocalDate(charge.decidedAt, space.timeZone),
      paidDate: formatPaidDates(charge),
    });
  }
  yield toRow(LEDGER_COLUMNS, {
    period: getLabel(language, 'total'),
    ...formatAmountColumns(totals, space.currency),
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
