import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBody, listItems } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { addGuest, createProperty } from '../support/builders.js';
import { addLandlord, addTenantByName, listManagerNames } from '../support/memberBuilders.js';
import { createChargedProperty } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function patchMember(user, path, memberId, changes) {
  return user.patch(`${path}/members/${memberId}`, changes);
}

async function listTenantIds({ path }, manager) {
  const tenancies = await listItems(manager, `${path}/tenancies`);
  return tenancies.map(({ memberId }) => memberId);
}

test('any member renames a guest', async () => {
  const { space, path, landlord, tenants } = await createProperty(server);
  const guest = await addGuest(landlord, space);

  const response = await patchMember(tenants[0], path, guest.id, { name: 'Rafi' });

  assert.equal(assertStatus(response, 200).name, 'Rafi');
});

test('a housemate cannot rename a tenant by name', async () => {
  const property = await createProperty(server);
  const kim = await addTenantByName(property);

  const response = await patchMember(property.tenants[0], property.path, kim.id, { name: 'Lee' });

  assertError(response, 403, 'forbidden');
});

test('refuses to rename a member who has an account', async () => {
  const { path, landlord, tenants } = await createProperty(server);

  const response = await patchMember(landlord, path, tenants[0].memberId, { name: 'Lee' });

  assertError(response, 409, 'member_has_account');
});

test('a guest who becomes a tenant gets a tenancy', async () => {
  const property = await createProperty(server, { tenantCount: 0 });
  const { space, path, landlord } = property;
  const guest = await addGuest(landlord, space);

  await getBody(patchMember(landlord, path, guest.id, { role: 'tenant' }));

  assert.deepEqual(await listTenantIds(property, landlord), [guest.id]);
});

test('a tenant who becomes a landlord has no tenancy', async () => {
  const property = await createProperty(server);
  const { path, landlord, tenants } = property;

  await getBody(patchMember(landlord, path, tenants[0].memberId, { role: 'landlord' }));

  assert.deepEqual(await listTenantIds(property, landlord), []);
});

test('an organiser who names the owner as landlord stops managing', async () => {
  const { path, landlord: organiser, tenants } = await createProperty(server, { isResident: true });

  await getBody(patchMember(organiser, path, tenants[0].memberId, { role: 'landlord' }));

  assert.deepEqual(await listManagerNames(organiser, path), ['Tenant 1']);
});

test('a landlord who becomes a tenant stops managing beside another landlord', async () => {
  const { path, landlord } = await createProperty(server, { tenantCount: 0 });
  await addLandlord(server, landlord, path);

  await getBody(patchMember(landlord, path, landlord.memberId, { role: 'tenant' }));

  assert.deepEqual(await listManagerNames(landlord, path), ['Owner']);
});

test('the only landlord keeps managing as a tenant', async () => {
  const { path, landlord } = await createProperty(server);

  await getBody(patchMember(landlord, path, landlord.memberId, { role: 'tenant' }));

  assert.deepEqual(await listManagerNames(landlord, path), ['Landlord']);
});

test('unpaid rent blocks the change from the role tenant', async () => {
  const { path, landlord, tenant } = await createChargedProperty(server);

  const response = await patchMember(landlord, path, tenant.memberId, { role: 'landlord' });

  assertError(response, 409, 'role_change_blocked');
});

test('refuses the role landlord for a member without an account', async () => {
  const { space, path, landlord } = await createProperty(server, { tenantCount: 0 });
  const guest = await addGuest(landlord, space);

  const response = await patchMember(landlord, path, guest.id, { role: 'landlord' });

  assertError(response, 409, 'role_not_assignable');
});
