import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

const INVALID_PARAMETER_VALUE = '22023';

const NEEDS_RENT_ACCOUNT_CONFIRMATION = `
  bank_details IS NOT NULL AND NOT is_rent_account_confirmed AS needs_rent_account_confirmation`;

const SELECT_PROFILE_SPACES = `
  SELECT spaces.id, kind, name, currency, rent_day, reminder_lead_days, time_zone, bank_details,
    icon, color, invite_code, invite_expires_at, ${NEEDS_RENT_ACCOUNT_CONFIRMATION},
    (SELECT count(*) FROM members WHERE space_id = spaces.id AND left_at IS NULL) AS member_count,
    json_build_object('id', own.id, 'role', own.role, 'isManager', own.is_manager) AS member
  FROM members AS own JOIN spaces ON spaces.id = own.space_id
  WHERE own.profile_id = $1 AND own.left_at IS NULL`;

export function listProfileSpaces(database, profileId) {
  return queryRows(database, `${SELECT_PROFILE_SPACES} ORDER BY own.joined_at, name`, [profileId]);
}

export function findProfileSpace(database, profileId, spaceId) {
  return queryRow(database, `${SELECT_PROFILE_SPACES} AND spaces.id = $2`, [profileId, spaceId]);
}

export function findCreatedSpace(database, profileId, spaceId) {
  const sql = `${SELECT_PROFILE_SPACES} AND spaces.id = $2 AND spaces.created_by = $1`;
  return queryRow(database, sql, [profileId, spaceId]);
}

export function getSpaceSettings(database, spaceId) {
  return queryRow(database, 'SELECT currency, time_zone FROM spaces WHERE id = $1', [spaceId]);
}

/** Returns `{ id }`, or undefined if the id is taken. */
export function insertSpace(database, space) {
  return queryRow(
    database,
    `INSERT INTO spaces (id, kind, name, currency, rent_day, reminder_lead_days, time_zone,
       invite_code, invite_expires_at, created_by, created_at, icon, color)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     ON CONFLICT (id) DO NOTHING
     RETURNING id`,
    [
      space.id,
      space.kind,
      space.name,
      space.currency,
      space.rentDay,
      space.reminderLeadDays,
      space.timeZone,
      space.inviteCode,
      space.inviteExpiresAt,
      space.createdBy,
      space.createdAt,
      space.icon,
      space.color,
    ],
  );
}

export function updateSpaceRow(database, space) {
  return executeStatement(
    database,
    `UPDATE spaces SET name = $2, currency = $3, rent_day = $4, reminder_lead_days = $5,
       time_zone = $6, icon = $7, color = $8
     WHERE id = $1`,
    [
      space.id,
      space.name,
      space.currency,
      space.rentDay,
      space.reminderLeadDays,
      space.timeZone,
      space.icon,
      space.color,
    ],
  );
}

export async function needsRentAccountConfirmation(database, spaceId) {
  const sql = `SELECT ${NEEDS_RENT_ACCOUNT_CONFIRMATION} FROM spaces WHERE id = $1`;
  const space = await queryRow(database, sql, [spaceId]);
  return space.needsRentAccountConfirmation;
}

/** Returns whether any amount is stored in the space's currency. */
export async function hasStoredAmount(database, spaceId) {
  const { hasAmount } = await queryRow(
    database,
    `SELECT EXISTS (
       SELECT FROM expenses WHERE space_id = $1
       UNION ALL SELECT FROM settlements WHERE space_id = $1
       UNION ALL SELECT FROM rent_charges WHERE space_id = $1
       UNION ALL SELECT FROM rent_payments WHERE space_id = $1
       UNION ALL SELECT FROM deposit_entries WHERE space_id = $1
       UNION ALL SELECT FROM recurring_bills WHERE space_id = $1 AND amount_minor IS NOT NULL
       UNION ALL SELECT FROM tenancies
         WHERE space_id = $1
           AND num_nonnulls(monthly_rent_minor, deposit_agreed_minor, NULLIF(maintenance_fee_minor, 0)) > 0
       UNION ALL SELECT FROM personal_invites
         WHERE space_id = $1 AND revoked_at IS NULL AND accepted_by IS NULL
           AND num_nonnulls(monthly_rent_minor, deposit_agreed_minor) > 0
     ) AS has_amount`,
    [spaceId],
  );
  return hasAmount;
}

/** Takes the pool, because the error of an unknown `timeZone` would abort a transaction. */
export async function isDatabaseTimeZone(pool, timeZone) {
  try {
    await executeStatement(pool, `SELECT timestamptz 'epoch' AT TIME ZONE $1`, [timeZone]);
    return true;
  } catch (error) {
    if (error.code === INVALID_PARAMETER_VALUE) return false;
    throw error;
  }
}
