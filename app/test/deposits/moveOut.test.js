import { screen } from '@testing-library/react-native';

import { getMoveOutStep } from '../../src/components/deposits/MoveOutActions';
import { buildCharge, buildRentAccount, buildTenancy } from '../rent/rentFixtures';
import { expectText } from '../support/assertions';
import { pressButton } from '../support/interactions';
import { landlord, minjun } from '../support/members';
import { listRequestBodies } from '../support/requests';
import { createErrorReply, PENDING_REPLY } from '../support/startApiStub';
import { DEDUCTION, DEPOSIT, renderDepositRoute } from './depositFixtures';

const MEMBER_PATH = '/spaces/:spaceId/members/:memberId';
const MOVE_OUT_PATH = `${MEMBER_PATH}/move-out`;
const ACCOUNT_ROUTE = `GET ${MEMBER_PATH}/rent-account`;
const SAVE_TENANCY_ROUTE = `PUT ${MEMBER_PATH}/tenancy`;

const STATEMENT = {
  memberId: minjun.id,
  endDate: '2027-02-28',
  deposit: DEPOSIT,
  creditMinor: 0,
  unpaidCharges: [buildCharge(minjun, { id: 'charge', period: '2027-01', paidMinor: 200_000 })],
  unpaidRentMinor: 250_000,
  upcomingCharges: [
    { period: '2027-02', amountMinor: 450_000, lines: [{ type: 'rent', amountMinor: 450_000 }] },
  ],
  upcomingRentMinor: 450_000,
  rentFromDepositMinor: 700_000,
  refundMinor: 1_250_000,
  netMinor: -12_000,
  unbilledBills: [],
  moveOutOffer: null,
  prepaidRentMinor: 0,
  isClear: false,
  canSettle: true,
  settlement: null,
};

function renderStatement({ member, routes, ...overrides } = {}) {
  return renderDepositRoute('MoveOut', {
    member,
    routes: {
      [`GET ${MOVE_OUT_PATH}`]: { ...STATEMENT, ...overrides },
      [ACCOUNT_ROUTE]: buildRentAccount(minjun),
      ...routes,
    },
  });
}

test.each([
  ['setEndDate', 'there is no end date', landlord, { endDate: null }],
  ['settle', 'money is held', landlord, {}],
  ['recordPayment', 'a shortfall remains', landlord, { canSettle: false, refundMinor: -1 }],
  ['leave', 'everything is settled', landlord, { canSettle: false, refundMinor: 0 }],
  ['leave', 'a tenant is all clear', minjun, { isClear: true }],
  [null, 'a tenant is not clear', minjun, {}],
  [null, 'the tenant has left', landlord, { deposit: { hasLeft: true } }],
])('the next step is %s when %s', (expectedStep, _description, member, overrides) => {
  expect(getMoveOutStep({ ...STATEMENT, ...overrides }, member)).toBe(expectedStep);
});

test('names rent that is paid ahead while there is no end date', async () => {
  await renderStatement({ endDate: null, canSettle: false, prepaidRentMinor: 450_000 });

  await expectText('₩450,000 of rent is paid ahead');
});

test('warns of a deposit entry that is dated in the future', async () => {
  const entries = [{ ...DEDUCTION, date: '2099-01-05' }];

  await renderStatement({ deposit: { ...DEPOSIT, entries } });

  await expectText(/₩50,000 is dated Jan 5, 2099/);
});

describe('an earlier move-out date', () => {
  async function pickEarlierDate() {
    const tenancy = buildTenancy(minjun, { endDate: '2090-02-28', nextChargePeriod: '2090-03' });
    const charges = [buildCharge(minjun, { period: '2090-02', dueDate: '2090-02-25' })];
    const account = buildRentAccount(minjun, { tenancy, charges });
    const app = await renderStatement({
      routes: { [ACCOUNT_ROUTE]: account, [SAVE_TENANCY_ROUTE]: tenancy },
    });
    await screen.findByRole('button', { name: 'Change move-out date', disabled: false });
    await pressButton('Change move-out date');
    await pressButton('10');
    return app;
  }

  test('lists the charge that it voids', async () => {
    await pickEarlierDate();

    await expectText('February 2090 is voided');
  });

  test('is saved with the other terms unchanged', async () => {
    const { api } = await pickEarlierDate();

    await pressButton('Save');

    await screen.findByText('Lease saved');
    expect(listRequestBodies(api, SAVE_TENANCY_ROUTE)).toMatchObject([
      { endDate: '2090-02-10', monthlyRentMinor: 450_000, version: 1 },
    ]);
  });
});

test('labels a partly paid month as the rest of its rent', async () => {
  await renderStatement();

  await expectText('Rest of the rent for January 2027');
});

test('links an unpaid month to its charge', async () => {
  const routes = { 'GET /spaces/:spaceId/rent-charges/:chargeId': PENDING_REPLY };
  const { getCurrentRoute } = await renderStatement({ routes });

  await pressButton(/January 2027/);

  expect(getCurrentRoute()).toMatchObject({ name: 'ChargeDetail', params: { chargeId: 'charge' } });
});

test('shows the new figure when settling is refused because it changed', async () => {
  const routes = { [`POST ${MOVE_OUT_PATH}`]: createErrorReply(409, 'move_out_changed') };
  const { api } = await renderStatement({ routes });
  await pressButton('Record refund');
  api.setRoutes({ [`GET ${MOVE_OUT_PATH}`]: { ...STATEMENT, refundMinor: 1_200_000 } });

  await pressButton('Yes, settle');

  await expectText(/you returned ₩1,200,000 to/);
});

test('links the balance with housemates to Balances', async () => {
  const { getCurrentRoute } = await renderStatement();

  await pressButton('Settle up');

  await screen.findByRole('tab', { name: /Balances/ });
  expect(getCurrentRoute().name).toBe('Balances');
});

test('points out the days of a bill that are not billed yet', async () => {
  const bill = {
    billId: 'gas',
    title: 'Gas',
    waitingPeriods: [],
    nextDueDate: '2027-03-10',
    dayCount: 19,
  };

  await renderStatement({ unbilledBills: [bill] });

  await expectText('19 days not billed yet · Due Mar 10');
});

test('shows a tenant the deductions and the rent still to fall due', async () => {
  await renderStatement({ member: minjun });

  await expectText('Broken window');
  expect(screen.getByText('Rent for February 2027')).toBeOnTheScreen();
});

test('a billed cost that is still to fall due has its own line', async () => {
  const lines = [
    { type: 'rent', amountMinor: 123_000 },
    { type: 'extra', title: 'Gas', amountMinor: 40_000 },
  ];

  await renderStatement({ upcomingCharges: [{ period: '2027-02', amountMinor: 163_000, lines }] });

  await expectText('Gas');
  expect(screen.getByText(/₩40,000/)).toBeOnTheScreen();
  expect(screen.getByText(/₩123,000/)).toBeOnTheScreen();
});

test('a billed cost that is already charged is not listed again', async () => {
  const lines = [
    { type: 'extra', title: 'Gas', amountMinor: 40_000 },
    { type: 'rent', amountMinor: 123_000 },
  ];

  await renderStatement({ upcomingCharges: [{ period: '2027-02', amountMinor: 123_000, lines }] });

  await expectText(/₩123,000/);
  expect(screen.queryByText('Gas')).not.toBeOnTheScreen();
});
