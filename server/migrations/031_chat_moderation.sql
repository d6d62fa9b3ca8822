-- A deleted message keeps its row without its text. deletion_number counts 1, 2, 3, ... within a
-- space, in commit order like sequence_number, so a client can request the deletions that it missed.
-- author_profile_id outlasts merges and account deletion, which change or detach the member.
ALTER TABLE chat_messages
  ALTER COLUMN body DROP NOT NULL,
  ADD COLUMN deletion_number bigint,
  ADD COLUMN author_profile_id uuid REFERENCES profiles,
  ADD CHECK ((body IS NULL) = (deletion_number IS NOT NULL));
UPDATE chat_messages SET author_profile_id = profile_id FROM members WHERE members.id = author;
CREATE UNIQUE INDEX chat_messages_deletion_index ON chat_messages (space_id, deletion_number)
  WHERE deletion_number IS NOT NULL;

UPDATE notifications SET params = params || jsonb_build_object('messageId', message.id)
FROM chat_messages message
WHERE type = 'chat_message' AND message.space_id = notifications.space_id
  AND message.author = actor_member_id AND message.body = params ->> 'body';

CREATE TABLE chat_blocks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  blocked_profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  UNIQUE (profile_id, blocked_profile_id),
  CHECK (profile_id <> blocked_profile_id)
);

CREATE TABLE chat_reports (
  message_id uuid NOT NULL REFERENCES chat_messages ON DELETE CASCADE,
  reporter_profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  reason text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (message_id, reporter_profile_id)
);
