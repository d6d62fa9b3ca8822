import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

const SELECT_TENANCIES = `
  SELECT tenancies.id, member_id, monthly_rent_minor, deposit_agreed_minor, start_date, end_date,
    tenancies.rent_day, (joined_at AT TIME ZONE time_zone)::date AS join_date, next_charge_period,
    to_json(retained_due_dates) AS retained_due_dates
  FROM tenancies
  JOIN members ON members.id = tenancies.member_id
  JOIN spaces ON spaces.id = tenancies.space_id`;

export function listTenancies(database, { spaceId, memberId = null }) {
  return queryRows(
    database,
    `${SELECT_TENANCIES}
     WHERE tenancies.space_id = $1 AND ($2::uuid IS NULL OR member_id = $2)
     ORDER BY member_order`,
    [spaceId, memberId],
  );
}

export function findTenancy(database, { spaceId, memberId }) {
  return queryRow(
    database,
    `${SELECT_TENANCIES} WHERE tenancies.space_id = $1 AND member_id = $2`,
    [spaceId, memberId],
  );
}

/** next_charge_period starts at the period of `today` when the rent is first set. */
export function upsertTenancy(transaction, { spaceId, memberId, today, input }) {
  return executeStatement(
    transaction,
    `INSERT INTO tenancies (space_id, member_id, monthly_rent_minor, deposit_agreed_minor,
       start_date, end_date, rent_day, next_charge_period)
     VALUES ($1, $2, $3, $4, $5, $6, $7, CASE WHEN $3::bigint IS NOT NULL THEN get_period($8) END)
     ON CONFLICT (member_id) DO UPDATE SET
       monthly_rent_minor = excluded.monthly_rent_minor,
       deposit_agreed_minor = excluded.deposit_agreed_minor,
       start_date = excluded.start_date,
       end_date = excluded.end_date,
       rent_day = excluded.rent_day,
       next_charge_period = COALESCE(tenancies.next_charge_period, excluded.next_charge_period)`,
    [
      spaceId,
      memberId,
      input.monthlyRentMinor,
      input.depositAgreedMinor,
      input.startDate,
      input.endDate,
      input.rentDay,
      today,
    ],
  );
}

export function setAssumedStartDate(transaction, memberId, assumedStartDate) {
  const sql = 'UPDATE tenancies SET assumed_start_date = $2 WHERE member_id = $1';
  return executeStatement(transaction, sql, [memberId, assumedStartDate]);
}

export function setRetainedDueDates(transaction, tenancyId, retainedDueDates) {
  const sql = 'UPDATE tenancies SET retained_due_dates = $2 WHERE id = $1';
  return executeStatement(transaction, sql, [tenancyId, retainedDueDates]);
}

/** Ends the tenancy on `today` at the latest. Returns the number of tenancies ended, 0 or 1. */
export function closeTenancy(transaction, { memberId, today }) {
  return executeStatement(
    transaction,
    `UPDATE tenancies
     SET start_date = LEAST(start_date, $2), end_date = LEAST(end_date, $2),
       next_charge_period = NULL, retained_due_dates = '{}'
     WHERE member_id = $1`,
    [memberId, today],
  );
}
