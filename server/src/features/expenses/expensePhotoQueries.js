import { queryRow } from '../../database/queries.js';

/** Returns `{ id, expenseId }`, or undefined if the id is taken. */
export function insertExpensePhoto(transaction, { id, expenseId, fileName }) {
  return queryRow(
    transaction,
    `INSERT INTO expense_photos (id, expense_id, file_name) VALUES ($1, $2, $3)
     ON CONFLICT (id) DO NOTHING
     RETURNING id, expense_id`,
    [id, expenseId, fileName],
  );
}

/** Returns `{ fileName }`. */
export function findExpensePhoto(database, { spaceId, expenseId, photoId }) {
  return queryRow(
    database,
    `SELECT file_name FROM expense_photos JOIN expenses ON expenses.id = expense_id
     WHERE space_id = $1 AND expense_id = $2 AND expense_photos.id = $3`,
    [spaceId, expenseId, photoId],
  );
}

/** Returns `{ fileName }`, or undefined if the expense has no such photo. */
export function deleteExpensePhoto(transaction, { expenseId, photoId }) {
  return queryRow(
    transaction,
    'DELETE FROM expense_photos WHERE expense_id = $1 AND id = $2 RETURNING file_name',
    [expenseId, photoId],
  );
}
