import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

/** Returns null if the member has saved none. */
export async function findBankDetails(database, memberId) {
  const row = await queryRow(
    database,
    'SELECT bank_details FROM member_bank_details WHERE member_id = $1',
    [memberId],
  );
  return row?.bankDetails ?? null;
}

export function upsertBankDetails(transaction, memberId, bankDetails) {
  return executeStatement(
    transaction,
    `INSERT INTO member_bank_details (member_id, bank_details) VALUES ($1, $2)
     ON CONFLICT (member_id) DO UPDATE SET bank_details = excluded.bank_details`,
    [memberId, bankDetails],
  );
}

export function deleteBankDetails(transaction, memberId) {
  return executeStatement(transaction, 'DELETE FROM member_bank_details WHERE member_id = $1', [
    memberId,
  ]);
}

/** Saving the stored `bankDetails` again does not make `profileId` their author. */
export function updateRentBankDetails(transaction, { spaceId, profileId, bankDetails }) {
  return executeStatement(
    transaction,
    `UPDATE spaces SET bank_details = $3, bank_details_entered_by = $2
     WHERE id = $1 AND bank_details IS DISTINCT FROM $3`,
    [spaceId, profileId, bankDetails],
  );
}

export function setRentAccountConfirmed(transaction, spaceId, isConfirmed) {
  const sql = 'UPDATE spaces SET is_rent_account_confirmed = $2 WHERE id = $1';
  return executeStatement(transaction, sql, [spaceId, isConfirmed]);
}

/**
 * Erases the accounts for rent that `profileId` entered, and those of an unknown author in the
 * properties that it created or manages. Returns the changed spaces as `{ spaceId }`.
 */
export function eraseRentBankDetails(transaction, profileId) {
  return queryRows(
    transaction,
    `UPDATE spaces SET bank_details = NULL, bank_details_entered_by = NULL
     FROM members
     WHERE members.space_id = spaces.id AND members.profile_id = $1 AND bank_details IS NOT NULL
       AND COALESCE(bank_details_entered_by = $1, spaces.created_by = $1 OR members.is_manager)
     RETURNING spaces.id AS space_id`,
    [profileId],
  );
}

/** Lists the profile's current spaces, each with the details that it saved there or null. */
export function listProfileBankDetails(database, profileId) {
  return queryRows(
    database,
    `SELECT space_id, spaces.name AS space_name, member_bank_details.bank_details
     FROM members
     JOIN spaces ON spaces.id = space_id
     LEFT JOIN member_bank_details ON member_id = members.id
     WHERE profile_id = $1 AND left_at IS NULL
     ORDER BY joined_at, spaces.name`,
    [profileId],
  );
}
