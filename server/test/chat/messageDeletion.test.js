import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError } from '../support/assertions.js';
import { createChat } from '../support/chatBuilders.js';
import { listInbox } from '../support/notificationBuilders.js';
import { connectSocket } from '../support/socketClient.js';
import { listTablesContaining } from '../support/listTablesContaining.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('removes a message from the history', async () => {
  const { author, reader, sendMessage, deleteMessage, listBodies } = await createChat(server);
  await sendMessage('Kept');

  await deleteMessage(author, await sendMessage('Typo')).expect(204);

  assert.deepEqual(await listBodies(reader), ['Kept']);
});

test('leaves the text in no table', async () => {
  const { author, sendMessage, deleteMessage } = await createChat(server);
  const message = await sendMessage('door code zephyrine');
  assert.notDeepEqual(await listTablesContaining(server, 'zephyrine'), []);

  await deleteMessage(author, message);

  assert.deepEqual(await listTablesContaining(server, 'zephyrine'), []);
});

test('keeps the inbox row of another message with the same text', async () => {
  const { author, reader, sendMessage, deleteMessage } = await createChat(server);
  await sendMessage('Hello');

  await deleteMessage(author, await sendMessage('Hello'));

  assert.equal((await listInbox(reader)).length, 1);
});

test('no longer counts the message as unread', async () => {
  const { author, reader, sendMessage, deleteMessage, getChanges } = await createChat(server);

  await deleteMessage(author, await sendMessage('Typo'));

  assert.equal((await getChanges(reader)).unreadCount, 0);
});

test('publishes one chat.message for a repeated deletion', async () => {
  const { space, author, reader, sendMessage, deleteMessage } = await createChat(server);
  const message = await sendMessage('Typo');
  const socket = await connectSocket(server, reader, space.id);

  await deleteMessage(author, message).expect(204);
  await deleteMessage(author, message).expect(204);

  assert.deepEqual(await socket.listEvents(), [{ type: 'chat.message', spaceId: space.id }]);
});

test('refuses a late retry of the deleted message', async () => {
  const { path, landlord, author, sendMessage, deleteMessage } = await createChat(server);
  const { id, body } = await sendMessage('Rude');
  await deleteMessage(landlord, { id });

  assertError(await author.post(`${path}/messages`, { id, body }), 409, 'resource_deleted');
});

test('lets a manager remove the message of a deleted account', async () => {
  const { landlord, author, sendMessage, deleteMessage, listBodies } = await createChat(server);
  const message = await sendMessage('Rude');
  await author.delete('/profile').expect(204);

  await deleteMessage(landlord, message).expect(204);

  assert.deepEqual(await listBodies(landlord), []);
});
