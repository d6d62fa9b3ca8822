import { executeStatement, queryRow, queryRows } from '../../database/queries.js';
import { queryExpenses, SELECT_EXPENSES } from './expenseQueries.js';

/** Lists the latest expense of each title among the latest `expenseCount` expenses, latest first. */
export function listLatestTitleUses(database, spaceId, expenseCount) {
  return queryRows(
    database,
    `SELECT id, title, category, amount_minor < 0 AS is_refund, recurring_bill_id
     FROM (
       SELECT DISTINCT ON (title_key) *
       FROM (
         SELECT * FROM expenses WHERE space_id = $1 AND NOT is_deleted
         ORDER BY expense_date DESC, sequence_number DESC
         LIMIT $2
       ) AS latest_expenses
       ORDER BY title_key, sequence_number DESC
     ) AS title_uses
     ORDER BY sequence_number DESC`,
    [spaceId, expenseCount],
  );
}

export function listExpensesByIds(database, spaceId, expenseIds) {
  return queryExpenses(
    database,
    `${SELECT_EXPENSES} WHERE space_id = $1 AND id = ANY ($2) ORDER BY sequence_number DESC`,
    [spaceId, expenseIds],
  );
}

/** Lists the last expense that was entered in each other currency, latest first. */
export function listLastForeignExpenses(database, spaceId) {
  return queryExpenses(
    database,
    `${SELECT_EXPENSES}
     WHERE id IN (
       SELECT DISTINCT ON (original_currency) id FROM expenses
       WHERE space_id = $1 AND original_currency IS NOT NULL AND NOT is_deleted
       ORDER BY original_currency, sequence_number DESC
     )
     ORDER BY sequence_number DESC`,
    [spaceId],
  );
}

export async function findLastPercentExpense(database, spaceId) {
  const [expense] = await queryExpenses(
    database,
    `${SELECT_EXPENSES}
     WHERE space_id = $1 AND split_mode = 'percent' AND NOT is_deleted
     ORDER BY sequence_number DESC
     LIMIT 1`,
    [spaceId],
  );
  return expense;
}

export function findDefaultSplit(database, spaceId) {
  return queryRow(
    database,
    'SELECT split_mode, participants, resident_ids FROM default_splits WHERE space_id = $1',
    [spaceId],
  );
}

export function upsertDefaultSplit(transaction, spaceId, { splitMode, participants, residentIds }) {
  return executeStatement(
    transaction,
    `INSERT INTO default_splits (space_id, split_mode, participants, resident_ids)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (space_id) DO UPDATE SET split_mode = $2, participants = $3, resident_ids = $4`,
    [spaceId, splitMode, JSON.stringify(participants), residentIds],
  );
}

export function deleteDefaultSplit(transaction, spaceId) {
  return executeStatement(transaction, 'DELETE FROM default_splits WHERE space_id = $1', [spaceId]);
}
