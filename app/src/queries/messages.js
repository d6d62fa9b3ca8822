import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { apiClient } from '../services/apiClient';
import { refetchQueries } from '../services/invalidation';
import { getAccountQueryKey, getHistoryQueryKey } from '../services/queryKeys';
import {
  addOutgoingMessage,
  patchOutgoingMessage,
  removeOutgoingMessage,
} from '../stores/outgoingMessageStore';
import { appendEarlierPage, applyChanges, applyDeletions, trimHistory } from '../utils/chatHistory';
import { createQueryFn } from './queryFunctions';
import { useApiMutation } from './useApiMutation';

export function getMessagesPath(spaceId) {
  return `/spaces/${spaceId}/messages`;
}

export function updateHistory(queryClient, spaceId, getNextHistory) {
  queryClient.setQueryData(
    getHistoryQueryKey(spaceId),
    (history) => history && getNextHistory(history),
  );
}

async function fetchHistory(spaceId, context) {
  const { client: queryClient, queryKey } = context;
  const params = { cursor: queryClient.getQueryData(queryKey)?.syncCursor };
  const changes = await createQueryFn(`${getMessagesPath(spaceId)}/changes`, { params })(context);
  // The cache is read again, because an earlier page can arrive during the request.
  return applyChanges(queryClient.getQueryData(queryKey), changes);
}

/**
 * The history of utils/chatHistory.js. A refetch is one request, however many pages are loaded, and
 * is not deferred behind another screen, because updateHistory would clear the query's stale mark.
 */
export function useHistoryQuery(spaceId, options) {
  return useQuery({
    queryKey: getHistoryQueryKey(spaceId),
    queryFn: (context) => fetchHistory(spaceId, context),
    ...options,
  });
}

/**
 * Keeps the history current while its property is open, and then trims it to the newest messages.
 * Returns 0 until the count has loaded. The server stops counting at 100.
 */
export function useUnreadMessageCount(spaceId) {
  const queryClient = useQueryClient();
  useEffect(() => () => updateHistory(queryClient, spaceId, trimHistory), [queryClient, spaceId]);
  const { data: unreadCount = 0 } = useHistoryQuery(spaceId, {
    refetchOnMount: 'always',
    select: (history) => history.unreadCount,
  });
  return unreadCount;
}

/** Takes the history to extend. */
export function useLoadEarlierMessagesMutation(spaceId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ earlierBoundary }) =>
      apiClient.get(getMessagesPath(spaceId), {
        params: { beforeSequenceNumber: earlierBoundary },
      }),
    onSuccess: (page, requestedHistory) =>
      updateHistory(queryClient, spaceId, (history) =>
        appendEarlierPage(history, { page, requestedHistory }),
      ),
    meta: { handledErrorCodes: ['connection_failed'] },
  });
}

/**
 * Reading the conversation also clears its count on Home and its row in the inbox. The receipt is
 * also sent when the chat closes because access has ended, which other requests report.
 */
export function useMarkMessagesReadMutation(spaceId) {
  const queryClient = useQueryClient();

  function clearUnreadCount(sequenceNumber) {
    updateHistory(queryClient, spaceId, (history) =>
      history.lastSequenceNumber > sequenceNumber ? history : { ...history, unreadCount: 0 },
    );
  }

  return useMutation({
    // Waits for a network. With the default gcTime of 0, the waiting mutation would poll a 0 ms timer.
    networkMode: 'online',
    gcTime: Infinity,
    mutationFn: (sequenceNumber) =>
      apiClient.put(`${getMessagesPath(spaceId)}/read-position`, { sequenceNumber }),
    onMutate: clearUnreadCount,
    onSuccess(_response, sequenceNumber) {
      // A concurrent read of the history can have restored the count.
      clearUnreadCount(sequenceNumber);
      refetchQueries({ queryKey: getAccountQueryKey('home') });
      refetchQueries({ queryKey: getAccountQueryKey('notifications') });
    },
    meta: { handledErrorCodes: ['connection_failed', 'space_not_found', 'unauthenticated'] },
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
    onError: ({ code }, { id }) =>
      code === 'resource_deleted'
        ? removeOutgoingMessage(id)
        : patchOutgoingMessage(id, { delivery: 'failed' }),
  });
}

export function useDeleteMessageMutation(spaceId) {
  const queryClient = useQueryClient();
  return useApiMutation({
    spaceId,
    eventType: 'chat.message',
    mutationFn: (messageId) => apiClient.delete(`${getMessagesPath(spaceId)}/${messageId}`),
    onSuccess: (_response, messageId) =>
      updateHistory(queryClient, spaceId, (history) => applyDeletions(history, [messageId])),
  });
}
