import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useOutboxEntries } from '../hooks/useOutboxEntries';
import { apiClient } from '../services/apiClient';
import { getAccountQueryKey, getSpaceQueryKey } from '../services/queryKeys';
import {
  countUnsyncedEntries,
  listPendingTerms,
  listUncertainEntries,
  sumTerms,
} from '../utils/pendingLedger';
import { createQueryFn } from './queryFunctions';
import { seedQuery } from './seedQuery';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

function listAvatarMembers({ members = [] } = {}) {
  return members
    .filter(({ leftAt }) => !leftAt)
    .map(({ id, name, memberOrder }) => ({ id, name, memberOrder }));
}

/** Caches each space and its members, so that an expense can be added to any of them offline. */
async function fetchHome(context) {
  const queryClient = context.client;
  const { spacesWithMembers = [], ...home } = await createQueryFn('/home')(context);
  for (const { space, members } of spacesWithMembers) {
    const spaceKey = getSpaceQueryKey(space.id, 'space');
    seedQuery(queryClient, spaceKey, { ...queryClient.getQueryData(spaceKey), ...space });
    seedQuery(queryClient, getSpaceQueryKey(space.id, 'members'), members);
  }
  const spaces = home.spaces.map((space) => ({
    ...space,
    members: listAvatarMembers(spacesWithMembers.find((row) => row.space.id === space.id)),
  }));
  return { ...home, spaces };
}

function addPendingOperations(space, { queryClient, entries, readAt }) {
  const spaceEntries = entries.filter(({ spaceId }) => spaceId === space.id);
  const terms = listPendingTerms(spaceEntries, { currency: space.currency, readAt });
  const memberId = queryClient.getQueryData(getSpaceQueryKey(space.id, 'space'))?.member.id;
  const netMinor = space.netMinor + sumTerms(terms, memberId, 'netMinor');
  return {
    ...space,
    netMinor,
    // The server ends the archiving of a group once a change of the user's balance reaches it.
    isArchived: Boolean(space.isArchived) && netMinor === 0,
    pendingCount: countUnsyncedEntries(terms) + listUncertainEntries(spaceEntries, readAt).length,
  };
}

/** Each space's `netMinor` includes the outbox's operations. `pendingCount` counts the unsynced. */
export function useHomeQuery({ isCacheOnly = false } = {}) {
  const query = useApiQuery({
    enabled: !isCacheOnly,
    queryKey: getAccountQueryKey('home'),
    queryFn: fetchHome,
  });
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

/** Takes the new `isArchived`, which applies to the user's own Home only. */
export function useArchiveSpaceMutation(spaceId, { onSuccess }) {
  const path = `/spaces/${spaceId}/archive`;
  return useApiMutation({
    spaceId,
    eventType: 'space.changed',
    mutationFn: (isArchived) => (isArchived ? apiClient.put(path) : apiClient.delete(path)),
    onSuccess: (_, isArchived) => onSuccess(isArchived),
  });
}
