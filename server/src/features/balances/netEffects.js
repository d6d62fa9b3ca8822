/** Adds what `entry` does to each member's net to the Map `netsByMemberId`, and returns the Map. */
export function addNetEffects(netsByMemberId, { payerMemberId, amountMinor, shares }) {
  function addToNet(memberId, changeMinor) {
    netsByMemberId.set(memberId, (netsByMemberId.get(memberId) ?? 0) + changeMinor);
  }
  addToNet(payerMemberId, amountMinor);
  for (const { memberId, shareMinor } of shares) addToNet(memberId, -shareMinor);
  return netsByMemberId;
}
