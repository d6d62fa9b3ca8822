import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

/** The receipt of the row `rent_charges` that awaits review, or else its newest. */
const LATEST_RECEIPT = `(
  SELECT json_build_object(
    'id', id, 'decision', decision, 'rejectReason', reject_reason, 'isReplaced', is_replaced,
    'amountMinor', amount_minor, 'paidDate', paid_date, 'method', method,
    'hasPhoto', file_path IS NOT NULL
  )
  FROM receipts
  WHERE rent_charge_id = rent_charges.id
  ORDER BY decision = 'none' AND NOT is_replaced DESC, upload_order DESC
  LIMIT 1
)`;

/** $1 is the current instant. */
const SELECT_CHARGES = `
  SELECT rent_charges.id, member_id, tenancy_id, period, lines, amount_minor, due_date, status,
    paid_minor, outstanding_minor, paid_date, allocations,
    is_charge_overdue(status, due_date, ($1::timestamptz AT TIME ZONE time_zone)::date) AS is_overdue,
    decided_by AS decided_by_member_id, decided_at, is_duplicate, ${LATEST_RECEIPT} AS latest_receipt
  FROM rent_charges JOIN spaces ON spaces.id = space_id`;

export function findStoredCharge(database, { spaceId, chargeId, now }) {
  const sql = `${SELECT_CHARGES} WHERE space_id = $2 AND rent_charges.id = $3`;
  return queryRow(database, sql, [now, spaceId, chargeId]);
}

/**
 * Newest period first. `cursor` is the [period, id] of the previous page's last charge. The list
 * of one period has at most one charge per member.
 */
export function listCharges(database, { spaceId, now, filters, limit }) {
  const { period = null, memberId = null, isUnpaid = false, cursor = [null, null] } = filters;
  return queryRows(
    database,
    `${SELECT_CHARGES}
     WHERE space_id = $2
       AND ($3::text IS NULL OR period = $3 AND NOT is_duplicate)
       AND ($4::uuid IS NULL OR member_id = $4)
       AND (NOT $5 OR is_charge_unpaid(status))
       AND ($6::text IS NULL OR (period, rent_charges.id) < ($6, $7::uuid))
     ORDER BY period DESC, rent_charges.id DESC
     LIMIT $8`,
    [now, spaceId, period, memberId, isUnpaid, ...cursor, limit],
  );
}

/** One per tenancy and period, oldest first. `memberIds` are the tenancies' members. */
export function listTenancyCharges(database, { tenancyIds, memberIds, now }) {
  return queryRows(
    database,
    `${SELECT_CHARGES}
     WHERE member_id = ANY ($2) AND tenancy_id = ANY ($3) AND NOT is_duplicate
     ORDER BY period`,
    [now, memberIds, tenancyIds],
  );
}

export function listPeriodCharges(database, { spaceId, firstPeriod, lastPeriod, now }) {
  return queryRows(
    database,
    `${SELECT_CHARGES} WHERE space_id = $2 AND period BETWEEN $3 AND $4 AND NOT is_duplicate`,
    [now, spaceId, firstPeriod, lastPeriod],
  );
}

/** Inserts a charge that nothing has paid yet, unless its id is taken. */
export function insertCharge(transaction, { space, tenancy }, charge) {
  const { id, period, lines, amountMinor, dueDate } = charge;
  return executeStatement(
    transaction,
    `INSERT INTO rent_charges (id, space_id, tenancy_id, member_id, period, lines, amount_minor,
       outstanding_minor, due_date)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $7, $8)
     ON CONFLICT (id) DO NOTHING`,
    [
      id,
      space.id,
      tenancy.id,
      tenancy.memberId,
      period,
      JSON.stringify(lines),
      amountMinor,
      dueDate,
    ],
  );
}

/** A period that the terms voided under an earlier tenancy moves to the charge's tenancy. */
export function upsertCharges(transaction, charges) {
  return executeStatement(
    transaction,
    `INSERT INTO rent_charges (space_id, tenancy_id, member_id, period, lines, amount_minor, due_date,
       status, paid_minor, outstanding_minor, paid_date, allocations, decided_by, decided_at)
     SELECT * FROM json_to_recordset($1) AS input (
       "spaceId" uuid, "tenancyId" uuid, "memberId" uuid, period text, lines jsonb,
       "amountMinor" bigint, "dueDate" date, status text, "paidMinor" bigint,
       "outstandingMinor" bigint, "paidDate" date, allocations jsonb, "decidedByMemberId" uuid,
       "decidedAt" timestamptz
     )
     ON CONFLICT (member_id, period) WHERE NOT is_duplicate DO UPDATE SET
       tenancy_id = excluded.tenancy_id, lines = excluded.lines,
       amount_minor = excluded.amount_minor, due_date = excluded.due_date, status = excluded.status,
       paid_minor = excluded.paid_minor, outstanding_minor = excluded.outstanding_minor,
       paid_date = excluded.paid_date, allocations = excluded.allocations,
       decided_by = excluded.decided_by, decided_at = excluded.decided_at`,
    [JSON.stringify(charges)],
  );
}

/** Frees the period of a charge for another. One that was already voided keeps its decision. */
export function markChargeDuplicate(transaction, chargeId, { decidedBy, decidedAt }) {
  return executeStatement(
    transaction,
    `UPDATE rent_charges
     SET status = 'voided', is_duplicate = true, allocations = '[]', paid_minor = 0,
       outstanding_minor = 0, paid_date = NULL,
       decided_at = CASE WHEN status = 'voided' THEN decided_at ELSE $3 END,
       decided_by = CASE WHEN status = 'voided' THEN decided_by ELSE $2 END
     WHERE id = $1`,
    [chargeId, decidedBy, decidedAt],
  );
}
