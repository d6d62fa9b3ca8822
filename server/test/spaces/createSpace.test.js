import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { isDatabaseTimeZone } from '../../src/features/spaces/spaceQueries.js';
import { listItems } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { addGuest, createFriendGroup, createProperty, signUp } from '../support/builders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function buildRequest(fields) {
  return { id: randomUUID(), kind: 'property', name: 'Mapo House', ...fields };
}

test('creates a property with the default settings', async () => {
  const user = await signUp(server);

  const space = assertStatus(await user.post('/spaces', buildRequest()), 201);

  assert.deepEqual(
    [space.currency, space.reminderLeadDays, space.timeZone],
    ['KRW', 3, 'Asia/Seoul'],
  );
});

test('issues a code of 8 unambiguous characters', async () => {
  const { space } = await createProperty(server, { tenantCount: 0 });

  assert.match(space.inviteCode, /^[A-HJ-NP-Z2-9]{8}$/);
});

test('issues a code that lasts seven days', async () => {
  const { space } = await createProperty(server, { tenantCount: 0 });

  assert.equal(space.inviteExpiresAt, '2027-03-17T03:00:00.000Z');
});

test('makes the creator of a property its landlord', async () => {
  const { space } = await createProperty(server, { tenantCount: 0 });

  assert.deepEqual([space.member.role, space.member.isManager], ['landlord', true]);
});

test('makes a resident creator a managing tenant with a tenancy', async () => {
  const { space, path, landlord } = await createProperty(server, {
    tenantCount: 0,
    isResident: true,
  });

  const [tenancy] = await listItems(landlord, `${path}/tenancies`);
  assert.deepEqual([space.member.role, space.member.isManager], ['tenant', true]);
  assert.equal(tenancy.memberId, space.member.id);
});

test('creates a friend group without a rent day or a landlord', async () => {
  const { space } = await createFriendGroup(server, { memberCount: 1, rentDay: 5 });

  assert.deepEqual([space.rentDay, space.member.role], [null, 'member']);
});

test('creates one space for two concurrent requests with one id', async () => {
  const user = await signUp(server);
  const request = buildRequest();

  const responses = await Promise.all([1, 2].map(() => user.post('/spaces', request)));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 201]);
  assert.deepEqual(responses[0].body, responses[1].body);
});

test("refuses the id of someone else's space, even from a member", async () => {
  const { space, tenants } = await createProperty(server);

  assertError(await tenants[0].post('/spaces', buildRequest({ id: space.id })), 409, 'id_conflict');
});

const INVALID_FIELDS = [
  { name: ' ' },
  { name: 'a'.repeat(61) },
  { currency: 'WON' },
  { rentDay: 0 },
  { rentDay: 32 },
  { reminderLeadDays: 15 },
  { timeZone: 'Asia/Busan' },
  { timeZone: '+09:00' },
  { timeZone: 'IST' },
];

for (const fields of INVALID_FIELDS) {
  test(`rejects ${JSON.stringify(fields)} and names the field`, async () => {
    const user = await signUp(server);

    const response = await user.post('/spaces', buildRequest(fields));

    assertError(response, 400, 'validation_failed');
    assert.equal(response.body.error.details.issues[0].path, Object.keys(fields)[0]);
  });
}

test('detects a time zone that the database does not know', async () => {
  assert.equal(await isDatabaseTimeZone(server.pool, 'Asia/Busan'), false);
});

test("lists only the caller's spaces, counting guests as members", async () => {
  const { space, landlord } = await createProperty(server);
  await addGuest(landlord, space);
  await createProperty(server, { tenantCount: 0 });

  assert.deepEqual(await listItems(landlord, '/spaces'), [{ ...space, memberCount: 3 }]);
});

test("hides a property's code from a tenant", async () => {
  const { path, tenants } = await createProperty(server);

  const [listedSpace] = await listItems(tenants[0], '/spaces');
  const { body: space } = await tenants[0].get(path);

  assert.deepEqual([listedSpace.inviteCode, space.inviteCode], [null, null]);
});

test("shows a friend group's code to every member", async () => {
  const { space, path, members } = await createFriendGroup(server);

  assert.equal((await members[1].get(path)).body.inviteCode, space.inviteCode);
});

test('answers a non-member as if the space did not exist', async () => {
  const { path } = await createProperty(server, { tenantCount: 0 });
  const nonMember = await signUp(server);

  for (const requestPath of [path, `${path}/members`, `/spaces/${randomUUID()}`, '/spaces/1']) {
    assertError(await nonMember.get(requestPath), 404, 'space_not_found');
  }
});
