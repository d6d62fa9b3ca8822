import { buildBillSplit, buildOccurrence } from '@hanjip/domain/billSplits';
import { processSpaceBatches } from '../../jobs/spaceBatches.js';
import { createNotifications } from '../notifications/notificationService.js';
import { listBillRowsByIds } from './billQueries.js';
import { HAS_UNSENT_BILL_REMINDER, insertUnsentBillReminders } from './billReminderQueries.js';
import { loadMembersBySpaceId } from './billViews.js';

/** Returns those who share the reminder's period, without the payer. */
function listOtherMemberIds(reminder, { bill, members }) {
  const { participants } = buildBillSplit(bill, members, buildOccurrence(bill, reminder));
  return participants.map(({ memberId }) => memberId).filter((id) => id !== bill.payerMemberId);
}

/** Selects the wording of bill_paused. */
function getPauseReason({ kind }, { bill, members }) {
  if (kind === 'awaiting_fix') return 'waiting';
  const memberIds = [bill.payerMemberId, ...bill.participants.map(({ memberId }) => memberId)];
  return members.some(({ id, leftAt }) => leftAt && memberIds.includes(id)) ? 'left' : 'movingOut';
}

/** Returns `{ memberId, type, reason? }` for each recipient of `reminder`. */
function listRecipients(reminder, { bill, members }) {
  const buildRecipients = (memberIds, type) => memberIds.map((memberId) => ({ memberId, type }));
  const { kind, responsibleMemberId } = reminder;
  const { payerMemberId } = bill;
  const otherMemberIds = listOtherMemberIds(reminder, { bill, members });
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
    case 'awaiting_fix': {
      const reason = getPauseReason(reminder, { bill, members });
      // A draft without a memberId would go to the whole space.
      if (!responsibleMemberId) return [];
      return [{ memberId: responsibleMemberId, type: 'bill_paused', reason }];
    }
    default:
      throw new Error(`Unknown bill reminder kind: ${kind}`);
  }
}

function createDrafts(reminder, { bill, members }) {
  const { billId, period, dueDate } = reminder;
  const { spaceId, title, amountMinor } = bill;
  return listRecipients(reminder, { bill, members }).map(({ reason, ...recipient }) => ({
    ...recipient,
    spaceId,
    params: { billId, period, title, dueDate, amountMinor, reason },
  }));
}

async function sendSpaceReminders(transaction, context, { spaceIds, now }) {
  const reminders = await insertUnsentBillReminders(transaction, { spaceIds, now });
  const billIds = reminders.map(({ billId }) => billId);
  const bills = await listBillRowsByIds(transaction, billIds);
  const billsById = new Map(bills.map((bill) => [bill.id, bill]));
  const membersBySpaceId = await loadMembersBySpaceId(transaction, bills);
  const drafts = reminders.flatMap((reminder) => {
    const bill = billsById.get(reminder.billId);
    return createDrafts(reminder, { bill, members: membersBySpaceId.get(bill.spaceId) });
  });
  await createNotifications(transaction, context, drafts);
}

/** A reminder row and its notifications commit together, so each reminder is sent exactly once. */
export function sendBillReminders(context) {
  const now = context.clock.now();
  return processSpaceBatches(context, {
    dueCondition: HAS_UNSENT_BILL_REMINDER,
    now,
    processSpaces: (transaction, spaceIds) =>
      sendSpaceReminders(transaction, context, { spaceIds, now }),
  });
}
