import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

const SELECT_PAYMENTS = `
  SELECT rent_payments.id, member_id, tenancy_id, is_refund, amount_minor, paid_date, method, note,
    rent_charge_id AS charge_id, sources, corrections, recorded_by AS recorded_by_member_id,
    recorded_at, undone_by AS undone_by_member_id, undone_at
  FROM rent_payments JOIN tenancies ON tenancies.id = tenancy_id`;

/** Finds a payment or a refund, also an undone one. */
export function findPayment(database, { spaceId, memberId, paymentId }) {
  return queryRow(
    database,
    `${SELECT_PAYMENTS}
     WHERE rent_payments.space_id = $1 AND member_id = $2 AND rent_payments.id = $3`,
    [spaceId, memberId, paymentId],
  );
}

/** Payments and refunds, in the order in which they were recorded. */
export function listTenancyPayments(database, tenancyIds) {
  // PostgreSQL does not carry ANY across a join, and would read every tenancy.
  const sql = `${SELECT_PAYMENTS}
    WHERE tenancy_id = ANY ($1) AND tenancies.id = ANY ($1) ORDER BY payment_order`;
  return queryRows(database, sql, [tenancyIds]);
}

/** Inserts a refund if `payment` has `sources`. Returns the row count: 0 if the id is taken. */
export function insertPayment(transaction, { space, tenancy, now }, payment) {
  return executeStatement(
    transaction,
    `INSERT INTO rent_payments (id, space_id, tenancy_id, is_refund, amount_minor, paid_date, method,
       note, rent_charge_id, sources, recorded_by, recorded_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (id) DO NOTHING`,
    [
      payment.id,
      space.id,
      tenancy.id,
      payment.sources !== undefined,
      payment.amountMinor,
      payment.paidDate,
      payment.method,
      payment.note ?? '',
      payment.chargeId,
      JSON.stringify(payment.sources ?? []),
      payment.recordedByMemberId,
      now,
    ],
  );
}

export function updatePayment(transaction, paymentId, { values, correction }) {
  const { amountMinor, paidDate, method, note, chargeId } = values;
  return executeStatement(
    transaction,
    `UPDATE rent_payments
     SET amount_minor = $2, paid_date = $3, method = $4, note = $5, rent_charge_id = $6,
       corrections = corrections || $7::jsonb
     WHERE id = $1`,
    [paymentId, amountMinor, paidDate, method, note, chargeId, JSON.stringify([correction])],
  );
}

export function markPaymentUndone(transaction, paymentId, { undoneBy, undoneAt }) {
  const sql = 'UPDATE rent_payments SET undone_by = $2, undone_at = $3 WHERE id = $1';
  return executeStatement(transaction, sql, [paymentId, undoneBy, undoneAt]);
}
