import { screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '../../src/stores/sessionStore';
import { expectText } from '../support/assertions';
import { buildProfile } from '../support/builders';
import { enterText, enterVerificationCode, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createErrorReply, createReply, HTML_PAGE_REPLY } from '../support/startApiStub';

const NEW_EMAIL = 'new@example.com';

const profile = buildProfile();

async function requestCode(routes, email = NEW_EMAIL) {
  const app = await renderApp({
    profile,
    route: { name: 'ChangeEmail' },
    routes: { 'POST /profile/email-codes': createReply(202), ...routes },
  });
  await enterText('New email', email);
  await pressButton('Send code');
  return app;
}

test('refuses the current email beside the field', async () => {
  await requestCode({}, profile.email);

  await expectText('That’s already your email.');
});

test('stays signed in after a wrong code', async () => {
  await requestCode({ 'PUT /profile/email': createErrorReply(400, 'invalid_email_change_code') });

  await enterVerificationCode('482916');

  await expectText(/That code is wrong/);
  expect(useSessionStore.getState().token).toBe('test-token');
});

test('offers another email when the address has an account', async () => {
  await requestCode({ 'PUT /profile/email': createErrorReply(409, 'email_taken') });
  await enterVerificationCode('482916');

  await pressButton('Use another email');

  await waitFor(() => expect(screen.getByLabelText('New email')).toHaveDisplayValue(NEW_EMAIL));
});

test('returns to the code after a restart', async () => {
  const app = await requestCode();
  await screen.findByLabelText('6-digit code');

  await app.restart();
  await app.navigate('ChangeEmail');

  await waitFor(() => expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen());
});

test('finishes once a refetch shows a change whose response was lost', async () => {
  let currentProfile = profile;
  const app = await requestCode({
    'GET /profile': () => currentProfile,
    'PUT /profile/email'() {
      currentProfile = { ...profile, email: NEW_EMAIL };
      return HTML_PAGE_REPLY;
    },
  });

  await enterVerificationCode('482916');

  await waitFor(() => expect(app.getCurrentRoute().name).toBe('Home'));
  expect(useSessionStore.getState().profile.email).toBe(NEW_EMAIL);
});
