import { getLocalDate } from '@hanjip/domain/dates';
import { queryRows } from '../../database/queries.js';
import { TENANCY_COLUMNS, TENANCY_TABLES } from '../tenancies/tenancyQueries.js';
import { listTenancyCharges } from './chargeQueries.js';
import { listTenancyPayments } from './paymentQueries.js';

// An account is `{ space, tenancy, charges, payments, refunds }`, as the domain takes it, with the
// instant `now` at which it was read and that instant's date `today` in the space.

export const ACCOUNT_COLUMNS = `${TENANCY_COLUMNS},
  json_build_object(
    'id', spaces.id, 'name', spaces.name, 'currency', currency, 'timeZone', time_zone,
    'rentDay', spaces.rent_day, 'reminderLeadDays', reminder_lead_days
  ) AS space`;

/** Builds an account without any records from a row of ACCOUNT_COLUMNS. */
export function buildAccount({ space, ...tenancy }, now) {
  const today = getLocalDate(now, space.timeZone);
  return { space, tenancy, charges: [], payments: [], refunds: [], now, today };
}

/** In member order. It sends three statements, however many accounts it reads. */
export async function listRentAccounts(database, { tenancyIds, now }) {
  if (tenancyIds.length === 0) return [];
  const rows = await queryRows(
    database,
    `SELECT ${ACCOUNT_COLUMNS} FROM ${TENANCY_TABLES}
     WHERE tenancies.id = ANY ($1) ORDER BY member_order`,
    [tenancyIds],
  );
  const accountsById = new Map(rows.map((row) => [row.id, buildAccount(row, now)]));
  const memberIds = rows.map(({ memberId }) => memberId);

  for (const charge of await listTenancyCharges(database, { tenancyIds, memberIds, now })) {
    accountsById.get(charge.tenancyId).charges.push(charge);
  }
  for (const payment of await listTenancyPayments(database, [...accountsById.keys()])) {
    const account = accountsById.get(payment.tenancyId);
    (payment.isRefund ? account.refunds : account.payments).push(payment);
  }
  return [...accountsById.values()];
}

/** Returns the name of each member whom the account's records name: its tenant and its managers. */
export async function getMemberNames(database, memberIds) {
  const members = await queryRows(
    database,
    `SELECT members.id, COALESCE(display_name, guest_name) AS name
     FROM members LEFT JOIN profiles ON profiles.id = profile_id
     WHERE members.id = ANY ($1)`,
    [memberIds],
  );
  return Object.fromEntries(members.map(({ id, name }) => [id, name]));
}

/** The profile's tenancies that have ended with its leaving, latest first. */
export function listPastHomes(database, profileId) {
  return queryRows(
    database,
    `SELECT tenancies.id AS tenancy_id, spaces.id AS space_id, spaces.name AS space_name, currency,
       room, start_date, end_date
     FROM ${TENANCY_TABLES}
     WHERE profile_id = $1 AND (left_at IS NOT NULL OR NOT is_current)
       AND (
         EXISTS (SELECT FROM rent_charges WHERE (member_id, tenancy_id) = (members.id, tenancies.id))
         OR EXISTS (SELECT FROM rent_payments WHERE tenancy_id = tenancies.id)
         OR EXISTS (
           SELECT FROM deposit_entries WHERE (space_id, tenancy_id) = (spaces.id, tenancies.id)
         )
       )
     ORDER BY end_date DESC, tenancies.id`,
    [profileId],
  );
}
