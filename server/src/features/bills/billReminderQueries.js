import { executeStatement, queryRows } from '../../database/queries.js';
import { lockSpacesWhere } from '../../jobs/lockSpacesWhere.js';

/** The reminders that the row `bill` calls for on the date `today`, sent or not. */
const DUE_REMINDERS = `
  SELECT 'paused' AS kind, bill.next_due_date AS due_date
  FROM paused_bills WHERE bill_id = bill.id
  UNION ALL
  SELECT 'before_due', bill.next_due_date
  WHERE today BETWEEN bill.next_due_date - spaces.reminder_lead_days AND bill.next_due_date
    AND NOT EXISTS (SELECT FROM paused_bills WHERE bill_id = bill.id)
  UNION ALL
  -- By 09:00 on the due date, generation has already moved next_due_date to the next month.
  SELECT 'before_due', due_date FROM bill_occurrences
  WHERE bill_id = bill.id AND period = get_period(today) AND due_date = today
    AND (bill.amount_minor IS NOT NULL OR status = 'awaiting_amount')
  UNION ALL
  SELECT CASE WHEN today > due_date THEN 'overdue' ELSE 'amount_request' END, due_date
  FROM bill_occurrences WHERE bill_id = bill.id AND status = 'awaiting_amount'`;

/** The unsent reminders of the row `spaces` at the instant $1. None is due before 09:00 there. */
const UNSENT_REMINDERS = `
  SELECT bill.id AS bill_id, get_period(due.due_date) AS period, due.kind, due.due_date
  FROM recurring_bills bill,
    LATERAL (SELECT $1::timestamptz AT TIME ZONE spaces.time_zone AS local_time) AS clock,
    LATERAL (SELECT local_time::date AS today) AS calendar,
    LATERAL (${DUE_REMINDERS}) AS due
  WHERE bill.space_id = spaces.id AND bill.stopped_at IS NULL AND local_time::time >= '09:00'
    AND NOT EXISTS (
      SELECT FROM bill_reminders sent
      WHERE (sent.bill_id, sent.period, sent.kind) = (bill.id, get_period(due.due_date), due.kind)
    )`;

export function lockSpacesAwaitingBillReminders(transaction, batch) {
  const hasUnsentReminder = `(SELECT true FROM (${UNSENT_REMINDERS}) AS unsent LIMIT 1)`;
  return lockSpacesWhere(transaction, hasUnsentReminder, batch);
}

/** Records the reminders as sent, and returns each with its bill and the bill's members. */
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
     SELECT inserted.bill_id, period, kind, due_date, bill.space_id, bill.title, bill.amount_minor,
       bill.payer_member_id,
       (SELECT responsible_member_id FROM paused_bills WHERE bill_id = bill.id),
       ARRAY(
         SELECT member_id FROM recurring_bill_participants
         WHERE bill_id = bill.id AND member_id <> bill.payer_member_id
       ) AS other_member_ids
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
