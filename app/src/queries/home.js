import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useOutboxEntries } from '../hooks/useOutboxEntries';
import { apiClient, fetchItems } from '../services/apiClient';
import { getAccountQueryKey, getSpaceQueryKey } from '../services/queryKeys';
import { countUnsyncedEntries, listPendingTerms, sumTerms } from '../utils/pendingLedger';

/** Caches `data` as stale, unless a screen keeps that query current. */
function seedQuery(queryClient, queryKey, data) {
  if (queryClient.getQueryCache().find({ queryKey })?.isActive()) return;
  queryClient.setQueryData(queryKey, data);
  queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
}

/** Caches each space and its members, so that an expense can be added to any of them offline. */
async function fetchHome({ client: queryClient, signal }) {
  const { spacesWithMembers = [], ...home } = await apiClient.get('/home', { signal });
  for (const { space, members } of spacesWithMembers) {
    const spaceKey = getSpaceQueryKey(space.id, 'space');
    seedQuery(queryClient, spaceKey, { ...queryClient.getQueryData(spaceKey), ...space });
    seedQuery(queryClient, getSpaceQueryKey(space.id, 'members'), members);
  }
  return home;
}

function addPendingOperations(space, { queryClient, entries, readAt }) {
  const spaceEntries = entries.filter(({ spaceId }) => spaceId === space.id);
  const terms = listPendingTerms(spaceEntries, { currency: space.currency, readAt });
  const memberId = queryClient.getQueryData(getSpaceQueryKey(space.id, 'space'))?.member.id;
  return {
    ...space,
    netMinor: space.netMinor + sumTerms(terms, memberId, 'netMinor'),
    pendingCount: countUnsyncedEntries(terms),
  };
}

/** Each space's `netMinor` includes the outbox's operations, `pendingCount` of them unsynced. */
export function useHomeQuery() {
  const query = useQuery({ queryKey: getAccountQueryKey('home'), queryFn: fetchHome });
  const queryClient = useQueryClient();
  const entries = useOutboxEntries();
  const { data: home, dataUpdatedAt: readAt } = query;
  const data = useMemo(
    () =>
      home && {
        ...home,
        spaces: home.spaces.map((space) =>
          addPendingOperations(space, { queryClient, entries, readAt }),
        ),
      },
    [home, queryClient, entries, readAt],
  );
  return { ...query, data };
}

export function useDashboardQuery() {
  return useQuery({
    queryKey: getAccountQueryKey('dashboard'),
    queryFn: () => fetchItems('/dashboard'),
  });
}
