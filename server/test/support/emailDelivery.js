import { EMAIL_QUEUE, sendQueuedEmails } from '../../src/emails/emailQueue.js';
import { waitUntil } from './waitUntil.js';

/** Tries the due emails in place of the worker, and waits for an attempt that it has begun. */
export async function deliverQueuedEmails({ context }) {
  const { jobQueue } = context;
  await jobQueue.purgeQueue(EMAIL_QUEUE);
  await waitUntil(
    async () => (await jobQueue.getQueueSize(EMAIL_QUEUE, { before: 'completed' })) === 0,
  );
  await sendQueuedEmails(context);
}
