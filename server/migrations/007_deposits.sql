CREATE TABLE deposit_entries (
  id uuid PRIMARY KEY,
  space_id uuid NOT NULL,
  tenancy_id uuid NOT NULL,
  entry_order bigint GENERATED ALWAYS AS IDENTITY,
  type text NOT NULL CHECK (type IN ('paid', 'deduction', 'refund')),
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  note text NOT NULL,
  date date NOT NULL,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (space_id, tenancy_id) REFERENCES tenancies (space_id, id) ON DELETE CASCADE,
  CHECK (type <> 'deduction' OR note <> '')
);
CREATE INDEX deposit_entries_tenancy_index ON deposit_entries (space_id, tenancy_id);

-- One row per tenancy, also for a tenancy without entries.
CREATE VIEW deposits AS
SELECT
  tenancies.id AS tenancy_id,
  tenancies.space_id,
  tenancies.member_id,
  tenancies.deposit_agreed_minor AS agreed_minor,
  totals.paid_minor,
  totals.deducted_minor,
  totals.refunded_minor,
  totals.paid_minor - totals.deducted_minor - totals.refunded_minor AS held_minor
FROM tenancies
CROSS JOIN LATERAL (
  SELECT
    COALESCE(SUM(amount_minor) FILTER (WHERE type = 'paid'), 0)::bigint AS paid_minor,
    COALESCE(SUM(amount_minor) FILTER (WHERE type = 'deduction'), 0)::bigint AS deducted_minor,
    COALESCE(SUM(amount_minor) FILTER (WHERE type = 'refund'), 0)::bigint AS refunded_minor
  FROM deposit_entries
  WHERE space_id = tenancies.space_id AND tenancy_id = tenancies.id
) AS totals;
