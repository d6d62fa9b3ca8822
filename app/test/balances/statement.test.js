import { screen, waitFor } from '@testing-library/react-native';

import { addTermsToStatement } from '../../src/utils/balances';
import { expectText } from '../support/assertions';
import { pressButton } from '../support/interactions';
import { ayesha, sita } from '../support/members';
import { enqueueExpense } from '../support/outbox';
import { PENDING_REPLY } from '../support/startApiStub';
import { buildTransfer, renderBalancesTab, space } from './balanceFixtures';

const STATEMENT_ROUTE = 'GET /spaces/:spaceId/members/:memberId/statement';

const expenseLine = {
  type: 'expense',
  id: 'gas',
  title: 'City gas',
  date: '2027-01-09',
  amountMinor: 60_000,
  paidMinor: 60_000,
  splitMode: 'equal',
  changeMinor: 30_000,
  netMinor: 30_000,
};
const settlementLine = {
  ...buildTransfer(ayesha, sita, 5000),
  type: 'settlement',
  date: '2027-01-02',
  note: 'In cash',
  changeMinor: -5000,
  netMinor: 0,
};

async function openOwnStatement(overrides) {
  const statement = {
    netMinor: 30_000,
    lastSettledDate: '2027-01-02',
    earlierEntryCount: 1,
    items: [expenseLine],
    nextCursor: null,
    ...overrides,
  };
  const app = await renderBalancesTab({
    [STATEMENT_ROUTE]: ({ query }) =>
      query.isEarlier === 'true' ? { ...statement, items: [settlementLine] } : statement,
  });
  await pressButton('You get back ₩30,000');
  await screen.findByText('Since last settled, on Jan 2');
  return app;
}

describe('a statement', () => {
  test.each([
    ['Paid ₩60,000', {}],
    ['Share of ₩60,000', { paidMinor: 0 }],
    ['18 of 92 days', { paidMinor: 0, splitMode: 'days', weight: 18, totalWeight: 92 }],
  ])('explains an expense as "%s"', async (expectedText, overrides) => {
    await openOwnStatement({ items: [{ ...expenseLine, ...overrides }] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('opens the expense of a row', async () => {
    const { api, getCurrentRoute } = await openOwnStatement();
    api.setRoutes({ 'GET /spaces/:spaceId/expenses/:expenseId': PENDING_REPLY });

    await pressButton(/City gas/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'ExpenseDetail',
      params: { expenseId: 'gas' },
    });
  });

  test('opens a settlement from the older history', async () => {
    await openOwnStatement();

    await pressButton('Show older history');
    await pressButton(/In cash/);

    await expectText('Jan 2, 2027');
  });

  test('ends at the balance that includes a pending expense', async () => {
    const { setOnline } = await openOwnStatement();
    await setOnline(false);

    await enqueueExpense(space.id);

    await waitFor(() =>
      expect(screen.getByLabelText('Balance after this: +₩35,000')).toBeOnTheScreen(),
    );
    expect(screen.getByText('You get back ₩35,000')).toBeOnTheScreen();
  });

  test('warns when its total differs from the balance', async () => {
    await openOwnStatement({ netMinor: 12_000 });

    await expectText(/aren’t in this list yet/);
  });
});

describe('addTermsToStatement', () => {
  const statement = { netMinor: 1000, items: [] };

  function buildTerm(entry, amountMinor, sign) {
    return { entry, sign, resource: buildTransfer(sita, ayesha, amountMinor) };
  }

  test('adds one line for a pending edit, with the difference', () => {
    const entry = { resourceType: 'settlement' };
    const terms = [buildTerm(entry, 300, -1), buildTerm(entry, 500, 1)];

    const { items } = addTermsToStatement(statement, terms, sita.id);

    expect(items).toMatchObject([{ changeMinor: 200, netMinor: 1200 }]);
  });

  test('lists the newest pending entry first', () => {
    const terms = [100, 20].map((amount) => buildTerm({ resourceType: 'settlement' }, amount, 1));

    const { items } = addTermsToStatement(statement, terms, sita.id);

    expect(items.map(({ netMinor }) => netMinor)).toEqual([1120, 1100]);
  });

  test('omits an entry between other members', () => {
    const terms = [buildTerm({ resourceType: 'settlement' }, 100, 1)];

    expect(addTermsToStatement(statement, terms, 'other-member')).toEqual(statement);
  });
});
