import { processSpaceBatches } from '../../jobs/spaceBatches.js';
import { createNotifications } from '../notifications/notificationService.js';
import {
  HAS_DUE_LEASE_REMINDER,
  listDueTenancies,
  scheduleNextReminders,
} from './leaseReminderQueries.js';

function listNotifications({ spaceId, memberId, endDate, today, recipientIds }) {
  if (endDate < today) return [];
  const draft = { spaceId, type: 'lease_ending', params: { memberId, endDate } };
  return recipientIds.map((recipientId) => ({ ...draft, memberId: recipientId }));
}

/** Reminds the tenant and the managers. Reminders missed during downtime are sent as one. */
export function sendLeaseReminders(context) {
  const now = context.clock.now();
  return processSpaceBatches(context, {
    dueCondition: HAS_DUE_LEASE_REMINDER,
    now,
    processSpaces: async (transaction, spaceIds) => {
      const tenancies = await listDueTenancies(transaction, { spaceIds, now });
      await scheduleNextReminders(transaction, tenancies);
      await createNotifications(transaction, context, tenancies.flatMap(listNotifications));
    },
  });
}
