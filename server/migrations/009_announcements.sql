CREATE TABLE announcements (
  id uuid PRIMARY KEY,
  space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  author uuid NOT NULL,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 2000),
  created_at timestamptz NOT NULL,
  edited_at timestamptz,
  FOREIGN KEY (space_id, author) REFERENCES members (space_id, id) ON DELETE CASCADE
);
CREATE INDEX announcements_page_index ON announcements (space_id, sequence_number);
