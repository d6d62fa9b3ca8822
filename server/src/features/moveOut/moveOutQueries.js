import { queryRow, queryRows } from '../../database/queries.js';

export function findMoveOutTerms(database, memberId) {
  return queryRow(
    database,
    `SELECT end_date, (SELECT net_minor FROM member_balances WHERE member_id = $1) AS net_minor
     FROM tenancies WHERE member_id = $1 AND is_current`,
    [memberId],
  );
}

export function listUnpaidCharges(database, { memberId, today }) {
  return queryRows(
    database,
    `SELECT id, period, amount_minor, due_date, status,
            is_charge_overdue(status, due_date, $2) AS is_overdue
     FROM rent_charges
     WHERE member_id = $1 AND is_charge_unpaid(status)
     ORDER BY period`,
    [memberId, today],
  );
}
