import { executeStatement, queryRow } from '../../database/queries.js';
import { queryPage } from '../../database/queryPage.js';

const ANNOUNCEMENT_COLUMNS =
  'id, sequence_number, author AS author_member_id, body, created_at, edited_at';

export function listAnnouncements(pool, { spaceId, beforeSequenceNumber, limit }) {
  return queryPage(
    pool,
    `SELECT ${ANNOUNCEMENT_COLUMNS} FROM announcements
     WHERE space_id = $1 AND sequence_number < $2
     ORDER BY sequence_number DESC LIMIT $3`,
    [spaceId, beforeSequenceNumber, limit],
  );
}

export function findOwnAnnouncement(database, { id, memberId }) {
  return queryRow(
    database,
    `SELECT ${ANNOUNCEMENT_COLUMNS} FROM announcements WHERE id = $1 AND author = $2`,
    [id, memberId],
  );
}

export function insertAnnouncement(database, { id, spaceId, memberId, body, createdAt }) {
  return queryRow(
    database,
    `INSERT INTO announcements (id, space_id, author, body, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${ANNOUNCEMENT_COLUMNS}`,
    [id, spaceId, memberId, body, createdAt],
  );
}

/** Leaves edited_at as it is when body equals the stored text. */
export function updateAnnouncementBody(database, { id, spaceId, body, editedAt }) {
  return queryRow(
    database,
    `UPDATE announcements
     SET body = $3, edited_at = CASE WHEN body = $3 THEN edited_at ELSE $4 END
     WHERE id = $1 AND space_id = $2
     RETURNING ${ANNOUNCEMENT_COLUMNS}`,
    [id, spaceId, body, editedAt],
  );
}

export function deleteAnnouncementRow(database, { id, spaceId }) {
  return executeStatement(database, 'DELETE FROM announcements WHERE id = $1 AND space_id = $2', [
    id,
    spaceId,
  ]);
}
