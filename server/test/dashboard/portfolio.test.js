import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getBody } from '../support/apiClient.js';
import {
  addRentPayment,
  createTenantAccount,
  getPeriodCharge,
  postRentRefund,
} from '../support/rentAccountBuilders.js';
import { postReceipt } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function getDashboard({ landlord }) {
  return getBody(landlord.get('/dashboard'));
}

/** December and January are charged, and 700,000 arrived on 7 January. */
async function createLateAccount() {
  const property = await createTenantAccount(server, {
    date: '2026-12-01',
    terms: { room: '201' },
  });
  await addRentPayment(property, { amountMinor: 700_000, note: '=1+1' });
  return property;
}

test("totals a late tenant's overdue months from the oldest due date", async () => {
  const property = await createTenantAccount(server, { date: '2026-12-01' });
  await addRentPayment(property, { amountMinor: 100_000 });

  const [{ name, overdueMinor, lateDayCount }] = (await getDashboard(property)).lateTenants;

  assert.deepEqual([name, overdueMinor, lateDayCount], ['Tenant 1', 900_000, 36]);
});

for (const [today, expectedDueDates] of [
  ['2027-01-05', ['2027-01-05']],
  ['2027-01-06', []],
]) {
  test(`on ${today} the charges that are not yet due are [${expectedDueDates}]`, async () => {
    const property = await createTenantAccount(server, { today });

    const { notYetDueCharges } = await getDashboard(property);

    assert.deepEqual(
      notYetDueCharges.map(({ dueDate }) => dueDate),
      expectedDueDates,
    );
  });
}

test('lists the reminder that the caller sent today', async () => {
  const property = await createTenantAccount(server);
  const debtorMemberId = property.tenant.memberId;
  const reminder = { id: randomUUID(), kind: 'rent', debtorMemberId };
  await getBody(property.landlord.post(`${property.path}/reminders`, reminder));

  const { reminders } = await getDashboard(property);

  assert.deepEqual(reminders, [
    { spaceId: property.space.id, debtorMemberId, reminderDate: '2027-01-10' },
  ]);
});

test('lists a charge that awaits review as a receipt, and not as late', async () => {
  const property = await createTenantAccount(server);
  const { id, path: chargePath } = await getPeriodCharge(property, '2027-01');
  await getBody(postReceipt({ ...property, chargePath }));

  const { lateTenants, receiptsToReview } = await getDashboard(property);

  assert.deepEqual([lateTenants, receiptsToReview.map(({ chargeId }) => chargeId)], [[], [id]]);
});

for (const [endDate, expectedDayCounts] of [
  ['2027-04-10', [90]],
  ['2027-04-11', []],
]) {
  test(`lists ${expectedDayCounts.length} ending lease on 10 January for ${endDate}`, async () => {
    const { endingLeases } = await getDashboard(
      await createTenantAccount(server, { terms: { endDate } }),
    );

    assert.deepEqual(
      endingLeases.map((lease) => lease.remainingDayCount),
      expectedDayCounts,
    );
  });
}

test('has the collections of the last six months', async () => {
  const { collections } = await getDashboard(await createLateAccount());

  assert.deepEqual(
    collections.map((month) => month.collectedMinor),
    [0, 0, 0, 0, 500_000, 200_000],
  );
});

test('the year view counts what was received by its real date', async () => {
  const { landlord } = await createLateAccount();

  const { firstYear, items } = await getBody(landlord.get('/dashboard/years/2027'));

  assert.equal(firstYear, 2026);
  assert.deepEqual(items[0].months[0], {
    period: '2027-01',
    chargedMinor: 500_000,
    collectedMinor: 200_000,
    receivedMinor: 700_000,
  });
});

test("the year's export has a row for each payment and refund", async () => {
  const property = await createLateAccount();
  await addRentPayment(property, { amountMinor: 400_000, paidDate: '2027-01-08', method: 'cash' });
  await getBody(postRentRefund(property, { amountMinor: 100_000, paidDate: '2027-01-09' }));

  const { text } = await property.landlord.get('/dashboard/years/2027/payments.csv').expect(200);

  assert.deepEqual(text.trim().split('\r\n'), [
    '"Paid on","Property","Room","Tenant","Method","Currency","Paid","Note"',
    `2027-01-07,"Mapo House",201,"Tenant 1","Transfer","KRW",700000,"'=1+1"`,
    '2027-01-08,"Mapo House",201,"Tenant 1","Cash","KRW",400000,',
    '2027-01-09,"Mapo House",201,"Tenant 1","Transfer","KRW",-100000,',
  ]);
});

test("a tenant's year view and export are empty", async () => {
  const { tenant } = await createLateAccount();

  const { items } = await getBody(tenant.get('/dashboard/years/2027'));
  const { text } = await tenant.get('/dashboard/years/2027/payments.csv');

  assert.deepEqual([items, text.trim().split('\r\n').length], [[], 1]);
});
