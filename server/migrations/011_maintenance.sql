CREATE TYPE maintenance_status AS ENUM ('open', 'in_progress', 'resolved', 'closed');

-- status, landlord_note and updated_at hold the latest values of maintenance_updates.
CREATE TABLE maintenance_requests (
  id uuid PRIMARY KEY,
  space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  reporter uuid NOT NULL,
  title text NOT NULL,
  description text NOT NULL,
  photos text[] NOT NULL DEFAULT '{}' CHECK (cardinality(photos) <= 3),
  status maintenance_status NOT NULL DEFAULT 'open',
  landlord_note text,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  FOREIGN KEY (space_id, reporter) REFERENCES members (space_id, id) ON DELETE CASCADE
);
CREATE INDEX maintenance_requests_space_page_index
  ON maintenance_requests (space_id, status, sequence_number);
CREATE INDEX maintenance_requests_reporter_page_index
  ON maintenance_requests (reporter, status, sequence_number);
CREATE INDEX maintenance_requests_photos_index ON maintenance_requests USING gin (photos);

-- status is null when the update only adds a note.
CREATE TABLE maintenance_updates (
  id uuid PRIMARY KEY,
  request_id uuid NOT NULL REFERENCES maintenance_requests ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  author uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  status maintenance_status,
  note text,
  created_at timestamptz NOT NULL,
  CHECK (status IS NOT NULL OR note IS NOT NULL)
);
CREATE INDEX maintenance_updates_request_index ON maintenance_updates (request_id, sequence_number);
CREATE INDEX maintenance_updates_author_index ON maintenance_updates (author);
