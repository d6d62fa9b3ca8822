-- A merge deletes the source member. Its id and order stay, for writes that a phone queued earlier.
CREATE TABLE member_merges (
  source_member_id uuid PRIMARY KEY,
  source_member_order integer NOT NULL,
  target_member_id uuid NOT NULL,
  space_id uuid NOT NULL,
  FOREIGN KEY (space_id, target_member_id) REFERENCES members (space_id, id) ON DELETE CASCADE
);
CREATE INDEX member_merges_target_index ON member_merges (target_member_id);

-- needs_confirmation: no manager issued this invite for guest_member_id, so it hands nothing over.
ALTER TABLE personal_invites
  ADD COLUMN name text,
  ADD COLUMN role text CHECK (role = 'landlord'),
  ADD COLUMN needs_confirmation boolean NOT NULL DEFAULT false;

UPDATE personal_invites SET needs_confirmation = true
FROM members
WHERE members.id = created_by AND guest_member_id IS NOT NULL
  AND members.role = 'member' AND NOT is_manager;

-- A closed space has been deleted except for the records of its former tenants.
ALTER TABLE spaces
  ADD COLUMN is_rent_account_confirmed boolean NOT NULL DEFAULT true,
  ADD COLUMN closed_at timestamptz;
