import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { i18n } from '../../src/config/i18n';
import { expectText } from '../support/assertions';
import { buildList, buildProfile } from '../support/builders';
import { PENDING_SPACE_ROUTES } from '../support/defaultRoutes';
import { pressButton, pressControl } from '../support/interactions';
import { enqueueExpense } from '../support/outbox';
import { renderApp } from '../support/renderApp';
import { listRequestBodies, waitForRequest } from '../support/requests';
import { createErrorReply, createReply } from '../support/startApiStub';

const PROFILE_ROUTE = 'PATCH /profile';
const SIGN_OUT_ROUTE = 'DELETE /auth/sessions/current';
const BLOCKERS_ROUTE = 'GET /profile/deletion-blockers';

function expectWelcomeScreen() {
  return waitFor(() =>
    expect(screen.getByRole('button', { name: 'Sign in with email' })).toBeOnTheScreen(),
  );
}

describe('Settings', () => {
  function renderSettings(routes) {
    const profile = buildProfile();
    return renderApp({
      profile,
      route: { name: 'Settings' },
      routes: {
        [PROFILE_ROUTE]: ({ body }) => ({ ...profile, ...body }),
        [SIGN_OUT_ROUTE]: createReply(204),
        ...routes,
      },
    });
  }

  test('saves a new display name', async () => {
    await renderSettings();

    await pressButton('Edit name');
    fireEvent.changeText(screen.getByLabelText('Your name'), 'Sita Rai');
    await pressButton('Save');

    await expectText('Sita Rai');
  });

  test('applies a saved language', async () => {
    await renderSettings();

    await pressControl('radio', 'اردو');

    await waitFor(() => expect(i18n.language).toBe('ur'));
  });

  test('applies a language offline', async () => {
    const { setOnline } = await renderSettings();
    await setOnline(false);

    await pressControl('radio', 'اردو');

    expect(i18n.language).toBe('ur');
  });

  test('saves a language that was chosen offline on reconnect', async () => {
    const { api, setOnline } = await renderSettings();
    await setOnline(false);
    await pressControl('radio', 'اردو');

    await setOnline(true);

    expect((await waitForRequest(api, PROFILE_ROUTE)).body.language).toBe('ur');
  });

  test('saves both of two toggles that change before the first response', async () => {
    const { api } = await renderSettings();

    fireEvent.press(screen.getByRole('switch', { name: 'Payments' }));
    fireEvent.press(screen.getByRole('switch', { name: 'Bills' }));

    await waitFor(() => expect(api.getRequests(PROFILE_ROUTE)).toHaveLength(2));
    expect(listRequestBodies(api, PROFILE_ROUTE)).toEqual([
      { pushEnabled: { payments: false } },
      { pushEnabled: { bills: false } },
    ]);
  });

  test('turns chat pushes off on their own', async () => {
    const { api } = await renderSettings();

    fireEvent.press(screen.getByRole('switch', { name: 'Chat' }));

    const { body } = await waitForRequest(api, PROFILE_ROUTE);
    expect(body).toEqual({ pushEnabled: { chat: false } });
  });

  test('restores a toggle whose change was not saved', async () => {
    const { setOnline } = await renderSettings();
    await setOnline(false);

    await pressControl('switch', 'Bills');

    await screen.findByText(/Connect and try again/);
    await waitFor(() => expect(screen.getByRole('switch', { name: 'Bills' })).toBeChecked());
  });

  test('signs out while offline', async () => {
    const { setOnline } = await renderSettings();
    await setOnline(false);

    await pressButton('Sign out');

    await expectWelcomeScreen();
  });

  async function signOutWithUnsentExpense() {
    const { setOnline } = await renderSettings();
    await setOnline(false);
    await enqueueExpense(randomUUID());
    await pressButton('Sign out');
  }

  test('asks before signing out with an unsent expense', async () => {
    await signOutWithUnsentExpense();

    expect(
      screen.getByText(/1 change to expenses or payments is only on this phone/),
    ).toBeOnTheScreen();
  });

  test('signs out with an unsent expense after a confirmation', async () => {
    await signOutWithUnsentExpense();

    await pressButton('Sign out anyway');

    await expectWelcomeScreen();
  });
});

describe('DeleteAccount', () => {
  const spaceId = randomUUID();
  const debt = {
    code: 'net_not_zero',
    amountMinor: -3000,
    spaceId,
    spaceName: 'Mapo House',
    currency: 'KRW',
  };

  function buildDeletionPlan(blockers, fields) {
    return { ...buildList(blockers), retainedTenancies: [], deletedSpaces: [], ...fields };
  }

  function renderDeleteAccount(blockers, routes) {
    return renderApp({
      route: { name: 'DeleteAccount' },
      routes: { ...PENDING_SPACE_ROUTES, [BLOCKERS_ROUTE]: buildDeletionPlan(blockers), ...routes },
    });
  }

  test('offers no deletion while a blocker exists', async () => {
    await renderDeleteAccount([debt]);

    await screen.findByText('You can’t delete your account yet');

    expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
  });

  test.each([
    ['net_not_zero', 3000, /Collect the ₩3,000/, { name: 'Space', params: { screen: 'Balances' } }],
    ['holds_deposits', 900_000, /Return the ₩900,000/, { name: 'Deposits', params: { spaceId } }],
    ['manages_members', null, /Hand management/, { name: 'SpaceSettings', params: { spaceId } }],
  ])('links the %s blocker to its screen', async (code, amountMinor, label, expectedRoute) => {
    const { getCurrentRoute } = await renderDeleteAccount([{ ...debt, code, amountMinor }]);

    await pressButton(label);

    expect(getCurrentRoute()).toMatchObject(expectedRoute);
  });

  test('states that a tenancy with unpaid rent stays, and offers the deletion', async () => {
    const tenancy = { spaceId, spaceName: 'Mapo House', currency: 'KRW', unpaidRentMinor: 450_000 };
    const plan = buildDeletionPlan([], { retainedTenancies: [tenancy] });

    await renderDeleteAccount([], { [BLOCKERS_ROUTE]: plan });

    await expectText('₩450,000 of rent unpaid');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeOnTheScreen();
  });

  test('signs out after a confirmed deletion', async () => {
    await renderDeleteAccount([], { 'DELETE /profile': createReply(204) });

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    await expectWelcomeScreen();
  });

  test('shows a blocker that appeared before the confirmation', async () => {
    const { api } = await renderDeleteAccount([], {
      'DELETE /profile': createErrorReply(409, 'account_deletion_blocked', { blockers: [debt] }),
    });
    await pressButton('Delete my account');
    api.setRoutes({ [BLOCKERS_ROUTE]: buildDeletionPlan([debt]) });

    await pressButton('Delete for good');

    await expectText('Pay the ₩3,000 you owe');
  });
});
