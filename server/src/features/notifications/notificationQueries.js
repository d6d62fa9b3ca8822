import { executeStatement, queryRow, queryRows } from '../../database/queries.js';
import { queryPage } from '../../database/queryPage.js';
import { REALTIME_CHANNEL } from '../../realtime/events.js';

/** The columns that renderNotifications needs. */
const NOTIFICATION_COLUMNS = `
  notification.id, notification.sequence_number, notification.space_id, notification.member_id,
  notification.actor_member_id, notification.type, notification.params, notification.created_at,
  notification.read_at, space.name AS space_name, space.currency`;

/** Of a space that the recipient has left, and can no longer open, only the removal is visible. */
function buildVisibilityCondition(profileIdSql) {
  return `(notification.type = 'member_removed' OR notification.member_id IN
    (SELECT id FROM members WHERE profile_id = ${profileIdSql} AND left_at IS NULL))`;
}

/**
 * Inserts one row per recipient, publishes notification.created to each, and returns the pushes to
 * send as `{ notificationId, deviceToken }`. It is one statement because it adds latency to every write.
 * A draft without memberId goes to every member of its space.
 *
 * OFFSET 0 keeps each subquery an index lookup. The planner expects 100 drafts, and would otherwise
 * scan all members.
 */
export function insertNotifications(transaction, { drafts, pushToggleByType, createdAt }) {
  return queryRows(
    transaction,
    `WITH inserted AS (
       INSERT INTO notifications
         (profile_id, space_id, member_id, actor_member_id, type, params, created_at)
       SELECT member.profile_id, member.space_id, member.id, draft."actorMemberId", draft.type,
         COALESCE(draft.params, '{}'), $2
       FROM jsonb_to_recordset($1) AS draft
         ("spaceId" uuid, "memberId" uuid, "actorMemberId" uuid, type text, params jsonb)
       CROSS JOIN LATERAL (
         SELECT id, space_id, profile_id FROM members
         WHERE space_id = draft."spaceId" AND (draft."memberId" IS NULL OR id = draft."memberId")
           AND has_account AND left_at IS NULL
           AND id IS DISTINCT FROM draft."actorMemberId"
         OFFSET 0
       ) AS member
       RETURNING id, profile_id, type, pg_notify($3, json_build_object(
         'event', json_build_object('type', 'notification.created', 'spaceId', space_id),
         'profileId', profile_id
       )::text)
     )
     SELECT inserted.id AS notification_id, device.token AS device_token
     FROM inserted CROSS JOIN LATERAL (
       SELECT token FROM device_tokens JOIN profiles ON profiles.id = device_tokens.profile_id
       WHERE device_tokens.profile_id = inserted.profile_id
         AND (push_enabled ->> ($4::jsonb ->> inserted.type))::boolean
       OFFSET 0
     ) AS device`,
    [JSON.stringify(drafts), createdAt, REALTIME_CHANNEL, pushToggleByType],
  );
}

export function listNotifications(pool, { profileId, beforeSequenceNumber, limit }) {
  return queryPage(
    pool,
    `SELECT ${NOTIFICATION_COLUMNS}
     FROM notifications notification JOIN spaces space ON space.id = notification.space_id
     WHERE notification.profile_id = $1 AND notification.sequence_number < $2
       AND ${buildVisibilityCondition('$1')}
     ORDER BY notification.sequence_number DESC LIMIT $3`,
    [profileId, beforeSequenceNumber, limit],
  );
}

/**
 * Returns the notification of each `{ jobId, notificationId, deviceToken }`, oldest first. A push is
 * left out if its notification is gone, or if its token is no longer the recipient's.
 */
export function listPushNotifications(database, pushes) {
  return queryRows(
    database,
    `SELECT ${NOTIFICATION_COLUMNS}, push."jobId", push."deviceToken", device.platform,
       profile.language
     FROM notifications notification JOIN spaces space ON space.id = notification.space_id
     JOIN json_to_recordset($1) AS push ("jobId" uuid, "notificationId" uuid, "deviceToken" text)
       ON push."notificationId" = notification.id
     JOIN profiles profile ON profile.id = notification.profile_id
     JOIN device_tokens device ON device.token = push."deviceToken" AND device.profile_id = profile.id
     WHERE ${buildVisibilityCondition('profile.id')}
     ORDER BY notification.sequence_number`,
    [JSON.stringify(pushes)],
  );
}

export async function countUnreadNotifications(database, profileId) {
  const { unreadCount } = await queryRow(
    database,
    `SELECT count(*) AS unread_count FROM notifications notification
     WHERE profile_id = $1 AND read_at IS NULL AND ${buildVisibilityCondition('$1')}`,
    [profileId],
  );
  return unreadCount;
}

export function setNotificationRead(database, { id, profileId, readAt }) {
  return executeStatement(
    database,
    'UPDATE notifications SET read_at = COALESCE(read_at, $3) WHERE id = $1 AND profile_id = $2',
    [id, profileId, readAt],
  );
}

export function setNotificationsRead(database, { profileId, lastSequenceNumber, readAt }) {
  return executeStatement(
    database,
    `UPDATE notifications SET read_at = $3
     WHERE profile_id = $1 AND sequence_number <= $2 AND read_at IS NULL`,
    [profileId, lastSequenceNumber, readAt],
  );
}

/** Removes from every inbox the notifications of `type` whose params contain `params`. */
export function deleteNotifications(database, { spaceId, type, params }) {
  return executeStatement(
    database,
    'DELETE FROM notifications WHERE space_id = $1 AND type = $2 AND params @> $3',
    [spaceId, type, params],
  );
}

/** Merges `changes` into the params of the notifications that deleteNotifications would remove. */
export function updateNotifications(database, { spaceId, type, params }, changes) {
  return executeStatement(
    database,
    'UPDATE notifications SET params = params || $4 WHERE space_id = $1 AND type = $2 AND params @> $3',
    [spaceId, type, params, changes],
  );
}

/** Removes the notifications of `memberId` that lead to a screen or an action for managers only. */
export function deleteManagerNotifications(database, { spaceId, memberId }) {
  return executeStatement(
    database,
    `DELETE FROM notifications
     WHERE space_id = $1 AND member_id = $2 AND (
       type IN ('receipt_submitted', 'maintenance_created', 'manager_assigned', 'chat_message_reported')
       OR params @> '{"canMerge": true}'
       OR type = 'lease_ending' AND (params ->> 'memberId')::uuid <> member_id
     )`,
    [spaceId, memberId],
  );
}

export function deleteNotificationsBefore(database, cutoff) {
  return executeStatement(database, 'DELETE FROM notifications WHERE created_at < $1', [cutoff]);
}

export function deleteProfileNotifications(transaction, profileId) {
  return executeStatement(transaction, 'DELETE FROM notifications WHERE profile_id = $1', [
    profileId,
  ]);
}
