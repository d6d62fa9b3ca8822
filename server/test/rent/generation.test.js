import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCalendarDays, addPeriods } from '@hanjip/domain/dates';
import { generateRentCharges } from '../../src/features/rent/chargeGeneration.js';
import { SPACE_BATCH_SIZE } from '../../src/jobs/spaceBatches.js';
import { getBody } from '../support/apiClient.js';
import { createProperty } from '../support/builders.js';
import { setSeoulTime } from '../support/clock.js';
import { raceForSpaceLock } from '../support/locks.js';
import {
  copyProperty,
  createChargedProperty,
  createRentedProperty,
  listCharges,
  listDueDates,
  postReceipt,
  putTenancy,
  runRentJobs,
} from '../support/rentBuilders.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('acceptance check 5: running the job on 1 and 2 February creates one February charge', async () => {
  const property = await createRentedProperty(server, { rentDay: 31 });

  await setSeoulTime(server, '2027-02-01', '00:05');
  await server.runDueJobs();
  await setSeoulTime(server, '2027-02-02', '00:05');
  await server.runDueJobs();

  const charges = await listCharges(property, property.tenant, '?period=2027-02');
  assert.deepEqual(
    charges.map((charge) => charge.dueDate),
    ['2027-02-28'],
  );
});

test("acceptance check 6: a joined tenant is charged their own rent, not another's", async () => {
  const property = await createRentedProperty(server, { tenantCount: 2 });
  const joinedTenant = property.tenants[1];

  await getBody(putTenancy(property, joinedTenant, { monthlyRentMinor: 450_000 }));
  await runRentJobs(server, '2027-02-01');

  const [joinedCharge] = await listCharges(property, joinedTenant, '?period=2027-02');
  const [otherCharge] = await listCharges(property, property.tenant, '?period=2027-02');
  assert.deepEqual([joinedCharge.amountMinor, otherCharge.amountMinor], [450_000, 500_000]);
});

test('a job at 2027-02-28T15:05Z charges March in Seoul', async () => {
  const property = await createRentedProperty(server, { date: '2027-02-10' });

  server.clock.set('2027-02-28T15:05:00Z');
  await generateRentCharges(server.context);

  assert.deepEqual(await listDueDates(property, property.tenant), ['2027-02-25', '2027-03-25']);
});

test('a job at 2027-02-28T15:05Z does not charge March in Los Angeles', async () => {
  const options = { date: '2027-02-10', timeZone: 'America/Los_Angeles' };
  const property = await createRentedProperty(server, options);

  server.clock.set('2027-02-28T15:05:00Z');
  await generateRentCharges(server.context);

  assert.deepEqual(await listDueDates(property, property.tenant), ['2027-02-25']);
});

test('rent day 31 falls due on the last day of January to April 2028', async () => {
  const property = await createRentedProperty(server, { date: '2028-01-10', rentDay: 31 });

  await runRentJobs(server, '2028-04-01');

  const expectedDueDates = ['2028-01-31', '2028-02-29', '2028-03-31', '2028-04-30'];
  assert.deepEqual(await listDueDates(property, property.tenant), expectedDueDates);
});

test('rent day 1 gives one charge per month when the job runs daily for a year', async () => {
  const property = await createRentedProperty(server, { date: '2027-01-01', rentDay: 1 });

  for (let date = '2027-01-01'; date <= '2027-12-31'; date = addCalendarDays(date, 1)) {
    await setSeoulTime(server, date, '00:05');
    await generateRentCharges(server.context);
  }

  const expectedDueDates = Array.from(
    { length: 13 },
    (_, index) => `${addPeriods('2027-01', index)}-01`,
  );
  assert.deepEqual(await listDueDates(property, property.tenant), expectedDueDates);
});

test('downtime from 30 January to 2 March charges February and March once each', async () => {
  const property = await createRentedProperty(server);

  await runRentJobs(server, '2027-01-30');
  await runRentJobs(server, '2027-03-02');

  const expectedDueDates = ['2027-01-25', '2027-02-25', '2027-03-25'];
  assert.deepEqual(await listDueDates(property, property.tenant), expectedDueDates);
});

for (const [reminderLeadDays, creationDate] of [
  [3, '2027-01-29'],
  [14, '2027-01-22'],
]) {
  test(`with ${reminderLeadDays} lead days, 5 February is charged on ${creationDate}`, async () => {
    const property = await createRentedProperty(server, { rentDay: 5, reminderLeadDays });

    await runRentJobs(server, addCalendarDays(creationDate, -1));
    assert.deepEqual(await listDueDates(property, property.tenant), []);

    await runRentJobs(server, creationDate);
    assert.deepEqual(await listDueDates(property, property.tenant), ['2027-02-05']);
  });
}

test('a tenant who joins on the due date is charged for that month', async () => {
  const property = await createRentedProperty(server, { date: '2027-01-25' });

  assert.deepEqual(await listDueDates(property, property.tenant), ['2027-01-25']);
});

test('a tenant whose rent is not set is not charged', async () => {
  const property = await createProperty(server, { tenantCount: 1, rentDay: 25 });

  await runRentJobs(server, '2027-04-01');

  assert.deepEqual(await listCharges(property, property.landlord), []);
});

test('a rent of 0 creates no charge', async () => {
  const property = await createRentedProperty(server, { terms: { monthlyRentMinor: 0 } });

  await runRentJobs(server, '2027-02-01');

  assert.deepEqual(await listCharges(property, property.landlord), []);
});

test("a tenancy's own rent day replaces the property's", async () => {
  const property = await createRentedProperty(server, { terms: { rentDay: 17 } });

  assert.deepEqual(await listDueDates(property, property.tenant), ['2027-01-17']);
});

test('an end date stops later charges', async () => {
  const property = await createRentedProperty(server, { terms: { endDate: '2027-02-25' } });

  await runRentJobs(server, '2027-05-01');

  assert.deepEqual(await listDueDates(property, property.tenant), ['2027-01-25', '2027-02-25']);
});

test("February's charge does not inherit January's receipt", async () => {
  const property = await createChargedProperty(server);
  await getBody(postReceipt(property));

  await runRentJobs(server, '2027-02-01');

  const [februaryCharge] = await listCharges(property, property.tenant, '?period=2027-02');
  assert.deepEqual([februaryCharge.status, februaryCharge.latestReceipt], ['pending', null]);
});

test('two instances running at once create and announce each charge once', async () => {
  const property = await createRentedProperty(server);
  const secondInstance = await server.startInstance();
  await setSeoulTime(server, '2027-02-01');
  const socket = await connectSocket(server, property.tenant, property.space.id);

  await raceForSpaceLock(server, property.space.id, [server.runDueJobs, secondInstance.runDueJobs]);

  const events = await socket.listEvents();
  assert.deepEqual(await listDueDates(property, property.tenant), ['2027-01-25', '2027-02-25']);
  assert.equal(events.filter((event) => event.type === 'charge.changed').length, 1);
});

test('one run charges more properties than fit in a batch', async () => {
  const propertyCount = 2 * SPACE_BATCH_SIZE + 1;
  await copyProperty(server, await createRentedProperty(server), propertyCount);

  await generateRentCharges(server.context);

  const { rowCount } = await server.pool.query(
    "SELECT FROM rent_charges JOIN spaces ON spaces.id = space_id WHERE name = 'Copy'",
  );
  assert.equal(rowCount, propertyCount);
});
