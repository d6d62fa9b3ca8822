import { isDeepStrictEqual } from 'node:util';
import { allocateRentPayments, getRefundedMinor } from '@hanjip/domain/rentPayments';
import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import { assertSpaceCurrency, withManagerLock } from '../../http/permissions.js';
import { findDeposit } from '../deposits/depositQueries.js';
import { assertChargeNotVoided } from './chargeService.js';
import { findPayment, updatePayment } from './paymentQueries.js';
import {
  assertNotInFuture,
  recordPayment,
  recordRefund,
  reversePayment,
} from './paymentRecords.js';
import { changeRentAccount } from './rentAccountStore.js';
import { notifyTenant, publishTenantEvent } from './rentEvents.js';

function getCorrectableValues({ amountMinor, paidDate, method, note, chargeId }) {
  return { amountMinor, paidDate, method, note: note ?? '', chargeId: chargeId ?? null };
}

function assertChargePayable(account, chargeId) {
  const charge = account.charges.find(({ id }) => id === chargeId);
  if (!charge) throw new ApiError('charge_not_found');
  assertChargeNotVoided(charge);
}

function getDepositMinor(payment) {
  return payment?.method === 'deposit' ? payment.amountMinor : 0;
}

/** Checks what `payment` takes from the deposit beyond the `storedPayment` that it corrects. */
async function assertDepositCovers(transaction, account, { payment, storedPayment }) {
  const addedMinor = getDepositMinor(payment) - getDepositMinor(storedPayment);
  if (addedMinor <= 0) return;
  const { heldMinor } = await findDeposit(transaction, account.tenancy.id);
  if (addedMinor > heldMinor) {
    throw new ApiError('deposit_exceeded', { excessMinor: addedMinor - heldMinor });
  }
  const payments = account.payments.filter(({ id }) => id !== storedPayment?.id);
  const { outstandingMinor } = allocateRentPayments({ ...account, payments });
  const excessMinor = payment.amountMinor - outstandingMinor;
  if (excessMinor > 0) throw new ApiError('deposit_payment_exceeds_rent', { excessMinor });
}

/** Creates a payment or a refund through `saveRecord(transaction, { membership, account })`. */
function createRecord(context, requestMembership, { memberId, input, type }, saveRecord) {
  return withManagerLock(context.pool, requestMembership, (transaction, membership) => {
    const tenant = { spaceId: membership.space.id, memberId };
    const findStored = () => findPayment(transaction, { ...tenant, paymentId: input.id });

    async function create() {
      await changeRentAccount(transaction, context, tenant, (account) =>
        saveRecord(transaction, { membership, account }),
      );
      const params = { paymentId: input.id, amountMinor: input.amountMinor };
      await notifyTenant(transaction, context, { membership, memberId, type, params });
      return findStored();
    }

    return createOnce(transaction, {
      resourceType: 'rent_payment',
      membership,
      input,
      editableFields: ['corrections', 'undoneByMemberId'],
      findStored,
      create,
    });
  });
}

export function createPayment(context, membership, memberId, input) {
  const request = { memberId, input, type: 'rent_payment_recorded' };
  return createRecord(context, membership, request, async (transaction, scope) => {
    if (input.chargeId) assertChargePayable(scope.account, input.chargeId);
    await assertDepositCovers(transaction, scope.account, { payment: input });
    await recordPayment(transaction, scope, input);
  });
}

export function createRefund(context, membership, memberId, input) {
  const request = { memberId, input, type: 'rent_refund_recorded' };
  return createRecord(context, membership, request, (transaction, scope) =>
    recordRefund(transaction, scope, input),
  );
}

async function getPayment(database, paymentKey) {
  const payment = await findPayment(database, paymentKey);
  if (!payment) throw new ApiError('rent_payment_not_found');
  return payment;
}

async function saveCorrection(transaction, { membership, account }, { storedPayment, values }) {
  const previous = getCorrectableValues(storedPayment);
  assertNotInFuture(values.paidDate, account.today);
  if (values.chargeId && values.chargeId !== previous.chargeId) {
    assertChargePayable(account, values.chargeId);
  }
  if (values.amountMinor < getRefundedMinor(account, storedPayment.id)) {
    throw new ApiError('rent_payment_refunded');
  }
  await assertDepositCovers(transaction, account, { payment: values, storedPayment });

  const correctedByMemberId = membership.member.id;
  const correction = { correctedByMemberId, correctedAt: account.now, previous };
  await updatePayment(transaction, storedPayment.id, { values, correction });
  if ([previous.method, values.method].includes('deposit')) {
    await publishTenantEvent(transaction, 'deposit.changed', account);
  }
}

/** A refund is not corrected: it is undone and recorded again. */
export function correctPayment(context, requestMembership, { memberId, paymentId, input }) {
  return withManagerLock(context.pool, requestMembership, async (transaction, membership) => {
    assertSpaceCurrency(membership.space, input);
    const paymentKey = { spaceId: membership.space.id, memberId, paymentId };
    const storedPayment = await getPayment(transaction, paymentKey);
    if (storedPayment.isRefund) throw new ApiError('rent_payment_not_found');
    if (storedPayment.undoneAt) throw new ApiError('rent_payment_undone');
    const values = getCorrectableValues(input);
    if (isDeepStrictEqual(values, getCorrectableValues(storedPayment))) return storedPayment;

    const tenant = { ...paymentKey, tenancyId: storedPayment.tenancyId };
    await changeRentAccount(transaction, context, tenant, (account) =>
      saveCorrection(transaction, { membership, account }, { storedPayment, values }),
    );
    const params = { paymentId, amountMinor: values.amountMinor };
    const type = 'rent_payment_corrected';
    await notifyTenant(transaction, context, { membership, memberId, type, params });
    return getPayment(transaction, paymentKey);
  });
}

/** The caller holds the manager's lock. Undoing an undone payment or refund changes nothing. */
export async function undoStoredPayment(transaction, context, membership, { memberId, paymentId }) {
  const tenant = { spaceId: membership.space.id, memberId };
  const payment = await getPayment(transaction, { ...tenant, paymentId });
  if (payment.undoneAt) return;
  const { tenancyId } = payment;
  await changeRentAccount(transaction, context, { ...tenant, tenancyId }, (account) =>
    reversePayment(transaction, context, { membership, account }, payment),
  );
}

export function undoPayment(context, requestMembership, paymentKey) {
  return withManagerLock(context.pool, requestMembership, (transaction, membership) =>
    undoStoredPayment(transaction, context, membership, paymentKey),
  );
}
