import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

/** Returns the Expo config after its plugins have run, with the native files that they generate. */
async function introspectConfig() {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: path.join(__dirname, '../..'), env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
  return JSON.parse(stdout);
}

test('declares the scene manifest that an Xcode 27 build needs to launch', async () => {
  const { ios } = await introspectConfig();

  expect(ios.infoPlist).toHaveProperty(
    'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication',
  );
});
