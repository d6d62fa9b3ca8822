import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { getDeviceDate } from '../../src/utils/deviceDate';
import {
  addExpense,
  ayesha,
  CREATE_ROUTE,
  enterText,
  minjun,
  openExpensesTab,
  pressButton,
  sita,
} from './expenseFixtures';

async function openForm({ splitMode, ...options } = {}) {
  const app = await openExpensesTab(options);
  await pressButton('Add expense');
  await enterText('Amount', '10000');
  await enterText('Title', 'Gas');
  if (splitMode) await userEvent.press(screen.getByRole('tab', { name: splitMode }));
  return app;
}

async function getCreatedExpense(api) {
  await waitFor(() => expect(api.getRequests(CREATE_ROUTE)).toHaveLength(1));
  return api.getRequests(CREATE_ROUTE)[0].body;
}

test('needs only an amount and a title', async () => {
  const { api } = await openExpensesTab();
  await addExpense({ amount: '₩10,000', title: ' Rice ' });

  expect(await getCreatedExpense(api)).toEqual({
    id: expect.any(String),
    title: 'Rice',
    amountMinor: 10_000,
    category: 'other',
    expenseDate: getDeviceDate(),
    payerMemberId: sita.id,
    splitMode: 'equal',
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

test('blocks a custom split that exceeds the amount and says by how much', async () => {
  await openForm({ splitMode: 'Custom' });
  for (const name of ['You', 'Minjun', 'Ayesha']) await enterText(`Share for ${name}`, '3,334');

  expect(screen.getByText('₩2 over')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save expense' })).toBeDisabled();
});

test('blocks saving without a participant', async () => {
  await openForm({ members: [sita] });
  await userEvent.press(screen.getByRole('checkbox', { name: 'You' }));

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

  expect(await screen.findByText(/no decimals/)).toBeOnTheScreen();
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

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('AddExpense');
});
