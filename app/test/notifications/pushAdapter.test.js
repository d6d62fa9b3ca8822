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

const PUSH_TEXT = { title: 'Rent is due on Jan 25', body: 'Your rent is ₩450,000.' };

function buildResponse(content = PUSH_TEXT) {
  return { actionIdentifier: 'default', notification: { request: { content } } };
}

test('shows a push with its sound while the app is open, without which Android has no banner', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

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
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse());

  push.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[PUSH_TEXT]]);
});

test("reads the text of a push from Android's system tray out of its data", () => {
  const listener = jest.fn();
  const { title, body } = PUSH_TEXT;
  Notifications.getLastNotificationResponse.mockReturnValue(
    buildResponse({ title, data: { title, message: body } }),
  );

  push.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[PUSH_TEXT]]);
});

test('clears the push that launched the app for the next subscriber', () => {
  Notifications.clearLastNotificationResponse.mockClear();
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse());

  push.subscribeToTaps(jest.fn());

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a push that is tapped while the app runs', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  push.subscribeToTaps(listener);
  expect(listener).not.toHaveBeenCalled();

  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(buildResponse());

  expect(listener.mock.calls).toEqual([[PUSH_TEXT]]);
});

test('unregister resolves when Android cannot reach FCM', async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValue(
    new Error('SERVICE_NOT_AVAILABLE'),
  );

  await expect(push.unregister()).resolves.toBeUndefined();
});
