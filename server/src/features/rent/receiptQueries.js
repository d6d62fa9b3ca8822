import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

const RECEIPT_COLUMNS = `id, rent_charge_id AS charge_id, uploaded_at, amount_minor, paid_date,
  method, file_path IS NOT NULL AS has_photo, is_replaced, decision, reject_reason,
  rent_payment_id AS payment_id, decided_by AS decided_by_member_id, decided_at`;

export function findReceipt(database, { spaceId, receiptId }) {
  return queryRow(
    database,
    `SELECT ${RECEIPT_COLUMNS} FROM receipts WHERE space_id = $1 AND id = $2`,
    [spaceId, receiptId],
  );
}

/** Returns the receipt's `filePath`, which may be null, and its charge's `memberId` and `tenancyId`. */
export function findReceiptFile(database, { spaceId, receiptId }) {
  return queryRow(
    database,
    `SELECT file_path, member_id, tenancy_id
     FROM receipts JOIN rent_charges ON rent_charges.id = rent_charge_id
     WHERE receipts.space_id = $1 AND receipts.id = $2`,
    [spaceId, receiptId],
  );
}

/** Newest first. */
export function listReceipts(database, chargeId) {
  return queryRows(
    database,
    `SELECT ${RECEIPT_COLUMNS} FROM receipts WHERE rent_charge_id = $1 ORDER BY upload_order DESC`,
    [chargeId],
  );
}

/** Oldest first. */
export function listReceiptsOfCharges(database, chargeIds) {
  return queryRows(
    database,
    `SELECT ${RECEIPT_COLUMNS} FROM receipts WHERE rent_charge_id = ANY ($1) ORDER BY upload_order`,
    [chargeIds],
  );
}

/** The receipt replaces those of its charge that await review. Returns undefined if the id is taken. */
export function insertReceipt(transaction, receipt) {
  const { id, spaceId, chargeId, filePath, uploadedAt, amountMinor, paidDate, method } = receipt;
  return queryRow(
    transaction,
    `WITH replaced_receipts AS (
       UPDATE receipts SET is_replaced = true WHERE rent_charge_id = $3 AND decision = 'none'
     )
     INSERT INTO receipts
       (id, space_id, rent_charge_id, file_path, uploaded_at, amount_minor, paid_date, method)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${RECEIPT_COLUMNS}`,
    [id, spaceId, chargeId, filePath, uploadedAt, amountMinor, paidDate, method],
  );
}

export function updateReceiptDecision(transaction, receiptId, fields) {
  const { decision, rejectReason, paymentId, decidedBy, decidedAt } = fields;
  return queryRow(
    transaction,
    `UPDATE receipts
     SET decision = $2, reject_reason = $3, rent_payment_id = $4, decided_by = $5, decided_at = $6
     WHERE id = $1
     RETURNING ${RECEIPT_COLUMNS}`,
    [receiptId, decision, rejectReason, paymentId, decidedBy, decidedAt],
  );
}

export function reopenReceipts(transaction, paymentId) {
  return executeStatement(
    transaction,
    `UPDATE receipts
     SET decision = 'none', rent_payment_id = NULL, decided_by = NULL, decided_at = NULL
     WHERE rent_payment_id = $1`,
    [paymentId],
  );
}

/** Returns `{ filePath }` for each deleted receipt. */
export function deleteUnverifiedReceipts(transaction, memberIds) {
  return queryRows(
    transaction,
    `DELETE FROM receipts USING rent_charges
     WHERE rent_charges.id = rent_charge_id AND member_id = ANY ($1) AND decision <> 'verified'
     RETURNING file_path`,
    [memberIds],
  );
}
