import { screen, waitFor } from '@testing-library/react-native';

import {
  addExpense,
  buildExpense,
  CREATE_ROUTE,
  DELETE_ROUTE,
  openExpensesTab,
  RESTORE_ROUTE,
  UPDATE_ROUTE,
} from '../expenses/expenseFixtures';
import { enterText, pressButton } from '../support/interactions';
import { waitForRequest } from '../support/requests';
import { createErrorReply, createReply } from '../support/startApiStub';
import { deleteExpense, editExpense, openStoredExpense } from './outboxFixtures';

const LOST_REPLY = createReply(504, 'Gateway Timeout');

async function discardChange() {
  await pressButton('Discard my change');
  await pressButton('Discard');
}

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
