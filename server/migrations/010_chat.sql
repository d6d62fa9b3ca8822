-- sequence_number counts 1, 2, 3, ... within a space. It is assigned under the space's row lock,
-- so it follows commit order: a reader that sees message n also sees every earlier one.
CREATE TABLE chat_messages (
  id uuid PRIMARY KEY,
  space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
  sequence_number bigint NOT NULL,
  author uuid NOT NULL,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 2000),
  created_at timestamptz NOT NULL,
  UNIQUE (space_id, sequence_number),
  FOREIGN KEY (space_id, author) REFERENCES members (space_id, id) ON DELETE CASCADE
);

CREATE TABLE chat_read_positions (
  member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
  sequence_number bigint NOT NULL
);
