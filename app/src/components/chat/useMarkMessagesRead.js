import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useMarkMessagesReadMutation, useUnreadMessageCount } from '../../queries/messages';

/** Marks the chat read up to `sequenceNumber` while its tab is shown and the app is in front. */
export function useMarkMessagesRead(spaceId, sequenceNumber) {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnline = useIsOnline();
  const unreadCount = useUnreadMessageCount(spaceId);
  const { mutate: markRead } = useMarkMessagesReadMutation(spaceId);
  const shouldMarkRead = isScreenFocused && isAppFocused && isOnline && unreadCount > 0;

  useEffect(() => {
    if (shouldMarkRead && sequenceNumber) markRead(sequenceNumber);
  }, [shouldMarkRead, sequenceNumber, markRead]);
}
