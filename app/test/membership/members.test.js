import { screen, waitFor } from '@testing-library/react-native';

import { buildList } from '../support/builders';
import { createReply } from '../support/startApiStub';
import {
  fillField,
  guest,
  landlord,
  openSpaceScreen,
  pressButton,
  tenant,
} from './membershipFixtures';

const GUEST_ROUTE = 'POST /spaces/:spaceId/guests';
const REMOVE_ROUTE = 'DELETE /spaces/:spaceId/members/:memberId';

function createDepartureRoutes(blockers) {
  return {
    'GET /spaces/:spaceId/members/:memberId/departure-blockers': buildList(blockers),
    [REMOVE_ROUTE]: createReply(204),
  };
}

test('flags a tenant whose rent is not set', async () => {
  const tenancies = buildList([{ memberId: tenant.id, monthlyRentMinor: null }]);
  await openSpaceScreen('Members', { routes: { 'GET /spaces/:spaceId/tenancies': tenancies } });

  expect(await screen.findByText('Rent not set')).toBeOnTheScreen();
});

test('shows a managing tenant as the organiser', async () => {
  const organiser = { ...tenant, isManager: true };

  await openSpaceScreen('Members', { ownMember: organiser, members: [organiser] });

  expect(await screen.findByText('Organiser')).toBeOnTheScreen();
});

test('lists a deleted account under former members', async () => {
  const formerMember = { ...tenant, name: null, leftAt: '2027-01-05T12:00:00.000Z' };

  await openSpaceScreen('Members', { members: [landlord, formerMember] });

  expect(await screen.findByText('Former members')).toBeOnTheScreen();
  expect(screen.getByText('Former member')).toBeOnTheScreen();
});

test("opens a tenant's rent form for the manager", async () => {
  const { getCurrentRoute } = await openSpaceScreen('Members');

  await pressButton(/Sita/);
  await pressButton('Rent and deposit');

  expect(getCurrentRoute()).toMatchObject({ name: 'TenancyForm', params: { memberId: tenant.id } });
});

test('gives a tenant no action on another account', async () => {
  await openSpaceScreen('Members', { ownMember: tenant });

  await screen.findByText('Jiyoung');

  expect(screen.queryByRole('button', { name: /Jiyoung/ })).toBeNull();
});

test('adds a guest by name', async () => {
  const { api } = await openSpaceScreen('Members', { routes: { [GUEST_ROUTE]: guest } });

  await pressButton('Add guest');
  await fillField('Guest’s name', ' Hana ');
  await pressButton('Add');

  await screen.findByText('Hana was added');
  expect(api.getRequests(GUEST_ROUTE)[0].body.name).toBe('Hana');
});

test("keeps a guest's name when the phone is offline", async () => {
  const { setOnline } = await openSpaceScreen('Members');
  await pressButton('Add guest');
  await fillField('Guest’s name', 'Hana');
  await setOnline(false);

  await pressButton('Add');

  await screen.findByText('You’re offline. Connect and try again.');
  expect(screen.getByDisplayValue('Hana')).toBeOnTheScreen();
});

test('removes a settled guest after confirmation', async () => {
  const { api } = await openSpaceScreen('Members', { routes: createDepartureRoutes([]) });
  await pressButton(/Rafi/);
  await pressButton('Remove');
  await screen.findByText(/Their name stays on past ones/);

  await pressButton('Remove');

  await screen.findByText('Rafi was removed');
  expect(api.getRequests(REMOVE_ROUTE)[0].params.memberId).toBe(guest.id);
});

test('lists what blocks leaving instead of a Leave button', async () => {
  const routes = createDepartureRoutes([
    { code: 'net_not_zero', amountMinor: -25_000 },
    { code: 'unpaid_rent', amountMinor: 450_000 },
  ]);
  await openSpaceScreen('Members', { ownMember: tenant, routes });

  await pressButton('Leave property');

  expect(await screen.findByText('₩25,000 to pay back')).toBeOnTheScreen();
  expect(screen.getByText('₩450,000 of rent unpaid')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Leave' })).toBeNull();
});

test('opens the screen that clears a blocker', async () => {
  const routes = createDepartureRoutes([{ code: 'unpaid_rent', amountMinor: 450_000 }]);
  const { getCurrentRoute } = await openSpaceScreen('Members', { ownMember: tenant, routes });
  await pressButton('Leave property');

  await pressButton(/of rent unpaid/);

  await waitFor(() => expect(getCurrentRoute().name).toBe('Rent'));
});

test('returns to Home after leaving', async () => {
  const routes = createDepartureRoutes([]);
  const { getCurrentRoute } = await openSpaceScreen('Members', { ownMember: tenant, routes });
  await pressButton('Leave property');

  await pressButton('Leave');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
});
