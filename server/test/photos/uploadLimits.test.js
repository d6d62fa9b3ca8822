import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError, assertStatus } from '../support/assertions.js';
import { holdLock } from '../support/locks.js';
import { createMaintenanceFixture } from '../support/maintenanceBuilders.js';
import { RECEIPT_JPEG } from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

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
