import { act, screen, waitFor } from '@testing-library/react-native';

import { startSession } from '../../src/services/session';
import { useSessionStore } from '../../src/stores/sessionStore';
import { buildList, buildProfile } from '../support/builders';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createErrorReply, createReply, HTML_PAGE_REPLY } from '../support/startApiStub';

const REVOKE_ROUTE = 'DELETE /auth/sessions/current';

function findWelcomeScreen() {
  return screen.findByRole('button', { name: 'Sign in with email' });
}

async function signOutOffline(reply = createReply(204)) {
  const app = await renderApp({ route: { name: 'Settings' }, routes: { [REVOKE_ROUTE]: reply } });
  await app.setOnline(false);
  await pressButton('Sign out');
  await findWelcomeScreen();
  return app;
}

async function expireSession() {
  const routes = { 'GET /profile': createErrorReply(401, 'unauthenticated') };
  const app = await renderApp({ routes });
  await findWelcomeScreen();
  return app;
}

async function deleteAccount() {
  const app = await renderApp({
    route: { name: 'DeleteAccount' },
    routes: {
      'GET /profile/deletion-blockers': {
        ...buildList([]),
        retainedTenancies: [],
        deletedSpaces: [],
      },
      'DELETE /profile': createReply(204),
    },
  });
  await pressButton('Delete my account');
  await pressButton('Delete for good');
  await findWelcomeScreen();
  return app;
}

function waitForRevocation(api) {
  return waitFor(() =>
    expect(api.getRequests(REVOKE_ROUTE)[0]?.headers.authorization).toBe('Bearer test-token'),
  );
}

function waitForEmptyQueue({ secureStorage }) {
  return waitFor(async () =>
    expect(await secureStorage.getItem('hanjip.unrevokedTokens')).toBe('[]'),
  );
}

describe.each([
  ['signing out offline', () => signOutOffline()],
  ['an expired session', expireSession],
  ['deleting the account', deleteAccount],
])('%s', (_description, endSession) => {
  test('unregisters from push', async () => {
    const { adapters } = await endSession();

    expect(adapters.push.unregister).toHaveBeenCalled();
  });

  test('deletes picked and exported files', async () => {
    const { adapters } = await endSession();

    expect(adapters.cacheDirectory.deleteUserFiles).toHaveBeenCalled();
  });
});

describe('a session that was signed out offline', () => {
  test('is revoked when the network returns', async () => {
    const { api, setOnline } = await signOutOffline();

    await setOnline(true);

    await waitForRevocation(api);
  });

  test('is revoked after a restart', async () => {
    const { api, setOnline, restart } = await signOutOffline();
    await restart();

    await setOnline(true);

    await waitForRevocation(api);
  });

  test('is revoked with its own token after another account signed in', async () => {
    const { api, setOnline } = await signOutOffline();
    await act(() => startSession({ token: 'other-token', profile: buildProfile() }));

    await setOnline(true);

    await waitForRevocation(api);
  });

  test('does not end the next session when the server responds with 401', async () => {
    const { adapters, setOnline } = await signOutOffline(createErrorReply(401, 'unauthenticated'));
    await act(() => startSession({ token: 'other-token', profile: buildProfile() }));

    await setOnline(true);

    await waitForEmptyQueue(adapters);
    expect(useSessionStore.getState().token).toBe('other-token');
  });

  test('is retried after a proxy answered with a page', async () => {
    const { api, setOnline } = await signOutOffline(HTML_PAGE_REPLY);

    await setOnline(true);

    await waitFor(() => expect(api.getRequests(REVOKE_ROUTE).length).toBeGreaterThan(1));
  });
});
