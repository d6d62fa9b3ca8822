import { canChangeSettlement } from '@hanjip/domain/ledgerPermissions';

// These read only `fromMemberId` and `toMemberId`, which a transfer and a settlement both have.

export function isPartyTo(memberId, { fromMemberId, toMemberId }) {
  return memberId === fromMemberId || memberId === toMemberId;
}

export function getPartyNames(currentSpace, { fromMemberId, toMemberId }) {
  return {
    sender: currentSpace.getMemberName(fromMemberId),
    receiver: currentSpace.getMemberName(toMemberId),
  };
}

/** "Ayesha pays you" */
export function getTransferLabel(t, currentSpace, transfer) {
  const names = getPartyNames(currentSpace, transfer);
  if (transfer.fromMemberId === currentSpace.ownMember.id) return t('simplify.youPay', names);
  if (transfer.toMemberId === currentSpace.ownMember.id) return t('simplify.paysYou', names);
  return t('simplify.pays', names);
}

/** "Ayesha paid you" */
export function getSettlementLabel(t, currentSpace, settlement) {
  const names = getPartyNames(currentSpace, settlement);
  if (settlement.fromMemberId === currentSpace.ownMember.id) return t('settlements.youPaid', names);
  if (settlement.toMemberId === currentSpace.ownMember.id) return t('settlements.paidYou', names);
  return t('settlements.paid', names);
}

/** Whether the user may record or undo a settlement between the two members. */
export function canUserChangeSettlement({ ownMember, getMember }, { fromMemberId, toMemberId }) {
  return canChangeSettlement(ownMember, {
    sender: getMember(fromMemberId),
    receiver: getMember(toMemberId),
  });
}
