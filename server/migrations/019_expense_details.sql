-- A refund is stored with a negative amount_minor, paid_minor and share_minor, so that every sum of
-- these columns is net of refunds.

-- Removes case, compatibility forms and accents: Latin diacritics and Arabic vowel marks. Indic vowel
-- signs are letters and stay. Hangul is composed again, so that a syllable matches only as a whole.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT
RETURN normalize(
  regexp_replace(
    replace(translate(lower(normalize(value, NFKD)), 'øłđı', 'oldi'), 'ß', 'ss'),
    '[\u0300-\u036f\u064b-\u0652\u0670]', '', 'g'
  ),
  NFC
);

-- payer_member_id stays as the first payer, who takes the rounding difference of a percentage split.
-- items is [{ title, amountMinor, memberIds }]; each of those members has a row in expense_shares.
DROP INDEX expenses_date_index;
ALTER TABLE expenses
  DROP CONSTRAINT expenses_amount_minor_check,
  ADD CHECK (amount_minor <> 0),
  DROP CONSTRAINT expenses_split_mode_check,
  ADD CHECK (split_mode IN ('equal', 'percent', 'custom', 'shares', 'days', 'items')),
  ADD COLUMN period_start_date date,
  ADD COLUMN period_end_date date,
  ADD COLUMN items jsonb,
  ADD COLUMN original_currency text CHECK (original_currency ~ '^[A-Z]{3}$'),
  ADD COLUMN original_amount_minor bigint CHECK (original_amount_minor > 0),
  ADD COLUMN exchange_rate numeric CHECK (exchange_rate > 0),
  ADD COLUMN note text,
  -- One character can expand to 18, and an index row has a size limit.
  ADD COLUMN title_key text GENERATED ALWAYS AS (left(normalize_search_text(title), 300)) STORED,
  ADD COLUMN note_key text GENERATED ALWAYS AS (normalize_search_text(note)) STORED,
  ADD CHECK (period_start_date <= period_end_date),
  ADD CHECK ((original_currency IS NULL) = (original_amount_minor IS NULL));

-- The included columns let the totals of a month or a search be read from the index alone.
CREATE INDEX expenses_date_index ON expenses (space_id, is_deleted, expense_date, sequence_number)
  INCLUDE (id, category, amount_minor, title_key);
CREATE INDEX expenses_note_index ON expenses (space_id) WHERE note_key IS NOT NULL;
CREATE INDEX expenses_original_currency_index
  ON expenses (space_id, original_currency, sequence_number DESC)
  WHERE original_currency IS NOT NULL AND NOT is_deleted;

-- original_share_minor is the share in the original currency, where the split was entered in it.
-- is_items_only marks someone who shares items but not the rest.
ALTER TABLE expense_shares
  DROP CONSTRAINT expense_shares_share_minor_check,
  ADD COLUMN weight integer CHECK (weight > 0),
  ADD COLUMN original_share_minor bigint CHECK (original_share_minor >= 0),
  ADD COLUMN is_items_only boolean NOT NULL DEFAULT false;

-- expense_date and is_deleted are copies, as in expense_shares.
CREATE TABLE expense_payers (
  expense_id uuid NOT NULL,
  member_id uuid NOT NULL,
  space_id uuid NOT NULL,
  paid_minor bigint NOT NULL CHECK (paid_minor <> 0),
  payer_order integer NOT NULL,
  expense_date date NOT NULL,
  is_deleted boolean NOT NULL DEFAULT false,
  PRIMARY KEY (expense_id, member_id)
) WITH (autovacuum_vacuum_insert_scale_factor = 0.01);

INSERT INTO expense_payers
  (expense_id, member_id, space_id, paid_minor, payer_order, expense_date, is_deleted)
SELECT id, payer_member_id, space_id, amount_minor, 0, expense_date, is_deleted FROM expenses;

-- Added after the copy, so that they are checked in one pass.
ALTER TABLE expense_payers
  ADD FOREIGN KEY (expense_id, space_id, expense_date, is_deleted)
    REFERENCES expenses (id, space_id, expense_date, is_deleted)
    ON UPDATE CASCADE ON DELETE CASCADE,
  ADD FOREIGN KEY (space_id, member_id) REFERENCES members (space_id, id) ON DELETE CASCADE;
CREATE INDEX expense_payers_member_index ON expense_payers (member_id, is_deleted, expense_date)
  INCLUDE (paid_minor, expense_id);

CREATE OR REPLACE VIEW member_balances AS
SELECT
  members.id AS member_id,
  members.space_id,
  members.profile_id,
  paid_minor,
  share_minor,
  sent_minor,
  received_minor,
  paid_minor - share_minor + sent_minor - received_minor AS net_minor
FROM members,
  LATERAL (
    SELECT COALESCE(sum(paid_minor), 0)::bigint AS paid_minor
    FROM expense_payers WHERE member_id = members.id AND NOT is_deleted
  ) AS paid,
  LATERAL (
    SELECT COALESCE(sum(share_minor), 0)::bigint AS share_minor
    FROM expense_shares WHERE member_id = members.id AND NOT is_deleted
  ) AS shared,
  LATERAL (
    SELECT COALESCE(sum(amount_minor), 0)::bigint AS sent_minor
    FROM settlements WHERE from_member = members.id AND deleted_at IS NULL
  ) AS sent,
  LATERAL (
    SELECT COALESCE(sum(amount_minor), 0)::bigint AS received_minor
    FROM settlements WHERE to_member = members.id AND deleted_at IS NULL
  ) AS received;
DROP INDEX expenses_payer_index;

CREATE TABLE expense_photos (
  id uuid PRIMARY KEY,
  expense_id uuid NOT NULL REFERENCES expenses ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  file_name text NOT NULL
);
CREATE INDEX expense_photos_expense_index ON expense_photos (expense_id);

CREATE TRIGGER expense_photos_photo_trigger
AFTER INSERT OR DELETE OR UPDATE OF file_name ON expense_photos
FOR EACH ROW EXECUTE FUNCTION track_photo_references('file_name');

-- A suggestion for the form, which is checked against the current members whenever it is read.
-- resident_ids are those who lived in the space when it was saved, participants or not.
CREATE TABLE default_splits (
  space_id uuid PRIMARY KEY REFERENCES spaces ON DELETE CASCADE,
  split_mode text NOT NULL,
  participants jsonb NOT NULL,
  resident_ids uuid[] NOT NULL
);
