import { queryRows } from '../../database/queries.js';
import { TENANCY_TABLES } from '../tenancies/tenancyQueries.js';
import { ACCOUNT_COLUMNS, buildAccount, listRentAccounts } from './rentAccountQueries.js';

const TODAY = '($1::timestamptz AT TIME ZONE time_zone)::date';

/** Whether the row `tenancies` has a period to charge, or a rent change to apply, at the instant $1. */
const IS_GENERATION_DUE = `(
  next_charge_period <= get_last_charge_period(
    ${TODAY}, COALESCE(tenancies.rent_day, spaces.rent_day), reminder_lead_days
  )
  OR rent_change ->> 'period' <= get_period(${TODAY})
)`;

export const HAS_DUE_TENANCY = `(
  SELECT true FROM tenancies WHERE space_id = spaces.id AND ${IS_GENERATION_DUE} LIMIT 1
)`;

/** Most tenancies only gain an unpaid charge, which their earlier records cannot affect. */
const NEEDS_RECORDS = `(
  credit_minor > 0 OR waiting_lines <> '[]' OR EXISTS (
    SELECT FROM rent_charges
    WHERE member_id = members.id AND period >= next_charge_period AND NOT is_duplicate
  )
)`;

export async function listDueAccounts(transaction, { spaceIds, now }) {
  const rows = await queryRows(
    transaction,
    `SELECT ${ACCOUNT_COLUMNS}, ${NEEDS_RECORDS} AS needs_records FROM ${TENANCY_TABLES}
     WHERE tenancies.space_id = ANY ($2) AND ${IS_GENERATION_DUE}`,
    [now, spaceIds],
  );
  const tenancyIds = rows.filter((row) => row.needsRecords).map((row) => row.id);
  return [
    ...rows.filter((row) => !row.needsRecords).map((row) => buildAccount(row, now)),
    ...(await listRentAccounts(transaction, { tenancyIds, now })),
  ];
}
