import { useEffect } from 'react';

import { useAdapters } from '../../hooks/useAdapters';
import { useExternalNavigation } from '../../hooks/useExternalNavigation';
import { useDeviceTokenRegistration, usePushPermission } from '../../queries/push';
import { PushPromptSheet } from './PushPromptSheet';

function useInboxOnPushTap() {
  const { push } = useAdapters();
  const navigate = useExternalNavigation();
  useEffect(() => {
    let timer;
    const unsubscribe = push.subscribeToTaps(() => {
      // On a cold start the navigator becomes ready after this effect has run.
      timer = setTimeout(() => navigate('Inbox'));
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [push, navigate]);
}

/** Asks for the push permission, registers the device's token and opens tapped pushes. */
export function PushRegistration() {
  const { permission, requestPermission } = usePushPermission();
  useDeviceTokenRegistration({ isEnabled: permission === 'granted' });
  useInboxOnPushTap();
  return permission === 'requestable' ? <PushPromptSheet onAccept={requestPermission} /> : null;
}
