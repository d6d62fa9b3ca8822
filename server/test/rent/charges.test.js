import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { getBody } from '../support/apiClient.js';
import { assertError } from '../support/assertions.js';
import { setSeoulTime } from '../support/clock.js';
import { getAccount, selectTenant } from '../support/rentAccountBuilders.js';
import {
  createChargedProperty,
  getCharge,
  listCharges,
  listDueDates,
  listRentNotificationTypes,
  postReceipt,
  rejectReceipt,
  runRentJobs,
  verifyReceipt,
} from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function postCharge({ path, landlord, tenant }, fields) {
  return landlord.post(`${path}/rent-charges`, {
    id: randomUUID(),
    memberId: tenant.memberId,
    period: '2026-12',
    amountMinor: 250_000,
    ...fields,
  });
}

function getTenantAccount(property) {
  return getAccount(selectTenant(property, property.tenant));
}

describe('isOverdue', () => {
  for (const [date, time, expectedIsOverdue] of [
    ['2027-01-25', '23:59', false],
    ['2027-01-26', '00:00', true],
  ]) {
    test(`is ${expectedIsOverdue} at ${time} on ${date} for a charge due on 25 January`, async () => {
      const property = await createChargedProperty(server);

      await setSeoulTime(server, date, time);

      assert.equal((await getCharge(property)).isOverdue, expectedIsOverdue);
    });
  }

  test('is false while a receipt awaits review', async () => {
    const property = await createChargedProperty(server);
    await getBody(postReceipt(property));

    await setSeoulTime(server, '2027-01-30');

    assert.equal((await getCharge(property)).isOverdue, false);
  });
});

describe('listing charges', () => {
  test('isUnpaid excludes paid charges', async () => {
    const property = await createChargedProperty(server);
    await getBody(property.landlord.put(`${property.chargePath}/payment`));
    await runRentJobs(server, '2027-02-01');

    const charges = await listCharges(property, property.landlord, '?isUnpaid=true');

    assert.deepEqual(
      charges.map((charge) => charge.period),
      ['2027-02'],
    );
  });

  test('pages through a long history without gaps or repeats', async () => {
    const { path, tenant } = await createChargedProperty(server);
    await runRentJobs(server, '2036-12-01');

    const firstPage = await getBody(tenant.get(`${path}/rent-charges`));
    const lastPage = await getBody(
      tenant.get(`${path}/rent-charges?cursor=${firstPage.nextCursor}`),
    );

    const periods = [...firstPage.items, ...lastPage.items].map((charge) => charge.period);
    assert.deepEqual(
      [periods.length, new Set(periods).size, lastPage.nextCursor],
      [120, 120, null],
    );
  });

  test('refuses a period that does not exist', async () => {
    const { path, tenant } = await createChargedProperty(server);

    assertError(await tenant.get(`${path}/rent-charges?period=2027-13`), 400, 'validation_failed');
  });
});

describe('marking a charge paid', () => {
  test('records who did it and when', async () => {
    const { landlord, chargePath } = await createChargedProperty(server);

    const charge = await getBody(landlord.put(`${chargePath}/payment`));

    assert.deepEqual(
      [charge.status, charge.decidedByMemberId, charge.decidedAt],
      ['paid', landlord.memberId, server.clock.now().toISOString()],
    );
  });

  test('notifies the tenant once when the request is repeated', async () => {
    const { landlord, tenant, chargePath } = await createChargedProperty(server);

    await getBody(landlord.put(`${chargePath}/payment`));
    await getBody(landlord.put(`${chargePath}/payment`));

    assert.deepEqual(await listRentNotificationTypes(server, tenant), ['rent_marked_paid']);
  });

  test('is refused for a voided charge', async () => {
    const { landlord, chargePath } = await createChargedProperty(server);
    await getBody(landlord.put(`${chargePath}/void`));

    assertError(await landlord.put(`${chargePath}/payment`), 409, 'charge_voided');
  });
});

describe('undoing a payment', () => {
  test('returns a charge without a receipt to pending', async () => {
    const { landlord, chargePath } = await createChargedProperty(server);
    await getBody(landlord.put(`${chargePath}/payment`));

    const charge = await getBody(landlord.delete(`${chargePath}/payment`));

    assert.deepEqual([charge.status, charge.decidedAt], ['pending', null]);
  });

  test('returns a verified receipt to review', async () => {
    const property = await createChargedProperty(server);
    await getBody(verifyReceipt(property, await getBody(postReceipt(property))));

    const charge = await getBody(property.landlord.delete(`${property.chargePath}/payment`));

    assert.deepEqual([charge.status, charge.latestReceipt.decision], ['submitted', 'none']);
  });

  test('returns a charge whose receipt was rejected to rejected', async () => {
    const property = await createChargedProperty(server);
    await getBody(rejectReceipt(property, await getBody(postReceipt(property))));
    await getBody(property.landlord.put(`${property.chargePath}/payment`));

    const charge = await getBody(property.landlord.delete(`${property.chargePath}/payment`));

    assert.equal(charge.status, 'rejected');
  });

  test('is refused after the tenant has left', async () => {
    const { path, landlord, tenant, chargePath } = await createChargedProperty(server);
    await getBody(landlord.put(`${chargePath}/payment`));
    await getBody(tenant.delete(`${path}/members/${tenant.memberId}`));

    assertError(await landlord.delete(`${chargePath}/payment`), 409, 'tenancy_ended');
  });
});

describe('correcting a charge', () => {
  const correction = { amountMinor: 300_000, dueDate: '2027-01-28' };

  test('changes its amount and due date', async () => {
    const { landlord, chargePath } = await createChargedProperty(server);

    const { amountMinor, dueDate } = await getBody(landlord.patch(chargePath, correction));

    assert.deepEqual({ amountMinor, dueDate }, correction);
  });

  test('adds an adjustment line', async () => {
    const { landlord, chargePath } = await createChargedProperty(server);

    const { lines } = await getBody(landlord.patch(chargePath, correction));

    assert.deepEqual(lines[1], { type: 'adjustment', amountMinor: -200_000 });
  });

  test('notifies the tenant once when the request is repeated', async () => {
    const { landlord, tenant, chargePath } = await createChargedProperty(server);

    await getBody(landlord.patch(chargePath, correction));
    await getBody(landlord.patch(chargePath, correction));

    assert.deepEqual(await listRentNotificationTypes(server, tenant), ['rent_charge_changed']);
  });

  test('that is paid leaves the difference as credit', async () => {
    const property = await createChargedProperty(server);
    await getBody(property.landlord.put(`${property.chargePath}/payment`));

    await getBody(property.landlord.patch(property.chargePath, correction));

    assert.equal((await getTenantAccount(property)).creditMinor, 200_000);
  });
});

describe('voiding a charge', () => {
  test('keeps the row, so the job does not charge the month again', async () => {
    const property = await createChargedProperty(server);
    await getBody(property.landlord.put(`${property.chargePath}/void`));

    await runRentJobs(server, '2027-01-11');

    const charges = await listCharges(property, property.tenant);
    assert.deepEqual(
      charges.map((charge) => charge.status),
      ['voided'],
    );
  });

  test('excludes it from the unpaid rent', async () => {
    const property = await createChargedProperty(server);
    await runRentJobs(server, '2027-03-01');

    await getBody(property.landlord.put(`${property.chargePath}/void`));

    assert.equal((await getTenantAccount(property)).outstandingMinor, 1_000_000);
  });

  test('can be reversed', async () => {
    const { landlord, chargePath } = await createChargedProperty(server);
    await getBody(landlord.put(`${chargePath}/void`));

    const charge = await getBody(landlord.delete(`${chargePath}/void`));

    assert.equal(charge.status, 'pending');
  });

  test('that is paid leaves its payment as credit', async () => {
    const property = await createChargedProperty(server);
    await getBody(property.landlord.put(`${property.chargePath}/payment`));

    await getBody(property.landlord.put(`${property.chargePath}/void`));

    assert.equal((await getTenantAccount(property)).creditMinor, 500_000);
  });
});

describe('adding a missed month', () => {
  test('creates a charge that is due on the rent day', async () => {
    const property = await createChargedProperty(server);

    const response = await postCharge(property);

    const { amountMinor, dueDate } = response.body;
    assert.deepEqual([response.status, amountMinor, dueDate], [201, 250_000, '2026-12-25']);
  });

  test('of a tenant who moved in after the rent day is due on the start date', async () => {
    const property = await createChargedProperty(server, { terms: { startDate: '2026-12-28' } });

    assert.equal((await getBody(postCharge(property))).dueDate, '2026-12-28');
  });

  test('returns the stored charge when the request is repeated', async () => {
    const property = await createChargedProperty(server);
    const charge = await getBody(postCharge(property));

    const response = await postCharge(property, { id: charge.id });

    assert.deepEqual([response.status, response.body], [200, charge]);
  });

  test('keeps the job from charging that month again', async () => {
    const property = await createChargedProperty(server);
    await getBody(postCharge(property, { period: '2027-02', dueDate: '2027-02-10' }));

    await runRentJobs(server, '2027-02-01');

    assert.deepEqual(await listDueDates(property, property.tenant), ['2027-01-25', '2027-02-10']);
  });

  test('is refused for a month that has a charge', async () => {
    const property = await createChargedProperty(server);

    assertError(await postCharge(property, { period: '2027-01' }), 409, 'charge_exists');
  });

  test('is refused for a month after the next one', async () => {
    const property = await createChargedProperty(server);

    assertError(await postCharge(property, { period: '2027-03' }), 400, 'charge_period_too_late');
  });

  test("is refused with another charge's id", async () => {
    const property = await createChargedProperty(server);

    assertError(await postCharge(property, { id: property.charge.id }), 409, 'id_conflict');
  });
});
