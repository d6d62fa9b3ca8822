import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

// The badge shows "99+" above 99, so counting further would only cost time.
const MAX_UNREAD_COUNT = 100;

const MESSAGE_COLUMNS = 'id, sequence_number, author AS author_member_id, body, created_at';

/** The condition that a row of chat_messages is neither deleted nor blocked by that profile. */
function buildVisibilityCondition(profileIdSql) {
  return `body IS NOT NULL AND NOT EXISTS (
    SELECT FROM chat_blocks
    WHERE chat_blocks.profile_id = ${profileIdSql} AND blocked_profile_id = author_profile_id
  )`;
}

/** Counts the messages after the read position of the row `members`, up to MAX_UNREAD_COUNT. */
export const UNREAD_MESSAGE_COUNT = `(
  SELECT count(*) FROM (
    SELECT created_at FROM chat_messages
    WHERE space_id = members.space_id AND sequence_number >
      COALESCE((SELECT sequence_number FROM chat_read_positions WHERE member_id = members.id), 0)
      AND ${buildVisibilityCondition('members.profile_id')}
    ORDER BY sequence_number DESC LIMIT ${MAX_UNREAD_COUNT}
  ) AS unread
  WHERE created_at >= members.joined_at
)`;

/**
 * Lists the messages that `member` sees, newest first: those sent at or after joinedAt. created_at
 * never decreases along sequence_number, so the limit can apply before that filter, which keeps a
 * new member's query from scanning the whole earlier history.
 */
export function listMessages(database, { space, member }, range) {
  const { afterSequenceNumber = 0, beforeSequenceNumber, limit } = range;
  return queryRows(
    database,
    `WITH page AS (
       SELECT id, sequence_number, author, body, created_at FROM chat_messages
       WHERE space_id = $1 AND sequence_number > $4 AND sequence_number < $5
         AND ${buildVisibilityCondition('$2')}
       ORDER BY sequence_number DESC LIMIT $6
     )
     SELECT ${MESSAGE_COLUMNS} FROM page WHERE created_at >= $3 ORDER BY sequence_number DESC`,
    [space.id, member.profileId, member.joinedAt, afterSequenceNumber, beforeSequenceNumber, limit],
  );
}

export async function listDeletedMessageIds(database, { spaceId, afterDeletionNumber, limit }) {
  const rows = await queryRows(
    database,
    `SELECT id FROM chat_messages WHERE space_id = $1 AND deletion_number > $2
     ORDER BY deletion_number LIMIT $3`,
    [spaceId, afterDeletionNumber, limit],
  );
  return rows.map(({ id }) => id);
}

/** Returns the space's last `sequenceNumber` and `deletionNumber`, and the member's view of it. */
export function getConversationState(database, memberId) {
  return queryRow(
    database,
    `SELECT
       (SELECT COALESCE(max(sequence_number), 0) FROM chat_messages
        WHERE space_id = members.space_id) AS sequence_number,
       (SELECT COALESCE(max(deletion_number), 0) FROM chat_messages
        WHERE space_id = members.space_id) AS deletion_number,
       ARRAY(SELECT id FROM chat_blocks WHERE profile_id = members.profile_id ORDER BY id)
         AS block_ids,
       (SELECT count(*) FROM member_merges WHERE space_id = members.space_id) AS merge_count,
       ${UNREAD_MESSAGE_COUNT} AS unread_count
     FROM members WHERE id = $1`,
    [memberId],
  );
}

/** Returns the message with its `authorProfileId`. The `body` of a deleted one is null. */
export function findMessage(database, { spaceId, messageId }) {
  return queryRow(
    database,
    `SELECT ${MESSAGE_COLUMNS}, author_profile_id FROM chat_messages
     WHERE space_id = $1 AND id = $2`,
    [spaceId, messageId],
  );
}

export function findMessageLocation(database, messageId) {
  const sql = 'SELECT space_id, id AS message_id FROM chat_messages WHERE id = $1';
  return queryRow(database, sql, [messageId]);
}

export function findOwnMessage(database, { id, memberId }) {
  return queryRow(
    database,
    `SELECT ${MESSAGE_COLUMNS} FROM chat_messages WHERE id = $1 AND author = $2`,
    [id, memberId],
  );
}

/**
 * Appends a message; the transaction must hold the space's row lock. created_at is raised to the
 * previous message's value when this instance's clock is behind.
 */
export function insertMessage(transaction, { id, spaceId, member, body, createdAt }) {
  return queryRow(
    transaction,
    `WITH previous AS (
       SELECT sequence_number, created_at FROM chat_messages
       WHERE space_id = $2 ORDER BY sequence_number DESC LIMIT 1
     )
     INSERT INTO chat_messages
       (id, space_id, author, author_profile_id, body, sequence_number, created_at)
     VALUES ($1, $2, $3, $4, $5,
             COALESCE((SELECT sequence_number FROM previous), 0) + 1,
             GREATEST((SELECT created_at FROM previous), $6))
     ON CONFLICT (id) DO NOTHING
     RETURNING ${MESSAGE_COLUMNS}`,
    [id, spaceId, member.id, member.profileId, body, createdAt],
  );
}

/**
 * Erases a message's text, and returns 0 if it had none. The transaction must hold the space's row
 * lock. The create record goes too, because a short text could be guessed from its hash.
 */
export function eraseMessage(transaction, { spaceId, messageId }) {
  return executeStatement(
    transaction,
    `WITH record AS (
       DELETE FROM create_records
       WHERE space_id = $1 AND resource_id = $2 AND resource_type = 'message'
     )
     UPDATE chat_messages SET body = NULL, deletion_number =
       (SELECT COALESCE(max(deletion_number), 0) + 1 FROM chat_messages WHERE space_id = $1)
     WHERE id = $2 AND body IS NOT NULL`,
    [spaceId, messageId],
  );
}

export async function countUnreadMessages(database, memberId) {
  const sql = `SELECT ${UNREAD_MESSAGE_COUNT} AS unread_count FROM members WHERE id = $1`;
  const { unreadCount } = await queryRow(database, sql, [memberId]);
  return unreadCount;
}

/** The position never moves backwards, nor past the space's newest message. */
export function advanceReadPosition(database, { spaceId, memberId, sequenceNumber }) {
  return executeStatement(
    database,
    `INSERT INTO chat_read_positions (member_id, sequence_number)
     SELECT $2, sequence_number FROM chat_messages
     WHERE space_id = $1 AND sequence_number <= $3
     ORDER BY sequence_number DESC LIMIT 1
     ON CONFLICT (member_id) DO UPDATE
     SET sequence_number = GREATEST(chat_read_positions.sequence_number, EXCLUDED.sequence_number)`,
    [spaceId, memberId, sequenceNumber],
  );
}

/** Lists the members who do not block the author and have no chat notification since joining. */
export async function listNotifiableMemberIds(database, { spaceId, authorProfileId }) {
  const rows = await queryRows(
    database,
    `SELECT id FROM members
     WHERE space_id = $1 AND NOT EXISTS (
       SELECT FROM notifications
       WHERE member_id = members.id AND type = 'chat_message' AND created_at >= joined_at
     ) AND NOT EXISTS (
       SELECT FROM chat_blocks WHERE profile_id = members.profile_id AND blocked_profile_id = $2
     )`,
    [spaceId, authorProfileId],
  );
  return rows.map(({ id }) => id);
}

/** Deletes the member's chat notification, unless a message is still unread. */
export function deleteReadChatNotification(database, memberId) {
  return executeStatement(
    database,
    `DELETE FROM notifications USING members
     WHERE member_id = $1 AND type = 'chat_message'
       AND members.id = $1 AND ${UNREAD_MESSAGE_COUNT} = 0`,
    [memberId],
  );
}
