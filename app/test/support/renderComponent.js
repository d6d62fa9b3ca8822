import { renderAsync } from '@testing-library/react-native';

import { AppProviders } from '../../src/navigation/AppProviders';
import { watchDeviceState } from '../../src/services/deviceState';
import { restoreSession, unloadSession } from '../../src/services/session';
import { addCleanup } from './cleanups';
import { prepareDevice } from './prepareDevice';
import { waitUntilSettled } from './settling';

/**
 * Renders one element inside the app's providers, without a navigator or the realtime socket.
 *
 * @param deviceOptions See prepareDevice.
 */
export async function renderComponent(element, deviceOptions = {}) {
  const device = await prepareDevice(deviceOptions);
  addCleanup(watchDeviceState());
  await restoreSession(device.adapters);
  addCleanup(unloadSession);

  function Providers({ children }) {
    return <AppProviders adapters={device.adapters}>{children}</AppProviders>;
  }
  await renderAsync(element, { wrapper: Providers });
  await waitUntilSettled();
  return device;
}
