import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildList, buildSpace } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { createReply } from '../support/startApiStub';

const TOKEN_ROUTE = 'PUT /device-tokens';
const PROMPT_TITLE = 'Never miss a due date';

function renderWithPermission(permission, { spaces = [buildSpace()], route, push } = {}) {
  return renderApp({
    route,
    adapters: { push: { getPermission: async () => permission, ...push } },
    routes: {
      'GET /spaces': buildList(spaces),
      'GET /notifications': buildList([]),
      [TOKEN_ROUTE]: createReply(204),
    },
  });
}

async function waitForTokenRequest(api) {
  await waitFor(() => expect(api.getRequests(TOKEN_ROUTE)).not.toHaveLength(0));
  return api.getRequests(TOKEN_ROUTE)[0];
}

/** Opens the inbox, whose banner shows that the permission has been read, and goes back to Home. */
async function visitInbox(navigate) {
  await navigate('Inbox');
  await screen.findByText('Notifications are off');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await screen.findByRole('button', { name: 'Notifications' });
}

test('registers the token of a device that allows pushes', async () => {
  const { api, adapters } = await renderWithPermission('granted');

  const { body } = await waitForTokenRequest(api);

  expect(body).toEqual({ platform: 'ios', token: 'device-token' });
  expect(adapters.push.configureChannel).toHaveBeenCalledWith('Rent, bills and announcements');
});

test('explains the permission before the system asks for it', async () => {
  const { api, adapters } = await renderWithPermission('requestable');
  await screen.findByText(PROMPT_TITLE);
  expect(adapters.push.requestPermission).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Turn on notifications' }));

  await waitForTokenRequest(api);
  expect(adapters.push.requestPermission).toHaveBeenCalledTimes(1);
});

test('does not ask a user who has no property or group', async () => {
  const { navigate } = await renderWithPermission('requestable', { spaces: [] });

  await visitInbox(navigate);

  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
});

test('does not ask again after "Not now" and a restart', async () => {
  const { navigate, restart } = await renderWithPermission('requestable');
  fireEvent.press(await screen.findByRole('button', { name: 'Not now' }));

  await restart();
  await visitInbox(navigate);

  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
});

test('the inbox links to system settings when pushes are blocked', async () => {
  await renderWithPermission('blocked', { route: { name: 'Inbox' } });

  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a push that launched the app opens the inbox', async () => {
  function subscribeToTaps(listener) {
    listener();
    return () => {};
  }

  await renderWithPermission('unavailable', { push: { subscribeToTaps } });

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});
