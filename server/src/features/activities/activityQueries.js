import { executeStatement } from '../../database/queries.js';
import { queryPage } from '../../database/queryPage.js';

/** Stores `[{ spaceId, type, actorMemberId, details, createdAt }]` in their order. */
export function insertActivities(transaction, activities) {
  return executeStatement(
    transaction,
    `INSERT INTO activities (space_id, type, actor_member_id, details, created_at)
     SELECT "spaceId", type, "actorMemberId", details, "createdAt"
     FROM json_to_recordset($1) AS activity
       ("spaceId" uuid, type text, "actorMemberId" uuid, details jsonb, "createdAt" timestamptz)`,
    [JSON.stringify(activities)],
  );
}

export function insertActivity(transaction, activity) {
  return insertActivities(transaction, [activity]);
}

/** Newest first. `expense` is the present state of the expense that `details.expenseId` names. */
export function listActivities(pool, { spaceId, beforeId = Number.MAX_SAFE_INTEGER, limit }) {
  return queryPage(
    pool,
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
