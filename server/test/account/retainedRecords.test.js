import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBody, listItems } from '../support/apiClient.js';
import { assertError } from '../support/assertions.js';
import { createProperty, signUp } from '../support/builders.js';
import { addDepositEntry } from '../support/depositBuilders.js';
import {
  addLandlord,
  addTenantByName,
  findNotification,
  listManagerNames,
} from '../support/memberBuilders.js';
import {
  createChargedProperty,
  getCharge,
  listDueDates,
  postReceipt,
  putTenancy,
  runRentJobs,
  verifyReceipt,
} from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function deleteAccount(user) {
  return getBody(user.delete('/profile'));
}

async function getTenantMember({ path, landlord }) {
  const [, { name, hasAccount, leftAt }] = await listItems(landlord, `${path}/members`);
  return { name, hasAccount, hasLeft: leftAt !== null };
}

/** Creates a property whose tenant has left after a verified receipt. */
async function createFormerTenancy() {
  const property = await createChargedProperty(server);
  const { path, tenant } = property;
  await getBody(verifyReceipt(property, await getBody(postReceipt(property))));
  await getBody(tenant.delete(`${path}/members/${tenant.memberId}`));
  return property;
}

async function countSpaceRows({ space }, table) {
  const { rowCount } = await server.pool.query(`SELECT FROM ${table} WHERE space_id = $1`, [
    space.id,
  ]);
  return rowCount;
}

test('says beforehand which tenancy stays', async () => {
  const property = await createChargedProperty(server);
  await addDepositEntry(property, property.tenant, { amountMinor: 700_000, date: '2027-01-05' });
  await getBody(postReceipt(property));

  const { retainedTenancies } = await getBody(property.tenant.get('/profile/deletion-blockers'));

  assert.deepEqual(retainedTenancies, [
    {
      spaceId: property.space.id,
      spaceName: 'Mapo House',
      currency: 'KRW',
      unpaidRentMinor: 500_000,
      creditMinor: 0,
      heldDepositMinor: 700_000,
      submittedChargeCount: 1,
    },
  ]);
});

test('says beforehand which space is deleted', async () => {
  const { space, landlord } = await createProperty(server, { tenantCount: 0 });

  const { deletedSpaces } = await getBody(landlord.get('/profile/deletion-blockers'));

  assert.deepEqual(deletedSpaces, [{ spaceId: space.id, spaceName: 'Mapo House' }]);
});

test('an open tenancy stays as a tenant by name', async () => {
  const property = await createChargedProperty(server);

  await deleteAccount(property.tenant);

  assert.deepEqual(await getTenantMember(property), {
    name: 'Tenant 1',
    hasAccount: false,
    hasLeft: false,
  });
});

test('the retained tenancy is still charged', async () => {
  const property = await createChargedProperty(server);
  await deleteAccount(property.tenant);

  await runRentJobs(server, '2027-02-10');

  assert.deepEqual(await listDueDates(property, property.landlord), ['2027-01-25', '2027-02-25']);
});

test('the manager is told of the deleted account', async () => {
  const { landlord, tenant } = await createChargedProperty(server);

  await deleteAccount(tenant);

  assert.match((await findNotification(landlord, 'tenant_account_deleted')).title, /Tenant 1/);
});

test('a charge whose unverified receipt is erased is pending again', async () => {
  const property = await createChargedProperty(server);
  await getBody(postReceipt(property));

  await deleteAccount(property.tenant);

  const { status, receipts } = await getCharge(property);
  assert.deepEqual({ status, receipts }, { status: 'pending', receipts: [] });
});

test('a tenancy that has ended with nothing owed keeps no name', async () => {
  const property = await createChargedProperty(server);
  await getBody(putTenancy(property, property.tenant, { endDate: '2027-01-09' }));

  await deleteAccount(property.tenant);

  assert.deepEqual(await getTenantMember(property), {
    name: null,
    hasAccount: true,
    hasLeft: true,
  });
});

test('one of two landlords can delete their account', async () => {
  const { path, landlord } = await createProperty(server);
  const owner = await addLandlord(server, landlord, path);

  await deleteAccount(landlord);

  assert.deepEqual(await listManagerNames(owner, path), ['Owner']);
});

test("the deposit of a tenant by name blocks the only manager's deletion", async () => {
  const property = await createProperty(server, { tenantCount: 0 });
  await addDepositEntry(property, await addTenantByName(property), {
    amountMinor: 700_000,
    date: '2027-01-05',
  });

  const [{ code, amountMinor }] = await listItems(property.landlord, '/profile/deletion-blockers');

  assert.deepEqual([code, amountMinor], ['holds_deposits', 700_000]);
});

for (const [subject, getPath] of [
  ['the property', ({ path }) => path],
  ["the landlord's account", () => '/profile'],
]) {
  test(`deleting ${subject} keeps a former tenant's receipt`, async () => {
    const property = await createFormerTenancy();

    await getBody(property.landlord.delete(getPath(property)));

    assert.equal(await countSpaceRows(property, 'receipts'), 1);
  });
}

test("a closed property keeps nobody else's tenancy", async () => {
  const property = await createFormerTenancy();
  await getBody(putTenancy(property, await addTenantByName(property)));

  await getBody(property.landlord.delete(property.path));

  assert.equal(await countSpaceRows(property, 'tenancies'), 1);
});

test('a closed property can be neither opened nor joined', async () => {
  const { space, path, landlord } = await createFormerTenancy();
  const user = await signUp(server);

  await getBody(landlord.delete(path));

  assertError(await landlord.get(path), 404, 'space_not_found');
  assertError(
    await user.post('/invites/accept', { inviteCode: space.inviteCode }),
    404,
    'invite_not_found',
  );
});

test("a closed property is deleted with its last former tenant's account", async () => {
  const property = await createFormerTenancy();
  await getBody(property.landlord.delete(property.path));

  await deleteAccount(property.tenant);

  assert.equal(await countSpaceRows(property, 'members'), 0);
});
