import { queryRow, queryRows } from '../../database/queries.js';

const RECEIPT_COLUMNS = `id, rent_charge_id AS charge_id, uploaded_at, decision, reject_reason,
  decided_by AS decided_by_member_id, decided_at`;

export function findReceipt(database, { spaceId, receiptId }) {
  return queryRow(
    database,
    `SELECT ${RECEIPT_COLUMNS} FROM receipts WHERE space_id = $1 AND id = $2`,
    [spaceId, receiptId],
  );
}

/** Returns `{ filePath, memberId }`, where memberId is the charged tenant. */
export function findReceiptFile(database, { spaceId, receiptId }) {
  return queryRow(
    database,
    `SELECT file_path, member_id
     FROM receipts
     JOIN rent_charges ON rent_charges.id = rent_charge_id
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

/** Returns undefined if the id is taken. */
export function insertReceipt(transaction, { id, spaceId, chargeId, filePath, uploadedAt }) {
  return queryRow(
    transaction,
    `INSERT INTO receipts (id, space_id, rent_charge_id, file_path, uploaded_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${RECEIPT_COLUMNS}`,
    [id, spaceId, chargeId, filePath, uploadedAt],
  );
}

/** A field that is omitted becomes NULL. */
export function updateReceiptDecision(transaction, receiptId, fields) {
  const { decision, rejectReason, decidedBy, decidedAt } = fields;
  return queryRow(
    transaction,
    `UPDATE receipts SET decision = $2, reject_reason = $3, decided_by = $4, decided_at = $5
     WHERE id = $1
     RETURNING ${RECEIPT_COLUMNS}`,
    [receiptId, decision, rejectReason, decidedBy, decidedAt],
  );
}

/** Returns the file paths of the deleted receipts. */
export async function deleteUnverifiedReceipts(transaction, memberIds) {
  const receipts = await queryRows(
    transaction,
    `DELETE FROM receipts
     USING rent_charges
     WHERE rent_charges.id = rent_charge_id AND member_id = ANY ($1) AND decision <> 'verified'
     RETURNING file_path`,
    [memberIds],
  );
  return receipts.map((receipt) => receipt.filePath);
}
