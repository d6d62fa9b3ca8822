import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { MAX_CACHE_BYTES } from '../../src/services/queryPersistence';
import { getQueryClient } from '../../src/stores/sessionStore';
import { buildExpense, LIST_ROUTE, openExpensesTab, space } from '../expenses/expenseFixtures';
import { expectText } from '../support/assertions';
import { buildProfile } from '../support/builders';
import { pressButton } from '../support/interactions';
import { createErrorReply } from '../support/startApiStub';

const EXPENSES_TAB = ['Space', { spaceId: space.id, screen: 'Expenses' }];

async function readStoredText() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return rows.map(([, value]) => value).join('');
}

function waitUntilStored(text) {
  return waitFor(async () => expect((await readStoredText()).includes(text)).toBe(true));
}

async function cacheExpensesTab() {
  const app = await openExpensesTab({ expenses: [buildExpense({ title: 'Water' })] });
  await waitUntilStored('Water');
  return app;
}

test('shows a visited screen under the offline banner after a cold start', async () => {
  const { setOnline, restart, navigate } = await cacheExpensesTab();
  await setOnline(false);
  await restart();
  await navigate(...EXPENSES_TAB);

  await expectText('Water');
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

test('shows a visited screen when the network is up but the server is unreachable', async () => {
  const { api, restart, navigate } = await cacheExpensesTab();
  api.setReachable(false);
  await restart();
  await navigate(...EXPENSES_TAB);

  await expectText('Water');
  await expectText(/You’re offline/);
});

test('states that a month never visited needs a connection', async () => {
  const { setOnline } = await openExpensesTab();
  await setOnline(false);
  await pressButton('Previous month');

  await expectText(/needs a connection/);
});

test('never shows the cache to another account', async () => {
  const { adapters, setOnline, restart, navigate } = await cacheExpensesTab();
  const otherSession = { token: 'other-token', profile: buildProfile() };
  await adapters.secureStorage.setItem('hanjip.session', JSON.stringify(otherSession));
  await setOnline(false);
  await restart();
  await navigate(...EXPENSES_TAB);

  await expectText(/needs a connection/);
  expect(await readStoredText()).not.toContain('Water');
});

test('restores a query that is larger than one Android row', async () => {
  const { restart } = await openExpensesTab();
  const items = Array.from({ length: 100_000 }, (_, index) => `\u{1F3E0} expense number ${index}`);
  getQueryClient().setQueryData(['large'], items);
  await waitUntilStored('expense number 99999');
  await restart();

  expect(getQueryClient().getQueryData(['large'])).toEqual(items);
});

test('stores the newest queries within the size limit', async () => {
  await openExpensesTab();
  for (let index = 0; index < 10; index += 1) {
    const data = `query-${index}-${'x'.repeat(MAX_CACHE_BYTES / 5)}`;
    getQueryClient().setQueryData(['large', index], data, { updatedAt: index + 1 });
  }
  await waitUntilStored('query-9-');

  expect((await readStoredText()).length).toBeLessThanOrEqual(MAX_CACHE_BYTES);
});

test('evicts cached data once the account loses access', async () => {
  const { api } = await cacheExpensesTab();
  api.setRoutes({ 'GET /spaces/:spaceId': createErrorReply(404, 'space_not_found') });
  await api.emitEvent({ type: 'membership.changed', spaceId: space.id });

  await waitFor(() => expect(screen.queryByText('Water')).not.toBeOnTheScreen());
});

test('retries a failed read once', async () => {
  const { api } = await openExpensesTab();
  const previousRequestCount = api.getRequests(LIST_ROUTE).length;
  api.setRoutes({ [LIST_ROUTE]: createErrorReply(500, 'internal_error') });
  await pressButton('Previous month');
  await screen.findByRole('button', { name: /Retry|Try again/ });

  expect(api.getRequests(LIST_ROUTE)).toHaveLength(previousRequestCount + 2);
});
