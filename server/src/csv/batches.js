import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 500;

/** Yields `items` in slices, and lets the event loop serve other requests between slices. */
export async function* iterateBatches(items) {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    yield items.slice(startIndex, startIndex + BATCH_SIZE);
    await setImmediate();
  }
}

/** Like `items.map(mapItem)`, without blocking the event loop for the whole array. */
export async function mapInBatches(items, mapItem) {
  const results = [];
  for await (const batch of iterateBatches(items)) {
    results.push(...batch.map((item, index) => mapItem(item, results.length + index)));
  }
  return results;
}
