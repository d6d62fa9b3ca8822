import { executeStatement, queryRow } from '../../database/queries.js';

const PROFILE_COLUMNS = 'id, auth_subject AS email, display_name, language, push_enabled';

export function findProfile(database, email) {
  const sql = `SELECT ${PROFILE_COLUMNS} FROM profiles WHERE auth_subject = $1`;
  return queryRow(database, sql, [email]);
}

/** Delays the account's deletion and its other joins. Returns undefined if it is already deleted. */
export function lockActiveProfile(transaction, profileId) {
  const sql = 'SELECT id FROM profiles WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE';
  return queryRow(transaction, sql, [profileId]);
}

export function upsertProfile(database, { email, displayName, language, pushEnabled, now }) {
  return queryRow(
    database,
    `INSERT INTO profiles (auth_subject, display_name, language, push_enabled, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (auth_subject) DO UPDATE SET display_name = $2, language = $3, push_enabled = $4
     RETURNING ${PROFILE_COLUMNS}`,
    [email, displayName, language, pushEnabled, now],
  );
}

/** Changes only the given fields and push toggles. Undefined if the account is deleted. */
export function updateProfile(database, { profileId, displayName, language, pushEnabled = {} }) {
  return queryRow(
    database,
    `UPDATE profiles
     SET display_name = coalesce($2, display_name), language = coalesce($3, language),
       push_enabled = push_enabled || $4::jsonb
     WHERE id = $1 AND deleted_at IS NULL
     RETURNING ${PROFILE_COLUMNS}`,
    [profileId, displayName, language, pushEnabled],
  );
}

/** Locks the profile and returns its email, which is null if the account is deleted. */
export async function lockProfileEmail(transaction, profileId) {
  const sql = 'SELECT auth_subject AS email FROM profiles WHERE id = $1 FOR UPDATE';
  const { email } = await queryRow(transaction, sql, [profileId]);
  return email;
}

export function updateProfileEmail(database, { profileId, email }) {
  const sql = 'UPDATE profiles SET auth_subject = $2 WHERE id = $1';
  return executeStatement(database, sql, [profileId, email]);
}
