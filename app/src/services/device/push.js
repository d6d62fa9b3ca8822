import * as Notifications from 'expo-notifications';

// app.json names the same channel as the default for incoming messages.
const ANDROID_CHANNEL_ID = 'default';

// Without a handler, a push that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 reports the status 'denied' before the first request too, so status is not used. */
function toPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

/** A push that Android's system tray displayed keeps only the `data` of its FCM message. */
function getPushText(response) {
  const { title, body, data } = response.notification.request.content;
  return { title, body: body ?? data?.message };
}

export const push = {
  /** Resolves with 'granted', 'requestable', or 'blocked' (only system settings can change it). */
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),

  /** Creates or renames the Android channel. It does nothing on iOS. */
  async configureChannel(name) {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  /** Resolves with the APNs or FCM token. No hosted push service is involved. */
  async getDeviceToken() {
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { platform: type, token: data };
  },

  /**
   * Stops pushes to this installation. iOS does so locally. Android deletes its FCM token, which
   * fails offline or without Firebase; revoking the session covers that, so this never rejects.
   */
  async unregister() {
    await Promise.allSettled([Notifications.unregisterForNotificationsAsync()]);
  },

  /** Calls `listener({ title, body })` for each tapped push, also the one that launched the app. */
  subscribeToTaps(listener) {
    function handleTap(response) {
      Notifications.clearLastNotificationResponse();
      listener(getPushText(response));
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleTap(launchResponse);
    return () => subscription.remove();
  },
};
