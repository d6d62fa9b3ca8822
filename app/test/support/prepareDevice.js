import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { buildProfile } from './builders';
import { addCleanup } from './cleanups';
import { createTestAdapters } from './createTestAdapters';
import { createDefaultRoutes } from './defaultRoutes';
import { trackRequests, waitUntilSettled } from './settling';
import { startApiStub } from './startApiStub';

const SESSION_STORAGE_KEY = 'hanjip.session';

/** Makes the NetInfo mock report the current state to each new listener, as the library does. */
function simulateNetwork(api) {
  const listeners = new Set();
  let isConnected = true;
  NetInfo.addEventListener.mockImplementation((listener) => {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  });

  return async function setOnline(isOnline) {
    isConnected = isOnline;
    api.setReachable(isOnline);
    await act(async () => listeners.forEach((listener) => listener({ isConnected })));
    await waitUntilSettled();
  };
}

/**
 * Sets up everything outside the app for one test: server, network, locale and stored session.
 *
 * @param hasNativeNetInfo For a test that runs the real NetInfo, and so has no `setOnline`.
 */
export async function prepareDevice({
  routes,
  adapters: adapterOverrides,
  language = 'en',
  isSignedIn = true,
  hasNativeNetInfo = false,
  profile = buildProfile({ language }),
}) {
  const api = await startApiStub({ ...createDefaultRoutes(profile), ...routes });
  addCleanup(api.close);
  trackRequests(api);
  getLocales.mockReturnValue([{ languageCode: language }]);

  const adapters = createTestAdapters(api.url, adapterOverrides);
  if (isSignedIn) {
    const session = { token: 'test-token', profile };
    await adapters.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  }
  return { api, adapters, profile, setOnline: hasNativeNetInfo ? undefined : simulateNetwork(api) };
}
