import { calculateDueDate } from '@hanjip/domain/dates';
import { calculateShares, sumIntegers } from '@hanjip/domain/splits';

const SECTION_ORDER = ['attention', 'upcoming', 'ended'];

/** Returns 'paused', 'amountNeeded', 'ended' or 'running'. */
export function getBillStatus(bill) {
  if (bill.isPaused) return 'paused';
  if (bill.amountRequests.length > 0) return 'amountNeeded';
  return bill.nextDueDate ? 'running' : 'ended';
}

export function getBillSection(bill) {
  const status = getBillStatus(bill);
  if (status === 'running') return 'upcoming';
  return status === 'ended' ? 'ended' : 'attention';
}

/** Keeps the server's order, by next due date, within each section. */
export function sortBillsBySection(bills) {
  return SECTION_ORDER.flatMap((section) =>
    bills.filter((bill) => getBillSection(bill) === section),
  );
}

/** Returns the share of `memberId` in a fixed bill, and undefined for a variable one. */
export function getBillShare(bill, memberId) {
  if (bill.amountMinor === null) return undefined;
  return calculateShares(bill).find((share) => share.memberId === memberId)?.shareMinor ?? 0;
}

export function getBillPayerLabel(t, { ownMember, getMemberName }, memberId) {
  if (memberId === ownMember.id) return t('bills.youPay');
  return t('bills.memberPays', { name: getMemberName(memberId) });
}

function willBeBilled(bill) {
  return bill.nextDueDate !== null && !bill.isPaused;
}

/** Returns whether `bill` will give `memberId` a share on a due date later than `date`. */
export function isBilledAfter(bill, memberId, date) {
  const isParticipant = bill.participants.some((participant) => participant.memberId === memberId);
  const endsLater = bill.endPeriod === null || calculateDueDate(bill.endPeriod, bill.dueDay) > date;
  return willBeBilled(bill) && isParticipant && endsLater;
}

/** Totals the bills that will be due again and are not paused. */
export function summarizeBills(bills, memberId) {
  const runningBills = bills.filter(willBeBilled);
  const fixedBills = runningBills.filter((bill) => bill.amountMinor !== null);
  return {
    totalMinor: sumIntegers(fixedBills.map((bill) => bill.amountMinor)),
    ownShareMinor: sumIntegers(fixedBills.map((bill) => getBillShare(bill, memberId))),
    variableCount: runningBills.length - fixedBills.length,
  };
}

/** Returns the split of `bill` for a form: the user replaces a payer who has left. */
export function removeDepartedMembers(bill, { getMember, ownMember }) {
  const isCurrentMember = (memberId) => !getMember(memberId)?.leftAt;
  return {
    splitMode: bill.splitMode,
    payerMemberId: isCurrentMember(bill.payerMemberId) ? bill.payerMemberId : ownMember.id,
    participants: bill.participants.filter(({ memberId }) => isCurrentMember(memberId)),
  };
}
