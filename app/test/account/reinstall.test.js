import AsyncStorage from '@react-native-async-storage/async-storage';

import { restoreSession, startSession, unloadSession } from '../../src/services/session';
import { useSessionStore } from '../../src/stores/sessionStore';
import { buildProfile } from '../support/builders';
import { addCleanup } from '../support/cleanups';
import { prepareDevice } from '../support/prepareDevice';
import { waitForRequest } from '../support/requests';
import { createReply } from '../support/startApiStub';

const REVOKE_ROUTE = 'DELETE /auth/sessions/current';

/** Returns a phone whose keychain has `storedSession`, as 1.0.0 left it. `launch` returns the token. */
async function prepareIphone(storedSession) {
  const { api, adapters } = await prepareDevice({
    isSignedIn: false,
    routes: { [REVOKE_ROUTE]: createReply(204) },
    adapters: { secureStorage: { survivesUninstall: true } },
  });
  addCleanup(unloadSession);
  if (storedSession) {
    await adapters.secureStorage.setItem('hanjip.session', JSON.stringify(storedSession));
  }

  async function launch() {
    unloadSession();
    await restoreSession(adapters);
    return useSessionStore.getState().token;
  }

  async function reinstall() {
    unloadSession();
    await AsyncStorage.clear();
    return launch();
  }

  return { api, launch, reinstall };
}

async function signInOnIphone(profile = buildProfile()) {
  const phone = await prepareIphone();
  await phone.launch();
  await startSession({ token: 'earlier-token', profile });
  return phone;
}

test('stays signed in after a restart', async () => {
  const phone = await signInOnIphone();

  expect(await phone.launch()).toBe('earlier-token');
});

test('starts signed out after a reinstall, also on the second launch', async () => {
  const phone = await signInOnIphone();

  expect([await phone.reinstall(), await phone.launch()]).toEqual([null, null]);
});

test('revokes the session of the earlier installation', async () => {
  const phone = await signInOnIphone();

  await phone.reinstall();

  const { headers } = await waitForRequest(phone.api, REVOKE_ROUTE);
  expect(headers.authorization).toBe('Bearer earlier-token');
});

test('starts signed out after a reinstall that interrupted the sign-up', async () => {
  const phone = await signInOnIphone(null);

  expect(await phone.reinstall()).toBeNull();
});

test('keeps a sign-in that follows a reinstall', async () => {
  const phone = await signInOnIphone();
  await phone.reinstall();
  await startSession({ token: 'later-token', profile: buildProfile() });

  expect(await phone.launch()).toBe('later-token');
});

test.each([
  ['hanjip.language', 'en'],
  ['hanjip.queryCache.000', JSON.stringify({ buster: '1:profile-id', timestamp: 0 })],
])('stays signed in after an update from 1.0.0 that stored only %s', async (key, value) => {
  const phone = await prepareIphone({ token: 'released-token', profile: buildProfile() });
  await AsyncStorage.setItem(key, value);

  expect(await phone.launch()).toBe('released-token');
});

test('stays signed in after an update from 1.0.0 before the profile, when it stored nothing', async () => {
  const phone = await prepareIphone({ token: 'released-token', profile: null });

  expect(await phone.launch()).toBe('released-token');
});

test('starts signed out when 1.0.0 was uninstalled before this version', async () => {
  const phone = await prepareIphone({ token: 'released-token', profile: buildProfile() });

  expect(await phone.launch()).toBeNull();
});
