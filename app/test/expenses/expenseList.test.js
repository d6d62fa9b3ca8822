import { addPeriods, getPeriod } from '@hanjip/domain/dates';
import { screen, userEvent } from '@testing-library/react-native';

import { getDeviceDate } from '../../src/utils/deviceDate';
import {
  buildExpense,
  buildExpensePage,
  enterText,
  LIST_ROUTE,
  minjun,
  openExpensesTab,
  pressButton,
  space,
} from './expenseFixtures';

/** Answers with one expense titled `title` for the queries that match, and with none otherwise. */
function createListRoute(title, isMatch) {
  return {
    [LIST_ROUTE]: ({ query }) => buildExpensePage(isMatch(query) ? [buildExpense({ title })] : []),
  };
}

test('says what the user lent or owes on each expense', async () => {
  await openExpensesTab({ expenses: [buildExpense(), buildExpense({ payerMemberId: minjun.id })] });

  expect(await screen.findByText('you lent ₩30,000')).toBeOnTheScreen();
  expect(screen.getByText('you owe ₩30,000')).toBeOnTheScreen();
});

test('shows the total of the whole month, not of the loaded page', async () => {
  const page = buildExpensePage([buildExpense()], { totalMinor: 9_000_000 });
  await openExpensesTab({ routes: { [LIST_ROUTE]: page } });

  expect(screen.getByText('₩9,000,000')).toBeOnTheScreen();
});

test('opens the previous month', async () => {
  const previousPeriod = addPeriods(getPeriod(getDeviceDate()), -1);
  await openExpensesTab({
    routes: createListRoute('Old gas', ({ period }) => period === previousPeriod),
  });
  await pressButton('Previous month');

  expect(await screen.findByText('Old gas')).toBeOnTheScreen();
});

test('shows another member’s expense when its event arrives', async () => {
  const { api } = await openExpensesTab();
  api.setRoutes({ [LIST_ROUTE]: buildExpensePage([buildExpense({ title: 'Water' })]) });
  await api.emitEvent({ type: 'expense.changed', spaceId: space.id });

  expect(await screen.findByText('Water')).toBeOnTheScreen();
});

test('searches titles across months', async () => {
  await openExpensesTab({
    routes: createListRoute('Old gas', ({ search, period }) => search === 'gas' && !period),
  });
  await pressButton('Search expenses');
  await enterText('Search expenses', ' gas ');

  expect(await screen.findByText('Old gas')).toBeOnTheScreen();
});

test('filters by category', async () => {
  await openExpensesTab({
    routes: createListRoute('Rice', ({ category }) => category === 'groceries'),
  });
  await pressButton('Search expenses');
  await userEvent.press(await screen.findByRole('radio', { name: 'Groceries' }));

  expect(await screen.findByText('Rice')).toBeOnTheScreen();
});
