import { screen, waitFor } from '@testing-library/react-native';

import { useOutboxStore } from '../../src/stores/outboxStore';
import { expectText } from '../support/assertions';
import { buildList } from '../support/builders';
import { pressButton } from '../support/interactions';
import { ayesha, minjun, sita } from '../support/members';
import { enqueueExpense } from '../support/outbox';
import { createErrorReply, createReply } from '../support/startApiStub';
import {
  BALANCES_ROUTE,
  buildBalances,
  buildTransfer,
  PLAN_ROUTE,
  renderBalancesTab,
  SETTLE_ROUTE,
  SETTLEMENTS_ROUTE,
  space,
  UNDO_ROUTE,
} from '../balances/balanceFixtures';

const UNAVAILABLE_TITLE = 'We can’t work this out now';

const otherTransfer = { ...buildTransfer(ayesha, minjun, 10_000), index: 0 };
const ownTransfer = { ...buildTransfer(ayesha, sita, 30_000), index: 1 };
const plan = {
  id: 'first-plan',
  isMinimal: true,
  transfers: [otherTransfer, ownTransfer],
  settledTransfers: [],
};

const OTHER_SETTLED_ROUTES = {
  [PLAN_ROUTE]: { ...plan, transfers: [ownTransfer], settledTransfers: [otherTransfer] },
  [BALANCES_ROUTE]: buildBalances([0, 30_000, 0, -30_000]),
};
const ALL_SETTLED_ROUTES = {
  [PLAN_ROUTE]: { ...plan, transfers: [], settledTransfers: plan.transfers },
  [BALANCES_ROUTE]: buildBalances([0, 0, 0, 0]),
};
const NEWER_PLAN_ROUTES = {
  [PLAN_ROUTE]: { ...plan, id: 'newer-plan', transfers: [buildTransfer(minjun, sita, 700)] },
  [BALANCES_ROUTE]: buildBalances([0, 700, -700, 0]),
};

async function openSimplify(routes) {
  const app = await renderBalancesTab({ [PLAN_ROUTE]: plan, ...routes });
  await pressButton('Simplify');
  await screen.findByText(/to go$/);
  return app;
}

function publishChange(api, routes) {
  api.setRoutes(routes);
  return api.emitEvent({ type: 'settlement.changed', spaceId: space.id });
}

describe('the Simplify sheet', () => {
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
    expect(api.getRequests(SETTLE_ROUTE)[0].body).toMatchObject({
      fromMemberId: ayesha.id,
      toMemberId: sita.id,
      amountMinor: 30_000,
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

  test('checks a transfer that another member settles', async () => {
    const { api } = await openSimplify();

    await publishChange(api, OTHER_SETTLED_ROUTES);

    await screen.findByText('The fewest possible · 1 of 2 settled');
    expect(screen.getByText('Ayesha pays Minjun')).toBeOnTheScreen();
    expect(screen.getByText('Settled')).toBeOnTheScreen();
  });

  test('lists a transfer that was settled before it opened', async () => {
    await openSimplify(OTHER_SETTLED_ROUTES);

    expect(screen.getByText('Ayesha paid Minjun')).toBeOnTheScreen();
  });

  test('marks a transfer that is settled offline as pending', async () => {
    const { setOnline } = await openSimplify();
    await setOnline(false);

    await pressButton(/Mark settled/);

    await screen.findByText('1 transfer to go');
    expect(screen.queryByRole('button', { name: /Mark settled/ })).toBeNull();
  });

  test('leaves nothing in the outbox when another member has just settled the transfer', async () => {
    await openSimplify({ [SETTLE_ROUTE]: createErrorReply(409, 'transfer_already_settled') });

    await pressButton(/Mark settled/);

    await screen.findAllByText('This transfer is already marked settled.');
    await waitFor(() => expect(useOutboxStore.getState().entries).toEqual([]));
  });

  test('shows confetti when the last transfer is settled', async () => {
    const { api } = await openSimplify(OTHER_SETTLED_ROUTES);

    await publishChange(api, ALL_SETTLED_ROUTES);

    await waitFor(() =>
      expect(screen.getByTestId('confetti', { includeHiddenElements: true })).toBeOnTheScreen(),
    );
  });

  test('follows a settlement that it missed while offline', async () => {
    const { api, setOnline } = await openSimplify(OTHER_SETTLED_ROUTES);
    await setOnline(false);
    api.setRoutes(ALL_SETTLED_ROUTES);

    await setOnline(true);

    await waitFor(() =>
      expect(screen.getByTestId('confetti', { includeHiddenElements: true })).toBeOnTheScreen(),
    );
  });

  test('shares the open transfers with every name written out', async () => {
    const { adapters } = await openSimplify(OTHER_SETTLED_ROUTES);

    await pressButton('Share these transfers');

    expect(adapters.sharing.shareText).toHaveBeenCalledWith(
      'To settle up in Mapo House:\nAyesha pays Sita ₩30,000',
    );
  });
});

describe('an outdated plan', () => {
  async function openOutdatedPlan() {
    const app = await openSimplify();
    await publishChange(app.api, NEWER_PLAN_ROUTES);
    await screen.findByText('Balances have changed');
    return app;
  }

  test('keeps its transfers without claiming that they settle everyone', async () => {
    await openOutdatedPlan();

    expect(screen.getByText('Ayesha pays you')).toBeOnTheScreen();
    expect(screen.queryByText(/to go$/)).toBeNull();
  });

  test('is replaced on request', async () => {
    await openOutdatedPlan();

    await pressButton('Update');

    await expectText('Minjun pays you');
  });

  test('checks a transfer that another member settles', async () => {
    const { api } = await openOutdatedPlan();
    const settlement = {
      ...buildTransfer(ayesha, sita, 30_000),
      transferId: ownTransfer.id,
      settledAt: new Date().toISOString(),
    };

    await publishChange(api, { [SETTLEMENTS_ROUTE]: buildList([settlement]) });

    await expectText('Settled');
  });

  test('passes the transfer’s id through Record payment', async () => {
    const { api } = await openOutdatedPlan();
    await pressButton(/Mark settled/);

    await pressButton('Save payment');

    await screen.findByText('Payment of ₩30,000 recorded');
    expect(api.getRequests(SETTLE_ROUTE)).toMatchObject([
      { body: { transferId: ownTransfer.id, allowsOutdatedTransfer: true } },
    ]);
  });

  test('keeps the transfer’s id when only the server detects that it is outdated', async () => {
    const { api } = await openSimplify({
      [SETTLE_ROUTE]: ({ body }) =>
        body.allowsOutdatedTransfer
          ? createReply(201, body)
          : createErrorReply(409, 'transfer_outdated'),
    });
    await pressButton(/Mark settled/);

    await pressButton('Save payment');

    await screen.findByText('Payment of ₩30,000 recorded');
    expect(api.getRequests(SETTLE_ROUTE).at(-1).body.transferId).toBe(ownTransfer.id);
  });
});

describe('a cached plan that contradicts the balances', () => {
  /** Caches a plan without transfers, then publishes balances in which ₩40,000 is owed. */
  async function cacheSettledPlan() {
    const settledBalances = buildBalances([0, 0, 0, 0]).items.map((balance) => ({
      ...balance,
      paidMinor: 100,
      shareMinor: 100,
    }));
    const app = await renderBalancesTab({
      [PLAN_ROUTE]: { ...plan, transfers: [] },
      [BALANCES_ROUTE]: buildList(settledBalances),
    });
    await pressButton('Simplify');
    await pressButton('Done');
    await publishChange(app.api, { [BALANCES_ROUTE]: buildBalances([0, 30_000, 10_000, -40_000]) });
    await screen.findByText('−₩40,000');
    return app;
  }

  test('is not shown offline', async () => {
    const { setOnline } = await cacheSettledPlan();
    await setOnline(false);

    await pressButton('Simplify');

    await expectText(UNAVAILABLE_TITLE);
  });

  test('is not shown while the request fails', async () => {
    const { api } = await cacheSettledPlan();
    api.setRoutes({ [PLAN_ROUTE]: createErrorReply(500, 'internal_error') });

    await pressButton('Simplify');

    await expectText(UNAVAILABLE_TITLE);
  });

  test('is replaced on Retry', async () => {
    const { api } = await cacheSettledPlan();
    await pressButton('Simplify');
    await screen.findByText(UNAVAILABLE_TITLE);
    api.setRoutes({ [PLAN_ROUTE]: plan });

    await pressButton('Retry');

    await expectText('2 transfers to go');
  });
});

test('shows no plan that a pending expense contradicts', async () => {
  await renderBalancesTab({
    [PLAN_ROUTE]: plan,
    'POST /spaces/:spaceId/expenses': createErrorReply(500, 'internal_error'),
  });
  await enqueueExpense(space.id);

  await pressButton('Simplify');

  await expectText(UNAVAILABLE_TITLE);
});
