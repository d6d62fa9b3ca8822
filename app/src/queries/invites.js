import { INVITE_CODE_LENGTH } from '@hanjip/domain/inviteCodes';
import { useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../services/apiClient';
import { getAccountQueryKey, getSpaceQueryKey } from '../services/queryKeys';
import { createListQueryFn, createQueryFn, UNCACHED_QUERY_OPTIONS } from './queryFunctions';
import { useApiMutation, useCreateMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

/** Looks up a complete code once: the server rate-limits failed lookups. */
export function useInvitePreviewQuery(inviteCode) {
  return useApiQuery({
    queryKey: getAccountQueryKey('invitePreview', inviteCode),
    queryFn: createQueryFn('/invites/preview', { method: 'post', data: { inviteCode } }),
    enabled: inviteCode.length === INVITE_CODE_LENGTH,
    // Offline, this fails at once instead of waiting for a connection.
    networkMode: 'always',
    retry: false,
    refetchOnWindowFocus: false,
    ...UNCACHED_QUERY_OPTIONS,
  });
}

/** Resolves with `{ spaceId }`. */
async function acceptInvite(inviteCode) {
  try {
    return await apiClient.post('/invites/accept', { inviteCode });
  } catch (error) {
    // An earlier accept succeeded, but its response was lost.
    if (error.code === 'already_member') return error.details;
    throw error;
  }
}

export function useAcceptInviteMutation() {
  return useApiMutation({ eventType: 'membership.changed', mutationFn: acceptInvite });
}

export function useRegenerateInviteMutation(spaceId) {
  const queryClient = useQueryClient();
  return useApiMutation({
    spaceId,
    eventType: 'invite.changed',
    mutationFn: () => apiClient.post(`/spaces/${spaceId}/invite-code`),
    onSuccess: ({ inviteCode, expiresAt }) =>
      queryClient.setQueryData(
        getSpaceQueryKey(spaceId, 'space'),
        (space) => space && { ...space, inviteCode, inviteExpiresAt: expiresAt },
      ),
  });
}

export function usePersonalInvitesQuery(spaceId, { isEnabled }) {
  return useApiQuery({
    queryKey: getSpaceQueryKey(spaceId, 'invites'),
    queryFn: createListQueryFn(`/spaces/${spaceId}/invites`),
    enabled: isEnabled,
  });
}

export function useCreatePersonalInviteMutation(spaceId) {
  const queryClient = useQueryClient();
  return useCreateMutation({
    spaceId,
    eventType: 'invite.changed',
    create: (request) => apiClient.post(`/spaces/${spaceId}/invites`, request),
    // Members shows the new invite from this list without waiting for a refetch.
    onSuccess: (invite) =>
      queryClient.setQueryData(getSpaceQueryKey(spaceId, 'invites'), (invites = []) => [
        invite,
        ...invites.filter(({ id }) => id !== invite.id),
      ]),
  });
}

export function useRevokeInviteMutation(spaceId, { onSuccess }) {
  return useApiMutation({
    spaceId,
    eventType: 'invite.changed',
    mutationFn: (inviteId) => apiClient.delete(`/spaces/${spaceId}/invites/${inviteId}`),
    onSuccess,
  });
}
