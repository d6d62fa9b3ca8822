import { sumAmounts } from '@hanjip/domain/rentCharges';
import { processSpaceBatches } from '../../jobs/spaceBatches.js';
import { createNotifications } from '../notifications/notificationService.js';
import { HAS_UNSENT_RENT_REMINDER, insertUnsentRentReminders } from './rentReminderQueries.js';

const NOTIFICATION_TYPES = { before_due: 'rent_due_soon', overdue: 'rent_overdue' };

function toNotification({ kind, spaceId, memberId, ...params }) {
  return { spaceId, memberId, type: NOTIFICATION_TYPES[kind], params };
}

/** A tenant's charges that turn overdue together make one reminder, which names the oldest. */
function combineOverdueReminders(reminders) {
  const remindersByKey = new Map();
  for (const reminder of reminders) {
    const key = reminder.kind === 'overdue' ? reminder.memberId : reminder.chargeId;
    remindersByKey.set(key, [...(remindersByKey.get(key) ?? []), reminder]);
  }
  return [...remindersByKey.values()].map((group) =>
    group.length === 1
      ? group[0]
      : { ...group[0], amountMinor: sumAmounts(group), chargeCount: group.length },
  );
}

/** A reminder row and its notification commit together, so each reminder is sent exactly once. */
export function sendRentReminders(context) {
  const now = context.clock.now();
  return processSpaceBatches(context, {
    dueCondition: HAS_UNSENT_RENT_REMINDER,
    now,
    processSpaces: async (transaction, spaceIds) => {
      const reminders = await insertUnsentRentReminders(transaction, { spaceIds, now });
      await createNotifications(
        transaction,
        context,
        combineOverdueReminders(reminders).map(toNotification),
      );
    },
  });
}
