import { executeStatement, queryRow } from '../database/queries.js';

export function insertQueuedEmail(database, { recipient, subject, text, expiresAt }, now) {
  return executeStatement(
    database,
    `INSERT INTO queued_emails (recipient, subject, text, next_attempt_at, expires_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [recipient, subject, text, now, expiresAt],
  );
}

/** Returns the email that was due first by `dueAt`, and reserves it for the caller until `retryAt`. */
export function claimQueuedEmail(database, { dueAt, retryAt }) {
  return queryRow(
    database,
    `UPDATE queued_emails SET next_attempt_at = $2
     WHERE id = (
       SELECT id FROM queued_emails WHERE next_attempt_at <= $1
       ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED
     )
     RETURNING id, recipient, subject, text`,
    [dueAt, retryAt],
  );
}

export function deleteQueuedEmail(database, id) {
  return executeStatement(database, 'DELETE FROM queued_emails WHERE id = $1', [id]);
}

export function deleteExpiredEmails(database, now) {
  return executeStatement(database, 'DELETE FROM queued_emails WHERE expires_at <= $1', [now]);
}
