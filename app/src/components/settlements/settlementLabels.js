import { canChangeSettlement } from '@hanjip/domain/ledgerPermissions';

// A payment is anything with `fromMemberId` and `toMemberId`: a planned transfer or a settlement.

export function isPartyTo(memberId, { fromMemberId, toMemberId }) {
  return memberId === fromMemberId || memberId === toMemberId;
}

export function getPaymentNames(currentSpace, { fromMemberId, toMemberId }) {
  return {
    sender: currentSpace.getMemberName(fromMemberId),
    receiver: currentSpace.getMemberName(toMemberId),
  };
}

/** "Ayesha pays you" */
export function getTransferLabel(t, currentSpace, transfer) {
  const names = getPaymentNames(currentSpace, transfer);
  if (transfer.fromMemberId === currentSpace.ownMember.id) return t('simplify.youPay', names);
  if (transfer.toMemberId === currentSpace.ownMember.id) return t('simplify.paysYou', names);
  return t('simplify.pays', names);
}

/** "Ayesha paid you" */
export function getSettlementLabel(t, currentSpace, settlement) {
  const names = getPaymentNames(currentSpace, settlement);
  if (settlement.fromMemberId === currentSpace.ownMember.id) return t('payments.youPaid', names);
  if (settlement.toMemberId === currentSpace.ownMember.id) return t('payments.paidYou', names);
  return t('payments.paid', names);
}

/** Whether the user may record or undo `payment`. */
export function canChangePayment({ ownMember, getMember }, { fromMemberId, toMemberId }) {
  return canChangeSettlement(ownMember, {
    sender: getMember(fromMemberId),
    receiver: getMember(toMemberId),
  });
}
