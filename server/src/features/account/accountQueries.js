import { executeStatement, queryRows } from '../../database/queries.js';

/** Lists every member row of the profile, departed ones included, in join order. */
export function listMemberships(database, profileId) {
  return queryRows(
    database,
    `SELECT members.id AS member_id, members.is_manager, members.left_at IS NULL AS is_active,
       spaces.id AS space_id, spaces.name AS space_name, spaces.currency,
       EXISTS (
         SELECT FROM members other
         WHERE other.space_id = spaces.id AND other.profile_id <> $1 AND other.left_at IS NULL
       ) AS has_other_accounts
     FROM members JOIN spaces ON spaces.id = members.space_id
     WHERE members.profile_id = $1
     ORDER BY members.joined_at, spaces.name, spaces.id`,
    [profileId],
  );
}

/** Locks in id order, so that two deletions that share spaces cannot deadlock. */
export function lockProfileSpaces(transaction, profileId) {
  return executeStatement(
    transaction,
    `SELECT FROM spaces
     WHERE id IN (SELECT space_id FROM members WHERE profile_id = $1)
     ORDER BY id FOR NO KEY UPDATE`,
    [profileId],
  );
}

export function anonymizeProfile(transaction, profileId, now) {
  return executeStatement(
    transaction,
    'UPDATE profiles SET auth_subject = NULL, display_name = NULL, deleted_at = $2 WHERE id = $1',
    [profileId, now],
  );
}

export function deleteProfileNotifications(transaction, profileId) {
  return executeStatement(transaction, 'DELETE FROM notifications WHERE profile_id = $1', [
    profileId,
  ]);
}

/** Returns the changed requests as `{ spaceId, memberId, photos }`, with their previous photos. */
export function eraseMaintenancePhotos(transaction, memberIds) {
  return queryRows(
    transaction,
    `UPDATE maintenance_requests SET photos = '{}'
     FROM maintenance_requests AS previous
     WHERE previous.id = maintenance_requests.id
       AND previous.reporter = ANY ($1) AND previous.photos <> '{}'
     RETURNING previous.space_id, previous.reporter AS member_id, previous.photos`,
    [memberIds],
  );
}
