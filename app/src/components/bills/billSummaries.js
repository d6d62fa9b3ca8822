import { sumIntegers } from '@hanjip/domain/allocation';
import { calculateShares } from '@hanjip/domain/splits';

const SECTION_ORDER = ['attention', 'upcoming', 'ended'];

/** Returns 'stopped', 'paused', 'amountNeeded', 'ended' or 'running'. */
export function getBillStatus(bill) {
  if (bill.stoppedAt) return 'stopped';
  if (bill.isPaused) return 'paused';
  if (bill.waitingPeriods.length > 0) return 'amountNeeded';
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

/** Returns the share of `memberId` on the next due date, or undefined if it is unknown. */
export function getBillShare({ amountMinor, nextSplit }, memberId) {
  if (amountMinor === null || !nextSplit) return undefined;
  const shares = calculateShares({ ...nextSplit, amountMinor });
  return shares.find((share) => share.memberId === memberId)?.shareMinor ?? 0;
}

export function getBillPayerLabel(t, { ownMember, getMemberName }, memberId) {
  if (memberId === ownMember.id) return t('bills.youPay');
  return t('bills.memberPays', { name: getMemberName(memberId) });
}

export function getEveryoneLabel(t, space) {
  return space.kind === 'property' ? t('bills.everyone') : t('bills.everyoneInGroup');
}

/** Totals the bills that will be due again and are not paused. */
export function summarizeBills(bills, memberId) {
  const runningBills = bills.filter((bill) => bill.nextSplit);
  const fixedBills = runningBills.filter((bill) => bill.amountMinor !== null);
  return {
    totalMinor: sumIntegers(fixedBills.map((bill) => bill.amountMinor)),
    ownShareMinor: sumIntegers(fixedBills.map((bill) => getBillShare(bill, memberId))),
    variableCount: runningBills.length - fixedBills.length,
  };
}

/** Returns `split` for a form: without those who left, and with the user for a payer who left. */
export function removeDepartedMembers(split, { getMember, ownMember }) {
  const isCurrentMember = (memberId) => !getMember(memberId)?.leftAt;
  return {
    ...split,
    payerMemberId: isCurrentMember(split.payerMemberId) ? split.payerMemberId : ownMember.id,
    participants: split.participants.filter(({ memberId }) => isCurrentMember(memberId)),
  };
}
