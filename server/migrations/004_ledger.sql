-- created_by and recorded_by are member ids. Composite foreign keys keep every member that a row
-- names inside the row's space.

CREATE TABLE expenses (
  id uuid PRIMARY KEY,
  space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  title text NOT NULL,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  category text NOT NULL
    CHECK (category IN ('rent-other', 'utilities', 'groceries', 'household', 'other')),
  expense_date date NOT NULL,
  payer_member_id uuid NOT NULL,
  split_mode text NOT NULL CHECK (split_mode IN ('equal', 'percent', 'custom')),
  recurring_bill_id uuid,
  version integer NOT NULL DEFAULT 1,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  is_deleted boolean NOT NULL GENERATED ALWAYS AS (deleted_at IS NOT NULL) STORED,
  UNIQUE (id, space_id, expense_date, is_deleted),
  FOREIGN KEY (space_id, payer_member_id) REFERENCES members (space_id, id) ON DELETE CASCADE,
  FOREIGN KEY (space_id, created_by) REFERENCES members (space_id, id) ON DELETE CASCADE
);
-- The included columns let the totals of a month or a search be read from the index alone.
CREATE INDEX expenses_date_index ON expenses (space_id, is_deleted, expense_date, sequence_number)
  INCLUDE (id, category, amount_minor, title);
CREATE INDEX expenses_payer_index ON expenses (payer_member_id, is_deleted) INCLUDE (amount_minor);
CREATE INDEX expenses_percent_split_index ON expenses (space_id, sequence_number)
  WHERE split_mode = 'percent' AND NOT is_deleted;

-- expense_date and is_deleted are copies that ON UPDATE CASCADE keeps equal to the expense's, so
-- that a member's shares are summed from one index without a join.
CREATE TABLE expense_shares (
  expense_id uuid NOT NULL,
  member_id uuid NOT NULL,
  space_id uuid NOT NULL,
  share_minor bigint NOT NULL CHECK (share_minor >= 0),
  expense_date date NOT NULL,
  is_deleted boolean NOT NULL DEFAULT false,
  percent numeric(5, 2) CHECK (percent BETWEEN 0 AND 100),
  PRIMARY KEY (expense_id, member_id),
  FOREIGN KEY (expense_id, space_id, expense_date, is_deleted)
    REFERENCES expenses (id, space_id, expense_date, is_deleted)
    ON UPDATE CASCADE ON DELETE CASCADE,
  FOREIGN KEY (space_id, member_id) REFERENCES members (space_id, id) ON DELETE CASCADE
);
CREATE INDEX expense_shares_member_index ON expense_shares (member_id, is_deleted, expense_date)
  INCLUDE (share_minor, expense_id);

-- Index-only scans need a current visibility map. By default, inserts trigger a vacuum only after
-- the whole table has grown by a fifth.
ALTER TABLE expenses SET (autovacuum_vacuum_insert_scale_factor = 0.01);
ALTER TABLE expense_shares SET (autovacuum_vacuum_insert_scale_factor = 0.01);

-- An undone settlement keeps its row, so that a retried create cannot record it again.
-- transfer_id has no foreign key: it outlives the plan, so that a late request to settle the same
-- transfer is still recognised.
CREATE TABLE settlements (
  id uuid PRIMARY KEY,
  space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  from_member uuid NOT NULL,
  to_member uuid NOT NULL,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  transfer_id uuid,
  settled_at timestamptz(3) NOT NULL,
  recorded_by uuid NOT NULL,
  deleted_at timestamptz,
  CHECK (from_member <> to_member),
  FOREIGN KEY (space_id, from_member) REFERENCES members (space_id, id) ON DELETE CASCADE,
  FOREIGN KEY (space_id, to_member) REFERENCES members (space_id, id) ON DELETE CASCADE,
  FOREIGN KEY (space_id, recorded_by) REFERENCES members (space_id, id) ON DELETE CASCADE
);
CREATE INDEX settlements_time_index ON settlements (space_id, settled_at, sequence_number);
CREATE INDEX settlements_sender_index ON settlements (from_member) INCLUDE (amount_minor)
  WHERE deleted_at IS NULL;
CREATE INDEX settlements_receiver_index ON settlements (to_member) INCLUDE (amount_minor)
  WHERE deleted_at IS NULL;
CREATE UNIQUE INDEX settlements_transfer_index ON settlements (transfer_id)
  WHERE transfer_id IS NOT NULL AND deleted_at IS NULL;

-- The only definition of a member's net. A positive net is money that the member gets back.
CREATE VIEW member_balances AS
SELECT
  members.id AS member_id,
  members.space_id,
  members.profile_id,
  paid_minor,
  share_minor,
  sent_minor,
  received_minor,
  paid_minor - share_minor + sent_minor - received_minor AS net_minor
FROM members,
  LATERAL (
    SELECT COALESCE(sum(amount_minor), 0)::bigint AS paid_minor
    FROM expenses WHERE payer_member_id = members.id AND NOT is_deleted
  ) AS paid,
  LATERAL (
    SELECT COALESCE(sum(share_minor), 0)::bigint AS share_minor
    FROM expense_shares WHERE member_id = members.id AND NOT is_deleted
  ) AS shared,
  LATERAL (
    SELECT COALESCE(sum(amount_minor), 0)::bigint AS sent_minor
    FROM settlements WHERE from_member = members.id AND deleted_at IS NULL
  ) AS sent,
  LATERAL (
    SELECT COALESCE(sum(amount_minor), 0)::bigint AS received_minor
    FROM settlements WHERE to_member = members.id AND deleted_at IS NULL
  ) AS received;

-- A space has at most one plan. It is stored so that every member sees the same transfers.
CREATE TABLE settlement_plans (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  space_id uuid NOT NULL UNIQUE REFERENCES spaces ON DELETE CASCADE,
  is_minimal boolean NOT NULL
);

CREATE TABLE settlement_transfers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  space_id uuid NOT NULL REFERENCES settlement_plans (space_id) ON DELETE CASCADE,
  transfer_order integer NOT NULL,
  from_member uuid NOT NULL,
  to_member uuid NOT NULL,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  UNIQUE (space_id, transfer_order),
  FOREIGN KEY (space_id, from_member) REFERENCES members (space_id, id) ON DELETE CASCADE,
  FOREIGN KEY (space_id, to_member) REFERENCES members (space_id, id) ON DELETE CASCADE
);

-- details holds the titles and amounts as they were at the time. actor_member_id is null for a job.
CREATE TABLE activities (
  id bigint GENERATED ALWAYS AS IDENTITY,
  space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  type text NOT NULL,
  actor_member_id uuid,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (space_id, id),
  FOREIGN KEY (space_id, actor_member_id) REFERENCES members (space_id, id) ON DELETE CASCADE
);

CREATE TABLE member_bank_details (
  member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
  bank_details jsonb NOT NULL
);
