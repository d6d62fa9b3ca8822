import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { ayesha, minjun, sita } from '../support/members';
import { createErrorReply } from '../support/startApiStub';
import {
  buildPayment,
  renderBalancesTab,
  SETTLE_ROUTE,
  space,
  UNDO_ROUTE,
} from './balanceFixtures';

describe('the Simplify sheet', () => {
  const PLAN_ROUTE = 'POST /spaces/:spaceId/settlement-plan';

  const ownTransfer = buildPayment(ayesha, sita, 30_000);
  const otherTransfer = buildPayment(ayesha, minjun, 10_000);
  const plan = { id: 'first-plan', isMinimal: true, transfers: [otherTransfer, ownTransfer] };
  const newerPlan = {
    id: 'newer-plan',
    isMinimal: true,
    transfers: [buildPayment(minjun, sita, 700)],
  };

  async function openSimplify(routes) {
    const app = await renderBalancesTab({ [PLAN_ROUTE]: plan, ...routes });
    await pressButton('Simplify');
    await screen.findByText(/in total/);
    return app;
  }

  function publishPlan(api, latestPlan) {
    api.setRoutes({ [PLAN_ROUTE]: latestPlan });
    return api.emitEvent({ type: 'settlement.changed', spaceId: space.id });
  }

  test('states the total of a minimal plan', async () => {
    await openSimplify();

    expect(screen.getByText('The fewest possible · ₩40,000 in total')).toBeOnTheScreen();
  });

  test('does not claim the fewest transfers without proof', async () => {
    await openSimplify({ [PLAN_ROUTE]: { ...plan, isMinimal: false } });

    expect(screen.getByText('₩40,000 in total')).toBeOnTheScreen();
  });

  test('offers Mark settled only where the user is permitted', async () => {
    await openSimplify();

    expect(screen.getByRole('button', { name: /Mark settled/ })).toHaveAccessibleName(
      'Mark settled: Ayesha pays you',
    );
  });

  test('settles a transfer by its id', async () => {
    const { api } = await openSimplify();

    await pressButton(/Mark settled/);

    await screen.findByText('Payment of ₩30,000 recorded');
    expect(api.getRequests(SETTLE_ROUTE)[0].body).toEqual({
      ...ownTransfer,
      id: expect.any(String),
      transferId: ownTransfer.id,
    });
  });

  test('undoes a settlement from its toast', async () => {
    const { api } = await openSimplify();
    await pressButton(/Mark settled/);

    await pressButton('Undo');

    await screen.findByText('Payment undone');
    expect(api.getRequests(UNDO_ROUTE)[0].params.settlementId).toBe(
      api.getRequests(SETTLE_ROUTE)[0].body.id,
    );
  });

  test('drops a transfer that another member settles', async () => {
    const { api } = await openSimplify();

    await publishPlan(api, { ...plan, transfers: [ownTransfer] });

    expect(await screen.findByText('1 transfer settles everyone')).toBeOnTheScreen();
  });

  test('keeps a replaced plan on screen with a warning', async () => {
    const { api } = await openSimplify();

    await publishPlan(api, newerPlan);

    await screen.findByText('Balances have changed');
    expect(screen.getByText('Ayesha pays you')).toBeOnTheScreen();
  });

  test('shows the newer plan on request', async () => {
    const { api } = await openSimplify();
    await publishPlan(api, newerPlan);

    await pressButton('Update');

    expect(await screen.findByText('Minjun pays you')).toBeOnTheScreen();
  });

  test('opens Record payment prefilled for an outdated transfer', async () => {
    await openSimplify({ [SETTLE_ROUTE]: createErrorReply(409, 'transfer_outdated') });

    await pressButton(/Mark settled/);

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('30,000');
    expect(screen.getByRole('button', { name: 'From, Ayesha' })).toBeOnTheScreen();
  });

  test('shares the transfers with every name written out', async () => {
    const { adapters } = await openSimplify();

    await pressButton('Share these transfers');

    expect(adapters.sharing.shareText).toHaveBeenCalledWith(
      'To settle up in Mapo House:\nAyesha pays Sita ₩30,000\nAyesha pays Minjun ₩10,000',
    );
  });
});
