import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { expectText } from '../support/assertions';
import { PENDING_SPACE_ROUTES } from '../support/defaultRoutes';
import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { listRequestBodies } from '../support/requests';
import { createErrorReply } from '../support/startApiStub';
import { INVITE_CODE } from '../members/memberFixtures';

jest.mock('expo-clipboard');

const PREVIEW_ROUTE = 'POST /invites/preview';
const ACCEPT_ROUTE = 'POST /invites/accept';
const SPACE_ID = '6f1f0a52-3c55-4d5e-9d0a-0d2f1f6b7a10';
const ALREADY_MEMBER_REPLY = createErrorReply(409, 'already_member', {
  spaceId: SPACE_ID,
  spaceName: 'Mapo House',
});

function buildPreview(overrides) {
  return {
    spaceName: 'Mapo House',
    spaceKind: 'property',
    currency: 'KRW',
    rentDay: 22,
    memberCount: 4,
    managers: [{ name: 'Jiyoung', role: 'landlord' }],
    name: null,
    role: 'tenant',
    passesManagement: false,
    needsConfirmation: false,
    monthlyRentMinor: null,
    maintenanceFeeMinor: 0,
    depositAgreedMinor: null,
    startDate: null,
    guest: null,
    ...overrides,
  };
}

function openJoin({ preview = buildPreview(), accept, inviteCode = INVITE_CODE } = {}) {
  return renderApp({
    route: { name: 'Join', params: { inviteCode } },
    routes: {
      ...PENDING_SPACE_ROUTES,
      [PREVIEW_ROUTE]: preview,
      [ACCEPT_ROUTE]: accept ?? { spaceId: SPACE_ID },
    },
  });
}

function waitForSpace(getCurrentRoute) {
  const expectedRoute = { name: 'Space', params: { spaceId: SPACE_ID } };
  return waitFor(() => expect(getCurrentRoute()).toMatchObject(expectedRoute));
}

test('shows the rent, due day and deposit of a personal invite', async () => {
  await openJoin({
    preview: buildPreview({ monthlyRentMinor: 450_000, depositAgreedMinor: 3_000_000 }),
  });

  await expectText('₩450,000 a month');
  expect(screen.getByText('the 22nd')).toBeOnTheScreen();
  expect(screen.getByText('₩3,000,000')).toBeOnTheScreen();
});

test('shows the maintenance fee and its due day in a deposit-only lease', async () => {
  await openJoin({ preview: buildPreview({ monthlyRentMinor: 0, maintenanceFeeMinor: 70_000 }) });

  await expectText('₩70,000 a month');
  expect(screen.getByText('the 22nd')).toBeOnTheScreen();
});

test('opens the Rent tab after joining with a rent', async () => {
  const { getCurrentRoute } = await openJoin({
    preview: buildPreview({ monthlyRentMinor: 450_000 }),
  });

  await pressButton('Join Mapo House');

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ params: { screen: 'Rent' } }));
});

test('states that the landlord sets the rent of a general invite', async () => {
  await openJoin();

  await expectText(/Your landlord will set your rent/);
  expect(screen.queryByText('Your rent')).toBeNull();
});

test('states the debt that comes with a claimed guest', async () => {
  await openJoin({ preview: buildPreview({ guest: { name: 'Rafi', netMinor: -15_000 } }) });

  await expectText(/so you’ll owe ₩15,000/);
});

test("states that a take-over awaits the organiser's confirmation", async () => {
  const guest = { name: 'Rafi', netMinor: null };
  await openJoin({ preview: buildPreview({ guest, needsConfirmation: true }) });

  await expectText(/once the organiser confirms/);
});

test('shows an invited landlord that management passes to them', async () => {
  await openJoin({ preview: buildPreview({ role: 'landlord', passesManagement: true }) });

  await expectText('Management passes to you');
});

test.each([
  ['after', `${INVITE_CODE}KBCD2345`],
  ['before', `KBCD2345${INVITE_CODE}`],
  ['inside', 'K7M4KBCD-2345QX9P'],
])('replaces a refused code with one that is pasted %s it', async (_position, text) => {
  await openJoin({ preview: ALREADY_MEMBER_REPLY });
  await screen.findByText(/already a member/);

  await enterText('Invite code', text);

  await waitFor(() => expect(screen.getByDisplayValue('KBCD2345')).toBeOnTheScreen());
});

test('looks up a typed code only when it is complete', async () => {
  const { api } = await openJoin({ inviteCode: '' });

  await enterText('Invite code', 'k7m4-');
  await enterText('Invite code', 'k7m4-qx9p');

  await screen.findByText('Mapo House');
  expect(listRequestBodies(api, PREVIEW_ROUTE)).toEqual([{ inviteCode: INVITE_CODE }]);
});

test('pastes the code out of a whole message', async () => {
  getStringAsync.mockResolvedValue('Join Mapo House on Hanjip with the invite code K7M4-QX9P.');
  await openJoin({ inviteCode: '' });

  await pressButton('Paste code');

  await waitFor(() => expect(screen.getByDisplayValue(INVITE_CODE)).toBeOnTheScreen());
});

test('explains a clipboard without a code', async () => {
  getStringAsync.mockResolvedValue('See you later');
  await openJoin({ inviteCode: '' });

  await pressButton('Paste code');

  await expectText(/There’s no invite code to paste/);
});

test.each([
  [404, 'invite_not_found', /We don’t recognise this code/],
  [410, 'invite_expired', /This code has expired/],
])('explains a %i %s and disables Join', async (status, code, expectedMessage) => {
  await openJoin({ preview: createErrorReply(status, code) });

  await expectText(expectedMessage);
  expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
});

test('offers a current member to open the property', async () => {
  const { getCurrentRoute } = await openJoin({ preview: ALREADY_MEMBER_REPLY });
  await screen.findByText('You’re already a member of Mapo House.');

  await pressButton('Open Mapo House');

  await waitForSpace(getCurrentRoute);
});

test('retries a lookup that failed', async () => {
  const { api } = await openJoin({ preview: createErrorReply(503, 'service_unavailable') });
  await screen.findByText(/briefly unavailable/);
  api.setRoutes({ [PREVIEW_ROUTE]: buildPreview() });

  await pressButton('Retry');

  await expectText('Mapo House');
});

test('opens the property after joining', async () => {
  const { api, getCurrentRoute } = await openJoin();

  await pressButton('Join Mapo House');

  await waitForSpace(getCurrentRoute);
  expect(listRequestBodies(api, ACCEPT_ROUTE)).toEqual([{ inviteCode: INVITE_CODE }]);
});

test('opens the property when an earlier accept had already succeeded', async () => {
  const { getCurrentRoute } = await openJoin({ accept: ALREADY_MEMBER_REPLY });

  await pressButton('Join Mapo House');

  await waitForSpace(getCurrentRoute);
});

test('withdraws the preview of a code that was voided before the accept', async () => {
  const refusal = createErrorReply(404, 'invite_not_found');
  const { api } = await openJoin({ accept: refusal });
  await screen.findByText('Mapo House');
  api.setRoutes({ [PREVIEW_ROUTE]: refusal });

  await pressButton('Join Mapo House');

  await waitFor(() => expect(screen.queryByText('Mapo House')).toBeNull());
});
