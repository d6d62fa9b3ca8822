-- A deleted account keeps its row, without email or name, because ledger rows refer to it.
CREATE TABLE profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_subject text UNIQUE,
  display_name text,
  language text NOT NULL CHECK (language IN ('en', 'ko', 'hi', 'ne', 'bn', 'ur')),
  push_enabled jsonb NOT NULL DEFAULT '{"payments": true, "bills": true, "announcements": true}',
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  CHECK ((auth_subject IS NULL) = (deleted_at IS NOT NULL)),
  CHECK ((display_name IS NULL) = (deleted_at IS NOT NULL))
);

-- One row per email, so a newer code replaces the older one.
CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hmac text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- auth_subject is not a foreign key: the first session exists before its profile.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash text NOT NULL UNIQUE,
  auth_subject text NOT NULL,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_auth_subject_index ON sessions (auth_subject);
CREATE INDEX sessions_last_used_at_index ON sessions (last_used_at);

-- The column names and their order are those that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
