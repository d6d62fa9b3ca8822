import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBody } from '../support/apiClient.js';
import { assertError } from '../support/assertions.js';
import { setSeoulTime } from '../support/clock.js';
import { createChargedProperty, listDueDates } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** January is paid, and the job has not run since, so February's rent is due but not charged. */
async function createPropertyWithMissedPeriod() {
  const property = await createChargedProperty(server);
  await getBody(property.landlord.put(`${property.chargePath}/payment`));
  await setSeoulTime(server, '2027-02-27');
  return property;
}

test('a tenant cannot leave before a missed period is paid', async () => {
  const { path, tenant } = await createPropertyWithMissedPeriod();

  const response = await tenant.delete(`${path}/members/${tenant.memberId}`);

  assertError(response, 409, 'departure_blocked');
});

test('a missed period stays owed when the tenant deletes their account', async () => {
  const property = await createPropertyWithMissedPeriod();

  await getBody(property.tenant.delete('/profile'));

  assert.deepEqual(await listDueDates(property, property.landlord), ['2027-01-25', '2027-02-25']);
});

test("a missed period keeps the property's previous rent day", async () => {
  const property = await createPropertyWithMissedPeriod();

  await getBody(property.landlord.patch(property.path, { rentDay: 20 }));

  assert.deepEqual(await listDueDates(property, property.tenant), ['2027-01-25', '2027-02-25']);
});
