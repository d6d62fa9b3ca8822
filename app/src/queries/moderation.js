import { useMutation, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../services/apiClient';
import { getAccountQueryKey, getSpaceQueryKey } from '../services/queryKeys';
import { getMessagesPath, updateHistory } from './messages';
import { createListQueryFn, createQueryFn, UNCACHED_QUERY_OPTIONS } from './queryFunctions';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export function useReportMessageMutation(spaceId, messageId) {
  return useMutation({
    mutationFn: (request) =>
      apiClient.put(`${getMessagesPath(spaceId)}/${messageId}/report`, request),
  });
}

/** It is not persisted, because no later change would erase a deleted message's text from it. */
export function useMessageReportQuery(spaceId, messageId) {
  return useApiQuery({
    queryKey: getSpaceQueryKey(spaceId, 'messages', 'report', messageId),
    queryFn: createQueryFn(`${getMessagesPath(spaceId)}/${messageId}/report`),
    ...UNCACHED_QUERY_OPTIONS,
  });
}

/** Takes a message. Its author's messages are hidden at once, before the refetch that follows. */
export function useBlockAuthorMutation(spaceId) {
  const queryClient = useQueryClient();
  return useApiMutation({
    spaceId,
    eventType: 'chat.message',
    mutationFn: ({ id }) => apiClient.put(`${getMessagesPath(spaceId)}/${id}/author-block`),
    onSuccess: (_response, { authorMemberId }) =>
      updateHistory(queryClient, spaceId, (history) => ({
        ...history,
        items: history.items.filter((message) => message.authorMemberId !== authorMemberId),
      })),
  });
}

export function useBlocksQuery() {
  return useApiQuery({
    queryKey: getAccountQueryKey('messages', 'blocks'),
    queryFn: createListQueryFn('/blocks'),
  });
}

export function useUnblockMutation() {
  return useApiMutation({
    eventType: 'chat.message',
    mutationFn: (blockId) => apiClient.delete(`/blocks/${blockId}`),
  });
}
