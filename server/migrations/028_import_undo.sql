-- series_id is the id of the first import of one group's file, which later exports only added to.
-- It is null for an import of version 1.0.0, whose entries are unknown.
-- created_member_ids has no foreign key, because the id of a merged guest no longer matters.
ALTER TABLE imports
  ADD COLUMN sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  ADD COLUMN series_id uuid,
  ADD COLUMN created_member_ids uuid[] NOT NULL DEFAULT '{}',
  ADD COLUMN undone_at timestamptz;

-- entry_id is the expense or settlement that the row became. Both are null for version 1.0.0.
ALTER TABLE imported_rows
  ADD COLUMN import_id uuid REFERENCES imports ON DELETE CASCADE,
  ADD COLUMN entry_id uuid;
CREATE INDEX imported_rows_import_index ON imported_rows (import_id);

-- row_key stands for the person in row fingerprints. After a rename it is their first person_key.
ALTER TABLE imported_people ADD COLUMN row_key text;
UPDATE imported_people SET row_key = person_key;
ALTER TABLE imported_people ALTER COLUMN row_key SET NOT NULL;
