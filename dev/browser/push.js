const PERMISSION_STORAGE_KEY = 'preview.pushPermission';

/**
 * A browser has no native push, so the permission is 'unavailable' and the app never asks for it.
 * To preview the prompt, set the localStorage item above to 'requestable' or 'blocked'.
 */
export const push = {
  getPermission: async () => window.localStorage.getItem(PERMISSION_STORAGE_KEY) ?? 'unavailable',
  async requestPermission() {
    window.localStorage.setItem(PERMISSION_STORAGE_KEY, 'granted');
    return 'granted';
  },
  configureChannel: async () => {},
  getDeviceToken: async () => ({ platform: 'android', token: 'browser-preview' }),
  unregister: async () => {},
  subscribeToTaps: () => () => {},
};
