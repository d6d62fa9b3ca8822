import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

const EXPENSE_COLUMNS = `
  id, space_id, sequence_number, title, amount_minor, category, expense_date, payer_member_id,
  split_mode, recurring_bill_id, version, created_by AS created_by_member_id, created_at,
  deleted_at`;

// $1 is the space id. The member order is read once per statement, not joined once per share.
const SHARES_COLUMN = `(
  SELECT json_agg(
    json_build_object(
      'memberId', member_id, 'shareMinor', share_minor, 'basisPoints', (percent * 100)::integer
    )
    ORDER BY array_position(
      ARRAY(SELECT id FROM members WHERE space_id = $1 ORDER BY member_order), member_id
    )
  )
  FROM expense_shares WHERE expense_id = expenses.id
) AS shares`;

// Takes the parameters of getFilterValues.
const FILTER_CONDITION = `
  space_id = $1 AND NOT is_deleted AND expense_date >= $2 AND expense_date < $3
  AND ($4::text IS NULL OR category = $4)
  AND ($5::text IS NULL OR strpos(lower(title), lower($5)) > 0)`;

function getFilterValues({ spaceId, fromDate, beforeDate, category, search }) {
  return [spaceId, fromDate ?? '-infinity', beforeDate ?? 'infinity', category, search || null];
}

export function findExpense(database, spaceId, expenseId) {
  return queryRow(
    database,
    `SELECT ${EXPENSE_COLUMNS}, ${SHARES_COLUMN} FROM expenses WHERE space_id = $1 AND id = $2`,
    [spaceId, expenseId],
  );
}

export function findLastPercentExpense(database, spaceId) {
  return queryRow(
    database,
    `SELECT ${EXPENSE_COLUMNS}, ${SHARES_COLUMN} FROM expenses
     WHERE space_id = $1 AND split_mode = 'percent' AND NOT is_deleted
     ORDER BY sequence_number DESC
     LIMIT 1`,
    [spaceId],
  );
}

/** Latest date first. `cursor` is the `[expenseDate, sequenceNumber]` to continue after. */
export function listExpenses(database, filter, { cursor, limit }) {
  // The index scan starts at this key, so on a first page it must be the end of the date range.
  const startKey = cursor ?? [filter.beforeDate ?? 'infinity', 0];
  return queryRows(
    database,
    `SELECT ${EXPENSE_COLUMNS}, ${SHARES_COLUMN} FROM expenses
     WHERE ${FILTER_CONDITION} AND (expense_date, sequence_number) < ($6, $7)
     ORDER BY expense_date DESC, sequence_number DESC
     LIMIT $8`,
    [...getFilterValues(filter), ...startKey, limit],
  );
}

/** Returns the totals of every expense that matches `filter`, with the share of `memberId`. */
export function summarizeExpenses(database, filter, memberId) {
  return queryRow(
    database,
    `WITH matches AS (SELECT id, category, amount_minor FROM expenses WHERE ${FILTER_CONDITION})
     SELECT
       COALESCE(sum(total_minor), 0)::bigint AS total_minor,
       COALESCE(sum(expense_count), 0)::bigint AS expense_count,
       COALESCE(
         json_agg(
           json_build_object('category', category, 'totalMinor', total_minor)
           ORDER BY total_minor DESC, category
         ),
         '[]'
       ) AS category_totals,
       (SELECT COALESCE(sum(share_minor), 0)::bigint FROM expense_shares
        WHERE member_id = $6 AND NOT is_deleted AND expense_date >= $2 AND expense_date < $3
          -- Without a category or a search, the dates alone select the shares.
          AND (($4::text IS NULL AND $5::text IS NULL) OR expense_id IN (SELECT id FROM matches))
       ) AS own_share_minor
     FROM (
       SELECT category, sum(amount_minor) AS total_minor, count(*) AS expense_count
       FROM matches GROUP BY category
     ) AS categories`,
    [...getFilterValues(filter), memberId],
  );
}

/**
 * Runs `sql`, an INSERT or UPDATE of one expense, and inserts `shares` in the same statement.
 * Returns the stored expense, or undefined if `sql` wrote no row.
 */
async function writeExpenseWithShares(transaction, { sql, values, shares }) {
  const row = await queryRow(
    transaction,
    `WITH expense AS (${sql} RETURNING ${EXPENSE_COLUMNS}),
     shares AS (
       INSERT INTO expense_shares
         (expense_id, space_id, expense_date, member_id, share_minor, percent)
       SELECT id, space_id, expense_date, "memberId", "shareMinor", "basisPoints" / 100.0
       FROM expense, json_to_recordset($${values.length + 1})
         AS share ("memberId" uuid, "shareMinor" bigint, "basisPoints" integer)
     )
     TABLE expense`,
    [...values, JSON.stringify(shares)],
  );
  return row && { ...row, shares };
}

function getEditableValues(expense) {
  const { title, amountMinor, category, expenseDate, payerMemberId, splitMode } = expense;
  return [title, amountMinor, category, expenseDate, payerMemberId, splitMode];
}

/** Returns the stored expense, or undefined if its id is taken. */
export function insertExpense(transaction, expense) {
  const { id, spaceId, recurringBillId, createdByMemberId, createdAt, shares } = expense;
  return writeExpenseWithShares(transaction, {
    sql: `INSERT INTO expenses (
        id, space_id, recurring_bill_id, created_by, created_at,
        title, amount_minor, category, expense_date, payer_member_id, split_mode
      )
      VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
      ON CONFLICT DO NOTHING`,
    values: [
      id,
      spaceId,
      recurringBillId,
      createdByMemberId,
      createdAt,
      ...getEditableValues(expense),
    ],
    shares,
  });
}

/** Replaces the editable fields and the shares, and increments the version. */
export async function replaceExpense(transaction, expense) {
  const { id, shares } = expense;
  await executeStatement(transaction, 'DELETE FROM expense_shares WHERE expense_id = $1', [id]);
  return writeExpenseWithShares(transaction, {
    sql: `UPDATE expenses
      SET title = $2, amount_minor = $3, category = $4, expense_date = $5, payer_member_id = $6,
        split_mode = $7, version = version + 1
      WHERE id = $1`,
    values: [id, ...getEditableValues(expense)],
    shares,
  });
}

/** A null `deletedAt` restores the expense. */
export function setExpenseDeletedAt(transaction, expenseId, deletedAt) {
  return executeStatement(transaction, 'UPDATE expenses SET deleted_at = $2 WHERE id = $1', [
    expenseId,
    deletedAt,
  ]);
}
