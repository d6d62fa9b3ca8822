import { queryRows } from '../../database/queries.js';

/**
 * One row for each property that `profileId` manages, in one statement. The three counts are
 * exclusive and cover the period that contains `now` in the property's time zone.
 */
export function listPropertySummaries(database, { profileId, now }) {
  return queryRows(
    database,
    `WITH properties AS MATERIALIZED (
       SELECT spaces.id, spaces.name, spaces.currency, today, get_period(today) AS period
       FROM members
       JOIN spaces ON spaces.id = members.space_id
       CROSS JOIN CAST($2::timestamptz AT TIME ZONE spaces.time_zone AS date) AS today
       WHERE members.profile_id = $1 AND members.is_manager AND spaces.kind = 'property'
     )
     SELECT properties.id AS space_id, properties.name, properties.currency, properties.period,
            tenant_count, rent_not_set_count,
            paid_count, charge_count - paid_count - overdue_count AS pending_count, overdue_count,
            collected_minor, charged_minor,
            review_count, earlier_unpaid_minor, earlier_unpaid_period_count, earliest_unpaid_period,
            open_maintenance_count
     FROM properties
     CROSS JOIN LATERAL (
       SELECT count(*) AS tenant_count,
              count(*) FILTER (WHERE monthly_rent_minor IS NULL) AS rent_not_set_count
       FROM tenancies
       WHERE space_id = properties.id AND is_current
         AND (end_date IS NULL OR end_date >= today)
         AND member_id NOT IN (
           SELECT id FROM members WHERE space_id = properties.id AND left_at IS NOT NULL
         )
     ) AS tenants
     CROSS JOIN LATERAL (
       SELECT count(*) AS charge_count,
              count(*) FILTER (WHERE status = 'paid') AS paid_count,
              count(*) FILTER (WHERE is_charge_overdue(status, due_date, today)) AS overdue_count,
              COALESCE(SUM(amount_minor) FILTER (WHERE status = 'paid'), 0)::bigint
                AS collected_minor,
              COALESCE(SUM(amount_minor), 0)::bigint AS charged_minor
       FROM rent_charges
       WHERE space_id = properties.id AND period = properties.period AND status <> 'voided'
     ) AS current_charges
     CROSS JOIN LATERAL (
       SELECT count(*) FILTER (WHERE status = 'submitted') AS review_count,
              COALESCE(SUM(amount_minor) FILTER (WHERE period < properties.period), 0)::bigint
                AS earlier_unpaid_minor,
              count(DISTINCT period) FILTER (WHERE period < properties.period)
                AS earlier_unpaid_period_count,
              min(period) FILTER (WHERE period < properties.period) AS earliest_unpaid_period
       FROM rent_charges
       WHERE space_id = properties.id AND is_charge_unpaid(status)
     ) AS unpaid_charges
     CROSS JOIN LATERAL (
       SELECT count(*) AS open_maintenance_count
       FROM maintenance_requests
       WHERE space_id = properties.id AND status IN ('open', 'in_progress')
     ) AS maintenance
     ORDER BY properties.name, properties.id`,
    [profileId, now],
  );
}
