import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { navigationRef } from '../../src/services/navigationRef';
import { prepareDevice } from './prepareDevice';

async function startApp(adapters) {
  await renderAsync(<App adapters={adapters} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

function navigate(name, params) {
  return act(async () => navigationRef.navigate(name, params));
}

/**
 * Renders the whole app against an API stub, signed in unless `isSignedIn` is false.
 *
 * @param route `{ name, params }` of the screen to open.
 * @param deviceOptions See prepareDevice.
 */
export async function renderApp({ route, ...deviceOptions } = {}) {
  const device = await prepareDevice(deviceOptions);
  await startApp(device.adapters);
  if (route) await navigate(route.name, route.params);

  return {
    ...device,
    navigate,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),

    /** Starts the app again with only what it stored on the device. */
    async restart() {
      await screen.unmountAsync();
      await startApp(device.adapters);
    },
  };
}
