import { useQuery } from '@tanstack/react-query';

import { apiClient } from '../services/apiClient';
import { getSpaceQueryKey } from './queryKeys';

export function useBalancesQuery(spaceId) {
  return useQuery({
    queryKey: getSpaceQueryKey(spaceId, 'balances'),
    queryFn: async () => (await apiClient.get(`/spaces/${spaceId}/balances`)).items,
  });
}
