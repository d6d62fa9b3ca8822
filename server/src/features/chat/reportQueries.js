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

export function insertReportEmail(database, { subject, text }, now) {
  const sql = 'INSERT INTO chat_report_emails (subject, text, next_attempt_at) VALUES ($1, $2, $3)';
  return executeStatement(database, sql, [subject, text, now]);
}

/** Returns the email that has been due longest, and reserves it for the caller until `retryAt`. */
export function claimReportEmail(database, { now, retryAt }) {
  return queryRow(
    database,
    `UPDATE chat_report_emails SET next_attempt_at = $2
     WHERE id = (
       SELECT id FROM chat_report_emails WHERE next_attempt_at <= $1
       ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED
     )
     RETURNING id, subject, text`,
    [now, retryAt],
  );
}

export function deleteReportEmail(database, id) {
  return executeStatement(database, 'DELETE FROM chat_report_emails WHERE id = $1', [id]);
}
