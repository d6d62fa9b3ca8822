import { queryRows } from '../database/queries.js';

/**
 * Locks and returns the ids of the next spaces, in ascending order, that satisfy `condition`: fixed
 * SQL over the row `spaces`, in which $1 is `now`.
 */
export async function lockSpacesWhere(transaction, condition, { now, afterSpaceId, limit }) {
  const spaces = await queryRows(
    transaction,
    `SELECT id FROM spaces WHERE id > $2 AND ${condition} ORDER BY id LIMIT $3 FOR NO KEY UPDATE`,
    [now, afterSpaceId, limit],
  );
  return spaces.map((space) => space.id);
}
