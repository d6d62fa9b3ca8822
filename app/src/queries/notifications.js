import { useLanguage } from '../hooks/useLanguage';
import { apiClient } from '../services/apiClient';
import { getAccountQueryKey } from '../services/queryKeys';
import { createQueryFn } from './queryFunctions';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

/** The server renders each row in this device's language, which can differ from the profile's. */
export function useInboxQuery() {
  const language = useLanguage();
  return usePagedQuery({
    queryKey: getAccountQueryKey('notifications', 'inbox', language),
    path: '/notifications',
    params: { language },
  });
}

/** Returns the newest notifications in the profile's language, which is the language of pushes. */
export async function fetchPushedNotifications() {
  const { items } = await apiClient.get('/notifications');
  return items;
}

export function useUnreadNotificationCount() {
  const { data } = useApiQuery({
    queryKey: getAccountQueryKey('notifications', 'unreadCount'),
    queryFn: createQueryFn('/notifications/unread-count'),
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
