import { screen } from '@testing-library/react-native';

import { getMoveOutStep } from '../../src/components/deposits/MoveOutActions';
import { buildCharge } from '../rent/rentFixtures';
import { pressButton } from '../support/interactions';
import { landlord, minjun } from '../support/members';
import { createErrorReply, PENDING_REPLY } from '../support/startApiStub';
import { DEPOSIT, renderDepositRoute } from './depositFixtures';

const MOVE_OUT_PATH = '/spaces/:spaceId/members/:memberId/move-out';

const STATEMENT = {
  memberId: minjun.id,
  endDate: '2027-02-28',
  deposit: DEPOSIT,
  creditMinor: 0,
  unpaidCharges: [buildCharge(minjun, { id: 'charge', period: '2027-01', paidMinor: 200_000 })],
  unpaidRentMinor: 250_000,
  upcomingCharges: [{ period: '2027-02', amountMinor: 450_000, lines: [] }],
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
    routes: { [`GET ${MOVE_OUT_PATH}`]: { ...STATEMENT, ...overrides }, ...routes },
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

  expect(await screen.findByText('₩450,000 of rent is paid ahead')).toBeOnTheScreen();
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

  expect(await screen.findByText(/you returned ₩1,200,000 to/)).toBeOnTheScreen();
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

  expect(await screen.findByText('19 days not billed yet · Due Mar 10')).toBeOnTheScreen();
});

test('shows a tenant the deductions and the rent still to fall due', async () => {
  await renderStatement({ member: minjun });

  expect(await screen.findByText('Broken window')).toBeOnTheScreen();
  expect(screen.getByText('February 2027, still to fall due')).toBeOnTheScreen();
});

test('a billed cost that is still to fall due has its own line', async () => {
  const lines = [
    { type: 'rent', amountMinor: 123_000 },
    { type: 'extra', title: 'Gas', amountMinor: 40_000 },
  ];

  await renderStatement({ upcomingCharges: [{ period: '2027-02', amountMinor: 163_000, lines }] });

  expect(await screen.findByText('Gas')).toBeOnTheScreen();
  expect(screen.getByText(/₩40,000/)).toBeOnTheScreen();
  expect(screen.getByText(/₩123,000/)).toBeOnTheScreen();
});

test('a billed cost that is already charged is not listed again', async () => {
  const lines = [
    { type: 'extra', title: 'Gas', amountMinor: 40_000 },
    { type: 'rent', amountMinor: 123_000 },
  ];

  await renderStatement({ upcomingCharges: [{ period: '2027-02', amountMinor: 123_000, lines }] });

  expect(await screen.findByText(/₩123,000/)).toBeOnTheScreen();
  expect(screen.queryByText('Gas')).not.toBeOnTheScreen();
});
