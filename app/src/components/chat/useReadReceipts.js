import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useMarkMessagesReadMutation } from '../../queries/messages';

const IDLE_DELAY_MS = 30_000;

/**
 * Marks the chat read when it comes into view, when it leaves it, and after IDLE_DELAY_MS without a
 * new message. The messages of a running conversation therefore share one receipt, and one push.
 */
export function useReadReceipts(spaceId, { lastSequenceNumber, unreadCount }) {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isVisible = isScreenFocused && isAppFocused;
  const { mutate: markRead } = useMarkMessagesReadMutation(spaceId);

  const sendReceipt = useEffectEvent(() => {
    if (unreadCount > 0) markRead(lastSequenceNumber);
  });

  useEffect(() => {
    if (!isVisible) return undefined;
    sendReceipt();
    // The iOS app switcher can terminate an inactive app before it has been in the background.
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'inactive') sendReceipt();
    });
    return () => {
      subscription.remove();
      sendReceipt();
    };
  }, [isVisible]);

  useEffect(() => {
    if (!isVisible || unreadCount === 0) return undefined;
    const timer = setTimeout(() => sendReceipt(), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isVisible, unreadCount, lastSequenceNumber]);
}
