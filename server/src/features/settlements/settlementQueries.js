import { executeStatement, queryRow } from '../../database/queries.js';
import { queryPage } from '../../database/queryPage.js';

const SETTLEMENT_COLUMNS = `
  id, space_id, sequence_number, from_member AS from_member_id, to_member AS to_member_id,
  amount_minor, settlement_date, note, transfer_id, settled_at,
  recorded_by AS recorded_by_member_id, deleted_at`;

export function findSettlement(database, spaceId, settlementId) {
  return queryRow(
    database,
    `SELECT ${SETTLEMENT_COLUMNS} FROM settlements WHERE space_id = $1 AND id = $2`,
    [spaceId, settlementId],
  );
}

export function findTransferSettlement(database, spaceId, transferId) {
  return queryRow(
    database,
    `SELECT ${SETTLEMENT_COLUMNS} FROM settlements
     WHERE space_id = $1 AND transfer_id = $2 AND deleted_at IS NULL`,
    [spaceId, transferId],
  );
}

/** Latest date first. `cursor` is the `[settlementDate, sequenceNumber]` to continue after. */
export function listSettlements(pool, spaceId, { cursor = ['infinity', 0], limit }) {
  return queryPage(
    pool,
    `SELECT ${SETTLEMENT_COLUMNS} FROM settlements
     WHERE space_id = $1 AND deleted_at IS NULL AND (settlement_date, sequence_number) < ($2, $3)
     ORDER BY settlement_date DESC, sequence_number DESC
     LIMIT $4`,
    [spaceId, ...cursor, limit],
  );
}

/** Returns the stored settlement, or undefined if its id is taken. */
export function insertSettlement(transaction, settlement) {
  return queryRow(
    transaction,
    `INSERT INTO settlements (
       id, space_id, from_member, to_member, amount_minor, transfer_id, settled_at, recorded_by,
       settlement_date, note
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${SETTLEMENT_COLUMNS}`,
    [
      settlement.id,
      settlement.spaceId,
      settlement.fromMemberId,
      settlement.toMemberId,
      settlement.amountMinor,
      settlement.transferId,
      settlement.settledAt,
      settlement.recordedByMemberId,
      settlement.settlementDate,
      settlement.note,
    ],
  );
}

export function markSettlementDeleted(transaction, settlementId, deletedAt) {
  return executeStatement(transaction, 'UPDATE settlements SET deleted_at = $2 WHERE id = $1', [
    settlementId,
    deletedAt,
  ]);
}
