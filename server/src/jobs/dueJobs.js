import { sendQueuedEmails } from '../emails/emailQueue.js';
import { deleteExpiredCredentials } from '../features/auth/authService.js';
import { generateBillExpenses } from '../features/bills/billGeneration.js';
import { sendBillReminders } from '../features/bills/billReminders.js';
import { deleteExpiredInvites } from '../features/invites/inviteService.js';
import { deleteExpiredNotifications } from '../features/notifications/inboxService.js';
import { deleteOrphanedPhotos } from '../features/photos/orphanedPhotos.js';
import { generateRentCharges } from '../features/rent/chargeGeneration.js';
import { sendRentReminders } from '../features/rent/rentReminders.js';
import { sendLeaseReminders } from '../features/tenancies/leaseReminders.js';
import { DUE_JOBS_QUEUE } from './jobQueue.js';

// Every UTC offset is a multiple of 15 minutes, so this reaches 00:05 in every time zone.
const DUE_JOBS_CRON = '5,20,35,50 * * * *';

/** Each `job(context)` is idempotent, and safe to run on several instances at once. */
const DUE_JOBS = [
  // Rent
  generateRentCharges,
  sendRentReminders,
  sendLeaseReminders,
  // Bills
  generateBillExpenses,
  sendBillReminders,
  // Clean-up
  deleteExpiredCredentials,
  deleteExpiredInvites,
  deleteOrphanedPhotos,
  deleteExpiredNotifications,
  // Last, because each email can take an SMTP timeout.
  sendQueuedEmails,
];

/** Runs every job in order, and returns the errors. A failure does not stop later jobs. */
async function runJobsInOrder(context) {
  const errors = [];
  for (const job of DUE_JOBS) {
    try {
      await job(context);
    } catch (error) {
      context.logger.error({ err: error, jobName: job.name }, 'Due job failed');
      errors.push(error);
    }
  }
  return errors;
}

/**
 * Runs every due job, and rejects at the end if one failed. The first pass leaves out the spaces
 * that are busy, so that no job of another space waits for them. A second pass then does.
 */
export async function runDueJobs(context) {
  const busySpaceIds = new Set();
  const deferBusySpace = (spaceId) => busySpaceIds.add(spaceId);
  const errors = await runJobsInOrder({ ...context, deferBusySpace });
  if (busySpaceIds.size > 0) errors.push(...(await runJobsInOrder(context)));
  if (errors.length > 0) throw new AggregateError(errors, `Due jobs failed: ${errors.join('; ')}`);
}

/** Queues a run now and on the cron schedule. One instance takes each run. */
export async function scheduleDueJobs(context) {
  const { jobQueue } = context;
  await jobQueue.schedule(DUE_JOBS_QUEUE, DUE_JOBS_CRON);
  await jobQueue.send(DUE_JOBS_QUEUE, {});
  await jobQueue.work(DUE_JOBS_QUEUE, () => runDueJobs(context));
}
