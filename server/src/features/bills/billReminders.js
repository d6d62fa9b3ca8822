import { processSpaceBatches } from '../../jobs/spaceBatches.js';
import { createNotifications } from '../notifications/notificationService.js';
import {
  insertUnsentBillReminders,
  lockSpacesAwaitingBillReminders,
} from './billReminderQueries.js';

/** Returns `{ memberId, type }` for each recipient of `reminder`. */
function listRecipients({ kind, payerMemberId, otherMemberIds, responsibleMemberId }) {
  const buildRecipients = (memberIds, type) => memberIds.map((memberId) => ({ memberId, type }));
  switch (kind) {
    case 'before_due':
      return buildRecipients([payerMemberId, ...otherMemberIds], 'bill_due_soon');
    case 'amount_request':
      return buildRecipients([payerMemberId], 'bill_amount_requested');
    case 'overdue':
      return [
        ...buildRecipients([payerMemberId], 'bill_amount_overdue'),
        ...buildRecipients(otherMemberIds, 'bill_overdue'),
      ];
    case 'paused':
      // A draft without a memberId would go to the whole space.
      return responsibleMemberId ? buildRecipients([responsibleMemberId], 'bill_paused') : [];
    default:
      throw new Error(`Unknown bill reminder kind: ${kind}`);
  }
}

function createDrafts(reminder) {
  const { spaceId, billId, period, title, dueDate, amountMinor } = reminder;
  const params = { billId, period, title, dueDate, amountMinor };
  return listRecipients(reminder).map((recipient) => ({ ...recipient, spaceId, params }));
}

/** A reminder row and its notifications commit together, so each reminder is sent exactly once. */
export function sendBillReminders(context) {
  const now = context.clock.now();
  return processSpaceBatches(context.pool, {
    lockSpaces: (transaction, batch) =>
      lockSpacesAwaitingBillReminders(transaction, { ...batch, now }),
    processSpaces: async (transaction, spaceIds) => {
      const reminders = await insertUnsentBillReminders(transaction, { spaceIds, now });
      await createNotifications(transaction, context, reminders.flatMap(createDrafts));
    },
  });
}
