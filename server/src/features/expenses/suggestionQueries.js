import { queryRows } from '../../database/queries.js';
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
