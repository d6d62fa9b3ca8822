import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCalendarDays, getLocalDate } from '@hanjip/domain/dates';
import { getBody } from '../support/apiClient.js';
import { setSeoulTime } from '../support/clock.js';
import { raceForSpaceLock } from '../support/locks.js';
import {
  createChargedProperty,
  createRentedProperty,
  listRentNotifications,
  postReceipt,
  rejectReceipt,
  runRentJobs,
} from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = setUpTestServer();

async function runRentJobsTwiceDaily(firstDate, lastDate) {
  for (let date = firstDate; date <= lastDate; date = addCalendarDays(date, 1)) {
    await runRentJobs(server, date, '09:05');
    await runRentJobs(server, date, '18:05');
  }
}

/** Returns [type, date in Seoul] for each reminder that the user received. */
async function listReminders(user) {
  const notifications = await listRentNotifications(server, user);
  return notifications
    .filter(({ type }) => ['rent_due_soon', 'rent_overdue'].includes(type))
    .map(({ type, createdAt }) => [type, getLocalDate(createdAt, 'Asia/Seoul')]);
}

test('acceptance check 9: the before-due reminder arrives once, 3 days before the due date', async () => {
  const { tenant } = await createChargedProperty(server, { reminderLeadDays: 3 });

  await runRentJobsTwiceDaily('2027-01-20', '2027-01-25');

  assert.deepEqual(await listReminders(tenant), [['rent_due_soon', '2027-01-22']]);
});

test('acceptance check 9: no reminder arrives once the charge is paid', async () => {
  const { landlord, tenant, chargePath } = await createChargedProperty(server);
  await getBody(landlord.put(`${chargePath}/payment`));

  await runRentJobsTwiceDaily('2027-01-21', '2027-01-27');

  assert.deepEqual(await listReminders(tenant), []);
});

test('the overdue reminder arrives once, on the day after the due date', async () => {
  const { tenant } = await createChargedProperty(server);

  await runRentJobsTwiceDaily('2027-01-25', '2027-01-28');

  assert.deepEqual(await listReminders(tenant), [
    ['rent_due_soon', '2027-01-25'],
    ['rent_overdue', '2027-01-26'],
  ]);
});

test('rent day 1 with 3 lead days gives one reminder on 26 February for 1 March', async () => {
  const { tenant } = await createRentedProperty(server, { date: '2027-02-10', rentDay: 1 });

  await runRentJobsTwiceDaily('2027-02-21', '2027-03-01');

  assert.deepEqual(await listReminders(tenant), [['rent_due_soon', '2027-02-26']]);
});

test('with 0 lead days the reminder arrives on the due date', async () => {
  const { tenant } = await createChargedProperty(server, { reminderLeadDays: 0 });

  await runRentJobsTwiceDaily('2027-01-24', '2027-01-25');

  assert.deepEqual(await listReminders(tenant), [['rent_due_soon', '2027-01-25']]);
});

test("no reminder is sent before 09:00 in the property's time zone", async () => {
  const { tenant } = await createChargedProperty(server, { timeZone: 'Asia/Kathmandu' });

  await runRentJobs(server, '2027-01-22', '12:14');
  assert.deepEqual(await listReminders(tenant), []);

  await runRentJobs(server, '2027-01-22', '12:15');
  assert.deepEqual(await listReminders(tenant), [['rent_due_soon', '2027-01-22']]);
});

test('downtime past the due date skips the before-due reminder', async () => {
  const { tenant } = await createChargedProperty(server);

  await runRentJobs(server, '2027-01-28');

  assert.deepEqual(await listReminders(tenant), [['rent_overdue', '2027-01-28']]);
});

test('no reminder is sent while a receipt awaits review', async () => {
  const property = await createChargedProperty(server);
  await getBody(postReceipt(property));

  await runRentJobsTwiceDaily('2027-01-25', '2027-01-26');

  assert.deepEqual(await listReminders(property.tenant), []);
});

test('a rejected charge is reminded', async () => {
  const property = await createChargedProperty(server);
  await getBody(rejectReceipt(property, await getBody(postReceipt(property))));

  await runRentJobs(server, '2027-01-26');

  assert.deepEqual(await listReminders(property.tenant), [['rent_overdue', '2027-01-26']]);
});

test('a voided charge is not reminded', async () => {
  const { landlord, tenant, chargePath } = await createChargedProperty(server);
  await getBody(landlord.put(`${chargePath}/void`));

  await runRentJobsTwiceDaily('2027-01-25', '2027-01-26');

  assert.deepEqual(await listReminders(tenant), []);
});

test('two instances running at once send each reminder once', async () => {
  const { space, tenant } = await createChargedProperty(server);
  const secondInstance = await server.startInstance();
  await setSeoulTime(server, '2027-01-22');

  await raceForSpaceLock(server, space.id, [server.runDueJobs, secondInstance.runDueJobs]);

  assert.deepEqual(await listReminders(tenant), [['rent_due_soon', '2027-01-22']]);
});

test("a reminder is pushed to the tenant's device with the amount", async () => {
  const { tenant } = await createChargedProperty(server);
  await getBody(tenant.put('/device-tokens', { platform: 'ios', token: 'tenant-device' }));

  await runRentJobs(server, '2027-01-22');

  await waitUntil(() => server.pushSender.sentMessages.length > 0);
  const [{ deviceToken, title, body }] = server.pushSender.sentMessages;
  assert.equal(deviceToken, 'tenant-device');
  assert.match(`${title} ${body}`, /₩500,000/);
});
