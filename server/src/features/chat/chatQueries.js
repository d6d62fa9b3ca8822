import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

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

/** Counts at most `limit` messages after the member's read position. */
export async function countUnreadMessages(database, { spaceId, memberId, joinedAt, limit }) {
  const { unreadCount } = await queryRow(
    database,
    `WITH unread AS (
       SELECT created_at FROM chat_messages
       WHERE space_id = $1 AND sequence_number >
         COALESCE((SELECT sequence_number FROM chat_read_positions WHERE member_id = $2), 0)
       ORDER BY sequence_number DESC LIMIT $4
     )
     SELECT count(*) AS unread_count FROM unread WHERE created_at >= $3`,
    [spaceId, memberId, joinedAt, limit],
  );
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
