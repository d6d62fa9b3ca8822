/** Returns the signed effect of `entry` on the amount still held. */
export function getHeldChangeMinor({ type, amountMinor }) {
  return type === 'paid' ? amountMinor : -amountMinor;
}
