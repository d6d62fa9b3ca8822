import { getSignedAmount, listPayers } from './expenses.js';

/** Adds what `expense` does to each member's net to the Map `netsByMemberId`, and returns the Map. */
export function addNetEffects(netsByMemberId, expense) {
  function addToNet(memberId, amountMinor) {
    const netMinor = netsByMemberId.get(memberId) ?? 0;
    netsByMemberId.set(memberId, netMinor + getSignedAmount(expense, amountMinor));
  }
  for (const { memberId, paidMinor } of listPayers(expense)) addToNet(memberId, paidMinor);
  for (const { memberId, shareMinor } of expense.shares) addToNet(memberId, -shareMinor);
  return netsByMemberId;
}
