import { setTimeout } from 'node:timers/promises';

const SAMPLE_INTERVAL_MS = 400;

/** Returns the bounding box of `locator` once its animation has ended. */
export async function getStableBox(locator) {
  const previousBox = await locator.boundingBox();
  await setTimeout(SAMPLE_INTERVAL_MS);
  const box = await locator.boundingBox();
  return box.y === previousBox.y ? box : getStableBox(locator);
}
