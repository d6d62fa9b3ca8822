CREATE TABLE spaces (
  id uuid PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('property', 'friend_group')),
  name text NOT NULL,
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  rent_day integer CHECK (rent_day BETWEEN 1 AND 31),
  reminder_lead_days integer NOT NULL CHECK (reminder_lead_days BETWEEN 0 AND 14),
  time_zone text NOT NULL,
  bank_details jsonb,
  invite_code text NOT NULL UNIQUE,
  invite_expires_at timestamptz NOT NULL,
  created_by uuid NOT NULL REFERENCES profiles,
  created_at timestamptz NOT NULL,
  CHECK ((kind = 'property') = (rent_day IS NOT NULL))
);

-- A departed member keeps the row, with left_at set, so that the history keeps their name.
CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  profile_id uuid REFERENCES profiles,
  guest_name text,
  role text NOT NULL CHECK (role IN ('landlord', 'tenant', 'member', 'guest')),
  is_manager boolean NOT NULL DEFAULT false,
  member_order integer NOT NULL,
  joined_at timestamptz NOT NULL,
  left_at timestamptz,
  UNIQUE (space_id, id),
  UNIQUE (space_id, member_order),
  UNIQUE (profile_id, space_id),
  CHECK ((role = 'guest') = (profile_id IS NULL)),
  CHECK ((role = 'guest') = (guest_name IS NOT NULL)),
  CHECK (NOT (is_manager AND role = 'guest'))
);
CREATE UNIQUE INDEX members_manager_index ON members (space_id) WHERE is_manager;
