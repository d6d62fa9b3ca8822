import { queryRow, queryRows } from '../../database/queries.js';

const REMINDER_COLUMNS = 'id, debtor_member_id, kind, amount_minor, reminder_date';

const SELECT_OWN_REMINDERS = `
  SELECT ${REMINDER_COLUMNS} FROM member_reminders WHERE space_id = $1 AND sender_member_id = $2`;

export function findOwnReminder(database, { space, member }, reminderId) {
  const sql = `${SELECT_OWN_REMINDERS} AND id = $3`;
  return queryRow(database, sql, [space.id, member.id, reminderId]);
}

export function listOwnReminders(database, { space, member }, reminderDate) {
  const sql = `${SELECT_OWN_REMINDERS} AND reminder_date = $3 ORDER BY debtor_member_id`;
  return queryRows(database, sql, [space.id, member.id, reminderDate]);
}

/** Returns the stored reminder, or undefined if its id is taken. */
export function insertReminder(transaction, { space, member }, reminder) {
  const { id, debtorMemberId, kind, amountMinor, reminderDate } = reminder;
  return queryRow(
    transaction,
    `INSERT INTO member_reminders (space_id, sender_member_id, ${REMINDER_COLUMNS})
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${REMINDER_COLUMNS}`,
    [space.id, member.id, id, debtorMemberId, kind, amountMinor, reminderDate],
  );
}
