import { getSignedAmount } from '@hanjip/domain/expenses';

import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

// The tables hold a refund's amounts as negative numbers. Outside these queries, amounts are positive
// and `isRefund` gives the direction.

const EXPENSE_COLUMNS = `
  id, space_id, sequence_number, title, abs(amount_minor) AS amount_minor,
  amount_minor < 0 AS is_refund, category, expense_date, payer_member_id, split_mode,
  period_start_date, period_end_date, items, note,
  CASE WHEN original_currency IS NOT NULL THEN json_strip_nulls(json_build_object(
    'currency', original_currency, 'amountMinor', original_amount_minor, 'rate', exchange_rate::text
  )) END AS original,
  recurring_bill_id, version, created_by AS created_by_member_id, created_at, deleted_at`;

export const PAYERS_JSON = `(
  SELECT json_agg(
    json_build_object('memberId', member_id, 'paidMinor', abs(paid_minor)) ORDER BY payer_order
  )
  FROM expense_payers WHERE expense_id = expenses.id
)`;

// $1 is the space id. The member order is read once per statement, not joined once per share.
// Each share is an array that starts with its member's position. toShares sorts and names the cells,
// which would take PostgreSQL longer than reading them.
const SHARES_JSON = `to_json(ARRAY(
  SELECT json_build_array(
    array_position(
      ARRAY(SELECT id FROM members WHERE space_id = $1 ORDER BY member_order), member_id
    ),
    member_id, abs(share_minor), (percent * 100)::integer, weight, original_share_minor,
    is_items_only
  )
  FROM expense_shares WHERE expense_id = expenses.id
))`;

/** Starts a statement for queryExpenses. Its first parameter must be the space id. */
export const SELECT_EXPENSES = `
  SELECT ${EXPENSE_COLUMNS}, ${PAYERS_JSON} AS payers, ${SHARES_JSON} AS shares,
    to_json(ARRAY(
      SELECT id FROM expense_photos WHERE expense_id = expenses.id ORDER BY sequence_number
    )) AS photo_ids
  FROM expenses`;

/** A share always has `basisPoints`, and its other optional fields only where they apply. */
function toShare([memberId, shareMinor, basisPoints, weight, originalShareMinor, isItemsOnly]) {
  const share = { memberId, shareMinor, basisPoints };
  if (weight !== null) share.weight = weight;
  if (originalShareMinor !== null) share.originalShareMinor = originalShareMinor;
  if (isItemsOnly) share.isItemsOnly = true;
  return share;
}

function toShares(shareRows) {
  return shareRows
    .toSorted(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
    .map((cells) => toShare(cells.slice(1)));
}

export async function queryExpenses(database, sql, values) {
  const rows = await queryRows(database, sql, values);
  return rows.map((row) => ({ ...row, shares: toShares(row.shares) }));
}

export async function findExpense(database, spaceId, expenseId) {
  const sql = `${SELECT_EXPENSES} WHERE space_id = $1 AND id = $2`;
  const [expense] = await queryExpenses(database, sql, [spaceId, expenseId]);
  return expense;
}

const EDITABLE_COLUMNS = `
  title, amount_minor, category, expense_date, payer_member_id, split_mode, period_start_date,
  period_end_date, items, note, original_currency, original_amount_minor, exchange_rate`;

function toExpenseRow(expense) {
  return {
    id: expense.id,
    space_id: expense.spaceId,
    recurring_bill_id: expense.recurringBillId,
    created_by: expense.createdByMemberId,
    created_at: expense.createdAt,
    version: expense.version,
    title: expense.title,
    amount_minor: getSignedAmount(expense),
    category: expense.category,
    expense_date: expense.expenseDate,
    payer_member_id: expense.payerMemberId,
    split_mode: expense.splitMode,
    period_start_date: expense.periodStartDate,
    period_end_date: expense.periodEndDate,
    items: expense.items,
    note: expense.note,
    original_currency: expense.original?.currency,
    original_amount_minor: expense.original?.amountMinor,
    exchange_rate: expense.original?.rate,
  };
}

const INSERT_EXPENSES = `
  INSERT INTO expenses (id, space_id, recurring_bill_id, created_by, created_at, ${EDITABLE_COLUMNS})
  SELECT id, space_id, recurring_bill_id, created_by, created_at, ${EDITABLE_COLUMNS}
  FROM json_populate_recordset(NULL::expenses, $1)`;

/** Inserts only the rows of the table expenses. insertPayersAndShares completes them. */
export function insertExpenseBatch(transaction, expenses) {
  const rows = JSON.stringify(expenses.map(toExpenseRow));
  return executeStatement(transaction, INSERT_EXPENSES, [rows]);
}

function toPartsJson(expenses) {
  return JSON.stringify(
    expenses.map((expense) => {
      const { id, spaceId, expenseDate, payers, shares } = expense;
      const [isDeleted, sign] = [Boolean(expense.deletedAt), getSignedAmount(expense, 1)];
      return { id, spaceId, expenseDate, isDeleted, sign, payers, shares };
    }),
  );
}

/** Returns WITH queries that insert the payers and shares in `partsExpression`, from toPartsJson. */
function buildPartInserts(partsExpression) {
  return `
    expense AS (
      SELECT * FROM json_to_recordset(${partsExpression}) AS expense (
        id uuid, "spaceId" uuid, "expenseDate" date, "isDeleted" boolean, sign integer,
        payers json, shares json
      )
    ),
    inserted_payers AS (
      INSERT INTO expense_payers
        (expense_id, space_id, expense_date, is_deleted, member_id, paid_minor, payer_order)
      SELECT id, "spaceId", "expenseDate", "isDeleted", "memberId", sign * "paidMinor",
        ordinality - 1
      FROM expense,
        ROWS FROM (json_to_recordset(payers) AS ("memberId" uuid, "paidMinor" bigint))
          WITH ORDINALITY
    ),
    inserted_shares AS (
      INSERT INTO expense_shares (
        expense_id, space_id, expense_date, is_deleted, member_id, share_minor, percent, weight,
        original_share_minor, is_items_only
      )
      SELECT id, "spaceId", "expenseDate", "isDeleted", "memberId", sign * "shareMinor",
        "basisPoints" / 100.0, weight, "originalShareMinor", "isItemsOnly" IS TRUE
      FROM expense,
        json_to_recordset(shares) AS share (
          "memberId" uuid, "shareMinor" bigint, "basisPoints" integer, weight integer,
          "originalShareMinor" bigint, "isItemsOnly" boolean
        )
    )`;
}

export function insertPayersAndShares(transaction, expenses) {
  const sql = `WITH ${buildPartInserts('$1')} SELECT`;
  return executeStatement(transaction, sql, [toPartsJson(expenses)]);
}

const INSERT_EXPENSE_WITH_PARTS = `
  WITH inserted AS (${INSERT_EXPENSES} ON CONFLICT DO NOTHING RETURNING ${EXPENSE_COLUMNS}),
    ${buildPartInserts('(SELECT $2::json FROM inserted)')}
  SELECT * FROM inserted`;

/** Returns the stored expense, or undefined if its id is taken. */
export async function insertExpense(transaction, expense) {
  const row = await queryRow(transaction, INSERT_EXPENSE_WITH_PARTS, [
    JSON.stringify([toExpenseRow(expense)]),
    toPartsJson([expense]),
  ]);
  return row && { ...row, payers: expense.payers, shares: expense.shares, photoIds: [] };
}

/** Replaces the editable fields, the version, the payers and the shares of each of `expenses`. */
export async function replaceExpenses(transaction, expenses) {
  const ids = expenses.map(({ id }) => id);
  await executeStatement(transaction, 'DELETE FROM expense_payers WHERE expense_id = ANY ($1)', [
    ids,
  ]);
  await executeStatement(transaction, 'DELETE FROM expense_shares WHERE expense_id = ANY ($1)', [
    ids,
  ]);
  await executeStatement(
    transaction,
    `UPDATE expenses
     SET (version, ${EDITABLE_COLUMNS}) =
       (SELECT version, ${EDITABLE_COLUMNS} FROM json_populate_record(NULL::expenses, replacement))
     FROM unnest($1::uuid[], $2::json[]) AS replacements (expense_id, replacement)
     WHERE id = expense_id`,
    [ids, expenses.map((expense) => JSON.stringify(toExpenseRow(expense)))],
  );
  await insertPayersAndShares(transaction, expenses);
}

/** A null `deletedAt` restores the expense. */
export function setExpenseDeletedAt(transaction, expenseId, deletedAt) {
  return executeStatement(transaction, 'UPDATE expenses SET deleted_at = $2 WHERE id = $1', [
    expenseId,
    deletedAt,
  ]);
}

export function listExpensesByIds(database, spaceId, expenseIds) {
  return queryExpenses(
    database,
    `${SELECT_EXPENSES} WHERE space_id = $1 AND id = ANY ($2) ORDER BY sequence_number DESC`,
    [spaceId, expenseIds],
  );
}
