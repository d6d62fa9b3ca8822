import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createResource, getBody } from '../support/apiClient.js';
import { createProperty, joinSpace, signUp } from '../support/builders.js';
import { createChat } from '../support/chatBuilders.js';
import { buildExpense } from '../support/ledgerBuilders.js';
import { listInbox, listPushes, registerDevice } from '../support/notificationBuilders.js';
import { putTenancy } from '../support/rentBuilders.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** The reader has blocked the author over `message`. */
async function createBlockedChat() {
  const chat = await createChat(server);
  const message = await chat.sendMessage('Rude');
  await chat.blockAuthor(chat.reader, message).expect(204);
  return { ...chat, message };
}

async function listBlocks(user) {
  return (await getBody(user.get('/blocks'))).items;
}

test("hides the person's earlier and later messages from the blocker only", async () => {
  const { landlord, reader, sendMessage, listBodies } = await createBlockedChat();

  await sendMessage('Ruder');
  await sendMessage('Calm down', landlord);

  assert.deepEqual(await listBodies(reader), ['Calm down']);
  assert.deepEqual(await listBodies(landlord), ['Calm down', 'Ruder', 'Rude']);
});

test('hides their messages in another property', async () => {
  const { author, reader } = await createBlockedChat();
  const { space, path } = await createProperty(server);
  await joinSpace(author, space.inviteCode);
  await joinSpace(reader, space.inviteCode);

  await createResource(author, `${path}/messages`, { body: 'Me again' });

  assert.deepEqual((await getBody(reader.get(`${path}/messages`))).items, []);
});

test('does not count their messages as unread', async () => {
  const { reader, getChanges } = await createBlockedChat();

  assert.equal((await getChanges(reader)).unreadCount, 0);
  assert.equal((await getBody(reader.get('/home'))).spaces[0].unreadMessageCount, 0);
});

test('removes their message from the inbox', async () => {
  const { reader } = await createBlockedChat();

  assert.deepEqual(await listInbox(reader), []);
});

test("pushes only other people's messages", async () => {
  const { landlord, reader, sendMessage } = await createBlockedChat();
  const deviceToken = await registerDevice(reader);

  await sendMessage('Ruder');
  await sendMessage('Hello', landlord);

  const pushedTexts = (await listPushes(server, deviceToken)).map(({ body }) => body);
  assert.deepEqual(pushedTexts, ['Landlord: Hello']);
});

test('still notifies of their expenses', async () => {
  const { path, author, reader } = await createBlockedChat();

  await createResource(author, `${path}/expenses`, buildExpense(author, [reader]));

  assert.equal((await listInbox(reader))[0].type, 'expense_added');
});

test("publishes a block to the blocker's sockets only", async () => {
  const { space, author, reader, sendMessage, blockAuthor } = await createChat(server);
  const message = await sendMessage('Rude');
  const authorSocket = await connectSocket(server, author, space.id);
  const readerSocket = await connectSocket(server, reader, space.id);

  await blockAuthor(reader, message);

  assert.deepEqual(await readerSocket.listEvents(), [{ type: 'chat.message', spaceId: space.id }]);
  assert.deepEqual(await authorSocket.listEvents(), []);
});

test('lists a person once after a repeated block', async () => {
  const { author, reader, message, blockAuthor } = await createBlockedChat();

  await blockAuthor(reader, message).expect(204);

  const names = (await listBlocks(reader)).map(({ name }) => name);
  assert.deepEqual(names, [author.profile.displayName]);
});

test('shows the messages again after unblocking, which can be repeated', async () => {
  const { reader, listBodies } = await createBlockedChat();
  const [{ id }] = await listBlocks(reader);

  await reader.delete(`/blocks/${id}`).expect(204);
  await reader.delete(`/blocks/${id}`).expect(204);

  assert.deepEqual(await listBodies(reader), ['Rude']);
});

test('does not let the blocked person remove the block', async () => {
  const { author, reader } = await createBlockedChat();
  const [{ id }] = await listBlocks(reader);

  await author.delete(`/blocks/${id}`);

  assert.equal((await listBlocks(reader)).length, 1);
});

test("keeps hiding the messages after the author's account is deleted and its member merged", async () => {
  const { space, path, landlord, author, reader, listBodies } = await createBlockedChat();
  await getBody(putTenancy({ path, landlord }, author, { depositAgreedMinor: 1000 }));
  await author.delete('/profile').expect(204);
  const { memberId } = await joinSpace(await signUp(server), space.inviteCode);
  const merge = { sourceMemberId: author.memberId };

  await landlord.post(`${path}/members/${memberId}/merge`, merge).expect(200);

  assert.deepEqual(await listBodies(reader), []);
});

test('lists a deleted account without its name', async () => {
  const { author, reader } = await createBlockedChat();

  await author.delete('/profile').expect(204);

  assert.equal((await listBlocks(reader))[0].name, null);
});

test("deletes the blocks with the blocker's account", async () => {
  const { reader } = await createBlockedChat();

  await reader.delete('/profile').expect(204);

  const sql = 'SELECT FROM chat_blocks WHERE profile_id = $1';
  assert.equal((await server.pool.query(sql, [reader.profile.id])).rowCount, 0);
});
