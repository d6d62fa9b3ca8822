import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

/** $1 is the space id and $2 is today's date in that space. */
const SELECT_CHARGES = `
  SELECT rent_charges.id, member_id, period, amount_minor, due_date, status,
    is_charge_overdue(status, due_date, $2) AS is_overdue,
    decided_by AS decided_by_member_id, decided_at, is_duplicate,
    (
      SELECT json_build_object('id', id, 'decision', decision, 'rejectReason', reject_reason)
      FROM receipts
      WHERE rent_charge_id = rent_charges.id
      ORDER BY upload_order DESC
      LIMIT 1
    ) AS latest_receipt
  FROM rent_charges
  WHERE rent_charges.space_id = $1`;

export function findCharge(database, { spaceId, today, chargeId }) {
  return queryRow(database, `${SELECT_CHARGES} AND rent_charges.id = $3`, [
    spaceId,
    today,
    chargeId,
  ]);
}

/**
 * Newest period first. `cursor` is the [period, id] of the previous page's last charge. The list
 * of one period has at most one charge per member.
 */
export function listCharges(database, { spaceId, today, filters, limit }) {
  const { period = null, memberId = null, isUnpaid = false, cursor = [null, null] } = filters;
  return queryRows(
    database,
    `${SELECT_CHARGES}
       AND ($3::text IS NULL OR period = $3 AND NOT is_duplicate)
       AND ($4::uuid IS NULL OR member_id = $4)
       AND (NOT $5 OR is_charge_unpaid(status))
       AND ($6::text IS NULL OR (period, rent_charges.id) < ($6, $7::uuid))
     ORDER BY period DESC, rent_charges.id DESC
     LIMIT $8`,
    [spaceId, today, period, memberId, isUnpaid, ...cursor, limit],
  );
}

/** The member's charges, under any tenancy, for the period of `date` and later ones. */
export function listChargesFromDate(database, { memberId, date }) {
  return queryRows(
    database,
    `SELECT period, amount_minor, due_date, status FROM rent_charges
     WHERE member_id = $1 AND NOT is_duplicate AND period >= get_period($2)`,
    [memberId, date],
  );
}

/** Returns `{ memberId, unpaidMinor, chargeCount }` for each of the members who has unpaid rent. */
export function listUnpaidRent(database, memberIds) {
  return queryRows(
    database,
    `SELECT member_id, SUM(amount_minor)::bigint AS unpaid_minor, COUNT(*) AS charge_count
     FROM rent_charges
     WHERE member_id = ANY ($1) AND is_charge_unpaid(status)
     GROUP BY member_id`,
    [memberIds],
  );
}

/** Returns the number of rows inserted: 0 if the id is taken. */
export function insertCharge(transaction, { spaceId, tenancy, charge }) {
  return executeStatement(
    transaction,
    `INSERT INTO rent_charges (id, space_id, tenancy_id, member_id, period, amount_minor, due_date)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO NOTHING`,
    [
      charge.id,
      spaceId,
      tenancy.id,
      tenancy.memberId,
      charge.period,
      charge.amountMinor,
      charge.dueDate,
    ],
  );
}

/** Stores a result of reviseCharges. A period voided under an earlier tenancy moves to `tenancy`. */
export function upsertRevisedCharge(transaction, { spaceId, tenancy, charge, now }) {
  const decidedAt = charge.status === 'voided' ? now : null;
  return executeStatement(
    transaction,
    `INSERT INTO rent_charges (space_id, tenancy_id, member_id, period, amount_minor, due_date,
       status, decided_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (member_id, period) WHERE NOT is_duplicate DO UPDATE SET
       tenancy_id = excluded.tenancy_id,
       amount_minor = excluded.amount_minor, due_date = excluded.due_date,
       status = excluded.status, decided_by = NULL, decided_at = excluded.decided_at`,
    [
      spaceId,
      tenancy.id,
      tenancy.memberId,
      charge.period,
      charge.amountMinor,
      charge.dueDate,
      charge.status,
      decidedAt,
    ],
  );
}

export function updateChargeAmountAndDueDate(transaction, chargeId, { amountMinor, dueDate }) {
  return executeStatement(
    transaction,
    'UPDATE rent_charges SET amount_minor = $2, due_date = $3 WHERE id = $1',
    [chargeId, amountMinor, dueDate],
  );
}

/** `decidedBy` and `decidedAt` belong to the statuses paid and voided; omit them for the others. */
export function updateChargeStatus(transaction, chargeId, { status, decidedBy, decidedAt }) {
  return executeStatement(
    transaction,
    'UPDATE rent_charges SET status = $2, decided_by = $3, decided_at = $4 WHERE id = $1',
    [chargeId, status, decidedBy, decidedAt],
  );
}

/** Call after deleting the members' unverified receipts. Returns `{ spaceId, memberId }` per charge. */
export function resetChargesToPending(transaction, memberIds) {
  return queryRows(
    transaction,
    `UPDATE rent_charges SET status = 'pending'
     WHERE member_id = ANY ($1) AND status IN ('submitted', 'rejected')
     RETURNING space_id, member_id`,
    [memberIds],
  );
}
