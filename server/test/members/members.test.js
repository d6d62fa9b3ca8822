import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_MEMBER_COUNT } from '@hanjip/domain/schemas/memberSchemas';
import { getBody, listItems } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import {
  addGuest,
  createPersonalInvite,
  createProperty,
  joinSpace,
  signUp,
} from '../support/builders.js';
import { putTenancy } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Creates a property of a landlord and guests, and returns it with the last guest's id. */
async function createPropertyWithGuests(memberCount) {
  const property = await createProperty(server, { tenantCount: 0 });
  const { rows } = await server.pool.query(
    `INSERT INTO members (space_id, guest_name, role, member_order, joined_at)
     SELECT $1, 'Guest', 'guest', member_order, $3 FROM generate_series(2, $2) AS member_order
     RETURNING id`,
    [property.space.id, memberCount, server.clock.now()],
  );
  return { ...property, guestMemberId: rows.at(-1).id };
}

test('lists members and guests in join order', async () => {
  const { space, path, landlord } = await createProperty(server);
  await addGuest(landlord, space, 'Rafi');
  await joinSpace(await signUp(server, { displayName: 'Ayesha' }), space.inviteCode);

  const members = await listItems(landlord, `${path}/members`);

  assert.deepEqual(
    members.map(({ memberOrder, name, role }) => [memberOrder, name, role]),
    [
      [1, 'Landlord', 'landlord'],
      [2, 'Tenant 1', 'tenant'],
      [3, 'Rafi', 'guest'],
      [4, 'Ayesha', 'tenant'],
    ],
  );
});

test('flags a tenant as moved out from the day after the end date', async () => {
  const { path, landlord, tenants } = await createProperty(server, { tenantCount: 2 });
  await getBody(putTenancy({ path, landlord }, tenants[0], { endDate: '2027-03-09' }));
  await getBody(putTenancy({ path, landlord }, tenants[1], { endDate: '2027-03-10' }));

  const members = await listItems(tenants[1], `${path}/members`);

  assert.deepEqual(
    members.map(({ hasMovedOut }) => hasMovedOut),
    [false, true, false],
  );
});

test('flags a tenant as awaiting move-in until the start date', async () => {
  const { path, landlord, tenants } = await createProperty(server, { tenantCount: 2 });
  await getBody(putTenancy({ path, landlord }, tenants[0], { startDate: '2027-03-11' }));
  await getBody(putTenancy({ path, landlord }, tenants[1], { startDate: '2027-03-10' }));

  const members = await listItems(tenants[1], `${path}/members`);

  assert.deepEqual(
    members.map(({ isAwaitingMoveIn }) => isAwaitingMoveIn),
    [false, true, false],
  );
});

test('shows housemates the move-in and move-out dates that the manager entered', async () => {
  const { path, landlord, tenants } = await createProperty(server, { tenantCount: 2 });
  const terms = { startDate: '2026-12-01', endDate: '2027-11-30' };
  await getBody(putTenancy({ path, landlord }, tenants[0], terms));

  const [, { moveInDate, moveOutDate }] = await listItems(tenants[1], `${path}/members`);

  assert.deepEqual([moveInDate, moveOutDate], ['2026-12-01', '2027-11-30']);
});

test('does not show the day of joining as a move-in date', async () => {
  const { path, landlord } = await createProperty(server);

  const [, tenant] = await listItems(landlord, `${path}/members`);

  assert.equal(tenant.moveInDate, null);
});

test('returns the stored guest for a repeated id', async () => {
  const { space, path, tenants } = await createProperty(server);
  const guest = await addGuest(tenants[0], space, 'Rafi');

  const response = await tenants[0].post(`${path}/guests`, { id: guest.id, name: 'Rafi' });

  assert.deepEqual(assertStatus(response, 200), guest);
});

test("refuses the id of another space's guest", async () => {
  const { path, landlord } = await createProperty(server, { tenantCount: 0 });
  const otherProperty = await createProperty(server, { tenantCount: 0 });
  const { id } = await addGuest(otherProperty.landlord, otherProperty.space);

  assertError(await landlord.post(`${path}/guests`, { id, name: 'Rafi' }), 409, 'id_conflict');
});

test('rejects a guest without a name', async () => {
  const { path, landlord } = await createProperty(server, { tenantCount: 0 });

  const response = await landlord.post(`${path}/guests`, { id: randomUUID(), name: ' ' });

  assertError(response, 400, 'validation_failed');
});

test('admits one of two concurrent guests one below the member limit', async () => {
  const { path, landlord } = await createPropertyWithGuests(MAX_MEMBER_COUNT - 1);
  const postGuest = (name) => landlord.post(`${path}/guests`, { id: randomUUID(), name });

  const responses = await Promise.all(['Rafi', 'Hana'].map(postGuest));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
});

test('refuses a join at the member limit', async () => {
  const { space } = await createPropertyWithGuests(MAX_MEMBER_COUNT);
  const user = await signUp(server);

  const response = await user.post('/invites/accept', { inviteCode: space.inviteCode });

  assertError(response, 409, 'member_limit_reached');
});

test('lets a guest be claimed at the member limit', async () => {
  const { path, landlord, guestMemberId } = await createPropertyWithGuests(MAX_MEMBER_COUNT);
  const { inviteCode } = await createPersonalInvite(landlord, path, { guestMemberId });
  const user = await signUp(server);

  assertStatus(await user.post('/invites/accept', { inviteCode }), 201);
});

test('a transfer of management moves the permissions', async () => {
  const { path, landlord, tenants } = await createProperty(server);

  assertStatus(await landlord.put(`${path}/manager`, { memberId: tenants[0].memberId }), 200);

  assertStatus(await tenants[0].patch(path, { name: 'Renamed' }), 200);
  assertError(await landlord.patch(path, { name: 'Renamed' }), 403, 'forbidden');
});

test('applies one of two concurrent transfers of management', async () => {
  const { path, landlord, tenants } = await createProperty(server, { tenantCount: 2 });

  const responses = await Promise.all(
    tenants.map(({ memberId }) => landlord.put(`${path}/manager`, { memberId })),
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 403]);
});

test('refuses to transfer management to a guest', async () => {
  const { space, path, landlord } = await createProperty(server, { tenantCount: 0 });
  const guest = await addGuest(landlord, space);

  const response = await landlord.put(`${path}/manager`, { memberId: guest.id });

  assertError(response, 409, 'account_required');
});

test('refuses to transfer management to a former member', async () => {
  const { path, landlord, tenants } = await createProperty(server);
  const { memberId } = tenants[0];
  await tenants[0].delete(`${path}/members/${memberId}`);

  assertError(await landlord.put(`${path}/manager`, { memberId }), 404, 'member_not_found');
});
