import { useQuery } from '@tanstack/react-query';

import { apiClient, fetchItems } from '../services/apiClient';
import { getSpaceQueryKey } from '../services/queryKeys';
import { useApiMutation, useCreateMutation } from './useApiMutation';

/** All members in member order, including those who have left. */
export function useMembersQuery(spaceId) {
  return useQuery({
    queryKey: getSpaceQueryKey(spaceId, 'members'),
    queryFn: () => fetchItems(`/spaces/${spaceId}/members`),
  });
}

export function useAddGuestMutation(spaceId) {
  return useCreateMutation({
    spaceId,
    eventType: 'member.changed',
    create: (request) => apiClient.post(`/spaces/${spaceId}/guests`, request),
  });
}

/** Never cached, because an outdated empty list would offer a removal that the server refuses. */
export function useDepartureBlockersQuery(spaceId, memberId) {
  return useQuery({
    queryKey: getSpaceQueryKey(spaceId, 'departureBlockers', memberId),
    queryFn: () => fetchItems(`/spaces/${spaceId}/members/${memberId}/departure-blockers`),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useRemoveMemberMutation(spaceId, { memberId, isOwnMember, onSuccess, onError }) {
  return useApiMutation({
    spaceId,
    eventType: isOwnMember ? 'membership.changed' : 'member.changed',
    mutationFn: () => apiClient.delete(`/spaces/${spaceId}/members/${memberId}`),
    onSuccess,
    onError,
  });
}

export function useTransferManagementMutation(spaceId, { onSuccess }) {
  return useApiMutation({
    spaceId,
    eventType: 'member.changed',
    mutationFn: (memberId) => apiClient.put(`/spaces/${spaceId}/manager`, { memberId }),
    onSuccess,
  });
}
