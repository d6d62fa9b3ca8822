import { screen, waitFor } from '@testing-library/react-native';

import {
  buildDashboard,
  buildHome,
  buildHomeSpace,
  buildPropertySummary,
} from '../home/homeFixtures';
import { TODAY } from '../rent/rentFixtures';
import { advanceDateInBackground } from '../support/advanceDateInBackground';
import { expectText } from '../support/assertions';
import { buildList, buildMember, buildMemberList } from '../support/builders';
import { buildProperty } from '../support/buildProperty';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const { space, tenant, routes: spaceRoutes } = buildProperty('landlord');
const TENANT_FIELDS = { spaceId: space.id, memberId: tenant.id, name: tenant.name, room: '201' };

function openDashboard({ properties = [{}], members = [tenant], routes, ...lists } = {}) {
  const items = properties.map((overrides, index) =>
    buildPropertySummary({ ...(index === 0 && { spaceId: space.id }), ...overrides }),
  );
  const spaces = [buildHomeSpace({ id: space.id, role: 'landlord', isManager: true })];
  const spacesWithMembers = [{ space, members: buildMemberList(space.id, members).items }];
  return renderApp({
    routes: {
      ...spaceRoutes,
      'GET /home': buildHome({ spaces, spacesWithMembers }),
      'GET /dashboard': buildDashboard({ items, ...lists }),
      ...routes,
    },
  });
}

function buildLateTenant(overrides) {
  return { ...TENANT_FIELDS, overdueMinor: 250_000, paidMinor: 0, lateDayCount: 13, ...overrides };
}

test('opens first for a manager who rents nowhere', async () => {
  await openDashboard({ properties: [{ paidCount: 1, pendingCount: 2, overdueCount: 3 }] });

  const name = 'Mapo House. Paid: 1. Pending: 2. Overdue: 3.';
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeOnTheScreen());
});

test('totals the rent collected for each currency', async () => {
  const dollarProperty = { currency: 'USD', collectedMinor: 100, chargedMinor: 900 };
  await openDashboard({ properties: [{}, {}, dollarProperty] });

  await expectText('₩1,000,000');
  expect(screen.getByText('of ₩3,000,000')).toBeOnTheScreen();
  expect(screen.getByText('$1.00 of $9.00')).toBeOnTheScreen();
});

test("states the recent months' bars in words", async () => {
  const month = { currency: 'KRW', period: '2026-12', collectedMinor: 400, chargedMinor: 500 };
  await openDashboard({ collections: [month] });

  await waitFor(() => expect(screen.getByLabelText('December: ₩400 of ₩500')).toBeOnTheScreen());
});

test('shows the room and the overdue days of a late tenant', async () => {
  await openDashboard({ lateTenants: [buildLateTenant({ paidMinor: 200_000 })] });

  await expectText('Mapo House 201 · 13 days · Partly paid');
});

test('reminds a late tenant of what is overdue', async () => {
  await openDashboard({ lateTenants: [buildLateTenant()] });

  await pressButton('Remind Sita');

  await expectText('₩250,000 of rent to pay');
});

test('marks a late tenant who was reminded today', async () => {
  const reminders = [{ spaceId: space.id, debtorMemberId: tenant.id, reminderDate: TODAY }];
  await openDashboard({ lateTenants: [buildLateTenant()], reminders });

  await expectText('Reminded');
});

test('lists a tenant as late once the due date passes offline', async () => {
  const charge = { ...TENANT_FIELDS, dueDate: TODAY, outstandingMinor: 250_000, paidMinor: 0 };
  const { setOnline } = await openDashboard({ notYetDueCharges: [charge] });
  await screen.findByText('Mapo House');
  await setOnline(false);

  await advanceDateInBackground(2);

  await expectText('Mapo House 201 · 2 days');
});

test('tells a late tenant from another with the same name', async () => {
  const members = [tenant, buildMember({ name: tenant.name })];
  await openDashboard({ lateTenants: [buildLateTenant()], members });

  await expectText('Sita (1)');
});

test('names a lease that ends soon', async () => {
  const lease = { ...TENANT_FIELDS, endDate: '2027-03-31', remainingDayCount: 72 };
  await openDashboard({ endingLeases: [lease] });

  await expectText('Sita’s lease ends Mar 31');
});

test.each([
  ['Rent not set for 1 tenant', { rentNotSetCount: 1 }, { name: 'Rent' }],
  ['2 open maintenance requests', { openMaintenanceCount: 2 }, { name: 'Maintenance' }],
])('"%s" opens the screen that resolves it', async (label, property, expectedRoute) => {
  const { getCurrentRoute } = await openDashboard({ properties: [property] });

  await pressButton(new RegExp(`^${label}`));

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

test("the year view states each month's charges and payments", async () => {
  const totals = { chargedMinor: 500_000, collectedMinor: 300_000, receivedMinor: 320_000 };
  const months = [{ period: '2027-01', ...totals }];
  const property = { spaceId: space.id, name: space.name, currency: 'KRW', months, ...totals };
  const routes = { 'GET /dashboard/years/:year': { firstYear: 2026, ...buildList([property]) } };
  await openDashboard({ routes });

  await pressButton('2027 totals');

  await waitFor(() =>
    expect(screen.getByLabelText('Jan: ₩500,000 charged, ₩320,000 received')).toBeOnTheScreen(),
  );
});
