import { queryRows } from '../../database/queries.js';

/** Returns those of `fileNames` that no row references. Every photo column is listed here. */
export async function listUnreferencedFileNames(database, fileNames) {
  const rows = await queryRows(
    database,
    `SELECT file_name
     FROM unnest($1::text[]) AS file_name
     WHERE NOT EXISTS (SELECT FROM receipts WHERE file_path = file_name)
       AND NOT EXISTS (SELECT FROM maintenance_requests WHERE photos @> ARRAY[file_name])`,
    [fileNames],
  );
  return rows.map((row) => row.fileName);
}
