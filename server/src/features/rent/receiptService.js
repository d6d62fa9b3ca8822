import { MAX_RECEIPTS_PER_CHARGE } from '@hanjip/domain/rentCharges';
import { listEffective } from '@hanjip/domain/rentPayments';
import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import {
  assertSelfOrManager,
  assertSpaceCurrency,
  withManagerLock,
  withSpaceLock,
} from '../../http/permissions.js';
import { notifyManagers } from '../notifications/notificationService.js';
import { withUploadedPhotos } from '../photos/photoUploads.js';
import { listTenancyIds } from '../tenancies/tenancyQueries.js';
import { assertChargeUnpaid, changeChargeAccount, getCharge } from './chargeService.js';
import { findPayment } from './paymentQueries.js';
import { assertNotInFuture, recordPayment } from './paymentRecords.js';
import {
  deleteUnverifiedReceipts,
  findReceipt,
  findReceiptFile,
  insertReceipt,
  listReceipts,
  updateReceiptDecision,
} from './receiptQueries.js';
import { updateRentAccounts } from './rentAccountStore.js';
import { describeCharge, notifyTenant } from './rentEvents.js';

const RESOURCE_TYPE = 'receipt';

const DECISION_NOTIFICATION_TYPES = { verified: 'receipt_verified', rejected: 'receipt_rejected' };

async function addReceipt(transaction, context, { membership, account, charge }, upload) {
  const { amountMinor = charge.outstandingMinor, paidDate = account.today } = upload;
  const { id, filePath, method = 'transfer' } = upload;
  assertChargeUnpaid(charge);
  assertNotInFuture(paidDate, account.today);

  const spaceId = account.space.id;
  await notifyManagers(transaction, context, {
    spaceId,
    actorMemberId: membership.member.id,
    type: 'receipt_submitted',
    params: { ...describeCharge(charge), amountMinor, method },
  });
  const receipt = { id, spaceId, chargeId: charge.id, filePath, amountMinor, paidDate, method };
  return insertReceipt(transaction, { ...receipt, uploadedAt: account.now });
}

async function submitReceipt(transaction, context, { membership, chargeId, input, filePath }) {
  const storedCharge = await getCharge(transaction, context, membership, chargeId);
  const storedReceipts = await listReceipts(transaction, chargeId);

  return createOnce(transaction, {
    resourceType: RESOURCE_TYPE,
    membership,
    input,
    findStored: () => storedReceipts.find((receipt) => receipt.id === input.id),
    create: () => {
      assertChargeUnpaid(storedCharge);
      if (storedReceipts.length >= MAX_RECEIPTS_PER_CHARGE) {
        throw new ApiError('receipt_limit_reached');
      }
      const target = { space: membership.space, charge: storedCharge };
      return changeChargeAccount(transaction, context, target, (account, charge) =>
        addReceipt(transaction, context, { membership, account, charge }, { ...input, filePath }),
      );
    },
  });
}

/** Only a cash payment needs no photo. */
export async function uploadReceipt(context, requestMembership, { chargeId, input, files }) {
  if (files.length === 0 && input.method !== 'cash') {
    throw new ApiError('file_required', { fieldName: 'file' });
  }
  // Checked first, so that no image is decoded for a caller without the permission.
  const charge = await getCharge(context.pool, context, requestMembership, chargeId);
  if (charge.memberId !== requestMembership.member.id) throw new ApiError('receipt_upload_denied');

  const upload = { membership: requestMembership, resourceType: RESOURCE_TYPE, input, files };
  return withUploadedPhotos(context, upload, ([filePath]) =>
    withSpaceLock(context.pool, requestMembership, (transaction, membership) =>
      submitReceipt(transaction, context, { membership, chargeId, input, filePath }),
    ),
  );
}

/** `assertReadable({ memberId, tenancyId })` throws unless the caller may read that account. */
export async function getReceiptPhotoPath(database, receiptKey, assertReadable) {
  const receiptFile = await findReceiptFile(database, receiptKey);
  if (!receiptFile) throw new ApiError('receipt_not_found');
  assertReadable(receiptFile);
  if (!receiptFile.filePath) throw new ApiError('photo_not_found');
  return receiptFile.filePath;
}

export function getReceiptFilePath({ pool }, { space, member }, receiptId) {
  return getReceiptPhotoPath(pool, { spaceId: space.id, receiptId }, ({ memberId }) =>
    assertSelfOrManager(member, memberId),
  );
}

/** Returns the id of the payment that the receipt proves: the one to link, or else a new one. */
function resolvePaymentId(transaction, { membership, account, receipt }, input) {
  if (input.paymentId) {
    const isLinkable = listEffective(account.payments).some(({ id }) => id === input.paymentId);
    if (!isLinkable) throw new ApiError('rent_payment_not_found');
    return input.paymentId;
  }
  const { amountMinor, paidDate, method, chargeId } = { ...receipt, ...input };
  const payment = { amountMinor, paidDate, method, chargeId };
  return recordPayment(transaction, { membership, account }, payment);
}

async function saveDecision(transaction, { membership, account, receipt }, input) {
  const { decision, rejectReason } = input;
  const paymentId =
    decision === 'verified'
      ? await resolvePaymentId(transaction, { membership, account, receipt }, input)
      : null;
  const decider = { decidedBy: membership.member.id, decidedAt: account.now };
  const fields = { decision, rejectReason, paymentId, ...decider };
  return updateReceiptDecision(transaction, receipt.id, fields);
}

async function isRepeatedDecision(transaction, { tenant, receipt }, input) {
  if (receipt.decision !== input.decision) return false;
  if (receipt.decision === 'rejected') return true;
  const payment = await findPayment(transaction, { ...tenant, paymentId: receipt.paymentId });
  const stored = { ...payment, paymentId: payment.id };
  return ['paymentId', 'amountMinor', 'paidDate', 'method'].every(
    (field) => input[field] === undefined || input[field] === stored[field],
  );
}

/** Repeating a decision returns the stored receipt. */
export function decideReceipt(context, requestMembership, receiptId, input) {
  return withManagerLock(context.pool, requestMembership, async (transaction, membership) => {
    const { space } = membership;
    const receipt = await findReceipt(transaction, { spaceId: space.id, receiptId });
    if (!receipt) throw new ApiError('receipt_not_found');
    const charge = await getCharge(transaction, context, membership, receipt.chargeId);
    const tenant = { spaceId: space.id, memberId: charge.memberId };
    if (await isRepeatedDecision(transaction, { tenant, receipt }, input)) return receipt;
    if (receipt.decision !== 'none') throw new ApiError('receipt_already_decided');
    if (receipt.isReplaced) throw new ApiError('receipt_replaced');
    assertSpaceCurrency(space, input);
    // The payment that closed the charge may be this same transfer, so the manager must say which.
    if (!input.paymentId && !input.amountMinor) assertChargeUnpaid(charge);

    const decidedReceipt = await changeChargeAccount(
      transaction,
      context,
      { space, charge },
      (account) => saveDecision(transaction, { membership, account, receipt }, input),
    );
    const { outstandingMinor } = await getCharge(transaction, context, membership, charge.id);
    await notifyTenant(transaction, context, {
      membership,
      memberId: charge.memberId,
      type: DECISION_NOTIFICATION_TYPES[input.decision],
      params: { ...describeCharge(charge), outstandingMinor },
    });
    return decidedReceipt;
  });
}

/** Deletes the members' unverified receipts, whose charges are then pending. Returns their file names. */
export async function eraseUnverifiedReceipts(transaction, { clock }, memberIds) {
  const receipts = await deleteUnverifiedReceipts(transaction, memberIds);
  const tenancyIds = await listTenancyIds(transaction, memberIds);
  await updateRentAccounts(transaction, { tenancyIds, now: clock.now() });
  return receipts.map(({ filePath }) => filePath).filter(Boolean);
}
