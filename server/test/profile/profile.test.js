import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError, assertStatus } from '../support/assertions.js';
import { createProperty, signIn, signUp } from '../support/builders.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('has no profile before the first save', async () => {
  const user = await signIn(server);

  assertError(await user.get('/profile'), 404, 'profile_not_found');
});

test('refuses other routes before the first save', async () => {
  const user = await signIn(server);

  assertError(await user.get('/spaces'), 403, 'profile_required');
});

test('creates the profile with every notification type enabled', async () => {
  const user = await signIn(server);

  await user.put('/profile', { displayName: ' सीता ', language: 'ne' });

  const { id, ...fields } = assertStatus(await user.get('/profile'), 200);
  assert.deepEqual(fields, {
    email: user.email,
    displayName: 'सीता',
    language: 'ne',
    pushEnabled: { payments: true, bills: true, announcements: true, chat: true },
  });
});

test('keeps the notification toggles when a save omits them', async () => {
  const user = await signUp(server);
  const pushEnabled = { payments: false, bills: true, announcements: false, chat: true };
  await user.put('/profile', { displayName: 'Sita', language: 'en', pushEnabled });

  const response = await user.put('/profile', { displayName: 'Sita', language: 'ko' });

  assert.deepEqual(response.body.pushEnabled, pushEnabled);
});

test('notifies the other members of a new display name', async () => {
  const { space, landlord, tenants } = await createProperty(server);
  const socket = await connectSocket(server, landlord, space.id);

  await tenants[0].put('/profile', { displayName: 'Minjun', language: 'en' });

  assert.deepEqual(await socket.listEvents(), [{ type: 'member.changed', spaceId: space.id }]);
});

test('PATCH changes only the given field', async () => {
  const user = await signUp(server);
  const { body: profile } = await user.put('/profile', { displayName: 'Sita', language: 'ne' });

  const response = await user.patch('/profile', { language: 'ko' });

  assert.deepEqual(assertStatus(response, 200), { ...profile, language: 'ko' });
});

test('PATCH keeps both of two toggles that change concurrently', async () => {
  const user = await signUp(server);

  await Promise.all([
    user.patch('/profile', { pushEnabled: { payments: false } }),
    user.patch('/profile', { pushEnabled: { bills: false } }),
  ]);

  const { pushEnabled } = assertStatus(await user.get('/profile'), 200);
  assert.deepEqual(pushEnabled, { payments: false, bills: false, announcements: true, chat: true });
});

test('PATCH notifies the other members of a new display name', async () => {
  const { space, landlord, tenants } = await createProperty(server);
  const socket = await connectSocket(server, landlord, space.id);

  await tenants[0].patch('/profile', { displayName: 'Minjun' });

  assert.deepEqual(await socket.listEvents(), [{ type: 'member.changed', spaceId: space.id }]);
});

test('PATCH does not create a profile', async () => {
  const user = await signIn(server);

  assertError(await user.patch('/profile', { displayName: 'Sita' }), 404, 'profile_not_found');
});

const INVALID_FIELDS = {
  'a blank name': { displayName: '  ' },
  'a name of 61 characters': { displayName: 'a'.repeat(61) },
  'a name with NUL': { displayName: 'a\0b' },
  'an unsupported language': { language: 'fr' },
};

for (const [description, fields] of Object.entries(INVALID_FIELDS)) {
  test(`rejects ${description}`, async () => {
    const user = await signIn(server);

    const response = await user.put('/profile', { displayName: 'Sita', language: 'en', ...fields });

    assertError(response, 400, 'validation_failed');
  });
}
