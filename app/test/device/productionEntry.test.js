import { createDefaultRoutes } from '../support/defaultRoutes';
import './removeUnsupportedIntl';

import { LANGUAGES } from '@hanjip/domain/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';
import Share from 'react-native-share';
import { WebSocket } from 'ws';

import { FONT_ASSETS, NUMERIC_FONT_FAMILIES, TYPEFACES_BY_LANGUAGE } from '../../src/config/fonts';
import { i18n } from '../../src/config/i18n';
import { createDeviceAdapters } from '../../src/services/device/createDeviceAdapters';
import { secureStorage } from '../../src/services/device/secureStorage';
import { sharing } from '../../src/services/device/sharing';
import { getCurrencyName } from '../../src/components/spaces/currencyOptions';
import { buildProfile } from '../support/builders';
import { createErrorReply, startApiStub } from '../support/startApiStub';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hideAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const mockDismissSheets = jest.fn();
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  useBottomSheetModal: () => ({ dismissAll: mockDismissSheets }),
}));

const INVITE_LINK = 'hanjip://join/K7QM2XPD';

const profile = buildProfile();

let api;
let RootComponent;

beforeAll(async () => {
  api = await startApiStub({
    ...createDefaultRoutes(profile),
    'POST /invites/preview': createErrorReply(404, 'invite_not_found'),
  });
  global.WebSocket = WebSocket;
  process.env.EXPO_PUBLIC_API_URL = api.url;
  require('../../index');
  [RootComponent] = registerRootComponent.mock.lastCall;
});

afterAll(() => api.close());

async function startSignedIn() {
  const session = { token: 'stored-token', profile };
  const storedValues = { 'hanjip.session': JSON.stringify(session) };
  // With nothing in AsyncStorage, the session would be from an earlier installation.
  await AsyncStorage.setItem('hanjip.language', profile.language);
  SecureStore.getItemAsync.mockImplementation(async (key) => storedValues[key] ?? null);
  await renderAsync(<RootComponent />);
}

async function openLinkFromHome(url) {
  Linking.addEventListener.mockClear();
  await startSignedIn();
  await screen.findByText('Create property');
  mockDismissSheets.mockClear();
  await act(async () => {
    for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url });
  });
}

describe('the production entry', () => {
  beforeEach(() => {
    SecureStore.getItemAsync.mockResolvedValue(null);
    getLocales.mockReturnValue([{ languageCode: 'en' }]);
  });

  test('hides the splash screen once it can show the first screen', async () => {
    await renderAsync(<RootComponent />);

    await waitFor(() => expect(SplashScreen.hideAsync).toHaveBeenCalled());
  });

  test('sends the token from the secure store to EXPO_PUBLIC_API_URL', async () => {
    await startSignedIn();

    await screen.findByText('Create property');
    expect(api.getRequests('GET /home')[0].headers.authorization).toBe('Bearer stored-token');
  });

  test('starts signed out in the device’s language when the secure store cannot be read', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));
    getLocales.mockReturnValue([{ languageCode: 'ne' }]);

    await renderAsync(<RootComponent />);

    await waitFor(() => expect(screen.getByRole('radio', { name: 'नेपाली' })).toBeChecked());
  });

  test('opens Join for the link that launched the app', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(INVITE_LINK);

    await startSignedIn();

    await waitFor(() => expect(screen.getByDisplayValue('K7QM2XPD')).toBeOnTheScreen());
  });

  test('opens Join for a link that arrives while the app runs', async () => {
    await openLinkFromHome(INVITE_LINK);

    await waitFor(() => expect(screen.getByDisplayValue('K7QM2XPD')).toBeOnTheScreen());
  });

  test('closes the open sheets when a link arrives', async () => {
    await openLinkFromHome(INVITE_LINK);

    await waitFor(() => expect(mockDismissSheets).toHaveBeenCalled());
  });
});

describe.each(LANGUAGES)('with only the Intl members of Hermes, %s', (language) => {
  test('has plurals and numbers', () => {
    const expectedCount = new Intl.NumberFormat(language).format(12);

    expect(i18n.t('space.memberCount', { count: 12, lng: language })).toContain(expectedCount);
  });

  test('has currency names', () => {
    expect(getCurrencyName('KRW', language)).not.toBe('KRW');
  });
});

describe('createDeviceAdapters', () => {
  test.each([undefined, 'api.hanjip.example'])('refuses the apiUrl %s', (apiUrl) => {
    expect(() => createDeviceAdapters({ apiUrl })).toThrow('EXPO_PUBLIC_API_URL');
  });

  test('removes a trailing slash from apiUrl', () => {
    const adapters = createDeviceAdapters({ apiUrl: 'https://api.hanjip.example/' });

    expect(adapters.apiUrl).toBe('https://api.hanjip.example');
  });
});

describe('secureStorage', () => {
  test('stores a value with device-only accessibility', async () => {
    await secureStorage.setItem('key', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test('deletes a removed value from the secure store', async () => {
    await secureStorage.removeItem('key');

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('key', expect.anything());
  });
});

test('sharing does not treat a dismissed share sheet as a failure', async () => {
  await sharing.shareText('Join my house');

  expect(Share.open).toHaveBeenCalledWith({ message: 'Join my house', failOnCancel: false });
});

test('loads exactly the fonts that are in use', () => {
  const expectedFamilies = new Set([
    'MaterialDesignIcons',
    ...Object.values(NUMERIC_FONT_FAMILIES),
    ...Object.values(TYPEFACES_BY_LANGUAGE).flatMap(({ families }) => Object.values(families)),
  ]);

  expect(new Set(Object.keys(FONT_ASSETS))).toEqual(expectedFamilies);
});
