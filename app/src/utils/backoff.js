const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential delay with jitter, so that phones do not all retry at once after an outage. */
export function calculateBackoffDelay(failureCount) {
  const ceilingMs = Math.min(BASE_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}
