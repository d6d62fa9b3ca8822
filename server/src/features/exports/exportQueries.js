import { mapInBatches } from '../../csv/batches.js';
import { queryRows } from '../../database/queries.js';
import { PAYERS_JSON } from '../expenses/expenseQueries.js';

/**
 * Lists a space's expenses and settlements, oldest first, from one snapshot. A settlement has
 * `isSettlement`, no title and no category: its sender is the payer and its receiver has the one share.
 */
export async function listLedgerEntries(database, space) {
  const rows = await queryRows(
    database,
    `SELECT id, version, expense_date AS date, false AS is_settlement, sequence_number, title, category, note,
       abs(amount_minor) AS amount_minor, amount_minor < 0 AS is_refund,
       ${PAYERS_JSON}::text AS payers,
       (SELECT json_agg(json_build_object('memberId', member_id, 'shareMinor', abs(share_minor)))
        FROM expense_shares WHERE expense_id = expenses.id)::text AS shares
     FROM expenses WHERE space_id = $1 AND NOT is_deleted
     UNION ALL
     SELECT id, 1, settlement_date, true, sequence_number, NULL, NULL, note,
       amount_minor, false,
       json_build_array(json_build_object('memberId', from_member, 'paidMinor', amount_minor))::text,
       json_build_array(json_build_object('memberId', to_member, 'shareMinor', amount_minor))::text
     FROM settlements WHERE space_id = $1 AND deleted_at IS NULL
     ORDER BY date, is_settlement, sequence_number`,
    [space.id],
  );
  // pg would parse a json column as it arrives, megabytes at a time, and delay other requests.
  return mapInBatches(rows, (row) => ({
    ...row,
    payers: JSON.parse(row.payers),
    shares: JSON.parse(row.shares),
  }));
}
