import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '../../src/queries/auth';
import { endSession, startSession } from '../../src/services/session';
import {
  addExpense,
  CREATE_ROUTE,
  LIST_ROUTE,
  openExpensesTab,
  space,
} from '../expenses/expenseFixtures';
import { buildProfile } from '../support/builders';
import { enterText, pressButton } from '../support/interactions';
import { createErrorReply, createReply } from '../support/startApiStub';

async function queueExpensesOffline(titles, options) {
  const app = await openExpensesTab(options);
  await app.setOnline(false);
  for (const title of titles) await addExpense({ title });
  await screen.findAllByText('Pending sync');
  return app;
}

function getSentTitles(api) {
  return api.getRequests(CREATE_ROUTE).map(({ body }) => body.title);
}

function waitForSentTitles(api, expectedTitles) {
  return waitFor(() => expect(getSentTitles(api)).toEqual(expectedTitles));
}

/** Answers the first create with `firstReply` and accepts the later ones. */
function failFirstCreate(firstReply) {
  const replies = [firstReply];
  return { routes: { [CREATE_ROUTE]: ({ body }) => replies.shift() ?? createReply(201, body) } };
}

const DEPARTED_REPLY = createErrorReply(409, 'member_departed', { name: 'Minjun' });

test('sends queued expenses in order on reconnect', async () => {
  const { api, setOnline } = await queueExpensesOffline(['Rice', 'Eggs']);
  await setOnline(true);

  await waitForSentTitles(api, ['Rice', 'Eggs']);
});

test('sends the next expense while the lists are still being refetched', async () => {
  const { api } = await openExpensesTab();
  api.setRoutes({ [LIST_ROUTE]: () => new Promise(() => {}) });
  await addExpense({ title: 'Rice' });
  await addExpense({ title: 'Eggs' });

  await waitForSentTitles(api, ['Rice', 'Eggs']);
});

test('sends the queue after the app is killed and restarted', async () => {
  const { api, restart, setOnline } = await queueExpensesOffline(['Rice']);
  await restart();
  await setOnline(true);

  await waitForSentTitles(api, ['Rice']);
});

test('retries with the same id when no API response arrives', async () => {
  const { api } = await openExpensesTab(failFirstCreate(createReply(504, 'Gateway Timeout')));
  await addExpense({ title: 'Rice' });

  await waitForSentTitles(api, ['Rice', 'Rice']);
  const [firstRequest, secondRequest] = api.getRequests(CREATE_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('syncs once a server that was unreachable on a working network returns', async () => {
  const { api } = await openExpensesTab();
  api.setReachable(false);
  await addExpense({ title: 'Rice' });
  await screen.findByText('Pending sync');
  api.setReachable(true);

  await waitForSentTitles(api, ['Rice']);
});

test('sends the rest of the queue after a refused expense', async () => {
  const { api, setOnline } = await queueExpensesOffline(
    ['Rice', 'Eggs'],
    failFirstCreate(DEPARTED_REPLY),
  );

  await setOnline(true);

  await waitForSentTitles(api, ['Rice', 'Eggs']);
});

test('keeps a refused expense with its reason', async () => {
  await openExpensesTab(failFirstCreate(DEPARTED_REPLY));
  await addExpense({ title: 'Rice' });

  await pressButton(/Needs attention/);

  const banner = await screen.findByRole('alert', { name: 'This expense couldn’t be saved' });
  expect(banner).toHaveTextContent(/Minjun has left/);
});

test('sends a refused expense again after it is edited', async () => {
  const { api } = await openExpensesTab(failFirstCreate(DEPARTED_REPLY));
  await addExpense({ title: 'Rice' });
  await pressButton(/Needs attention/);
  await pressButton('Edit expense');
  await enterText('Title', 'Brown rice');
  await pressButton('Save expense');

  await waitForSentTitles(api, ['Rice', 'Brown rice']);
});

test('never sends an expense that was discarded offline', async () => {
  const { api, setOnline } = await queueExpensesOffline(['Rice', 'Eggs']);
  await pressButton(/Rice/);
  await pressButton('Discard expense');
  await pressButton('Discard');
  await setOnline(true);

  await waitForSentTitles(api, ['Eggs']);
});

test('offers no edit once a send has been attempted', async () => {
  const { api } = await openExpensesTab({
    routes: { [CREATE_ROUTE]: createErrorReply(500, 'internal_error') },
  });
  await addExpense({ title: 'Rice' });
  await waitFor(() => expect(getSentTitles(api)).toContain('Rice'));
  await pressButton(/Rice/);

  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit expense' })).toBeNull();
});

test('keeps the form open when the queue cannot be stored', async () => {
  const { getCurrentRoute } = await openExpensesTab();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk is full'));
  await addExpense({ title: 'Rice' });

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('AddExpense');
});

test('offers on Home to discard an expense of a property that the user has lost', async () => {
  const { api, restart, setOnline } = await queueExpensesOffline(['Rice']);
  api.setRoutes({
    'GET /home': { spaces: [], attentionItems: [] },
    [CREATE_ROUTE]: createErrorReply(404, 'space_not_found'),
  });
  await restart();
  await setOnline(true);
  await pressButton(/Rice wasn’t saved/);

  expect(await screen.findByRole('button', { name: 'Discard expense' })).toBeOnTheScreen();
});

describe('after the session expires', () => {
  async function expireSessionWithQueue() {
    const app = await openExpensesTab(failFirstCreate(createErrorReply(401, 'unauthenticated')));
    await addExpense({ title: 'Rice' });
    await screen.findByText('You’ve been signed out. Sign in again to continue.');
    return app;
  }

  test('sends the queue at the same account’s next sign-in', async () => {
    const { api, profile } = await expireSessionWithQueue();
    await act(() => startSession({ token: 'second-token', profile }));

    await waitForSentTitles(api, ['Rice', 'Rice']);
  });

  test('hides the queue from another account', async () => {
    const { api, navigate } = await expireSessionWithQueue();
    await act(() => startSession({ token: 'other-token', profile: buildProfile() }));
    await navigate('Space', { spaceId: space.id, screen: 'Expenses' });

    expect(await screen.findByText(/No expenses in/)).toBeOnTheScreen();
    expect(getSentTitles(api)).toEqual(['Rice']);
  });
});

test('signing out removes the queue and the cache from the device', async () => {
  await queueExpensesOffline(['Rice']);
  await act(() => endSession());

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('signing out removes the queue when the server has already ended the session', async () => {
  const { api, profile } = await queueExpensesOffline(['Rice']);
  api.setReachable(true);
  api.setRoutes({ 'DELETE /auth/sessions/current': createErrorReply(401, 'unauthenticated') });
  await act(() => signOut());

  expect(await AsyncStorage.getItem(`hanjip.expenseQueue.${profile.id}`)).toBeNull();
});
