import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 200;
// A concurrent request waits for one slice at each of its database round trips.
const TIME_SLICE_MS = 0.25;

/** Yields `items` in slices, each for one statement. */
export function* iterateBatches(items) {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    yield items.slice(startIndex, startIndex + BATCH_SIZE);
  }
}

/** Like `items.map(mapItem)`, but lets the event loop serve other requests every TIME_SLICE_MS. */
export async function mapInBatches(items, mapItem) {
  const results = [];
  let sliceStartMs = performance.now();
  for (const item of items) {
    results.push(mapItem(item, results.length));
    if (performance.now() - sliceStartMs > TIME_SLICE_MS) {
      await setImmediate();
      sliceStartMs = performance.now();
    }
  }
  return results;
}
