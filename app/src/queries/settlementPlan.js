import { useQuery } from '@tanstack/react-query';

import { apiClient } from '../services/apiClient';
import { getSpaceQueryKey } from './queryKeys';

/** The request is a POST because it can store a plan, but repeating it is as safe as a read. */
export function useSettlementPlanQuery(spaceId) {
  return useQuery({
    queryKey: getSpaceQueryKey(spaceId, 'settlementPlan'),
    queryFn: () => apiClient.post(`/spaces/${spaceId}/settlement-plan`),
    staleTime: 0,
  });
}
