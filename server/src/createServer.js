import { once } from 'node:events';
import { startEmailWorker } from './emails/emailQueue.js';
import { startPushWorker } from './features/notifications/pushDelivery.js';
import { createApp } from './http/createApp.js';
import { drainHttpServer } from './http/drainHttpServer.js';
import { createParallelRequestLimit, createRateLimiters } from './http/rateLimits.js';
import { runDueJobs, scheduleDueJobs } from './jobs/dueJobs.js';
import { startJobQueue, stopJobQueue } from './jobs/jobQueue.js';
import { DEFAULT_LIMITS } from './limits.js';
import { startRealtime } from './realtime/startRealtime.js';

/**
 * Creates one server instance on a migrated database. Instances share no state but the database.
 *
 * @param pool From createPool(). The caller ends it after close().
 * @param clock `{ now() }`: the source of all business time.
 * @param mailer `{ sendMail({ to, subject, text }) }`.
 * @param pushSender `{ send(deviceToken, { type, title, body }, { platform }) }`, or undefined for no push.
 * @param operator `{ name, email }` of whoever runs this deployment.
 * @param minAppVersion The oldest app version that the API serves, or undefined for every version.
 * @param appLinks The store addresses and app identifiers of readConfig(), each optional.
 * @param trustProxy The number of reverse proxies in front of the server.
 * @param limits Overrides of DEFAULT_LIMITS.
 */
export async function createServer({
  pool,
  clock,
  mailer,
  pushSender,
  logger,
  authSecret,
  uploadDirectory,
  operator,
  minAppVersion,
  appLinks = {},
  trustProxy = 0,
  limits: limitOverrides,
}) {
  const limits = { ...DEFAULT_LIMITS, ...limitOverrides };
  const context = {
    pool,
    clock,
    mailer,
    pushSender,
    logger,
    authSecret,
    uploadDirectory,
    operator,
    minAppVersion,
    appLinks,
    limits,
    rateLimiters: createRateLimiters(pool, limits),
    limitParallelUploads: createParallelRequestLimit(limits.parallelPhotoUploadsPerAccount),
    jobQueue: await startJobQueue(pool, logger),
  };
  await startPushWorker(context);
  await startEmailWorker(context);
  const realtime = await startRealtime(context);
  let attachedServer;

  return {
    app: createApp(context, trustProxy),
    context,

    /** Serves WebSockets on `httpServer`, the result of `app.listen()`. Resolves with its port. */
    async attach(httpServer) {
      attachedServer = httpServer.on('upgrade', realtime.handleUpgrade);
      await once(httpServer, 'listening');
      return httpServer.address().port;
    },

    runDueJobs: () => runDueJobs(context),

    startSchedule: () => scheduleDueJobs(context),

    /** Stops accepting connections, and waits for the requests and jobs in progress. */
    async close() {
      await Promise.all([drainHttpServer(attachedServer), realtime.close()]);
      await stopJobQueue(context.jobQueue);
    },
  };
}
