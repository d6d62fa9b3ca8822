import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError } from '../support/assertions.js';
import { createFriendGroup, createProperty } from '../support/builders.js';
import { addDepositEntry, buildDepositEntry, getDepositPath } from '../support/depositBuilders.js';
import { listInbox } from '../support/notificationBuilders.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** A property whose first tenant has paid a deposit of 1,000,000. */
async function createPaidDeposit() {
  const property = await createProperty(server, { tenantCount: 2 });
  const [tenant, otherTenant] = property.tenants;
  const payment = await addDepositEntry(property, tenant);
  const depositPath = getDepositPath(property, tenant);
  const { landlord } = property;
  return {
    property,
    landlord,
    tenant,
    otherTenant,
    payment,
    depositPath,
    paymentPath: `${depositPath}/entries/${payment.id}`,
    postEntry: (overrides) => landlord.post(`${depositPath}/entries`, buildDepositEntry(overrides)),
    getDeposit: async () => (await landlord.get(depositPath)).body,
  };
}

test('totals what is agreed, paid, deducted, refunded and still held', async () => {
  const { property, landlord, tenant, postEntry } = await createPaidDeposit();
  const terms = { monthlyRentMinor: 0, depositAgreedMinor: 2_000_000, startDate: '2027-03-01' };
  const { body: tenancy } = await landlord.put(
    `${property.path}/members/${tenant.memberId}/tenancy`,
    terms,
  );
  await postEntry({ type: 'paid', amountMinor: 500_000 });
  await postEntry({ type: 'deduction', amountMinor: 80_000 });
  await postEntry({ type: 'refund', amountMinor: 400_000 });

  const { body } = await landlord.get(`${property.path}/deposits`);

  assert.deepEqual(body.items[0], {
    memberId: tenant.memberId,
    tenancyId: tenancy.id,
    hasLeft: false,
    agreedMinor: 2_000_000,
    paidMinor: 1_500_000,
    deductedMinor: 80_000,
    refundedMinor: 400_000,
    heldMinor: 1_020_000,
  });
});

test('stores a deposit of 3,000,000,000 whole', async () => {
  const { landlord, paymentPath, getDeposit } = await createPaidDeposit();

  await landlord.put(paymentPath, buildDepositEntry({ amountMinor: 3_000_000_000 })).expect(200);

  assert.equal((await getDeposit()).heldMinor, 3_000_000_000);
});

test('lists entries by their date, newest first', async () => {
  const { postEntry, getDeposit } = await createPaidDeposit();
  await postEntry({ date: '2027-03-05' });
  await postEntry({ date: '2027-02-01' });

  const dates = (await getDeposit()).entries.map((entry) => entry.date);

  assert.deepEqual(dates, ['2027-03-05', '2027-02-01', '2027-01-01']);
});

test('stores a repeated entry once', async () => {
  const { payment, postEntry, getDeposit } = await createPaidDeposit();

  await postEntry({ id: payment.id }).expect(200);

  assert.deepEqual((await getDeposit()).entries, [payment]);
});

test("refuses the id of another deposit's entry", async () => {
  const { payment } = await createPaidDeposit();
  const { postEntry } = await createPaidDeposit();

  assertError(await postEntry({ id: payment.id }), 409, 'id_conflict');
});

test('deletes an entry', async () => {
  const { landlord, paymentPath, getDeposit } = await createPaidDeposit();

  await landlord.delete(paymentPath).expect(204);

  assert.equal((await getDeposit()).paidMinor, 0);
});

test('keeps a deleted entry with who deleted it and when', async () => {
  const { landlord, payment, paymentPath, getDeposit } = await createPaidDeposit();

  await landlord.delete(paymentPath).expect(204);

  const deletedAt = server.clock.now().toISOString();
  const expectedEntry = { ...payment, deletedByMemberId: landlord.memberId, deletedAt };
  assert.deepEqual((await getDeposit()).deletedEntries, [expectedEntry]);
});

test('keeps the values that a correction replaced', async () => {
  const { landlord, paymentPath } = await createPaidDeposit();

  const { body } = await landlord.put(paymentPath, buildDepositEntry({ amountMinor: 1 }));

  const [{ previous, correctedByMemberId }] = body.corrections;
  assert.deepEqual([previous.amountMinor, correctedByMemberId], [1_000_000, landlord.memberId]);
});

test('notifies the tenant of a correction and of a deletion', async () => {
  const { landlord, tenant, paymentPath } = await createPaidDeposit();

  await landlord.put(paymentPath, buildDepositEntry({ amountMinor: 1 })).expect(200);
  await landlord.delete(paymentPath).expect(204);

  const types = (await listInbox(tenant)).map(({ type }) => type);
  assert.deepEqual(types, ['deposit_entry_deleted', 'deposit_entry_corrected']);
});

test('refuses an entry dated a year ahead', async () => {
  const { postEntry } = await createPaidDeposit();

  assertError(await postEntry({ date: '2028-03-10' }), 400, 'date_in_future');
});

test('refuses to move an entry a year ahead', async () => {
  const { landlord, payment, paymentPath } = await createPaidDeposit();

  const response = await landlord.put(paymentPath, { ...payment, date: '2028-03-10' });

  assertError(response, 400, 'date_in_future');
});

test('corrects the amount of an entry that is stored with a future date', async () => {
  const { landlord, payment, paymentPath, getDeposit } = await createPaidDeposit();
  const date = '2028-03-10';
  await server.pool.query('UPDATE deposit_entries SET date = $2 WHERE id = $1', [payment.id, date]);

  await landlord.put(paymentPath, { ...payment, date, amountMinor: 900_000 }).expect(200);

  assert.equal((await getDeposit()).heldMinor, 900_000);
});

test('refuses a deduction without a note', async () => {
  const { postEntry } = await createPaidDeposit();

  const response = await postEntry({ type: 'deduction', amountMinor: 1, note: '  ' });

  assertError(response, 400, 'validation_failed');
  assert.equal(response.body.error.details.issues[0].code, 'deduction_note_required');
});

test('refuses deductions plus refunds above the amount paid', async () => {
  const { postEntry, getDeposit } = await createPaidDeposit();
  await postEntry({ type: 'deduction', amountMinor: 300_000 });

  const response = await postEntry({ type: 'refund', amountMinor: 700_001 });

  assertError(response, 409, 'deposit_exceeded');
  assert.deepEqual(response.body.error.details, { excessMinor: 1 });
  assert.equal((await getDeposit()).heldMinor, 700_000);
});

test('refuses to lower a payment below what was refunded', async () => {
  const { landlord, paymentPath, postEntry } = await createPaidDeposit();
  await postEntry({ type: 'refund', amountMinor: 600_000 });

  const response = await landlord.put(paymentPath, buildDepositEntry({ amountMinor: 500_000 }));

  assertError(response, 409, 'deposit_exceeded');
});

test('refuses to delete a payment that a refund depends on', async () => {
  const { landlord, paymentPath, postEntry } = await createPaidDeposit();
  await postEntry({ type: 'refund', amountMinor: 1 });

  assertError(await landlord.delete(paymentPath), 409, 'deposit_exceeded');
});

test("refuses to change a departed tenant's deposit", async () => {
  const { property, landlord, tenant, postEntry } = await createPaidDeposit();
  await postEntry({ type: 'refund' });
  await landlord.delete(`${property.path}/members/${tenant.memberId}`).expect(204);

  assertError(await postEntry({ type: 'paid' }), 409, 'deposit_closed');
});

test('lists only their own deposit to a tenant', async () => {
  const { property, otherTenant } = await createPaidDeposit();

  const { body } = await otherTenant.get(`${property.path}/deposits`);

  const memberIds = body.items.map((deposit) => deposit.memberId);
  assert.deepEqual(memberIds, [otherTenant.memberId]);
});

test("refuses a tenant another tenant's deposit", async () => {
  const { otherTenant, depositPath } = await createPaidDeposit();

  assertError(await otherTenant.get(depositPath), 403, 'forbidden');
});

test('refuses every write by a tenant', async () => {
  const { tenant, depositPath, paymentPath } = await createPaidDeposit();

  assertError(await tenant.post(`${depositPath}/entries`, buildDepositEntry()), 403, 'forbidden');
  assertError(await tenant.put(paymentPath, buildDepositEntry()), 403, 'forbidden');
  assertError(await tenant.delete(paymentPath), 403, 'forbidden');
});

test("refuses a manager the deposit of another property's tenant", async () => {
  const { tenant } = await createPaidDeposit();
  const otherProperty = await createProperty(server, { tenantCount: 0 });
  const entriesPath = `${getDepositPath(otherProperty, tenant)}/entries`;

  const response = await otherProperty.landlord.post(entriesPath, buildDepositEntry());

  assertError(response, 404, 'deposit_not_found');
});

test('refuses deposits in a friend group', async () => {
  const { path, members } = await createFriendGroup(server, { memberCount: 1 });

  assertError(await members[0].get(`${path}/deposits`), 403, 'property_only');
});

test('sends deposit.changed to the tenant and not to another tenant', async () => {
  const { property, tenant, otherTenant, postEntry } = await createPaidDeposit();
  const tenantSocket = await connectSocket(server, tenant, property.space.id);
  const otherSocket = await connectSocket(server, otherTenant, property.space.id);

  await postEntry({ type: 'refund' });

  await tenantSocket.waitForEvent('deposit.changed');
  assert.deepEqual(await otherSocket.listEvents(), []);
});
