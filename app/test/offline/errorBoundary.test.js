import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { buildExpense, LIST_ROUTE, openExpensesTab, space } from '../expenses/expenseFixtures';
import { buildList } from '../support/builders';
import { pressButton } from '../support/interactions';

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

/** Caches an expense whose title React cannot render. */
async function crashExpensesTab() {
  const app = await openExpensesTab();
  app.api.setRoutes({ [LIST_ROUTE]: buildList([buildExpense({ title: { corrupt: true } })]) });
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

test('Retry drops the stored query cache', async () => {
  await crashExpensesTab();
  await waitFor(async () => expect(await readStoredText()).toContain('corrupt'));

  await pressButton('Retry');

  await waitFor(async () => expect(await readStoredText()).not.toContain('corrupt'));
});
