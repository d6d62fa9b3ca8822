import { executeStatement, queryRow } from '../../database/queries.js';

const SELECT_SETTLEMENTS = `
  SELECT settlement.id, statement, settled_by AS settled_by_member_id, settled_at
  FROM move_out_settlements AS settlement JOIN tenancies ON tenancies.id = tenancy_id
  WHERE settlement.space_id = $1`;

function toSettlement({ statement, ...settlement }) {
  return { ...settlement, ...statement };
}

export async function findMoveOutSettlement(database, { spaceId, memberId, settlementId }) {
  const sql = `${SELECT_SETTLEMENTS} AND member_id = $2 AND settlement.id = $3`;
  const row = await queryRow(database, sql, [spaceId, memberId, settlementId]);
  return row && toSettlement(row);
}

/** Returns null if the tenancy has not been settled. */
export async function findLatestMoveOutSettlement(database, { spaceId, tenancyId }) {
  const sql = `${SELECT_SETTLEMENTS} AND tenancy_id = $2 ORDER BY sequence_number DESC LIMIT 1`;
  const row = await queryRow(database, sql, [spaceId, tenancyId]);
  return row ? toSettlement(row) : null;
}

/** Inserts nothing if the id is taken. */
export function insertMoveOutSettlement(transaction, { space, tenancy, now }, settlement) {
  const { id, statement, settledBy } = settlement;
  return executeStatement(
    transaction,
    `INSERT INTO move_out_settlements (id, space_id, tenancy_id, statement, settled_by, settled_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO NOTHING`,
    [id, space.id, tenancy.id, statement, settledBy, now],
  );
}
