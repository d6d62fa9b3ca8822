-- An email has one code per purpose and requesting network, so that a stranger's request does not
-- void the owner's code.
ALTER TABLE sign_in_codes RENAME TO verification_codes;
ALTER TABLE verification_codes
  DROP CONSTRAINT sign_in_codes_pkey,
  ADD COLUMN id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ADD COLUMN purpose text NOT NULL DEFAULT 'sign_in'
    CHECK (purpose IN ('sign_in', 'email_change', 'account_deletion')),
  ADD COLUMN profile_id uuid REFERENCES profiles ON DELETE CASCADE,
  ADD COLUMN network_hmac text;
ALTER TABLE verification_codes ALTER COLUMN email SET NOT NULL, ALTER COLUMN purpose DROP DEFAULT;
CREATE INDEX verification_codes_email_index ON verification_codes (email);

-- The sliding window of an email's limit. A row has the id of its code, and outlasts it.
CREATE TABLE code_requests (
  id uuid PRIMARY KEY,
  email_hmac text NOT NULL,
  network_hmac text NOT NULL,
  requested_at timestamptz NOT NULL
);
CREATE INDEX code_requests_email_index ON code_requests (email_hmac);

-- retry_token_hash identifies the session that a repeated sign-in replaces.
ALTER TABLE sessions
  ADD COLUMN device_name text,
  ADD COLUMN platform text CHECK (platform IN ('ios', 'android')),
  ADD COLUMN retry_token_hash text;
