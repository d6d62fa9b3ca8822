import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { i18n } from '../../src/config/i18n';
import { buildProfile } from '../support/builders';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createErrorReply, createReply } from '../support/startApiStub';

const EMAIL = 'mira@example.com';
const CODE_ROUTE = 'POST /auth/codes';
const SESSION_ROUTE = 'POST /auth/sessions';

function renderSignIn(codeReply = createReply(202)) {
  const routes = { [CODE_ROUTE]: codeReply };
  return renderApp({ isSignedIn: false, route: { name: 'SignIn' }, routes });
}

function renderVerifyCode(routes) {
  const route = { name: 'VerifyCode', params: { email: EMAIL } };
  return renderApp({ isSignedIn: false, route, routes });
}

function submitEmail(email) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  return pressButton('Send code');
}

function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
}

describe('Welcome', () => {
  test('keeps the chosen language after a restart', async () => {
    const { restart } = await renderApp({ isSignedIn: false });

    await pressControl('radio', '한국어');
    await restart();

    expect(screen.getByRole('radio', { name: '한국어' })).toBeChecked();
  });

  async function renderWelcome() {
    const profile = buildProfile({ language: 'ne' });
    const routes = {
      [SESSION_ROUTE]: createReply(201, { token: 'token', profile }),
      'PATCH /profile': ({ body }) => ({ ...profile, ...body }),
    };
    return renderApp({ isSignedIn: false, routes });
  }

  async function signIn({ navigate, getCurrentRoute }) {
    await navigate('VerifyCode', { email: EMAIL });
    fireEvent.changeText(screen.getByLabelText(i18n.t('verifyCode.code')), '123456');
    await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
  }

  test('keeps a picked language and saves it to an existing profile', async () => {
    const app = await renderWelcome();
    await pressControl('radio', '한국어');

    await signIn(app);

    expect(i18n.language).toBe('ko');
    await waitFor(() =>
      expect(app.api.getRequests('PATCH /profile')).toMatchObject([{ body: { language: 'ko' } }]),
    );
  });

  test("uses the profile's language when none was picked", async () => {
    const app = await renderWelcome();

    await signIn(app);

    expect(i18n.language).toBe('ne');
    expect(app.api.getRequests('PATCH /profile')).toEqual([]);
  });
});

describe('SignIn', () => {
  test('requests a code for the normalized email', async () => {
    const { api } = await renderSignIn();

    await submitEmail(' Mira@Example.com ');

    await screen.findByText('Check your email');
    expect(api.getRequests(CODE_ROUTE)[0].body).toEqual({ email: EMAIL, language: 'en' });
  });

  test('shows a field error for a malformed email', async () => {
    await renderSignIn();

    await submitEmail('mira@');

    await waitFor(() =>
      expect(screen.getByRole('alert')).toHaveTextContent(/like name@example.com/),
    );
  });

  test('shows an alert and keeps the email when the code cannot be sent', async () => {
    await renderSignIn(createErrorReply(503, 'mail_unavailable'));

    await submitEmail(EMAIL);

    await screen.findByRole('alert');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

describe('VerifyCode', () => {
  const sessionReply = createReply(201, { token: 'token', profile: buildProfile() });
  const invalidCodeReply = createErrorReply(401, 'invalid_verification_code');

  test('signs in when the sixth digit is entered', async () => {
    const { getCurrentRoute } = await renderVerifyCode({ [SESSION_ROUTE]: sessionReply });

    enterCode('123456');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
  });

  test('does not spend a second attempt on an unchanged code', async () => {
    const { api } = await renderVerifyCode({ [SESSION_ROUTE]: invalidCodeReply });
    enterCode('123456');
    await screen.findByRole('alert');

    enterCode('123456123456');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(api.getRequests(SESSION_ROUTE)).toHaveLength(1);
  });

  test('retries the same code after the server was unreachable', async () => {
    const { api, getCurrentRoute } = await renderVerifyCode({ [SESSION_ROUTE]: sessionReply });
    api.setReachable(false);
    enterCode('123456');
    await screen.findByText(/We can’t reach Hanjip/);

    api.setReachable(true);
    await pressButton('Retry');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
  });

  test('disables resending right after a code was sent', async () => {
    await renderVerifyCode();

    expect(screen.getByRole('button', { name: /Send a new code in/ })).toBeDisabled();
  });

  test('clears a refused code when a new one is sent', async () => {
    await renderVerifyCode({ [SESSION_ROUTE]: invalidCodeReply, [CODE_ROUTE]: createReply(202) });
    enterCode('123456');
    await screen.findByRole('alert');

    await pressButton('Send a new code');

    await waitFor(() => expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(''));
  });
});

describe('CreateProfile', () => {
  test('saves the name and language of a first sign-in', async () => {
    const { api, getCurrentRoute } = await renderApp({
      profile: null,
      routes: { 'PUT /profile': ({ body }) => buildProfile(body) },
    });

    fireEvent.changeText(screen.getByLabelText('Your name'), ' Mira ');
    await pressButton('Get started');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
    expect(api.getRequests('PUT /profile')[0].body).toEqual({
      displayName: 'Mira',
      language: 'en',
    });
  });
});
