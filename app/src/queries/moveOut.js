import { useQuery } from '@tanstack/react-query';

import { apiClient } from '../services/apiClient';
import { getSpaceQueryKey } from '../services/queryKeys';

export function useMoveOutQuery(spaceId, memberId) {
  return useQuery({
    queryKey: getSpaceQueryKey(spaceId, 'moveOut', memberId),
    queryFn: () => apiClient.get(`/spaces/${spaceId}/members/${memberId}/move-out`),
  });
}
