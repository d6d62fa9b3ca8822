import { screen, waitFor } from '@testing-library/react-native';

import { expectText } from '../support/assertions';
import { buildList, buildMember, buildSpace } from '../support/builders';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { guest, landlord, minjun, sita } from '../support/members';
import { waitForRequest } from '../support/requests';
import { createErrorReply } from '../support/startApiStub';
import { FUTURE_INSTANT, openSpaceScreen } from './memberFixtures';

const UPDATE_ROUTE = 'PATCH /spaces/:spaceId/members/:memberId';
const INVITES_ROUTE = 'GET /spaces/:spaceId/invites';
const CREATE_INVITE_ROUTE = 'POST /spaces/:spaceId/invites';

const tenantByName = buildMember({ name: 'Tanvir', hasAccount: false });
const secondLandlord = buildMember({ name: 'Doyun', role: 'landlord', isManager: true });
const organiser = { ...minjun, isManager: true };
const invite = {
  id: 'invite-id',
  inviteCode: 'ABCD2345',
  expiresAt: FUTURE_INSTANT,
  monthlyRentMinor: null,
  depositAgreedMinor: null,
  startDate: null,
};

describe('a member without an account', () => {
  const GUEST_ROUTE = 'POST /spaces/:spaceId/guests';

  async function addGuest(name) {
    const app = await openSpaceScreen('Members', { routes: { [GUEST_ROUTE]: guest } });
    await pressButton('Add guest');
    await enterText('Guest’s name', name);
    await pressButton('Add');
    return app;
  }

  test('is added as a tenant through the form with the terms', async () => {
    const { getCurrentRoute } = await openSpaceScreen('Members');

    await pressButton(/Add tenant by name/);

    expect(getCurrentRoute().name).toBe('AddTenant');
  });

  test('is not added when the user changes a duplicate name', async () => {
    const { api } = await addGuest(' sita ');

    await pressButton('Change the name');

    expect(api.getRequests(GUEST_ROUTE)).toHaveLength(0);
  });

  test('is added with a duplicate name after confirmation', async () => {
    await addGuest('Sita');

    await pressButton('Yes, it’s someone else');

    await expectText('Sita was added');
  });

  test('is renamed', async () => {
    const { api } = await openSpaceScreen('Members', { routes: { [UPDATE_ROUTE]: guest } });
    await pressButton(/Rafi/);
    await pressButton('Rename');
    await enterText('Guest’s name', 'Rafi Ahmed');

    await pressButton('Save');

    await screen.findByText('Saved');
    expect(api.getRequests(UPDATE_ROUTE)[0].body).toEqual({ name: 'Rafi Ahmed' });
  });

  test('is invited without terms if they are a tenant', async () => {
    const { api } = await openSpaceScreen('Members', {
      members: [landlord, tenantByName],
      routes: { [CREATE_INVITE_ROUTE]: invite },
    });
    await pressButton(/Tanvir/);

    await pressButton('Invite to Hanjip');

    const { body } = await waitForRequest(api, CREATE_INVITE_ROUTE);
    expect(body).toEqual({ id: expect.any(String), guestMemberId: tenantByName.id });
  });

  test('is distinguished from a member of the same name in the split rows', async () => {
    const members = [landlord, sita, minjun, { ...guest, name: 'Minjun' }];

    await openSpaceScreen('AddExpense', { ownMember: sita, members });

    await waitFor(() =>
      expect(screen.getByRole('checkbox', { name: /Minjun \(no account\)/ })).toBeOnTheScreen(),
    );
  });

  test('is distinguished from a member of the same name among the payers', async () => {
    const members = [landlord, sita, minjun, { ...guest, name: 'Minjun' }];
    await openSpaceScreen('AddExpense', { ownMember: sita, members });

    await pressButton(/^Paid by/);

    await waitFor(() =>
      expect(screen.getByRole('radio', { name: /Minjun \(no account\)/ })).toBeOnTheScreen(),
    );
  });
});

describe('landlords', () => {
  test('an organiser sees that a landlord invite passes management', async () => {
    await openSpaceScreen('PersonalInvite', { ownMember: organiser, members: [organiser] });

    await pressControl('tab', 'Landlord');

    await expectText('Management passes to the landlord');
  });

  test('a landlord invite omits terms that were typed before', async () => {
    const routes = { [CREATE_INVITE_ROUTE]: invite };
    const { api } = await openSpaceScreen('PersonalInvite', { routes });
    await enterText('Monthly rent', '450,000');
    await enterText('Who is it for?', 'Doyun');
    await pressControl('tab', 'Landlord');

    await pressButton('Create invite');

    const { body } = await waitForRequest(api, CREATE_INVITE_ROUTE);
    expect(body).toMatchObject({ name: 'Doyun', role: 'landlord', monthlyRentMinor: null });
  });

  test('a pending invite shows its name', async () => {
    const routes = { [INVITES_ROUTE]: buildList([{ ...invite, name: 'Doyun' }]) };

    await openSpaceScreen('Members', { routes });

    await expectText('Invite for Doyun');
  });

  test('a role change lists what blocks it', async () => {
    const blockers = [{ code: 'rent_credit', amountMinor: 50_000 }];
    const routes = { [UPDATE_ROUTE]: createErrorReply(409, 'role_change_blocked', { blockers }) };
    await openSpaceScreen('Members', { routes });
    await pressButton(/Sita/);
    await pressButton('Change to landlord');
    await screen.findByText('Change Sita’s role?');

    await pressButton('Change to landlord');

    await expectText('₩50,000 of rent paid ahead');
  });

  test('removing a landlord states that it cancels the personal invites', async () => {
    await openSpaceScreen('Members', {
      members: [landlord, secondLandlord],
      routes: {
        [INVITES_ROUTE]: buildList([invite]),
        'GET /spaces/:spaceId/members/:memberId/departure-blockers': buildList([]),
      },
    });
    await pressButton(/Doyun/);

    await pressButton('Remove');

    await expectText(/All unused personal invites are cancelled/);
  });

  test('a new manager confirms the account for rent', async () => {
    const updateRoute = 'PATCH /spaces/:spaceId';
    const bankDetails = { bankName: 'Shinhan', accountNumber: '110-123', accountHolder: 'Minjun' };
    const { api } = await openSpaceScreen('SpaceSettings', {
      spaceFields: { bankDetails, needsRentAccountConfirmation: true },
      routes: { [updateRoute]: buildSpace({ member: landlord, bankDetails }) },
    });

    await pressButton('Yes, keep it');

    await screen.findByText('Account for rent confirmed');
    expect(api.getRequests(updateRoute)[0].body).toEqual({ bankDetails });
  });

  test("a former manager's Deposits screen names the manager", async () => {
    const formerManager = { ...landlord, isManager: false };

    await openSpaceScreen('Deposits', {
      ownMember: formerManager,
      members: [formerManager, organiser],
    });

    await expectText(/Minjun manages this property/);
  });
});
