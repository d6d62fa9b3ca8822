-- A statement orders the expenses of one day by created_at, and reads them from the index alone.
DROP INDEX expenses_date_index;
CREATE INDEX expenses_date_index ON expenses (space_id, is_deleted, expense_date, sequence_number)
  INCLUDE (id, category, amount_minor, title_key, created_at);
