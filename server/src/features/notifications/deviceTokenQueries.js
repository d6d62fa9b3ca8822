import { executeStatement } from '../../database/queries.js';

/** A session is one device, so its new token replaces its previous one. */
export function upsertDeviceToken(database, { token, platform, profileId, sessionId }) {
  return executeStatement(
    database,
    `WITH replaced AS (DELETE FROM device_tokens WHERE session_id = $4 AND token <> $1)
     INSERT INTO device_tokens (token, platform, profile_id, session_id)
     SELECT $1, $2, $3, id FROM sessions WHERE id = $4 FOR KEY SHARE
     ON CONFLICT (token) DO UPDATE SET platform = $2, profile_id = $3, session_id = $4`,
    [token, platform, profileId, sessionId],
  );
}

export function deleteDeviceToken(database, token) {
  return executeStatement(database, 'DELETE FROM device_tokens WHERE token = $1', [token]);
}
