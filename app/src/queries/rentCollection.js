import { keepPreviousData } from '@tanstack/react-query';

import { apiClient } from '../services/apiClient';
import { getSpaceQueryKey } from '../services/queryKeys';
import { createQueryFn } from './queryFunctions';
import { useApiMutation, useCreateMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

/** The state of each room in the six periods that end with `period`. */
export function useRentGridQuery(spaceId, period) {
  return useApiQuery({
    queryKey: getSpaceQueryKey(spaceId, 'rentGrid', period),
    queryFn: createQueryFn(`/spaces/${spaceId}/rent-grid`, { params: { period } }),
    placeholderData: keepPreviousData,
  });
}

export function useRentCostsQuery(spaceId) {
  return usePagedQuery({
    queryKey: getSpaceQueryKey(spaceId, 'rentCosts'),
    path: `/spaces/${spaceId}/rent-costs`,
  });
}

export function useBillCostMutation(spaceId) {
  return useCreateMutation({
    spaceId,
    eventType: 'charge.changed',
    create: (request) => apiClient.post(`/spaces/${spaceId}/rent-costs`, request),
  });
}

export function useRemoveCostMutation(spaceId, costId, { onSuccess }) {
  return useApiMutation({
    spaceId,
    eventType: 'charge.changed',
    mutationFn: () => apiClient.delete(`/spaces/${spaceId}/rent-costs/${costId}`),
    onSuccess,
  });
}
