import { hasAccount } from './members.js';

// The server enforces these rules, and the app uses them to show only the permitted actions.

/** Whether `member` may edit, delete or restore `expense`. */
export function canChangeExpense(member, expense) {
  return member.isManager || member.id === expense.createdByMemberId;
}

/** Whether `member` may record or undo a settlement from `sender` to `receiver`. */
export function canChangeSettlement(member, { sender, receiver }) {
  return (
    member.isManager ||
    [sender, receiver].some((party) => party && (party.id === member.id || !hasAccount(party)))
  );
}

/** Whether `member`, with their `netMinor`, may send a reminder of this `kind` to the debtor. */
export function canSendReminder(member, { debtorMemberId, kind }) {
  const isOwed = kind === 'balance' && member.netMinor > 0;
  return member.id !== debtorMemberId && (member.isManager || isOwed);
}
