import { screen } from '@testing-library/react-native';

import {
  parseConversion,
  serializeConversion,
} from '../../src/components/expenses/useTripConversion';
import { createSpaceRoutes } from '../support/builders';
import { enterText, pressButton } from '../support/interactions';
import { minjun, sita } from '../support/members';
import { renderApp } from '../support/renderApp';
import { acceptExpense, CREATE_ROUTE, space } from './expenseFixtures';

const GROUP = { ...space, kind: 'friend_group' };
const RAMEN = {
  expenseDate: '2027-04-20',
  amountMinor: 9120,
  original: { currency: 'JPY', amountMinor: 1000 },
};

test("a trip's next expense starts in the last currency and rate", async () => {
  const params = { spaceId: GROUP.id };
  const { navigate } = await renderApp({
    route: { name: 'AddExpense', params },
    routes: {
      ...createSpaceRoutes({ space: GROUP, members: [sita, minjun] }),
      [CREATE_ROUTE]: acceptExpense,
    },
  });
  await enterText('Amount', '¥1,000');
  await enterText('Rate for 1 JPY', '9.12');
  await enterText('Title', 'Ramen');
  await pressButton('Save expense');

  await navigate('AddExpense', params);

  expect(screen.getByLabelText('Rate for 1 JPY')).toHaveDisplayValue('9.12');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

test('a conversion lasts until the day after the expense', () => {
  const storedText = serializeConversion(RAMEN, GROUP);

  expect(parseConversion(storedText, '2027-04-21')).toEqual({ currency: 'JPY', rate: '9.12' });
  expect(parseConversion(storedText, '2027-04-22')).toBeNull();
});

test.each([
  ["an expense in the group's currency", { ...RAMEN, original: null }, GROUP],
  ['an expense in a property', RAMEN, space],
])('%s has no conversion', (_, expense, expenseSpace) => {
  const storedText = serializeConversion(expense, expenseSpace);

  expect(parseConversion(storedText, expense.expenseDate)).toBeNull();
});
