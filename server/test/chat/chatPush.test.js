import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createResource } from '../support/apiClient.js';
import { createProperty, joinSpace } from '../support/builders.js';
import { listInbox, listPushes, registerDevice } from '../support/notificationBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createConversation() {
  const { space, path, landlord: author, tenants } = await createProperty(server);
  const [reader] = tenants;
  const deviceToken = await registerDevice(reader);
  const listPushedTexts = async () =>
    (await listPushes(server, deviceToken)).map(({ body }) => body);

  return {
    space,
    path,
    author,
    reader,
    listPushedTexts,
    /** Also waits for the push, which reading the message would cancel. */
    async sendMessage(body, user = author) {
      const message = await createResource(user, `${path}/messages`, { body });
      await listPushedTexts();
      return message;
    },
    markRead: ({ sequenceNumber }) =>
      reader.put(`${path}/messages/read-position`, { sequenceNumber }).expect(204),
  };
}

test('pushes only the first of several unread messages', async () => {
  const { sendMessage, listPushedTexts } = await createConversation();

  await sendMessage('One');
  await sendMessage('Two');

  assert.deepEqual(await listPushedTexts(), ['Landlord: One']);
});

test('pushes again after the conversation is read', async () => {
  const { sendMessage, markRead, listPushedTexts } = await createConversation();
  await markRead(await sendMessage('One'));

  await sendMessage('Two');

  assert.deepEqual(await listPushedTexts(), ['Landlord: One', 'Landlord: Two']);
});

test('pushes again after the reader replies', async () => {
  const { reader, sendMessage, listPushedTexts } = await createConversation();
  await sendMessage('One');
  await sendMessage('Reply', reader);

  await sendMessage('Two');

  assert.deepEqual(await listPushedTexts(), ['Landlord: One', 'Landlord: Two']);
});

test('does not push again while a message is unread', async () => {
  const { sendMessage, markRead, listPushedTexts } = await createConversation();
  const firstMessage = await sendMessage('One');
  await sendMessage('Two');
  await markRead(firstMessage);

  await sendMessage('Three');

  assert.deepEqual(await listPushedTexts(), ['Landlord: One']);
});

test('pushes again to a member who left with unread messages and rejoined', async () => {
  const { space, path, reader, sendMessage, listPushedTexts } = await createConversation();
  await sendMessage('One');
  await reader.delete(`${path}/members/${reader.memberId}`).expect(204);
  server.clock.advance({ minutes: 1 });
  await joinSpace(reader, space.inviteCode);

  await sendMessage('Two');

  assert.deepEqual(await listPushedTexts(), ['Landlord: One', 'Landlord: Two']);
});

test('pushes nothing when the chat toggle is off', async () => {
  const { reader, sendMessage, listPushedTexts } = await createConversation();
  await reader.patch('/profile', { pushEnabled: { chat: false } }).expect(200);

  await sendMessage('One');

  assert.deepEqual(await listPushedTexts(), []);
});

test('keeps one inbox row for an unread conversation', async () => {
  const { reader, sendMessage } = await createConversation();

  await sendMessage('One');
  await sendMessage('Two');

  assert.equal((await listInbox(reader)).length, 1);
});

test('deletes the inbox row when the conversation is read', async () => {
  const { reader, sendMessage, markRead } = await createConversation();

  await markRead(await sendMessage('One'));

  assert.deepEqual(await listInbox(reader), []);
});

test('a PUT /profile without the chat toggle keeps it', async () => {
  const { reader } = await createConversation();
  await reader.patch('/profile', { pushEnabled: { chat: false } }).expect(200);
  const pushEnabled = { payments: true, bills: false, announcements: true };

  const { body } = await reader.put('/profile', { ...reader.profile, pushEnabled }).expect(200);

  assert.deepEqual(body.pushEnabled, { ...pushEnabled, chat: false });
});
