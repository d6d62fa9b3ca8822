import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBody } from '../support/apiClient.js';
import { assertError } from '../support/assertions.js';
import { addDepositEntry } from '../support/depositBuilders.js';
import { buildExpense } from '../support/ledgerBuilders.js';
import {
  createChargedProperty,
  createRentedProperty,
  runRentJobs,
} from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function requestStatement({ path, tenant }, user = tenant) {
  return user.get(`${path}/members/${tenant.memberId}/move-out`);
}

test('lists the unpaid rent up to the end date', async () => {
  const property = await createRentedProperty(server, { terms: { endDate: '2027-02-28' } });
  await runRentJobs(server, '2027-04-01');

  const statement = await getBody(requestStatement(property));

  const periods = statement.unpaidCharges.map((charge) => charge.period);
  assert.deepEqual(periods, ['2027-01', '2027-02']);
  assert.deepEqual([statement.endDate, statement.unpaidRentMinor], ['2027-02-28', 1_000_000]);
});

test('leaves out paid rent', async () => {
  const property = await createChargedProperty(server);
  await getBody(property.landlord.put(`${property.chargePath}/payment`));

  const statement = await getBody(requestStatement(property));

  assert.deepEqual([statement.unpaidCharges, statement.unpaidRentMinor], [[], 0]);
});

test('is not clear while rent is paid ahead and no end date is set', async () => {
  const property = await createChargedProperty(server);
  await getBody(property.landlord.put(`${property.chargePath}/payment`));

  const statement = await getBody(requestStatement(property));

  assert.deepEqual([statement.prepaidRentMinor, statement.isClear], [500_000, false]);
});

test('states the deposit held, with its deductions', async () => {
  const property = await createRentedProperty(server);
  await addDepositEntry(property, property.tenant, { amountMinor: 3_000_000 });
  const deduction = await addDepositEntry(property, property.tenant, {
    type: 'deduction',
    amountMinor: 50_000,
  });

  const { deposit } = await getBody(requestStatement(property));

  assert.deepEqual([deposit.heldMinor, deposit.entries[0]], [2_950_000, deduction]);
});

test('states the balance with housemates', async () => {
  const property = await createRentedProperty(server, { tenantCount: 2 });
  const [, payer] = property.tenants;
  await getBody(payer.post(`${property.path}/expenses`, buildExpense(payer, property.tenants)));

  const { netMinor } = await getBody(requestStatement(property));

  assert.equal(netMinor, -4500);
});

test('gives the manager the same statement as the tenant', async () => {
  const property = await createChargedProperty(server);

  const statement = await getBody(requestStatement(property, property.landlord));

  assert.deepEqual(statement, await getBody(requestStatement(property)));
});

test('refuses another tenant', async () => {
  const property = await createRentedProperty(server, { tenantCount: 2 });

  assertError(await requestStatement(property, property.tenants[1]), 403, 'forbidden');
});

test("refuses a manager the statement of another property's tenant", async () => {
  const { tenant } = await createRentedProperty(server);
  const { path, landlord } = await createRentedProperty(server);

  assertError(await requestStatement({ path, tenant }, landlord), 404, 'deposit_not_found');
});
