import { sumIntegers } from './allocation.js';
import { countDaysBetween } from './dates.js';
import { compareByDueDate, isReceiptAwaitingReview, isVoided, sumAmounts } from './rentCharges.js';

export const RENT_PAYMENT_METHODS = ['transfer', 'cash', 'deposit'];

/** The methods by which money changes hands. */
export const DIRECT_PAYMENT_METHODS = ['transfer', 'cash'];

const MAX_LIKELY_LINK_DAY_COUNT = 7;

/** Leaves out the payments or refunds that were undone. */
export function listEffective(records) {
  return records.filter((record) => !record.undoneAt);
}

export function getRefundedMinor({ refunds }, paymentId) {
  const sources = listEffective(refunds).flatMap((refund) => refund.sources);
  return sumAmounts(sources.filter((source) => source.paymentId === paymentId));
}

function getUnpaidStatus({ latestReceipt }) {
  if (latestReceipt && isReceiptAwaitingReview(latestReceipt)) return 'submitted';
  return latestReceipt?.decision === 'rejected' ? 'rejected' : 'pending';
}

/** A paid charge counts as decided by whoever recorded the last of its payments. */
function applyAllocations(charge, allocations, payments) {
  const paidMinor = sumAmounts(allocations);
  const paidDates = allocations.map((allocation) => allocation.paidDate).sort();
  const paidCharge = { ...charge, allocations, paidMinor, paidDate: paidDates.at(-1) ?? null };
  if (isVoided(charge)) return { ...paidCharge, outstandingMinor: 0 };

  const outstandingMinor = charge.amountMinor - paidMinor;
  const paymentIds = allocations.map((allocation) => allocation.paymentId);
  const lastPayment =
    outstandingMinor === 0 ? payments.filter(({ id }) => paymentIds.includes(id)).at(-1) : null;
  return {
    ...paidCharge,
    outstandingMinor,
    status: outstandingMinor === 0 ? 'paid' : getUnpaidStatus(charge),
    decidedByMemberId: lastPayment?.recordedByMemberId ?? null,
    decidedAt: lastPayment?.recordedAt ?? null,
  };
}

/**
 * Applies the account's payments: each goes to the charge that it names, and the rest to unpaid
 * charges by due date. This is the only definition of what is left of a charge, and of its status.
 *
 * @returns The `charges` in their order, their `outstandingMinor`, the `creditMinor` that remains,
 *   and as `creditSources` the `{ paymentId, amountMinor }` that it consists of, oldest first.
 */
export function allocateRentPayments(account) {
  const funds = listEffective(account.payments)
    .sort((first, second) => first.paidDate.localeCompare(second.paidDate))
    .map((payment) => ({
      payment,
      remainingMinor: payment.amountMinor - getRefundedMinor(account, payment.id),
    }));
  const debts = account.charges.map((charge) => ({
    charge,
    remainingMinor: isVoided(charge) ? 0 : charge.amountMinor,
    allocations: [],
  }));

  function allocate(fund, debt) {
    const amountMinor = Math.min(fund.remainingMinor, debt.remainingMinor);
    if (amountMinor <= 0) return;
    fund.remainingMinor -= amountMinor;
    debt.remainingMinor -= amountMinor;
    const { id: paymentId, paidDate, method } = fund.payment;
    debt.allocations.push({ paymentId, amountMinor, paidDate, method });
  }

  for (const fund of funds.filter(({ payment }) => payment.chargeId)) {
    const namedDebt = debts.find(({ charge }) => charge.id === fund.payment.chargeId);
    if (namedDebt) allocate(fund, namedDebt);
  }
  const debtsByDueDate = [...debts].sort((first, second) =>
    compareByDueDate(first.charge, second.charge),
  );
  for (const fund of funds.filter(({ remainingMinor }) => remainingMinor > 0)) {
    for (const debt of debtsByDueDate) allocate(fund, debt);
  }

  const creditSources = funds
    .filter((fund) => fund.remainingMinor > 0)
    .map((fund) => ({ paymentId: fund.payment.id, amountMinor: fund.remainingMinor }));
  return {
    charges: debts.map((debt) => applyAllocations(debt.charge, debt.allocations, account.payments)),
    outstandingMinor: sumIntegers(debts.map((debt) => debt.remainingMinor)),
    creditMinor: sumAmounts(creditSources),
    creditSources,
  };
}

/** Returns the payments that a refund of `amountMinor` gives back, latest first. */
export function selectRefundSources(account, amountMinor) {
  const sources = [];
  for (const source of allocateRentPayments(account).creditSources.reverse()) {
    const partMinor = Math.min(source.amountMinor, amountMinor - sumAmounts(sources));
    if (partMinor > 0) sources.push({ ...source, amountMinor: partMinor });
  }
  return sources;
}

/**
 * Returns the charges of which `payment` leaves less to pay, and the account's totals after it.
 * A `payment` with the id of a stored one is its correction.
 */
export function previewRentPayment(account, payment) {
  const payments = account.payments.filter(({ id }) => id !== payment.id);
  const { charges: previousCharges } = allocateRentPayments({ ...account, payments });
  const { charges, creditMinor, outstandingMinor } = allocateRentPayments({
    ...account,
    payments: [...payments, payment],
  });
  const paidCharges = charges
    .map((charge, index) => ({
      chargeId: charge.id,
      period: charge.period,
      amountMinor: charge.paidMinor - previousCharges[index].paidMinor,
      outstandingMinor: charge.outstandingMinor,
    }))
    .filter(({ amountMinor }) => amountMinor > 0);
  return { paidCharges, creditMinor, outstandingMinor };
}

export function getMaxDepositPayment({ deposit, outstandingMinor }) {
  return Math.min(deposit.heldMinor, outstandingMinor);
}

/** The payments that name `charge` and pay nothing else. */
export function listOwnPayments(account, charge) {
  const isWhollyAllocated = (payment) =>
    charge.allocations.some(
      ({ paymentId, amountMinor }) =>
        paymentId === payment.id && amountMinor === payment.amountMinor,
    );
  return account.payments.filter(
    (payment) => payment.chargeId === charge.id && isWhollyAllocated(payment),
  );
}

/** The recorded payments that `receipt` may be the proof of, likeliest first. */
export function listLinkablePayments(account, receipt) {
  const linkedIds = account.receipts.map(({ paymentId }) => paymentId);
  const getDistance = ({ paidDate }) => Math.abs(countDaysBetween(paidDate, receipt.paidDate));
  return listEffective(account.payments)
    .filter(({ method }) => DIRECT_PAYMENT_METHODS.includes(method))
    .map((payment) => ({
      ...payment,
      isLikely:
        payment.amountMinor === receipt.amountMinor &&
        getDistance(payment) <= MAX_LIKELY_LINK_DAY_COUNT &&
        !linkedIds.includes(payment.id),
    }))
    .sort(
      (first, second) =>
        second.isLikely - first.isLikely || getDistance(first) - getDistance(second),
    );
}
