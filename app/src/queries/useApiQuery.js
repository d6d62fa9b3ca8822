import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { canDeferRefetch } from '../services/invalidation';

/**
 * Returns the query `options` for a screen that stays mounted behind another screen or tab. There,
 * an outdated query is disabled, so its refetch starts when the screen is focused again.
 */
export function useScreenQueryOptions({ enabled = true, ...options }) {
  const isFocused = useIsFocused();
  return { ...options, enabled: (query) => enabled && (isFocused || !canDeferRefetch(query)) };
}

/** A read from the API for the calling screen. */
export function useApiQuery(options) {
  return useQuery(useScreenQueryOptions(options));
}
