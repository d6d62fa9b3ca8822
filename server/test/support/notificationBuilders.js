import { randomUUID } from 'node:crypto';
import { withTransaction } from '../../src/database/withTransaction.js';
import { notifyMembers } from '../../src/features/notifications/notificationService.js';
import { assertStatus } from './assertions.js';
import { waitUntil } from './waitUntil.js';

/** Calls notifyMembers in a transaction, by default with a ₩60,000 expense named 'Gas'. */
export function sendNotification(server, space, fields) {
  const params = { expenseId: randomUUID(), title: 'Gas', amountMinor: 60_000 };
  const notification = { spaceId: space.id, type: 'expense_added', params, ...fields };
  return withTransaction(server.pool, (transaction) =>
    notifyMembers(transaction, server.context, notification),
  );
}

/** Returns the first page of the inbox, newest first, without the notifications of joins. */
export async function listInbox(user) {
  const { items } = assertStatus(await user.get('/notifications'), 200);
  return items.filter(({ type }) => type !== 'member_joined');
}

export async function registerDevice(user, token = randomUUID()) {
  assertStatus(await user.put('/device-tokens', { platform: 'android', token }), 204);
  return token;
}

/** Waits until no push is queued, active or due a retry, and returns those sent to the device. */
export async function listPushes(server, deviceToken) {
  const { jobQueue } = server.context;
  await waitUntil(async () => (await jobQueue.getQueueSize('push', { before: 'completed' })) === 0);
  return server.pushSender.sentMessages.filter((message) => message.deviceToken === deviceToken);
}
