import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError, assertStatus } from '../support/assertions.js';
import { addGuest, createFriendGroup } from '../support/builders.js';
import { keepSessionsAlive } from '../support/clock.js';
import { listInbox, sendNotification } from '../support/notificationBuilders.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** The reader has an empty inbox, and each call of `notifyReader` adds a row to it. */
async function createInbox() {
  const { space, path, members } = await createFriendGroup(server);
  const [actor, reader] = members;
  const notifyReader = (fields) =>
    sendNotification(server, space, { actorMemberId: actor.memberId, ...fields });
  return { space, path, actor, reader, notifyReader };
}

async function getUnreadCount(user) {
  return assertStatus(await user.get('/notifications/unread-count'), 200).unreadCount;
}

test('distinguishes a member from a guest with the same name', async () => {
  const { space, actor, reader, notifyReader } = await createInbox();
  const guest = await addGuest(actor, space, 'Member 1');
  const params = { fromMemberId: guest.id, toMemberId: reader.memberId, amountMinor: 5000 };
  await notifyReader({ type: 'settlement_recorded', params });

  const [{ title }] = await listInbox(reader);

  assert.equal(title, 'Member 1 (no account) paid you ₩5,000');
});

test('lists a notification with its text and the ids of its screen', async () => {
  const { space, reader, notifyReader } = await createInbox();
  const params = { expenseId: 'expense-1', title: 'Gas', amountMinor: 60_000 };
  await notifyReader({ params });

  const [{ id, sequenceNumber, ...item }] = await listInbox(reader);

  assert.deepEqual(item, {
    spaceId: space.id,
    type: 'expense_added',
    params,
    title: 'New expense: Gas',
    body: 'Member 1 added ₩60,000 in Jeju Trip.',
    createdAt: server.clock.now().toISOString(),
    isRead: false,
  });
});

test('renders the inbox in the requested language instead of the profile’s', async () => {
  const { reader, notifyReader } = await createInbox();
  await notifyReader();

  const { items } = assertStatus(await reader.get('/notifications?language=ko'), 200);

  assert.match(items[0].title, /지출/);
});

test('refuses an unsupported inbox language', async () => {
  const { reader } = await createInbox();

  assertStatus(await reader.get('/notifications?language=fr'), 400);
});

test('does not notify the actor', async () => {
  const { actor, notifyReader } = await createInbox();
  await notifyReader({ memberIds: [actor.memberId] });

  assert.deepEqual(await listInbox(actor), []);
});

test('notifies a member once when memberIds repeats them and names a guest', async () => {
  const { space, actor, reader, notifyReader } = await createInbox();
  const guest = await addGuest(actor, space);
  await notifyReader({ memberIds: [reader.memberId, guest.id, reader.memberId] });

  assert.equal((await listInbox(reader)).length, 1);
});

test('notifies nobody when memberIds is empty', async () => {
  const { reader, notifyReader } = await createInbox();
  await notifyReader({ memberIds: [] });

  assert.deepEqual(await listInbox(reader), []);
});

test('does not notify a member of another space', async () => {
  const { notifyReader } = await createInbox();
  const { reader: nonMember } = await createInbox();
  await notifyReader({ memberIds: [nonMember.memberId] });

  assert.deepEqual(await listInbox(nonMember), []);
});

test('refuses an unknown notification type', async () => {
  const { notifyReader } = await createInbox();

  await assert.rejects(notifyReader({ type: 'chat_sent' }), /Unknown notification type: chat_sent/);
});

test("publishes notification.created to the recipient's sockets only", async () => {
  const { space, actor, reader, notifyReader } = await createInbox();
  const readerSocket = await connectSocket(server, reader);
  const actorSocket = await connectSocket(server, actor, space.id);
  await notifyReader();

  const expectedEvents = [{ type: 'notification.created', spaceId: space.id }];
  assert.deepEqual(await readerSocket.listEvents(), expectedEvents);
  assert.deepEqual(await actorSocket.listEvents(), []);
});

test("renders earlier notifications in the reader's current language", async () => {
  const { reader, notifyReader } = await createInbox();
  await notifyReader();
  await reader.put('/profile', { displayName: 'Member 2', language: 'bn' });

  assert.match((await listInbox(reader))[0].body, /৬০,০০০/);
});

test('calls an actor whose account was deleted a former member', async () => {
  const { space, actor, reader } = await createInbox();
  await sendNotification(server, space, { actorMemberId: reader.memberId });
  assertStatus(await reader.delete('/profile'), 204);

  assert.equal((await listInbox(actor))[0].body, 'Former member added ₩60,000 in Jeju Trip.');
});

test('pages the inbox newest first without gaps', async () => {
  const { reader, notifyReader } = await createInbox();
  const titles = Array.from({ length: 35 }, (_, index) => `Expense ${index}`);
  for (const title of titles) await notifyReader({ params: { title, amountMinor: 1 } });

  const firstPage = (await reader.get('/notifications')).body;
  const lastPage = (await reader.get(`/notifications?cursor=${firstPage.nextCursor}`)).body;

  const listedTitles = [...firstPage.items, ...lastPage.items].map(({ params }) => params.title);
  assert.deepEqual(listedTitles, titles.toReversed());
  assert.equal(lastPage.nextCursor, null);
});

test('marks one notification read', async () => {
  const { reader, notifyReader } = await createInbox();
  await notifyReader();
  await notifyReader();
  const [newest] = await listInbox(reader);

  assertStatus(await reader.put(`/notifications/${newest.id}/read`), 204);

  const readStates = (await listInbox(reader)).map(({ isRead }) => isRead);
  assert.deepEqual(readStates, [true, false]);
  assert.equal(await getUnreadCount(reader), 1);
});

test('marking all read leaves a notification that arrived later unread', async () => {
  const { reader, notifyReader } = await createInbox();
  await notifyReader();
  await notifyReader();
  const [{ sequenceNumber }] = await listInbox(reader);
  await notifyReader();

  assertStatus(
    await reader.put('/notifications/read', { lastSequenceNumber: sequenceNumber }),
    204,
  );

  const readStates = (await listInbox(reader)).map(({ isRead }) => isRead);
  assert.deepEqual(readStates, [false, true, true]);
});

test("refuses to mark another account's notification read", async () => {
  const { actor, reader, notifyReader } = await createInbox();
  await notifyReader();
  const [{ id }] = await listInbox(reader);

  assertError(await actor.put(`/notifications/${id}/read`), 404, 'notification_not_found');
  assert.equal(await getUnreadCount(reader), 1);
});

test('hides the notifications of a space that the reader has left', async () => {
  const { path, reader, notifyReader } = await createInbox();
  await notifyReader();
  assertStatus(await reader.delete(`${path}/members/${reader.memberId}`), 204);

  assert.deepEqual(await listInbox(reader), []);
  assert.equal(await getUnreadCount(reader), 0);
});

test('deletes notifications after a year', async () => {
  const { reader, notifyReader } = await createInbox();
  await notifyReader({ params: { title: 'Old', amountMinor: 1 } });
  server.clock.advance({ days: 2 });
  await notifyReader({ params: { title: 'Recent', amountMinor: 1 } });
  server.clock.advance({ days: 364 });
  await keepSessionsAlive(server);

  await server.runDueJobs();

  const titles = (await listInbox(reader)).map(({ params }) => params.title);
  assert.deepEqual(titles, ['Recent']);
});
