import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

export async function findImportResult(database, spaceId, importId) {
  const sql = 'SELECT result FROM imports WHERE space_id = $1 AND id = $2';
  const row = await queryRow(database, sql, [spaceId, importId]);
  return row?.result;
}

/** Returns the number of rows inserted: 0 if the id is taken. */
export function insertImport(transaction, { spaceId, result, createdAt }) {
  return executeStatement(
    transaction,
    `INSERT INTO imports (id, space_id, result, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO NOTHING`,
    [result.id, spaceId, result, createdAt],
  );
}

export async function listImportedFingerprints(database, spaceId) {
  const sql = 'SELECT fingerprint FROM imported_rows WHERE space_id = $1';
  const rows = await queryRows(database, sql, [spaceId]);
  return rows.map(({ fingerprint }) => fingerprint);
}

export function insertImportedFingerprints(transaction, spaceId, fingerprints) {
  const sql = 'INSERT INTO imported_rows (space_id, fingerprint) SELECT $1, unnest($2::text[])';
  return executeStatement(transaction, sql, [spaceId, fingerprints]);
}

export function listImportedPeople(database, spaceId) {
  const sql = 'SELECT person_key, member_id FROM imported_people WHERE space_id = $1';
  return queryRows(database, sql, [spaceId]);
}

export function upsertImportedPeople(transaction, spaceId, people) {
  return executeStatement(
    transaction,
    `INSERT INTO imported_people (space_id, person_key, member_id)
     SELECT $1, person_key, member_id FROM unnest($2::text[], $3::uuid[]) AS person (person_key, member_id)
     ON CONFLICT (space_id, person_key) DO UPDATE SET member_id = excluded.member_id`,
    [spaceId, people.map(({ key }) => key), people.map(({ memberId }) => memberId)],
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
     SELECT gen_random_uuid(), $1, (payers -> 0 ->> 'memberId')::uuid,
       (shares -> 0 ->> 'memberId')::uuid, "amountMinor", (date + time '12:00') AT TIME ZONE $2, $3,
       date, note
     FROM json_to_recordset($4) AS settlement (
       payers json, shares json, "amountMinor" bigint, date date, note text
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
