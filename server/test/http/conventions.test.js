import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import supertest from 'supertest';
import { lockSpace } from '../../src/database/spaceLocks.js';
import { withTransaction } from '../../src/database/withTransaction.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { createProperty, signUp } from '../support/builders.js';
import { waitForLockWaiters } from '../support/locks.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Blocks a write with `acquireLock`, runs `action` meanwhile, and returns the write's response. */
async function interruptWrite(acquireLock, action) {
  const { space, path, landlord } = await createProperty(server, { tenantCount: 0 });
  const { pendingResponse } = await withTransaction(server.pool, async (transaction) => {
    await acquireLock(transaction, space.id);
    const request = landlord.post(`${path}/guests`, { id: randomUUID(), name: 'Rafi' });
    const startedRequest = request.then((response) => response);
    await waitForLockWaiters(server, 1);
    await action({ transaction, space });
    return { pendingResponse: startedRequest };
  });
  return pendingResponse;
}

test('reports a healthy database', async () => {
  assertStatus(await supertest(server.url).get('/health'), 200);
});

test('answers an unknown route with not_found', async () => {
  const user = await signUp(server);

  assertError(await user.get('/unknown'), 404, 'not_found');
});

test('rejects a body that is not JSON', async () => {
  const response = await server.anonymous.post('/auth/codes').type('json').send('{"email":');

  assertError(response, 400, 'malformed_request');
});

test('rejects a missing body', async () => {
  assertError(await server.anonymous.post('/auth/codes'), 400, 'validation_failed');
});

test('rejects a body above the size limit', async () => {
  const response = await server.anonymous.post('/auth/codes', { email: 'a'.repeat(102_400) });

  assertError(response, 413, 'payload_too_large');
});

test('rejects a path with a malformed escape sequence', async () => {
  const user = await signUp(server);

  assertError(await user.get('/spaces/%E0%A4%A'), 400, 'malformed_request');
});

test('limits the request rate of an address', async () => {
  const instance = await server.startInstance({ limits: { requestsPerMinute: 1 } });
  await instance.anonymous.get('/profile');

  assertError(await instance.anonymous.get('/profile'), 429, 'rate_limited');
});

test('checks the membership again after waiting for the space lock', async () => {
  const response = await interruptWrite(lockSpace, ({ transaction, space }) =>
    transaction.query(
      'UPDATE members SET left_at = joined_at, is_manager = false WHERE space_id = $1',
      [space.id],
    ),
  );

  assertError(response, 404, 'space_not_found');
});

test('answers 503 when the connection of a write is terminated', async () => {
  const lockMembers = (transaction) => transaction.query('LOCK TABLE members IN SHARE MODE');

  const response = await interruptWrite(lockMembers, ({ transaction }) =>
    transaction.query(
      `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    ),
  );

  assertError(response, 503, 'service_unavailable');
});

test("logs a database error without the row's values", async () => {
  const { space } = await createProperty(server, { tenantCount: 0 });
  const sql = 'UPDATE spaces SET rent_day = 99 WHERE id = $1';
  const error = await server.pool.query(sql, [space.id]).catch((cause) => cause);
  assert.ok(error.detail.includes(space.inviteCode));

  server.logger.error({ err: error }, 'Request failed');

  assert.ok(!server.logLines.at(-1).includes(space.inviteCode));
});

test('marks an error before authentication as a response of the API', async () => {
  const response = await supertest(server.url).get('/api/home');

  assert.equal(response.headers['x-hanjip-api'], '1');
});
