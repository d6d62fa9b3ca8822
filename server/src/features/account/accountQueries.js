import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

/** Lists every member row of the profile, departed ones included, in join order. */
export function listMemberships(database, { profileId, now }) {
  return queryRows(
    database,
    `SELECT members.id AS member_id, members.left_at IS NULL AS is_active,
       spaces.id AS space_id, spaces.name AS space_name, spaces.currency,
       spaces.closed_at IS NOT NULL AS is_space_closed,
       others.account_count > 0 AS has_other_accounts,
       members.is_manager AND others.manager_count = 0 AS is_sole_manager,
       EXISTS (
         SELECT FROM tenancies
         WHERE member_id = members.id AND is_current
           AND num_nonnulls(monthly_rent_minor, deposit_agreed_minor) > 0
           AND (end_date IS NULL OR end_date >= ($2::timestamptz AT TIME ZONE time_zone)::date)
       ) AS has_running_tenancy
     FROM members
     JOIN spaces ON spaces.id = members.space_id
     CROSS JOIN LATERAL (
       SELECT count(*) AS account_count, count(*) FILTER (WHERE is_manager) AS manager_count
       FROM members other
       WHERE other.space_id = spaces.id AND other.id <> members.id AND has_account AND left_at IS NULL
     ) AS others
     WHERE members.profile_id = $1
     ORDER BY members.joined_at, spaces.name, spaces.id`,
    [profileId, now],
  );
}

/** The deposits and the credit that the space's tenants would get back. */
export async function sumHeldAmounts(database, spaceId) {
  const sql = `SELECT COALESCE(sum(held_minor + credit_minor), 0)::bigint AS held_minor
    FROM deposits JOIN tenancies ON tenancies.id = tenancy_id WHERE deposits.space_id = $1`;
  const { heldMinor } = await queryRow(database, sql, [spaceId]);
  return heldMinor;
}

export async function countSubmittedCharges(database, memberId) {
  const sql = `SELECT count(*) FROM rent_charges WHERE member_id = $1 AND status = 'submitted'`;
  const { count } = await queryRow(database, sql, [memberId]);
  return count;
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
