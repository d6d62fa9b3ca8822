import { sumIntegers } from '@hanjip/domain/allocation';
import { getLocalDate } from '@hanjip/domain/dates';
import { canSendReminder } from '@hanjip/domain/ledgerPermissions';
import { hasAccount } from '@hanjip/domain/members';

import { ApiError } from '../../http/ApiError.js';
import { createOnce } from '../../http/idempotency.js';
import { assertProperty, withSpaceLock } from '../../http/permissions.js';
import { getNetMinor } from '../balances/balanceQueries.js';
import { assertNoneDeparted, resolveMembers } from '../balances/ledgerMembers.js';
import { listMembers } from '../members/memberQueries.js';
import { notifyMembers } from '../notifications/notificationService.js';
import { listCharges } from '../rent/chargeQueries.js';
import { findOwnReminder, insertReminder, listOwnReminders } from './reminderQueries.js';

async function findBalanceDebt(transaction, { memberId }) {
  const netMinor = await getNetMinor(transaction, memberId);
  return netMinor < 0 ? { amountMinor: -netMinor } : undefined;
}

/** Sums the overdue charges, or else takes the next one. A charge under review does not count. */
async function findRentDebt(transaction, { space, memberId, now }) {
  assertProperty(space);
  const unpaidCharges = await listCharges(transaction, {
    spaceId: space.id,
    now,
    filters: { memberId, isUnpaid: true },
    limit: null,
  });
  const charges = unpaidCharges
    .filter(({ status }) => status !== 'submitted')
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
  const [earliestCharge] = charges;
  if (!earliestCharge) return undefined;

  const owedCharges = charges.filter((charge) => charge.isOverdue || charge === earliestCharge);
  return {
    amountMinor: sumIntegers(owedCharges.map(({ outstandingMinor }) => outstandingMinor)),
    chargeId: earliestCharge.id,
    dueDate: earliestCharge.dueDate,
  };
}

/** `findDebt` returns the notification's params, or undefined if the member owes nothing. */
const REMINDER_KINDS = {
  balance: { notificationType: 'balance_reminder', findDebt: findBalanceDebt },
  rent: { notificationType: 'rent_reminder', findDebt: findRentDebt },
};

async function assertReminderAllowed(transaction, { space, member }, input, today) {
  const netMinor = await getNetMinor(transaction, member.id);
  if (!canSendReminder({ ...member, netMinor }, input)) throw new ApiError('forbidden');

  const { debtorMemberId } = input;
  const [debtor] = resolveMembers(await listMembers(transaction, space.id), [debtorMemberId]);
  assertNoneDeparted([debtor]);
  if (!hasAccount(debtor)) throw new ApiError('reminder_account_required');

  const sentReminders = await listOwnReminders(transaction, { space, member }, today);
  if (sentReminders.some((reminder) => reminder.debtorMemberId === debtorMemberId)) {
    throw new ApiError('reminder_already_sent');
  }
}

async function sendReminder(transaction, context, membership, input) {
  const { space, member } = membership;
  const now = context.clock.now();
  const today = getLocalDate(now, space.timeZone);
  await assertReminderAllowed(transaction, membership, input, today);

  const { notificationType, findDebt } = REMINDER_KINDS[input.kind];
  const debt = await findDebt(transaction, { space, memberId: input.debtorMemberId, now });
  if (!debt) throw new ApiError('reminder_nothing_owed');

  const reminder = await insertReminder(transaction, membership, {
    ...input,
    amountMinor: debt.amountMinor,
    reminderDate: today,
  });
  if (!reminder) return undefined;

  await notifyMembers(transaction, context, {
    spaceId: space.id,
    memberIds: [input.debtorMemberId],
    actorMemberId: member.id,
    type: notificationType,
    params: debt,
  });
  return reminder;
}

export function createReminder(context, membership, input) {
  return withSpaceLock(context.pool, membership, (transaction, lockedMembership) =>
    createOnce(transaction, {
      resourceType: 'reminder',
      membership: lockedMembership,
      input,
      findStored: () => findOwnReminder(transaction, lockedMembership, input.id),
      create: () => sendReminder(transaction, context, lockedMembership, input),
    }),
  );
}

export function listRemindersSentToday({ pool, clock }, membership) {
  return listOwnReminders(pool, membership, getLocalDate(clock.now(), membership.space.timeZone));
}
