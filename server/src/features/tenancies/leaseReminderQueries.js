import { addCalendarDays } from '@hanjip/domain/dates';
import { findLeaseReminderDate } from '@hanjip/domain/moveOut';
import { executeStatement, queryRows } from '../../database/queries.js';
import { IS_REMINDER_TIME, LOCAL_CLOCK } from '../../jobs/reminderClock.js';

/** The tenancies of the row `spaces` whose reminder is due at the instant $1. */
const DUE_TENANCIES = `
  SELECT tenancies.id, space_id, member_id, end_date, local_time::date AS today
  FROM tenancies,
    ${LOCAL_CLOCK}
  WHERE space_id = spaces.id AND lease_reminder_date <= local_time::date
    AND ${IS_REMINDER_TIME}`;

export const HAS_DUE_LEASE_REMINDER = `(SELECT true FROM (${DUE_TENANCIES}) AS due LIMIT 1)`;

export function listDueTenancies(transaction, { spaceIds, now }) {
  return queryRows(
    transaction,
    `SELECT due.*,
       ARRAY(
         SELECT id FROM members WHERE space_id = spaces.id AND (is_manager OR id = due.member_id)
       ) AS recipient_ids
     FROM spaces, LATERAL (${DUE_TENANCIES}) AS due
     WHERE spaces.id = ANY ($2)`,
    [now, spaceIds],
  );
}

export function scheduleNextReminders(transaction, tenancies) {
  const dates = tenancies.map(({ endDate, today }) =>
    findLeaseReminderDate(endDate, addCalendarDays(today, 1)),
  );
  return executeStatement(
    transaction,
    `UPDATE tenancies SET lease_reminder_date = next.date
     FROM unnest($1::uuid[], $2::date[]) AS next (id, date) WHERE tenancies.id = next.id`,
    [tenancies.map(({ id }) => id), dates],
  );
}
