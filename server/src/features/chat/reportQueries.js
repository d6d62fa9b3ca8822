import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

export async function hasReported(database, { messageId, reporterProfileId }) {
  const sql = 'SELECT FROM chat_reports WHERE message_id = $1 AND reporter_profile_id = $2';
  return (await executeStatement(database, sql, [messageId, reporterProfileId])) > 0;
}

export function insertReport(database, { messageId, reporterProfileId, reason, createdAt }) {
  return executeStatement(
    database,
    `INSERT INTO chat_reports (message_id, reporter_profile_id, reason, created_at)
     VALUES ($1, $2, $3, $4)`,
    [messageId, reporterProfileId, reason, createdAt],
  );
}

/** Lists `{ reason, reportCount }`, most frequent first. */
export function listReportReasons(database, messageId) {
  return queryRows(
    database,
    `SELECT reason, count(*) AS report_count FROM chat_reports WHERE message_id = $1
     GROUP BY reason ORDER BY report_count DESC, reason`,
    [messageId],
  );
}

/** Returns `{ name, email }`, or undefined for a deleted account. */
export function findContact(database, profileId) {
  return queryRow(
    database,
    `SELECT display_name AS name, auth_subject AS email FROM profiles
     WHERE id = $1 AND deleted_at IS NULL`,
    [profileId],
  );
}
