-- A used invite keeps its row, so that a repeated accept can return the same member.
CREATE TABLE personal_invites (
  id uuid PRIMARY KEY,
  space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  invite_code text NOT NULL UNIQUE,
  monthly_rent_minor bigint CHECK (monthly_rent_minor >= 0),
  deposit_agreed_minor bigint CHECK (deposit_agreed_minor >= 0),
  start_date date,
  guest_member_id uuid,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  revoked_at timestamptz,
  accepted_by uuid,
  FOREIGN KEY (space_id, guest_member_id) REFERENCES members (space_id, id) ON DELETE CASCADE,
  FOREIGN KEY (space_id, created_by) REFERENCES members (space_id, id) ON DELETE CASCADE,
  FOREIGN KEY (space_id, accepted_by) REFERENCES members (space_id, id) ON DELETE CASCADE
);
CREATE INDEX personal_invites_space_index ON personal_invites (space_id);
