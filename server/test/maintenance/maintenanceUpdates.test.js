import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertError } from '../support/assertions.js';
import {
  createMaintenanceFixture,
  listMaintenanceNotifications,
} from '../support/maintenanceBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createOpenRequest() {
  const fixture = await createMaintenanceFixture(server);
  return { ...fixture, ...(await fixture.createRequest()) };
}

test('keeps a dated history of statuses and notes, newest first', async () => {
  const { postUpdate, getDetail } = await createOpenRequest();
  server.clock.set('2027-03-11T01:00:00.000Z');
  await postUpdate({ status: 'in_progress', note: 'Plumber booked' });
  server.clock.set('2027-03-12T02:00:00.000Z');
  await postUpdate({ status: 'resolved' });

  const { updates } = await getDetail();

  assert.deepEqual(
    updates.map(({ status, note, createdAt }) => [status, note, createdAt]),
    [
      ['resolved', null, '2027-03-12T02:00:00.000Z'],
      ['in_progress', 'Plumber booked', '2027-03-11T01:00:00.000Z'],
    ],
  );
});

test('keeps the status when only a note is added', async () => {
  const { postUpdate, getDetail } = await createOpenRequest();
  await postUpdate({ status: 'in_progress' });

  await postUpdate({ note: 'Parts ordered' }).expect(201);

  assert.equal((await getDetail()).status, 'in_progress');
});

test('keeps the latest note when only the status changes', async () => {
  const { postUpdate, getDetail } = await createOpenRequest();
  await postUpdate({ note: 'Parts ordered' });

  await postUpdate({ status: 'resolved', note: '' }).expect(201);

  assert.equal((await getDetail()).landlordNote, 'Parts ordered');
});

test('refuses an update with neither a status nor a note', async () => {
  const { postUpdate } = await createOpenRequest();

  assertError(await postUpdate({ note: ' ' }), 400, 'validation_failed');
});

test('refuses a note of 1,001 characters', async () => {
  const { postUpdate } = await createOpenRequest();

  assertError(await postUpdate({ note: 'a'.repeat(1001) }), 400, 'validation_failed');
});

test('refuses the current status without a note', async () => {
  const { postUpdate } = await createOpenRequest();

  assertError(await postUpdate({ status: 'open' }), 409, 'maintenance_status_unchanged');
});

test('records a retried update once', async () => {
  const { postUpdate, getDetail } = await createOpenRequest();
  const input = { id: randomUUID(), status: 'resolved' };
  await postUpdate(input).expect(201);

  await postUpdate(input).expect(200);

  assert.equal((await getDetail()).updates.length, 1);
});

test('refuses an update from the reporter', async () => {
  const { reporter, postUpdate } = await createOpenRequest();

  assertError(await postUpdate({ status: 'closed' }, reporter), 403, 'forbidden');
});

test('notifies the reporter of each update', async () => {
  const { id, reporter, postUpdate } = await createOpenRequest();

  await postUpdate({ note: 'Plumber booked' });
  await postUpdate({ status: 'resolved' });

  assert.deepEqual(await listMaintenanceNotifications(reporter), [
    { type: 'maintenance_updated', params: { requestId: id, title: 'Leak', status: 'resolved' } },
    { type: 'maintenance_updated', params: { requestId: id, title: 'Leak', status: null } },
  ]);
});

test("counts a request on the manager's dashboard until it is resolved", async () => {
  const { landlord, postUpdate } = await createOpenRequest();
  const counts = [];

  for (const status of ['in_progress', 'resolved']) {
    await postUpdate({ status });
    counts.push((await landlord.get('/dashboard')).body.items[0].openMaintenanceCount);
  }

  assert.deepEqual(counts, [1, 0]);
});
