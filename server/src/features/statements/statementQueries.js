import { queryRow, queryRows } from '../../database/queries.js';

/**
 * Numbers the ledger entries of a member from 1, by date and then by time of entry, and sums them
 * into a running net. Returns the totals of the whole ledger and up to `limit` `lines`, newest first,
 * from one snapshot. `earlierEntryCount` is the number of the last entry that left the net at 0:
 * the lines follow it, or with `isEarlier` go up to it.
 *
 * A FULL JOIN is never a nested loop, so the time stays linear whatever the planner estimates.
 */
export function readStatement(database, { spaceId, memberId, isEarlier, beforeNumber, limit }) {
  return queryRow(
    database,
    `WITH entries AS (
       SELECT 'expense' AS type, id, expense_date AS date, created_at AS entered_at, sequence_number,
         COALESCE(paid_minor, 0) - COALESCE(share_minor, 0) AS change_minor
       FROM (SELECT * FROM expenses WHERE space_id = $1 AND NOT is_deleted) AS expenses
       FULL JOIN (
         SELECT expense_id, paid_minor FROM expense_payers WHERE member_id = $2 AND NOT is_deleted
       ) AS payers ON payers.expense_id = id
       FULL JOIN (
         SELECT expense_id, share_minor FROM expense_shares WHERE member_id = $2 AND NOT is_deleted
       ) AS shares ON shares.expense_id = id
       WHERE num_nonnulls(paid_minor, share_minor) > 0
       UNION ALL
       SELECT 'settlement', id, settlement_date, settled_at, sequence_number,
         CASE from_member WHEN $2 THEN amount_minor ELSE -amount_minor END
       FROM settlements WHERE space_id = $1 AND $2 IN (from_member, to_member) AND deleted_at IS NULL
     ), lines AS (
       SELECT type, id, date, change_minor, row_number() OVER ledger AS entry_number,
         (sum(change_minor) OVER ledger)::bigint AS net_minor
       FROM entries
       WINDOW ledger AS (ORDER BY date, entered_at, type, sequence_number ROWS UNBOUNDED PRECEDING)
     ), totals AS (
       SELECT COALESCE(sum(change_minor), 0)::bigint AS net_minor,
         max(date) FILTER (WHERE net_minor = 0) AS last_settled_date,
         COALESCE(max(entry_number) FILTER (WHERE net_minor = 0), 0) AS earlier_entry_count,
         count(*) AS entry_count
       FROM lines
     )
     SELECT net_minor, last_settled_date, earlier_entry_count, to_json(ARRAY(
       SELECT json_build_object(
         'type', type, 'id', id, 'date', date, 'entryNumber', entry_number,
         'changeMinor', change_minor, 'netMinor', net_minor
       )
       FROM lines
       WHERE entry_number > last_number - $5 AND entry_number <= last_number
         AND ($3 OR entry_number > earlier_entry_count)
       ORDER BY entry_number DESC
     )) AS lines
     FROM totals,
       LEAST($4::bigint - 1, CASE WHEN $3 THEN earlier_entry_count ELSE entry_count END) AS last_number`,
    [spaceId, memberId, isEarlier, beforeNumber, limit],
  );
}

/** Returns what explains the part of `memberId` in each expense. A refund's amounts are positive. */
export function listExpenseDetails(database, memberId, expenseIds) {
  return queryRows(
    database,
    `SELECT id, title, category, split_mode, payer_member_id, abs(amount_minor) AS amount_minor,
       amount_minor < 0 AS is_refund, COALESCE(abs(paid_minor), 0) AS paid_minor,
       COALESCE(abs(share_minor), 0) AS share_minor, weight,
       CASE WHEN weight IS NOT NULL THEN
         (SELECT sum(weight) FROM expense_shares WHERE expense_id = expenses.id)
       END AS total_weight
     FROM expenses
     LEFT JOIN expense_payers AS payer ON (payer.expense_id, payer.member_id) = (id, $1)
     LEFT JOIN expense_shares AS share ON (share.expense_id, share.member_id) = (id, $1)
     WHERE id = ANY ($2)`,
    [memberId, expenseIds],
  );
}

export function listSettlementDetails(database, settlementIds) {
  return queryRows(
    database,
    `SELECT id, amount_minor, from_member AS from_member_id, to_member AS to_member_id, note
     FROM settlements WHERE id = ANY ($1)`,
    [settlementIds],
  );
}
