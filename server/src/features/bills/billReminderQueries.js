import { executeStatement, queryRows } from '../../database/queries.js';
import { IS_REMINDER_TIME, LOCAL_CLOCK } from '../../jobs/reminderClock.js';
import { selectPreviousDueDate } from './billQueries.js';

/**
 * The reminders that the row `bill` calls for on the date `today`, sent or not. Of the periods that
 * wait, only the latest calls for one, so that several at once do not each send their own.
 */
const DUE_REMINDERS = `
  WITH latest AS (
    SELECT status, due_date FROM bill_occurrences
    WHERE bill_id = bill.id ORDER BY period DESC LIMIT 1
  )
  SELECT 'paused' AS kind, bill.next_due_date AS due_date
  FROM paused_bills
  WHERE bill_id = bill.id
    AND NOT EXISTS (SELECT FROM bill_occurrences WHERE bill_id = bill.id AND status = 'awaiting_fix')
  UNION ALL
  SELECT 'awaiting_fix', due_date FROM latest WHERE status = 'awaiting_fix'
  UNION ALL
  SELECT 'before_due', bill.next_due_date
  WHERE today BETWEEN bill.next_due_date - spaces.reminder_lead_days AND bill.next_due_date
    AND NOT EXISTS (SELECT FROM paused_bills WHERE bill_id = bill.id)
  UNION ALL
  -- By 09:00 on the due date, generation has already moved next_due_date to the next month.
  SELECT 'before_due', due_date FROM latest
  WHERE due_date = today
    AND (status = 'awaiting_amount' OR status = 'recorded' AND bill.amount_minor IS NOT NULL)
  UNION ALL
  SELECT CASE WHEN today > due_date THEN 'overdue' ELSE 'amount_request' END, due_date
  FROM latest WHERE status = 'awaiting_amount'`;

/** The unsent reminders of the row `spaces` at the instant $1. */
const UNSENT_REMINDERS = `
  SELECT bill.id AS bill_id, get_period(due.due_date) AS period, due.kind, due.due_date
  FROM recurring_bills bill,
    ${LOCAL_CLOCK},
    LATERAL (SELECT local_time::date AS today) AS calendar,
    LATERAL (${DUE_REMINDERS}) AS due
  WHERE bill.space_id = spaces.id AND bill.stopped_at IS NULL AND ${IS_REMINDER_TIME}
    AND NOT EXISTS (
      SELECT FROM bill_reminders sent
      WHERE (sent.bill_id, sent.period, sent.kind) = (bill.id, get_period(due.due_date), due.kind)
    )`;

export const HAS_UNSENT_BILL_REMINDER = `(SELECT true FROM (${UNSENT_REMINDERS}) AS unsent LIMIT 1)`;

/** Records the reminders as sent, and returns them. */
export function insertUnsentBillReminders(transaction, { spaceIds, now }) {
  return queryRows(
    transaction,
    `WITH unsent AS (
       SELECT reminder.bill_id, reminder.period, reminder.kind, reminder.due_date
       FROM spaces, LATERAL (${UNSENT_REMINDERS}) AS reminder
       WHERE spaces.id = ANY ($2)
     ), inserted AS (
       INSERT INTO bill_reminders (bill_id, period, kind, sent_at)
       SELECT bill_id, period, kind, $1 FROM unsent
       ON CONFLICT DO NOTHING
       RETURNING bill_id, period, kind
     )
     SELECT inserted.bill_id, period, kind, due_date,
       ${selectPreviousDueDate('inserted.period')} AS previous_due_date,
       (SELECT responsible_member_id FROM paused_bills WHERE bill_id = bill.id)
     FROM inserted
     JOIN unsent USING (bill_id, period, kind)
     JOIN recurring_bills bill ON bill.id = inserted.bill_id
     ORDER BY due_date, kind DESC`,
    [now, spaceIds],
  );
}

/** Lets the bill ask for an update again if another member leaves within the same period. */
export function deletePauseReminders(transaction, billId) {
  const sql = "DELETE FROM bill_reminders WHERE bill_id = $1 AND kind = 'paused'";
  return executeStatement(transaction, sql, [billId]);
}
