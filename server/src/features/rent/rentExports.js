import { sumIntegers } from '@hanjip/domain/allocation';
import { getLocalDate } from '@hanjip/domain/dates';
import { toDecimalString } from '@hanjip/domain/money';
import { isVoided } from '@hanjip/domain/rentCharges';
import { writeCsv } from '../../csv/writeCsv.js';
import { translate } from '../../i18n/translate.js';
import { listYearPayments } from '../dashboard/dashboardQueries.js';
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

function writeRecords(language, columns, records) {
  return writeCsv([
    columns.map((column) => getLabel(language, `columns.${column}`)),
    ...records.map((record) => columns.map((column) => record[column])),
  ]);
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

/** Returns the rent charges of `year` and their total as CSV text, labelled in `language`. */
export async function exportRentLedger({ pool, clock }, space, { year, language }) {
  const range = { firstPeriod: `${year}-01`, lastPeriod: `${year}-12` };
  const yearCharges = await listPeriodCharges(pool, {
    spaceId: space.id,
    ...range,
    now: clock.now(),
  });
  const charges = yearCharges.filter((charge) => !isVoided(charge));
  const members = await listMembers(pool, space.id);

  const records = members
    .flatMap(({ id, name }) =>
      charges
        .filter((charge) => charge.memberId === id)
        .map((charge) => ({
          ...charge,
          ...summarizeCharges([charge], space.currency),
          tenant: name ?? translate(language, 'formerMember'),
          status: getLabel(language, `statuses.${charge.isOverdue ? 'overdue' : charge.status}`),
          confirmedDate: charge.decidedAt && getLocalDate(charge.decidedAt, space.timeZone),
          paidDate: formatPaidDates(charge),
        })),
    )
    .sort((first, second) => first.period.localeCompare(second.period));
  const total = {
    period: getLabel(language, 'total'),
    ...summarizeCharges(charges, space.currency),
  };
  return writeRecords(language, LEDGER_COLUMNS, [...records, total]);
}

/** Returns the payments of `year` in every property that `profile` manages. A refund is negative. */
export async function exportRentPayments({ pool, clock }, { id: profileId, language }, year) {
  const payments = await listYearPayments(pool, { profileId, now: clock.now(), year });
  const records = payments.map((payment) => ({
    ...payment,
    property: payment.spaceName,
    tenant: payment.tenantName ?? translate(language, 'formerMember'),
    method: getLabel(language, `methods.${payment.method}`),
    paid: toDecimalString(payment.amountMinor * (payment.isRefund ? -1 : 1), payment.currency),
  }));
  return writeRecords(language, PAYMENT_COLUMNS, records);
}
