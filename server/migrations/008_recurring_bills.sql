CREATE TABLE recurring_bills (
  id uuid PRIMARY KEY,
  space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  title text NOT NULL,
  category text NOT NULL
    CHECK (category IN ('rent-other', 'utilities', 'groceries', 'household', 'other')),
  -- NULL: a variable bill, whose payer enters the amount each month.
  amount_minor bigint CHECK (amount_minor > 0),
  payer_member_id uuid NOT NULL,
  split_mode text NOT NULL CHECK (split_mode IN ('equal', 'percent', 'custom')),
  due_day integer NOT NULL CHECK (due_day BETWEEN 1 AND 31),
  end_period text,
  -- The earliest due date that generation has not processed. NULL: ended or stopped.
  next_due_date date,
  version integer NOT NULL DEFAULT 1,
  created_by_member_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  stopped_at timestamptz,
  UNIQUE (space_id, id),
  CHECK (amount_minor IS NOT NULL OR split_mode <> 'custom'),
  CHECK (stopped_at IS NULL OR next_due_date IS NULL),
  FOREIGN KEY (space_id, payer_member_id) REFERENCES members (space_id, id) ON DELETE CASCADE,
  FOREIGN KEY (space_id, created_by_member_id) REFERENCES members (space_id, id) ON DELETE CASCADE
);

CREATE TABLE recurring_bill_participants (
  bill_id uuid NOT NULL,
  member_id uuid NOT NULL,
  space_id uuid NOT NULL,
  basis_points integer CHECK (basis_points BETWEEN 0 AND 10000),
  share_minor bigint CHECK (share_minor >= 0),
  PRIMARY KEY (bill_id, member_id),
  FOREIGN KEY (space_id, bill_id) REFERENCES recurring_bills (space_id, id) ON DELETE CASCADE,
  FOREIGN KEY (space_id, member_id) REFERENCES members (space_id, id) ON DELETE CASCADE
);
CREATE INDEX recurring_bill_participants_member_index ON recurring_bill_participants (member_id);

-- The primary key bills each period once. The row stays when its expense is deleted.
CREATE TABLE bill_occurrences (
  bill_id uuid NOT NULL REFERENCES recurring_bills ON DELETE CASCADE,
  period text NOT NULL,
  due_date date NOT NULL,
  status text NOT NULL CHECK (status IN ('awaiting_amount', 'recorded', 'skipped')),
  expense_id uuid UNIQUE REFERENCES expenses ON DELETE CASCADE,
  PRIMARY KEY (bill_id, period),
  CHECK ((status = 'recorded') = (expense_id IS NOT NULL))
);
CREATE INDEX bill_occurrences_awaiting_amount_index ON bill_occurrences (bill_id)
  WHERE status = 'awaiting_amount';

CREATE TABLE bill_reminders (
  bill_id uuid NOT NULL REFERENCES recurring_bills ON DELETE CASCADE,
  period text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('before_due', 'amount_request', 'overdue', 'paused')),
  sent_at timestamptz NOT NULL,
  PRIMARY KEY (bill_id, period, kind)
);

-- A running bill is paused while its payer or a participant has left. Its creator is asked to
-- update it, or the manager if the creator has left too.
CREATE VIEW paused_bills AS
SELECT
  bill.id AS bill_id,
  bill.space_id,
  bill.title,
  COALESCE(
    (SELECT id FROM members WHERE id = bill.created_by_member_id AND left_at IS NULL),
    (SELECT id FROM members WHERE space_id = bill.space_id AND is_manager)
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
