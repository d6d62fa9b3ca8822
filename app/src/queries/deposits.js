import { apiClient } from '../services/apiClient';
import { getSpaceQueryKey } from '../services/queryKeys';
import { getMemberPath } from '../utils/apiPaths';
import { createListQueryFn, createQueryFn } from './queryFunctions';
import { useApiMutation, useCreateMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

function getDepositPath(spaceId, memberId) {
  return `${getMemberPath(spaceId, memberId)}/deposit`;
}

export function useDepositsQuery(spaceId) {
  return useApiQuery({
    queryKey: getSpaceQueryKey(spaceId, 'deposits'),
    queryFn: createListQueryFn(`/spaces/${spaceId}/deposits`),
  });
}

export function useDepositQuery(spaceId, memberId) {
  return useApiQuery({
    queryKey: getSpaceQueryKey(spaceId, 'deposits', memberId),
    queryFn: createQueryFn(getDepositPath(spaceId, memberId)),
  });
}

/** Updates the entry `entryId`, or creates one without it. */
export function useSaveDepositEntryMutation({ spaceId, memberId, entryId }) {
  const entriesPath = `${getDepositPath(spaceId, memberId)}/entries`;
  const putEntry = (id, entry) => apiClient.put(`${entriesPath}/${id}`, entry);
  return useCreateMutation({
    spaceId,
    eventType: 'deposit.changed',
    create: (entry) => (entryId ? putEntry(entryId, entry) : apiClient.post(entriesPath, entry)),
    update: ({ id }, entry) => putEntry(id, entry),
  });
}

export function useDeleteDepositEntryMutation({ spaceId, memberId, entryId, onSuccess }) {
  return useApiMutation({
    spaceId,
    eventType: 'deposit.changed',
    mutationFn: () => apiClient.delete(`${getDepositPath(spaceId, memberId)}/entries/${entryId}`),
    onSuccess,
  });
}
