import { enqueueJobs } from '../../jobs/jobQueue.js';
import { deleteDeviceToken, upsertDeviceToken } from './deviceTokenQueries.js';
import { listPushNotifications } from './notificationQueries.js';
import { renderNotifications } from './renderNotification.js';

const PUSH_QUEUE = 'push';
const RETRY_LIMIT = 2;
const WORK_OPTIONS = { batchSize: 200, pollingIntervalSeconds: 0.5, includeMetadata: true };
// pg-boss retries a job that has been active for this long, as after a crash of its instance.
const JOB_EXPIRY_SECONDS = 120;

/** Enqueues one job per `{ notificationId, deviceToken }`, so that each is retried on its own. */
export async function enqueuePushes(transaction, context, pushes) {
  if (!context.pushSender || pushes.length === 0) return;
  const jobs = pushes.map((push) => ({
    name: PUSH_QUEUE,
    data: push,
    retryLimit: RETRY_LIMIT,
    retryDelay: context.limits.pushRetryDelaySeconds,
    expireInSeconds: JOB_EXPIRY_SECONDS,
  }));
  await enqueueJobs(transaction, context, jobs);
}

async function awaitWithTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(reject, timeoutMs, new Error(`Timed out after ${timeoutMs} ms`));
  });
  try {
    await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** A token that the sender reports as unregistered is deleted, which also cancels its queued pushes. */
async function sendPush(
  { pool, pushSender, limits },
  { deviceToken, platform, type, title, body },
) {
  try {
    const sending = pushSender.send(deviceToken, { type, title, body }, { platform });
    await awaitWithTimeout(sending, limits.pushTimeoutMs);
  } catch (error) {
    if (error?.code !== 'token_unregistered') throw error;
    await deleteDeviceToken(pool, deviceToken);
  }
}

/**
 * Starts the sends of a batch in notification order and awaits them together. pg-boss completes the
 * jobs that this does not mark as failed.
 */
async function processPushJobs(context, jobs) {
  const pushes = jobs.map(({ id, data }) => ({ jobId: id, ...data }));
  const rows = await listPushNotifications(context.pool, pushes);
  const notifications = await renderNotifications(context.pool, rows);
  const failedJobIds = [];

  await Promise.all(
    notifications.map(async (notification) => {
      try {
        await sendPush(context, notification);
      } catch (error) {
        const job = jobs.find(({ id }) => id === notification.jobId);
        failedJobIds.push(job.id);
        if (job.retryCount === RETRY_LIMIT) {
          // Only the message is logged: a sender's error object can hold tokens and credentials.
          const reason = String(error).replaceAll(notification.deviceToken, '[deviceToken]');
          const details = { notificationId: notification.id, reason };
          context.logger.error(details, 'Push failed after the last retry');
        }
      }
    }),
  );
  if (failedJobIds.length > 0) await context.jobQueue.fail(PUSH_QUEUE, failedJobIds);
}

export async function startPushWorker(context) {
  if (!context.pushSender) return;
  await context.jobQueue.createQueue(PUSH_QUEUE);
  await context.jobQueue.work(PUSH_QUEUE, WORK_OPTIONS, (jobs) => processPushJobs(context, jobs));
}

export function registerDeviceToken({ pool }, { profile, session }, { platform, token }) {
  return upsertDeviceToken(pool, { token, platform, profileId: profile.id, sessionId: session.id });
}
