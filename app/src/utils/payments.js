import { canChangeSettlement } from '@hanjip/domain/ledgerPermissions';

// A payment is anything with `fromMemberId` and `toMemberId`: a planned transfer or a settlement.

export function getPaymentNames(household, { fromMemberId, toMemberId }) {
  return {
    sender: household.getMemberName(fromMemberId),
    receiver: household.getMemberName(toMemberId),
  };
}

/** "Ayesha pays you" */
export function getTransferLabel(t, household, transfer) {
  const names = getPaymentNames(household, transfer);
  if (transfer.fromMemberId === household.ownMember.id) return t('simplify.youPay', names);
  if (transfer.toMemberId === household.ownMember.id) return t('simplify.paysYou', names);
  return t('simplify.pays', names);
}

/** "Ayesha paid you" */
export function getSettlementLabel(t, household, settlement) {
  const names = getPaymentNames(household, settlement);
  if (settlement.fromMemberId === household.ownMember.id) return t('payments.youPaid', names);
  if (settlement.toMemberId === household.ownMember.id) return t('payments.paidYou', names);
  return t('payments.paid', names);
}

/** Whether the user may record or undo `payment`. */
export function canChangePayment({ ownMember, getMember }, { fromMemberId, toMemberId }) {
  return canChangeSettlement(ownMember, {
    sender: getMember(fromMemberId),
    receiver: getMember(toMemberId),
  });
}
