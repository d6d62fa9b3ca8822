-- result is the response of the import, which a repeated request receives again.
CREATE TABLE imports (
  id uuid PRIMARY KEY,
  space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  result jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX imports_space_index ON imports (space_id);

-- fingerprint is a hash of a file row's content and occurrence index. It outlives an edit or a
-- deletion of the entries that the row became, so that a later import does not add them again.
CREATE TABLE imported_rows (
  space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  fingerprint text COLLATE "C" NOT NULL,
  PRIMARY KEY (space_id, fingerprint)
);

-- The member that each person of a file was last matched to. person_key is a hash of the name.
CREATE TABLE imported_people (
  space_id uuid NOT NULL,
  person_key text NOT NULL,
  member_id uuid NOT NULL,
  PRIMARY KEY (space_id, person_key),
  FOREIGN KEY (space_id, member_id) REFERENCES members (space_id, id) ON DELETE CASCADE
);
