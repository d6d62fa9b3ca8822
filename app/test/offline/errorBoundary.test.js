import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { getSpaceQueryKey } from '../../src/services/queryKeys';
import { getQueryClient } from '../../src/stores/sessionStore';
import {
  addExpense,
  buildExpense,
  CREATE_ROUTE,
  LIST_ROUTE,
  openExpensesTab,
  space,
} from '../expenses/expenseFixtures';
import { buildExpensePage } from '../support/builders';
import { pressButton } from '../support/interactions';
import { waitForRequest } from '../support/requests';

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

/** Caches an expense whose title React cannot render. */
async function crashExpensesTab() {
  const app = await openExpensesTab();
  app.api.setRoutes({
    [LIST_ROUTE]: buildExpensePage([buildExpense({ title: { corrupt: true } })]),
  });
  await app.api.emitEvent({ type: 'expense.changed', spaceId: space.id });
  await screen.findByRole('heading', { name: 'Something went wrong' });
  await app.setOnline(false);
  return app;
}

async function readStoredText() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
}

test('Retry returns to Home', async () => {
  const { getCurrentRoute } = await crashExpensesTab();

  await pressButton('Retry');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
});

test('Retry clears the stored query cache', async () => {
  await crashExpensesTab();
  await waitFor(async () => expect(await readStoredText()).toContain('corrupt'));

  await pressButton('Retry');

  await waitFor(async () => expect(await readStoredText()).not.toContain('corrupt'));
});

test('Retry keeps an unsent expense', async () => {
  const { api, setOnline } = await openExpensesTab();
  await setOnline(false);
  await addExpense({ title: 'Rice' });
  await screen.findByText('Pending sync');
  const corruptSpace = { ...space, name: { corrupt: true } };
  await act(async () =>
    getQueryClient().setQueryData(getSpaceQueryKey(space.id, 'space'), corruptSpace),
  );
  await pressButton('Retry');

  await setOnline(true);

  expect((await waitForRequest(api, CREATE_ROUTE)).body.title).toBe('Rice');
});
