-- The only files that the server deletes: uploads that no row references yet, and files whose row
-- has released them.
CREATE TABLE unreferenced_photos (
  file_name text PRIMARY KEY,
  delete_after timestamptz NOT NULL
);

-- Returns the file names in a text or text[] column of photo_row, which may be NULL.
CREATE FUNCTION list_photo_file_names(photo_row jsonb, column_name text) RETURNS SETOF text
LANGUAGE sql IMMUTABLE
BEGIN ATOMIC
  SELECT jsonb_path_query(photo_row -> column_name, 'lax $[*] ? (@ != null)') #>> '{}';
END;

-- Every column that names photos needs a trigger on this function, with the column's name as its
-- argument. It also covers cascading deletions. A file is named by at most one row.
CREATE FUNCTION track_photo_references() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO unreferenced_photos (file_name, delete_after)
  SELECT list_photo_file_names(to_jsonb(OLD), TG_ARGV[0]), now()
  ON CONFLICT DO NOTHING;

  DELETE FROM unreferenced_photos
  WHERE file_name = ANY (ARRAY(SELECT list_photo_file_names(to_jsonb(NEW), TG_ARGV[0])));
  RETURN NULL;
END;
$$;

CREATE TRIGGER receipts_photo_trigger
AFTER INSERT OR DELETE OR UPDATE OF file_path ON receipts
FOR EACH ROW EXECUTE FUNCTION track_photo_references('file_path');

CREATE TRIGGER maintenance_requests_photo_trigger
AFTER INSERT OR DELETE OR UPDATE OF photos ON maintenance_requests
FOR EACH ROW EXECUTE FUNCTION track_photo_references('photos');

DROP INDEX maintenance_requests_photos_index;
