import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { addCleanup } from './cleanups';

const MILLISECONDS_PER_DAY = 86_400_000;

/**
 * Sends the app to the background, and returns it to the foreground `dayCount` days later. Only
 * `new Date()` advances: the cache persister throttles by Date.now(), which must never go back.
 */
export async function advanceDateInBackground(dayCount) {
  await act(async () => focusManager.setFocused(false));

  const RealDate = Date;
  const offsetMs = dayCount * MILLISECONDS_PER_DAY;
  globalThis.Date = new Proxy(RealDate, {
    construct: (_target, args) =>
      args.length === 0 ? new RealDate(RealDate.now() + offsetMs) : new RealDate(...args),
  });
  addCleanup(() => {
    globalThis.Date = RealDate;
  });

  await act(async () => focusManager.setFocused(true));
}
