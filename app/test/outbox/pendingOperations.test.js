import { screen, waitFor } from '@testing-library/react-native';

import {
  BALANCES_ROUTE,
  buildBalances,
  renderBalancesTab,
  SETTLE_ROUTE,
  space as ledgerSpace,
  UNDO_ROUTE,
} from '../balances/balanceFixtures';
import {
  addExpense,
  buildExpense,
  CREATE_ROUTE,
  DELETE_ROUTE,
  LIST_ROUTE,
  openExpensesTab,
  RESTORE_ROUTE,
  space,
  UPDATE_ROUTE,
} from '../expenses/expenseFixtures';
import { expectText } from '../support/assertions';
import { buildExpensePage } from '../support/builders';
import { enterText, pressButton } from '../support/interactions';
import { minjun, sita } from '../support/members';
import { enqueueExpense } from '../support/outbox';
import { renderApp } from '../support/renderApp';
import { waitForRequest } from '../support/requests';
import { createErrorReply, createReply, PENDING_REPLY } from '../support/startApiStub';

const LOST_REPLY = createReply(504, 'Gateway Timeout');

async function openStoredExpense(expense, routes) {
  const app = await openExpensesTab({ expenses: [expense], routes });
  await pressButton(/Electricity/);
  await screen.findByText('Added by');
  return app;
}

async function editExpense(label, text) {
  await pressButton('Edit expense');
  await enterText(label, text);
  await pressButton('Save expense');
}

async function deleteExpense() {
  await pressButton('Delete expense');
  await pressButton('Delete');
}

async function discardChange() {
  await pressButton('Discard my change');
  await pressButton('Discard');
}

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

describe('a conflicting edit', () => {
  const expense = buildExpense();
  const newerExpense = { ...expense, title: 'Electricity and gas', version: 2 };

  async function causeConflict() {
    const app = await openStoredExpense(expense, {
      [UPDATE_ROUTE]: ({ body }) =>
        body.version === 2
          ? { ...expense, title: body.title, version: 3 }
          : createErrorReply(409, 'expense_version_conflict', { expense: newerExpense }),
    });
    await editExpense('Title', 'Power');
    await screen.findByText('Your change wasn’t saved');
    return app;
  }

  test('shows both versions', async () => {
    await causeConflict();

    expect(screen.getByLabelText('Your version: Power')).toBeOnTheScreen();
    expect(screen.getByLabelText('Saved version: Electricity and gas')).toBeOnTheScreen();
  });

  test('replaces the newer version on request', async () => {
    const { api } = await causeConflict();
    await pressButton('Keep my version');

    await screen.findByText('Expense updated');
    expect(api.getRequests(UPDATE_ROUTE).at(-1).body).toMatchObject({ title: 'Power', version: 2 });
  });

  test('is discarded without a request', async () => {
    const { api } = await causeConflict();
    await discardChange();

    await screen.findByText('Change discarded');
    expect(api.getRequests(UPDATE_ROUTE)).toHaveLength(1);
  });
});

describe('an edit of an expense that someone else deleted', () => {
  const expense = buildExpense();

  async function editDeletedExpense() {
    let deletedAt = new Date().toISOString();
    const app = await openStoredExpense(expense, {
      [UPDATE_ROUTE]: ({ body }) =>
        deletedAt
          ? createErrorReply(409, 'expense_deleted')
          : { ...expense, title: body.title, version: 2 },
      [RESTORE_ROUTE]() {
        deletedAt = null;
        return expense;
      },
    });
    await pressButton('Edit expense');
    app.api.setRoutes({
      'GET /spaces/:spaceId/expenses/:expenseId': () => ({ ...expense, deletedAt }),
    });
    await enterText('Title', 'Power');
    await pressButton('Save expense');
    await screen.findByText(/^Someone deleted this expense/);
    return app;
  }

  test('restores the expense with the edit on request', async () => {
    const { api } = await editDeletedExpense();
    await pressButton('Keep my version');

    await screen.findByText('Expense updated');
    expect(api.getRequests(UPDATE_ROUTE).at(-1).body.title).toBe('Power');
  });

  test('leaves the expense deleted when it is discarded', async () => {
    const { api } = await editDeletedExpense();
    await discardChange();

    await screen.findByText('Change discarded');
    expect(api.getRequests(RESTORE_ROUTE)).toEqual([]);
  });
});

test('“Delete anyway” deletes the version that someone else saved', async () => {
  const expense = buildExpense();
  const details = { expense: { ...expense, version: 2 } };
  const { api } = await openStoredExpense(expense, {
    [DELETE_ROUTE]: ({ query }) =>
      query.version === '2'
        ? createReply(204)
        : createErrorReply(409, 'expense_version_conflict', details),
  });
  await deleteExpense();
  await pressButton(/Needs attention/);
  await pressButton('Delete anyway');

  await screen.findByText('Expense deleted');
  expect(api.getRequests(DELETE_ROUTE).map(({ query }) => query.version)).toEqual(['1', '2']);
});

describe('discarding after a lost response', () => {
  test('deletes a new expense', async () => {
    const { api } = await openExpensesTab({
      routes: { [CREATE_ROUTE]: LOST_REPLY, [DELETE_ROUTE]: createReply(204) },
    });
    await addExpense();
    await pressButton(/Rice/);
    await pressButton('Discard expense');
    await pressButton('Discard');

    const { params, query } = await waitForRequest(api, DELETE_ROUTE);
    expect(query.cancelsCreate).toBe('true');
    expect(params.expenseId).toBe(api.getRequests(CREATE_ROUTE)[0].body.id);
  });

  test('deletes a stored first attempt whose correction was refused', async () => {
    const { api } = await openExpensesTab({
      routes: {
        [CREATE_ROUTE]: ({ body }) =>
          body.title === 'Rice' ? LOST_REPLY : createErrorReply(409, 'id_reused'),
        [UPDATE_ROUTE]: createErrorReply(409, 'member_departed', { name: 'Minjun' }),
        [DELETE_ROUTE]: createReply(204),
      },
    });
    await addExpense();
    await pressButton(/Rice/);
    await editExpense('Title', 'Noodles');
    await screen.findByText('This expense couldn’t be saved');
    await pressButton('Discard expense');
    await pressButton('Discard');

    expect((await waitForRequest(api, DELETE_ROUTE)).query.version).toBe('1');
  });

  test('sends the previous content of an edited expense', async () => {
    const expense = buildExpense();
    const { api } = await openStoredExpense(expense, {
      [UPDATE_ROUTE]: ({ body }) => (body.title === 'Power' ? LOST_REPLY : expense),
    });
    await editExpense('Title', 'Power');
    await discardChange();

    await waitFor(() =>
      expect(api.getRequests(UPDATE_ROUTE).at(-1).body).toMatchObject({
        title: 'Electricity',
        cancelsAttempts: true,
      }),
    );
  });

  test('restores a deleted expense', async () => {
    const expense = buildExpense();
    const { api } = await openStoredExpense(expense, {
      [DELETE_ROUTE]: LOST_REPLY,
      [RESTORE_ROUTE]: expense,
      [UPDATE_ROUTE]: expense,
    });
    await deleteExpense();
    await pressButton(/Pending deletion/);
    await discardChange();

    expect((await waitForRequest(api, RESTORE_ROUTE)).params.expenseId).toBe(expense.id);
  });
});

describe('a settlement', () => {
  async function recordSettlement() {
    await pressButton('Record payment');
    await enterText('Amount', '12000');
    await pressButton('Save payment');
  }

  test('is listed as pending and counted in the balances offline', async () => {
    const { setOnline } = await renderBalancesTab();
    await setOnline(false);
    await recordSettlement();

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /Pending sync/ })).toHaveTextContent(
        /Ayesha paid you/,
      ),
    );
    await expectText('−₩28,000');
  });

  test('is never sent after an offline Undo', async () => {
    const { api, setOnline } = await renderBalancesTab();
    await setOnline(false);
    await recordSettlement();
    await pressButton('Undo');
    await screen.findByText('Payment undone');
    await setOnline(true);
    await recordSettlement();

    await screen.findByText('Payment of ₩12,000 recorded');
    expect([SETTLE_ROUTE, UNDO_ROUTE].map((route) => api.getRequests(route).length)).toEqual([
      1, 0,
    ]);
  });

  test('that the user may no longer record shows who can', async () => {
    await renderBalancesTab({ [SETTLE_ROUTE]: createErrorReply(403, 'forbidden') });
    await recordSettlement();
    await pressButton(/Needs attention/);

    await expectText(/^Only the two people in this payment/);
  });

  test('that was refused is reachable from Home after its space becomes inaccessible', async () => {
    const { api, restart } = await renderBalancesTab({
      [SETTLE_ROUTE]: createErrorReply(404, 'space_not_found'),
    });
    await recordSettlement();
    await screen.findByText('Needs attention');
    api.setRoutes({ 'GET /home': { spaces: [], attentionItems: [] } });
    await restart();
    await pressButton(/Payment of ₩12,000 wasn’t saved/);

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Discard payment' })).toBeOnTheScreen(),
    );
  });
});
