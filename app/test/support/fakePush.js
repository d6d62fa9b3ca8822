/** The push adapter of a device that cannot receive pushes, until a test overrides getPermission. */
export function createFakePush() {
  return {
    getPermission: async () => 'unavailable',
    requestPermission: jest.fn(async () => 'granted'),
    configureChannel: jest.fn(async () => {}),
    getDeviceToken: async () => ({ platform: 'ios', token: 'device-token' }),
    unregister: jest.fn(async () => {}),
    subscribeToTaps: () => () => {},
  };
}
