import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getBody } from '../support/apiClient.js';
import { setSeoulTime } from '../support/clock.js';
import {
  createChargedProperty,
  createRentedProperty,
  getCharge,
  listCharges,
  putTenancy,
  runRentJobs,
} from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const RENT_DAY_SETTERS = {
  property: (property, { rentDay }) => property.landlord.patch(property.path, { rentDay }),
  tenancy: (property, terms) => putTenancy(property, property.tenant, terms),
};

async function listPendingDueDates(property) {
  const charges = await listCharges(property, property.tenant);
  const pendingCharges = charges.filter(({ status }) => status === 'pending');
  return pendingCharges.map(({ dueDate }) => dueDate).sort();
}

for (const [owner, setRentDay] of Object.entries(RENT_DAY_SETTERS)) {
  describe(`changing the rent day of the ${owner}`, () => {
    test('to a day before the tenant joined leaves the first month due on the 25th', async () => {
      const property = await createRentedProperty(server);
      await setSeoulTime(server, '2027-01-12');

      await getBody(setRentDay(property, { rentDay: 5 }));
      await runRentJobs(server, '2027-02-01');

      assert.deepEqual(await listPendingDueDates(property), ['2027-01-25', '2027-02-05']);
    });

    test('to a day after the end date leaves the last month owed', async () => {
      const terms = { endDate: '2027-01-26' };
      const property = await createRentedProperty(server, { terms });

      await getBody(setRentDay(property, { ...terms, rentDay: 28 }));

      assert.deepEqual(await listPendingDueDates(property), ['2027-01-25']);
    });

    test('keeps a first month that is not generated yet', async () => {
      const terms = { startDate: '2027-06-10' };
      const property = await createRentedProperty(server, { terms });

      await getBody(setRentDay(property, { ...terms, rentDay: 5 }));
      await runRentJobs(server, '2027-07-01');

      assert.deepEqual(await listPendingDueDates(property), ['2027-06-25', '2027-07-05']);
    });

    test('keeps a last month that is not generated yet', async () => {
      const terms = { endDate: '2027-03-26' };
      const property = await createRentedProperty(server, { terms });

      await getBody(setRentDay(property, { ...terms, rentDay: 28 }));
      await runRentJobs(server, '2027-05-01');

      const expectedDueDates = ['2027-01-28', '2027-02-28', '2027-03-25'];
      assert.deepEqual(await listPendingDueDates(property), expectedDueDates);
    });

    test('twice keeps the first month', async () => {
      const property = await createRentedProperty(server);

      await getBody(setRentDay(property, { rentDay: 5 }));
      await getBody(setRentDay(property, { rentDay: 7 }));

      assert.deepEqual(await listPendingDueDates(property), ['2027-01-25']);
    });
  });
}

describe('a charge that kept its due date', () => {
  async function createPropertyWithRetainedDueDate() {
    const property = await createChargedProperty(server);
    await getBody(property.landlord.patch(property.path, { rentDay: 5 }));
    return property;
  }

  test('follows a later change of rent', async () => {
    const property = await createPropertyWithRetainedDueDate();

    await getBody(putTenancy(property, property.tenant, { monthlyRentMinor: 450_000 }));

    assert.equal((await getCharge(property)).amountMinor, 450_000);
  });

  test('is voided by an end date before it', async () => {
    const property = await createPropertyWithRetainedDueDate();

    await getBody(putTenancy(property, property.tenant, { endDate: '2027-01-20' }));

    assert.equal((await getCharge(property)).status, 'voided');
  });

  test('is restored when the end date that voided it is removed', async () => {
    const property = await createPropertyWithRetainedDueDate();
    await getBody(putTenancy(property, property.tenant, { endDate: '2027-01-20' }));

    await getBody(putTenancy(property, property.tenant, { endDate: null }));

    assert.deepEqual(await listPendingDueDates(property), ['2027-01-25']);
  });
});
