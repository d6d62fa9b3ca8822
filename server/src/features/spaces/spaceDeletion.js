import { executeStatement, queryRows } from '../../database/queries.js';

/** The tables, with what cascades from them, that hold none of a former tenant's own records. */
const SHARED_TABLES = [
  'activities',
  'announcements',
  'chat_messages',
  'default_splits',
  'expenses',
  'imported_people',
  'imported_rows',
  'imports',
  'maintenance_requests',
  'member_reminders',
  'notifications',
  'personal_invites',
  'recurring_bills',
  'rent_costs',
  'settlement_plans',
  'settlements',
];

/** Lists the departed members whose account exists and who have a charge, a payment or a deposit entry. */
async function listFormerTenantIds(database, spaceId) {
  const rows = await queryRows(
    database,
    `SELECT members.id FROM members JOIN profiles ON profiles.id = profile_id
     WHERE space_id = $1 AND left_at IS NOT NULL AND deleted_at IS NULL AND (
       EXISTS (SELECT FROM rent_charges WHERE member_id = members.id)
       OR EXISTS (
         SELECT FROM tenancies
         WHERE member_id = members.id AND (
           id IN (SELECT tenancy_id FROM rent_payments WHERE space_id = $1)
           OR id IN (SELECT tenancy_id FROM deposit_entries WHERE space_id = $1)
         )
       )
     )`,
    [spaceId],
  );
  return rows.map(({ id }) => id);
}

async function closeSpace(transaction, { spaceId, formerTenantIds, now }) {
  for (const table of SHARED_TABLES) {
    await executeStatement(transaction, `DELETE FROM ${table} WHERE space_id = $1`, [spaceId]);
  }
  await executeStatement(
    transaction,
    'DELETE FROM tenancies WHERE space_id = $1 AND member_id <> ALL ($2)',
    [spaceId, formerTenantIds],
  );
  await executeStatement(
    transaction,
    'DELETE FROM member_bank_details USING members WHERE members.id = member_id AND space_id = $1',
    [spaceId],
  );
  // Every member row stays, because a retained charge names the manager who decided it.
  await executeStatement(
    transaction,
    `UPDATE members
     SET left_at = COALESCE(left_at, $2), is_manager = false,
       guest_name = CASE WHEN NOT has_account THEN '' END
     WHERE space_id = $1`,
    [spaceId, now],
  );
  await executeStatement(
    transaction,
    'UPDATE spaces SET closed_at = COALESCE(closed_at, $2), bank_details = NULL WHERE id = $1',
    [spaceId, now],
  );
}

/** Deletes a space, or closes it if former tenants have records in it. Requires the space's lock. */
export async function deleteOrCloseSpace(transaction, { spaceId, now }) {
  const formerTenantIds = await listFormerTenantIds(transaction, spaceId);
  if (formerTenantIds.length > 0) {
    await closeSpace(transaction, { spaceId, formerTenantIds, now });
  } else {
    await executeStatement(transaction, 'DELETE FROM spaces WHERE id = $1', [spaceId]);
  }
}
