-- A role no longer says whether the member has an account: a tenant can have none. guest_name is
-- the name of any member without one. All the landlords of a property can manage it.
DROP INDEX members_manager_index;
ALTER TABLE members
  DROP CONSTRAINT members_check,
  DROP CONSTRAINT members_check1,
  DROP CONSTRAINT members_check2,
  ADD COLUMN has_account boolean NOT NULL GENERATED ALWAYS AS (profile_id IS NOT NULL) STORED,
  ADD CONSTRAINT members_name_check CHECK (has_account = (guest_name IS NULL)),
  ADD CONSTRAINT members_account_check CHECK (role = 'tenant' OR has_account = (role <> 'guest')),
  ADD CONSTRAINT members_manager_check CHECK (NOT is_manager OR has_account AND left_at IS NULL);
CREATE UNIQUE INDEX members_sole_manager_index ON members (space_id)
  WHERE is_manager AND role <> 'landlord';

-- A member has any number of tenancies. The current one is the one that the member's routes address.
-- It stays current after a departure, until the member returns. opened_at is when it was created;
-- no rent falls due before that.
ALTER TABLE tenancies
  DROP CONSTRAINT tenancies_member_id_key,
  ADD UNIQUE (member_id, id),
  ADD COLUMN is_current boolean NOT NULL DEFAULT true,
  ADD COLUMN opened_at timestamptz,
  ADD CHECK (is_current OR next_charge_period IS NULL);
UPDATE tenancies SET opened_at = joined_at FROM members WHERE members.id = member_id;
ALTER TABLE tenancies ALTER COLUMN opened_at SET NOT NULL;
CREATE UNIQUE INDEX tenancies_current_index ON tenancies (member_id) WHERE is_current;

-- member_id is a copy that ON UPDATE CASCADE keeps equal to the tenancy's, so that one index charges
-- a member at most once for a period. is_duplicate marks the second charge that a merge found.
ALTER TABLE rent_charges
  ADD COLUMN member_id uuid,
  ADD COLUMN is_duplicate boolean NOT NULL DEFAULT false,
  ADD CHECK (NOT is_duplicate OR status = 'voided');
UPDATE rent_charges SET member_id = tenancies.member_id
FROM tenancies WHERE tenancies.id = tenancy_id;
ALTER TABLE rent_charges
  ALTER COLUMN member_id SET NOT NULL,
  DROP CONSTRAINT rent_charges_tenancy_id_period_key,
  ADD FOREIGN KEY (member_id, tenancy_id) REFERENCES tenancies (member_id, id)
    ON UPDATE CASCADE ON DELETE CASCADE;
CREATE UNIQUE INDEX rent_charges_member_period_index ON rent_charges (member_id, period)
  WHERE NOT is_duplicate;
CREATE INDEX rent_charges_tenancy_index ON rent_charges (member_id, tenancy_id);

CREATE OR REPLACE VIEW member_residences AS
SELECT member_id, space_id, NULLIF(start_date, assumed_start_date) AS move_in_date,
  end_date AS move_out_date
FROM tenancies WHERE is_current;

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
  FROM deposit_entries
  WHERE space_id = tenancies.space_id AND tenancy_id = tenancies.id
) AS totals;

-- A running bill is paused while its payer or a participant has left. Its creator is asked to
-- update it, or the first manager if the creator has left or has no account.
CREATE OR REPLACE VIEW paused_bills AS
SELECT
  bill.id AS bill_id,
  bill.space_id,
  bill.title,
  COALESCE(
    (SELECT id FROM members WHERE id = bill.created_by_member_id AND left_at IS NULL AND has_account),
    (SELECT id FROM members WHERE space_id = bill.space_id AND is_manager ORDER BY member_order LIMIT 1)
  ) AS responsible_member_id
FROM recurring_bills bill
WHERE bill.next_due_date IS NOT NULL
  AND EXISTS (
    SELECT FROM members
    WHERE members.space_id = bill.space_id
      AND members.left_at IS NOT NULL
      AND (
        members.id = bill.payer_member_id
        OR members.id IN (SELECT member_id FROM recurring_bill_participants WHERE bill_id = bill.id)
      )
  );
