import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { navigationRef } from '../../src/services/navigationRef';
import { selectIsOnline, useConnectionStore } from '../../src/stores/connectionStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { prepareDevice } from './prepareDevice';
import { waitUntilSettled } from './settling';

function canSubscribe() {
  const connection = useConnectionStore.getState();
  const isSignedIn = useSessionStore.getState().profile !== null;
  return isSignedIn && selectIsOnline(connection) && !connection.requiredUpdate;
}

/** Also waits for the socket's subscription, whose refetch would otherwise race with the test. */
async function startApp({ adapters, api }) {
  const previousCount = api.getSubscriptionCount();
  await renderAsync(<App adapters={adapters} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true), { interval: 10 });
  await waitFor(
    () => expect(api.getSubscriptionCount() > previousCount || !canSubscribe()).toBe(true),
    { interval: 10 },
  );
  await waitUntilSettled();
}

async function navigate(name, params) {
  await act(async () => navigationRef.navigate(name, params));
  await waitUntilSettled();
}

/**
 * Renders the whole app against an API stub, signed in unless `isSignedIn` is false.
 *
 * @param route `{ name, params }` of the screen to open.
 * @param deviceOptions See prepareDevice.
 */
export async function renderApp({ route, ...deviceOptions } = {}) {
  const device = await prepareDevice(deviceOptions);
  await startApp(device);
  if (route) await navigate(route.name, route.params);

  return {
    ...device,
    navigate,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),

    /** Starts the app again with only what it stored on the device. */
    async restart() {
      await screen.unmountAsync();
      await startApp(device);
    },
  };
}
