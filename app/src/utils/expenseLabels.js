export function getPayerLabel(t, household, payerMemberId) {
  if (payerMemberId === household.ownMember.id) return t('expenses.youPaid');
  return t('expenses.memberPaid', { name: household.getMemberName(payerMemberId) });
}
