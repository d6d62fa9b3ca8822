import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

const SELECT_DEPOSITS = `
  SELECT member_id, tenancy_id, members.left_at IS NOT NULL OR NOT is_current AS has_left,
         agreed_minor, paid_minor, deducted_minor, refunded_minor, held_minor
  FROM deposits JOIN members ON members.id = deposits.member_id`;

const SELECT_ENTRIES = `
  SELECT entry.id, member_id, type, amount_minor, note, date, is_rent_payment, corrections,
    deleted_by AS deleted_by_member_id, deleted_at
  FROM deposit_records AS entry
  JOIN tenancies ON (tenancies.space_id, tenancies.id) = (entry.space_id, entry.tenancy_id)
  WHERE entry.space_id = $1 AND tenancy_id = $2`;

/** Lists every deposit when `memberId` is null. A departed tenant who never paid one is omitted. */
export function listDeposits(database, { spaceId, memberId }) {
  return queryRows(
    database,
    `${SELECT_DEPOSITS}
     WHERE deposits.space_id = $1 AND is_current
       AND ($2::uuid IS NULL OR member_id = $2)
       AND (members.left_at IS NULL OR paid_minor > 0)
     ORDER BY has_left, members.member_order`,
    [spaceId, memberId],
  );
}

export function findDeposit(database, tenancyId) {
  return queryRow(database, `${SELECT_DEPOSITS} WHERE tenancy_id = $1`, [tenancyId]);
}

/** Newest first, deleted ones included. */
export function listDepositEntries(database, { spaceId, tenancyId }) {
  const sql = `${SELECT_ENTRIES} ORDER BY date DESC, created_at DESC, entry_order DESC`;
  return queryRows(database, sql, [spaceId, tenancyId]);
}

export function findDepositEntry(database, { spaceId, tenancyId, entryId }) {
  return queryRow(database, `${SELECT_ENTRIES} AND entry.id = $3`, [spaceId, tenancyId, entryId]);
}

/** Inserts nothing when `entry.id` is taken. */
export function insertDepositEntry(transaction, { spaceId, tenancyId, entry, createdAt }) {
  const { id, type, amountMinor, note, date } = entry;
  return executeStatement(
    transaction,
    `INSERT INTO deposit_entries (id, space_id, tenancy_id, type, amount_minor, note, date, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (id) DO NOTHING`,
    [id, spaceId, tenancyId, type, amountMinor, note, date, createdAt],
  );
}

export function updateDepositEntryRow(transaction, entryId, { values, correction }) {
  const { type, amountMinor, note, date } = values;
  return executeStatement(
    transaction,
    `UPDATE deposit_entries
     SET type = $2, amount_minor = $3, note = $4, date = $5, corrections = corrections || $6::jsonb
     WHERE id = $1`,
    [entryId, type, amountMinor, note, date, JSON.stringify([correction])],
  );
}

export function markDepositEntryDeleted(transaction, entryId, { deletedBy, deletedAt }) {
  const sql = 'UPDATE deposit_entries SET deleted_by = $2, deleted_at = $3 WHERE id = $1';
  return executeStatement(transaction, sql, [entryId, deletedBy, deletedAt]);
}
