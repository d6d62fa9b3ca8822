import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sendLeaseReminders } from '../../src/features/tenancies/leaseReminders.js';
import { getBody, listItems } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { createPersonalInvite, createProperty, signUp } from '../support/builders.js';
import { setSeoulTime } from '../support/clock.js';
import { addLandlord, findNotification, listManagerNames } from '../support/memberBuilders.js';
import {
  createChargedProperty,
  createRentedProperty,
  postReceipt,
  putTenancy,
} from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const BANK_DETAILS = { bankName: 'Shinhan', accountNumber: '110-123', accountHolder: 'Kim' };

const server = setUpTestServer();

function transferManagement(manager, path, { memberId }) {
  return getBody(manager.put(`${path}/manager`, { memberId }));
}

function removeMember(user, path, { memberId }) {
  return user.delete(`${path}/members/${memberId}`);
}

async function acceptAsNewUser({ inviteCode }) {
  return (await signUp(server)).post('/invites/accept', { inviteCode });
}

test('a second landlord manages beside the first', async () => {
  const { path, landlord } = await createProperty(server);

  await addLandlord(server, landlord, path);

  assert.deepEqual(await listManagerNames(landlord, path), ['Landlord', 'Owner']);
});

test('every landlord is notified of a receipt', async () => {
  const property = await createChargedProperty(server);
  const owner = await addLandlord(server, property.landlord, property.path);

  await getBody(postReceipt(property));

  assert.ok(await findNotification(property.landlord, 'receipt_submitted'));
  assert.ok(await findNotification(owner, 'receipt_submitted'));
});

test('management passes from an organiser to the owner who joins', async () => {
  const { path, landlord: organiser } = await createProperty(server, { isResident: true });

  const owner = await addLandlord(server, organiser, path);

  assert.deepEqual(await listManagerNames(owner, path), ['Owner']);
});

test('the organiser is told who manages now', async () => {
  const { path, landlord: organiser } = await createProperty(server, { isResident: true });

  await addLandlord(server, organiser, path);

  assert.match((await findNotification(organiser, 'management_ended')).body, /Owner/);
});

for (const isResident of [true, false]) {
  test(`a landlord invite previews passesManagement as ${isResident} if isResident is`, async () => {
    const { path, landlord } = await createProperty(server, { tenantCount: 0, isResident });
    const { inviteCode } = await createPersonalInvite(landlord, path, { role: 'landlord' });

    const preview = await getBody((await signUp(server)).post('/invites/preview', { inviteCode }));

    assert.deepEqual([preview.role, preview.passesManagement], ['landlord', isResident]);
  });
}

test('refuses rent on a landlord invite', async () => {
  const { path, landlord } = await createProperty(server, { tenantCount: 0 });
  const request = { id: randomUUID(), role: 'landlord', monthlyRentMinor: 1000 };

  assertError(await landlord.post(`${path}/invites`, request), 400, 'validation_failed');
});

test('a tenant cannot be made manager beside another landlord', async () => {
  const { path, landlord, tenants } = await createProperty(server);
  await addLandlord(server, landlord, path);

  const response = await landlord.put(`${path}/manager`, { memberId: tenants[0].memberId });

  assertError(response, 409, 'other_landlord_manages');
});

test('only one of two landlords who leave at once succeeds', async () => {
  const { path, landlord } = await createProperty(server);
  const owner = await addLandlord(server, landlord, path);

  const responses = await Promise.all(
    [landlord, owner].map((user) => removeMember(user, path, user)),
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 409]);
});

test('an invite outlives a sender who hands over and leaves', async () => {
  const { path, landlord, tenants } = await createProperty(server);
  const invite = await createPersonalInvite(landlord, path);
  await transferManagement(landlord, path, tenants[0]);

  await getBody(removeMember(landlord, path, landlord));

  assertStatus(await acceptAsNewUser(invite), 201);
});

test('removing a manager revokes their invites', async () => {
  const { path, landlord } = await createProperty(server, { tenantCount: 0 });
  const owner = await addLandlord(server, landlord, path);
  const invite = await createPersonalInvite(owner, path);

  await getBody(removeMember(landlord, path, owner));

  assertError(await acceptAsNewUser(invite), 404, 'invite_not_found');
});

test('removing a former manager revokes their invites', async () => {
  const { path, landlord, tenants } = await createProperty(server);
  const invite = await createPersonalInvite(landlord, path, { role: 'landlord' });
  await transferManagement(landlord, path, tenants[0]);

  await getBody(removeMember(tenants[0], path, landlord));

  assertError(await acceptAsNewUser(invite), 404, 'invite_not_found');
});

test('a new manager is asked to confirm the account for rent', async () => {
  const { path, landlord, tenants } = await createProperty(server);
  await getBody(landlord.patch(path, { bankDetails: BANK_DETAILS }));

  await transferManagement(landlord, path, tenants[0]);

  const { params } = await findNotification(tenants[0], 'manager_assigned');
  assert.deepEqual(params, { needsRentAccountConfirmation: true });
  assert.equal((await getBody(tenants[0].get(path))).needsRentAccountConfirmation, true);
});

test('saving the same account for rent confirms it', async () => {
  const { path, landlord, tenants } = await createProperty(server);
  await getBody(landlord.patch(path, { bankDetails: BANK_DETAILS }));
  await transferManagement(landlord, path, tenants[0]);

  const space = await getBody(tenants[0].patch(path, { bankDetails: BANK_DETAILS }));

  assert.equal(space.needsRentAccountConfirmation, false);
});

test("a former manager's inbox loses the receipts that they can no longer open", async () => {
  const property = await createChargedProperty(server);
  await getBody(postReceipt(property));

  await transferManagement(property.landlord, property.path, property.tenant);

  assert.equal(await findNotification(property.landlord, 'receipt_submitted'), undefined);
});

test("a former manager's inbox keeps only the lease reminder of their own tenancy", async () => {
  const terms = { endDate: '2027-06-30' };
  const property = await createRentedProperty(server, { isResident: true, terms });
  const { path, landlord: organiser, tenant } = property;
  await getBody(putTenancy(property, organiser, terms));
  await setSeoulTime(server, '2027-04-01');
  await sendLeaseReminders(server.context);

  await transferManagement(organiser, path, tenant);

  const notifications = await listItems(organiser, '/notifications');
  assert.deepEqual(
    notifications
      .filter(({ type }) => type === 'lease_ending')
      .map(({ params }) => params.memberId),
    [organiser.memberId],
  );
});

test('a removed member can read the notification of the removal', async () => {
  const { path, landlord, tenants } = await createProperty(server);

  await getBody(removeMember(landlord, path, tenants[0]));

  const notifications = await listItems(tenants[0], '/notifications');
  assert.deepEqual(
    notifications.map(({ type }) => type),
    ['member_removed'],
  );
});

test('the manager is told that a tenant left', async () => {
  const { path, landlord, tenants } = await createProperty(server);

  await getBody(removeMember(tenants[0], path, tenants[0]));

  assert.match((await findNotification(landlord, 'tenant_left')).title, /Tenant 1/);
});
