import { screen, waitFor } from '@testing-library/react-native';

import { getDeviceDate } from '../../src/utils/deviceDate';
import { expectText } from '../support/assertions';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { ayesha, minjun, sita } from '../support/members';
import { waitForRequest } from '../support/requests';
import { createReply } from '../support/startApiStub';
import {
  addExpense,
  buildExpense,
  CREATE_ROUTE,
  DELETE_ROUTE,
  openExpensesTab,
  RESTORE_ROUTE,
  UPDATE_ROUTE,
} from './expenseFixtures';

describe('adding an expense', () => {
  async function openForm({ splitMode, ...options } = {}) {
    const app = await openExpensesTab(options);
    await pressButton('Add expense');
    await enterText('Amount', '10000');
    await enterText('Title', 'Gas');
    if (splitMode) await pressControl('tab', splitMode);
    return app;
  }

  async function getCreatedExpense(api) {
    const request = await waitForRequest(api, CREATE_ROUTE);
    return request.body;
  }

  test('needs only an amount and a title', async () => {
    const { api } = await openExpensesTab();
    await addExpense({ amount: '₩10,000', title: ' Rice ' });

    expect(await getCreatedExpense(api)).toEqual({
      id: expect.any(String),
      title: 'Rice',
      amountMinor: 10_000,
      currency: 'KRW',
      category: 'groceries',
      isRefund: false,
      note: null,
      original: null,
      payers: null,
      expenseDate: getDeviceDate(),
      payerMemberId: sita.id,
      splitMode: 'equal',
      periodStartDate: null,
      periodEndDate: null,
      items: null,
      participants: [sita, minjun, ayesha].map(({ id }) => ({ memberId: id })),
    });
  });

  test('shows each equal share while the amount is typed', async () => {
    await openForm();

    expect(screen.getByText('₩3,334')).toBeOnTheScreen();
    expect(screen.getAllByText('₩3,333')).toHaveLength(2);
  });

  test('unticks a tenant who has moved out', async () => {
    await openForm({ members: [sita, { ...minjun, hasMovedOut: true }] });

    expect(screen.getByRole('checkbox', { name: 'Minjun' })).not.toBeChecked();
  });

  test('blocks a custom split that exceeds the amount and shows the excess', async () => {
    await openForm({ splitMode: 'Custom' });
    for (const name of ['You', 'Minjun', 'Ayesha']) await enterText(`Share for ${name}`, '3,334');

    expect(screen.getByText('₩2 over')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save expense' })).toBeDisabled();
  });

  test('blocks saving without a participant', async () => {
    await openForm({ members: [sita] });
    await pressControl('checkbox', 'You');

    expect(screen.getByText('Choose at least one person')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save expense' })).toBeDisabled();
  });

  test('applies the usual split in one tap', async () => {
    const participants = [
      { memberId: sita.id, basisPoints: 6000 },
      { memberId: ayesha.id, basisPoints: 4000 },
    ];
    const { api } = await openForm({
      routes: { 'GET /spaces/:spaceId/usual-split': { participants } },
    });
    await pressButton('Use the usual split');
    await pressButton('Save expense');

    expect(await getCreatedExpense(api)).toMatchObject({ splitMode: 'percent', participants });
  });

  test('refuses decimals in won beside the field and keeps the text', async () => {
    const { api } = await openExpensesTab();
    await addExpense({ amount: '100.5' });

    await expectText(/no decimals/);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100.5');
    expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
  });

  test('saves once the field with the error is corrected', async () => {
    const { api } = await openExpensesTab();
    await addExpense({ title: ' ' });
    await screen.findByText('Fill this in to continue.');
    await enterText('Title', 'Rice');
    await pressButton('Save expense');

    expect(await getCreatedExpense(api)).toMatchObject({ title: 'Rice' });
  });

  test('asks before discarding a changed form', async () => {
    const { getCurrentRoute } = await openForm();
    await pressButton('Close');

    await expectText('Discard your changes?');
    expect(getCurrentRoute().name).toBe('AddExpense');
  });
});

describe('changing an expense', () => {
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

    const request = await waitForRequest(api, UPDATE_ROUTE);
    expect(request.body).toMatchObject({
      version: 1,
      amountMinor: 60_000,
      expenseDate: '2024-08-01',
      participants: shares.map(({ memberId, basisPoints }) => ({ memberId, basisPoints })),
    });
  });

  test('lists a member who joined after the expense, unticked', async () => {
    await openDetail(buildExpense());
    await pressButton('Edit expense');

    await waitFor(() => expect(screen.getByRole('checkbox', { name: 'Ayesha' })).not.toBeChecked());
  });

  test('sends an offline edit on reconnect', async () => {
    const { api, setOnline } = await openDetail(buildExpense());
    await setOnline(false);
    await pressButton('Edit expense');
    await enterText('Title', 'Power');
    await pressButton('Save expense');
    await screen.findByText('Waiting to sync');
    await setOnline(true);

    expect((await waitForRequest(api, UPDATE_ROUTE)).body).toMatchObject({
      title: 'Power',
      version: 1,
    });
  });

  test('offers no edit or delete on another tenant’s expense', async () => {
    await openDetail(buildExpense({ createdByMemberId: minjun.id }));

    expect(screen.queryByRole('button', { name: 'Edit expense' })).toBeNull();
    expect(screen.queryByRole('button', { name: 'Delete expense' })).toBeNull();
  });

  test('restores a deleted expense from the toast', async () => {
    const expense = buildExpense();
    await openDetail(expense, {
      [DELETE_ROUTE]: createReply(204),
      [RESTORE_ROUTE]: expense,
    });
    await pressButton('Delete expense');
    await pressButton('Delete');
    await pressButton('Undo');

    await expectText('Expense restored');
  });
});
