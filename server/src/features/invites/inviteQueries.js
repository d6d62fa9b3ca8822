import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

const STORED_COLUMNS = `id, invite_code, expires_at, monthly_rent_minor, deposit_agreed_minor,
  start_date, guest_member_id, role, needs_confirmation`;
const PERSONAL_INVITE_COLUMNS = `${STORED_COLUMNS},
  COALESCE(name, (SELECT guest_name FROM members WHERE members.id = guest_member_id)) AS name`;
const IS_OPEN = 'revoked_at IS NULL AND accepted_by IS NULL';

/** Finds a personal or a general invite, with its space. A general one has a null id and no terms. */
export function findInviteByCode(database, inviteCode) {
  return queryRow(
    database,
    `WITH invite AS (
       SELECT space_id, ${PERSONAL_INVITE_COLUMNS}, revoked_at, accepted_by
       FROM personal_invites WHERE invite_code = $1
       UNION ALL
       SELECT id, NULL, invite_code, invite_expires_at, NULL, NULL, NULL, NULL, NULL, false, NULL,
         NULL, NULL
       FROM spaces WHERE invite_code = $1 AND closed_at IS NULL
     )
     SELECT invite.id, expires_at, monthly_rent_minor, deposit_agreed_minor, start_date,
       guest_member_id, role, needs_confirmation, invite.name, revoked_at, accepted_by,
       space_id, spaces.name AS space_name, kind AS space_kind, currency, rent_day
     FROM invite JOIN spaces ON spaces.id = invite.space_id`,
    [inviteCode],
  );
}

export function updateGeneralInvite(database, spaceId, { inviteCode, expiresAt }) {
  const sql = 'UPDATE spaces SET invite_code = $2, invite_expires_at = $3 WHERE id = $1';
  return executeStatement(database, sql, [spaceId, inviteCode, expiresAt]);
}

/** Lists the personal invites that are neither used nor revoked, expired ones included. */
export function listOpenInvites(database, spaceId) {
  return queryRows(
    database,
    `SELECT ${PERSONAL_INVITE_COLUMNS} FROM personal_invites
     WHERE space_id = $1 AND ${IS_OPEN} ORDER BY created_at DESC, id`,
    [spaceId],
  );
}

export function findCreatedInvite(database, { id, createdBy }) {
  return queryRow(
    database,
    `SELECT ${PERSONAL_INVITE_COLUMNS} FROM personal_invites WHERE id = $1 AND created_by = $2`,
    [id, createdBy],
  );
}

/** Returns the invite, or undefined if the id is taken. */
export function insertPersonalInvite(database, invite) {
  return queryRow(
    database,
    `INSERT INTO personal_invites (${STORED_COLUMNS}, name, space_id, created_by, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${PERSONAL_INVITE_COLUMNS}`,
    [
      invite.id,
      invite.inviteCode,
      invite.expiresAt,
      invite.monthlyRentMinor,
      invite.depositAgreedMinor,
      invite.startDate,
      invite.guestMemberId,
      invite.role,
      invite.needsConfirmation,
      invite.name,
      invite.spaceId,
      invite.createdBy,
      invite.createdAt,
    ],
  );
}

export function markInviteAccepted(database, inviteId, memberId) {
  const sql = 'UPDATE personal_invites SET accepted_by = $2 WHERE id = $1';
  return executeStatement(database, sql, [inviteId, memberId]);
}

/** Returns the number of matching invites, so a repeat returns 1 and a used invite 0. */
export function revokeInviteById(database, { spaceId, inviteId, now }) {
  return executeStatement(
    database,
    `UPDATE personal_invites SET revoked_at = coalesce(revoked_at, $3)
     WHERE space_id = $1 AND id = $2 AND accepted_by IS NULL`,
    [spaceId, inviteId, now],
  );
}

function revokeMemberInvites(database, memberColumn, { spaceId, memberId, now }) {
  return executeStatement(
    database,
    `UPDATE personal_invites SET revoked_at = $3
     WHERE space_id = $1 AND ${memberColumn} = $2 AND ${IS_OPEN}`,
    [spaceId, memberId, now],
  );
}

/** Revokes the open invites that would take over `revocation.memberId`, and returns their number. */
export function revokeTakeOverInvites(database, revocation) {
  return revokeMemberInvites(database, 'guest_member_id', revocation);
}

/** Revokes the open invites that `revocation.memberId` created. */
export function revokeCreatedInvites(database, revocation) {
  return revokeMemberInvites(database, 'created_by', revocation);
}

export function revokeSpaceInvites(database, { spaceId, now }) {
  const sql = `UPDATE personal_invites SET revoked_at = $2 WHERE space_id = $1 AND ${IS_OPEN}`;
  return executeStatement(database, sql, [spaceId, now]);
}

export function deleteInvitesExpiredBefore(database, instant) {
  const sql = 'DELETE FROM personal_invites WHERE expires_at < $1';
  return executeStatement(database, sql, [instant]);
}
