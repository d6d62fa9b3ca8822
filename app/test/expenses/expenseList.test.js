import { addPeriods, getPeriod } from '@hanjip/domain/dates';
import { buildExpense as buildContent, toExpenseInput } from '@hanjip/domain/expenses';
import { screen, waitFor } from '@testing-library/react-native';

import { getDeviceDate } from '../../src/utils/deviceDate';
import { expectText } from '../support/assertions';
import { buildExpensePage, createSpaceRoutes } from '../support/builders';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { minjun, sita } from '../support/members';
import { enqueueExpense } from '../support/outbox';
import { renderApp } from '../support/renderApp';
import { buildExpense, LIST_ROUTE, openExpensesTab, space } from './expenseFixtures';

/** Responds with one expense titled `title` for the queries that match, and with none otherwise. */
function createListRoute(title, isMatch) {
  return {
    [LIST_ROUTE]: ({ query }) => buildExpensePage(isMatch(query) ? [buildExpense({ title })] : []),
  };
}

/** Returns ₩60,000 that Sita paid and shares with Minjun, after `changes` to its input. */
function buildExpenseFromInput(changes) {
  return buildExpense(buildContent({ ...toExpenseInput(buildExpense()), ...changes }));
}

const TWO_PAYERS = [
  { memberId: sita.id, paidMinor: 40_000 },
  { memberId: minjun.id, paidMinor: 20_000 },
];

describe('the Expenses tab', () => {
  test('shows what the user lent or owes on each expense', async () => {
    await openExpensesTab({
      expenses: [buildExpense(), buildExpense({ payerMemberId: minjun.id })],
    });

    await expectText('you lent ₩30,000');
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

    await expectText('Old gas');
  });

  test('shows another member’s expense when its event arrives', async () => {
    const { api } = await openExpensesTab();
    api.setRoutes({ [LIST_ROUTE]: buildExpensePage([buildExpense({ title: 'Water' })]) });
    await api.emitEvent({ type: 'expense.changed', spaceId: space.id });

    await expectText('Water');
  });

  test('shows a refund as a negative amount that its receiver owes', async () => {
    await openExpensesTab({ expenses: [buildExpenseFromInput({ isRefund: true })] });

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /Electricity/ })).toHaveTextContent(
        /−₩60,000You receivedyou owe ₩30,000/,
      ),
    );
  });

  test('names both payers', async () => {
    await openExpensesTab({ expenses: [buildExpenseFromInput({ payers: TWO_PAYERS })] });

    await expectText('You and Minjun paid');
  });

  test('opens on all time in a friend group', async () => {
    await renderApp({
      route: { name: 'Space', params: { spaceId: space.id, screen: 'Expenses' } },
      routes: {
        ...createSpaceRoutes({
          space: { ...space, kind: 'friend_group' },
          members: [sita, minjun],
        }),
        ...createListRoute('Train tickets', ({ period }) => !period),
      },
    });

    await expectText('Train tickets');
  });
});

describe('search', () => {
  test('searches titles across months', async () => {
    await openExpensesTab({
      routes: createListRoute('Old gas', ({ search, period }) => search === 'gas' && !period),
    });
    await pressButton('Search expenses');
    await enterText('Search expenses', ' gas ');

    await expectText('Old gas');
  });

  test('filters by category', async () => {
    await openExpensesTab({
      routes: createListRoute('Rice', ({ category }) => category === 'groceries'),
    });
    await pressButton('Search expenses');
    await pressControl('radio', 'Groceries');

    await expectText('Rice');
  });

  test('lists more once a filter that it was opened with is removed', async () => {
    const { navigate } = await openExpensesTab({
      routes: createListRoute('Rice', ({ fromDate, memberId }) => fromDate && !memberId),
    });
    const filter = { fromDate: '2026-12-01', toDate: '2026-12-31', memberId: minjun.id };
    await navigate('ExpenseSearch', { spaceId: space.id, filter });
    await screen.findByText('No matching expenses');

    await pressButton('Remove filter: Minjun');

    await expectText('Rice');
  });

  test('finds only the pending expenses that match, while offline', async () => {
    const { setOnline } = await openExpensesTab();
    await setOnline(false);
    await enqueueExpense(space.id, { title: 'Café Müller' });
    await enqueueExpense(space.id, { title: 'Rice' });
    await pressButton('Search expenses');

    await enterText('Search expenses', 'muller');

    await waitFor(() => expect(screen.queryByText('Rice')).not.toBeOnTheScreen());
    expect(screen.getByText('Café Müller')).toBeOnTheScreen();
  });
});

describe('the detail screen', () => {
  async function openDetail(changes) {
    const expense = buildExpenseFromInput(changes);
    const app = await openExpensesTab({ expenses: [expense] });
    await pressButton(/Electricity/);
    await screen.findByText('Added by');
    return { ...app, expense };
  }

  test('shows the foreign amount and the rate', async () => {
    await openDetail({ original: { currency: 'JPY', amountMinor: 6400 } });

    expect(screen.getByText('¥6,400')).toBeOnTheScreen();
    expect(screen.getByText('1 JPY = 9.375 KRW')).toBeOnTheScreen();
  });

  test('shows what each payer paid', async () => {
    await openDetail({ payers: TWO_PAYERS });

    expect(screen.getByText('₩40,000')).toBeOnTheScreen();
    expect(screen.getByText('₩20,000')).toBeOnTheScreen();
  });

  test('opens the form with a duplicate', async () => {
    const { expense, getCurrentRoute } = await openDetail();

    await pressButton('Duplicate');

    expect(getCurrentRoute()).toMatchObject({
      name: 'AddExpense',
      params: { duplicatedExpenseId: expense.id },
    });
  });
});
