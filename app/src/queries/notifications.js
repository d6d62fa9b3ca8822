import { useQuery } from '@tanstack/react-query';

import { useProfile } from '../hooks/useProfile';
import { apiClient } from '../services/apiClient';
import { getAccountQueryKey } from './queryKeys';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

/** The server renders each row in the profile's language, so the language is part of the key. */
export function useInboxQuery() {
  const language = useProfile()?.language;
  return usePagedQuery({
    queryKey: getAccountQueryKey('notifications', 'inbox', language),
    path: '/notifications',
  });
}

export function useUnreadNotificationCount() {
  const { data } = useQuery({
    queryKey: getAccountQueryKey('notifications', 'unreadCount'),
    queryFn: () => apiClient.get('/notifications/unread-count'),
  });
  return data?.unreadCount ?? 0;
}

/** Opening a row also works offline: it then stays unread, without an error. */
export function useMarkNotificationReadMutation() {
  return useApiMutation({
    eventType: 'notification.created',
    handledErrorCodes: ['connection_failed', 'notification_not_found'],
    mutationFn: (notificationId) => apiClient.put(`/notifications/${notificationId}/read`),
  });
}

export function useMarkAllNotificationsReadMutation() {
  return useApiMutation({
    eventType: 'notification.created',
    mutationFn: (lastSequenceNumber) =>
      apiClient.put('/notifications/read', { lastSequenceNumber }),
  });
}
