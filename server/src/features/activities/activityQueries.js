import { executeStatement, queryRows } from '../../database/queries.js';

export function insertActivity(transaction, { spaceId, type, actorMemberId, details, createdAt }) {
  return executeStatement(
    transaction,
    `INSERT INTO activities (space_id, type, actor_member_id, details, created_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [spaceId, type, actorMemberId, details, createdAt],
  );
}

/** Newest first. `expense` is the present state of the expense that `details.expenseId` names. */
export function listActivities(database, { spaceId, beforeId = Number.MAX_SAFE_INTEGER, limit }) {
  return queryRows(
    database,
    `SELECT id, type, actor_member_id, details, created_at,
       (SELECT json_build_object('isDeleted', is_deleted, 'createdByMemberId', created_by)
        FROM expenses WHERE expenses.id = (details ->> 'expenseId')::uuid) AS expense
     FROM activities
     WHERE space_id = $1 AND id < $2
     ORDER BY id DESC
     LIMIT $3`,
    [spaceId, beforeId, limit],
  );
}
