import { enqueueJobs } from '../jobs/jobQueue.js';
import {
  claimQueuedEmail,
  deleteExpiredEmails,
  deleteQueuedEmail,
  insertQueuedEmail,
} from './emailQueries.js';
import { sendEmail } from './sendEmail.js';

export const EMAIL_QUEUE = 'emails';
// Above the SMTP timeouts and below the interval of the due jobs, whose next run is the retry.
const RETRY_DELAY_MS = 5 * 60_000;

/**
 * Stores an email until the mail server accepts it, and requests a first attempt for when
 * `transaction` commits.
 *
 * @param email `{ subject, text, recipient?, expiresAt? }`. The default recipient is the operator.
 */
export async function enqueueEmail(transaction, context, email) {
  await insertQueuedEmail(transaction, email, context.clock.now());
  await enqueueJobs(transaction, context, [{ name: EMAIL_QUEUE, retryLimit: 0 }]);
}

/** Tries each email that is due once, so that a refused address delays no other. */
export async function sendQueuedEmails(context) {
  const { pool, clock, operator } = context;
  const dueAt = clock.now();
  await deleteExpiredEmails(pool, dueAt);
  for (;;) {
    const retryAt = new Date(clock.now().getTime() + RETRY_DELAY_MS);
    const email = await claimQueuedEmail(pool, { dueAt, retryAt });
    if (!email) return;
    const isSent = await sendEmail(context, { ...email, to: email.recipient ?? operator.email });
    if (isSent) await deleteQueuedEmail(pool, email.id);
  }
}

export async function startEmailWorker(context) {
  await context.jobQueue.createQueue(EMAIL_QUEUE);
  await context.jobQueue.work(EMAIL_QUEUE, () => sendQueuedEmails(context));
}
