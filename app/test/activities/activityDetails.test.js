import { screen, waitFor } from '@testing-library/react-native';

import { expectText } from '../support/assertions';
import { buildList, createSpaceRoutes } from '../support/builders';
import { minjun, sita } from '../support/members';
import { renderApp } from '../support/renderApp';
import { space } from '../expenses/expenseFixtures';

const EXPENSE_DETAILS = { expenseId: 'gas', title: 'Gas', amountMinor: 66_000 };

function renderActivity(type, details) {
  const activity = {
    id: 1,
    type,
    actorMemberId: sita.id,
    createdAt: new Date().toISOString(),
    details,
  };
  return renderApp({
    route: { name: 'Activity', params: { spaceId: space.id } },
    routes: {
      ...createSpaceRoutes({ space, members: [sita, minjun] }),
      'GET /spaces/:spaceId/activity': buildList([activity]),
    },
  });
}

test('an edit shows the value before and after', async () => {
  const changes = [{ field: 'category', before: 'other', after: 'utilities' }];

  await renderActivity('expense_changed', { ...EXPENSE_DETAILS, changes });

  await waitFor(() =>
    expect(screen.getByLabelText('Category changed from Other to Utilities')).toBeOnTheScreen(),
  );
});

test('a refund has a negative amount', async () => {
  await renderActivity('expense_added', { ...EXPENSE_DETAILS, isRefund: true });

  await expectText('−₩66,000');
});

test('a payment shows its date and note', async () => {
  await renderActivity('settlement_recorded', {
    fromMemberId: sita.id,
    toMemberId: minjun.id,
    amountMinor: 20_000,
    settlementDate: '2027-01-05',
    note: 'In cash',
  });

  await expectText('Paid on Jan 5, 2027');
  expect(screen.getByText('In cash')).toBeOnTheScreen();
});
