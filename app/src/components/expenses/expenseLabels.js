import { listPayers } from '@hanjip/domain/expenses';

const PAID_KEYS = {
  own: 'expenses.youPaid',
  member: 'expenses.memberPaid',
  ownAndMember: 'expenses.row.youAndMemberPaid',
  several: 'expenses.row.severalPaid',
};
const RECEIVED_KEYS = {
  own: 'expenses.row.youReceived',
  member: 'expenses.row.memberReceived',
  ownAndMember: 'expenses.row.youAndMemberReceived',
  several: 'expenses.row.severalReceived',
};

/** Says who paid `expense`, or who received it if it is a refund. */
export function describePayers(t, { ownMember, getMemberName }, expense) {
  const keys = expense.isRefund ? RECEIVED_KEYS : PAID_KEYS;
  const payers = listPayers(expense);
  const otherPayers = payers.filter(({ memberId }) => memberId !== ownMember.id);
  if (otherPayers.length === 0) return t(keys.own);
  if (otherPayers.length > 1) return t(keys.several, { payerCount: payers.length });
  const name = getMemberName(otherPayers[0].memberId);
  return t(payers.length === 1 ? keys.member : keys.ownAndMember, { name });
}
