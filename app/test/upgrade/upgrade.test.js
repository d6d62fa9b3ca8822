import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import device from '../../../server/test/upgrade/1.0.0/device.json';
import { advanceDateInBackground } from '../support/advanceDateInBackground';
import { expectText } from '../support/assertions';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { listRequestBodies } from '../support/requests';
import { createReply } from '../support/startApiStub';

const CREATE_ROUTE = 'POST /spaces/:spaceId/expenses';
const MILLISECONDS_PER_DAY = 86_400_000;

const { token, profile } = JSON.parse(device.secureStorage['hanjip.session']);
const { entries } = JSON.parse(device.asyncStorage[`hanjip.expenseQueue.${profile.id}`]);
const [, sentRequest, unsentRequest] = entries.map(({ request }) => request);

/** Starts the app offline, on the date of the recording, with only what 1.0.0 stored. */
async function startUpgradedApp() {
  const app = await renderApp({
    isSignedIn: false,
    routes: { [CREATE_ROUTE]: ({ body }) => createReply(201, body) },
  });
  await app.setOnline(false);
  await advanceDateInBackground(
    (Date.parse(device.recordedAt) - Date.now()) / MILLISECONDS_PER_DAY,
  );
  await AsyncStorage.multiSet(Object.entries(device.asyncStorage));
  for (const [key, value] of Object.entries(device.secureStorage)) {
    await app.adapters.secureStorage.setItem(key, value);
  }
  await app.restart();
  return app;
}

async function openTab(tabName) {
  const { navigate } = await startUpgradedApp();
  await navigate('Space', { spaceId: device.spaceId, screen: tabName });
}

async function expectQueueToBeSent(api) {
  await waitFor(() => expect(api.getRequests(CREATE_ROUTE)).toHaveLength(2));
  expect(listRequestBodies(api, CREATE_ROUTE)).toEqual(
    expect.arrayContaining([
      expect.objectContaining(sentRequest),
      expect.objectContaining(unsentRequest),
    ]),
  );
}

test('opens the cached Home offline', async () => {
  await startUpgradedApp();

  await expectText('Jeju Trip');
});

test.each([
  ['Expenses', /Electricity/],
  ['Balances', /Minjun/],
  ['Rent', /₩500,000/],
  ['Feed', /Boiler check on Tuesday/],
])('opens the cached %s tab offline', async (tabName, expectedText) => {
  await openTab(tabName);

  await waitFor(() => expect(screen.getAllByText(expectedText)).not.toHaveLength(0));
});

test('lists the unsent, the sent and the rejected queued expense', async () => {
  await openTab('Expenses');

  for (const { request } of entries) {
    await expectText(request.title);
  }
});

test('shows why the rejected expense was refused', async () => {
  await openTab('Expenses');

  await pressButton(/Rice/);

  await expectText(/Rafi.* has left/);
});

test('sends the unsent and the sent expense unchanged on reconnect', async () => {
  const { api, setOnline } = await startUpgradedApp();

  await setOnline(true);

  await expectQueueToBeSent(api);
});

test('keeps the queued expenses through a second restart', async () => {
  const { api, restart, setOnline } = await startUpgradedApp();

  await restart();
  await setOnline(true);

  await expectQueueToBeSent(api);
});

test('authenticates with the stored session', async () => {
  const { api, setOnline } = await startUpgradedApp();

  await setOnline(true);

  await waitFor(() => expect(api.getRequests(CREATE_ROUTE)).not.toHaveLength(0));
  expect(api.getRequests(CREATE_ROUTE)[0].headers.authorization).toBe(`Bearer ${token}`);
});
