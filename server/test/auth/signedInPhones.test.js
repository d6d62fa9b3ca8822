import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createApiClient, listItems } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { createProperty, signIn, signUp } from '../support/builders.js';
import { listPushes, registerDevice, sendNotification } from '../support/notificationBuilders.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function requestCode(email) {
  assertStatus(await server.anonymous.post('/auth/codes', { email }), 202);
  return { email, verificationCode: server.mailer.getVerificationCode(email) };
}

async function submitCode(credentials) {
  const { token } = assertStatus(await server.anonymous.post('/auth/sessions', credentials), 201);
  return createApiClient(server.url, token);
}

async function getCurrentSession(phone) {
  return (await listItems(phone, '/auth/sessions')).find(({ isCurrent }) => isCurrent);
}

async function signOutRemotely(user, phone) {
  const { id } = await getCurrentSession(phone);
  assertStatus(await user.delete(`/auth/sessions/${id}`), 204);
}

test('lists the calling phone first, then the others with their device and last use', async () => {
  const user = await signUp(server);
  server.clock.advance({ minutes: 5 });
  const device = { name: 'iPhone 15', platform: 'ios' };
  await submitCode({ ...(await requestCode(user.email)), device });

  const [current, { id, ...other }] = await listItems(user, '/auth/sessions');

  assert.equal(current.isCurrent, true);
  assert.deepEqual(other, {
    deviceName: 'iPhone 15',
    platform: 'ios',
    lastUsedAt: server.clock.now().toISOString(),
    isCurrent: false,
  });
});

test('lists a session of a 1.0.0 app with the platform of its push token', async () => {
  const user = await signUp(server);
  await registerDevice(user);

  const { deviceName, platform } = await getCurrentSession(user);

  assert.deepEqual({ deviceName, platform }, { deviceName: null, platform: 'android' });
});

test('signs in without the name of a device whose name is too long', async () => {
  const { email } = await signUp(server);
  const device = { name: 'x'.repeat(61), platform: 'android' };

  const phone = await submitCode({ ...(await requestCode(email)), device });

  assert.equal((await getCurrentSession(phone)).deviceName, null);
});

test('lists a phone once after it repeated its sign-in', async () => {
  const user = await signUp(server);
  const credentials = { ...(await requestCode(user.email)), retryToken: randomUUID() };
  await submitCode(credentials);

  await submitCode(credentials);

  assert.equal((await listItems(user, '/auth/sessions')).length, 2);
});

test('omits an expired session', async () => {
  const { email } = await signUp(server);
  server.clock.advance({ days: 90 });

  assert.equal((await listItems(await signIn(server, email), '/auth/sessions')).length, 1);
});

test('signs another phone out and keeps the caller signed in', async () => {
  const user = await signUp(server);
  const lostPhone = await signIn(server, user.email);

  await signOutRemotely(user, lostPhone);

  assertError(await lostPhone.get('/profile'), 401, 'unauthenticated');
  assertStatus(await user.get('/profile'), 200);
});

test('closes the socket of the phone that was signed out', async () => {
  const user = await signUp(server);
  const lostPhone = await signIn(server, user.email);
  const socket = await connectSocket(server, lostPhone);

  await signOutRemotely(user, lostPhone);

  assert.equal(await socket.waitForClose(), 4401);
});

test('stops the pushes of the phone that was signed out, and of no other', async () => {
  const { space, landlord } = await createProperty(server, { tenantCount: 0 });
  const lostPhone = await signIn(server, landlord.email);
  const [keptToken, lostToken] = [await registerDevice(landlord), await registerDevice(lostPhone)];

  await signOutRemotely(landlord, lostPhone);
  await sendNotification(server, space, { memberIds: [landlord.memberId] });

  assert.equal((await listPushes(server, keptToken)).length, 1);
  assert.deepEqual(await listPushes(server, lostToken), []);
});

test('accepts a repeated sign-out', async () => {
  const user = await signUp(server);
  const { id } = await getCurrentSession(await signIn(server, user.email));
  await user.delete(`/auth/sessions/${id}`);

  assertStatus(await user.delete(`/auth/sessions/${id}`), 204);
});

test("leaves another account's session signed in", async () => {
  const otherUser = await signUp(server);

  await signOutRemotely(await signUp(server), otherUser);

  assertStatus(await otherUser.get('/profile'), 200);
});
