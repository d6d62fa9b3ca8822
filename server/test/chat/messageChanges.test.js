import assert from 'node:assert/strict';
import { test } from 'node:test';
import { joinSpace } from '../support/builders.js';
import { createChat } from '../support/chatBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('returns the newest page without a cursor', async () => {
  const { reader, insertMessages, getChanges } = await createChat(server);
  await insertMessages(31);

  const { isReset, items, hasEarlier, unreadCount } = await getChanges(reader);

  assert.deepEqual(
    { isReset, itemCount: items.length, hasEarlier, unreadCount },
    { isReset: true, itemCount: 30, hasEarlier: true, unreadCount: 31 },
  );
});

test('returns only what was sent and deleted since the cursor', async () => {
  const { author, reader, sendMessage, deleteMessage, getChanges } = await createChat(server);
  const oldMessage = await sendMessage('Old');
  await sendMessage('Unchanged');
  const previous = await getChanges(reader);
  const newMessage = await sendMessage('New');
  await deleteMessage(author, oldMessage);

  const { isReset, items, deletedIds } = await getChanges(reader, previous);

  assert.deepEqual(
    { isReset, items, deletedIds },
    { isReset: false, items: [newMessage], deletedIds: [oldMessage.id] },
  );
});

test('reports a deletion once', async () => {
  const { author, reader, sendMessage, deleteMessage, getChanges } = await createChat(server);
  await deleteMessage(author, await sendMessage('Old'));

  const { deletedIds } = await getChanges(reader, await getChanges(reader));

  assert.deepEqual(deletedIds, []);
});

for (const [messageCount, expectedItemCount] of [
  [200, 200],
  [201, 30],
]) {
  test(`returns ${expectedItemCount} of ${messageCount} missed messages`, async () => {
    const { reader, insertMessages, getChanges } = await createChat(server);
    const previous = await getChanges(reader);
    await insertMessages(messageCount);

    const { items, isReset } = await getChanges(reader, previous);

    assert.equal(items.length, expectedItemCount);
    assert.equal(isReset, expectedItemCount < messageCount);
  });
}

test('resets after a block', async () => {
  const { reader, sendMessage, blockAuthor, getChanges } = await createChat(server);
  const message = await sendMessage('Rude');
  const previous = await getChanges(reader);
  await blockAuthor(reader, message);

  const { isReset, items } = await getChanges(reader, previous);

  assert.deepEqual({ isReset, items }, { isReset: true, items: [] });
});

test('resets after the member leaves and rejoins', async () => {
  const { space, path, reader, getChanges } = await createChat(server);
  const previous = await getChanges(reader);
  await reader.delete(`${path}/members/${reader.memberId}`).expect(204);
  server.clock.advance({ minutes: 1 });
  await joinSpace(reader, space.inviteCode);

  assert.equal((await getChanges(reader, previous)).isReset, true);
});

test('resets a cursor that is ahead of a restored database', async () => {
  const { reader, sendMessage, getChanges } = await createChat(server);
  const { id } = await sendMessage('Lost');
  const previous = await getChanges(reader);
  await server.pool.query('DELETE FROM chat_messages WHERE id = $1', [id]);

  assert.equal((await getChanges(reader, previous)).isReset, true);
});

test('lists the page before a sequence number', async () => {
  const { reader, insertMessages, listBodies } = await createChat(server);
  await insertMessages(5);

  const bodies = await listBodies(reader, { beforeSequenceNumber: 3 });

  assert.deepEqual(bodies, ['Message 2', 'Message 1']);
});
