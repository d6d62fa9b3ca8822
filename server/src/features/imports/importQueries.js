import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

export function findImport(database, spaceId, importId) {
  const sql = 'SELECT result, undone_at FROM imports WHERE space_id = $1 AND id = $2';
  return queryRow(database, sql, [spaceId, importId]);
}

/** Lists a space's imports, undone ones included, oldest first. */
export function listImports(database, spaceId) {
  return queryRows(
    database,
    `SELECT id, series_id, created_member_ids, created_at, undone_at,
       result - 'skippedRows' AS summary
     FROM imports WHERE space_id = $1 ORDER BY created_at, sequence_number`,
    [spaceId],
  );
}

/** Returns the number of rows inserted: 0 if the id is taken. */
export function insertImport(
  transaction,
  { spaceId, result, seriesId, createdMemberIds, createdAt },
) {
  return executeStatement(
    transaction,
    `INSERT INTO imports (id, space_id, result, series_id, created_member_ids, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO NOTHING`,
    [result.id, spaceId, result, seriesId, createdMemberIds, createdAt],
  );
}

export async function markEntriesDeleted(transaction, entries, now) {
  const entryIds = entries.map(({ id }) => id);
  for (const table of ['expenses', 'settlements']) {
    const sql = `UPDATE ${table} SET deleted_at = $2 WHERE id = ANY ($1)`;
    await executeStatement(transaction, sql, [entryIds, now]);
  }
}

/** Also deletes the imported rows of `importIds`. */
export async function markImportsUndone(transaction, { spaceId, importIds, now }) {
  if (importIds.length === 0) return;
  await executeStatement(transaction, 'DELETE FROM imported_rows WHERE import_id = ANY ($1)', [
    importIds,
  ]);
  await executeStatement(
    transaction,
    'UPDATE imports SET undone_at = $2 WHERE id = ANY ($1) AND undone_at IS NULL',
    [importIds, now],
  );
  // Without any imported row, a remembered match could only repeat a mistake.
  await executeStatement(
    transaction,
    `DELETE FROM imported_people
     WHERE space_id = $1 AND NOT EXISTS (SELECT FROM imported_rows WHERE space_id = $1)`,
    [spaceId],
  );
}

export function listImportedRows(database, spaceId) {
  const sql = 'SELECT fingerprint, import_id, entry_id FROM imported_rows WHERE space_id = $1';
  return queryRows(database, sql, [spaceId]);
}

export function insertImportedRows(transaction, { spaceId, importId }, entries) {
  return executeStatement(
    transaction,
    `INSERT INTO imported_rows (space_id, import_id, fingerprint, entry_id)
     SELECT $1, $2, unnest($3::text[]), unnest($4::uuid[])`,
    [spaceId, importId, entries.map(({ fingerprint }) => fingerprint), entries.map(({ id }) => id)],
  );
}

export function listImportedPeople(database, spaceId) {
  const sql = 'SELECT person_key, row_key, member_id FROM imported_people WHERE space_id = $1';
  return queryRows(database, sql, [spaceId]);
}

export function upsertImportedPeople(transaction, spaceId, people) {
  return executeStatement(
    transaction,
    `INSERT INTO imported_people (space_id, person_key, row_key, member_id)
     SELECT $1, key, "rowKey", "memberId"
     FROM json_to_recordset($2) AS person (key text, "rowKey" text, "memberId" uuid)
     ON CONFLICT (space_id, person_key)
       DO UPDATE SET row_key = excluded.row_key, member_id = excluded.member_id`,
    [spaceId, JSON.stringify(people)],
  );
}

/** A file has no time of day, so each settlement is recorded at noon in the space's time zone. */
export function insertSettlementBatch(transaction, { space, memberId }, settlements) {
  return executeStatement(
    transaction,
    `INSERT INTO settlements (
       id, space_id, from_member, to_member, amount_minor, settled_at, recorded_by, settlement_date,
       note
     )
     SELECT id, $1, (payers -> 0 ->> 'memberId')::uuid,
       (shares -> 0 ->> 'memberId')::uuid, "amountMinor", (date + time '12:00') AT TIME ZONE $2, $3,
       date, note
     FROM json_to_recordset($4) AS settlement (
       id uuid, payers json, shares json, "amountMinor" bigint, date date, note text
     )`,
    [space.id, space.timeZone, memberId, JSON.stringify(settlements)],
  );
}

/**
 * Each share's foreign key check looks up its expense with a cached plan. A plan made while the
 * table was small scans it, which makes a large import quadratic. New statistics replace that plan.
 */
export function refreshExpenseStatistics(transaction) {
  return executeStatement(
    transaction,
    'ANALYZE (SKIP_LOCKED) expenses (id, space_id, expense_date)',
  );
}

/** Planning the largest import sends no statement for longer than a transaction may usually pause. */
export function extendIdleTimeout(transaction) {
  return executeStatement(transaction, "SET LOCAL idle_in_transaction_session_timeout = '5min'");
}
