import { extractInviteCode } from '@hanjip/domain/inviteCodes';
import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildList } from '../support/builders';
import { createReply } from '../support/startApiStub';
import {
  fillField,
  FUTURE_INSTANT,
  guest,
  INVITE_CODE,
  openSpaceScreen,
  pressButton,
  tenant,
} from './membershipFixtures';

jest.mock('expo-clipboard');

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

test('shares a message that Join accepts when pasted', async () => {
  const { adapters } = await openInviteCode();

  await pressButton('Share invite');

  const [message] = adapters.sharing.shareText.mock.lastCall;
  expect(extractInviteCode(message)).toBe(INVITE_CODE);
});

test('asks before replacing a valid code', async () => {
  const routes = { [REGENERATE_ROUTE]: { inviteCode: 'ABCD2345', expiresAt: FUTURE_INSTANT } };
  const { api } = await openInviteCode({ routes });

  await pressButton('Get a new code');
  expect(api.getRequests(REGENERATE_ROUTE)).toHaveLength(0);
  await pressButton('Replace code');

  await screen.findByText('New code ready');
  expect(api.getRequests(REGENERATE_ROUTE)).toHaveLength(1);
});

test('offers only a new code once the code has expired', async () => {
  await openInviteCode({ spaceFields: { inviteExpiresAt: '2020-01-01T00:00:00.000Z' } });

  expect(await screen.findByText(/Expired on/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share invite' })).toBeNull();
});

test('refers a tenant to the manager for a code', async () => {
  await openSpaceScreen('Members', { ownMember: tenant });

  expect(await screen.findByText('To invite someone, ask Jiyoung for a code.')).toBeOnTheScreen();
});

test('creates a personal invite with the typed terms and shows its code', async () => {
  const { api } = await openSpaceScreen('Members', { routes: createInviteRoutes() });
  await pressButton('Personal invite');
  await fillField('Monthly rent', '450,000');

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
