import { executeStatement, queryRow, queryRows } from '../../database/queries.js';
import { queryPage } from '../../database/queryPage.js';

const SELECT_COSTS = `
  SELECT id, sequence_number, title, amount_minor, split_mode, period_start_date, period_end_date,
    shares, created_at, deleted_at
  FROM rent_costs WHERE space_id = $1`;

export function findCost(database, { spaceId, costId }) {
  return queryRow(database, `${SELECT_COSTS} AND id = $2`, [spaceId, costId]);
}

export function listCosts(pool, { spaceId, beforeSequenceNumber, limit }) {
  return queryPage(
    pool,
    `${SELECT_COSTS} AND deleted_at IS NULL AND sequence_number < $2
     ORDER BY sequence_number DESC LIMIT $3`,
    [spaceId, beforeSequenceNumber, limit],
  );
}

/** Inserts nothing if the id is taken. */
export function insertCost(transaction, { spaceId, cost, createdAt }) {
  const { id, title, amountMinor, splitMode, periodStartDate, periodEndDate, shares } = cost;
  return executeStatement(
    transaction,
    `INSERT INTO rent_costs (id, space_id, title, amount_minor, split_mode, period_start_date,
       period_end_date, shares, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO NOTHING`,
    [
      id,
      spaceId,
      title,
      amountMinor,
      splitMode,
      periodStartDate,
      periodEndDate,
      JSON.stringify(shares),
      createdAt,
    ],
  );
}

/** Lists the costs, deleted ones included, in which both members have a share. */
export function listCommonCosts(database, { spaceId, sourceMemberId, targetMemberId }) {
  const shares = [{ memberId: sourceMemberId }, { memberId: targetMemberId }];
  return queryRows(database, `${SELECT_COSTS} AND shares @> $2`, [spaceId, JSON.stringify(shares)]);
}

export function updateCostShares(transaction, costId, shares) {
  const sql = 'UPDATE rent_costs SET shares = $2 WHERE id = $1';
  return executeStatement(transaction, sql, [costId, JSON.stringify(shares)]);
}

export function markCostDeleted(transaction, costId, deletedAt) {
  const sql = 'UPDATE rent_costs SET deleted_at = $2 WHERE id = $1';
  return executeStatement(transaction, sql, [costId, deletedAt]);
}

/** Lists `{ tenancyId, memberId, amountMinor }` for each tenancy that has a line of the cost. */
export function listCostTenancies(database, { spaceId, costId }) {
  return queryRows(
    database,
    `WITH tenancy_lines AS (
       SELECT tenancy_id, member_id, lines FROM rent_charges WHERE space_id = $1 AND NOT is_duplicate
       UNION ALL
       SELECT id, member_id, waiting_lines FROM tenancies WHERE space_id = $1
     )
     SELECT tenancy_id, member_id, SUM((line ->> 'amountMinor')::bigint)::bigint AS amount_minor
     FROM tenancy_lines, jsonb_array_elements(lines) AS line
     WHERE line ->> 'costId' = $2
     GROUP BY tenancy_id, member_id`,
    [spaceId, costId],
  );
}
