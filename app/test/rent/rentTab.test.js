import { addPeriods } from '@hanjip/domain/dates';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { advanceDateInBackground } from '../support/advanceDateInBackground';
import { buildMember, buildSpace, createSpaceRoutes } from '../support/builders';
import { pressButton } from '../support/interactions';
import { landlord, minjun, sita } from '../support/members';
import { renderApp } from '../support/renderApp';
import {
  buildCharge,
  buildPaidCharge,
  buildReceipt,
  buildSubmittedCharge,
  buildTenancy,
  createRentRoutes,
  CURRENT_PERIOD,
} from './rentFixtures';

const LAST_PERIOD = addPeriods(CURRENT_PERIOD, -1);

async function openRentTab(member, options = {}) {
  const { charges, tenancies = [buildTenancy(sita)], bankDetails = null, routes } = options;
  const space = buildSpace({ member, bankDetails });
  const members = [...new Set([member, landlord, sita, minjun])];
  const app = await renderApp({
    route: { name: 'Space', params: { spaceId: space.id, screen: 'Rent' } },
    routes: {
      ...createSpaceRoutes({ space, members }),
      ...createRentRoutes({ tenancies, charges }),
      ...routes,
    },
  });
  return { ...app, space };
}

describe('a tenant', () => {
  test('sees how soon the rent is due', async () => {
    await openRentTab(sita, { charges: [buildCharge(sita)] });

    expect(await screen.findByText('Due in 3 days')).toBeOnTheScreen();
  });

  test('sees the days counted again when the app returns to the foreground', async () => {
    await openRentTab(sita, { charges: [buildCharge(sita)] });
    await screen.findByText('Due in 3 days');

    await advanceDateInBackground(3);

    expect(await screen.findByText('Due today')).toBeOnTheScreen();
  });

  test('reads a preset rejection reason as a sentence', async () => {
    const receipts = [buildReceipt({ decision: 'rejected', rejectReason: 'amount_unreadable' })];
    await openRentTab(sita, { charges: [buildCharge(sita, { status: 'rejected', receipts })] });

    expect(await screen.findByRole('alert')).toHaveTextContent(/The amount isn’t readable/);
  });

  test('copies the account number', async () => {
    const setString = jest.spyOn(Clipboard, 'setStringAsync');
    const bankDetails = { bankName: 'Hana', accountNumber: '110-123', accountHolder: 'Jiyoung' };
    await openRentTab(sita, { bankDetails });

    await pressButton('Copy account number');

    expect(setString).toHaveBeenCalledWith('110-123');
  });

  test('is told when the rent is not set', async () => {
    await openRentTab(sita, { tenancies: [buildTenancy(sita, { monthlyRentMinor: null })] });

    expect(await screen.findByText('Your rent isn’t set yet')).toBeOnTheScreen();
  });

  test('sees the charge become paid without refreshing', async () => {
    const { api, space } = await openRentTab(sita, { charges: [buildCharge(sita)] });
    await screen.findByText('Due in 3 days');

    const paidCharge = buildPaidCharge(sita, { decidedByMemberId: landlord.id });
    api.setRoutes(createRentRoutes({ charges: [paidCharge] }));
    await api.emitEvent({ type: 'charge.changed', spaceId: space.id });

    expect(await screen.findByText('Marked as paid by Jiyoung')).toBeOnTheScreen();
  });

  test('sees the lines of a charge and what is left of it', async () => {
    const lines = [
      { type: 'rent', amountMinor: 450_000 },
      { type: 'maintenance_fee', amountMinor: 50_000 },
    ];
    await openRentTab(sita, {
      charges: [buildCharge(sita, { amountMinor: 500_000, paidMinor: 200_000, lines })],
    });

    expect(await screen.findByText('Maintenance fee')).toBeOnTheScreen();
    expect(screen.getByText('₩300,000 left')).toBeOnTheScreen();
  });

  test('sees their credit', async () => {
    await openRentTab(sita, { tenancies: [buildTenancy(sita, { creditMinor: 900_000 })] });

    expect(await screen.findByText('₩900,000')).toBeOnTheScreen();
  });
});

describe('the manager', () => {
  test('sees how many tenants have paid', async () => {
    await openRentTab(landlord, {
      tenancies: [buildTenancy(sita), buildTenancy(minjun)],
      charges: [buildPaidCharge(sita), buildCharge(minjun)],
    });

    expect(await screen.findByText('1 of 2 paid')).toBeOnTheScreen();
  });

  test("sees an earlier month's unpaid charge below the current month", async () => {
    const charges = [buildCharge(sita, { period: LAST_PERIOD, isOverdue: true })];
    await openRentTab(landlord, { charges });

    expect(await screen.findByText('Unpaid from earlier months')).toBeOnTheScreen();
  });

  test("verifies an earlier month's receipt from the list", async () => {
    const route = 'POST /spaces/:spaceId/receipts/:receiptId/decision';
    const charge = buildSubmittedCharge(sita, { period: LAST_PERIOD });
    const { api } = await openRentTab(landlord, { charges: [charge], routes: { [route]: {} } });

    await pressButton('Verify');

    await screen.findByText('Receipt verified');
    expect(api.getRequests(route)).toMatchObject([
      { params: { receiptId: charge.latestReceipt.id }, body: { decision: 'verified' } },
    ]);
  });

  test('adds a charge for a missed month', async () => {
    const route = 'POST /spaces/:spaceId/rent-charges';
    const charges = [buildCharge(sita)];
    const { api } = await openRentTab(landlord, { charges, routes: { [route]: {} } });

    await pressButton('Previous month');
    await userEvent.press(await screen.findByText('Not charged'));
    await userEvent.press(await screen.findByLabelText('Add charge'));

    await screen.findByText('Charge added');
    expect(api.getRequests(route)[0].body).toEqual({
      currency: 'KRW',
      id: expect.any(String),
      memberId: sita.id,
      period: LAST_PERIOD,
      amountMinor: 450_000,
      dueDate: `${LAST_PERIOD}-25`,
    });
  });

  test('sees the first due date of a tenant whose rent starts in a later month', async () => {
    await openRentTab(landlord, { tenancies: [buildTenancy(sita, { startDate: '2099-01-26' })] });

    expect(await screen.findByText(/^First rent due Feb 25/)).toBeOnTheScreen();
  });

  test('opens the form of a tenant whose rent is not set', async () => {
    const tenancies = [buildTenancy(sita, { monthlyRentMinor: null })];
    const { getCurrentRoute } = await openRentTab(landlord, { tenancies });

    await userEvent.press(await screen.findByText('Set rent'));

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({
        name: 'TenancyForm',
        params: { memberId: sita.id },
      }),
    );
  });

  test('is invited to add a tenant to an empty property', async () => {
    await openRentTab(landlord, { tenancies: [] });

    expect(await screen.findByRole('button', { name: 'Invite a tenant' })).toBeOnTheScreen();
  });
});

test("an organiser sees their own charge above everyone else's", async () => {
  const organiser = buildMember({ name: 'Priya', isManager: true });
  await openRentTab(organiser, {
    tenancies: [buildTenancy(organiser), buildTenancy(sita)],
    charges: [buildCharge(organiser), buildCharge(sita)],
  });
  await screen.findByText('Upload receipt');
  await screen.findByText('Sita');

  const [firstText] = screen.getAllByText(/^(Upload receipt|Sita)$/);

  expect(firstText).toHaveTextContent('Upload receipt');
});

test('an organiser marks their own rent as paid without a receipt', async () => {
  const route = 'PUT /spaces/:spaceId/rent-charges/:chargeId/payment';
  const organiser = buildMember({ name: 'Priya', isManager: true });
  const charge = buildCharge(organiser);
  const { api } = await openRentTab(organiser, {
    tenancies: [buildTenancy(organiser)],
    charges: [charge],
    routes: { [route]: {} },
  });

  await pressButton('Mark as paid');
  await pressButton('Yes, it’s paid');

  await screen.findByText('Marked as paid');
  expect(api.getRequests(route)[0].params.chargeId).toBe(charge.id);
});
