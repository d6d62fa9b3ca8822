import { screen, waitFor } from '@testing-library/react-native';

import { expectText } from '../support/assertions';
import { buildSpace, createSpaceRoutes } from '../support/builders';
import { pressButton } from '../support/interactions';
import { landlord, minjun, sita } from '../support/members';
import { renderApp } from '../support/renderApp';
import { createErrorReply } from '../support/startApiStub';

const SPACE_ROUTE = 'GET /spaces/:spaceId';

const space = buildSpace({ member: sita });

function openScreen(name, routes, params) {
  return renderApp({
    route: { name, params: { spaceId: space.id, ...params } },
    routes: { ...createSpaceRoutes({ space, members: [landlord, sita, minjun] }), ...routes },
  });
}

test('a space that fails to load has Back', async () => {
  const { getCurrentRoute } = await openScreen('Space', {
    [SPACE_ROUTE]: createErrorReply(500, 'internal_error'),
  });
  await screen.findByRole('button', { name: 'Retry' });

  await pressButton('Back');

  expect(getCurrentRoute().name).toBe('Home');
});

test('a removed member returns to Home with an explanation', async () => {
  const { api, getCurrentRoute } = await openScreen('Members');
  await screen.findByText('Minjun');

  api.setRoutes({ [SPACE_ROUTE]: createErrorReply(404, 'space_not_found') });
  await api.emitEvent({ type: 'membership.changed', spaceId: space.id });

  await expectText('You’re no longer a member of Mapo House.');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
});

test('a record that the account may not read offers Go back instead of Retry', async () => {
  await openScreen(
    'MaintenanceDetail',
    { 'GET /spaces/:spaceId/maintenance-requests/:requestId': createErrorReply(403, 'forbidden') },
    { requestId: 'request-id' },
  );

  await waitFor(() => expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen());
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});
