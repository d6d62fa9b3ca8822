import { queryRows } from '../../database/queries.js';
import { lockSpacesWhere } from '../../jobs/lockSpacesWhere.js';

/** Locks and returns the next spaces, in id order, that have a period left to process at `batch.now`. */
export function lockSpacesAwaitingCharges(transaction, batch) {
  return lockSpacesWhere(
    transaction,
    `(
       SELECT true FROM tenancies
       WHERE space_id = spaces.id AND next_charge_period <= get_last_charge_period(
         ($1::timestamptz AT TIME ZONE time_zone)::date,
         COALESCE(tenancies.rent_day, spaces.rent_day),
         reminder_lead_days
       )
       LIMIT 1
     )`,
    batch,
  );
}

/**
 * Processes every period from each tenancy's next_charge_period to its last charge period, and
 * advances next_charge_period past them. Returns `{ spaceId, memberId }` for each charged tenant.
 * The INSERT's condition is the set-based form of calculateCharge in the domain.
 */
export function insertOutstandingCharges(transaction, { spaceIds, now }) {
  return queryRows(
    transaction,
    `WITH schedules AS MATERIALIZED (
       SELECT tenancies.id AS tenancy_id, tenancies.space_id, member_id, monthly_rent_minor,
         COALESCE(tenancies.rent_day, spaces.rent_day) AS rent_day,
         (opened_at AT TIME ZONE time_zone)::date AS join_date, start_date, end_date,
         retained_due_dates, next_charge_period AS first_period,
         get_last_charge_period(
           ($2::timestamptz AT TIME ZONE time_zone)::date,
           COALESCE(tenancies.rent_day, spaces.rent_day),
           reminder_lead_days
         ) AS last_period
       FROM tenancies
       JOIN spaces ON spaces.id = tenancies.space_id
       WHERE tenancies.space_id = ANY ($1) AND is_current
     ),
     advanced_tenancies AS (
       UPDATE tenancies SET next_charge_period = add_periods(last_period, 1)
       FROM schedules
       WHERE tenancies.id = tenancy_id AND first_period <= last_period
     ),
     inserted_charges AS (
       INSERT INTO rent_charges (space_id, tenancy_id, member_id, period, amount_minor, due_date)
       SELECT space_id, tenancy_id, member_id, period, monthly_rent_minor, due_date
       FROM schedules,
         list_periods(first_period, last_period) AS period,
         COALESCE(
           (SELECT date FROM unnest(retained_due_dates) AS date WHERE get_period(date) = period),
           calculate_due_date(period, rent_day)
         ) AS due_date
       WHERE monthly_rent_minor > 0
         AND join_date <= due_date AND start_date <= due_date
         AND (end_date IS NULL OR due_date <= end_date)
       ON CONFLICT (member_id, period) WHERE NOT is_duplicate DO NOTHING
       RETURNING tenancy_id
     )
     SELECT space_id, member_id FROM schedules
     WHERE tenancy_id IN (SELECT tenancy_id FROM inserted_charges)`,
    [spaceIds, now],
  );
}
