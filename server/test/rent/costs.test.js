import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBody, listItems } from '../support/apiClient.js';
import { assertError } from '../support/assertions.js';
import { listNets } from '../support/ledgerBuilders.js';
import {
  addRentPayment,
  changeTerms,
  createTenantAccount,
  getAccount,
  getMoveOut,
  getOutstandingByPeriod,
  getPeriodCharge,
  postRentCost,
} from '../support/rentAccountBuilders.js';
import { runRentJobs } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function billThreeTenants() {
  const terms = { monthlyRentMinor: 450_000, maintenanceFeeMinor: 50_000 };
  const property = await createTenantAccount(server, {
    tenantCount: 3,
    terms,
    today: '2027-01-02',
  });
  await getBody(postRentCost(property, { tenants: property.tenants, amountMinor: 90_000 }));
  return property;
}

test('rent, fee and a third of 90,000 make one charge of 530,000 with three lines', async () => {
  const { amountMinor, lines } = await getPeriodCharge(await billThreeTenants(), '2027-01');

  assert.equal(amountMinor, 530_000);
  assert.deepEqual(
    lines.map((line) => [line.type, line.amountMinor]),
    [
      ['rent', 450_000],
      ['maintenance_fee', 50_000],
      ['extra', 30_000],
    ],
  );
});

test("a cost leaves the housemates' balances unchanged", async () => {
  const { landlord, path } = await billThreeTenants();

  assert.deepEqual(await listNets(landlord, path), [0, 0, 0, 0]);
});

test('a cost is split by days', async () => {
  const property = await createTenantAccount(server, { tenantCount: 2 });
  const participants = property.tenants.map(({ memberId }, index) => ({
    memberId,
    weight: [20, 10][index],
  }));
  const period = { periodStartDate: '2026-12-01', periodEndDate: '2026-12-31' };

  const { shares } = await getBody(
    postRentCost(property, { splitMode: 'days', participants, ...period }),
  );

  assert.deepEqual(
    shares.map(({ shareMinor }) => shareMinor),
    [20_000, 10_000],
  );
});

test('a cost billed after the due date waits for the next charge', async () => {
  const property = await createTenantAccount(server);
  await getBody(postRentCost(property));

  await runRentJobs(server, '2027-03-10');

  const expected = { '2027-01': 500_000, '2027-02': 530_000, '2027-03': 500_000 };
  assert.deepEqual(await getOutstandingByPeriod(property), expected);
});

test('a waiting cost counts in the move-out figure', async () => {
  const property = await createTenantAccount(server);

  await getBody(postRentCost(property));

  assert.equal((await getMoveOut(property)).refundMinor, -530_000);
});

test('with no charge coming, a cost joins the last one', async () => {
  const property = await createTenantAccount(server, { terms: { endDate: '2027-01-31' } });

  await getBody(postRentCost(property));

  assert.deepEqual(await getOutstandingByPeriod(property), { '2027-01': 530_000 });
});

test('with no charge at all, a cost creates one', async () => {
  const property = await createTenantAccount(server, { terms: { monthlyRentMinor: 0 } });

  await getBody(postRentCost(property));

  assert.deepEqual(await getOutstandingByPeriod(property), { '2027-01': 30_000 });
});

test('an end date that voids its charge moves a cost to the last one', async () => {
  const property = await createTenantAccount(server, { today: '2027-02-01' });
  await getBody(postRentCost(property));

  await changeTerms(property, { endDate: '2027-02-03' });

  const expected = { '2027-01': 530_000, '2027-02': 'voided' };
  assert.deepEqual(await getOutstandingByPeriod(property), expected);
});

test('deleting a paid cost leaves credit', async () => {
  const property = await createTenantAccount(server, { today: '2027-01-02' });
  const cost = await getBody(postRentCost(property));
  await addRentPayment(property, { amountMinor: 530_000, paidDate: '2027-01-02' });

  await getBody(property.landlord.delete(`${property.path}/rent-costs/${cost.id}`));

  assert.equal((await getAccount(property)).creditMinor, 30_000);
});

test('a cost that names the landlord bills nobody', async () => {
  const property = await createTenantAccount(server, { today: '2027-01-02' });

  const response = await postRentCost(property, { tenants: [property.tenant, property.landlord] });

  assertError(response, 404, 'tenancy_not_found');
  assert.deepEqual(await listItems(property.landlord, `${property.path}/rent-costs`), []);
});
