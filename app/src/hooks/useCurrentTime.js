import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

// Every time zone's offset is a multiple of 15 minutes, so each midnight falls on a tick.
const TICK_INTERVAL_MS = 15 * 60_000;

const tickListeners = new Set();
let tickTimer;
let unsubscribeFromFocus;

function scheduleTick() {
  clearTimeout(tickTimer);
  tickTimer = setTimeout(emitTick, TICK_INTERVAL_MS - (Date.now() % TICK_INTERVAL_MS));
}

function emitTick() {
  scheduleTick();
  for (const listener of tickListeners) listener();
}

/** All subscribers share one timer. It stops in the background, so a focus change also ticks. */
function subscribe(onChange) {
  if (tickListeners.size === 0) {
    scheduleTick();
    unsubscribeFromFocus = focusManager.subscribe(emitTick);
  }
  tickListeners.add(onChange);
  return () => {
    tickListeners.delete(onChange);
    if (tickListeners.size > 0) return;
    clearTimeout(tickTimer);
    unsubscribeFromFocus();
  };
}

// useSyncExternalStore needs the same snapshot from consecutive calls.
function getMinuteStart() {
  return new Date().setSeconds(0, 0);
}

/**
 * Returns the current time to the minute. It renders again on each quarter hour and when the app
 * returns to the foreground, so that a date derived from it changes at midnight in any time zone.
 */
export function useCurrentTime() {
  return new Date(useSyncExternalStore(subscribe, getMinuteStart));
}
