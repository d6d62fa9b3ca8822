import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '../../hooks/useAdapters';
import { useExternalNavigation } from '../../hooks/useExternalNavigation';
import {
  fetchPushedNotifications,
  useMarkNotificationReadMutation,
} from '../../queries/notifications';
import { navigationRef } from '../../services/navigationRef';
import { getNotificationType } from './notificationTypes';

/** A push carries no id, so its text identifies it. Returns undefined unless one notification fits. */
function findPushedNotification(notifications, { title, body }) {
  const matches = notifications.filter((item) => item.title === title && item.body === body);
  // A monthly bill repeats its text, and its earlier notifications are usually read.
  const candidates = matches.length > 1 ? matches.filter(({ isRead }) => !isRead) : matches;
  return candidates.length === 1 ? candidates[0] : undefined;
}

/** Opens the inbox for a tapped push, and then the push's subject once the server has named it. */
export function usePushTaps() {
  const { push } = useAdapters();
  const navigate = useExternalNavigation();
  const markReadMutation = useMarkNotificationReadMutation();

  const openPush = useEffectEvent(async (pushText) => {
    navigate('Inbox');
    // The inbox reports a failed request itself.
    const notifications = await fetchPushedNotifications().catch(() => []);
    const notification = findPushedNotification(notifications, pushText);
    if (!notification || navigationRef.getCurrentRoute()?.name !== 'Inbox') return;

    if (!notification.isRead) markReadMutation.mutate(notification.id);
    const route = getNotificationType(notification.type).getRoute(notification);
    if (route) navigate(...route);
  });

  useEffect(() => {
    let timer;
    const unsubscribe = push.subscribeToTaps((pushText) => {
      // On a cold start the navigator becomes ready after this effect has run.
      timer = setTimeout(() => openPush(pushText));
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [push]);
}
