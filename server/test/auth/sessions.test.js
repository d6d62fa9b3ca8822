import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiClient } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { generateEmail, signIn, signUp } from '../support/builders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function hasRow(sql, value) {
  return (await server.pool.query(sql, [value])).rowCount > 0;
}

test('rejects a request without a token', async () => {
  assertError(await server.anonymous.get('/profile'), 401, 'unauthenticated');
});

test('rejects an unknown token', async () => {
  const client = createApiClient(server.url, 'unknown-token');

  assertError(await client.get('/profile'), 401, 'unauthenticated');
});

test('signing out ends only the current session', async () => {
  const user = await signUp(server);
  const otherDevice = await signIn(server, user.email);

  assertStatus(await user.delete('/auth/sessions/current'), 204);

  assertError(await user.get('/profile'), 401, 'unauthenticated');
  assertStatus(await otherDevice.get('/profile'), 200);
});

test('expires a session after 90 days without use', async () => {
  const user = await signUp(server);
  server.clock.advance({ days: 90 });

  assertError(await user.get('/profile'), 401, 'unauthenticated');
});

test('extends a session with each use', async () => {
  const user = await signUp(server);
  server.clock.advance({ days: 89 });
  await user.get('/profile');
  server.clock.advance({ days: 89 });

  assertStatus(await user.get('/profile'), 200);
});

test('the clean-up deletes only expired sessions', async () => {
  const expiredUser = await signIn(server);
  server.clock.advance({ days: 90 });
  const activeUser = await signIn(server);

  await server.runDueJobs();

  const sql = 'SELECT FROM sessions WHERE auth_subject = $1';
  assert.equal(await hasRow(sql, expiredUser.email), false);
  assert.equal(await hasRow(sql, activeUser.email), true);
});

test('the clean-up deletes only expired sign-in codes', async () => {
  const [expiredEmail, activeEmail] = [generateEmail(), generateEmail()];
  await server.anonymous.post('/auth/codes', { email: expiredEmail });
  server.clock.advance({ minutes: 10 });
  await server.anonymous.post('/auth/codes', { email: activeEmail });

  await server.runDueJobs();

  const sql = 'SELECT FROM verification_codes WHERE email = $1';
  assert.equal(await hasRow(sql, expiredEmail), false);
  assert.equal(await hasRow(sql, activeEmail), true);
});
