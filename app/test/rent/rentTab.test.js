import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { advanceDateInBackground } from '../support/advanceDateInBackground';
import { expectText } from '../support/assertions';
import { buildSpace, createSpaceRoutes } from '../support/builders';
import { pressButton } from '../support/interactions';
import { landlord, minjun, sita } from '../support/members';
import { renderApp } from '../support/renderApp';
import {
  buildCharge,
  buildPaidCharge,
  buildReceipt,
  buildTenancy,
  createRentRoutes,
} from './rentFixtures';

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

    await expectText('Due in 3 days');
  });

  test('sees the days counted again when the app returns to the foreground', async () => {
    await openRentTab(sita, { charges: [buildCharge(sita)] });
    await screen.findByText('Due in 3 days');

    await advanceDateInBackground(3);

    await expectText('Due today');
  });

  test('sees the charge as overdue once its due date passes offline', async () => {
    const { setOnline } = await openRentTab(sita, { charges: [buildCharge(sita)] });
    await screen.findByText('Due in 3 days');
    await setOnline(false);

    await advanceDateInBackground(4);

    // The charge's card and its row in the history.
    await waitFor(() => expect(screen.getAllByText('Overdue')).toHaveLength(2));
  });

  test('reads a preset rejection reason as a sentence', async () => {
    const receipts = [buildReceipt({ decision: 'rejected', rejectReason: 'amount_unreadable' })];
    await openRentTab(sita, { charges: [buildCharge(sita, { status: 'rejected', receipts })] });

    await waitFor(() =>
      expect(screen.getByRole('alert')).toHaveTextContent(/The amount isn’t readable/),
    );
  });

  test('is not told of a receipt after reporting a cash payment', async () => {
    const receipts = [buildReceipt({ method: 'cash', hasPhoto: false })];
    await openRentTab(sita, { charges: [buildCharge(sita, { status: 'submitted', receipts })] });

    await expectText(/^Cash payment reported\./);
  });

  test('copies the account number', async () => {
    const setString = jest.spyOn(Clipboard, 'setStringAsync');
    const bankDetails = { bankName: 'Hana', accountNumber: '110-123', accountHolder: 'Jiyoung' };
    await openRentTab(sita, { bankDetails });

    await pressButton('Copy account number');

    expect(setString).toHaveBeenCalledWith('110-123');
  });

  test('sees a notice when the rent is not set', async () => {
    await openRentTab(sita, { tenancies: [buildTenancy(sita, { monthlyRentMinor: null })] });

    await expectText('Your rent isn’t set yet');
  });

  test('sees the charge become paid without refreshing', async () => {
    const { api, space } = await openRentTab(sita, { charges: [buildCharge(sita)] });
    await screen.findByText('Due in 3 days');

    const paidCharge = buildPaidCharge(sita, { decidedByMemberId: landlord.id });
    api.setRoutes(createRentRoutes({ charges: [paidCharge] }));
    await api.emitEvent({ type: 'charge.changed', spaceId: space.id });

    await expectText('Marked as paid by Jiyoung');
  });

  test('sees the lines of a charge and what is left of it', async () => {
    const lines = [
      { type: 'rent', amountMinor: 450_000 },
      { type: 'maintenance_fee', amountMinor: 50_000 },
    ];
    await openRentTab(sita, {
      charges: [buildCharge(sita, { amountMinor: 500_000, paidMinor: 200_000, lines })],
    });

    await expectText('Maintenance fee');
    expect(screen.getByText('₩300,000 left')).toBeOnTheScreen();
  });

  test('sees their credit', async () => {
    await openRentTab(sita, { tenancies: [buildTenancy(sita, { creditMinor: 900_000 })] });

    await expectText('₩900,000');
  });
});
