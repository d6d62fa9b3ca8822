import { useQuery } from '@tanstack/react-query';

import { apiClient, fetchItems } from '../services/apiClient';
import { getSpaceQueryKey } from '../services/queryKeys';
import { useApiMutation } from './useApiMutation';

/** Every tenancy for the manager, and only their own for a tenant. */
export function useTenanciesQuery(spaceId) {
  return useQuery({
    queryKey: getSpaceQueryKey(spaceId, 'tenancies'),
    queryFn: () => fetchItems(`/spaces/${spaceId}/tenancies`),
  });
}

/** Never cached: the form saves every field, so outdated values would overwrite the lease. */
export function useTenancyQuery(spaceId, memberId) {
  return useQuery({
    queryKey: getSpaceQueryKey(spaceId, 'tenancies', memberId),
    queryFn: () => apiClient.get(`/spaces/${spaceId}/members/${memberId}/tenancy`),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useSaveTenancyMutation(spaceId, memberId) {
  return useApiMutation({
    spaceId,
    eventType: 'tenancy.changed',
    mutationFn: (request) =>
      apiClient.put(`/spaces/${spaceId}/members/${memberId}/tenancy`, request),
  });
}
