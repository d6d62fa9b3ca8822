import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getBody, listItems } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import {
  createFriendGroup,
  createPersonalInvite,
  createProperty,
  joinSpace,
  signUp,
} from '../support/builders.js';
import { setSeoulTime } from '../support/clock.js';
import { addDepositEntry, getDepositPath } from '../support/depositBuilders.js';
import { addDebt, buildSettlement } from '../support/ledgerBuilders.js';
import { addTenantByName } from '../support/memberBuilders.js';
import { listCharges, listDueDates, putTenancy, runRentJobs } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Creates a property on 10 January 2027 whose tenant by name, `kim`, has a rent of 500,000. */
async function createNamedTenancy() {
  await setSeoulTime(server, '2027-01-10');
  const property = await createProperty(server);
  const kim = await addTenantByName(property);
  await getBody(putTenancy(property, kim));
  const inviteKim = () =>
    createPersonalInvite(property.landlord, property.path, { guestMemberId: kim.id });
  return { ...property, kim, inviteKim };
}

async function readHistory(property, user, { memberId }) {
  const balances = await listItems(user, `${property.path}/balances`);
  return {
    tenancy: await getBody(user.get(`${property.path}/members/${memberId}/tenancy`)),
    charges: await listCharges(property, user),
    deposit: await getBody(user.get(getDepositPath(property, { memberId }))),
    balance: balances.find((balance) => balance.memberId === memberId),
  };
}

test('a tenant by name has the role tenant and no account', async () => {
  const { kim } = await createNamedTenancy();

  assert.deepEqual([kim.name, kim.role, kim.hasAccount], ['Kim', 'tenant', false]);
});

test('a tenant by name is charged every month', async () => {
  const property = await createNamedTenancy();

  await runRentJobs(server, '2027-02-10');

  assert.deepEqual(await listDueDates(property, property.landlord), ['2027-01-25', '2027-02-25']);
});

test('a tenant by name who is charged and then claimed sees the whole history', async () => {
  const property = await createNamedTenancy();
  const { path, landlord, kim, inviteKim } = property;
  const [charge] = await listCharges(property, landlord);
  await getBody(landlord.put(`${path}/rent-charges/${charge.id}/payment`));
  await addDepositEntry(property, kim, { date: '2027-01-10' });
  await addDebt(landlord, path, { debtorMemberId: kim.id });
  await runRentJobs(server, '2027-02-27');
  const expectedHistory = await readHistory(property, landlord, kim);

  const user = await joinSpace(await signUp(server), (await inviteKim()).inviteCode);

  assert.deepEqual(await readHistory(property, user, user), expectedHistory);
  assert.deepEqual(
    expectedHistory.charges.map(({ status }) => status),
    ['pending', 'paid'],
  );
});

test("the preview of a take-over shows the tenancy's terms", async () => {
  const { inviteKim } = await createNamedTenancy();
  const { inviteCode } = await inviteKim();

  const preview = await getBody((await signUp(server)).post('/invites/preview', { inviteCode }));

  assert.deepEqual([preview.name, preview.monthlyRentMinor, preview.rentDay], ['Kim', 500_000, 25]);
});

test('the preview of a take-over shows the maintenance fee', async () => {
  const property = await createNamedTenancy();
  await getBody(putTenancy(property, property.kim, { maintenanceFeeMinor: 50_000 }));
  const { inviteCode } = await property.inviteKim();

  const preview = await getBody((await signUp(server)).post('/invites/preview', { inviteCode }));

  assert.equal(preview.maintenanceFeeMinor, 50_000);
});

test('refuses new terms on the invite for a tenant by name', async () => {
  const { path, landlord, kim } = await createNamedTenancy();
  const request = { id: randomUUID(), guestMemberId: kim.id, monthlyRentMinor: 1000 };

  assertError(await landlord.post(`${path}/invites`, request), 409, 'invite_terms_not_allowed');
});

test('a housemate cannot remove a tenant by name', async () => {
  const { path, tenants, kim } = await createNamedTenancy();

  assertError(await tenants[0].delete(`${path}/members/${kim.id}`), 403, 'forbidden');
});

test('any member records a payment for a tenant by name', async () => {
  const { path, landlord, tenants, kim } = await createNamedTenancy();

  const response = await tenants[0].post(
    `${path}/settlements`,
    buildSettlement(kim, landlord, 500),
  );

  assertStatus(response, 201);
});

test('refuses to transfer management to a tenant by name', async () => {
  const { path, landlord, kim } = await createNamedTenancy();

  assertError(await landlord.put(`${path}/manager`, { memberId: kim.id }), 409, 'account_required');
});

test('refuses a tenant in a friend group', async () => {
  const { path, members } = await createFriendGroup(server, { memberCount: 1 });

  const response = await members[0].post(`${path}/tenants`, { id: randomUUID(), name: 'Kim' });

  assertError(response, 403, 'property_only');
});

test('creates the guests that the request for a space names', async () => {
  const { path, members } = await createFriendGroup(server, {
    memberCount: 1,
    guestNames: ['Tom', 'Hana'],
  });

  const [, ...guests] = await listItems(members[0], `${path}/members`);

  assert.deepEqual(
    guests.map(({ name, role }) => [name, role]),
    [
      ['Tom', 'guest'],
      ['Hana', 'guest'],
    ],
  );
});
