import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { withTransaction } from '../../src/database/withTransaction.js';
import { notifyMembers } from '../../src/features/notifications/notificationService.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { createFriendGroup, signIn } from '../support/builders.js';
import {
  listInbox,
  listPushes,
  registerDevice,
  sendNotification,
} from '../support/notificationBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const HANGING_DELAY_MS = 3_600_000;

const server = setUpTestServer({ limits: { pushTimeoutMs: 200, pushRetryDelaySeconds: 0 } });

afterEach(() => {
  server.pushSender.failNextSends(0);
  server.pushSender.setDelay(0);
});

async function createRecipient() {
  const { space, members } = await createFriendGroup(server);
  const [actor, recipient] = members;
  const deviceToken = await registerDevice(recipient);
  const notifyRecipient = (fields) =>
    sendNotification(server, space, { actorMemberId: actor.memberId, ...fields });
  return { space, actor, recipient, deviceToken, notifyRecipient };
}

function countAttempts(deviceToken) {
  return server.pushSender.attempts.filter((attempt) => attempt.deviceToken === deviceToken).length;
}

async function listFailureLogs(recipient) {
  const [{ id }] = await listInbox(recipient);
  return server.logLines.filter((line) => line.includes(id));
}

test('pushes the type and the text of the inbox row', async () => {
  const { recipient, deviceToken, notifyRecipient } = await createRecipient();
  await notifyRecipient();

  const [{ type, title, body }] = await listInbox(recipient);
  assert.deepEqual(await listPushes(server, deviceToken), [{ deviceToken, type, title, body }]);
});

test("pushes in the recipient's language", async () => {
  const { recipient, deviceToken, notifyRecipient } = await createRecipient();
  await recipient.put('/profile', { displayName: 'Member 2', language: 'bn' });
  await notifyRecipient();

  assert.match((await listPushes(server, deviceToken))[0].body, /৬০,০০০/);
});

test('pushes to each device of the recipient', async () => {
  const { recipient, deviceToken, notifyRecipient } = await createRecipient();
  const secondToken = await registerDevice(await signIn(server, recipient.email));
  await notifyRecipient();

  assert.equal((await listPushes(server, deviceToken)).length, 1);
  assert.equal((await listPushes(server, secondToken)).length, 1);
});

test('a toggle that is off stops the pushes of its types, but not their inbox rows', async () => {
  const { recipient, deviceToken, notifyRecipient } = await createRecipient();
  const pushEnabled = { payments: true, bills: false, announcements: true };
  await recipient.put('/profile', { displayName: 'Member 2', language: 'en', pushEnabled });
  await notifyRecipient({ type: 'expense_added' });
  await notifyRecipient({ type: 'announcement_posted', params: { body: 'Hello' } });

  const pushedTypes = (await listPushes(server, deviceToken)).map(({ type }) => type);
  assert.deepEqual(pushedTypes, ['announcement_posted']);
  assert.equal((await listInbox(recipient)).length, 2);
});

test('enqueues no push when the transaction rolls back', async () => {
  const { space } = await createRecipient();
  const countJobs = () => server.context.jobQueue.getQueueSize('push', { before: 'failed' });
  const expectedJobCount = await countJobs();

  const action = withTransaction(server.pool, async (transaction) => {
    await notifyMembers(transaction, server.context, { spaceId: space.id, type: 'member_joined' });
    throw new Error('Action failed');
  });

  await assert.rejects(action, /Action failed/);
  assert.equal(await countJobs(), expectedJobCount);
});

test('delivers a push once after two failed attempts', async () => {
  const { recipient, deviceToken, notifyRecipient } = await createRecipient();
  server.pushSender.failNextSends(2);
  await notifyRecipient();

  assert.equal((await listPushes(server, deviceToken)).length, 1);
  assert.deepEqual(await listFailureLogs(recipient), []);
});

test('retries a failing push twice', async () => {
  const { deviceToken, notifyRecipient } = await createRecipient();
  server.pushSender.failNextSends(Infinity);

  await notifyRecipient();

  assert.deepEqual(await listPushes(server, deviceToken), []);
  assert.equal(countAttempts(deviceToken), 3);
});

test('logs a failed push once, without its token', async () => {
  const { recipient, deviceToken, notifyRecipient } = await createRecipient();
  server.pushSender.failNextSends(Infinity);

  await notifyRecipient();
  await listPushes(server, deviceToken);

  const logLines = await listFailureLogs(recipient);
  assert.equal(logLines.length, 1);
  assert.doesNotMatch(logLines[0], new RegExp(deviceToken));
});

test("one device's failure does not repeat the push to another", async () => {
  const { recipient, deviceToken, notifyRecipient } = await createRecipient();
  const secondToken = await registerDevice(await signIn(server, recipient.email));
  server.pushSender.failNextSends(1);
  await notifyRecipient();

  assert.equal((await listPushes(server, deviceToken)).length, 1);
  assert.equal((await listPushes(server, secondToken)).length, 1);
});

test('a hanging sender times out and does not block the action', async () => {
  const { recipient, deviceToken, notifyRecipient } = await createRecipient();
  server.pushSender.setDelay(HANGING_DELAY_MS);
  await notifyRecipient();

  assert.deepEqual(await listPushes(server, deviceToken), []);
  assert.equal(countAttempts(deviceToken), 3);
  assert.match((await listFailureLogs(recipient))[0], /Timed out after 200 ms/);
});

test('two instances send each push once', async () => {
  const secondInstance = await server.startInstance();
  const { deviceToken, notifyRecipient } = await createRecipient();
  await Promise.all(Array.from({ length: 20 }, () => notifyRecipient()));

  assert.equal((await listPushes(server, deviceToken)).length, 20);
  await secondInstance.close();
});

test('a server without a push sender only stores the inbox row', async () => {
  const inboxOnlyInstance = await server.startInstance({ pushSender: undefined });
  const { space, recipient, deviceToken } = await createRecipient();
  await sendNotification(inboxOnlyInstance, space);

  assert.deepEqual(await listPushes(server, deviceToken), []);
  assert.equal((await listInbox(recipient)).length, 1);
});

test("signing out removes that device's token only", async () => {
  const { recipient, deviceToken, notifyRecipient } = await createRecipient();
  const secondToken = await registerDevice(await signIn(server, recipient.email));
  assertStatus(await recipient.delete('/auth/sessions/current'), 204);
  await notifyRecipient();

  assert.deepEqual(await listPushes(server, deviceToken), []);
  assert.equal((await listPushes(server, secondToken)).length, 1);
});

test('a token registered by a second account leaves the first', async () => {
  const first = await createRecipient();
  const second = await createRecipient();
  await registerDevice(second.recipient, first.deviceToken);
  await first.notifyRecipient({ params: { title: 'For the first', amountMinor: 1 } });
  await second.notifyRecipient({ params: { title: 'For the second', amountMinor: 1 } });

  const titles = (await listPushes(server, first.deviceToken)).map(({ title }) => title);
  assert.deepEqual(titles, ['New expense: For the second']);
});

test("a device's new token replaces its previous one", async () => {
  const { recipient, deviceToken, notifyRecipient } = await createRecipient();
  const newToken = await registerDevice(recipient);
  await notifyRecipient();

  assert.deepEqual(await listPushes(server, deviceToken), []);
  assert.equal((await listPushes(server, newToken)).length, 1);
});

test('refuses a malformed device token', async () => {
  const { recipient } = await createRecipient();

  for (const token of ['', 'a\0b', 'a'.repeat(2049), 42]) {
    const response = await recipient.put('/device-tokens', { platform: 'ios', token });
    assertError(response, 400, 'validation_failed');
  }
});
