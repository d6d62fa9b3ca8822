import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

const SUMMARY_COLUMNS = `id, sequence_number, reporter AS reporter_member_id, title, status,
  cardinality(photos) AS photo_count, created_at, updated_at`;
const REQUEST_COLUMNS = `${SUMMARY_COLUMNS}, description, landlord_note`;
const UPDATE_COLUMNS = 'id, author AS author_member_id, status, note, created_at';

/** Merges one index range per status, so that one index serves lists with and without a filter. */
function buildListSql(ownerColumn) {
  return `SELECT page.* FROM unnest($2::maintenance_status[]) AS listed (status)
    CROSS JOIN LATERAL (
      SELECT ${SUMMARY_COLUMNS} FROM maintenance_requests
      WHERE ${ownerColumn} = $1 AND status = listed.status AND sequence_number < $3
      ORDER BY sequence_number DESC LIMIT $4
    ) AS page
    ORDER BY sequence_number DESC LIMIT $4`;
}

export function listSpaceRequests(database, spaceId, { statuses, beforeSequenceNumber, limit }) {
  const values = [spaceId, statuses, beforeSequenceNumber, limit];
  return queryRows(database, buildListSql('space_id'), values);
}

export function listOwnRequests(database, memberId, { statuses, beforeSequenceNumber, limit }) {
  const values = [memberId, statuses, beforeSequenceNumber, limit];
  return queryRows(database, buildListSql('reporter'), values);
}

export function findRequest(database, { id, spaceId }) {
  return queryRow(
    database,
    `SELECT ${REQUEST_COLUMNS} FROM maintenance_requests WHERE id = $1 AND space_id = $2`,
    [id, spaceId],
  );
}

export function findOwnRequest(database, { id, memberId }) {
  return queryRow(
    database,
    `SELECT ${REQUEST_COLUMNS} FROM maintenance_requests WHERE id = $1 AND reporter = $2`,
    [id, memberId],
  );
}

export async function listPhotoFileNames(database, requestId) {
  const row = await queryRow(database, 'SELECT photos FROM maintenance_requests WHERE id = $1', [
    requestId,
  ]);
  return row?.photos ?? [];
}

export function insertRequest(
  database,
  { id, spaceId, memberId, title, description, fileNames, createdAt },
) {
  return queryRow(
    database,
    `INSERT INTO maintenance_requests
       (id, space_id, reporter, title, description, photos, created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $7)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${REQUEST_COLUMNS}`,
    [id, spaceId, memberId, title, description, fileNames, createdAt],
  );
}

export function applyUpdateToRequest(database, requestId, { status, note, createdAt }) {
  return executeStatement(
    database,
    `UPDATE maintenance_requests
     SET status = COALESCE($2, status), landlord_note = COALESCE($3, landlord_note), updated_at = $4
     WHERE id = $1`,
    [requestId, status, note, createdAt],
  );
}

export function listUpdates(database, requestId) {
  return queryRows(
    database,
    `SELECT ${UPDATE_COLUMNS} FROM maintenance_updates
     WHERE request_id = $1 ORDER BY sequence_number DESC`,
    [requestId],
  );
}

export function findUpdate(database, { id, requestId }) {
  return queryRow(
    database,
    `SELECT ${UPDATE_COLUMNS} FROM maintenance_updates WHERE id = $1 AND request_id = $2`,
    [id, requestId],
  );
}

export function insertUpdate(database, { id, requestId, memberId, status, note, createdAt }) {
  return queryRow(
    database,
    `INSERT INTO maintenance_updates (id, request_id, author, status, note, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${UPDATE_COLUMNS}`,
    [id, requestId, memberId, status, note, createdAt],
  );
}

/** Returns the changed requests as `{ spaceId, memberId, photos }`, with their previous photos. */
export function eraseMaintenancePhotos(transaction, memberIds) {
  return queryRows(
    transaction,
    `UPDATE maintenance_requests SET photos = '{}'
     FROM maintenance_requests AS previous
     WHERE previous.id = maintenance_requests.id
       AND previous.reporter = ANY ($1) AND previous.photos <> '{}'
     RETURNING previous.space_id, previous.reporter AS member_id, previous.photos`,
    [memberIds],
  );
}
