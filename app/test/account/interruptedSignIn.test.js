import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { apiClient } from '../../src/services/apiClient';
import { navigationRef } from '../../src/services/navigationRef';
import { loadPendingSignIn, savePendingSignIn } from '../../src/services/pendingSignIn';
import { expectText } from '../support/assertions';
import { buildProfile } from '../support/builders';
import { enterText, enterVerificationCode, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  createErrorReply,
  createReply,
  HTML_PAGE_REPLY,
  PENDING_REPLY,
} from '../support/startApiStub';

const EMAIL = 'mira@example.com';
const CODE_ROUTE = 'POST /auth/codes';
const SESSION_ROUTE = 'POST /auth/sessions';
const UNCONFIRMED_TEXT = /We couldn’t confirm that the email/;
const DEFAULT_TIMEOUT_MS = apiClient.defaults.timeout;

afterEach(() => {
  apiClient.defaults.timeout = DEFAULT_TIMEOUT_MS;
});

function renderSignedOut(routeName, routes) {
  const route = { name: routeName, params: { email: EMAIL } };
  return renderApp({ isSignedIn: false, route, routes });
}

function submitEmail() {
  fireEvent.changeText(screen.getByLabelText('Email'), EMAIL);
  return pressButton('Send code');
}

describe('an email that is not confirmed', () => {
  test('opens the code field after a timeout, without claiming that it was sent', async () => {
    await renderSignedOut('SignIn', { [CODE_ROUTE]: PENDING_REPLY });
    apiClient.defaults.timeout = 50;

    await submitEmail();

    await expectText(UNCONFIRMED_TEXT);
  });

  test('offers the code field after a lost response', async () => {
    await renderSignedOut('SignIn', { [CODE_ROUTE]: HTML_PAGE_REPLY });
    await submitEmail();

    await pressButton('The email arrived? Enter the code');

    await expectText(UNCONFIRMED_TEXT);
  });

  test('offers no code field when the email failed', async () => {
    await renderSignedOut('SignIn', { [CODE_ROUTE]: createErrorReply(503, 'mail_unavailable') });

    await submitEmail();

    await screen.findByRole('alert');
    expect(screen.queryByText(/Enter the/)).toBeNull();
  });
});

describe('a restart during sign-in', () => {
  test('repeats a sign-in whose response was lost with the same retryToken', async () => {
    const { api, restart } = await renderSignedOut('VerifyCode', {
      [SESSION_ROUTE]: HTML_PAGE_REPLY,
    });
    await enterVerificationCode('123456');
    await screen.findByRole('button', { name: 'Retry' });

    await restart();
    await enterVerificationCode('123456');

    await screen.findByRole('button', { name: 'Retry' });
    const [firstRequest, secondRequest] = api.getRequests(SESSION_ROUTE);
    expect(firstRequest.body.retryToken).toEqual(expect.any(String));
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  test('does not resume a sign-in that the user left', async () => {
    await renderSignedOut('VerifyCode');

    await act(async () => navigationRef.goBack());

    expect(await loadPendingSignIn()).toBeNull();
  });

  test('does not resume a sign-in whose code has expired', async () => {
    await savePendingSignIn({ email: EMAIL, requestedAt: Date.now() - 10 * 60_000 });

    expect(await loadPendingSignIn()).toBeNull();
  });

  test('says on Welcome that an invite is pending', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('https://hanjip.example/join/K7QM2XPD');

    await renderSignedOut('Welcome');

    await expectText(/^You have an invite/);
  });

  test('opens the invite link after the first sign-in', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('https://hanjip.example/join/K7QM2XPD?lang=ko');
    const { restart } = await renderSignedOut('VerifyCode', {
      [SESSION_ROUTE]: createReply(201, { token: 'token', profile: null }),
      'PUT /profile': ({ body }) => buildProfile(body),
      'POST /invites/preview': createErrorReply(404, 'invite_not_found'),
    });

    await restart();
    await enterVerificationCode('123456');
    await enterText('Your name', 'Mira');
    await pressButton('Get started');

    await waitFor(() => expect(screen.getByDisplayValue('K7QM2XPD')).toBeOnTheScreen());
  });
});
