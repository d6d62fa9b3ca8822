import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { apiClient } from '../services/apiClient';
import { getQueryClient } from '../stores/sessionStore';
import { refetchQueries } from './invalidation';
import { getSpaceQueryKey } from './queryKeys';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

const DELIVERY_BY_MUTATION_STATUS = { pending: 'sending', error: 'failed', success: 'sent' };

function getMessagesPath(spaceId) {
  return `/spaces/${spaceId}/messages`;
}

function getHistoryKey(spaceId) {
  return getSpaceQueryKey(spaceId, 'messages', 'history');
}

function getUnreadCountKey(spaceId) {
  return getSpaceQueryKey(spaceId, 'messages', 'unreadCount');
}

function getOutboxKey(spaceId) {
  return getSpaceQueryKey(spaceId, 'messages', 'outbox');
}

function keepFirstPage(data) {
  return data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/**
 * The history, newest first. A refetch reads the loaded pages again from the newest message, so no
 * missed event can leave a gap. Older pages are dropped on unmount to keep that refetch short.
 */
export function useMessagesQuery(spaceId) {
  const queryClient = useQueryClient();
  useEffect(
    () => () => queryClient.setQueryData(getHistoryKey(spaceId), keepFirstPage),
    [queryClient, spaceId],
  );
  return usePagedQuery({
    queryKey: getHistoryKey(spaceId),
    path: getMessagesPath(spaceId),
    refetchOnMount: 'always',
  });
}

/** Returns 0 until the count has loaded. The server stops counting at 100. */
export function useUnreadMessageCount(spaceId) {
  const { data } = useQuery({
    queryKey: getUnreadCountKey(spaceId),
    queryFn: () => apiClient.get(`${getMessagesPath(spaceId)}/unread-count`),
  });
  return data?.unreadCount ?? 0;
}

export function useMarkMessagesReadMutation(spaceId) {
  return useMutation({
    mutationFn: (sequenceNumber) =>
      apiClient.put(`${getMessagesPath(spaceId)}/read-position`, { sequenceNumber }),
    onSuccess: () => refetchQueries({ queryKey: getUnreadCountKey(spaceId) }),
    meta: { handledErrorCodes: ['connection_failed'] },
  });
}

/** Sends one message at a time. Each send stays in the mutation cache until it is removed. */
export function useSendMessageMutation(spaceId) {
  return useApiMutation({
    spaceId,
    eventType: 'chat.message',
    mutationKey: getOutboxKey(spaceId),
    scope: { id: getMessagesPath(spaceId) },
    gcTime: Infinity,
    handledErrorCodes: ['connection_failed'],
    mutationFn: (request) => apiClient.post(getMessagesPath(spaceId), request),
  });
}

/** The sends of useSendMessageMutation, oldest first. `sequenceNumber` is set once sent. */
export function useOutgoingMessages(spaceId) {
  return useMutationState({
    filters: { mutationKey: getOutboxKey(spaceId) },
    select: ({ state }) => ({
      ...state.variables,
      createdAt: new Date(state.submittedAt).toISOString(),
      sequenceNumber: state.data?.sequenceNumber,
      delivery: DELIVERY_BY_MUTATION_STATUS[state.status],
    }),
  });
}

export function removeOutgoingMessage(messageId) {
  const mutationCache = getQueryClient().getMutationCache();
  mutationCache
    .findAll({ predicate: ({ state }) => state.variables?.id === messageId })
    .forEach((mutation) => mutationCache.remove(mutation));
}
