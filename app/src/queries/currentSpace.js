import { useQuery } from '@tanstack/react-query';

import { apiClient } from '../services/apiClient';
import { getAccountQueryKey, getSpaceQueryKey } from './queryKeys';

export function useSpacesQuery() {
  return useQuery({
    queryKey: getAccountQueryKey('spaces'),
    queryFn: async () => (await apiClient.get('/spaces')).items,
  });
}

export function useSpaceQuery(spaceId) {
  return useQuery({
    queryKey: getSpaceQueryKey(spaceId, 'space'),
    queryFn: () => apiClient.get(`/spaces/${spaceId}`),
  });
}

/** All members in member order, including those who have left. */
export function useMembersQuery(spaceId) {
  return useQuery({
    queryKey: getSpaceQueryKey(spaceId, 'members'),
    queryFn: async () => (await apiClient.get(`/spaces/${spaceId}/members`)).items,
  });
}
