-- rent_change, the two parts of a month and waiting_lines have the shapes of the API's tenancy.
-- credit_minor is a result of allocateRentPayments.
ALTER TABLE tenancies
  ADD COLUMN version integer NOT NULL DEFAULT 1,
  ADD COLUMN room text,
  ADD COLUMN maintenance_fee_minor bigint NOT NULL DEFAULT 0 CHECK (maintenance_fee_minor >= 0),
  ADD COLUMN paid_through_period text,
  ADD COLUMN rent_change jsonb,
  ADD COLUMN move_in_part jsonb,
  ADD COLUMN move_out_part jsonb,
  ADD COLUMN waiting_lines jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN credit_minor bigint NOT NULL DEFAULT 0 CHECK (credit_minor >= 0),
  ADD COLUMN lease_reminder_date date;

-- The job skips the reminders of an end date that has passed.
UPDATE tenancies SET lease_reminder_date = end_date - 90 WHERE next_charge_period IS NOT NULL;

-- A refund gives back the parts of the payments in its sources. An undone row stays as evidence,
-- and corrections holds the values that each correction replaced.
CREATE TABLE rent_payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  space_id uuid NOT NULL,
  tenancy_id uuid NOT NULL,
  payment_order bigint GENERATED ALWAYS AS IDENTITY,
  is_refund boolean NOT NULL DEFAULT false,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  paid_date date NOT NULL,
  method text NOT NULL CHECK (method IN ('transfer', 'cash', 'deposit')),
  note text NOT NULL DEFAULT '',
  rent_charge_id uuid REFERENCES rent_charges ON DELETE SET NULL,
  sources jsonb NOT NULL DEFAULT '[]',
  corrections jsonb NOT NULL DEFAULT '[]',
  recorded_by uuid,
  recorded_at timestamptz NOT NULL,
  undone_by uuid,
  undone_at timestamptz,
  CHECK ((undone_by IS NULL) = (undone_at IS NULL)),
  CHECK (NOT is_refund OR method <> 'deposit' AND rent_charge_id IS NULL),
  FOREIGN KEY (space_id, tenancy_id) REFERENCES tenancies (space_id, id) ON DELETE CASCADE,
  FOREIGN KEY (space_id, recorded_by) REFERENCES members (space_id, id) ON DELETE CASCADE,
  FOREIGN KEY (space_id, undone_by) REFERENCES members (space_id, id) ON DELETE CASCADE
);
CREATE INDEX rent_payments_tenancy_index ON rent_payments (tenancy_id, method);
CREATE INDEX rent_payments_date_index ON rent_payments (space_id, paid_date);
CREATE INDEX rent_payments_charge_index ON rent_payments (rent_charge_id);

INSERT INTO rent_payments (space_id, tenancy_id, amount_minor, paid_date, method, rent_charge_id,
  recorded_by, recorded_at)
SELECT space_id, tenancy_id, amount_minor, (decided_at AT TIME ZONE time_zone)::date, 'transfer',
  rent_charges.id, decided_by, decided_at
FROM rent_charges JOIN spaces ON spaces.id = space_id
WHERE status = 'paid'
ORDER BY decided_at, period;

-- amount_minor is the sum of lines. Unless the charge is voided, its status and decision, and the
-- other four new columns, are results of allocateRentPayments.
ALTER TABLE rent_charges
  DROP CONSTRAINT rent_charges_amount_minor_check,
  ADD COLUMN lines jsonb,
  ADD COLUMN allocations jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN paid_minor bigint NOT NULL DEFAULT 0,
  ADD COLUMN outstanding_minor bigint,
  ADD COLUMN paid_date date;

UPDATE rent_charges
SET lines = jsonb_build_array(jsonb_build_object('type', 'rent', 'amountMinor', amount_minor)),
  outstanding_minor = CASE WHEN is_charge_unpaid(status) THEN amount_minor ELSE 0 END;

UPDATE rent_charges
SET paid_minor = payment.amount_minor, paid_date = payment.paid_date,
  allocations = jsonb_build_array(jsonb_build_object(
    'paymentId', payment.id, 'amountMinor', payment.amount_minor,
    'paidDate', payment.paid_date, 'method', payment.method
  ))
FROM rent_payments AS payment WHERE payment.rent_charge_id = rent_charges.id;

ALTER TABLE rent_charges
  ALTER COLUMN lines SET NOT NULL,
  ALTER COLUMN outstanding_minor SET NOT NULL,
  ADD CHECK (status = 'voided' OR amount_minor > 0 AND paid_minor + outstanding_minor = amount_minor),
  ADD CHECK (is_charge_unpaid(status) = (outstanding_minor > 0));

DROP INDEX rent_charges_space_id_period_idx;
CREATE INDEX rent_charges_period_index ON rent_charges (space_id, period)
  INCLUDE (status, due_date, amount_minor, paid_minor);

-- A receipt without a file is a tenant's statement of a cash payment.
ALTER TABLE receipts
  ALTER COLUMN file_path DROP NOT NULL,
  ADD COLUMN amount_minor bigint CHECK (amount_minor > 0),
  ADD COLUMN paid_date date,
  ADD COLUMN method text NOT NULL DEFAULT 'transfer' CHECK (method IN ('transfer', 'cash')),
  ADD COLUMN rent_payment_id uuid REFERENCES rent_payments ON DELETE CASCADE,
  ADD COLUMN is_replaced boolean NOT NULL DEFAULT false;

UPDATE receipts
SET amount_minor = rent_charges.amount_minor,
  paid_date = (uploaded_at AT TIME ZONE time_zone)::date,
  rent_payment_id = (
    SELECT id FROM rent_payments WHERE rent_charge_id = rent_charges.id AND decision = 'verified'
  ),
  is_replaced = decision = 'none' AND EXISTS (
    SELECT FROM receipts AS later
    WHERE later.rent_charge_id = rent_charges.id AND later.upload_order > receipts.upload_order
  )
FROM rent_charges JOIN spaces ON spaces.id = rent_charges.space_id
WHERE rent_charges.id = receipts.rent_charge_id;

ALTER TABLE receipts
  ALTER COLUMN amount_minor SET NOT NULL,
  ALTER COLUMN paid_date SET NOT NULL,
  ADD CHECK ((decision = 'verified') = (rent_payment_id IS NOT NULL));
CREATE INDEX receipts_payment_index ON receipts (rent_payment_id);

-- Each share is a line that names the cost, on a charge or in the tenancy's waiting_lines.
CREATE TABLE rent_costs (
  id uuid PRIMARY KEY,
  space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  title text NOT NULL,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  split_mode text NOT NULL CHECK (split_mode IN ('equal', 'days')),
  period_start_date date,
  period_end_date date,
  shares jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);
CREATE INDEX rent_costs_space_index ON rent_costs (space_id, sequence_number);

-- statement holds the figures as they stood before settling.
CREATE TABLE move_out_settlements (
  id uuid PRIMARY KEY,
  space_id uuid NOT NULL,
  tenancy_id uuid NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  statement jsonb NOT NULL,
  settled_by uuid NOT NULL,
  settled_at timestamptz NOT NULL,
  FOREIGN KEY (space_id, tenancy_id) REFERENCES tenancies (space_id, id) ON DELETE CASCADE,
  FOREIGN KEY (space_id, settled_by) REFERENCES members (space_id, id) ON DELETE CASCADE
);
CREATE INDEX move_out_settlements_tenancy_index ON move_out_settlements (space_id, tenancy_id);

ALTER TABLE deposit_entries
  ADD COLUMN corrections jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN deleted_by uuid,
  ADD COLUMN deleted_at timestamptz,
  ADD CHECK ((deleted_by IS NULL) = (deleted_at IS NULL)),
  ADD FOREIGN KEY (space_id, deleted_by) REFERENCES members (space_id, id) ON DELETE CASCADE;

-- A rent payment by the method deposit is itself the deduction, so the two cannot diverge.
CREATE VIEW deposit_records AS
SELECT id, space_id, tenancy_id, type, amount_minor, note, date, created_at, entry_order,
  corrections, deleted_by, deleted_at, false AS is_rent_payment
FROM deposit_entries
UNION ALL
SELECT id, space_id, tenancy_id, 'deduction', amount_minor, note, paid_date, recorded_at,
  payment_order, '[]', undone_by, undone_at, true
FROM rent_payments WHERE method = 'deposit';

-- One row per tenancy, also for a tenancy without entries.
CREATE OR REPLACE VIEW deposits AS
SELECT
  tenancies.id AS tenancy_id,
  tenancies.space_id,
  tenancies.member_id,
  tenancies.deposit_agreed_minor AS agreed_minor,
  totals.paid_minor,
  totals.deducted_minor,
  totals.refunded_minor,
  totals.paid_minor - totals.deducted_minor - totals.refunded_minor AS held_minor,
  tenancies.is_current
FROM tenancies
CROSS JOIN LATERAL (
  SELECT
    COALESCE(SUM(amount_minor) FILTER (WHERE type = 'paid'), 0)::bigint AS paid_minor,
    COALESCE(SUM(amount_minor) FILTER (WHERE type = 'deduction'), 0)::bigint AS deducted_minor,
    COALESCE(SUM(amount_minor) FILTER (WHERE type = 'refund'), 0)::bigint AS refunded_minor
  FROM deposit_records
  WHERE space_id = tenancies.space_id AND tenancy_id = tenancies.id AND deleted_at IS NULL
) AS totals;
