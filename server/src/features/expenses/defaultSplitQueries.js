import { executeStatement, queryRow } from '../../database/queries.js';

export function findDefaultSplit(database, spaceId) {
  return queryRow(
    database,
    'SELECT split_mode, participants, resident_ids FROM default_splits WHERE space_id = $1',
    [spaceId],
  );
}

export function upsertDefaultSplit(transaction, spaceId, { splitMode, participants, residentIds }) {
  return executeStatement(
    transaction,
    `INSERT INTO default_splits (space_id, split_mode, participants, resident_ids)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (space_id) DO UPDATE SET split_mode = $2, participants = $3, resident_ids = $4`,
    [spaceId, splitMode, JSON.stringify(participants), residentIds],
  );
}

export function deleteDefaultSplit(transaction, spaceId) {
  return executeStatement(transaction, 'DELETE FROM default_splits WHERE space_id = $1', [spaceId]);
}
