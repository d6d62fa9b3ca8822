import { randomUUID } from 'node:crypto';
import { addCalendarDays } from '@hanjip/domain/dates';
import { getRefundedMinor, selectRefundSources } from '@hanjip/domain/rentPayments';
import { ApiError } from '../../http/ApiError.js';
import { insertPayment, markPaymentUndone } from './paymentQueries.js';
import { reopenReceipts } from './receiptQueries.js';
import { notifyTenant, publishTenantEvent } from './rentEvents.js';

// The steps that payments, markChargePaid, receipts and move-outs share, inside changeRentAccount.

/** A phone east of the property may already be on the next day. */
export function assertNotInFuture(date, today) {
  if (date > addCalendarDays(today, 1)) throw new ApiError('date_in_future');
}

/** Stores a payment, by default a transfer of today, and returns its id. */
export async function recordPayment(transaction, { membership, account }, payment) {
  const { id = randomUUID(), paidDate = account.today, method = 'transfer' } = payment;
  assertNotInFuture(paidDate, account.today);
  const recordedByMemberId = membership.member.id;
  const row = { ...payment, id, paidDate, method, recordedByMemberId };
  if ((await insertPayment(transaction, account, row)) === 0) throw new ApiError('id_conflict');
  if (method === 'deposit') await publishTenantEvent(transaction, 'deposit.changed', account);
  return id;
}

export function recordRefund(transaction, { membership, account }, refund) {
  const { creditMinor } = account.tenancy;
  if (refund.amountMinor > creditMinor) {
    throw new ApiError('refund_exceeds_credit', { creditMinor });
  }
  const sources = selectRefundSources(account, refund.amountMinor);
  return recordPayment(transaction, { membership, account }, { ...refund, sources });
}

/** Undoes a payment or a refund, reopens the receipts that it verified, and tells the tenant. */
export async function reversePayment(transaction, context, { membership, account }, payment) {
  if (getRefundedMinor(account, payment.id) > 0) throw new ApiError('rent_payment_refunded');
  const undo = { undoneBy: membership.member.id, undoneAt: account.now };
  await markPaymentUndone(transaction, payment.id, undo);
  await reopenReceipts(transaction, payment.id);
  if (payment.method === 'deposit') {
    await publishTenantEvent(transaction, 'deposit.changed', account);
  }

  const charge = account.charges.find(({ id }) => id === payment.chargeId);
  const { id: paymentId, memberId, amountMinor } = payment;
  await notifyTenant(transaction, context, {
    membership,
    memberId,
    type: payment.isRefund ? 'rent_refund_undone' : 'rent_payment_undone',
    params: { paymentId, amountMinor, chargeId: charge?.id, period: charge?.period },
  });
}
