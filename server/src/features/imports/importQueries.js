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

export function insertExpenseBatch(transaction, { spaceId, memberId, createdAt }, expenses) {
  return executeStatement(
    transaction,
    `INSERT INTO expenses (
       id, space_id, title, amount_minor, category, expense_date, payer_member_id, split_mode,
       created_by, created_at
     )
     SELECT id, $1, title, "amountMinor", category, date, "payerMemberId", "splitMode", $2, $3
     FROM json_to_recordset($4) AS expense (
       id uuid, title text, "amountMinor" bigint, category text, date date, "payerMemberId" uuid,
       "splitMode" text
     )`,
    [spaceId, memberId, createdAt, JSON.stringify(expenses)],
  );
}

export function insertShareBatch(transaction, spaceId, expenses) {
  return executeStatement(
    transaction,
    `INSERT INTO expense_shares (expense_id, member_id, space_id, share_minor, expense_date)
     SELECT id, "memberId", $1, "shareMinor", date
     FROM json_to_recordset($2) AS expense (id uuid, date date, shares json),
       json_to_recordset(shares) AS share ("memberId" uuid, "shareMinor" bigint)`,
    [spaceId, JSON.stringify(expenses)],
  );
}

/** A file has no time of day, so each payment is settled at noon in the space's time zone. */
export function insertSettlementBatch(transaction, { space, memberId }, payments) {
  return executeStatement(
    transaction,
    `INSERT INTO settlements (
       id, space_id, from_member, to_member, amount_minor, settled_at, recorded_by
     )
     SELECT gen_random_uuid(), $1, "payerMemberId", (shares -> 0 ->> 'memberId')::uuid,
       "amountMinor", (date + time '12:00') AT TIME ZONE $2, $3
     FROM json_to_recordset($4) AS payment (
       "payerMemberId" uuid, shares json, "amountMinor" bigint, date date
     )`,
    [space.id, space.timeZone, memberId, JSON.stringify(payments)],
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
