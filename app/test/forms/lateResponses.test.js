import { fireEvent, screen } from '@testing-library/react-native';

import { expectText } from '../support/assertions';
import { buildProperty } from '../support/buildProperty';
import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { waitForRequest } from '../support/requests';
import { createErrorReply } from '../support/startApiStub';

const ANNOUNCEMENT_ROUTE = 'POST /spaces/:spaceId/announcements';

/** Opens the screen `name`. Requests to `route` stay pending until `sendReply` is called. */
async function renderWithPendingRoute(name, route) {
  const { space, routes } = buildProperty('landlord');
  let sendReply;
  const pendingReply = new Promise((resolve) => {
    sendReply = resolve;
  });
  const app = await renderApp({
    route: { name, params: { spaceId: space.id } },
    routes: {
      ...routes,
      [route]: pendingReply,
    },
  });
  return { ...app, sendReply };
}

async function postAnnouncement() {
  const app = await renderWithPendingRoute('AnnouncementForm', ANNOUNCEMENT_ROUTE);
  await enterText('Announcement', 'No water on Friday');
  await pressButton('Post announcement');
  await waitForRequest(app.api, ANNOUNCEMENT_ROUTE);
  return app;
}

test('the response to a closed form leaves the focused screen open', async () => {
  const { navigate, getCurrentRoute, sendReply } = await postAnnouncement();
  await pressButton('Close');
  await navigate('Settings');

  sendReply({});

  await screen.findByText('Announcement posted');
  expect(getCurrentRoute().name).toBe('Settings');
});

test('the response to a form below another screen closes only the form', async () => {
  const { navigate, getCurrentRoute, sendReply } = await postAnnouncement();
  await navigate('Settings');

  sendReply({});

  await screen.findByText('Announcement posted');
  expect(getCurrentRoute().name).toBe('Settings');
  await pressButton('Back');
  expect(getCurrentRoute().name).toBe('Home');
});

test('the response to a closed form does not replace the focused screen', async () => {
  const route = 'POST /spaces/:spaceId/maintenance-requests';
  const app = await renderWithPendingRoute('MaintenanceForm', route);
  await enterText('What needs fixing?', 'Leaking tap');
  await enterText('Details', 'It drips all night');
  await pressButton('Send request');
  await pressButton('Close');

  app.sendReply({});

  await screen.findByText('Request sent');
  expect(app.getCurrentRoute().name).toBe('Home');
});

test('a refusal that a closed form would have displayed becomes a toast', async () => {
  const { sendReply } = await postAnnouncement();
  await pressButton('Close');
  await screen.findByRole('button', { name: /^Notifications/ });

  sendReply(createErrorReply(409, 'id_reused', { stored: { body: 'No water' }, isEdited: true }));

  await expectText(/latest changes weren’t saved/);
});

test('a refusal becomes a toast while its form is mounted but not focused', async () => {
  const { navigate, sendReply } = await postAnnouncement();
  await navigate('Settings');

  sendReply(createErrorReply(409, 'id_reused', { stored: { body: 'No water' }, isEdited: true }));

  await expectText(/^This was already saved with different/);
});

test('the response to a closed sheet leaves a reopened sheet open', async () => {
  const { sendReply } = await renderWithPendingRoute('Members', 'POST /spaces/:spaceId/guests');
  await pressButton('Add guest');
  await enterText('Guest’s name', 'Hana');
  await pressButton('Add');
  fireEvent(screen.getByLabelText('Guest’s name'), 'accessibilityEscape');
  await pressButton('Add guest');
  await enterText('Guest’s name', 'Bora');

  sendReply({});

  await screen.findByText(/Hana/);
  expect(screen.getByLabelText('Guest’s name')).toHaveDisplayValue('Bora');
});
