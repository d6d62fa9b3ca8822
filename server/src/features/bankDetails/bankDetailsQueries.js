import { executeStatement, queryRow } from '../../database/queries.js';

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
