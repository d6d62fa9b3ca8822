import { processSpaceBatches } from '../../jobs/spaceBatches.js';
import { createNotifications } from '../notifications/notificationService.js';
import { insertUnsentReminders, lockSpacesAwaitingReminders } from './reminderQueries.js';

const NOTIFICATION_TYPES = { before_due: 'rent_due_soon', overdue: 'rent_overdue' };

function toNotification({ kind, spaceId, memberId, ...params }) {
  return { spaceId, memberId, type: NOTIFICATION_TYPES[kind], params };
}

/** A reminder row and its notification commit together, so each reminder is sent exactly once. */
export function sendRentReminders(context) {
  const now = context.clock.now();
  return processSpaceBatches(context.pool, {
    lockSpaces: (transaction, batch) => lockSpacesAwaitingReminders(transaction, { ...batch, now }),
    processSpaces: async (transaction, spaceIds) => {
      const reminders = await insertUnsentReminders(transaction, { spaceIds, now });
      await createNotifications(transaction, context, reminders.map(toNotification));
    },
  });
}
