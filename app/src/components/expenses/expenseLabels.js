export function getPayerLabel(t, currentSpace, payerMemberId) {
  if (payerMemberId === currentSpace.ownMember.id) return t('expenses.youPaid');
  return t('expenses.memberPaid', { name: currentSpace.getMemberName(payerMemberId) });
}
