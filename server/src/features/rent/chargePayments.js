import { listOwnPayments } from '@hanjip/domain/rentPayments';
import { ApiError } from '../../http/ApiError.js';
import { assertSpaceCurrency } from '../../http/permissions.js';
import { assertChargeNotVoided, changeChargeAccount, withManagedCharge } from './chargeService.js';
import { findPayment } from './paymentQueries.js';
import { recordPayment, reversePayment } from './paymentRecords.js';
import { describeCharge, notifyTenant } from './rentEvents.js';

async function payRemainder(transaction, context, { membership, account, charge }, input) {
  const { paymentId: id, amountMinor = charge.outstandingMinor, paidDate, method } = input;
  if (charge.status === 'paid') return;
  if (amountMinor !== charge.outstandingMinor) throw new ApiError('charge_changed', { charge });

  const payment = { id, amountMinor, paidDate, method, chargeId: charge.id };
  await recordPayment(transaction, { membership, account }, payment);
  await notifyTenant(transaction, context, {
    membership,
    memberId: charge.memberId,
    type: 'rent_marked_paid',
    params: { ...describeCharge(charge), amountMinor },
  });
}

/** Records what is left. A repeated `input.paymentId` records nothing, also after its undo. */
export function markChargePaid(context, requestMembership, chargeId, input) {
  return withManagedCharge(
    context,
    requestMembership,
    chargeId,
    async (transaction, membership, charge) => {
      const { space } = membership;
      const paymentKey = {
        spaceId: space.id,
        memberId: charge.memberId,
        paymentId: input.paymentId,
      };
      if (charge.status === 'paid' || (await findPayment(transaction, paymentKey))) return;
      assertSpaceCurrency(space, input);
      assertChargeNotVoided(charge);
      await changeChargeAccount(transaction, context, { space, charge }, (account, currentCharge) =>
        payRemainder(transaction, context, { membership, account, charge: currentCharge }, input),
      );
    },
  );
}

async function reverseOwnPayments(transaction, context, { membership, account, charge }) {
  const ownPayments = listOwnPayments(account, charge);
  if (ownPayments.length === 0) {
    const paymentIds = charge.allocations.map(({ paymentId }) => paymentId);
    const payments = account.payments.filter(({ id }) => paymentIds.includes(id));
    throw new ApiError('charge_paid_by_other_payments', { payments });
  }
  for (const payment of ownPayments) {
    await reversePayment(transaction, context, { membership, account }, payment);
  }
}

export function undoChargePayment(context, requestMembership, chargeId) {
  return withManagedCharge(
    context,
    requestMembership,
    chargeId,
    async (transaction, membership, charge) => {
      if (charge.status !== 'paid') return;
      const target = { space: membership.space, charge };
      await changeChargeAccount(transaction, context, target, (account, currentCharge) =>
        reverseOwnPayments(transaction, context, { membership, account, charge: currentCharge }),
      );
    },
  );
}
