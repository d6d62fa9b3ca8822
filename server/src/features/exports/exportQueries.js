import { iterateRows } from '../../database/iterateRows.js';
import { queryRow, queryRows } from '../../database/queries.js';
import { PAYERS_JSON } from '../expenses/expenseQueries.js';

/**
 * Yields a space's expenses and settlements, oldest first. A settlement has
 * `isSettlement`, no title and no category: its sender is the payer and its receiver has the one share.
 */
export function iterateLedgerEntries(transaction, space) {
  return iterateRows(
    transaction,
    // The JSON is built outside the union, so that it is not sorted and each fetch builds its own.
    `SELECT id, version, date, is_settlement, title, category, note,
       abs(amount_minor) AS amount_minor, amount_minor < 0 AS is_refund,
       CASE WHEN is_settlement
         THEN json_build_array(json_build_object('memberId', from_member, 'paidMinor', amount_minor))
         ELSE ${PAYERS_JSON}
       END AS payers,
       CASE WHEN is_settlement
         THEN json_build_array(json_build_object('memberId', to_member, 'shareMinor', amount_minor))
         ELSE (
           SELECT json_agg(json_build_object('memberId', member_id, 'shareMinor', abs(share_minor)))
           FROM expense_shares WHERE expense_id = expenses.id
         )
       END AS shares
     FROM (
       SELECT id, version, expense_date AS date, false AS is_settlement, sequence_number, title,
         category, note, amount_minor, NULL::uuid AS from_member, NULL::uuid AS to_member
       FROM expenses WHERE space_id = $1 AND NOT is_deleted
       UNION ALL
       SELECT id, 1, settlement_date, true, sequence_number, NULL, NULL, note, amount_minor,
         from_member, to_member
       FROM settlements WHERE space_id = $1 AND deleted_at IS NULL
     ) AS expenses
     ORDER BY date, is_settlement, sequence_number`,
    [space.id],
  );
}

export async function countLedgerEntries(database, spaceId) {
  const { entryCount } = await queryRow(
    database,
    `SELECT (SELECT count(*) FROM expenses WHERE space_id = $1 AND NOT is_deleted)
       + (SELECT count(*) FROM settlements WHERE space_id = $1 AND deleted_at IS NULL) AS entry_count`,
    [spaceId],
  );
  return entryCount;
}

/** Lists the departed members whom an entry of the ledger names. */
export async function listInvolvedDepartedIds(database, spaceId) {
  const members = await queryRows(
    database,
    `SELECT id FROM members
     WHERE space_id = $1 AND left_at IS NOT NULL AND EXISTS (
       SELECT FROM expense_shares WHERE member_id = members.id AND NOT is_deleted
       UNION ALL SELECT FROM expense_payers WHERE member_id = members.id AND NOT is_deleted
       UNION ALL SELECT FROM settlements WHERE from_member = members.id AND deleted_at IS NULL
       UNION ALL SELECT FROM settlements WHERE to_member = members.id AND deleted_at IS NULL
     )`,
    [spaceId],
  );
  return members.map(({ id }) => id);
}
