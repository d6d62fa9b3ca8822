import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { WebSocket } from 'ws';

import { photos } from '../../src/services/device/photos';
import { push } from '../../src/services/device/push';
import { addExpense, CREATE_ROUTE, openExpensesTab } from '../expenses/expenseFixtures';
import { expectText } from '../support/assertions';
import { buildProperty } from '../support/buildProperty';
import { addCleanup } from '../support/cleanups';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { waitForRequest } from '../support/requests';
import { createErrorReply } from '../support/startApiStub';

// The JavaScript of Linking, NetInfo, expo-image-picker and expo-notifications is real here. Only
// the native modules below them are replaced, with the values that their Swift, Objective-C and
// Kotlin sources return.

jest.unmock('react-native/Libraries/Linking/Linking');
jest.mock('react-native/Libraries/Linking/NativeIntentAndroid', () => mockLinkingModule());
jest.mock('react-native/Libraries/Linking/NativeLinkingManager', () => mockLinkingModule());
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});
// jest-expo reports Expo Go, and lacks these Android modules.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));

function mockLinkingModule() {
  const linkingModule = {
    getInitialURL: jest.fn(),
    openSettings: jest.fn(async () => {}),
    addListener() {},
    removeListeners() {},
  };
  return { __esModule: true, default: linkingModule };
}

const nativeLinking = Platform.select({
  ios: require('react-native/Libraries/Linking/NativeLinkingManager'),
  android: require('react-native/Libraries/Linking/NativeIntentAndroid'),
}).default;
const nativeImagePicker = require('expo-image-picker/src/ExponentImagePicker').default;
const nativePushPermissions =
  require('expo-notifications/build/NotificationPermissionsModule').default;

const INVITE_CODE = 'K7QM2XPD';
const INVITE_LINKS = [`hanjip://join/${INVITE_CODE}`, `https://hanjip.example/join/${INVITE_CODE}`];
const INVITE_ROUTES = { 'POST /invites/preview': createErrorReply(404, 'invite_not_found') };
const OFFLINE_TEXT = 'You’re offline';
const DENIED_PERMISSION = {
  status: 'denied',
  granted: false,
  canAskAgain: false,
  expires: 'never',
};

/** Only Android reports whether the network reaches the internet. */
function buildNetworkState(type, isInternetReachable = type !== 'none') {
  const state = { type, isConnected: type !== 'none', details: {} };
  return Platform.OS === 'android' ? { ...state, isInternetReachable } : state;
}

function emitNativeEvent(name, payload) {
  return act(async () => DeviceEventEmitter.emit(name, payload));
}

function changeNetwork(...stateArguments) {
  return emitNativeEvent('netInfo.networkStatusDidChange', buildNetworkState(...stateArguments));
}

function startApp(options) {
  return renderApp({ hasNativeNetInfo: true, ...options });
}

beforeEach(() => {
  nativeLinking.getInitialURL.mockResolvedValue(null);
  nativeLinking.openSettings.mockClear();
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(buildNetworkState('wifi'));
});

describe.each(INVITE_LINKS)('the link %s', (url) => {
  test('opens Join on a cold start', async () => {
    nativeLinking.getInitialURL.mockResolvedValue(url);

    await startApp({ routes: INVITE_ROUTES });

    await waitFor(() => expect(screen.getByDisplayValue(INVITE_CODE)).toBeOnTheScreen());
  });

  test('opens Join while the app runs', async () => {
    await startApp({ routes: INVITE_ROUTES });

    await emitNativeEvent('url', { url });

    await waitFor(() => expect(screen.getByDisplayValue(INVITE_CODE)).toBeOnTheScreen());
  });
});

describe('a denied permission', () => {
  async function takePhoto() {
    const { space, routes } = buildProperty('tenant');
    const route = { name: 'MaintenanceForm', params: { spaceId: space.id } };
    await startApp({ route, routes, adapters: { photos: { pickPhotos: photos.pickPhotos } } });
    await pressButton('Take photo');
  }

  test('for the camera leads to the system settings', async () => {
    nativeImagePicker.requestCameraPermissionsAsync.mockResolvedValue(DENIED_PERMISSION);
    await takePhoto();

    await pressButton('Open settings');

    expect(nativeLinking.openSettings).toHaveBeenCalled();
  });

  test("for storage, which Android 9's camera needs, is explained", async () => {
    nativeImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    nativeImagePicker.launchCameraAsync.mockRejectedValue({
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    });

    await takePhoto();

    await expectText(/needs your camera/);
  });

  test('for notifications leads from the inbox to the system settings', async () => {
    nativePushPermissions.getPermissionsAsync.mockResolvedValue(DENIED_PERMISSION);
    const adapters = { push: { getPermission: push.getPermission } };
    await startApp({ route: { name: 'Inbox' }, adapters });

    await pressButton('Open settings');

    expect(nativeLinking.openSettings).toHaveBeenCalled();
  });
});

describe('a change of network', () => {
  test('to none shows the offline banner', async () => {
    await startApp();

    await changeNetwork('none');

    await expectText(OFFLINE_TEXT);
  });

  test('from none to mobile data sends a queued expense', async () => {
    const { api } = await openExpensesTab({ hasNativeNetInfo: true });
    await changeNetwork('none');
    await addExpense({ title: 'Rice' });
    await screen.findByText('Saved on this phone. Not synced yet.');

    await changeNetwork('cellular');

    expect((await waitForRequest(api, CREATE_ROUTE)).body.title).toBe('Rice');
  });

  test('from Wi-Fi to mobile data authenticates a new socket', async () => {
    await startApp();
    const sendSpy = jest.spyOn(WebSocket.prototype, 'send');
    addCleanup(() => sendSpy.mockRestore());

    await changeNetwork('cellular');

    await waitFor(() =>
      expect(sendSpy).toHaveBeenCalledWith(expect.stringContaining('test-token')),
    );
  });

  test('to one without internet stays online, because the server may be local', async () => {
    await startApp();

    await changeNetwork('wifi', false);

    expect(screen.queryByText(OFFLINE_TEXT)).toBeNull();
  });
});
