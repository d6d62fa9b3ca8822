import { screen } from '@testing-library/react-native';

import { expectText } from '../support/assertions';
import { buildList, createSpaceRoutes } from '../support/builders';
import { pressButton } from '../support/interactions';
import { ayesha, minjun, sita } from '../support/members';
import { enqueueExpense } from '../support/outbox';
import {
  BALANCES_ROUTE,
  buildBalances,
  buildSettlement,
  renderBalancesTab,
  renderLedgerScreen,
  SETTLEMENTS_ROUTE,
  space,
  UNDO_ROUTE,
} from './balanceFixtures';

describe('the Balances tab', () => {
  test('lists the user first, then credits before debts, without a settled landlord', async () => {
    await renderBalancesTab({ [BALANCES_ROUTE]: buildBalances([0, -1000, -2000, 3000]) });

    const names = screen.getAllByText(/^(You|Jiyoung|Minjun|Ayesha)$/);

    expect(names).toHaveLength(3);
    ['You', 'Ayesha', 'Minjun'].forEach((name, index) =>
      expect(names[index]).toHaveTextContent(name),
    );
  });

  test('lists a landlord who is owed money', async () => {
    await renderBalancesTab({ [BALANCES_ROUTE]: buildBalances([500, -500, 0, 0]) });

    expect(screen.getByText('Jiyoung')).toBeOnTheScreen();
  });

  test("follows another member's expense without a refresh", async () => {
    const { api } = await renderBalancesTab();
    api.setRoutes({ [BALANCES_ROUTE]: buildBalances([0, -5000, 5000, 0]) });

    await api.emitEvent({ type: 'expense.changed', spaceId: space.id });

    await expectText('You owe');
  });

  test('offers no Simplify before the first expense', async () => {
    await renderBalancesTab({ [BALANCES_ROUTE]: buildBalances([0, 0, 0, 0]) });

    expect(screen.queryByRole('button', { name: 'Simplify' })).toBeNull();
  });

  test('offers no Record payment to the only member', async () => {
    await renderLedgerScreen('Space', {
      routes: {
        ...createSpaceRoutes({ space, members: [sita] }),
        [BALANCES_ROUTE]: buildBalances([0, 0, 0, 0]),
      },
    });
    await screen.findByText('Nothing to split yet');

    expect(screen.queryByRole('button', { name: 'Record payment' })).toBeNull();
  });

  test('shows the empty state before the first expense', async () => {
    await renderBalancesTab({ [BALANCES_ROUTE]: buildBalances([0, 0, 0, 0]) });

    expect(screen.getByText('Nothing to split yet')).toBeOnTheScreen();
  });

  test('includes a pending expense and shows a notice', async () => {
    const { setOnline } = await renderBalancesTab();
    await setOnline(false);

    await enqueueExpense(space.id);

    await expectText('+₩35,000');
    expect(screen.getByText('Includes 1 change that hasn’t synced yet.')).toBeOnTheScreen();
  });

  test('undoes a settlement that the user received', async () => {
    const settlement = buildSettlement(ayesha, sita);
    const { api } = await renderBalancesTab({ [SETTLEMENTS_ROUTE]: buildList([settlement]) });

    await pressButton(/Ayesha paid you/);
    await pressButton('Undo payment');

    await screen.findByText('Payment undone');
    expect(api.getRequests(UNDO_ROUTE)[0].params.settlementId).toBe(settlement.id);
  });

  test('offers no undo for a settlement between two other members', async () => {
    await renderBalancesTab({ [SETTLEMENTS_ROUTE]: buildList([buildSettlement(ayesha, minjun)]) });

    await pressButton(/Ayesha paid Minjun/);

    await screen.findByText('Recorded by');
    expect(screen.queryByText('Undo payment')).not.toBeOnTheScreen();
  });
});

describe('Activity', () => {
  const RESTORE_ROUTE = 'POST /spaces/:spaceId/expenses/:expenseId/restore';

  async function renderActivity(type, { actor = sita, isDeleted = false, details } = {}) {
    const activity = {
      id: 1,
      type,
      actorMemberId: actor.id,
      createdAt: new Date().toISOString(),
      details: { expenseId: 'gas-expense', title: 'Gas', amountMinor: 66_000, ...details },
      expense: { isDeleted, createdByMemberId: actor.id },
    };
    const app = await renderLedgerScreen('Activity', {
      routes: { 'GET /spaces/:spaceId/activity': buildList([activity]), [RESTORE_ROUTE]: {} },
    });
    await screen.findByText('Gas');
    return app;
  }

  test('shows who edited an expense, with the old and new amounts', async () => {
    const details = {
      previousTitle: 'Gas',
      previousAmountMinor: 60_000,
      changedFields: ['amountMinor', 'shares'],
    };

    await renderActivity('expense_changed', { actor: minjun, details });

    expect(screen.getByText(/^Edited by Minjun/)).toBeOnTheScreen();
    expect(screen.getByText('₩66,000')).toBeOnTheScreen();
    expect(screen.getByText('Was ₩60,000')).toBeOnTheScreen();
  });

  test("restores the user's deleted expense", async () => {
    const { api } = await renderActivity('expense_deleted', { isDeleted: true });

    await pressButton('Restore Gas');

    await screen.findByText(/restored/i);
    expect(api.getRequests(RESTORE_ROUTE)[0].params.expenseId).toBe('gas-expense');
  });

  test("offers no restore for another member's expense", async () => {
    await renderActivity('expense_deleted', { actor: minjun, isDeleted: true });

    expect(screen.queryByText('Restore')).not.toBeOnTheScreen();
  });

  test('offers no restore once the expense is restored', async () => {
    await renderActivity('expense_deleted', { isDeleted: false });

    expect(screen.queryByText('Restore')).not.toBeOnTheScreen();
  });
});
