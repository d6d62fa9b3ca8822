import { screen, waitFor } from '@testing-library/react-native';

import { createErrorReply, createReply } from '../support/startApiStub';
import {
  buildExpense,
  enterText,
  minjun,
  openExpensesTab,
  pressButton,
  sita,
} from './expenseFixtures';

const UPDATE_ROUTE = 'PUT /spaces/:spaceId/expenses/:expenseId';
const RESTORE_ROUTE = 'POST /spaces/:spaceId/expenses/:expenseId/restore';

async function openDetail(expense, routes) {
  const app = await openExpensesTab({
    expenses: [expense],
    routes: { [UPDATE_ROUTE]: expense, ...routes },
  });
  await pressButton(/Electricity/);
  await screen.findByText('Added by');
  return app;
}

test('keeps the date and shares when only the title changes', async () => {
  const shares = [
    { memberId: sita.id, shareMinor: 678, basisPoints: 113 },
    { memberId: minjun.id, shareMinor: 59_322, basisPoints: 9887 },
  ];
  const expense = buildExpense({ expenseDate: '2024-08-01', splitMode: 'percent', shares });
  const { api } = await openDetail(expense);
  await pressButton('Edit expense');
  await enterText('Title', 'August electricity');
  await pressButton('Save expense');

  await waitFor(() => expect(api.getRequests(UPDATE_ROUTE)).toHaveLength(1));
  expect(api.getRequests(UPDATE_ROUTE)[0].body).toMatchObject({
    version: 1,
    amountMinor: 60_000,
    expenseDate: '2024-08-01',
    participants: shares.map(({ memberId, basisPoints }) => ({ memberId, basisPoints })),
  });
});

test('lists a member who joined after the expense, unticked', async () => {
  await openDetail(buildExpense());
  await pressButton('Edit expense');

  expect(await screen.findByRole('checkbox', { name: 'Ayesha' })).not.toBeChecked();
});

test('shows the newer values after a version conflict', async () => {
  const expense = buildExpense();
  const newerExpense = { ...expense, title: 'Electricity and gas', version: 2 };
  await openDetail(expense, {
    [UPDATE_ROUTE]: createErrorReply(409, 'expense_version_conflict', { expense: newerExpense }),
  });
  await pressButton('Edit expense');
  await enterText('Title', 'Power');
  await pressButton('Save expense');

  expect(await screen.findByText('Someone else just changed this expense')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Electricity and gas');
});

test('keeps what was typed when an edit fails offline', async () => {
  const { setOnline } = await openDetail(buildExpense());
  await pressButton('Edit expense');
  await enterText('Title', 'Power');
  await setOnline(false);
  await pressButton('Save expense');

  expect(await screen.findByText('You’re offline. Connect and try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Power');
});

test('offers no edit or delete on another tenant’s expense', async () => {
  await openDetail(buildExpense({ createdByMemberId: minjun.id }));

  expect(screen.queryByRole('button', { name: 'Edit expense' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Delete expense' })).toBeNull();
});

test('restores a deleted expense from the toast', async () => {
  const expense = buildExpense();
  await openDetail(expense, {
    'DELETE /spaces/:spaceId/expenses/:expenseId': createReply(204),
    [RESTORE_ROUTE]: expense,
  });
  await pressButton('Delete expense');
  await pressButton('Delete');
  await pressButton('Undo');

  expect(await screen.findByText('Expense restored')).toBeOnTheScreen();
});
