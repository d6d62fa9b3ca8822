-- Set once a code is accepted. Only the phone that knows the token can then use the code again.
ALTER TABLE sign_in_codes ADD COLUMN retry_token_hash text;
