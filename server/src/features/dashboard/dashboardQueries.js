import { iterateRows } from '../../database/iterateRows.js';
import { queryRows } from '../../database/queries.js';

/** The properties that the profile $1 manages, with their date and period at the instant $2. */
const WITH_PROPERTIES = `
  WITH properties AS MATERIALIZED (
    SELECT spaces.id, spaces.name, spaces.currency, today, get_period(today) AS period
    FROM members
    JOIN spaces ON spaces.id = members.space_id
    CROSS JOIN CAST($2::timestamptz AT TIME ZONE spaces.time_zone AS date) AS today
    WHERE members.profile_id = $1 AND members.is_manager AND spaces.kind = 'property'
  )`;

/** Joins the member `member_id`, whose name is then TENANT_NAME. */
const JOIN_TENANT = `
  JOIN members ON members.id = member_id
  LEFT JOIN profiles ON profiles.id = members.profile_id`;
const TENANT_NAME = 'COALESCE(display_name, guest_name)';

/**
 * One row for each property that `profileId` manages, in one statement. The three counts are
 * exclusive and cover the period that contains `now` in the property's time zone.
 */
export function listPropertySummaries(database, { profileId, now }) {
  return queryRows(
    database,
    `${WITH_PROPERTIES}
     SELECT properties.id AS space_id, properties.name, properties.currency, properties.period,
            today, tenant_count, rent_not_set_count,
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
              COALESCE(SUM(paid_minor), 0)::bigint AS collected_minor,
              COALESCE(SUM(amount_minor), 0)::bigint AS charged_minor
       FROM rent_charges
       WHERE space_id = properties.id AND period = properties.period AND status <> 'voided'
     ) AS current_charges
     CROSS JOIN LATERAL (
       SELECT count(*) FILTER (WHERE status = 'submitted') AS review_count,
              COALESCE(SUM(outstanding_minor) FILTER (WHERE period < properties.period), 0)::bigint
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

/** One row per tenant with overdue rent in any period, longest late first. */
export function listLateTenants(database, { profileId, now }) {
  return queryRows(
    database,
    `${WITH_PROPERTIES}
     SELECT properties.id AS space_id, member_id, ${TENANT_NAME} AS name, has_account,
       (SELECT room FROM tenancies WHERE id = tenancy_id) AS room, overdue_minor, paid_minor,
       charge_count, charge_id, due_date, today - due_date AS late_day_count
     FROM properties
     CROSS JOIN LATERAL (
       SELECT member_id, tenancy_id, SUM(outstanding_minor)::bigint AS overdue_minor,
         SUM(paid_minor)::bigint AS paid_minor, count(*) AS charge_count, min(due_date) AS due_date,
         (array_agg(id ORDER BY due_date))[1] AS charge_id
       FROM rent_charges
       -- is_charge_unpaid is the predicate of the partial index.
       WHERE space_id = properties.id AND is_charge_unpaid(status)
         AND is_charge_overdue(status, due_date, today)
       GROUP BY member_id, tenancy_id
     ) AS late
     ${JOIN_TENANT}
     ORDER BY late_day_count DESC, overdue_minor DESC, member_id`,
    [profileId, now],
  );
}

/** The charges that become overdue unless they are paid, earliest due first. */
export function listNotYetDueCharges(database, { profileId, now }) {
  return queryRows(
    database,
    `${WITH_PROPERTIES}
     SELECT properties.id AS space_id, member_id, ${TENANT_NAME} AS name,
       (SELECT room FROM tenancies WHERE id = tenancy_id) AS room, charge.period, due_date,
       outstanding_minor, paid_minor
     FROM properties
     JOIN rent_charges AS charge
       ON charge.space_id = properties.id AND is_charge_unpaid(status) AND status <> 'submitted'
         AND due_date >= today
     ${JOIN_TENANT}
     ORDER BY due_date, charge.id`,
    [profileId, now],
  );
}

/** The reminders that `profileId` has sent today in the properties that it manages. */
export function listTodaysReminders(database, { profileId, now }) {
  return queryRows(
    database,
    `${WITH_PROPERTIES}
     SELECT properties.id AS space_id, debtor_member_id, reminder_date
     FROM properties
     JOIN members ON members.space_id = properties.id AND members.profile_id = $1
     JOIN member_reminders AS reminder
       ON reminder.space_id = properties.id AND sender_member_id = members.id
         AND reminder_date = today
     ORDER BY debtor_member_id`,
    [profileId, now],
  );
}

/** One row per charge that awaits review, earliest due first. */
export function listReceiptsToReview(database, { profileId, now }) {
  return queryRows(
    database,
    `${WITH_PROPERTIES}
     SELECT properties.id AS space_id, member_id, ${TENANT_NAME} AS name, charge.id AS charge_id,
       charge.period,
       (
         SELECT amount_minor FROM receipts
         WHERE rent_charge_id = charge.id AND decision = 'none' AND NOT is_replaced
         ORDER BY upload_order DESC LIMIT 1
       ) AS amount_minor
     FROM properties
     JOIN rent_charges AS charge
       ON charge.space_id = properties.id AND is_charge_unpaid(status) AND status = 'submitted'
     ${JOIN_TENANT}
     ORDER BY due_date, charge.id`,
    [profileId, now],
  );
}

/** The tenancies that end within `dayCount` days, or have ended while the tenant has not left. */
export function listEndingLeases(database, { profileId, now, dayCount }) {
  return queryRows(
    database,
    `${WITH_PROPERTIES}
     SELECT properties.id AS space_id, member_id, ${TENANT_NAME} AS name, room, end_date,
       end_date - today AS remaining_day_count
     FROM properties
     JOIN tenancies
       ON tenancies.space_id = properties.id AND is_current AND end_date <= today + $3::integer
     ${JOIN_TENANT}
     WHERE left_at IS NULL
     ORDER BY end_date, member_id`,
    [profileId, now, dayCount],
  );
}

/** Totals the charges of each property's last `periodCount` periods, by currency and period. */
export function listRecentCollections(database, { profileId, now, periodCount }) {
  return queryRows(
    database,
    `${WITH_PROPERTIES}
     SELECT currency, totals.period, SUM(charged_minor)::bigint AS charged_minor,
       SUM(collected_minor)::bigint AS collected_minor
     FROM properties
     CROSS JOIN LATERAL (
       SELECT period, SUM(amount_minor) AS charged_minor, SUM(paid_minor) AS collected_minor
       FROM rent_charges
       WHERE space_id = properties.id AND status <> 'voided'
         AND period BETWEEN add_periods(properties.period, 1 - $3::integer) AND properties.period
       GROUP BY period
     ) AS totals
     GROUP BY currency, totals.period`,
    [profileId, now, periodCount],
  );
}

/** `months` has the totals of each period of `year` that has a charge or a payment. */
export function listPropertyYears(database, { profileId, now, year }) {
  return queryRows(
    database,
    `${WITH_PROPERTIES}
     SELECT id AS space_id, name, currency,
       LEAST(period, (SELECT min(period) FROM rent_charges WHERE space_id = properties.id))
         AS first_period,
       ARRAY(
         SELECT json_build_object(
           'period', period, 'chargedMinor', SUM(charged_minor),
           'collectedMinor', SUM(collected_minor), 'receivedMinor', SUM(received_minor)
         )
         FROM (
           SELECT period, amount_minor, paid_minor, 0 FROM rent_charges
           WHERE space_id = properties.id AND status <> 'voided'
             AND period BETWEEN $3::text || '-01' AND $3 || '-12'
           UNION ALL
           SELECT get_period(paid_date), 0, 0, amount_minor * CASE WHEN is_refund THEN -1 ELSE 1 END
           FROM rent_payments
           WHERE space_id = properties.id AND undone_at IS NULL
             AND paid_date BETWEEN make_date($3::integer, 1, 1) AND make_date($3::integer, 12, 31)
         ) AS amounts (period, charged_minor, collected_minor, received_minor)
         GROUP BY period
       ) AS months
     FROM properties
     ORDER BY name, id`,
    [profileId, now, year],
  );
}

/** The payments and refunds of `year` in every managed property, by their real dates. */
export function iterateYearPayments(transaction, { profileId, now, year }) {
  return iterateRows(
    transaction,
    `${WITH_PROPERTIES}
     SELECT paid_date, properties.name AS space_name, room, ${TENANT_NAME} AS tenant_name, is_refund,
       method, currency, amount_minor, note
     FROM properties
     JOIN rent_payments AS payment ON payment.space_id = properties.id
     JOIN tenancies ON tenancies.id = tenancy_id
     ${JOIN_TENANT}
     WHERE undone_at IS NULL
       AND paid_date BETWEEN make_date($3, 1, 1) AND make_date($3, 12, 31)
     ORDER BY paid_date, payment_order`,
    [profileId, now, year],
  );
}
