import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

export function insertSession(database, { tokenHash, retryTokenHash, email, device, now }) {
  return executeStatement(
    database,
    `INSERT INTO sessions (token_hash, retry_token_hash, auth_subject, device_name, platform, last_used_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [tokenHash, retryTokenHash, email, device?.name, device?.platform, now],
  );
}

/** Most recently used first. A session that named no device takes its push token's platform. */
export function listSessions(database, { email, currentSessionId, usedAfter }) {
  return queryRows(
    database,
    `SELECT id, device_name, last_used_at, id = $2 AS is_current,
       coalesce(platform, (SELECT min(platform) FROM device_tokens WHERE session_id = sessions.id)) AS platform
     FROM sessions WHERE auth_subject = $1 AND last_used_at > $3
     ORDER BY is_current DESC, last_used_at DESC, id`,
    [email, currentSessionId, usedAfter],
  );
}

export function moveSessions(database, { previousEmail, email }) {
  const sql = 'UPDATE sessions SET auth_subject = $2 WHERE auth_subject = $1';
  return executeStatement(database, sql, [previousEmail, email]);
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
async function deleteSessionsWhere(database, condition, values) {
  const sql = `DELETE FROM sessions WHERE ${condition} RETURNING token_hash`;
  const rows = await queryRows(database, sql, values);
  return rows.map(({ tokenHash }) => tokenHash);
}

export function deleteSession(database, { email, sessionId }) {
  return deleteSessionsWhere(database, 'auth_subject = $1 AND id = $2', [email, sessionId]);
}

export function deleteRetriedSession(database, { email, retryTokenHash }) {
  const condition = 'auth_subject = $1 AND retry_token_hash = $2';
  return deleteSessionsWhere(database, condition, [email, retryTokenHash]);
}

export function deleteAccountSessions(database, email) {
  return deleteSessionsWhere(database, 'auth_subject = $1', [email]);
}

export function deleteUnusedSessions(database, usedAfter) {
  return deleteSessionsWhere(database, 'last_used_at <= $1', [usedAfter]);
}
