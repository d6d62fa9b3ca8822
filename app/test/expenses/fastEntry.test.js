import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { getDeviceDate } from '../../src/utils/deviceDate';
import { expectText } from '../support/assertions';
import { buildExpensePage, createSpaceRoutes } from '../support/builders';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { ayesha, minjun, sita } from '../support/members';
import { renderApp } from '../support/renderApp';
import { waitForRequest } from '../support/requests';
import { createReply, PENDING_REPLY } from '../support/startApiStub';
import { acceptExpense, buildExpense, CREATE_ROUTE, LIST_ROUTE, space } from './expenseFixtures';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const SUGGESTIONS_ROUTE = 'GET /spaces/:spaceId/expense-suggestions';
const COUPLE_PARTICIPANTS = [
  { memberId: sita.id, weight: 2 },
  { memberId: minjun.id, weight: 1 },
];

function openForm({ suggestions, routes, params } = {}) {
  return renderApp({
    route: { name: 'AddExpense', params: { spaceId: space.id, ...params } },
    routes: {
      ...createSpaceRoutes({ space, members: [sita, minjun, ayesha] }),
      [CREATE_ROUTE]: acceptExpense,
      [SUGGESTIONS_ROUTE]: {
        recentExpenses: [],
        titleCategories: [],
        exchangeRates: [],
        defaultSplit: null,
        ...suggestions,
      },
      ...routes,
    },
  });
}

async function saveExpense(api) {
  await pressButton('Save expense');
  return (await waitForRequest(api, CREATE_ROUTE)).body;
}

describe('the amount', () => {
  test('¥12,800 in a won space switches to yen and is not saved without a rate', async () => {
    const { api } = await openForm();
    await enterText('Amount', '¥12,800');
    await enterText('Title', 'Ramen');
    await pressButton('Save expense');

    await expectText('Enter the exchange rate.');
    expect(screen.getByRole('button', { name: 'Currency, JPY' })).toBeOnTheScreen();
    expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
  });

  test('a key inserts at the cursor, and the result appears above the expression', async () => {
    await openForm();
    await enterText('Amount', '12+500');
    const input = screen.getByLabelText('Amount');
    fireEvent(input, 'focus');
    fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 2, end: 2 } } });
    await pressButton('Three zeros');

    expect(input).toHaveDisplayValue('12,000+500');
    expect(screen.getByText('12,500')).toBeOnTheScreen();
  });

  test('has its own error in a custom split', async () => {
    await openForm();
    await pressControl('tab', 'Custom');
    await enterText('Share for You', '50');
    await enterText('Amount', '100.015');

    expect(screen.getByText(/no decimals/)).toBeOnTheScreen();
    expect(screen.queryByText(/must total/)).toBeNull();
  });

  test('that a housemate entered on the same day is a warning and can be saved', async () => {
    const page = buildExpensePage([buildExpense({ createdByMemberId: minjun.id })]);
    const { api } = await openForm({ routes: { [LIST_ROUTE]: page } });
    await enterText('Amount', '60000');
    await enterText('Title', 'Power');
    await screen.findByText(/Minjun already added “Electricity”/);

    expect(await saveExpense(api)).toMatchObject({ amountMinor: 60_000 });
  });
});

describe('Paste', () => {
  test('fills the form from a card’s cancellation message', async () => {
    getStringAsync.mockResolvedValue('가온카드 승인취소 23,400원 망원마트');
    const { api } = await openForm();
    await pressButton('Paste');
    await screen.findByText('You received');

    expect(await saveExpense(api)).toMatchObject({
      amountMinor: 23_400,
      title: '망원마트',
      isRefund: true,
    });
  });

  test('states that other text has no amount', async () => {
    getStringAsync.mockResolvedValue('See you at 7:30, room 301');
    await openForm();
    await pressButton('Paste');

    await expectText(/No amount found/);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });
});

test('a recent title prefills its category and split', async () => {
  const expense = buildExpense({
    title: 'Bin bags',
    splitMode: 'shares',
    shares: COUPLE_PARTICIPANTS,
  });
  const titleCategories = [{ title: 'Bin bags', category: 'utilities' }];
  const { api } = await openForm({ suggestions: { recentExpenses: [expense], titleCategories } });
  await enterText('Amount', '9000');
  await pressControl('radio', 'Bin bags');

  expect(await saveExpense(api)).toMatchObject({
    title: 'Bin bags',
    category: 'utilities',
    splitMode: 'shares',
    participants: COUPLE_PARTICIPANTS,
  });
});

test('a duplicate is a new expense dated today', async () => {
  const expense = buildExpense({ expenseDate: '2024-08-01' });
  const { api } = await openForm({
    params: { duplicatedExpenseId: expense.id },
    routes: { 'GET /spaces/:spaceId/expenses/:expenseId': expense },
  });

  const request = await saveExpense(api);

  expect(request).toMatchObject({ title: 'Electricity', expenseDate: getDeviceDate() });
  expect(request.id).not.toBe(expense.id);
});

describe('the default split', () => {
  const defaultSplit = {
    splitMode: 'shares',
    participants: COUPLE_PARTICIPANTS,
    newMemberIds: [],
    isOutdated: false,
  };

  test('is saved with a newcomer after a review', async () => {
    const route = 'PUT /spaces/:spaceId/default-split';
    const { api } = await openForm({
      suggestions: {
        defaultSplit: { ...defaultSplit, newMemberIds: [ayesha.id], isOutdated: true },
      },
      routes: { [route]: { defaultSplit } },
    });
    await pressButton('Review');
    await pressButton('Save as the default split');

    expect((await waitForRequest(api, route)).body).toEqual({
      splitMode: 'shares',
      participants: [...COUPLE_PARTICIPANTS, { memberId: ayesha.id, weight: 1 }],
    });
  });

  test('stays in the open form after its removal', async () => {
    const { api } = await openForm({
      suggestions: { defaultSplit },
      routes: { 'DELETE /spaces/:spaceId/default-split': createReply(204) },
    });
    await screen.findByLabelText('Shares for You');
    api.setRoutes({ [SUGGESTIONS_ROUTE]: PENDING_REPLY });
    await pressButton('Remove the default split');
    await pressButton('Remove');
    await screen.findByText('Default split removed');

    expect(screen.getByLabelText('Shares for You')).toHaveDisplayValue('2');
  });
});
