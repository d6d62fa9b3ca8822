import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getBody } from '../support/apiClient.js';
import { createFriendGroup, createProperty, signUp } from '../support/builders.js';
import { setSeoulTime } from '../support/clock.js';
import { createMixedPortfolio, createPropertyWithCharges } from '../support/dashboardBuilders.js';
import {
  createChargedProperty,
  postReceipt,
  putTenancy,
  runRentJobs,
} from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function listSummaries(user) {
  return (await getBody(user.get('/dashboard'))).items;
}

async function summarizeCharges(charges) {
  const landlord = await signUp(server);
  await createPropertyWithCharges(server, landlord, { charges });
  const [summary] = await listSummaries(landlord);
  return summary;
}

function getCounts({ paidCount, pendingCount, overdueCount }) {
  return { paid: paidCount, pending: pendingCount, overdue: overdueCount };
}

test('acceptance check 8: counts 5 charges in mixed states across 2 properties', async () => {
  const { landlord } = await createMixedPortfolio(server);

  const summaries = await listSummaries(landlord);

  assert.deepEqual(summaries.map(getCounts), [
    { paid: 1, pending: 2, overdue: 0 },
    { paid: 1, pending: 0, overdue: 1 },
  ]);
});

test('counts each charge as exactly one of paid, pending and overdue', async () => {
  const summary = await summarizeCharges([
    { status: 'paid' },
    { status: 'paid' },
    { status: 'submitted', rentDay: 5 },
    { status: 'pending', rentDay: 25 },
    { status: 'rejected', rentDay: 5 },
  ]);

  assert.deepEqual(getCounts(summary), { paid: 2, pending: 2, overdue: 1 });
});

test('excludes a voided charge from the counts', async () => {
  const summary = await summarizeCharges([{ status: 'voided', rentDay: 5 }]);

  assert.deepEqual(getCounts(summary), { paid: 0, pending: 0, overdue: 0 });
});

test('totals the amounts collected and charged', async () => {
  const summary = await summarizeCharges([
    { status: 'paid' },
    { status: 'submitted' },
    { status: 'voided' },
  ]);

  assert.deepEqual([summary.collectedMinor, summary.chargedMinor], [500_000, 1_000_000]);
});

test("changes period at midnight in the property's time zone", async () => {
  const { landlord } = await createProperty(server, { timeZone: 'America/Los_Angeles' });
  await setSeoulTime(server, '2027-04-01', '09:00');

  const [summary] = await listSummaries(landlord);

  assert.equal(summary.period, '2027-03');
});

test('reports unpaid earlier months apart from the counts', async () => {
  const { landlord } = await createChargedProperty(server);
  await runRentJobs(server, '2027-03-10');

  const [summary] = await listSummaries(landlord);

  assert.deepEqual(getCounts(summary), { paid: 0, pending: 1, overdue: 0 });
  assert.equal(summary.earlierUnpaidMinor, 1_000_000);
  assert.equal(summary.earlierUnpaidPeriodCount, 2);
  assert.equal(summary.earliestUnpaidPeriod, '2027-01');
});

test("counts an earlier month's receipt as one to review", async () => {
  const property = await createChargedProperty(server);
  await runRentJobs(server, '2027-02-10');
  await getBody(postReceipt(property));

  const [summary] = await listSummaries(property.landlord);

  assert.equal(summary.reviewCount, 1);
});

test('counts current tenants, and those whose rent is not set', async () => {
  const property = await createProperty(server, { tenantCount: 3 });
  const [depositOnlyTenant, removedTenant] = property.tenants;
  await getBody(putTenancy(property, depositOnlyTenant, { monthlyRentMinor: 0 }));
  await getBody(property.landlord.delete(`${property.path}/members/${removedTenant.memberId}`));

  const [summary] = await listSummaries(property.landlord);

  assert.deepEqual([summary.tenantCount, summary.rentNotSetCount], [2, 1]);
});

test('counts open and in-progress maintenance requests', async () => {
  const { path, landlord, tenants } = await createProperty(server);
  for (const status of [null, 'in_progress', 'resolved', 'closed']) {
    const request = { id: randomUUID(), title: 'Leak', description: 'Under the sink' };
    await getBody(tenants[0].post(`${path}/maintenance-requests`, request));
    const updatesPath = `${path}/maintenance-requests/${request.id}/updates`;
    if (status) await getBody(landlord.post(updatesPath, { id: randomUUID(), status }));
  }

  const [summary] = await listSummaries(landlord);

  assert.equal(summary.openMaintenanceCount, 2);
});

test('lists nothing for a tenant', async () => {
  const { tenant } = await createChargedProperty(server);

  assert.deepEqual(await listSummaries(tenant), []);
});

test("lists nothing for a friend group's manager", async () => {
  const { members } = await createFriendGroup(server);

  assert.deepEqual(await listSummaries(members[0]), []);
});

test('sends as many queries for three properties as for one', async (testContext) => {
  const { landlord } = await createProperty(server);
  const query = testContext.mock.method(server.pool, 'query');
  async function countQueries() {
    query.mock.resetCalls();
    await listSummaries(landlord);
    return query.mock.callCount();
  }
  const expectedCount = await countQueries();
  await createPropertyWithCharges(server, landlord, { charges: [{ status: 'paid' }] });
  await createPropertyWithCharges(server, landlord, { charges: [{ status: 'pending' }] });

  assert.equal(await countQueries(), expectedCount);
});
