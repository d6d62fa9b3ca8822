import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBody, listItems } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { createFriendGroup, createProperty, joinSpace, signUp } from '../support/builders.js';
import { putTenancy } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const FAILED_ATTEMPT_LIMIT = 3;
const UNKNOWN_CODE = '00000000';

const server = setUpTestServer({
  limits: { failedInvitesPerAccountPerHour: FAILED_ATTEMPT_LIMIT },
});

async function createInviteFixture(options = { tenantCount: 0 }) {
  const property = await createProperty(server, options);
  return { ...property, inviteCode: property.space.inviteCode, user: await signUp(server) };
}

test("previews the property without another tenant's rent", async () => {
  const { path, landlord, tenants, inviteCode, user } = await createInviteFixture({});
  await getBody(putTenancy({ path, landlord }, tenants[0], { monthlyRentMinor: 500_000 }));

  const response = await user.post('/invites/preview', { inviteCode });

  assert.deepEqual(assertStatus(response, 200), {
    spaceName: 'Mapo House',
    spaceKind: 'property',
    currency: 'KRW',
    rentDay: 25,
    memberCount: 2,
    manager: { name: 'Landlord', role: 'landlord' },
    managers: [{ name: 'Landlord', role: 'landlord' }],
    name: null,
    role: 'tenant',
    passesManagement: false,
    needsConfirmation: false,
    monthlyRentMinor: null,
    maintenanceFeeMinor: 0,
    depositAgreedMinor: null,
    startDate: null,
    guest: null,
  });
});

test('a preview does not join', async () => {
  const { inviteCode, user } = await createInviteFixture();

  await user.post('/invites/preview', { inviteCode });

  assert.deepEqual(await listItems(user, '/spaces'), []);
});

test('joins a property as a tenant whose rent is not set', async () => {
  const { path, inviteCode, user } = await createInviteFixture();

  const member = assertStatus(await user.post('/invites/accept', { inviteCode }), 201);

  const [tenancy] = await listItems(user, `${path}/tenancies`);
  assert.deepEqual([member.role, member.isManager], ['tenant', false]);
  assert.equal(tenancy.monthlyRentMinor, null);
});

test('joins a friend group as a member', async () => {
  const { path, members } = await createFriendGroup(server);

  assert.equal((await members[1].get(path)).body.member.role, 'member');
});

test('notifies the manager of a join', async () => {
  const { landlord, inviteCode, user } = await createInviteFixture();

  await joinSpace(user, inviteCode);

  const notifications = await listItems(landlord, '/notifications');
  assert.deepEqual(
    notifications.map(({ type }) => type),
    ['member_joined'],
  );
});

test('accepts a whole shared message as the code', async () => {
  const { inviteCode, user } = await createInviteFixture();
  const message = `Join Mapo House on Hanjip: hanjip://join/${inviteCode.toLowerCase()}`;

  assertStatus(await user.post('/invites/accept', { inviteCode: message }), 201);
});

test('joins once for two concurrent accepts', async () => {
  const { inviteCode, user } = await createInviteFixture();

  const responses = await Promise.all(
    [1, 2].map(() => user.post('/invites/accept', { inviteCode })),
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
});

for (const route of ['/invites/preview', '/invites/accept']) {
  test(`${route} rejects an incomplete code`, async () => {
    const user = await signUp(server);

    assertError(await user.post(route, { inviteCode: 'K7M4' }), 400, 'validation_failed');
  });

  test(`${route} refuses an unknown code`, async () => {
    const user = await signUp(server);

    assertError(await user.post(route, { inviteCode: UNKNOWN_CODE }), 404, 'invite_not_found');
  });

  test(`${route} refuses a code after seven days`, async () => {
    const { inviteCode, user } = await createInviteFixture();
    server.clock.advance({ days: 7 });

    assertError(await user.post(route, { inviteCode }), 410, 'invite_expired');
  });

  test(`${route} refuses a current member`, async () => {
    const { inviteCode, landlord } = await createInviteFixture();

    assertError(await landlord.post(route, { inviteCode }), 409, 'already_member');
  });
}

test('regenerating voids the old code', async () => {
  const { path, landlord, inviteCode, user } = await createInviteFixture();

  await landlord.post(`${path}/invite-code`);

  assertError(await user.post('/invites/preview', { inviteCode }), 404, 'invite_not_found');
});

test('a regenerated code lasts seven days from its creation', async () => {
  const { path, landlord, user } = await createInviteFixture();
  server.clock.advance({ days: 10 });
  const { inviteCode } = assertStatus(await landlord.post(`${path}/invite-code`), 200);
  server.clock.advance({ days: 6, hours: 23 });

  assertStatus(await user.post('/invites/accept', { inviteCode }), 201);
});

test("a tenant cannot regenerate a property's code", async () => {
  const { path, tenants } = await createProperty(server);

  assertError(await tenants[0].post(`${path}/invite-code`), 403, 'forbidden');
});

test("any member regenerates a friend group's code", async () => {
  const { path, members } = await createFriendGroup(server);

  assertStatus(await members[1].post(`${path}/invite-code`), 200);
});

test('looks up no more parallel guesses than the limit', async () => {
  const user = await signUp(server);
  const submitGuess = () => user.post('/invites/preview', { inviteCode: UNKNOWN_CODE });

  const responses = await Promise.all(Array.from({ length: 5 }, submitGuess));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [404, 404, 404, 429, 429]);
});

test('does not count successful previews against the limit', async () => {
  const { inviteCode, user } = await createInviteFixture();
  for (let previewCount = 0; previewCount < FAILED_ATTEMPT_LIMIT; previewCount += 1) {
    await user.post('/invites/preview', { inviteCode });
  }

  assertStatus(await user.post('/invites/accept', { inviteCode }), 201);
});
