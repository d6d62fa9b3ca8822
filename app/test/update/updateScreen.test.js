import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { useOutboxStore } from '../../src/stores/outboxStore';
import { acceptExpense, CREATE_ROUTE, space } from '../expenses/expenseFixtures';
import { expectText } from '../support/assertions';
import { pressButton } from '../support/interactions';
import { enqueueExpense } from '../support/outbox';
import { renderApp } from '../support/renderApp';
import { createErrorReply } from '../support/startApiStub';

const STORE_URLS = {
  appStoreUrl: 'https://apps.example/hanjip',
  playStoreUrl: 'https://play.example/hanjip',
};

function createUpdateReply(storeUrls) {
  return createErrorReply(426, 'update_required', { minAppVersion: '2.0.0', ...storeUrls });
}

/** Starts the app, and queues an expense that the server refuses for the app's version. */
async function openUpdateScreen(storeUrls = STORE_URLS) {
  const app = await renderApp({ routes: { [CREATE_ROUTE]: createUpdateReply(storeUrls) } });
  await enqueueExpense(space.id);
  await screen.findByText('Update Hanjip');
  return app;
}

test('sends the app’s version', async () => {
  const { api, adapters } = await renderApp();

  await screen.findByText('Create property');

  expect(api.getRequests('GET /home')[0].headers['x-app-version']).toBe(adapters.appVersion);
});

test('says that the unsynced change is kept', async () => {
  await openUpdateScreen();

  expect(screen.getByText(/^1 unsynced change is kept/)).toBeOnTheScreen();
});

test('sends the refused expense with the same session after the update', async () => {
  const { api, restart } = await openUpdateScreen();
  const createExpense = jest.fn(acceptExpense);
  api.setRoutes({ [CREATE_ROUTE]: createExpense });

  await restart();

  await waitFor(() => expect(useOutboxStore.getState().entries).toEqual([]));
  expect(createExpense.mock.lastCall[0].headers.authorization).toBe('Bearer test-token');
});

test('opens the platform’s store', async () => {
  const [label, expectedUrl] = Platform.select({
    ios: ['Open App Store', STORE_URLS.appStoreUrl],
    android: ['Open Google Play', STORE_URLS.playStoreUrl],
  });
  await openUpdateScreen();

  await pressButton(label);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('says where to update when the server names no store', async () => {
  await openUpdateScreen({});

  expect(screen.getByText(/where you installed Hanjip/)).toBeOnTheScreen();
});

test('returns to the app when the server accepts the version again', async () => {
  const { api } = await openUpdateScreen();
  api.setRoutes({ 'GET /health': { status: 'ok' }, [CREATE_ROUTE]: acceptExpense });

  await pressButton('Check again');

  await expectText('Create property');
});
