import { executeStatement, queryRow } from '../../database/queries.js';

export async function isChatSuspended(database, profileId) {
  const sql = 'SELECT is_chat_suspended FROM profiles WHERE id = $1';
  return (await queryRow(database, sql, [profileId])).isChatSuspended;
}

/** Returns the number of updated rows: 0 if no account has `profileId`. */
export function updateChatSuspension(database, { profileId, isSuspended }) {
  const sql = 'UPDATE profiles SET is_chat_suspended = $2 WHERE id = $1 AND deleted_at IS NULL';
  return executeStatement(database, sql, [profileId, isSuspended]);
}
