-- settlement_date is the day on which the money moved. settled_at stays the time of recording.
ALTER TABLE settlements ADD COLUMN settlement_date date, ADD COLUMN note text;
UPDATE settlements SET settlement_date = (settled_at AT TIME ZONE spaces.time_zone)::date
FROM spaces WHERE spaces.id = space_id;
ALTER TABLE settlements ALTER COLUMN settlement_date SET NOT NULL;
DROP INDEX settlements_time_index;
CREATE INDEX settlements_date_index ON settlements (space_id, settlement_date, sequence_number);

-- The reminders that members send. reminder_date is in the space's time zone.
CREATE TABLE member_reminders (
  id uuid PRIMARY KEY,
  space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  sender_member_id uuid NOT NULL,
  debtor_member_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('balance', 'rent')),
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  reminder_date date NOT NULL,
  UNIQUE (space_id, sender_member_id, reminder_date, debtor_member_id),
  FOREIGN KEY (space_id, sender_member_id) REFERENCES members (space_id, id) ON DELETE CASCADE,
  FOREIGN KEY (space_id, debtor_member_id) REFERENCES members (space_id, id) ON DELETE CASCADE
);

-- The stored spaces of one creator and kind get different colours, in order of creation.
ALTER TABLE spaces
  ADD COLUMN icon text NOT NULL DEFAULT 'home',
  ADD COLUMN color text NOT NULL DEFAULT 'green';
UPDATE spaces
SET icon = CASE kind WHEN 'property' THEN 'home' ELSE 'people' END,
  color = CASE kind
    WHEN 'property' THEN (ARRAY['green', 'blue', 'teal', 'amber'])[1 + creation_index % 4]
    ELSE (ARRAY['purple', 'orange', 'pink'])[1 + creation_index % 3]
  END
FROM (
  SELECT id, row_number() OVER (PARTITION BY created_by, kind ORDER BY created_at, id) - 1
    AS creation_index
  FROM spaces
) AS ordered_spaces
WHERE ordered_spaces.id = spaces.id;

-- A row archives the space only while the member's balance_totals and joined_at are the stored
-- ones, so no write to the ledger has to update it.
CREATE TABLE member_archives (
  member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
  joined_at timestamptz NOT NULL,
  balance_totals bigint[] NOT NULL
);

UPDATE profiles SET push_enabled = push_enabled || '{"chat": true}';
ALTER TABLE profiles ALTER COLUMN push_enabled
  SET DEFAULT '{"payments": true, "bills": true, "announcements": true, "chat": true}';
CREATE INDEX notifications_chat_index ON notifications (member_id) WHERE type = 'chat_message';
