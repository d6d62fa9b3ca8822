import { queryRow, queryRows } from '../../database/queries.js';

/** Returns the current members' balances in member order. A departed member's net is always 0. */
export function listBalances(database, spaceId) {
  return queryRows(
    database,
    `SELECT member_id, net_minor, paid_minor, share_minor, sent_minor, received_minor
     FROM members JOIN member_balances ON member_id = members.id
     WHERE members.space_id = $1 AND left_at IS NULL
     ORDER BY member_order`,
    [spaceId],
  );
}

export async function getNetMinor(database, memberId) {
  const { netMinor } = await queryRow(
    database,
    'SELECT net_minor FROM member_balances WHERE member_id = $1',
    [memberId],
  );
  return netMinor;
}
