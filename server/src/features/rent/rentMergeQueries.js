import { executeStatement, queryRows } from '../../database/queries.js';

const MOVED_TABLES = ['deposit_entries', 'move_out_settlements', 'rent_payments'];

/** The tables with a foreign key to tenancies, all of which absorbTenancy moves. */
export const TENANCY_RECORD_TABLES = [...MOVED_TABLES, 'rent_charges'];

/** Lists `{ period, source, target }` for each period in which both members have a charge. */
export function listChargePairs(database, { sourceMemberId, targetMemberId }) {
  return queryRows(
    database,
    `WITH charges AS (
       SELECT member_id, period,
         json_build_object('id', id, 'status', status, 'amountMinor', amount_minor,
           'isCurrent', (SELECT is_current FROM tenancies WHERE id = tenancy_id)) AS charge
       FROM rent_charges WHERE member_id IN ($1, $2) AND NOT is_duplicate
     )
     SELECT period, source.charge AS source, target.charge AS target
     FROM charges AS source JOIN charges AS target USING (period)
     WHERE source.member_id = $1 AND target.member_id = $2
     ORDER BY period`,
    [sourceMemberId, targetMemberId],
  );
}

/** Moves the receipts and payments. The billed costs wait for another charge, so none is voided. */
export async function moveChargeRecords(transaction, { fromChargeId, toChargeId }) {
  for (const table of ['receipts', 'rent_payments']) {
    const sql = `UPDATE ${table} SET rent_charge_id = $2 WHERE rent_charge_id = $1`;
    await executeStatement(transaction, sql, [fromChargeId, toChargeId]);
  }
  await executeStatement(
    transaction,
    `UPDATE tenancies
     SET waiting_lines = waiting_lines || jsonb_path_query_array(lines, '$[*] ? (@.type == "extra")')
     FROM rent_charges WHERE rent_charges.id = $1 AND tenancies.id = tenancy_id`,
    [fromChargeId],
  );
}

/**
 * Moves the records of `absorbedTenancy` to `keptTenancy`, and deletes it. Its paid_through_period
 * is a record of payment too. The new version makes an edit of either tenancy a conflict.
 */
export async function absorbTenancy(transaction, { keptTenancy, absorbedTenancy }) {
  await executeStatement(
    transaction,
    'UPDATE rent_charges SET tenancy_id = $3, member_id = $4 WHERE member_id = $2 AND tenancy_id = $1',
    [absorbedTenancy.id, absorbedTenancy.memberId, keptTenancy.id, keptTenancy.memberId],
  );
  const tenancyIds = [absorbedTenancy.id, keptTenancy.id];
  for (const table of MOVED_TABLES) {
    const sql = `UPDATE ${table} SET tenancy_id = $2 WHERE tenancy_id = $1`;
    await executeStatement(transaction, sql, tenancyIds);
  }
  await executeStatement(
    transaction,
    `UPDATE tenancies AS kept
     SET waiting_lines = kept.waiting_lines || absorbed.waiting_lines,
       paid_through_period = GREATEST(kept.paid_through_period, absorbed.paid_through_period),
       room = COALESCE(kept.room, absorbed.room),
       version = GREATEST(kept.version, absorbed.version) + 1
     FROM tenancies AS absorbed WHERE absorbed.id = $1 AND kept.id = $2`,
    tenancyIds,
  );
  await executeStatement(transaction, 'DELETE FROM tenancies WHERE id = $1', [absorbedTenancy.id]);
}
