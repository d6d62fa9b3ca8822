import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

const SELECT_DEPOSITS = `
  SELECT member_id, members.left_at IS NOT NULL AS has_left,
         agreed_minor, paid_minor, deducted_minor, refunded_minor, held_minor
  FROM deposits JOIN members ON members.id = deposits.member_id AND is_current`;

const SELECT_ENTRIES = `
  SELECT entry.id, tenancies.member_id, entry.type, entry.amount_minor, entry.note, entry.date
  FROM deposit_entries AS entry
  JOIN tenancies ON (tenancies.space_id, tenancies.id) = (entry.space_id, entry.tenancy_id)
    AND is_current`;

/** Lists every deposit when `memberId` is null. A departed tenant who never paid one is omitted. */
export function listDeposits(database, { spaceId, memberId }) {
  return queryRows(
    database,
    `${SELECT_DEPOSITS}
     WHERE deposits.space_id = $1
       AND ($2::uuid IS NULL OR member_id = $2)
       AND (members.left_at IS NULL OR paid_minor > 0)
     ORDER BY has_left, members.member_order`,
    [spaceId, memberId],
  );
}

export function findDeposit(database, { spaceId, memberId }) {
  return queryRow(database, `${SELECT_DEPOSITS} WHERE deposits.space_id = $1 AND member_id = $2`, [
    spaceId,
    memberId,
  ]);
}

/** Returns a row only for those of `memberIds` whose deposit is still held. */
export function listHeldDeposits(database, memberIds) {
  return queryRows(
    database,
    'SELECT member_id, held_minor FROM deposits WHERE member_id = ANY($1) AND held_minor > 0',
    [memberIds],
  );
}

export function listDepositEntries(database, { spaceId, memberId }) {
  return queryRows(
    database,
    `${SELECT_ENTRIES}
     WHERE entry.space_id = $1 AND tenancies.member_id = $2
     ORDER BY entry.date DESC, entry.entry_order DESC`,
    [spaceId, memberId],
  );
}

export function findDepositEntry(database, { spaceId, memberId, entryId }) {
  return queryRow(
    database,
    `${SELECT_ENTRIES} WHERE entry.space_id = $1 AND tenancies.member_id = $2 AND entry.id = $3`,
    [spaceId, memberId, entryId],
  );
}

/** Inserts nothing when `entry.id` is taken. */
export function insertDepositEntry(database, { memberId, entry, createdAt }) {
  return executeStatement(
    database,
    `INSERT INTO deposit_entries
       (id, space_id, tenancy_id, type, amount_minor, note, date, created_at)
     SELECT $2, space_id, id, $3, $4, $5, $6, $7 FROM tenancies WHERE member_id = $1 AND is_current
     ON CONFLICT (id) DO NOTHING`,
    [memberId, entry.id, entry.type, entry.amountMinor, entry.note, entry.date, createdAt],
  );
}

export function updateDepositEntryRow(database, entryId, entry) {
  return executeStatement(
    database,
    'UPDATE deposit_entries SET type = $2, amount_minor = $3, note = $4, date = $5 WHERE id = $1',
    [entryId, entry.type, entry.amountMinor, entry.note, entry.date],
  );
}

export function deleteDepositEntryRow(database, entryId) {
  return executeStatement(database, 'DELETE FROM deposit_entries WHERE id = $1', [entryId]);
}
