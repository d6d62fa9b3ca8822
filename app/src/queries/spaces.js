import { useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../services/apiClient';
import { getAccountQueryKey, getSpaceQueryKey } from '../services/queryKeys';
import { createListQueryFn, createQueryFn } from './queryFunctions';
import { useApiMutation, useCreateMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export function useSpacesQuery() {
  return useApiQuery({
    queryKey: getAccountQueryKey('spaces'),
    queryFn: createListQueryFn('/spaces'),
  });
}

export function useSpaceQuery(spaceId, { isCacheOnly = false } = {}) {
  return useApiQuery({
    enabled: !isCacheOnly,
    queryKey: getSpaceQueryKey(spaceId, 'space'),
    queryFn: createQueryFn(`/spaces/${spaceId}`),
  });
}

function patchCreatedSpace({ id, kind }, request) {
  const { name, icon, color, currency, timeZone, rentDay, reminderLeadDays } = request;
  const rentSchedule = kind === 'property' && { rentDay, reminderLeadDays };
  return apiClient.patch(`/spaces/${id}`, {
    name,
    icon,
    color,
    currency,
    timeZone,
    ...rentSchedule,
  });
}

export function useCreateSpaceMutation() {
  return useCreateMutation({
    eventType: 'membership.changed',
    create: (request) => apiClient.post('/spaces', request),
    update: patchCreatedSpace,
    // No edit can change the guests, or the creator's role, which isResident decides.
    canUpdate: ({ member, memberCount }, { isResident, guestNames }) =>
      isResident === (member.role === 'tenant') && memberCount === 1 && !guestNames,
  });
}

/** `buildChanges(variables)` converts the mutation's argument to the fields that change. */
export function useUpdateSpaceMutation(spaceId, buildChanges = (changes) => changes) {
  const queryClient = useQueryClient();
  return useApiMutation({
    spaceId,
    eventType: 'space.changed',
    mutationFn: (variables) => apiClient.patch(`/spaces/${spaceId}`, buildChanges(variables)),
    onSuccess: (space) => queryClient.setQueryData(getSpaceQueryKey(spaceId, 'space'), space),
  });
}

/** Takes the new bank details, or null to remove them. */
export function useSetRentBankDetailsMutation(spaceId) {
  return useUpdateSpaceMutation(spaceId, (bankDetails) => ({ bankDetails }));
}

export function useDeleteSpaceMutation(spaceId, { onSuccess }) {
  return useApiMutation({
    spaceId,
    eventType: 'membership.changed',
    mutationFn: () => apiClient.delete(`/spaces/${spaceId}`),
    onSuccess,
  });
}
