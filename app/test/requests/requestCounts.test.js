import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { AccountServices } from '../../src/navigation/AccountServices';
import { useDashboardQuery } from '../../src/queries/dashboard';
import { useActivityQuery } from '../../src/queries/expenses';
import { useExpenseSuggestions } from '../../src/queries/expenseSuggestions';
import { useHomeQuery } from '../../src/queries/home';
import { useUnreadNotificationCount } from '../../src/queries/notifications';
import { useSettlementPlan } from '../../src/queries/settlementPlan';
import { navigationRef } from '../../src/services/navigationRef';
import { useOutboxStore } from '../../src/stores/outboxStore';
import { getQueryClient } from '../../src/stores/sessionStore';
import {
  acceptExpense,
  CREATE_ROUTE,
  LIST_ROUTE,
  openExpensesTab,
  space,
} from '../expenses/expenseFixtures';
import {
  buildDashboard,
  buildHome,
  buildHomeSpace,
  buildPropertySummary,
} from '../home/homeFixtures';
import { buildList, buildMemberList, buildSpace, createSpaceRoutes } from '../support/builders';
import { buildProperty } from '../support/buildProperty';
import { pressControl } from '../support/interactions';
import { landlord, sita } from '../support/members';
import { enqueueExpense } from '../support/outbox';
import { renderApp } from '../support/renderApp';
import { renderComponent } from '../support/renderComponent';
import { createReply } from '../support/startApiStub';

const EXPENSE_EVENT = { type: 'expense.changed', spaceId: space.id };
const OUTBOX_TIMEOUT_MS = 60_000;
const SPACES_ROUTE = 'GET /spaces';

function waitUntilIdle() {
  return waitFor(() => expect(getQueryClient().isFetching()).toBe(0));
}

/** Events arrive in order, so the earlier ones are handled once this one has had its effect. */
async function waitForEvents(api) {
  const previousCount = api.getRequests(SPACES_ROUTE).length;
  await api.emitEvent({ type: 'membership.changed' });
  await waitFor(() => expect(api.getRequests(SPACES_ROUTE).length).toBeGreaterThan(previousCount));
  await waitUntilIdle();
}

/** Returns how many requests for `route` the app sends because of `action`. */
async function countRequests(api, action, route) {
  const previousCount = api.getRequests(route).length;
  await action();
  await waitUntilIdle();
  return api.getRequests(route).length - previousCount;
}

async function returnToForeground(api) {
  const previousCount = api.getSubscriptionCount();
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
  await waitFor(() => expect(api.getSubscriptionCount()).toBeGreaterThan(previousCount));
}

describe.each([
  ['tenant', 5],
  ['tenant', 50],
  ['landlord', 5],
  ['landlord', 50],
])('a %s of %i properties', (role, propertyCount) => {
  /** Every property has a late tenant and a lease that ends. Pushes are allowed. */
  async function openHome() {
    const member = { tenant: sita, landlord }[role];
    const spaces = Array.from({ length: propertyCount }, () => buildSpace({ member }));
    const tenants = spaces.map(({ id }) => ({ spaceId: id, memberId: `tenant-of-${id}` }));
    const app = await renderApp({
      adapters: { push: { getPermission: async () => 'granted' } },
      routes: {
        'PUT /device-tokens': createReply(204),
        'GET /spaces': buildList(spaces),
        'GET /home': buildHome({
          spaces: spaces.map(({ id }) => buildHomeSpace({ id, role, isManager: member.isManager })),
          spacesWithMembers: spaces.map((row) => ({
            space: row,
            members: buildMemberList(row.id, [landlord, sita]).items,
          })),
        }),
        'GET /dashboard': buildDashboard({
          items: spaces.map(({ id }) => buildPropertySummary({ spaceId: id })),
          lateTenants: tenants.map((row) => ({ ...row, overdueMinor: 100, lateDayCount: 3 })),
          endingLeases: tenants.slice(-5).map((row) => ({ ...row, endDate: '2027-03-31' })),
        }),
      },
    });
    await screen.findAllByText('Mapo House');
    await waitUntilIdle();
    return app;
  }

  test('sends at most 12 requests on start, and again on foreground', async () => {
    const { api } = await openHome();
    const startCount = api.getRequests().length;

    const foregroundCount = await countRequests(api, () => returnToForeground(api));

    expect(startCount).toBeLessThanOrEqual(12);
    expect(foregroundCount).toBeGreaterThan(0);
    expect(foregroundCount).toBeLessThanOrEqual(12);
  });
});

describe('with every tab visited and a screen above them', () => {
  async function visitScreens() {
    const property = buildProperty('tenant');
    const params = { spaceId: property.space.id };
    const app = await renderApp({ routes: property.routes, route: { name: 'Space', params } });
    for (const name of ['Expenses', 'Rent', 'Chat', 'Feed']) await pressControl('tab', name);
    await app.navigate('Members', params);
    await waitUntilIdle();
    return app;
  }

  test('foreground sends at most 12 requests', async () => {
    const { api } = await visitScreens();

    expect(await countRequests(api, () => returnToForeground(api))).toBeLessThanOrEqual(12);
  });

  test('a tab that foreground skipped is read when it is shown', async () => {
    const { api } = await visitScreens();
    await returnToForeground(api);
    await waitUntilIdle();

    const goBack = () => act(async () => navigationRef.goBack());

    expect(await countRequests(api, goBack, 'GET /spaces/:spaceId/announcements')).toBe(1);
  });
});

function waitForEmptyOutbox() {
  return waitFor(() => expect(useOutboxStore.getState().entries.length).toBe(0), {
    timeout: OUTBOX_TIMEOUT_MS,
  });
}

/** Reads a space's ledger without rendering it, which is slow in Jest with 200 pending rows. */
function LedgerReader() {
  useHomeQuery();
  useDashboardQuery();
  useUnreadNotificationCount();
  useSettlementPlan(space.id);
  useActivityQuery(space.id);
  useExpenseSuggestions(space.id);
  return <AccountServices />;
}

test(
  'sends at most 260 requests for 200 queued expenses and their events',
  async () => {
    const routes = createSpaceRoutes({ space, members: [sita] });
    const { api, setOnline } = await renderComponent(<LedgerReader />, { routes });
    await waitFor(() => expect(api.getSubscriptionCount()).toBe(1));
    await waitUntilIdle();
    await setOnline(false);
    await act(async () => {
      for (let index = 0; index < 200; index += 1) await enqueueExpense(space.id);
    });
    api.setRoutes({
      async [CREATE_ROUTE](request) {
        await api.emitEvent(EXPENSE_EVENT, request);
        return acceptExpense(request);
      },
    });

    const requestCount = await countRequests(api, async () => {
      await setOnline(true);
      await waitForEmptyOutbox();
      await waitForEvents(api);
    });

    expect(api.getRequests(CREATE_ROUTE)).toHaveLength(200);
    expect(requestCount).toBeLessThanOrEqual(260);
  },
  2 * OUTBOX_TIMEOUT_MS,
);

test("an expense's response and its event refetch the list once", async () => {
  const { api } = await openExpensesTab();
  await waitUntilIdle();

  async function addExpense() {
    await enqueueExpense(space.id);
    await waitForEmptyOutbox();
    await api.emitEvent(EXPENSE_EVENT, api.getRequests(CREATE_ROUTE)[0]);
    await waitForEvents(api);
  }

  expect(await countRequests(api, addExpense, LIST_ROUTE)).toBe(1);
});

test('Home, although it is covered, is read before a sent expense leaves the outbox', async () => {
  const { api } = await openExpensesTab();
  await waitUntilIdle();

  async function addExpense() {
    await enqueueExpense(space.id);
    await waitForEmptyOutbox();
  }

  expect(await countRequests(api, addExpense, 'GET /home')).toBe(1);
});
