import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

export const TENANCY_COLUMNS = `
  tenancies.id, tenancies.member_id, version, room, monthly_rent_minor, maintenance_fee_minor,
  deposit_agreed_minor, start_date, end_date, tenancies.rent_day, paid_through_period, rent_change,
  move_in_part, move_out_part, waiting_lines, credit_minor, is_current,
  left_at IS NOT NULL OR NOT is_current AS has_left,
  (opened_at AT TIME ZONE time_zone)::date AS join_date, next_charge_period,
  to_json(retained_due_dates) AS retained_due_dates,
  ARRAY(
    SELECT period FROM tenancies AS other
    JOIN rent_charges AS charge ON (charge.member_id, charge.tenancy_id) = (other.member_id, other.id)
    WHERE other.member_id = tenancies.member_id AND other.id <> tenancies.id
      AND NOT is_duplicate AND (status <> 'voided' OR decided_by IS NOT NULL)
  ) AS unavailable_periods`;

export const TENANCY_TABLES = `
  tenancies
  JOIN members ON members.id = tenancies.member_id
  JOIN spaces ON spaces.id = tenancies.space_id`;

const SELECT_CURRENT_TENANCIES = `SELECT ${TENANCY_COLUMNS} FROM ${TENANCY_TABLES} WHERE is_current`;

export function listTenancies(database, { spaceId, memberId = null }) {
  return queryRows(
    database,
    `${SELECT_CURRENT_TENANCIES}
       AND tenancies.space_id = $1 AND ($2::uuid IS NULL OR tenancies.member_id = $2)
     ORDER BY member_order`,
    [spaceId, memberId],
  );
}

export function findTenancy(database, { spaceId, memberId }) {
  return queryRow(
    database,
    `${SELECT_CURRENT_TENANCIES} AND tenancies.space_id = $1 AND tenancies.member_id = $2`,
    [spaceId, memberId],
  );
}

/** The space's tenancies, earlier ones included, that did not end before `sinceDate`. */
export function listTenanciesSince(database, { spaceId, sinceDate }) {
  return queryRows(
    database,
    `SELECT ${TENANCY_COLUMNS} FROM ${TENANCY_TABLES}
     WHERE tenancies.space_id = $1 AND (end_date IS NULL OR end_date >= $2)
     ORDER BY start_date, member_order`,
    [spaceId, sinceDate],
  );
}

/** Returns `tenancyId` if it is one of the member's, or without it the id of the current tenancy. */
export async function findTenancyId(database, { spaceId, memberId, tenancyId = null }) {
  const tenancy = await queryRow(
    database,
    `SELECT id FROM tenancies
     WHERE space_id = $1 AND member_id = $2 AND COALESCE(id = $3, is_current)`,
    [spaceId, memberId, tenancyId],
  );
  return tenancy?.id;
}

/** The profile's tenancies in the spaces that it has not left. */
export function listProfileTenancies(database, profileId) {
  const sql = `${SELECT_CURRENT_TENANCIES} AND profile_id = $1 AND left_at IS NULL`;
  return queryRows(database, sql, [profileId]);
}

/** The ids of all the members' tenancies, earlier ones included. */
export async function listTenancyIds(database, memberIds) {
  const sql = 'SELECT id FROM tenancies WHERE member_id = ANY ($1)';
  const tenancies = await queryRows(database, sql, [memberIds]);
  return tenancies.map(({ id }) => id);
}

/** Lists `{ id, startDate, endDate }` for every tenancy of the member, earlier ones included. */
export function listTenancyDates(database, memberId) {
  return queryRows(
    database,
    'SELECT id, start_date, end_date FROM tenancies WHERE member_id = $1 ORDER BY start_date, id',
    [memberId],
  );
}

/** Inserts the member's current tenancy, without terms. Without `startDate` it starts on `today`. */
export function insertTenancy(transaction, { spaceId, memberId, startDate, today, now }) {
  return executeStatement(
    transaction,
    `INSERT INTO tenancies (space_id, member_id, start_date, assumed_start_date, opened_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [spaceId, memberId, startDate ?? today, startDate ? null : today, now],
  );
}

/** A tenancy's `leaseReminderDate` is stored only together with a new end date. */
export function updateTenancies(transaction, tenancies) {
  return executeStatement(
    transaction,
    `UPDATE tenancies
     SET version = input.version, room = input.room, monthly_rent_minor = "monthlyRentMinor",
       maintenance_fee_minor = "maintenanceFeeMinor", deposit_agreed_minor = "depositAgreedMinor",
       start_date = "startDate", end_date = "endDate", rent_day = "rentDay",
       paid_through_period = "paidThroughPeriod", rent_change = "rentChange",
       move_in_part = "moveInPart", move_out_part = "moveOutPart", waiting_lines = "waitingLines",
       credit_minor = "creditMinor", next_charge_period = "nextChargePeriod",
       retained_due_dates = "retainedDueDates",
       lease_reminder_date =
         CASE WHEN end_date = "endDate" THEN lease_reminder_date ELSE "leaseReminderDate" END
     FROM json_to_recordset($1) AS input (
       id uuid, version integer, room text, "monthlyRentMinor" bigint, "maintenanceFeeMinor" bigint,
       "depositAgreedMinor" bigint, "startDate" date, "endDate" date, "rentDay" integer,
       "paidThroughPeriod" text, "rentChange" jsonb, "moveInPart" jsonb, "moveOutPart" jsonb,
       "waitingLines" jsonb, "creditMinor" bigint, "nextChargePeriod" text,
       "retainedDueDates" date[], "leaseReminderDate" date
     )
     WHERE tenancies.id = input.id`,
    [JSON.stringify(tenancies)],
  );
}

/** Stops all charging. A tenancy without an end date ends on `today`. */
export function closeTenancy(transaction, { tenancyId, today }) {
  return executeStatement(
    transaction,
    `UPDATE tenancies
     SET start_date = LEAST(start_date, COALESCE(end_date, $2)), end_date = COALESCE(end_date, $2),
       next_charge_period = NULL, rent_change = NULL, lease_reminder_date = NULL
     WHERE id = $1`,
    [tenancyId, today],
  );
}

/** Leaves the member without a current tenancy. The tenancy must have been closed. */
export function archiveTenancy(transaction, memberId) {
  const sql = 'UPDATE tenancies SET is_current = false WHERE member_id = $1 AND is_current';
  return executeStatement(transaction, sql, [memberId]);
}
