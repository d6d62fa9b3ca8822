-- A record holds SHA-256 hashes, never the text of a request. Rows created before this migration
-- have no record.
CREATE TABLE create_records (
  space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  resource_id uuid NOT NULL,
  resource_type text NOT NULL,
  profile_id uuid NOT NULL REFERENCES profiles,
  currency text NOT NULL,
  request_fingerprint text NOT NULL,
  state_fingerprint text NOT NULL,
  PRIMARY KEY (space_id, resource_id, resource_type)
);

-- saved_version equals base_version for an edit that changed nothing.
CREATE TABLE edit_records (
  space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  resource_id uuid NOT NULL,
  resource_type text NOT NULL,
  profile_id uuid NOT NULL REFERENCES profiles,
  base_version integer NOT NULL,
  request_fingerprint text NOT NULL,
  saved_version integer NOT NULL,
  edit_id uuid,
  PRIMARY KEY (space_id, resource_id, resource_type, profile_id, base_version, request_fingerprint)
);
