import { setTimeout } from 'node:timers/promises';
import { act } from '@testing-library/react-native';

import { addCleanup } from './cleanups';

/** A response renders in a timer of TanStack Query, and that render can start another request. */
const REQUIRED_IDLE_TICK_COUNT = 2;

const apiStubs = new Set();

/** Makes waitUntilSettled wait for the requests to `api` during the current test. */
export function trackRequests(api) {
  apiStubs.add(api);
  addCleanup(() => apiStubs.delete(api));
}

/** Waits until the app has rendered every response that the test does not hold back. */
export async function waitUntilSettled() {
  let idleTickCount = 0;
  while (idleTickCount < REQUIRED_IDLE_TICK_COUNT) {
    await act(() => setTimeout());
    idleTickCount = [...apiStubs].every((api) => api.isIdle()) ? idleTickCount + 1 : 0;
  }
}
