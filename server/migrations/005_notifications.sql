-- One row per recipient. The text is rendered from type and params when it is read or pushed, so
-- it follows the reader's language and never keeps the name of a deleted account.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  space_id uuid NOT NULL,
  member_id uuid NOT NULL,
  actor_member_id uuid,
  type text NOT NULL,
  params jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  read_at timestamptz,
  FOREIGN KEY (space_id, member_id) REFERENCES members (space_id, id) ON DELETE CASCADE,
  FOREIGN KEY (space_id, actor_member_id) REFERENCES members (space_id, id) ON DELETE CASCADE
);
CREATE INDEX notifications_profile_index ON notifications (profile_id, sequence_number);
CREATE INDEX notifications_space_index ON notifications (space_id);
CREATE INDEX notifications_created_at_index ON notifications USING brin (created_at);

-- A token belongs to the session that registered it last, and is deleted with that session.
CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX device_tokens_profile_index ON device_tokens (profile_id);
CREATE INDEX device_tokens_session_index ON device_tokens (session_id);
