import { useEffect } from 'react';

import { useAdapters } from '../../hooks/useAdapters';
import { PushPromptSheet } from '../../modals/PushPromptSheet';
import { navigationRef } from '../../navigation/navigationRef';
import { useDeviceTokenRegistration, usePushPermission } from '../../queries/push';

function useInboxOnPushTap() {
  const { push } = useAdapters();
  useEffect(() => {
    let timer;
    const unsubscribe = push.subscribeToTaps(() => {
      // On a cold start the navigator becomes ready after this effect has run.
      timer = setTimeout(() => navigationRef.navigate('Inbox'));
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [push]);
}

/** Asks for the push permission, registers the device's token and opens tapped pushes. */
export function PushRegistration() {
  const { permission, requestPermission } = usePushPermission();
  useDeviceTokenRegistration({ isEnabled: permission === 'granted' });
  useInboxOnPushTap();
  return permission === 'requestable' ? <PushPromptSheet onAccept={requestPermission} /> : null;
}
