import { act, screen } from '@testing-library/react-native';

import { enqueueExpense } from '../../src/stores/expenseQueueStore';
import { buildList } from '../support/builders';
import { pressButton } from '../support/pressButton';
import {
  ayesha,
  BALANCES_ROUTE,
  buildBalances,
  buildPayment,
  minjun,
  renderBalancesTab,
  SETTLEMENTS_ROUTE,
  sita,
  space,
  UNDO_ROUTE,
} from './balanceFixtures';

function buildSettlement(sender, receiver) {
  const settledAt = new Date().toISOString();
  return { ...buildPayment(sender, receiver, 5000), settledAt, recordedByMemberId: sender.id };
}

describe('the Balances tab', () => {
  it('lists the user first, then credits before debts, without a settled landlord', async () => {
    await renderBalancesTab({ [BALANCES_ROUTE]: buildBalances([0, -1000, -2000, 3000]) });

    const names = screen.getAllByText(/^(You|Jiyoung|Minjun|Ayesha)$/);

    expect(names).toHaveLength(3);
    ['You', 'Ayesha', 'Minjun'].forEach((name, index) =>
      expect(names[index]).toHaveTextContent(name),
    );
  });

  it('lists a landlord who is owed money', async () => {
    await renderBalancesTab({ [BALANCES_ROUTE]: buildBalances([500, -500, 0, 0]) });

    expect(screen.getByText('Jiyoung')).toBeOnTheScreen();
  });

  it("follows another member's expense without a refresh", async () => {
    const { api } = await renderBalancesTab();
    api.setRoutes({ [BALANCES_ROUTE]: buildBalances([0, -5000, 5000, 0]) });

    await api.emitEvent({ type: 'expense.changed', spaceId: space.id });

    expect(await screen.findByText('You owe')).toBeOnTheScreen();
  });

  it('explains how a net adds up', async () => {
    const balance = {
      memberId: minjun.id,
      paidMinor: 900,
      shareMinor: 300,
      sentMinor: 50,
      receivedMinor: 200,
      netMinor: 450,
    };
    await renderBalancesTab({ [BALANCES_ROUTE]: buildList([balance]) });

    await pressButton(/Minjun/);

    for (const amount of ['+₩900', '−₩300', '+₩50', '−₩200']) {
      expect(await screen.findByText(amount)).toBeOnTheScreen();
    }
  });

  it('shows the empty state before the first expense', async () => {
    await renderBalancesTab({ [BALANCES_ROUTE]: buildBalances([0, 0, 0, 0]) });

    expect(screen.getByText('Nothing to split yet')).toBeOnTheScreen();
  });

  it('says that a queued expense is not included', async () => {
    const { setOnline } = await renderBalancesTab();
    await setOnline(false);

    await act(() => enqueueExpense(space.id, { id: 'queued-expense' }));

    expect(await screen.findByText(/1 expense hasn’t synced yet/)).toBeOnTheScreen();
  });

  it('undoes a payment that the user received', async () => {
    const settlement = buildSettlement(ayesha, sita);
    const { api } = await renderBalancesTab({ [SETTLEMENTS_ROUTE]: buildList([settlement]) });

    await pressButton(/Ayesha paid you/);
    await pressButton('Undo payment');

    await screen.findByText('Payment undone');
    expect(api.getRequests(UNDO_ROUTE)[0].params.settlementId).toBe(settlement.id);
  });

  it('offers no undo for a payment between two other members', async () => {
    await renderBalancesTab({ [SETTLEMENTS_ROUTE]: buildList([buildSettlement(ayesha, minjun)]) });

    await pressButton(/Ayesha paid Minjun/);

    await screen.findByText('Recorded by');
    expect(screen.queryByText('Undo payment')).not.toBeOnTheScreen();
  });
});
