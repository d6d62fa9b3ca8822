import { apiClient } from '../services/apiClient';
import { refetchQueries } from '../services/invalidation';
import { getAccountQueryKey } from '../services/queryKeys';
import { createListQueryFn, UNCACHED_QUERY_OPTIONS } from './queryFunctions';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

const SESSIONS_QUERY_KEY = getAccountQueryKey('sessions');

/** Never cached, because an outdated list would hide a phone that has signed in since. */
export function useSessionsQuery() {
  return useApiQuery({
    queryKey: SESSIONS_QUERY_KEY,
    queryFn: createListQueryFn('/auth/sessions'),
    ...UNCACHED_QUERY_OPTIONS,
  });
}

export function useRevokeSessionMutation() {
  return useApiMutation({
    mutationFn: (sessionId) => apiClient.delete(`/auth/sessions/${sessionId}`),
    onSuccess: () => refetchQueries({ queryKey: SESSIONS_QUERY_KEY }),
  });
}
