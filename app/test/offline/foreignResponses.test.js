import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { getAccountQueryKey } from '../../src/services/queryKeys';
import { apiClient } from '../../src/services/apiClient';
import { getQueryClient } from '../../src/stores/sessionStore';
import { buildExpense, LIST_ROUTE, openExpensesTab, space } from '../expenses/expenseFixtures';
import { expectText } from '../support/assertions';
import { buildProfile } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { renderComponent } from '../support/renderComponent';
import {
  createProxyReply,
  createReply,
  createTextReply,
  HTML_PAGE_REPLY,
} from '../support/startApiStub';

test.each([
  ['an HTML page', 'GET', '/home', HTML_PAGE_REPLY],
  ['an HTML page', 'POST', '/spaces', HTML_PAGE_REPLY],
  ['an HTML page', 'DELETE', '/profile', HTML_PAGE_REPLY],
  ['an HTML page', 'GET', '/expenses.csv', HTML_PAGE_REPLY],
  ['an empty 200', 'DELETE', '/profile', createTextReply('text/plain', '')],
  ['truncated JSON', 'GET', '/home', createTextReply('application/json', '{"items":[')],
  ['a JSON array', 'GET', '/home', createReply(200, [])],
  ['a gateway’s JSON error', 'GET', '/home', createReply(401, { error: { code: 401 } })],
  ['a proxy’s JSON object', 'POST', '/spaces', createProxyReply(200, { login: 'required' })],
  ['a proxy’s 204', 'DELETE', '/profile', createProxyReply(204)],
  ['a proxy’s error code', 'GET', '/home', createProxyReply(401, { error: { code: 'Denied' } })],
])('%s for %s %s is a connection failure', async (_description, method, url, reply) => {
  await renderComponent(<View />, { routes: { [`${method} ${url}`]: reply } });

  await expect(apiClient.request({ method, url })).rejects.toMatchObject({
    code: 'connection_failed',
  });
});

test('an HTML page leaves the cached list under the offline banner', async () => {
  const { api } = await openExpensesTab({ expenses: [buildExpense({ title: 'Water' })] });
  await screen.findByText('Water');
  api.setRoutes({ [LIST_ROUTE]: HTML_PAGE_REPLY });
  await api.emitEvent({ type: 'expense.changed', spaceId: space.id });

  await expectText(/You’re offline/);
  expect(screen.getByText('Water')).toBeOnTheScreen();
});

test('a socket frame that is not an event shows the offline banner', async () => {
  const { api } = await renderApp();
  // Any API response would remove the banner.
  await waitFor(() => expect(getQueryClient().isFetching()).toBe(0));
  await api.emitEvent('<html></html>');

  await expectText(/You’re offline/);
});

test.each([
  ['a response', getAccountQueryKey('home'), '<html></html>'],
  [
    'a page of a list',
    getAccountQueryKey('notifications', 'inbox', 'en'),
    { pages: ['<html></html>'], pageParams: [null] },
  ],
])('starts with a 1.0.0 cache that contains HTML as %s', async (_description, queryKey, data) => {
  const profile = buildProfile();
  const header = { buster: `1:${profile.id}`, timestamp: Date.now() };
  const state = { data, dataUpdatedAt: Date.now(), status: 'success', fetchStatus: 'idle' };
  const query = { queryKey, queryHash: JSON.stringify(queryKey), state };
  const text = [header, query].map((line) => JSON.stringify(line)).join('\n');
  await AsyncStorage.setItem('hanjip.queryCache.000', text);

  await renderApp({ profile, route: { name: 'Inbox' } });

  await waitFor(() =>
    expect(screen.getByRole('heading', { name: 'Notifications' })).toBeOnTheScreen(),
  );
});
