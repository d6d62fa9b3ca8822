import { useEffect, useRef } from 'react';

import { useLanguageSync, useProfileSync } from '../components/account/useProfileSync';
import { PushRegistration } from '../components/notifications/PushRegistration';
import { usePhotoFormRecovery } from '../components/photos/usePhotoForm';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useRealtime } from '../hooks/useRealtime';
import { useSpacesQuery } from '../queries/spaces';
import { refetchQueries } from '../services/invalidation';
import { startOutboxSync } from '../services/outboxSync';
import { getTimeZoneDate } from '../utils/deviceDate';

// The phone's clock can be ahead of the server's, which would then still answer for yesterday.
const CLOCK_SKEW_ALLOWANCE_MS = 5000;

function hasNewDay(spaces, startTime, endTime) {
  return spaces.some(
    ({ timeZone }) =>
      getTimeZoneDate(new Date(endTime), timeZone) !==
      getTimeZoneDate(new Date(startTime), timeZone),
  );
}

/** Refetches when a new day starts in a space, because the server decides what is due or overdue. */
export function useMidnightRefetch(spaces) {
  const time = useDebouncedValue(useCurrentTime().getTime(), CLOCK_SKEW_ALLOWANCE_MS);
  const previousTimeRef = useRef(time);

  useEffect(() => {
    const previousTime = previousTimeRef.current;
    previousTimeRef.current = time;
    if (!spaces || !hasNewDay(spaces, previousTime, time)) return;
    // On a return to the foreground, the socket's subscription has already refetched most queries.
    refetchQueries({
      predicate: ({ state }) =>
        hasNewDay(spaces, state.dataUpdatedAt - CLOCK_SKEW_ALLOWANCE_MS, Date.now()),
    });
  }, [spaces, time]);
}

/** Runs the background work of a signed-in account. */
export function AccountServices() {
  useRealtime();
  useMidnightRefetch(useSpacesQuery().data);
  useProfileSync();
  useLanguageSync();
  usePhotoFormRecovery();
  useEffect(() => startOutboxSync(), []);
  return <PushRegistration />;
}
