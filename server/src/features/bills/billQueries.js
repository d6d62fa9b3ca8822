import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

const IS_WAITING = "status IN ('awaiting_amount', 'awaiting_fix')";

/** Returns SQL for the due date of the row `bill` in the period before `periodExpression`. */
export function selectPreviousDueDate(periodExpression) {
  return `(
    SELECT previous.due_date FROM bill_occurrences previous
    WHERE previous.bill_id = bill.id AND previous.period = add_periods(${periodExpression}, -1)
  )`;
}

const SELECT_BILLS = `
  SELECT bill.id, bill.space_id, bill.title, bill.category, bill.amount_minor,
    bill.payer_member_id, bill.split_mode, bill.is_for_everyone, bill.due_day, bill.end_period,
    bill.next_due_date, bill.version, bill.created_by_member_id, bill.stopped_at,
    EXISTS (SELECT FROM paused_bills WHERE bill_id = bill.id) AS is_paused,
    to_json(ARRAY(
      SELECT json_strip_nulls(json_build_object(
        'memberId', member_id, 'basisPoints', basis_points, 'shareMinor', share_minor,
        'weight', weight
      ))
      FROM recurring_bill_participants WHERE bill_id = bill.id
      ORDER BY array_position(
        ARRAY(SELECT id FROM members WHERE space_id = bill.space_id ORDER BY member_order),
        member_id
      )
    )) AS participants,
    to_json(ARRAY(
      SELECT json_build_object(
        'status', status, 'dueDate', due_date,
        'previousDueDate', ${selectPreviousDueDate('occurrence.period')}
      )
      FROM bill_occurrences occurrence WHERE bill_id = bill.id AND ${IS_WAITING} ORDER BY period
    )) AS waiting_occurrences,
    latest.period AS last_period, latest.due_date AS last_due_date,
    (
      -- OFFSET 0 keeps this an index lookup. As a join, it can scan all expenses for each bill.
      SELECT expense.amount_minor FROM bill_occurrences, LATERAL (
        SELECT amount_minor FROM expenses
        WHERE id = expense_id AND deleted_at IS NULL AND amount_minor > 0
        OFFSET 0
      ) AS expense
      WHERE bill_id = bill.id ORDER BY period DESC LIMIT 1
    ) AS last_amount_minor
  FROM recurring_bills bill
  LEFT JOIN LATERAL (
    SELECT period, due_date FROM bill_occurrences
    WHERE bill_id = bill.id ORDER BY period DESC LIMIT 1
  ) AS latest ON true`;

/** Whether the row `bill` of the row `spaces` is due at the instant $1. */
const IS_BILL_DUE = 'bill.next_due_date <= ($1::timestamptz AT TIME ZONE spaces.time_zone)::date';

export const HAS_DUE_BILL = `EXISTS (
  SELECT FROM recurring_bills bill WHERE bill.space_id = spaces.id AND ${IS_BILL_DUE}
)`;

/** Also finds a stopped bill. */
export function findBillRow(database, spaceId, billId) {
  const sql = `${SELECT_BILLS} WHERE bill.space_id = $1 AND bill.id = $2`;
  return queryRow(database, sql, [spaceId, billId]);
}

/** Returns the next one due first, and ended ones last. A stopped bill stays while a period waits. */
export function listBillRows(database, spaceId) {
  return queryRows(
    database,
    `${SELECT_BILLS}
     WHERE bill.space_id = $1 AND (
       bill.stopped_at IS NULL
       OR EXISTS (SELECT FROM bill_occurrences WHERE bill_id = bill.id AND ${IS_WAITING})
     )
     ORDER BY bill.next_due_date NULLS LAST, bill.title, bill.id`,
    [spaceId],
  );
}

export function listBillRowsByIds(database, billIds) {
  return queryRows(database, `${SELECT_BILLS} WHERE bill.id = ANY ($1)`, [billIds]);
}

/** Lists the bills, stopped ones included, that name `memberId` as a participant. */
export function listMemberBillRows(database, memberId) {
  const sql = `${SELECT_BILLS}
    WHERE bill.id IN (SELECT bill_id FROM recurring_bill_participants WHERE member_id = $1)`;
  return queryRows(database, sql, [memberId]);
}

export function listDueBillRows(database, { spaceIds, now }) {
  return queryRows(
    database,
    `${SELECT_BILLS} JOIN spaces ON spaces.id = bill.space_id
     WHERE bill.space_id = ANY ($2) AND ${IS_BILL_DUE}
     ORDER BY bill.next_due_date`,
    [now, spaceIds],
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

/** Returns those of `spaceIds` that have a due bill. */
export async function filterSpacesWithDueBills(database, { spaceIds, now }) {
  const sql = `SELECT id FROM spaces WHERE id = ANY ($2) AND ${HAS_DUE_BILL}`;
  const spaces = await queryRows(database, sql, [now, spaceIds]);
  return spaces.map(({ id }) => id);
}

function insertParticipants(transaction, { id, spaceId, participants }) {
  return executeStatement(
    transaction,
    `INSERT INTO recurring_bill_participants
       (bill_id, space_id, member_id, basis_points, share_minor, weight)
     SELECT $1, $2, "memberId", "basisPoints", "shareMinor", weight
     FROM json_to_recordset($3)
       AS participant ("memberId" uuid, "basisPoints" integer, "shareMinor" bigint, weight integer)`,
    [id, spaceId, JSON.stringify(participants)],
  );
}

function getEditableValues(bill) {
  return [
    bill.nextDueDate,
    bill.title,
    bill.category,
    bill.amountMinor,
    bill.payerMemberId,
    bill.splitMode,
    bill.isForEveryone ?? false,
    bill.dueDay,
    bill.endPeriod,
  ];
}

/** Returns false if the id is taken. */
export async function insertBill(transaction, bill) {
  const { id, spaceId, createdByMemberId, createdAt } = bill;
  const rowCount = await executeStatement(
    transaction,
    `INSERT INTO recurring_bills (
       id, space_id, created_by_member_id, created_at, next_due_date, title, category,
       amount_minor, payer_member_id, split_mode, is_for_everyone, due_day, end_period
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     ON CONFLICT DO NOTHING`,
    [id, spaceId, createdByMemberId, createdAt, ...getEditableValues(bill)],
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
       split_mode = $7, is_for_everyone = $8, due_day = $9, end_period = $10,
       is_paused_until_saved = false, version = version + 1
     WHERE id = $1`,
    [bill.id, ...getEditableValues(bill)],
  );
  await insertParticipants(transaction, bill);
}

/** Replaces only the participants, and increments the version. */
export async function replaceBillParticipants(transaction, bill) {
  await executeStatement(
    transaction,
    `WITH old_participants AS (DELETE FROM recurring_bill_participants WHERE bill_id = $1)
     UPDATE recurring_bills SET version = version + 1 WHERE id = $1`,
    [bill.id],
  );
  await insertParticipants(transaction, bill);
}

/** `bills` is `[{ id, nextDueDate }]`. */
export function setNextDueDates(transaction, bills) {
  return executeStatement(
    transaction,
    `UPDATE recurring_bills SET next_due_date = advanced.next_due_date
     FROM unnest($1::uuid[], $2::date[]) AS advanced (id, next_due_date)
     WHERE recurring_bills.id = advanced.id`,
    [bills.map(({ id }) => id), bills.map(({ nextDueDate }) => nextDueDate)],
  );
}

export function setBillStopped(transaction, billId, stoppedAt) {
  const sql = 'UPDATE recurring_bills SET stopped_at = $2, next_due_date = NULL WHERE id = $1';
  return executeStatement(transaction, sql, [billId, stoppedAt]);
}

export function findOccurrence(database, { billId, period }) {
  return queryRow(
    database,
    `SELECT bill_id, period, due_date, status, expense_id, ${IS_WAITING} AS is_waiting
     FROM bill_occurrences WHERE bill_id = $1 AND period = $2`,
    [billId, period],
  );
}

/**
 * Stores `[{ billId, period, dueDate, status, expenseId? }]`. Throws for a period that was already
 * recorded or skipped, so that the transaction cannot bill it again.
 */
export async function saveOccurrences(transaction, occurrences) {
  const rowCount = await executeStatement(
    transaction,
    `INSERT INTO bill_occurrences (bill_id, period, due_date, status, expense_id)
     SELECT "billId", period, "dueDate", status, "expenseId"
     FROM json_to_recordset($1)
       AS occurrence ("billId" uuid, period text, "dueDate" date, status text, "expenseId" uuid)
     ON CONFLICT (bill_id, period) DO UPDATE
       SET status = excluded.status, expense_id = excluded.expense_id
       WHERE bill_occurrences.${IS_WAITING}`,
    [JSON.stringify(occurrences)],
  );
  if (rowCount < occurrences.length) {
    throw new Error(`${occurrences.length - rowCount} of the occurrences were already closed`);
  }
}
