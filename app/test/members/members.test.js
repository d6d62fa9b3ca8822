import { extractInviteCode } from '@hanjip/domain/inviteCodes';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { expectText } from '../support/assertions';
import { buildList } from '../support/builders';
import { enterText, pressButton } from '../support/interactions';
import { guest, landlord, sita } from '../support/members';
import { createReply } from '../support/startApiStub';
import { FUTURE_INSTANT, INVITE_CODE, openSpaceScreen } from './memberFixtures';

jest.mock('expo-clipboard');

describe('members', () => {
  const GUEST_ROUTE = 'POST /spaces/:spaceId/guests';
  const REMOVE_ROUTE = 'DELETE /spaces/:spaceId/members/:memberId';

  function createDepartureRoutes(blockers, unbilledBills = []) {
    return {
      'GET /spaces/:spaceId/members/:memberId/departure-blockers': {
        ...buildList(blockers),
        unbilledBills,
      },
      [REMOVE_ROUTE]: createReply(204),
    };
  }

  test('flags a tenant whose rent is not set', async () => {
    const tenancies = buildList([{ memberId: sita.id, monthlyRentMinor: null }]);
    await openSpaceScreen('Members', { routes: { 'GET /spaces/:spaceId/tenancies': tenancies } });

    await expectText('Rent not set');
  });

  test("includes the maintenance fee in a tenant's monthly amount", async () => {
    const tenancy = { memberId: sita.id, monthlyRentMinor: 450_000, maintenanceFeeMinor: 50_000 };
    const routes = { 'GET /spaces/:spaceId/tenancies': buildList([tenancy]) };

    await openSpaceScreen('Members', { routes });

    await expectText('₩500,000 a month');
  });

  test('shows a managing tenant as the organiser', async () => {
    const organiser = { ...sita, isManager: true };

    await openSpaceScreen('Members', { ownMember: organiser, members: [organiser] });

    await expectText('Organiser');
  });

  test('lists a deleted account under former members', async () => {
    const formerMember = { ...sita, name: null, leftAt: '2027-01-05T12:00:00.000Z' };

    await openSpaceScreen('Members', { members: [landlord, formerMember] });

    await expectText('Former members');
    expect(screen.getByText('Former member')).toBeOnTheScreen();
  });

  test("opens a tenant's rent form for the manager", async () => {
    const { getCurrentRoute } = await openSpaceScreen('Members');

    await pressButton(/Sita/);
    await pressButton('Rent and deposit');

    expect(getCurrentRoute()).toMatchObject({ name: 'TenancyForm', params: { memberId: sita.id } });
  });

  test('offers a tenant no action on another account', async () => {
    await openSpaceScreen('Members', { ownMember: sita });

    await screen.findByText('Jiyoung');

    expect(screen.queryByRole('button', { name: /Jiyoung/ })).toBeNull();
  });

  test('adds a guest by name', async () => {
    const { api } = await openSpaceScreen('Members', { routes: { [GUEST_ROUTE]: guest } });

    await pressButton('Add guest');
    await enterText('Guest’s name', ' Hana ');
    await pressButton('Add');

    await screen.findByText('Hana was added');
    expect(api.getRequests(GUEST_ROUTE)[0].body.name).toBe('Hana');
  });

  test("keeps a guest's name when the phone is offline", async () => {
    const { setOnline } = await openSpaceScreen('Members');
    await pressButton('Add guest');
    await enterText('Guest’s name', 'Hana');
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

  test('names the days that a removal leaves unbilled', async () => {
    const bill = { billId: 'bill-1', title: 'Gas', dayCount: 27, waitingPeriods: [] };
    await openSpaceScreen('Members', { routes: createDepartureRoutes([], [bill]) });
    await pressButton(/Rafi/);

    await pressButton('Remove');

    await expectText('27 days not billed yet');
  });

  test('lists what blocks leaving instead of a Leave button', async () => {
    const routes = createDepartureRoutes([
      { code: 'net_not_zero', amountMinor: -25_000 },
      { code: 'unpaid_rent', amountMinor: 450_000 },
    ]);
    await openSpaceScreen('Members', { ownMember: sita, routes });

    await pressButton('Leave property');

    await expectText('₩25,000 to pay back');
    expect(screen.getByText('₩450,000 of rent unpaid')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Leave' })).toBeNull();
  });

  test('opens the screen that clears a blocker', async () => {
    const routes = createDepartureRoutes([{ code: 'unpaid_rent', amountMinor: 450_000 }]);
    const { getCurrentRoute } = await openSpaceScreen('Members', { ownMember: sita, routes });
    await pressButton('Leave property');

    await pressButton(/of rent unpaid/);

    await waitFor(() => expect(getCurrentRoute().name).toBe('Rent'));
  });

  test('tells a leaving tenant where their rent records stay', async () => {
    await openSpaceScreen('Members', { ownMember: sita, routes: createDepartureRoutes([]) });

    await pressButton('Leave property');

    await expectText(/records stay in Settings, under Past homes/);
  });

  test('returns to Home after leaving', async () => {
    const routes = createDepartureRoutes([]);
    const { getCurrentRoute } = await openSpaceScreen('Members', { ownMember: sita, routes });
    await pressButton('Leave property');

    await pressButton('Leave');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
  });
});

describe('invites', () => {
  const LIST_ROUTE = 'GET /spaces/:spaceId/invites';
  const CREATE_ROUTE = 'POST /spaces/:spaceId/invites';
  const REVOKE_ROUTE = 'DELETE /spaces/:spaceId/invites/:inviteId';
  const REGENERATE_ROUTE = 'POST /spaces/:spaceId/invite-code';

  const personalInvite = {
    id: '0b9c1a52-3c55-4d5e-9d0a-0d2f1f6b7a10',
    inviteCode: 'ABCD2345',
    expiresAt: FUTURE_INSTANT,
    monthlyRentMinor: null,
    depositAgreedMinor: null,
    startDate: null,
    guestMemberId: null,
  };

  /** Returns routes whose invite list contains each invite that was created. */
  function createInviteRoutes() {
    const invites = [];
    return {
      [LIST_ROUTE]: () => buildList(invites),
      [CREATE_ROUTE]({ body }) {
        invites.push({ ...personalInvite, ...body });
        return invites.at(-1);
      },
    };
  }

  async function openInviteCode(options) {
    const app = await openSpaceScreen('Members', options);
    await pressButton('Invite code');
    return app;
  }

  test('copies the code', async () => {
    await openInviteCode();

    await pressButton('Copy code');

    expect(setStringAsync).toHaveBeenCalledWith('K7M4-QX9P');
  });

  test("shares the address of the invite's page", async () => {
    const { adapters } = await openInviteCode();

    await pressButton('Share invite');

    const [message] = adapters.sharing.shareText.mock.lastCall;
    expect(message.split('\n').at(-1)).toBe(`${adapters.apiUrl}/join/${INVITE_CODE}`);
  });

  test('shares a message that Join accepts when pasted', async () => {
    const { adapters } = await openInviteCode();

    await pressButton('Share invite');

    const [message] = adapters.sharing.shareText.mock.lastCall;
    expect(extractInviteCode(message)).toBe(INVITE_CODE);
  });

  test('asks before replacing a valid code', async () => {
    const { api } = await openInviteCode();

    await pressButton('Get a new code');

    await screen.findByRole('button', { name: 'Replace code' });
    expect(api.getRequests(REGENERATE_ROUTE)).toHaveLength(0);
  });

  test('replaces a valid code after confirmation', async () => {
    const routes = { [REGENERATE_ROUTE]: { inviteCode: 'ABCD2345', expiresAt: FUTURE_INSTANT } };
    const { api } = await openInviteCode({ routes });

    await pressButton('Get a new code');
    await pressButton('Replace code');

    await screen.findByText('New code ready');
    expect(api.getRequests(REGENERATE_ROUTE)).toHaveLength(1);
  });

  test('offers only a new code once the code has expired', async () => {
    await openInviteCode({ spaceFields: { inviteExpiresAt: '2020-01-01T00:00:00.000Z' } });

    await expectText(/Expired on/);
    expect(screen.queryByRole('button', { name: 'Share invite' })).toBeNull();
  });

  test('refers a tenant to the manager for a code', async () => {
    await openSpaceScreen('Members', { ownMember: sita });

    await expectText('To invite someone, ask Jiyoung for a code.');
  });

  test('creates a personal invite with the typed terms and shows its code', async () => {
    const { api } = await openSpaceScreen('Members', { routes: createInviteRoutes() });
    await pressButton('Personal invite');
    await enterText('Monthly rent', '450,000');

    await pressButton('Create invite');

    await screen.findByRole('button', { name: 'Share invite' });
    const expectedTerms = { monthlyRentMinor: 450_000, depositAgreedMinor: null, startDate: null };
    expect(api.getRequests(CREATE_ROUTE)[0].body).toMatchObject(expectedTerms);
  });

  test("creates a friend group's guest invite without a form", async () => {
    const spaceFields = { kind: 'friend_group', rentDay: null };
    const { api } = await openSpaceScreen('Members', { spaceFields, routes: createInviteRoutes() });
    await pressButton(/Rafi/);

    await pressButton('Invite to Hanjip');

    await screen.findByText(/takes over Rafi’s expenses/);
    expect(api.getRequests(CREATE_ROUTE)[0].body.guestMemberId).toBe(guest.id);
  });

  test('cancels a personal invite after confirmation', async () => {
    const routes = { [LIST_ROUTE]: buildList([personalInvite]), [REVOKE_ROUTE]: createReply(204) };
    const { api } = await openSpaceScreen('Members', { routes });
    await pressButton(/ABCD-2345/);
    await pressButton('Cancel invite');

    await pressButton('Yes, cancel it');

    await screen.findByText('Invite cancelled');
    expect(api.getRequests(REVOKE_ROUTE)[0].params.inviteId).toBe(personalInvite.id);
  });
});
