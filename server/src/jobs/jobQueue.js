import PgBoss from 'pg-boss';
import { queryRows } from '../database/queries.js';

const MAX_CONNECTION_COUNT = 2;
// Above limits.pushTimeoutMs: pg-boss repeats a whole batch of pushes that the timeout interrupts.
const STOP_TIMEOUT_MS = 15_000;

export const DUE_JOBS_QUEUE = 'due-jobs';

/** Creates or upgrades pg-boss's schema. */
export async function installJobQueue(databaseUrl) {
  const jobQueue = new PgBoss({ connectionString: databaseUrl, schedule: false, supervise: false });
  await jobQueue.start();
  // 'short' keeps at most one run waiting, however many instances request one.
  await jobQueue.createQueue(DUE_JOBS_QUEUE, { policy: 'short' });
  await jobQueue.stop();
}

/** Starts pg-boss on connections of its own, so that polling never delays a request. */
export function startJobQueue(pool, logger) {
  const jobQueue = new PgBoss({
    ...pool.connectionOptions,
    max: MAX_CONNECTION_COUNT,
    migrate: false,
  });
  jobQueue.on('error', (error) => logger.error({ err: error }, 'Job queue error'));
  return jobQueue.start();
}

export function stopJobQueue(jobQueue) {
  return jobQueue.stop({ timeout: STOP_TIMEOUT_MS });
}

/** Inserts pg-boss `jobs` (`{ name, data, ...options }`), which run only if `transaction` commits. */
export function enqueueJobs(transaction, context, jobs) {
  // queryRows prepares pg-boss's statement, which takes longer to plan than to run.
  const db = {
    executeSql: async (sql, values) => ({ rows: await queryRows(transaction, sql, values) }),
  };
  return context.jobQueue.insert(jobs, { db });
}
