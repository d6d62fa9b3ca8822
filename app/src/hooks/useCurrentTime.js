import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribe(onChange) {
  return focusManager.subscribe(onChange);
}

// useSyncExternalStore needs the same snapshot from consecutive calls.
function getMinuteStart() {
  return new Date().setSeconds(0, 0);
}

/**
 * Returns the current time to the minute, and renders again when the app returns to the foreground.
 * A refetch with unchanged data renders nothing, so "Today" would otherwise outlast its day.
 */
export function useCurrentTime() {
  return new Date(useSyncExternalStore(subscribe, getMinuteStart));
}
