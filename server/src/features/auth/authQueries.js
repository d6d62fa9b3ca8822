import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

export function upsertSignInCode(database, { email, codeHmac, expiresAt }) {
  return executeStatement(
    database,
    `INSERT INTO sign_in_codes (email, code_hmac, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE
     SET code_hmac = $2, expires_at = $3, attempt_count = 0, retry_token_hash = NULL`,
    [email, codeHmac, expiresAt],
  );
}

/**
 * Counts one attempt and returns `{ codeHmac }`, or undefined if no usable code is stored. A code
 * that was already accepted is usable only with the same `retryTokenHash`.
 */
export function consumeSignInAttempt(database, { email, retryTokenHash, maxAttemptCount, now }) {
  return queryRow(
    database,
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND attempt_count < $2 AND expires_at > $3
       AND (retry_token_hash IS NULL OR retry_token_hash = $4)
     RETURNING code_hmac`,
    [email, maxAttemptCount, now, retryTokenHash],
  );
}

/** Restricts an accepted code to `retryTokenHash`, and gives its retries their own attempts. */
export function restrictSignInCode(database, { email, retryTokenHash }) {
  return executeStatement(
    database,
    `UPDATE sign_in_codes SET retry_token_hash = $2, attempt_count = 0
     WHERE email = $1 AND retry_token_hash IS NULL`,
    [email, retryTokenHash],
  );
}

/** Keeps a newer code, which the user can request while the email of this one is still failing. */
export function deleteUnsentSignInCode(database, { email, codeHmac }) {
  const sql = 'DELETE FROM sign_in_codes WHERE email = $1 AND code_hmac = $2';
  return executeStatement(database, sql, [email, codeHmac]);
}

export function deleteSignInCode(database, email) {
  return executeStatement(database, 'DELETE FROM sign_in_codes WHERE email = $1', [email]);
}

export function deleteExpiredSignInCodes(database, now) {
  return executeStatement(database, 'DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
}

export function insertSession(database, { tokenHash, email, now }) {
  return executeStatement(
    database,
    'INSERT INTO sessions (token_hash, auth_subject, last_used_at) VALUES ($1, $2, $3)',
    [tokenHash, email, now],
  );
}

/** Returns `{ session, profile }`, with a null profile before the account has one. */
export async function findAccount(database, { tokenHash, usedAfter }) {
  const row = await queryRow(
    database,
    `SELECT sessions.id AS session_id, sessions.last_used_at, profiles.id,
       sessions.auth_subject AS email, display_name, language, push_enabled
     FROM sessions LEFT JOIN profiles USING (auth_subject)
     WHERE token_hash = $1 AND last_used_at > $2`,
    [tokenHash, usedAfter],
  );
  if (!row) return undefined;
  const { sessionId, lastUsedAt, ...profile } = row;
  return {
    session: { id: sessionId, email: row.email, lastUsedAt },
    profile: profile.id ? profile : null,
  };
}

export function updateSessionLastUse(database, sessionId, now) {
  return executeStatement(database, 'UPDATE sessions SET last_used_at = $2 WHERE id = $1', [
    sessionId,
    now,
  ]);
}

/** Returns the token hashes of the deleted sessions. */
async function deleteSessionsWhere(database, condition, value) {
  const sql = `DELETE FROM sessions WHERE ${condition} RETURNING token_hash`;
  const rows = await queryRows(database, sql, [value]);
  return rows.map(({ tokenHash }) => tokenHash);
}

export function deleteSession(database, sessionId) {
  return deleteSessionsWhere(database, 'id = $1', sessionId);
}

export function deleteAccountSessions(database, email) {
  return deleteSessionsWhere(database, 'auth_subject = $1', email);
}

export function deleteUnusedSessions(database, usedAfter) {
  return deleteSessionsWhere(database, 'last_used_at <= $1', usedAfter);
}
