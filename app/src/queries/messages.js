import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { apiClient } from '../services/apiClient';
import { refetchQueries } from '../services/invalidation';
import { getAccountQueryKey, getSpaceQueryKey } from '../services/queryKeys';
import { addOutgoingMessage, patchOutgoingMessage } from '../stores/outgoingMessageStore';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

function getMessagesPath(spaceId) {
  return `/spaces/${spaceId}/messages`;
}

function getHistoryKey(spaceId) {
  return getSpaceQueryKey(spaceId, 'messages', 'history');
}

function getUnreadCountKey(spaceId) {
  return getSpaceQueryKey(spaceId, 'messages', 'unreadCount');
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

/** Reading the conversation also clears its count on Home and its row in the inbox. */
export function useMarkMessagesReadMutation(spaceId) {
  const outdatedKeys = [
    getUnreadCountKey(spaceId),
    getAccountQueryKey('home'),
    getAccountQueryKey('notifications'),
  ];
  return useMutation({
    mutationFn: (sequenceNumber) =>
      apiClient.put(`${getMessagesPath(spaceId)}/read-position`, { sequenceNumber }),
    onSuccess() {
      for (const queryKey of outdatedKeys) refetchQueries({ queryKey });
    },
    meta: { handledErrorCodes: ['connection_failed'] },
  });
}

/** Sends one message at a time, and records each one's delivery in the outgoing message store. */
export function useSendMessageMutation(spaceId) {
  return useApiMutation({
    spaceId,
    eventType: 'chat.message',
    scope: { id: getMessagesPath(spaceId) },
    handledErrorCodes: ['connection_failed'],
    mutationFn: (request) => apiClient.post(getMessagesPath(spaceId), request),
    onMutate: ({ id, body }) =>
      addOutgoingMessage({
        id,
        spaceId,
        body,
        createdAt: new Date().toISOString(),
        delivery: 'sending',
      }),
    onSuccess: ({ sequenceNumber }, { id }) =>
      patchOutgoingMessage(id, { delivery: 'sent', sequenceNumber }),
    onError: (_error, { id }) => patchOutgoingMessage(id, { delivery: 'failed' }),
  });
}
