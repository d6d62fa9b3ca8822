import { screen } from '@testing-library/react-native';

import { buildList } from '../support/builders';
import { pressButton } from '../support/pressButton';
import { minjun, renderLedgerScreen, sita } from './balanceFixtures';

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

describe('Activity', () => {
  it('shows who edited an expense, with the old and new amounts', async () => {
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

  it("restores the user's deleted expense", async () => {
    const { api } = await renderActivity('expense_deleted', { isDeleted: true });

    await pressButton('Restore Gas');

    await screen.findByText(/restored/i);
    expect(api.getRequests(RESTORE_ROUTE)[0].params.expenseId).toBe('gas-expense');
  });

  it("offers no restore for another member's expense", async () => {
    await renderActivity('expense_deleted', { actor: minjun, isDeleted: true });

    expect(screen.queryByText('Restore')).not.toBeOnTheScreen();
  });

  it('offers no restore once the expense is back', async () => {
    await renderActivity('expense_deleted', { isDeleted: false });

    expect(screen.queryByText('Restore')).not.toBeOnTheScreen();
  });
});
