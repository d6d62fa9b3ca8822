import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getBody, listItems } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import {
  addGuest,
  createFriendGroup,
  createPersonalInvite,
  createProperty,
} from '../support/builders.js';
import { addDepositEntry } from '../support/depositBuilders.js';
import { addDebt } from '../support/ledgerBuilders.js';
import { putTenancy } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createTenantFixture(options) {
  const property = await createProperty(server, options);
  const [tenant] = property.tenants;
  return { ...property, tenant, memberPath: `${property.path}/members/${tenant.memberId}` };
}

function assertBlocked(response, expectedBlockers) {
  assertError(response, 409, 'departure_blocked');
  assert.deepEqual(response.body.error.details.blockers, expectedBlockers);
}

test('a tenant who leaves loses access', async () => {
  const { path, tenant, memberPath } = await createTenantFixture();

  assertStatus(await tenant.delete(memberPath), 204);

  assertError(await tenant.get(path), 404, 'space_not_found');
});

test('leaving ends the tenancy today', async () => {
  const { tenant, memberPath } = await createTenantFixture();

  await tenant.delete(memberPath);

  const sql = 'SELECT end_date FROM tenancies WHERE member_id = $1';
  const { rows } = await server.pool.query(sql, [tenant.memberId]);
  assert.deepEqual(rows, [{ end_date: '2027-03-10' }]);
});

test('a non-zero net blocks the removal of a guest', async () => {
  const { space, path, landlord } = await createProperty(server, { tenantCount: 0 });
  const guest = await addGuest(landlord, space);
  await addDebt(landlord, path, { debtorMemberId: guest.id, amountMinor: 7000 });

  const response = await landlord.delete(`${path}/members/${guest.id}`);

  assertBlocked(response, [{ code: 'net_not_zero', amountMinor: -7000 }]);
});

test('unpaid rent blocks leaving', async () => {
  const { path, landlord, tenant, memberPath } = await createTenantFixture();
  await getBody(putTenancy({ path, landlord }, tenant, { monthlyRentMinor: 450_000 }));

  assertBlocked(await tenant.delete(memberPath), [{ code: 'unpaid_rent', amountMinor: 450_000 }]);
});

test('a deposit that is still held blocks leaving', async () => {
  const { path, landlord, tenant, memberPath } = await createTenantFixture();
  await addDepositEntry({ path, landlord }, tenant, { amountMinor: 3_000_000 });

  assertBlocked(await tenant.delete(memberPath), [
    { code: 'deposit_held', amountMinor: 3_000_000 },
  ]);
});

test('lists the blockers ahead of leaving', async () => {
  const { path, landlord, tenant, memberPath } = await createTenantFixture();
  await addDebt(tenant, path, { debtorMemberId: landlord.memberId, amountMinor: 500 });

  assert.deepEqual(await listItems(tenant, `${memberPath}/departure-blockers`), [
    { code: 'net_not_zero', amountMinor: 500 },
  ]);
});

test("hides a tenant's blockers from another tenant", async () => {
  const { tenants, memberPath } = await createTenantFixture({ tenantCount: 2 });

  assertError(await tenants[1].get(`${memberPath}/departure-blockers`), 403, 'forbidden');
});

test('a settled guest is removed by any member and keeps their name', async () => {
  const { space, path, tenant } = await createTenantFixture();
  const guest = await addGuest(tenant, space, 'Rafi');
  const { amountMinor } = await addDebt(tenant, path, { debtorMemberId: guest.id });
  const settlement = { fromMemberId: guest.id, toMemberId: tenant.memberId, amountMinor };
  await tenant.post(`${path}/settlements`, { id: randomUUID(), ...settlement });

  assertStatus(await tenant.delete(`${path}/members/${guest.id}`), 204);

  const { name, leftAt } = (await listItems(tenant, `${path}/members`)).at(-1);
  assert.deepEqual([name, leftAt], ['Rafi', server.clock.now().toISOString()]);
});

test('a tenant cannot remove another tenant', async () => {
  const { tenants, memberPath } = await createTenantFixture({ tenantCount: 2 });

  assertError(await tenants[1].delete(memberPath), 403, 'forbidden');
});

test("a manager cannot remove another space's member", async () => {
  const { path, landlord } = await createProperty(server, { tenantCount: 0 });
  const { tenant } = await createTenantFixture();

  assertError(await landlord.delete(`${path}/members/${tenant.memberId}`), 404, 'member_not_found');
});

test('the manager cannot leave before transferring management', async () => {
  const { path, landlord } = await createProperty(server);

  const response = await landlord.delete(`${path}/members/${landlord.memberId}`);

  assertError(response, 409, 'management_transfer_required');
});

test('a repeated removal succeeds', async () => {
  const { landlord, memberPath } = await createTenantFixture();
  await landlord.delete(memberPath);

  assertStatus(await landlord.delete(memberPath), 204);
});

test('a removed tenant cannot rejoin with the old code', async () => {
  const { space, landlord, tenant, memberPath } = await createTenantFixture();

  await landlord.delete(memberPath);

  const response = await tenant.post('/invites/accept', { inviteCode: space.inviteCode });
  assertError(response, 404, 'invite_not_found');
});

test('a removed friend cannot rejoin with a personal invite that they saw', async () => {
  const { path, members } = await createFriendGroup(server);
  const { inviteCode } = await createPersonalInvite(members[0], path);

  await members[0].delete(`${path}/members/${members[1].memberId}`);

  assertError(await members[1].post('/invites/accept', { inviteCode }), 404, 'invite_not_found');
});

test('rejoining reopens the same member with a new join time', async () => {
  const { space, tenant, memberPath } = await createTenantFixture();
  await tenant.delete(memberPath);
  server.clock.advance({ days: 1 });

  const response = await tenant.post('/invites/accept', { inviteCode: space.inviteCode });

  const { id, leftAt, joinedAt } = assertStatus(response, 201);
  assert.deepEqual([id, leftAt, joinedAt], [tenant.memberId, null, '2027-03-11T03:00:00.000Z']);
});
