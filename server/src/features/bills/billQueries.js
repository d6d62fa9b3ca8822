import { executeStatement, queryRow, queryRows } from '../../database/queries.js';
import { lockSpacesWhere } from '../../jobs/lockSpacesWhere.js';

const SELECT_BILLS = `
  SELECT bill.id, bill.space_id, bill.title, bill.category, bill.amount_minor,
    bill.payer_member_id, bill.split_mode, bill.due_day, bill.end_period, bill.next_due_date,
    bill.version, bill.created_by_member_id, bill.stopped_at,
    EXISTS (SELECT FROM paused_bills WHERE bill_id = bill.id) AS is_paused,
    (
      SELECT json_agg(
        json_build_object(
          'memberId', member_id, 'basisPoints', basis_points, 'shareMinor', share_minor
        )
        ORDER BY member_order
      )
      FROM recurring_bill_participants JOIN members ON members.id = member_id
      WHERE bill_id = bill.id
    ) AS participants,
    (
      SELECT COALESCE(
        json_agg(json_build_object('period', period, 'dueDate', due_date) ORDER BY period), '[]'
      )
      FROM bill_occurrences WHERE bill_id = bill.id AND status = 'awaiting_amount'
    ) AS amount_requests,
    (SELECT max(period) FROM bill_occurrences WHERE bill_id = bill.id) AS last_period,
    (
      SELECT expenses.amount_minor FROM bill_occurrences JOIN expenses ON expenses.id = expense_id
      WHERE bill_id = bill.id AND expenses.deleted_at IS NULL
      ORDER BY period DESC LIMIT 1
    ) AS last_amount_minor
  FROM recurring_bills bill`;

/** Whether the row `bill` of the row `spaces` is due at the instant $1. */
const IS_BILL_DUE = 'bill.next_due_date <= ($1::timestamptz AT TIME ZONE spaces.time_zone)::date';

/** Also finds a stopped bill. */
export function findBill(database, spaceId, billId) {
  const sql = `${SELECT_BILLS} WHERE bill.space_id = $1 AND bill.id = $2`;
  return queryRow(database, sql, [spaceId, billId]);
}

/** Returns the bills that are not stopped: the next one due first, ended ones last. */
export function listBills(database, spaceId) {
  return queryRows(
    database,
    `${SELECT_BILLS} WHERE bill.space_id = $1 AND bill.stopped_at IS NULL
     ORDER BY bill.next_due_date NULLS LAST, bill.title, bill.id`,
    [spaceId],
  );
}

export async function countBills(database, spaceId) {
  const { billCount } = await queryRow(
    database,
    'SELECT count(*) AS bill_count FROM recurring_bills WHERE space_id = $1 AND stopped_at IS NULL',
    [spaceId],
  );
  return billCount;
}

export function lockSpacesWithDueBills(transaction, batch) {
  const hasDueBill = `EXISTS (
    SELECT FROM recurring_bills bill WHERE bill.space_id = spaces.id AND ${IS_BILL_DUE}
  )`;
  return lockSpacesWhere(transaction, hasDueBill, batch);
}

export function listDueBills(database, { spaceIds, now }) {
  return queryRows(
    database,
    `${SELECT_BILLS} JOIN spaces ON spaces.id = bill.space_id
     WHERE bill.space_id = ANY ($2) AND ${IS_BILL_DUE}`,
    [now, spaceIds],
  );
}

function insertParticipants(transaction, { id, spaceId, splitMode, participants }) {
  return executeStatement(
    transaction,
    `INSERT INTO recurring_bill_participants (bill_id, space_id, member_id, basis_points, share_minor)
     SELECT $1, $2, "memberId",
       CASE WHEN $3 = 'percent' THEN "basisPoints" END, CASE WHEN $3 = 'custom' THEN "shareMinor" END
     FROM json_to_recordset($4)
       AS participant ("memberId" uuid, "basisPoints" integer, "shareMinor" bigint)`,
    [id, spaceId, splitMode, JSON.stringify(participants)],
  );
}

function getEditableValues(bill) {
  const { title, category, amountMinor, payerMemberId, splitMode, dueDay, endPeriod } = bill;
  return [title, category, amountMinor, payerMemberId, splitMode, dueDay, endPeriod];
}

/** Returns false if the id is taken. */
export async function insertBill(transaction, bill) {
  const { id, spaceId, createdByMemberId, createdAt, nextDueDate } = bill;
  const rowCount = await executeStatement(
    transaction,
    `INSERT INTO recurring_bills (
       id, space_id, created_by_member_id, created_at, next_due_date,
       title, category, amount_minor, payer_member_id, split_mode, due_day, end_period
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT DO NOTHING`,
    [id, spaceId, createdByMemberId, createdAt, nextDueDate, ...getEditableValues(bill)],
  );
  if (rowCount === 0) return false;
  await insertParticipants(transaction, bill);
  return true;
}

/** Replaces the editable fields and the participants, and increments the version. */
export async function replaceBill(transaction, bill) {
  await executeStatement(
    transaction,
    `WITH old_participants AS (DELETE FROM recurring_bill_participants WHERE bill_id = $1)
     UPDATE recurring_bills
     SET next_due_date = $2, title = $3, category = $4, amount_minor = $5, payer_member_id = $6,
       split_mode = $7, due_day = $8, end_period = $9, version = version + 1
     WHERE id = $1`,
    [bill.id, bill.nextDueDate, ...getEditableValues(bill)],
  );
  await insertParticipants(transaction, bill);
}

export function setNextDueDate(transaction, billId, nextDueDate) {
  const sql = 'UPDATE recurring_bills SET next_due_date = $2 WHERE id = $1';
  return executeStatement(transaction, sql, [billId, nextDueDate]);
}

/** Also skips the periods that still await an amount. */
export function setBillStopped(transaction, billId, stoppedAt) {
  return executeStatement(
    transaction,
    `WITH skipped AS (
       UPDATE bill_occurrences SET status = 'skipped'
       WHERE bill_id = $1 AND status = 'awaiting_amount'
     )
     UPDATE recurring_bills SET stopped_at = $2, next_due_date = NULL WHERE id = $1`,
    [billId, stoppedAt],
  );
}

export function findOccurrence(database, { billId, period }) {
  const sql = 'SELECT status, expense_id FROM bill_occurrences WHERE bill_id = $1 AND period = $2';
  return queryRow(database, sql, [billId, period]);
}

export function insertOccurrence(transaction, { billId, period, dueDate, status, expenseId }) {
  return executeStatement(
    transaction,
    `INSERT INTO bill_occurrences (bill_id, period, due_date, status, expense_id)
     VALUES ($1, $2, $3, $4, $5)`,
    [billId, period, dueDate, status, expenseId],
  );
}

export function updateOccurrence(transaction, { billId, period, status, expenseId }) {
  return executeStatement(
    transaction,
    'UPDATE bill_occurrences SET status = $3, expense_id = $4 WHERE bill_id = $1 AND period = $2',
    [billId, period, status, expenseId],
  );
}
