import { executeStatement, queryRows } from '../../database/queries.js';

/** The tables with a foreign key to tenancies, all of which absorbTenancy moves. */
export const TENANCY_RECORD_TABLES = ['deposit_entries', 'rent_charges'];

/** Lists `{ period, source, target }` for each period in which both members have a charge. */
export function listChargePairs(database, { sourceMemberId, targetMemberId }) {
  return queryRows(
    database,
    `WITH charges AS (
       SELECT member_id, period,
         json_build_object('id', id, 'status', status, 'amountMinor', amount_minor) AS charge
       FROM rent_charges WHERE member_id IN ($1, $2) AND NOT is_duplicate
     )
     SELECT period, source.charge AS source, target.charge AS target
     FROM charges AS source JOIN charges AS target USING (period)
     WHERE source.member_id = $1 AND target.member_id = $2
     ORDER BY period`,
    [sourceMemberId, targetMemberId],
  );
}

/** A charge that was already voided keeps who voided it, and when. */
export function markChargeDuplicate(transaction, chargeId, { decidedBy, decidedAt }) {
  return executeStatement(
    transaction,
    `UPDATE rent_charges
     SET status = 'voided', is_duplicate = true, decided_at = COALESCE(decided_at, $3),
       decided_by = CASE WHEN status = 'voided' THEN decided_by ELSE $2 END
     WHERE id = $1`,
    [chargeId, decidedBy, decidedAt],
  );
}

export function moveReceipts(transaction, { fromChargeId, toChargeId }) {
  const sql = 'UPDATE receipts SET rent_charge_id = $2 WHERE rent_charge_id = $1';
  return executeStatement(transaction, sql, [fromChargeId, toChargeId]);
}

/** Moves the records of `absorbedTenancy` to `keptTenancy`, and deletes it. */
export async function absorbTenancy(transaction, { keptTenancy, absorbedTenancy }) {
  await executeStatement(
    transaction,
    'UPDATE rent_charges SET tenancy_id = $3, member_id = $4 WHERE member_id = $2 AND tenancy_id = $1',
    [absorbedTenancy.id, absorbedTenancy.memberId, keptTenancy.id, keptTenancy.memberId],
  );
  await executeStatement(
    transaction,
    'UPDATE deposit_entries SET tenancy_id = $2 WHERE tenancy_id = $1',
    [absorbedTenancy.id, keptTenancy.id],
  );
  await executeStatement(transaction, 'DELETE FROM tenancies WHERE id = $1', [absorbedTenancy.id]);
}
