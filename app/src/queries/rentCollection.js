import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../services/apiClient';
import { invalidateForEvent } from '../services/invalidation';
import { getSpaceQueryKey } from '../services/queryKeys';
import { useApiMutation, useCreateMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

/** The state of each room in the six periods that end with `period`. */
export function useRentGridQuery(spaceId, period) {
  return useQuery({
    queryKey: getSpaceQueryKey(spaceId, 'rentGrid', period),
    queryFn: () => apiClient.get(`/spaces/${spaceId}/rent-grid`, { params: { period } }),
    placeholderData: keepPreviousData,
  });
}

/** Records what is left of `charge`, and updates its period's list without waiting for a refetch. */
export function useMarkPaidMutation(space, charge, { onSuccess }) {
  const queryClient = useQueryClient();
  const spaceId = space.id;

  return useApiMutation({
    spaceId,
    eventType: 'charge.changed',
    mutationFn: ({ paymentId }) =>
      apiClient.put(`/spaces/${spaceId}/rent-charges/${charge.id}/payment`, {
        paymentId,
        amountMinor: charge.outstandingMinor,
        currency: space.currency,
      }),
    onSuccess(paidCharge, variables) {
      queryClient.setQueryData(
        getSpaceQueryKey(spaceId, 'charges', { period: paidCharge.period }),
        (charges) => charges?.map((cached) => (cached.id === paidCharge.id ? paidCharge : cached)),
      );
      onSuccess(paidCharge, variables);
    },
    onError({ code }) {
      if (code === 'charge_changed') invalidateForEvent({ type: 'charge.changed', spaceId });
    },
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
