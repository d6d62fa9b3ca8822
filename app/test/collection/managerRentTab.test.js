import { addPeriods } from '@hanjip/domain/dates';
import { screen, waitFor } from '@testing-library/react-native';

import {
  buildCharge,
  buildPaidCharge,
  buildSubmittedCharge,
  buildTenancy,
  createRentRoutes,
  CURRENT_PERIOD,
} from '../rent/rentFixtures';
import { advanceDateInBackground } from '../support/advanceDateInBackground';
import { expectText } from '../support/assertions';
import { buildMember, buildSpace, createSpaceRoutes } from '../support/builders';
import { pressButton } from '../support/interactions';
import { landlord, minjun, sita } from '../support/members';
import { renderApp } from '../support/renderApp';
import { waitForRequest } from '../support/requests';
import { createErrorReply } from '../support/startApiStub';

const LAST_PERIOD = addPeriods(CURRENT_PERIOD, -1);
const MARK_PAID_ROUTE = 'PUT /spaces/:spaceId/rent-charges/:chargeId/payment';
const UNDO_ROUTE = 'DELETE /spaces/:spaceId/members/:memberId/rent-payments/:paymentId';
const GRID_ROUTE = 'GET /spaces/:spaceId/rent-grid';

async function openRentTab({
  member = landlord,
  tenancies = [buildTenancy(sita)],
  charges,
  routes,
}) {
  const space = buildSpace({ member });
  const app = await renderApp({
    route: { name: 'Space', params: { spaceId: space.id, screen: 'Rent' } },
    routes: {
      ...createSpaceRoutes({ space, members: [member, sita, minjun] }),
      ...createRentRoutes({ tenancies, charges }),
      [GRID_ROUTE]: { periods: [], rows: [] },
      ...routes,
    },
  });
  return { ...app, space };
}

/** The server's reply when it records the request's payment for `charge`. */
function createPaymentReply(charge) {
  return ({ body: { paymentId, amountMinor } }) =>
    buildPaidCharge(
      { id: charge.memberId },
      { id: charge.id, allocations: [{ paymentId, amountMinor }] },
    );
}

describe('marking a charge as paid', () => {
  test('records what is left of a partly paid charge', async () => {
    const charge = buildCharge(sita, { paidMinor: 200_000 });
    const routes = { [MARK_PAID_ROUTE]: createPaymentReply(charge) };
    await openRentTab({ charges: [charge], routes });
    await screen.findByText('₩250,000 left');

    await pressButton('Mark Sita as paid');

    await expectText('Sita paid ₩250,000');
  });

  test('is undone by deleting only that payment', async () => {
    const charge = buildCharge(sita);
    const routes = { [MARK_PAID_ROUTE]: createPaymentReply(charge), [UNDO_ROUTE]: {} };
    const { api } = await openRentTab({ charges: [charge], routes });
    await pressButton('Mark Sita as paid');

    await pressButton('Undo');

    await screen.findByText('The payment from Sita was undone');
    const { paymentId } = api.getRequests(MARK_PAID_ROUTE)[0].body;
    expect(api.getRequests(UNDO_ROUTE)).toMatchObject([{ params: { paymentId } }]);
  });

  test('offers no Undo when another phone recorded the payment first', async () => {
    const charge = buildCharge(sita);
    const routes = { [MARK_PAID_ROUTE]: buildPaidCharge(sita, { id: charge.id }) };
    await openRentTab({ charges: [charge], routes });

    await pressButton('Mark Sita as paid');

    await screen.findByText('This rent is already paid.');
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('shows the new remainder when the charge has changed', async () => {
    const charge = buildCharge(sita);
    const routes = { [MARK_PAID_ROUTE]: createErrorReply(409, 'charge_changed') };
    const { api } = await openRentTab({ charges: [charge], routes });
    await screen.findByText('Pending');
    const charges = [buildCharge(sita, { id: charge.id, paidMinor: 400_000 })];
    api.setRoutes(createRentRoutes({ tenancies: [buildTenancy(sita)], charges }));

    await pressButton('Mark Sita as paid');

    await expectText('₩50,000 left');
  });

  test("works for an organiser's own rent", async () => {
    const member = buildMember({ name: 'Priya', isManager: true });
    const charge = buildCharge(member);
    const routes = { [MARK_PAID_ROUTE]: createPaymentReply(charge) };
    await openRentTab({ member, tenancies: [buildTenancy(member)], charges: [charge], routes });

    await pressButton('Mark Priya as paid');

    await expectText('Priya paid ₩450,000');
  });

  test('is not offered while a receipt awaits review', async () => {
    await openRentTab({ charges: [buildSubmittedCharge(sita)] });

    await screen.findByRole('button', { name: 'Sita: Submitted. Open the charge' });

    expect(screen.queryByRole('button', { name: 'Mark Sita as paid' })).toBeNull();
  });
});

test("an earlier month's receipt keeps its row after the review", async () => {
  const charge = buildSubmittedCharge(sita, { period: LAST_PERIOD });
  const { api, space } = await openRentTab({ charges: [charge] });
  await screen.findByRole('button', { name: 'Verify' });

  api.setRoutes(createRentRoutes({ tenancies: [buildTenancy(sita)], charges: [] }));
  await api.emitEvent({ type: 'charge.changed', spaceId: space.id });

  await expectText('Reviewed');
});

test("lists an earlier month's unpaid rent below the current month", async () => {
  await openRentTab({ charges: [buildCharge(sita, { period: LAST_PERIOD, isOverdue: true })] });

  await expectText('Unpaid from earlier months');
});

test('a charge added manually includes the fee and is not due before moving in', async () => {
  const route = 'POST /spaces/:spaceId/rent-charges';
  const startDate = `${CURRENT_PERIOD}-18`;
  const tenancies = [buildTenancy(sita, { startDate, rentDay: 5, maintenanceFeeMinor: 50_000 })];
  const { api } = await openRentTab({ tenancies, routes: { [route]: {} } });

  await pressButton('Add a charge for Sita');
  await pressButton('Add charge');

  const { body } = await waitForRequest(api, route);
  expect(body).toMatchObject({ period: CURRENT_PERIOD, amountMinor: 500_000, dueDate: startDate });
});

test('states the first due date of a tenant whose rent starts in a later month', async () => {
  await openRentTab({ tenancies: [buildTenancy(sita, { startDate: '2099-01-26' })] });

  await expectText(/^First rent due Feb 25/);
});

test('a charge shows as overdue once its due date passes offline', async () => {
  const { setOnline } = await openRentTab({ charges: [buildCharge(sita)] });
  await screen.findByRole('button', { name: 'Mark Sita as paid' });
  await setOnline(false);

  await advanceDateInBackground(4);

  await expectText('Overdue');
});

test('the grid states each cell of a vacant room in words', async () => {
  const cells = [
    {
      period: '2026-12',
      state: 'partly_paid_overdue',
      entries: [{ state: 'partly_paid_overdue' }],
    },
    { period: '2027-01', state: 'vacant', entries: [] },
  ];
  const row = { key: 'room:302', room: '302', memberIds: [sita.id], isVacant: true, cells };
  await openRentTab({ routes: { [GRID_ROUTE]: { periods: ['2026-12', '2027-01'], rows: [row] } } });

  const name = 'Room 302. Vacant. December: Partly paid, overdue. January: Vacant';
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeOnTheScreen());
});

test('an empty property offers to add a tenant', async () => {
  const { getCurrentRoute } = await openRentTab({ tenancies: [] });

  await pressButton('Add tenant');

  expect(getCurrentRoute().name).toBe('AddTenant');
});

test("a tenant's row opens their account", async () => {
  await openRentTab({ charges: [buildCharge(sita, { paidMinor: 200_000 })] });

  await pressButton(/₩250,000 left/);

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Record payment' })).toBeOnTheScreen(),
  );
});
