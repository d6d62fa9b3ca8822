import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { isAccessError, isTransientError } from './apiErrors';
import { isRealtimeQuery } from './eventResources';
import { showError } from './feedback';

const STALE_TIME_MS = 30_000;

/** Drops cached data that the server no longer lets this account read. */
function discardInaccessibleData(error, query) {
  if (isAccessError(error)) query.setState({ data: undefined });
}

function showUnhandledError(error, _variables, _context, mutation) {
  if (!mutation.meta?.handledErrorCodes?.includes(error.code)) showError(error);
}

export function createQueryClient() {
  return new QueryClient({
    queryCache: new QueryCache({ onError: discardInaccessibleData }),
    mutationCache: new MutationCache({ onError: showUnhandledError }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Visited screens stay readable offline; queryPersistence.js bounds what is stored.
        gcTime: Infinity,
        // The socket reconnects at these moments too, and useRealtime then refetches its queries.
        refetchOnWindowFocus: (query) => !isRealtimeQuery(query) && 'always',
        refetchOnReconnect: (query) => !isRealtimeQuery(query),
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      // An offline write fails at once instead of waiting for a connection.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
