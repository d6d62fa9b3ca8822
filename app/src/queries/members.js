import { queryOptions } from '@tanstack/react-query';

import { apiClient } from '../services/apiClient';
import { invalidateForWrite } from '../services/invalidation';
import { getSpaceQueryKey } from '../services/queryKeys';
import { getMemberPath } from '../utils/apiPaths';
import { createListQueryFn, createQueryFn, UNCACHED_QUERY_OPTIONS } from './queryFunctions';
import { useApiMutation, useCreateMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

/** A merge changes these besides the members. */
const MERGE_EVENT_TYPES = ['expense.changed', 'settlement.changed'];

export function getMembersQueryOptions(spaceId) {
  return queryOptions({
    queryKey: getSpaceQueryKey(spaceId, 'members'),
    queryFn: createListQueryFn(`/spaces/${spaceId}/members`),
  });
}

/** All members in member order, including those who have left. */
export function useMembersQuery(spaceId, { isCacheOnly = false } = {}) {
  return useApiQuery({ ...getMembersQueryOptions(spaceId), enabled: !isCacheOnly });
}

export function useAddGuestMutation(spaceId) {
  return useCreateMutation({
    spaceId,
    eventType: 'member.changed',
    create: (request) => apiClient.post(`/spaces/${spaceId}/guests`, request),
  });
}

/** Takes `{ name }` or `{ role }`. */
export function useUpdateMemberMutation(spaceId, memberId, options) {
  return useApiMutation({
    ...options,
    spaceId,
    eventType: 'member.changed',
    mutationFn: (changes) => apiClient.patch(`/spaces/${spaceId}/members/${memberId}`, changes),
  });
}

/** Never cached, because the manager decides on these figures and a merge cannot be undone. */
export function useMergePreviewQuery(spaceId, { sourceMemberId, targetMemberId }) {
  return useApiQuery({
    queryKey: getSpaceQueryKey(spaceId, 'mergePreview', sourceMemberId, targetMemberId),
    queryFn: createQueryFn(`${getMemberPath(spaceId, targetMemberId)}/merge`, {
      params: { sourceMemberId },
    }),
    enabled: Boolean(sourceMemberId && targetMemberId),
    ...UNCACHED_QUERY_OPTIONS,
  });
}

export function useMergeMembersMutation(spaceId, { onSuccess, onError }) {
  return useApiMutation({
    spaceId,
    eventType: 'member.changed',
    mutationFn: ({ targetMemberId, ...request }) =>
      apiClient.post(`${getMemberPath(spaceId, targetMemberId)}/merge`, request),
    onSuccess(member) {
      onSuccess(member);
      for (const type of MERGE_EVENT_TYPES) invalidateForWrite({ type, spaceId });
    },
    onError,
  });
}

/** Never cached, because an outdated empty list would offer a removal that the server refuses. */
/** Resolves with the blockers as `items`, and with `unbilledBills`. */
export function useDepartureBlockersQuery(spaceId, memberId) {
  return useApiQuery({
    queryKey: getSpaceQueryKey(spaceId, 'departureBlockers', memberId),
    queryFn: createQueryFn(`${getMemberPath(spaceId, memberId)}/departure-blockers`),
    ...UNCACHED_QUERY_OPTIONS,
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
