import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

// The name is null once the member's account is deleted. As a join, it can read every profile.
const SELECT_MEMBERS = `
  SELECT members.id, space_id, role, is_manager, has_account, member_order, joined_at, left_at,
    coalesce((SELECT display_name FROM profiles WHERE id = profile_id), guest_name) AS name,
    ARRAY(SELECT source_member_id FROM member_merges WHERE target_member_id = members.id)
      AS merged_member_ids
  FROM members`;
const SELECT_SPACE_MEMBERS = `${SELECT_MEMBERS} WHERE space_id = $1`;

/** Lists the members in member order, departed ones included. */
export function listMembers(database, spaceId) {
  return queryRows(database, `${SELECT_SPACE_MEMBERS} ORDER BY member_order`, [spaceId]);
}

export function listMembersOfSpaces(database, spaceIds) {
  const sql = `${SELECT_MEMBERS} WHERE space_id = ANY($1) ORDER BY member_order`;
  return queryRows(database, sql, [spaceIds]);
}

/** Like listMembersOfSpaces, with each member's `moveInDate` and `moveOutDate`. */
export function listMembersWithMoveDates(database, spaceIds) {
  return queryRows(
    database,
    `SELECT member.*, move_in_date, move_out_date
     FROM (${SELECT_MEMBERS} WHERE space_id = ANY($1)) AS member
     LEFT JOIN member_residences ON member_id = member.id AND member_residences.space_id = ANY($1)
     ORDER BY member_order`,
    [spaceIds],
  );
}

/** Lists each tenant's entered dates. The two flags follow today in the space's time zone. */
export function listResidences(database, spaceIds, now) {
  return queryRows(
    database,
    `SELECT member_id, move_in_date, move_out_date,
       (move_in_date > ($2::timestamptz AT TIME ZONE time_zone)::date) IS TRUE AS is_awaiting_move_in,
       (move_out_date < ($2::timestamptz AT TIME ZONE time_zone)::date) IS TRUE AS has_moved_out
     FROM member_residences JOIN spaces ON spaces.id = space_id
     WHERE space_id = ANY($1)`,
    [spaceIds, now],
  );
}

export function findMember(database, spaceId, memberId) {
  return queryRow(database, `${SELECT_SPACE_MEMBERS} AND members.id = $2`, [spaceId, memberId]);
}

export function findProfileMember(database, spaceId, profileId) {
  return queryRow(database, `${SELECT_SPACE_MEMBERS} AND profile_id = $2`, [spaceId, profileId]);
}

export function listManagers(database, spaceId) {
  const sql = `${SELECT_SPACE_MEMBERS} AND is_manager ORDER BY member_order`;
  return queryRows(database, sql, [spaceId]);
}

/** The current members of the space $1, as rows for toMembership. */
export const SELECT_MEMBERSHIPS = `
  SELECT space_id, kind, name, currency, rent_day, reminder_lead_days, time_zone,
    members.id AS member_id, profile_id, role, is_manager, joined_at
  FROM members JOIN spaces ON spaces.id = members.space_id
  WHERE space_id = $1 AND left_at IS NULL`;

export function toMembership(row) {
  const { spaceId, memberId, profileId, role, isManager, joinedAt, ...space } = row;
  return {
    space: { id: spaceId, ...space },
    member: { id: memberId, profileId, role, isManager, joinedAt },
  };
}

/** Returns `{ space, member }` if the profile is a current member of the space. */
export async function findMembership(database, spaceId, profileId) {
  const sql = `${SELECT_MEMBERSHIPS} AND profile_id = $2`;
  const row = await queryRow(database, sql, [spaceId, profileId]);
  return row && toMembership(row);
}

/** Returns the profile's current members in `spaceIds`, as `{ id, spaceId, isManager }`. */
export function listProfileMembers(database, profileId, spaceIds) {
  return queryRows(
    database,
    `SELECT id, space_id, is_manager FROM members
     WHERE profile_id = $1 AND space_id = ANY ($2) AND left_at IS NULL`,
    [profileId, spaceIds],
  );
}

export async function countCurrentSpaces(database, profileId) {
  const sql = 'SELECT count(*) FROM members WHERE profile_id = $1 AND left_at IS NULL';
  const { count } = await queryRow(database, sql, [profileId]);
  return count;
}

export async function listMemberSpaceIds(database, profileId) {
  const sql = 'SELECT space_id FROM members WHERE profile_id = $1';
  const rows = await queryRows(database, sql, [profileId]);
  return rows.map(({ spaceId }) => spaceId);
}

export async function countCurrentMembers(database, spaceId) {
  const sql = 'SELECT count(*) FROM members WHERE space_id = $1 AND left_at IS NULL';
  const { count } = await queryRow(database, sql, [spaceId]);
  return count;
}

const NEXT_MEMBER_ORDER =
  '(SELECT coalesce(max(member_order), 0) + 1 FROM members WHERE space_id = $1)';

/** Returns `{ id }`, or undefined if the id is taken. */
export function insertNamedMember(transaction, { id, spaceId, name, role, joinedAt }) {
  return queryRow(
    transaction,
    `INSERT INTO members (space_id, id, guest_name, role, member_order, joined_at)
     VALUES ($1, $2, $3, $4, ${NEXT_MEMBER_ORDER}, $5)
     ON CONFLICT (id) DO NOTHING
     RETURNING id`,
    [spaceId, id, name, role, joinedAt],
  );
}

/** Inserts the profile's member row, or reopens the one that it left. */
export function upsertAccountMember(transaction, { spaceId, profileId, role, isManager, now }) {
  return executeStatement(
    transaction,
    `INSERT INTO members (space_id, profile_id, role, is_manager, member_order, joined_at)
     VALUES ($1, $2, $3, $4, ${NEXT_MEMBER_ORDER}, $5)
     ON CONFLICT (profile_id, space_id) DO UPDATE SET role = $3, joined_at = $5, left_at = NULL`,
    [spaceId, profileId, role, isManager, now],
  );
}

export function attachProfile(transaction, { memberId, profileId, role, now }) {
  return executeStatement(
    transaction,
    `UPDATE members SET profile_id = $2, guest_name = NULL, role = $3, joined_at = $4
     WHERE id = $1`,
    [memberId, profileId, role, now],
  );
}

/** Turns a tenant with an account into a tenant by `name`. */
export function detachProfile(transaction, { memberId, name }) {
  const sql = 'UPDATE members SET profile_id = NULL, guest_name = $2 WHERE id = $1';
  return executeStatement(transaction, sql, [memberId, name]);
}

export function updateMemberName(transaction, memberId, name) {
  const sql = 'UPDATE members SET guest_name = $2 WHERE id = $1';
  return executeStatement(transaction, sql, [memberId, name]);
}

export function updateMemberRole(transaction, memberId, role) {
  const sql = 'UPDATE members SET role = $2 WHERE id = $1';
  return executeStatement(transaction, sql, [memberId, role]);
}

/** Returns `{ id, profileId, isManager }`. */
export function updateManagerFlag(transaction, memberId, isManager) {
  const sql =
    'UPDATE members SET is_manager = $2 WHERE id = $1 RETURNING id, profile_id, is_manager';
  return queryRow(transaction, sql, [memberId, isManager]);
}

/** Returns `{ profileId }`, which is null for a member without an account. */
export function markMemberDeparted(transaction, memberId, now) {
  const sql = 'UPDATE members SET left_at = $2 WHERE id = $1 RETURNING profile_id';
  return queryRow(transaction, sql, [memberId, now]);
}

export function clearMemberDeparture(transaction, memberId) {
  return executeStatement(transaction, 'UPDATE members SET left_at = NULL WHERE id = $1', [
    memberId,
  ]);
}
