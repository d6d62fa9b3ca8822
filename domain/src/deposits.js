/** Returns the signed effect of `entry` on the amount still held. */
export function getHeldChangeMinor({ type, amountMinor }) {
  return type === 'paid' ? amountMinor : -amountMinor;
}

function getClosedStatus({ deductedMinor, refundedMinor }) {
  if (refundedMinor === 0) return 'deducted';
  return deductedMinor === 0 ? 'returned' : 'partly_returned';
}

export function getDepositStatus(deposit) {
  const { agreedMinor, paidMinor, heldMinor } = deposit;
  if (paidMinor > 0 && heldMinor === 0) return getClosedStatus(deposit);
  if (!agreedMinor) return 'not_set';
  if (paidMinor === 0) return 'unpaid';
  return paidMinor < agreedMinor ? 'partly_paid' : 'paid';
}
