import * as Notifications from 'expo-notifications';

import { push } from '../../src/services/device/push';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('reports the permission %j as %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await push.getPermission()).toBe(expectedPermission);
});

test('returns the native token in the shape of the request', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'fcm-token' });

  expect(await push.getDeviceToken()).toEqual({ platform: 'android', token: 'fcm-token' });
});

test('reports the push that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({ actionIdentifier: 'default' });

  push.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('clears the push that launched the app for the next subscriber', () => {
  Notifications.clearLastNotificationResponse.mockClear();
  Notifications.getLastNotificationResponse.mockReturnValue({ actionIdentifier: 'default' });

  push.subscribeToTaps(jest.fn());

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a push that is tapped while the app runs', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  push.subscribeToTaps(listener);
  expect(listener).not.toHaveBeenCalled();

  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse({ actionIdentifier: 'default' });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('unregister resolves when Android cannot reach FCM', async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValue(
    new Error('SERVICE_NOT_AVAILABLE'),
  );

  await expect(push.unregister()).resolves.toBeUndefined();
});
