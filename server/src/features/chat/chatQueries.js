import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

// The badge shows "99+" above 99, so counting further would only cost time.
const MAX_UNREAD_COUNT = 100;

const MESSAGE_COLUMNS = 'id, sequence_number, author AS author_member_id, body, created_at';

/**
 * Lists the messages sent at or after joinedAt, newest first. created_at never decreases along
 * sequence_number, so the limit can apply before the filter, which keeps a new member's query
 * from scanning the whole earlier history.
 */
export function listMessages(database, { spaceId, joinedAt, beforeSequenceNumber, limit }) {
  return queryRows(
    database,
    `WITH page AS (
       SELECT id, sequence_number, author, body, created_at FROM chat_messages
       WHERE space_id = $1 AND sequence_number < $3
       ORDER BY sequence_number DESC LIMIT $4
     )
     SELECT ${MESSAGE_COLUMNS} FROM page WHERE created_at >= $2 ORDER BY sequence_number DESC`,
    [spaceId, joinedAt, beforeSequenceNumber, limit],
  );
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
export function insertMessage(transaction, { id, spaceId, memberId, body, createdAt }) {
  return queryRow(
    transaction,
    `WITH previous AS (
       SELECT sequence_number, created_at FROM chat_messages
       WHERE space_id = $2 ORDER BY sequence_number DESC LIMIT 1
     )
     INSERT INTO chat_messages (id, space_id, author, body, sequence_number, created_at)
     VALUES ($1, $2, $3, $4,
             COALESCE((SELECT sequence_number FROM previous), 0) + 1,
             GREATEST((SELECT created_at FROM previous), $5))
     ON CONFLICT (id) DO NOTHING
     RETURNING ${MESSAGE_COLUMNS}`,
    [id, spaceId, memberId, body, createdAt],
  );
}

/** Counts the messages after the read position of the row `members`, up to MAX_UNREAD_COUNT. */
export const UNREAD_MESSAGE_COUNT = `(
  SELECT count(*) FROM (
    SELECT created_at FROM chat_messages
    WHERE space_id = members.space_id AND sequence_number >
      COALESCE((SELECT sequence_number FROM chat_read_positions WHERE member_id = members.id), 0)
    ORDER BY sequence_number DESC LIMIT ${MAX_UNREAD_COUNT}
  ) AS unread
  WHERE created_at >= members.joined_at
)`;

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

/** Lists the members who have no chat notification from their current membership. */
export async function listUnnotifiedMemberIds(database, spaceId) {
  const rows = await queryRows(
    database,
    `SELECT id FROM members
     WHERE space_id = $1 AND NOT EXISTS (
       SELECT FROM notifications
       WHERE member_id = members.id AND type = 'chat_message' AND created_at >= joined_at
     )`,
    [spaceId],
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
