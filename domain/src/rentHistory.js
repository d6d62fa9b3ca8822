import { sumIntegers } from './allocation.js';
import { getLocalDate, getPeriod, getYear } from './dates.js';
import { isVoided } from './rentCharges.js';
import { listEffective } from './rentPayments.js';

/** On one date, entries keep the order in which they are passed. */
function sortByDate(entries) {
  return entries.sort((first, second) => first.date.localeCompare(second.date));
}

function toChargeEntry(charge) {
  return { key: charge.id, type: 'charge', date: charge.dueDate, charge };
}

function toPaymentEntry(type, payment) {
  return { key: payment.id, type, date: payment.paidDate, payment };
}

function listChangeEntries(type, payment) {
  const entries = payment.corrections.map((correction, index) => ({
    key: `${payment.id}:correction:${index}`,
    type: `${type}_corrected`,
    date: getLocalDate(correction.correctedAt),
    payment,
    correction,
  }));
  if (!payment.undoneAt) return entries;
  const date = getLocalDate(payment.undoneAt);
  return [...entries, { key: `${payment.id}:undone`, type: `${type}_undone`, date, payment }];
}

function listOpeningEntries({ startDate, paidThroughPeriod }) {
  const firstPeriod = getPeriod(startDate);
  if (!paidThroughPeriod || paidThroughPeriod < firstPeriod) return [];
  const type = 'settled_before';
  return [{ key: type, type, date: startDate, firstPeriod, lastPeriod: paidThroughPeriod }];
}

/** Lists the charges, receipts, payments and refunds, and each correction and undo, newest first. */
export function buildRentHistory({ tenancy, charges, payments, refunds, receipts }) {
  const receiptEntries = receipts
    .filter((receipt) => !receipt.paymentId)
    .map((receipt) => ({
      key: receipt.id,
      type: 'receipt',
      date: getLocalDate(receipt.uploadedAt),
      receipt,
      charge: charges.find(({ id }) => id === receipt.chargeId),
    }));
  const paymentEntries = payments.map((payment) => ({
    ...toPaymentEntry('payment', payment),
    receipts: receipts.filter(({ paymentId }) => paymentId === payment.id),
  }));
  const entries = sortByDate([
    ...charges.map(toChargeEntry),
    ...receiptEntries,
    ...paymentEntries,
    ...refunds.map((refund) => toPaymentEntry('refund', refund)),
    ...payments.flatMap((payment) => listChangeEntries('payment', payment)),
    ...refunds.flatMap((refund) => listChangeEntries('refund', refund)),
  ]);
  return [...entries.reverse(), ...listOpeningEntries(tenancy)];
}

/** What counts toward the balance, oldest first. A positive amount raises what the tenant owes. */
function listStatementEntries({ charges, payments, refunds }) {
  return sortByDate([
    ...charges
      .filter((charge) => !isVoided(charge))
      .map((charge) => ({ ...toChargeEntry(charge), amountMinor: charge.amountMinor })),
    ...listEffective(payments).map((payment) => ({
      ...toPaymentEntry('payment', payment),
      amountMinor: -payment.amountMinor,
    })),
    ...listEffective(refunds).map((refund) => ({
      ...toPaymentEntry('refund', refund),
      amountMinor: refund.amountMinor,
    })),
  ]);
}

/** The years with an entry, newest first, or else the year of `today`. */
export function listStatementYears(account, today) {
  const years = new Set(listStatementEntries(account).map(({ date }) => getYear(date)));
  return years.size > 0 ? [...years].reverse() : [getYear(today)];
}

export function buildRentStatement(account, year) {
  let balanceMinor = 0;
  const entries = listStatementEntries(account).map((entry) => {
    balanceMinor += entry.amountMinor;
    return { ...entry, balanceMinor };
  });
  const rows = entries.filter(({ date }) => getYear(date) === year);
  const openingBalanceMinor =
    entries.filter(({ date }) => getYear(date) < year).at(-1)?.balanceMinor ?? 0;
  const sumRows = (type) =>
    sumIntegers(rows.filter((row) => row.type === type).map((row) => Math.abs(row.amountMinor)));
  return {
    year,
    openingBalanceMinor,
    rows,
    chargedMinor: sumRows('charge'),
    paidMinor: sumRows('payment'),
    refundedMinor: sumRows('refund'),
    closingBalanceMinor: rows.at(-1)?.balanceMinor ?? openingBalanceMinor,
  };
}
