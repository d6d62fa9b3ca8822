import { executeStatement, queryRows } from '../../database/queries.js';

/** Far longer than any upload: until then, the transaction that references a file may still commit. */
const UPLOAD_GRACE_PERIOD = '1 hour';

/** Inserting a row that references one of `fileNames` removes its record again, by trigger. */
export function insertPendingUploads(database, fileNames) {
  return executeStatement(
    database,
    `INSERT INTO unreferenced_photos (file_name, delete_after)
     SELECT unnest($1::text[]), now() + $2::interval`,
    [fileNames, UPLOAD_GRACE_PERIOD],
  );
}

/** Returns those of `fileNames` that are recorded as unreferenced. */
export async function listUnreferencedFileNames(database, fileNames) {
  const rows = await queryRows(
    database,
    'SELECT file_name FROM unreferenced_photos WHERE file_name = ANY ($1)',
    [fileNames],
  );
  return rows.map((row) => row.fileName);
}

/** Lists released files, and uploads that stayed unreferenced for UPLOAD_GRACE_PERIOD. */
export async function listDeletableFileNames(database) {
  const rows = await queryRows(
    database,
    'SELECT file_name FROM unreferenced_photos WHERE delete_after <= now()',
  );
  return rows.map((row) => row.fileName);
}

export function deleteUnreferencedPhotoRows(database, fileNames) {
  return executeStatement(database, 'DELETE FROM unreferenced_photos WHERE file_name = ANY ($1)', [
    fileNames,
  ]);
}
