import { apiClient } from '../services/apiClient';
import { isConnectionError } from '../services/apiErrors';
import { invalidateForEvent } from '../services/invalidation';
import { getSpaceQueryKey } from '../services/queryKeys';
import { getMemberPath } from '../utils/apiPaths';
import { createQueryFn } from './queryFunctions';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

/** The key differs from that of version 1.0.0, whose cached statement has no final figure. */
export function useMoveOutQuery(spaceId, memberId) {
  return useApiQuery({
    queryKey: getSpaceQueryKey(spaceId, 'moveOut', 'statement', memberId),
    queryFn: createQueryFn(`${getMemberPath(spaceId, memberId)}/move-out`),
  });
}

/** A refusal also refetches the statement, because its usual cause is that the figures changed. */
function useMoveOutMutation(spaceId, options) {
  const eventType = 'tenancy.changed';
  return useApiMutation({
    spaceId,
    eventType,
    onError(error) {
      if (!isConnectionError(error)) invalidateForEvent({ type: eventType, spaceId });
    },
    ...options,
  });
}

export function useSettleMoveOutMutation({ spaceId, memberId, onSuccess }) {
  return useMoveOutMutation(spaceId, {
    mutationFn: (request) =>
      apiClient.post(`${getMemberPath(spaceId, memberId)}/move-out`, request),
    onSuccess,
  });
}

/** `mutate` takes the tenancy's terms with their `moveOutPart`. */
export function useSaveMoveOutPartMutation(spaceId, memberId) {
  return useMoveOutMutation(spaceId, {
    mutationFn: (terms) => apiClient.put(`${getMemberPath(spaceId, memberId)}/tenancy`, terms),
  });
}
