import { executeStatement } from '../../database/queries.js';

// Unlike the net, these do not return to their earlier values when a new debt is settled.
const BALANCE_TOTALS = 'ARRAY[paid_minor, share_minor, sent_minor, received_minor]';

/** Whether the row `members`, with its row of member_balances, has archived its space. */
export const IS_ARCHIVED = `EXISTS (
  SELECT FROM member_archives AS archive
  WHERE archive.member_id = members.id AND archive.joined_at = members.joined_at
    AND archive.balance_totals = ${BALANCE_TOTALS}
)`;

export function upsertArchive(transaction, memberId) {
  return executeStatement(
    transaction,
    `INSERT INTO member_archives (member_id, joined_at, balance_totals)
     SELECT member_id, joined_at, ${BALANCE_TOTALS}
     FROM members JOIN member_balances ON member_id = members.id
     WHERE members.id = $1
     ON CONFLICT (member_id) DO UPDATE
     SET joined_at = excluded.joined_at, balance_totals = excluded.balance_totals`,
    [memberId],
  );
}

export function deleteArchive(transaction, memberId) {
  const sql = 'DELETE FROM member_archives WHERE member_id = $1';
  return executeStatement(transaction, sql, [memberId]);
}
