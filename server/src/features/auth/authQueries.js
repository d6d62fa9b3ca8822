import { executeStatement, queryRow, queryRows } from '../../database/queries.js';
import { SELECT_MEMBERSHIPS, toMembership } from '../members/memberQueries.js';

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

/**
 * Returns `{ session, profile, membership }`, with a null profile before the account has one.
 * `membership` is set if the account is a current member of `spaceId`, which saves a request below
 * a space its second round trip.
 */
export async function findAccount(database, { tokenHash, usedAfter, spaceId }) {
  const row = await queryRow(
    database,
    `SELECT sessions.id AS session_id, sessions.last_used_at, profiles.id,
       sessions.auth_subject AS email, display_name, language, push_enabled, membership.*
     FROM sessions LEFT JOIN profiles USING (auth_subject)
     LEFT JOIN (${SELECT_MEMBERSHIPS}) AS membership ON membership.profile_id = profiles.id
     WHERE token_hash = $2 AND last_used_at > $3`,
    [spaceId, tokenHash, usedAfter],
  );
  if (!row) return undefined;
  const { sessionId, lastUsedAt, id, email, displayName, language, pushEnabled, ...memberRow } =
    row;
  return {
    session: { id: sessionId, email, lastUsedAt },
    profile: id ? { id, email, displayName, language, pushEnabled } : null,
    membership: memberRow.memberId ? toMembership(memberRow) : undefined,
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
