import { queryRows } from '../../database/queries.js';
import { UNREAD_MESSAGE_COUNT } from '../chat/chatQueries.js';
import { IS_ARCHIVED } from './archiveQueries.js';

export function listOwnSpaces(database, profileId) {
  return queryRows(
    database,
    `SELECT spaces.id, spaces.kind, spaces.name, spaces.currency, spaces.time_zone,
            spaces.rent_day, spaces.reminder_lead_days,
            spaces.icon, spaces.color, members.id AS member_id, members.role, members.is_manager, net_minor,
            ${IS_ARCHIVED} AS is_archived, ${UNREAD_MESSAGE_COUNT} AS unread_message_count,
            (SELECT count(*) FROM members WHERE space_id = spaces.id AND left_at IS NULL)
              AS member_count
     FROM members
     JOIN spaces ON spaces.id = members.space_id
     JOIN member_balances ON member_balances.member_id = members.id
     WHERE members.profile_id = $1 AND members.left_at IS NULL
     ORDER BY spaces.name, spaces.id`,
    [profileId],
  );
}

/** The unpaid charges, and those added ahead of generation, earliest due date first. */
export function listOwnCharges(database, { profileId, now }) {
  return queryRows(
    database,
    `SELECT charge.id, charge.space_id, charge.period, charge.amount_minor, charge.due_date,
            charge.status, charge.outstanding_minor, charge.decided_by AS decided_by_member_id,
            is_charge_overdue(
              charge.status, charge.due_date, ($2::timestamptz AT TIME ZONE spaces.time_zone)::date
            ) AS is_overdue
     FROM members
     JOIN spaces ON spaces.id = members.space_id
     JOIN tenancies ON tenancies.member_id = members.id AND tenancies.is_current
     JOIN rent_charges AS charge ON charge.member_id = members.id AND NOT charge.is_duplicate
     WHERE members.profile_id = $1 AND members.left_at IS NULL
       AND (is_charge_unpaid(charge.status) OR charge.period >= tenancies.next_charge_period)
     ORDER BY charge.due_date, charge.id`,
    [profileId, now],
  );
}

/** One row for each managed property with submitted charges; chargeId is the earliest due. */
export function listReceiptReviews(database, profileId) {
  return queryRows(
    database,
    `SELECT 'receipts_to_review' AS type, charge.space_id, count(*) AS receipt_count,
            (array_agg(charge.id ORDER BY charge.due_date, charge.id))[1] AS charge_id
     FROM members AS manager
     JOIN rent_charges AS charge ON charge.space_id = manager.space_id
     WHERE manager.profile_id = $1 AND manager.is_manager
       -- is_charge_unpaid is the predicate of the partial index.
       AND is_charge_unpaid(charge.status) AND charge.status = 'submitted'
     GROUP BY charge.space_id
     ORDER BY min(charge.due_date), charge.space_id`,
    [profileId],
  );
}

/** One row for each managed property with current tenants who have no rent; memberId is the first. */
export function listUnsetRents(database, { profileId, now }) {
  return queryRows(
    database,
    `SELECT 'rent_not_set' AS type, spaces.id AS space_id, count(*) AS tenant_count,
            (array_agg(tenant.id ORDER BY tenant.member_order))[1] AS member_id
     FROM members AS manager
     JOIN spaces ON spaces.id = manager.space_id
     JOIN tenancies ON tenancies.space_id = spaces.id AND tenancies.is_current
     JOIN members AS tenant ON tenant.id = tenancies.member_id
     WHERE manager.profile_id = $1 AND manager.is_manager
       AND tenancies.monthly_rent_minor IS NULL AND tenant.left_at IS NULL
       AND (end_date IS NULL OR end_date >= ($2::timestamptz AT TIME ZONE spaces.time_zone)::date)
     GROUP BY spaces.id
     ORDER BY spaces.name, spaces.id`,
    [profileId, now],
  );
}

export function listBillsAwaitingAmount(database, profileId) {
  return queryRows(
    database,
    `SELECT 'bill_amount_needed' AS type, bill.space_id, bill.id AS bill_id, bill.title,
            occurrence.period
     FROM members
     JOIN recurring_bills AS bill
       ON (bill.space_id, bill.payer_member_id) = (members.space_id, members.id)
     JOIN bill_occurrences AS occurrence ON occurrence.bill_id = bill.id
     WHERE members.profile_id = $1 AND members.left_at IS NULL
       AND occurrence.status = 'awaiting_amount'
     ORDER BY occurrence.due_date, bill.id`,
    [profileId],
  );
}

export function listPausedBills(database, profileId) {
  return queryRows(
    database,
    `SELECT 'bill_paused' AS type, bill.space_id, bill.bill_id, bill.title
     FROM members
     JOIN paused_bills AS bill
       ON (bill.space_id, bill.responsible_member_id) = (members.space_id, members.id)
     WHERE members.profile_id = $1 AND members.left_at IS NULL
     ORDER BY bill.title, bill.bill_id`,
    [profileId],
  );
}
