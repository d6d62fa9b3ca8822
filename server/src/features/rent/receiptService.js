import { MAX_RECEIPTS_PER_CHARGE } from '@hanjip/domain/rentCharges';
import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import { assertSelfOrManager, withManagerLock, withSpaceLock } from '../../http/permissions.js';
import { listManagers } from '../members/memberQueries.js';
import { withStoredPhotos } from '../photos/photoStorage.js';
import { notifyOfCharge, publishChargeChanges } from './chargeEvents.js';
import { updateChargeStatus } from './chargeQueries.js';
import { assertChargeUnpaid, closeCharge, getCharge } from './chargeService.js';
import {
  findReceipt,
  findReceiptFile,
  insertReceipt,
  listReceipts,
  updateReceiptDecision,
} from './receiptQueries.js';

const DECISION_NOTIFICATION_TYPES = { verified: 'receipt_verified', rejected: 'receipt_rejected' };

/** The new receipt supersedes one that awaits review, which stays in the charge's history. */
async function submitReceipt(transaction, context, { membership, chargeId, input, filePath }) {
  const { id } = input;
  const spaceId = membership.space.id;
  const charge = await getCharge(transaction, context, membership, chargeId);
  const storedReceipts = await listReceipts(transaction, chargeId);

  return createOnce(transaction, {
    resourceType: 'receipt',
    membership,
    input,

    findStored: () => storedReceipts.find((receipt) => receipt.id === id),
    create: async () => {
      assertChargeUnpaid(charge);
      if (storedReceipts.length >= MAX_RECEIPTS_PER_CHARGE) {
        throw new ApiError('receipt_limit_reached');
      }
      const uploadedAt = context.clock.now();
      const receipt = await insertReceipt(transaction, {
        id,
        spaceId,
        chargeId,
        filePath,
        uploadedAt,
      });
      if (!receipt) return undefined;

      await updateChargeStatus(transaction, chargeId, { status: 'submitted' });
      await publishChargeChanges(transaction, [{ spaceId, memberId: charge.memberId }]);
      const managers = await listManagers(transaction, spaceId);
      await notifyOfCharge(transaction, context, {
        membership,
        recipientIds: managers.map((manager) => manager.id),
        type: 'receipt_submitted',
        charge,
      });
      return receipt;
    },
  });
}

export async function uploadReceipt(context, membership, { chargeId, input, files }) {
  // Checked first, so that no image is decoded for a caller without the permission.
  const charge = await getCharge(context.pool, context, membership, chargeId);
  if (charge.memberId !== membership.member.id) throw new ApiError('receipt_upload_denied');

  return withStoredPhotos(context, files, ([filePath]) =>
    withSpaceLock(context.pool, membership, (transaction, lockedMembership) =>
      submitReceipt(transaction, context, {
        membership: lockedMembership,
        chargeId,
        input,
        filePath,
      }),
    ),
  );
}

export async function getReceiptFilePath({ pool }, { space, member }, receiptId) {
  const receiptFile = await findReceiptFile(pool, { spaceId: space.id, receiptId });
  if (!receiptFile) throw new ApiError('receipt_not_found');
  assertSelfOrManager(member, receiptFile.memberId);
  return receiptFile.filePath;
}

/** Repeating a decision returns the stored receipt. Only a charge's latest receipt is decided. */
export function decideReceipt(context, membership, receiptId, input) {
  return withManagerLock(context.pool, membership, async (transaction, { space, member }) => {
    const receipt = await findReceipt(transaction, { spaceId: space.id, receiptId });
    if (!receipt) throw new ApiError('receipt_not_found');
    if (receipt.decision === input.decision) return receipt;
    if (receipt.decision !== 'none') throw new ApiError('receipt_already_decided');

    const charge = await getCharge(transaction, context, membership, receipt.chargeId);
    if (charge.latestReceipt.id !== receipt.id) throw new ApiError('receipt_replaced');
    assertChargeUnpaid(charge);

    if (input.decision === 'verified') {
      await closeCharge(transaction, context, { membership, charge, status: 'paid' });
    } else {
      await updateChargeStatus(transaction, charge.id, { status: 'rejected' });
    }
    await publishChargeChanges(transaction, [{ spaceId: space.id, memberId: charge.memberId }]);
    await notifyOfCharge(transaction, context, {
      membership,
      recipientIds: [charge.memberId],
      type: DECISION_NOTIFICATION_TYPES[input.decision],
      charge,
    });
    return updateReceiptDecision(transaction, receipt.id, {
      ...input,
      decidedBy: member.id,
      decidedAt: context.clock.now(),
    });
  });
}
