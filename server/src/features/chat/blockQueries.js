import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

// A `block` is `{ profileId, blockedProfileId }`.

/** Lists `{ id, name, createdAt }`, newest first. The name is null once that account is deleted. */
export function listBlocks(database, profileId) {
  return queryRows(
    database,
    `SELECT chat_blocks.id, display_name AS name, chat_blocks.created_at
     FROM chat_blocks JOIN profiles ON profiles.id = blocked_profile_id
     WHERE profile_id = $1 ORDER BY chat_blocks.created_at DESC, chat_blocks.id`,
    [profileId],
  );
}

export function insertBlock(database, { profileId, blockedProfileId }, createdAt) {
  return executeStatement(
    database,
    `INSERT INTO chat_blocks (profile_id, blocked_profile_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [profileId, blockedProfileId, createdAt],
  );
}

/** Returns the deleted block, or undefined if the profile has none with this id. */
export function deleteBlock(database, { id, profileId }) {
  return queryRow(
    database,
    `DELETE FROM chat_blocks WHERE id = $1 AND profile_id = $2
     RETURNING profile_id, blocked_profile_id`,
    [id, profileId],
  );
}

export function deleteProfileBlocks(database, profileId) {
  return executeStatement(database, 'DELETE FROM chat_blocks WHERE profile_id = $1', [profileId]);
}

/** Removes the blocked person's messages from the inbox, which also cancels their pending pushes. */
export function deleteBlockedNotifications(database, { profileId, blockedProfileId }) {
  return executeStatement(
    database,
    `DELETE FROM notifications
     WHERE profile_id = $1 AND type = 'chat_message' AND EXISTS (
       SELECT FROM chat_messages
       WHERE id = (params ->> 'messageId')::uuid AND author_profile_id = $2
     )`,
    [profileId, blockedProfileId],
  );
}

/** Lists the blocker's current spaces in which the blocked person has written. */
export async function listAffectedSpaceIds(database, { profileId, blockedProfileId }) {
  const rows = await queryRows(
    database,
    `SELECT space_id FROM members
     WHERE profile_id = $1 AND left_at IS NULL AND EXISTS (
       SELECT FROM chat_messages WHERE space_id = members.space_id AND author_profile_id = $2
     )`,
    [profileId, blockedProfileId],
  );
  return rows.map(({ spaceId }) => spaceId);
}
