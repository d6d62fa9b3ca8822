import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { useConnectionStore } from '../stores/connectionStore';

/** Reports network and foreground changes to the stores. Returns the unsubscribe function. */
export function watchDeviceState() {
  // NetInfo would otherwise poll a third-party host. The app's own requests show reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected, type }) => {
    const hasNetwork = isConnected !== false;
    useConnectionStore.setState({ hasNetwork, networkType: type });
    onlineManager.setOnline(hasNetwork);
  });
  const appStateSubscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status !== 'background'),
  );
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
