-- Version 1.0.0 reused the tenancy of a tenant who returned, so a new deposit was added to one that
-- had been returned. What was settled before the return becomes an earlier tenancy.
WITH returned_tenancies AS MATERIALIZED (
  SELECT tenancies.id, gen_random_uuid() AS earlier_id, tenancies.space_id, member_id, opened_at,
    (opened_at AT TIME ZONE time_zone)::date AS return_date,
    min(entry.created_at) AS first_created_at
  FROM tenancies
  JOIN spaces ON spaces.id = tenancies.space_id
  JOIN deposit_entries AS entry ON tenancy_id = tenancies.id
  WHERE entry.created_at < opened_at AND deleted_at IS NULL
  GROUP BY tenancies.id, time_zone
  HAVING SUM(CASE WHEN type = 'paid' THEN amount_minor ELSE -amount_minor END) = 0
), moved_entries AS (
  UPDATE deposit_entries SET tenancy_id = earlier_id
  FROM returned_tenancies AS returned
  WHERE tenancy_id = returned.id AND created_at < opened_at
  RETURNING tenancy_id, date
), moved_charges AS (
  UPDATE rent_charges SET tenancy_id = earlier_id
  FROM returned_tenancies AS returned
  WHERE tenancy_id = returned.id AND decided_at < opened_at
    AND (status = 'paid' OR period < get_period(return_date))
  RETURNING rent_charges.id, tenancy_id, status, due_date
), moved_payments AS (
  UPDATE rent_payments SET tenancy_id = moved_charges.tenancy_id
  FROM moved_charges WHERE rent_charge_id = moved_charges.id
), record_dates AS (
  SELECT tenancy_id, date FROM moved_entries
  UNION ALL
  SELECT tenancy_id, due_date FROM moved_charges WHERE status = 'paid'
)
-- The return overwrote the earlier terms, so the records give the dates.
INSERT INTO tenancies (id, space_id, member_id, start_date, end_date, opened_at, is_current)
SELECT earlier_id, space_id, member_id, LEAST(first_date, return_date),
  LEAST(last_date, return_date), first_created_at, false
FROM returned_tenancies
CROSS JOIN LATERAL (
  SELECT min(date) AS first_date, max(date) AS last_date
  FROM record_dates WHERE tenancy_id = earlier_id
) AS dates;
