import { screen, waitFor } from '@testing-library/react-native';

import {
  BALANCES_ROUTE,
  buildBalances,
  renderBalancesTab,
  space as ledgerSpace,
} from '../balances/balanceFixtures';
import {
  addExpense,
  buildExpense,
  CREATE_ROUTE,
  LIST_ROUTE,
  openExpensesTab,
  space,
} from '../expenses/expenseFixtures';
import { expectText } from '../support/assertions';
import { buildExpensePage } from '../support/builders';
import { pressButton } from '../support/interactions';
import { minjun, sita } from '../support/members';
import { enqueueExpense } from '../support/outbox';
import { renderApp } from '../support/renderApp';
import { waitForRequest } from '../support/requests';
import { PENDING_REPLY } from '../support/startApiStub';
import { deleteExpense, editExpense, openStoredExpense } from './outboxFixtures';

describe('totals', () => {
  test('the month includes a pending expense', async () => {
    const { setOnline } = await openExpensesTab({ expenses: [buildExpense()] });
    await setOnline(false);
    await enqueueExpense(space.id);

    await expectText('₩70,000');
    expect(screen.getByText('Includes 1 change that hasn’t synced yet.')).toBeOnTheScreen();
  });

  test('the month counts a pending edit instead of the stored amount', async () => {
    const expense = buildExpense();
    const categoryTotals = [{ category: 'utilities', totalMinor: 60_000 }];
    const { setOnline } = await openStoredExpense(expense, {
      [LIST_ROUTE]: buildExpensePage([expense], { ownShareMinor: 30_000, categoryTotals }),
    });
    await setOnline(false);
    await editExpense('Amount', '8000');
    await pressButton('Back');

    await waitFor(() => expect(screen.getByLabelText('Utilities ₩8,000')).toBeOnTheScreen());
    expect(screen.queryByText('₩60,000')).toBeNull();
  });

  test('the month omits a pending deletion and keeps its row', async () => {
    const otherExpenses = [1000, 2000].map((amountMinor) =>
      buildExpense({ title: 'Gas', amountMinor }),
    );
    const { setOnline } = await openExpensesTab({ expenses: [buildExpense(), ...otherExpenses] });
    await pressButton(/Electricity/);
    await setOnline(false);
    await deleteExpense();

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /Pending deletion/ })).toBeOnTheScreen(),
    );
    expect(screen.getByText('₩3,000')).toBeOnTheScreen();
  });

  test('balances that already include an unacknowledged expense do not count it twice', async () => {
    const { api } = await renderBalancesTab({ [CREATE_ROUTE]: PENDING_REPLY });
    await enqueueExpense(ledgerSpace.id);
    await waitForRequest(api, CREATE_ROUTE);
    api.setRoutes({ [BALANCES_ROUTE]: buildBalances([0, 35_000, 4000, -39_000]) });
    await api.emitEvent({ type: 'expense.changed', spaceId: ledgerSpace.id });

    await expectText('+₩4,000');
  });

  test.each([
    ['balances', renderBalancesTab, ledgerSpace],
    ['expense totals', (routes) => openExpensesTab({ routes }), space],
  ])(
    '%s read after an unanswered attempt say that they may lack it',
    async (_name, open, { id }) => {
      const { api } = await open({ [CREATE_ROUTE]: PENDING_REPLY });
      await enqueueExpense(id);
      await waitForRequest(api, CREATE_ROUTE);

      await api.emitEvent({ type: 'expense.changed', spaceId: id });

      await expectText(/may not be included\.$/);
    },
  );
});

describe('Home', () => {
  async function openHomeOffline() {
    const summary = { ...space, role: 'tenant', isManager: false, netMinor: 0, nextCharge: null };
    const home = {
      spaces: [summary],
      attentionItems: [],
      spacesWithMembers: [{ space, members: [sita, minjun] }],
    };
    const app = await renderApp({ routes: { 'GET /home': home } });
    await screen.findByText('Mapo House');
    await app.setOnline(false);
    return app;
  }

  test('a space that was never opened accepts an expense offline', async () => {
    await openHomeOffline();
    await pressButton(/Mapo House/);
    await addExpense();

    await expectText('Saved on this phone. Not synced yet.');
  });

  test('a space’s net includes a pending expense and is marked', async () => {
    await openHomeOffline();
    await enqueueExpense(space.id);

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /Pending sync/ })).toHaveTextContent(
        /Mapo House.*₩5,000/,
      ),
    );
  });
});
