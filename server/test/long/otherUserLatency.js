import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

const IDLE_SAMPLE_COUNT = 200;
const PAUSE_MS = 5;
const MAX_MEDIAN_RATIO = 3;
const MAX_WORST_RATIO = 100;

function getMedian(values) {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)];
}

/** Returns the durations of `sendRequest()`, repeated while `shouldContinue(sampleCount)`. */
async function sampleDurations(sendRequest, shouldContinue) {
  const durationsMs = [];
  while (shouldContinue(durationsMs.length)) {
    const startTimeMs = performance.now();
    assert.equal((await sendRequest()).status, 200);
    durationsMs.push(performance.now() - startTimeMs);
    await sleep(PAUSE_MS);
  }
  return durationsMs;
}

/**
 * Runs `applyLoad` while another user repeats `sendRequest`, and asserts that this user's latency
 * stays close to its idle median. Returns the result of `applyLoad`.
 */
export async function assertOtherUserUnaffected(testContext, sendRequest, applyLoad) {
  const idleMs = getMedian(
    await sampleDurations(sendRequest, (count) => count < IDLE_SAMPLE_COUNT),
  );
  let isLoaded = true;
  const [durationsMs, result] = await Promise.all([
    sampleDurations(sendRequest, () => isLoaded),
    applyLoad().finally(() => {
      isLoaded = false;
    }),
  ]);
  const medianRatio = getMedian(durationsMs) / idleMs;
  const worstRatio = Math.max(...durationsMs) / idleMs;
  const summary = `idleMs=${idleMs.toFixed(1)} medianRatio=${medianRatio.toFixed(1)} worstRatio=${worstRatio.toFixed(0)}`;
  testContext.diagnostic(summary);
  assert.ok(medianRatio < MAX_MEDIAN_RATIO && worstRatio < MAX_WORST_RATIO, summary);
  return result;
}
