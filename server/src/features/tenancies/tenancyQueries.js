import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

const SELECT_CURRENT_TENANCIES = `
  SELECT tenancies.id, member_id, monthly_rent_minor, deposit_agreed_minor, start_date, end_date,
    tenancies.rent_day, (opened_at AT TIME ZONE time_zone)::date AS join_date, next_charge_period,
    to_json(retained_due_dates) AS retained_due_dates
  FROM tenancies
  JOIN members ON members.id = tenancies.member_id AND is_current
  JOIN spaces ON spaces.id = tenancies.space_id`;

export function listTenancies(database, { spaceId, memberId = null }) {
  return queryRows(
    database,
    `${SELECT_CURRENT_TENANCIES}
     WHERE tenancies.space_id = $1 AND ($2::uuid IS NULL OR member_id = $2)
     ORDER BY member_order`,
    [spaceId, memberId],
  );
}

export function findTenancy(database, { spaceId, memberId }) {
  return queryRow(
    database,
    `${SELECT_CURRENT_TENANCIES} WHERE tenancies.space_id = $1 AND member_id = $2`,
    [spaceId, memberId],
  );
}

/** Inserts the member's current tenancy, without terms. It starts on `today` until one is entered. */
export function insertTenancy(transaction, { spaceId, memberId, today, now }) {
  return executeStatement(
    transaction,
    `INSERT INTO tenancies (space_id, member_id, start_date, assumed_start_date, opened_at)
     VALUES ($1, $2, $3, $3, $4)`,
    [spaceId, memberId, today, now],
  );
}

/** next_charge_period starts at the period of `today` when the rent is first set. */
export function updateTenancyTerms(transaction, { memberId, today, input }) {
  return executeStatement(
    transaction,
    `UPDATE tenancies
     SET monthly_rent_minor = $2, deposit_agreed_minor = $3, start_date = $4, end_date = $5,
       rent_day = $6,
       next_charge_period =
         COALESCE(next_charge_period, CASE WHEN $2::bigint IS NOT NULL THEN get_period($7) END)
     WHERE member_id = $1 AND is_current`,
    [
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

export function clearAssumedStartDate(transaction, memberId) {
  const sql = 'UPDATE tenancies SET assumed_start_date = NULL WHERE member_id = $1 AND is_current';
  return executeStatement(transaction, sql, [memberId]);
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
     WHERE member_id = $1 AND is_current`,
    [memberId, today],
  );
}

/** Leaves the member without a current tenancy. The tenancy must have been closed. */
export function archiveTenancy(transaction, memberId) {
  const sql = 'UPDATE tenancies SET is_current = false WHERE member_id = $1 AND is_current';
  return executeStatement(transaction, sql, [memberId]);
}
