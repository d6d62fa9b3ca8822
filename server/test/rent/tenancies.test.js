import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getBody } from '../support/apiClient.js';
import { assertError } from '../support/assertions.js';
import {
  addGuest,
  createPersonalInvite,
  createProperty,
  joinSpace,
  signUp,
} from '../support/builders.js';
import { setSeoulTime } from '../support/clock.js';
import {
  createChargedProperty,
  createRentedProperty,
  getCharge,
  listCharges,
  listDueDates,
  postReceipt,
  putTenancy,
  runRentJobs,
} from '../support/rentBuilders.js';
import { addDepositEntry } from '../support/depositBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function getTenancy({ path }, tenant) {
  return getBody(tenant.get(`${path}/members/${tenant.memberId}/tenancy`));
}

async function payRentAndLeave({ path, landlord, tenant, chargePath }) {
  await getBody(landlord.put(`${chargePath}/payment`));
  await getBody(tenant.delete(`${path}/members/${tenant.memberId}`));
}

test('joining with the general code starts a tenancy whose rent is not set', async () => {
  const property = await createProperty(server, { tenantCount: 1 });

  const { monthlyRentMinor, startDate } = await getTenancy(property, property.tenants[0]);

  assert.deepEqual([monthlyRentMinor, startDate], [null, '2027-03-10']);
});

test('joining with a personal invite charges its rent at once', async () => {
  const property = await createProperty(server, { tenantCount: 0, rentDay: 25 });
  const terms = { id: randomUUID(), monthlyRentMinor: 450_000 };
  const invite = await getBody(property.landlord.post(`${property.path}/invites`, terms));

  const tenant = await joinSpace(await signUp(server), invite.inviteCode);

  const [charge] = await listCharges(property, tenant);
  assert.deepEqual([charge.amountMinor, charge.dueDate], [450_000, '2027-03-25']);
});

test('an organiser is charged like any tenant', async () => {
  const property = await createProperty(server, { isResident: true, rentDay: 25 });

  await getBody(putTenancy(property, property.landlord));

  assert.deepEqual(await listDueDates(property, property.landlord), ['2027-03-25']);
});

test('stores a deposit of 3,000,000,000 whole', async () => {
  const terms = { depositAgreedMinor: 3_000_000_000 };
  const property = await createRentedProperty(server, { terms });

  const tenancy = await getTenancy(property, property.tenant);

  assert.equal(tenancy.depositAgreedMinor, 3_000_000_000);
});

test('a rent that is first set in March bills no earlier month', async () => {
  await setSeoulTime(server, '2027-01-10');
  const property = await createProperty(server, { tenantCount: 1, rentDay: 25 });
  await runRentJobs(server, '2027-03-10');

  await getBody(putTenancy(property, property.tenants[0]));

  assert.deepEqual(await listDueDates(property, property.landlord), ['2027-03-25']);
});

test('changing the rent day from 5 to 25 in March adds no January charge', async () => {
  const property = await createRentedProperty(server, { date: '2027-01-20', rentDay: 5 });
  await runRentJobs(server, '2027-03-10');

  await getBody(putTenancy(property, property.tenant, { rentDay: 25 }));

  assert.deepEqual(await listDueDates(property, property.tenant), ['2027-02-05', '2027-03-05']);
});

test('a rent corrected before the due date changes that charge', async () => {
  const property = await createChargedProperty(server);

  await getBody(putTenancy(property, property.tenant, { monthlyRentMinor: 450_000 }));

  assert.equal((await getCharge(property)).amountMinor, 450_000);
});

test('a rent change leaves a charge that has a receipt', async () => {
  const property = await createChargedProperty(server);
  await getBody(postReceipt(property));

  await getBody(putTenancy(property, property.tenant, { monthlyRentMinor: 450_000 }));

  assert.equal((await getCharge(property)).amountMinor, 500_000);
});

test('a rent change charges the months that the job missed at the previous rent', async () => {
  const property = await createRentedProperty(server);
  await setSeoulTime(server, '2027-03-10');

  await getBody(putTenancy(property, property.tenant, { monthlyRentMinor: 600_000 }));

  const charges = await listCharges(property, property.tenant);
  assert.deepEqual(
    charges.map(({ period, amountMinor }) => [period, amountMinor]),
    [
      ['2027-03', 600_000],
      ['2027-02', 500_000],
      ['2027-01', 500_000],
    ],
  );
});

test('an end date voids a pending charge that falls due after it', async () => {
  const property = await createChargedProperty(server);

  await getBody(putTenancy(property, property.tenant, { endDate: '2027-01-20' }));

  assert.equal((await getCharge(property)).status, 'voided');
});

test('removing the end date restores the charge that it voided', async () => {
  const property = await createChargedProperty(server);
  await getBody(putTenancy(property, property.tenant, { endDate: '2027-01-20' }));

  await getBody(putTenancy(property, property.tenant, { endDate: null }));

  assert.equal((await getCharge(property)).status, 'pending');
});

test('extending an ended tenancy charges the months that it had cut off', async () => {
  const property = await createRentedProperty(server, { terms: { endDate: '2027-01-31' } });
  await runRentJobs(server, '2027-04-10');

  await getBody(putTenancy(property, property.tenant, { endDate: null }));

  const expectedDueDates = ['2027-01-25', '2027-02-25', '2027-03-25', '2027-04-25'];
  assert.deepEqual(await listDueDates(property, property.tenant), expectedDueDates);
});

test("the property's new rent day moves only the charges that follow it", async () => {
  const property = await createRentedProperty(server, { tenantCount: 2 });
  await getBody(putTenancy(property, property.tenants[1], { rentDay: 28 }));

  await getBody(property.landlord.patch(property.path, { rentDay: 20 }));

  assert.deepEqual(await listDueDates(property, property.landlord), ['2027-01-20', '2027-01-28']);
});

test('a tenant who has left is not charged again', async () => {
  const property = await createChargedProperty(server);
  await payRentAndLeave(property);

  await runRentJobs(server, '2027-03-01');

  assert.deepEqual(await listDueDates(property, property.landlord), ['2027-01-25']);
});

test('rejoining opens a tenancy whose rent is not set', async () => {
  const property = await createChargedProperty(server);
  await payRentAndLeave(property);

  const tenant = await joinSpace(property.tenant, property.space.inviteCode);

  const { monthlyRentMinor, endDate } = await getTenancy(property, tenant);
  assert.deepEqual([monthlyRentMinor, endDate], [null, null]);
});

test('a returning tenant gets a new tenancy', async () => {
  const property = await createChargedProperty(server);
  const previousTenancy = await getTenancy(property, property.tenant);
  await payRentAndLeave(property);

  const tenant = await joinSpace(property.tenant, property.space.inviteCode);

  assert.notEqual((await getTenancy(property, tenant)).id, previousTenancy.id);
});

test("a returning tenant's deposit starts without the earlier entries", async () => {
  const property = await createChargedProperty(server);
  const { path, tenant } = property;
  await addDepositEntry(property, tenant, { amountMinor: 1000, date: '2027-01-05' });
  await addDepositEntry(property, tenant, {
    type: 'refund',
    amountMinor: 1000,
    date: '2027-01-06',
  });
  await payRentAndLeave(property);

  await joinSpace(tenant, property.space.inviteCode);

  const { paidMinor, entries } = await getBody(
    tenant.get(`${path}/members/${tenant.memberId}/deposit`),
  );
  assert.deepEqual({ paidMinor, entries }, { paidMinor: 0, entries: [] });
});

test('a tenant who rejoins is not charged twice for one month', async () => {
  const property = await createChargedProperty(server);
  await payRentAndLeave(property);
  const tenant = await joinSpace(property.tenant, property.space.inviteCode);

  await getBody(putTenancy(property, tenant));

  assert.deepEqual(await listDueDates(property, tenant), ['2027-01-25']);
});

test('rejoining with a personal invite charges a month that the move-out voided', async () => {
  const property = await createChargedProperty(server);
  const { path, landlord, tenant } = property;
  await getBody(putTenancy(property, tenant, { endDate: '2027-01-10' }));
  await getBody(tenant.delete(`${path}/members/${tenant.memberId}`));
  const { inviteCode } = await createPersonalInvite(landlord, path, { monthlyRentMinor: 400_000 });

  await joinSpace(tenant, inviteCode);

  const { status, amountMinor } = await getCharge(property);
  assert.deepEqual({ status, amountMinor }, { status: 'pending', amountMinor: 400_000 });
});

test('refuses to edit the tenancy of a tenant who has left', async () => {
  const property = await createChargedProperty(server);
  await payRentAndLeave(property);

  assertError(await putTenancy(property, property.tenant), 409, 'tenancy_ended');
});

test('refuses a tenancy for a guest', async () => {
  const property = await createProperty(server);
  const guest = await addGuest(property.landlord, property.space);

  assertError(await putTenancy(property, { memberId: guest.id }), 404, 'tenancy_not_found');
});

for (const terms of [
  { monthlyRentMinor: -1 },
  { monthlyRentMinor: 100.5 },
  { startDate: '2027-02-30' },
  { endDate: '2025-12-31' },
  { rentDay: 32 },
]) {
  test(`refuses ${JSON.stringify(terms)}`, async () => {
    const property = await createProperty(server, { tenantCount: 1 });

    assertError(await putTenancy(property, property.tenants[0], terms), 400, 'validation_failed');
  });
}
