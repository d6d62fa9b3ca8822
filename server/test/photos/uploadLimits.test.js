import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertError, assertStatus } from '../support/assertions.js';
import { holdLock, holdSpaceLock, waitForLockWaiters } from '../support/locks.js';
import { createMaintenanceFixture } from '../support/maintenanceBuilders.js';
import { RECEIPT_JPEG } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = setUpTestServer({
  limits: { parallelPhotoUploadsPerAccount: 1, photosPerAccountPerDay: 2 },
});

async function createFixtureAtDailyLimit() {
  const fixture = await createMaintenanceFixture(server);
  await fixture.createRequest({ photos: [RECEIPT_JPEG, RECEIPT_JPEG] });
  return fixture;
}

test("refuses a photo beyond the account's daily limit", async () => {
  const { postRequest } = await createFixtureAtDailyLimit();

  const response = await postRequest({ photos: [RECEIPT_JPEG] });

  assertError(response, 409, 'daily_photo_limit_reached');
});

test('accepts a report without photos after the daily limit', async () => {
  const { postRequest } = await createFixtureAtDailyLimit();
  await postRequest({ photos: [RECEIPT_JPEG] });

  assertStatus(await postRequest(), 201);
});

test("one account's daily limit does not affect another", async () => {
  const { postRequest, otherTenant } = await createFixtureAtDailyLimit();

  assertStatus(await postRequest({ user: otherTenant, photos: [RECEIPT_JPEG] }), 201);
});

test("refuses an upload while the account's limit of others is under way", async () => {
  const { postRequest } = await createMaintenanceFixture(server);
  const releaseLock = await holdLock(server, (transaction) =>
    transaction.query('LOCK maintenance_requests'),
  );

  const uploads = [postRequest().then(), postRequest().then()];
  const firstResponse = await Promise.race(uploads);
  await releaseLock();

  assertError(firstResponse, 429, 'rate_limited');
  const statuses = (await Promise.all(uploads)).map(({ status }) => status);
  assert.deepEqual(statuses.toSorted(), [201, 429]);
});

test('answers the retry of a stored upload after the daily limit', async () => {
  const { postRequest } = await createMaintenanceFixture(server);
  const fields = { id: randomUUID(), photos: [RECEIPT_JPEG, RECEIPT_JPEG] };
  assertStatus(await postRequest(fields), 201);

  assertStatus(await postRequest(fields), 200);
});

test('does not count the photos of an invalid request', async () => {
  const { postRequest } = await createMaintenanceFixture(server);
  assertStatus(await postRequest({ title: '', photos: [RECEIPT_JPEG, RECEIPT_JPEG] }), 400);

  assertStatus(await postRequest({ photos: [RECEIPT_JPEG] }), 201);
});

test('counts an upload whose client has disconnected until its work ends', async (context) => {
  const { space, postRequest } = await createMaintenanceFixture(server);
  context.after(await holdSpaceLock(server, space.id));
  const upload = postRequest();
  upload.catch(() => {});
  await waitForLockWaiters(server, 1);

  upload.abort();

  assertError(await postRequest(), 429, 'rate_limited');
});

test('frees the slot of an upload whose client disconnected before it was read', async () => {
  const { postRequest } = await createMaintenanceFixture(server);
  const releaseLock = await holdLock(server, (transaction) => transaction.query('LOCK sessions'));
  const upload = postRequest({ photos: [RECEIPT_JPEG] });
  upload.catch(() => {});
  await waitForLockWaiters(server, 1);
  upload.abort();
  await server.anonymous.get('/health');

  await releaseLock();

  await waitUntil(async () => (await postRequest()).status === 201);
});
