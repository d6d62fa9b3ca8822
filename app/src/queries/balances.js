import { useQuery } from '@tanstack/react-query';

import { fetchItems } from '../services/apiClient';
import { getSpaceQueryKey } from './queryKeys';

export function useBalancesQuery(spaceId) {
  return useQuery({
    queryKey: getSpaceQueryKey(spaceId, 'balances'),
    queryFn: () => fetchItems(`/spaces/${spaceId}/balances`),
  });
}
