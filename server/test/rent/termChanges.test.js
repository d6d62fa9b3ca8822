import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildRentHistory } from '@hanjip/domain/rentHistory';
import { getBody, listItems } from '../support/apiClient.js';
import { assertError } from '../support/assertions.js';
import { createProperty } from '../support/builders.js';
import { setSeoulTime } from '../support/clock.js';
import { listInbox } from '../support/notificationBuilders.js';
import {
  addRentPayment,
  addTenantByName,
  changeTerms,
  createTenantAccount,
  getAccount,
  getOutstandingByPeriod,
  getPeriodCharge,
} from '../support/rentAccountBuilders.js';
import { listRentNotificationTypes, putTenancy, runRentJobs } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('a tenant entered on 10 January who began in March and is paid up to November', () => {
  const TERMS = { startDate: '2026-03-01', paidThroughPeriod: '2026-11' };

  function createSittingTenant(terms) {
    return createTenantAccount(server, { date: '2027-01-10', terms: { ...TERMS, ...terms } });
  }

  test('owes December and January, both overdue', async () => {
    const { charges } = await getAccount(await createSittingTenant());

    assert.deepEqual(
      charges.map(({ period, isOverdue }) => [period, isOverdue]),
      [
        ['2026-12', true],
        ['2027-01', true],
      ],
    );
  });

  test('has the earlier months as settled before Hanjip', async () => {
    const account = await getAccount(await createSittingTenant());

    const { type, firstPeriod, lastPeriod } = buildRentHistory(account).at(-1);

    assert.deepEqual([type, firstPeriod, lastPeriod], ['settled_before', '2026-03', '2026-11']);
  });

  test('adds nothing to what was collected', async () => {
    const { landlord } = await createSittingTenant();

    const { collections } = await getBody(landlord.get('/dashboard'));

    assert.deepEqual(new Set(collections.map((month) => month.collectedMinor)), new Set([0]));
  });

  test('gets one reminder', async () => {
    const { tenant } = await createSittingTenant();

    await runRentJobs(server, '2027-01-11');

    assert.deepEqual(await listRentNotificationTypes(server, tenant), ['rent_overdue']);
  });

  test('has the deposit already held once, however often the terms are saved', async () => {
    const terms = { ...TERMS, depositHeldMinor: 5_000_000 };
    const property = await createSittingTenant(terms);

    await changeTerms(property, terms);

    assert.equal((await getAccount(property)).deposit.heldMinor, 5_000_000);
  });

  test('cannot get another deposit already held', async () => {
    const property = await createSittingTenant({ depositHeldMinor: 5_000_000 });

    const response = await putTenancy(property, property.tenant, { ...TERMS, depositHeldMinor: 1 });

    assertError(response, 409, 'deposit_already_recorded');
  });

  test('can have a listed month corrected on entry', async () => {
    const chargeCorrections = [{ period: '2026-12', amountMinor: 200_000 }];

    const property = await createSittingTenant({ chargeCorrections });

    const expected = { '2026-12': 200_000, '2027-01': 500_000 };
    assert.deepEqual(await getOutstandingByPeriod(property), expected);
  });

  test('no longer owes December once "paid up to" is corrected to it', async () => {
    const property = await createSittingTenant();

    await changeTerms(property, { ...TERMS, paidThroughPeriod: '2026-12' });

    const expected = { '2026-12': 'voided', '2027-01': 500_000 };
    assert.deepEqual(await getOutstandingByPeriod(property), expected);
  });
});

test('a tenant by name without "paid up to" is billed nothing in the past', async () => {
  const emptyProperty = await createProperty(server, { tenantCount: 0, rentDay: 5 });

  const property = await addTenantByName(server, emptyProperty, { startDate: '2026-03-01' });

  assert.deepEqual(await getOutstandingByPeriod(property), {});
});

describe('saving terms', () => {
  test('keeps the room and the fee if the request omits them', async () => {
    const terms = { room: '201', maintenanceFeeMinor: 50_000 };
    const property = await createTenantAccount(server, { terms });

    const { room, maintenanceFeeMinor } = await changeTerms(property, { rentDay: 7 });

    assert.deepEqual({ room, maintenanceFeeMinor }, terms);
  });

  test('on an outdated version is refused', async () => {
    const property = await createTenantAccount(server);
    const { version } = (await getAccount(property)).tenancy;
    await changeTerms(property, { room: '201', version });

    const response = await putTenancy(property, property.tenant, { room: '202', version });

    assertError(response, 409, 'tenancy_version_conflict');
  });

  test('again after a lost response succeeds', async () => {
    const property = await createTenantAccount(server);
    const { version } = (await getAccount(property)).tenancy;
    const tenancy = await changeTerms(property, { room: '201', version });

    assert.deepEqual(await changeTerms(property, { room: '201', version }), tenancy);
  });

  test('notifies the tenant only if something changed', async () => {
    const property = await createTenantAccount(server, { today: '2027-01-01' });

    await changeTerms(property, { room: '201' });
    await changeTerms(property, { room: '201' });

    const types = (await listInbox(property.tenant)).map(({ type }) => type);
    assert.deepEqual(types, ['rent_terms_changed', 'rent_terms_changed']);
  });
});

describe('a rent change from March', () => {
  const rentChange = { period: '2027-03', monthlyRentMinor: 550_000, maintenanceFeeMinor: 20_000 };

  test('leaves February and applies from March, also after downtime', async () => {
    const property = await createTenantAccount(server, { terms: { rentChange } });

    await runRentJobs(server, '2027-04-02');

    const amounts = Object.values(await getOutstandingByPeriod(property));
    assert.deepEqual(amounts, [500_000, 500_000, 570_000, 570_000]);
  });

  test("becomes the tenancy's rent in March", async () => {
    const property = await createTenantAccount(server, { terms: { rentChange } });
    await runRentJobs(server, '2027-02-27');

    await runRentJobs(server, '2027-03-01');

    const { tenancy } = await getAccount(property);
    assert.deepEqual([tenancy.monthlyRentMinor, tenancy.rentChange], [550_000, null]);
  });

  test('reaches a March that credit has already paid', async () => {
    const property = await createTenantAccount(server, { today: '2027-02-27' });
    await addRentPayment(property, { amountMinor: 1_500_000 });

    await changeTerms(property, { rentChange });

    assert.equal((await getPeriodCharge(property, '2027-03')).outstandingMinor, 70_000);
  });

  test('is refused in March', async () => {
    const property = await createTenantAccount(server, { today: '2027-03-01' });

    const response = await putTenancy(property, property.tenant, { rentChange });

    assertError(response, 400, 'rent_change_not_future');
  });
});

describe('a part of a month', () => {
  const moveInPart = { startDate: '2027-01-18', amountMinor: 225_806 };
  const moveOutPart = { endDate: '2027-02-10', amountMinor: 107_143 };

  test('on moving in is a charge due on the start date', async () => {
    const terms = { startDate: '2027-01-18', moveInPart };

    const property = await createTenantAccount(server, { date: '2027-01-10', rentDay: 1, terms });

    const { amountMinor, dueDate } = await getPeriodCharge(property, '2027-01');
    assert.deepEqual([amountMinor, dueDate], [225_806, '2027-01-18']);
  });

  test('on moving out replaces the rent of a month that is charged later', async () => {
    const terms = { endDate: '2027-02-10', moveOutPart };
    const property = await createTenantAccount(server, { terms });

    await runRentJobs(server, '2027-02-01');

    assert.equal((await getPeriodCharge(property, '2027-02')).amountMinor, 107_143);
  });

  test('on moving out leaves credit if the month was paid', async () => {
    const property = await createTenantAccount(server, { today: '2027-02-06' });
    await addRentPayment(property, { amountMinor: 1_000_000 });

    await changeTerms(property, { endDate: '2027-02-10', moveOutPart });

    assert.equal((await getAccount(property)).creditMinor, 392_857);
  });

  test('on moving out lapses when the end date changes', async () => {
    const terms = { endDate: '2027-02-10', moveOutPart };
    const property = await createTenantAccount(server, { terms, today: '2027-02-06' });

    await changeTerms(property, { ...terms, endDate: '2027-02-20' });

    assert.equal((await getPeriodCharge(property, '2027-02')).amountMinor, 500_000);
  });

  test('is refused for an end date that completes its cycle', async () => {
    const property = await createTenantAccount(server);
    const terms = { endDate: '2027-02-04', moveOutPart: { ...moveOutPart, endDate: '2027-02-04' } };

    assertError(await putTenancy(property, property.tenant, terms), 400, 'part_month_unavailable');
  });
});

describe("the property's rent day", () => {
  test('has a preview of the due dates that it moves, which stores nothing', async () => {
    const property = await createTenantAccount(server, { rentDay: 25 });

    const [plan] = await listItems(
      property.landlord,
      `${property.path}/rent-day-preview?rentDay=20`,
    );

    const { dueDate } = await getPeriodCharge(property, '2027-01');
    assert.deepEqual([plan.changedCharges[0].dueDate, dueDate], ['2027-01-20', '2027-01-25']);
  });

  test('notifies the tenant of its change', async () => {
    const { landlord, tenant, path } = await createTenantAccount(server, { rentDay: 25 });
    await setSeoulTime(server, '2027-01-12');

    await getBody(landlord.patch(path, { rentDay: 20 }));

    const [{ type, createdAt }] = await listInbox(tenant);
    assert.deepEqual([type, createdAt], ['rent_terms_changed', server.clock.now().toISOString()]);
  });
});
