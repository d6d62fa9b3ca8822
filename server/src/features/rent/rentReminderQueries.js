import { queryRows } from '../../database/queries.js';
import { IS_REMINDER_TIME, LOCAL_CLOCK } from '../../jobs/reminderClock.js';

/** The unsent reminders of the row `spaces` at the instant $1. A submitted charge has none. */
const UNSENT_REMINDERS = `
  SELECT rent_charges.id AS rent_charge_id, reminder.kind
  FROM rent_charges,
    ${LOCAL_CLOCK},
    LATERAL (
      SELECT CASE WHEN is_charge_overdue(status, due_date, local_time::date)
        THEN 'overdue' ELSE 'before_due' END AS kind
    ) AS reminder
  WHERE rent_charges.space_id = spaces.id
    AND status IN ('pending', 'rejected')
    AND ${IS_REMINDER_TIME}
    AND local_time::date >= due_date - spaces.reminder_lead_days
    AND NOT EXISTS (
      SELECT FROM reminders
      WHERE reminders.rent_charge_id = rent_charges.id AND reminders.kind = reminder.kind
    )`;

export const HAS_UNSENT_RENT_REMINDER = `(SELECT true FROM (${UNSENT_REMINDERS}) AS unsent LIMIT 1)`;

/** Records the reminders as sent, and returns each with its charge and tenant. */
export function insertUnsentRentReminders(transaction, { spaceIds, now }) {
  return queryRows(
    transaction,
    `WITH inserted_reminders AS (
       INSERT INTO reminders (rent_charge_id, kind, sent_at)
       SELECT rent_charge_id, unsent_reminders.kind, $1
       FROM spaces, LATERAL (${UNSENT_REMINDERS}) AS unsent_reminders
       WHERE spaces.id = ANY ($2)
       ON CONFLICT (rent_charge_id, kind) DO NOTHING
       RETURNING rent_charge_id, kind
     )
     SELECT kind, rent_charges.space_id, member_id, rent_charge_id AS charge_id, period,
       outstanding_minor AS amount_minor, due_date
     FROM inserted_reminders
     JOIN rent_charges ON rent_charges.id = rent_charge_id
     ORDER BY due_date`,
    [now, spaceIds],
  );
}
