-- Emails that no request waits for. There is no foreign key, so that deleting a message, its space or
-- an account cannot withdraw a report or a notice. A null recipient is the operator.
CREATE TABLE queued_emails (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  recipient text,
  subject text NOT NULL,
  text text NOT NULL,
  next_attempt_at timestamptz NOT NULL,
  expires_at timestamptz
);
