import { executeStatement, queryRow, queryRows } from '../database/queries.js';

// Takes the parameters of getKeyValues.
const KEY_CONDITION = 'space_id = $1 AND resource_id = $2 AND resource_type = $3';

function getKeyValues({ spaceId, resourceId, resourceType }) {
  return [spaceId, resourceId, resourceType];
}

export function findCreateRecord(database, key) {
  return queryRow(
    database,
    `SELECT profile_id, currency, request_fingerprint, state_fingerprint
     FROM create_records WHERE ${KEY_CONDITION}`,
    getKeyValues(key),
  );
}

/** Returns false if `key` already has a record. */
export async function insertCreateRecord(transaction, key, record) {
  const { profileId, currency, requestFingerprint, stateFingerprint } = record;
  const rowCount = await executeStatement(
    transaction,
    `INSERT INTO create_records (
       space_id, resource_id, resource_type,
       profile_id, currency, request_fingerprint, state_fingerprint
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT DO NOTHING`,
    [...getKeyValues(key), profileId, currency, requestFingerprint, stateFingerprint],
  );
  return rowCount === 1;
}

/** Lists the edits that `profileId` based on `version` or a later one. */
export function listEditRecords(database, key, { profileId, version }) {
  return queryRows(
    database,
    `SELECT base_version, saved_version, request_fingerprint, edit_id
     FROM edit_records WHERE ${KEY_CONDITION} AND profile_id = $4 AND base_version >= $5`,
    [...getKeyValues(key), profileId, version],
  );
}

export function insertEditRecord(transaction, key, record) {
  const { profileId, baseVersion, requestFingerprint, savedVersion, editId } = record;
  return executeStatement(
    transaction,
    `INSERT INTO edit_records (
       space_id, resource_id, resource_type,
       profile_id, base_version, request_fingerprint, saved_version, edit_id
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT DO NOTHING`,
    [...getKeyValues(key), profileId, baseVersion, requestFingerprint, savedVersion, editId],
  );
}
