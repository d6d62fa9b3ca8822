import { executeStatement, queryRow } from '../../database/queries.js';

/**
 * Returns the stored plan, with its unsettled `transfers` and its `settledTransfers`. A transfer
 * has the receiver's bank details only if `viewerMemberId` is its sender.
 */
export function findPlan(database, spaceId, viewerMemberId) {
  return queryRow(
    database,
    `WITH planned AS (
       SELECT
         transfer_order,
         json_build_object(
           'id', transfer.id,
           'index', transfer_order,
           'fromMemberId', from_member,
           'toMemberId', to_member,
           'amountMinor', amount_minor,
           'receiverBankDetails', bank_details
         ) AS transfer,
         EXISTS (
           SELECT FROM settlements
           WHERE space_id = $1 AND transfer_id = transfer.id AND deleted_at IS NULL
         ) AS is_settled
       FROM settlement_transfers AS transfer
       LEFT JOIN member_bank_details ON member_id = to_member AND from_member = $2
       WHERE space_id = $1
     )
     SELECT
       id,
       is_minimal,
       to_json(ARRAY(SELECT transfer FROM planned WHERE NOT is_settled ORDER BY transfer_order))
         AS transfers,
       to_json(ARRAY(SELECT transfer FROM planned WHERE is_settled ORDER BY transfer_order))
         AS settled_transfers
     FROM settlement_plans WHERE space_id = $1`,
    [spaceId, viewerMemberId],
  );
}

export async function replacePlan(transaction, spaceId, { transfers, isMinimal }) {
  await executeStatement(transaction, 'DELETE FROM settlement_plans WHERE space_id = $1', [
    spaceId,
  ]);
  await executeStatement(
    transaction,
    'INSERT INTO settlement_plans (space_id, is_minimal) VALUES ($1, $2)',
    [spaceId, isMinimal],
  );
  await executeStatement(
    transaction,
    `INSERT INTO settlement_transfers (
       id, space_id, transfer_order, from_member, to_member, amount_minor
     )
     SELECT id, $1, index, "fromMemberId", "toMemberId", "amountMinor"
     FROM json_to_recordset($2)
       AS transfer (
         id uuid, index integer, "fromMemberId" uuid, "toMemberId" uuid, "amountMinor" bigint
       )`,
    [spaceId, JSON.stringify(transfers.map((transfer, index) => ({ ...transfer, index })))],
  );
}
