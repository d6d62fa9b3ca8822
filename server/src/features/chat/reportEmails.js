import { enqueueJobs } from '../../jobs/jobQueue.js';
import {
  claimReportEmail,
  deleteReportEmail,
  findContact,
  insertReportEmail,
} from './reportQueries.js';

const REPORT_EMAIL_QUEUE = 'report-emails';
// Above the SMTP timeouts and below the interval of the due jobs, whose next run is the retry.
const RETRY_DELAY_MS = 5 * 60 * 1000;

async function describeAccount(database, profileId) {
  const contact = await findContact(database, profileId);
  return contact ? `${JSON.stringify(contact.name)} <${contact.email}>` : 'a deleted account';
}

/** Names are quoted and the message comes last, so that users' text cannot imitate a field. */
async function buildReportEmail(database, { space, message, report }) {
  const lines = [
    `Reason: ${report.reason}`,
    `Reported at: ${report.createdAt.toISOString()}`,
    `Reporter: ${await describeAccount(database, report.reporterProfileId)}`,
    `Author: ${await describeAccount(database, message.authorProfileId)}`,
    `Property: ${JSON.stringify(space.name)} (${space.id})`,
    `Message: ${message.id}, sent at ${message.createdAt.toISOString()}`,
    `To delete it: npm run delete-message -- ${message.id}`,
    '',
    'Do not tell the author who reported. The text when it was reported:',
    '',
    message.body,
  ];
  return { subject: `Hanjip chat report: ${report.reason}`, text: lines.join('\n') };
}

/** Stores the operator's email, and requests a first attempt for when `transaction` commits. */
export async function enqueueReportEmail(transaction, context, { space, message, report }) {
  const email = await buildReportEmail(transaction, { space, message, report });
  await insertReportEmail(transaction, email, report.createdAt);
  await enqueueJobs(transaction, context, [{ name: REPORT_EMAIL_QUEUE, retryLimit: 0 }]);
}

/** Sends the due emails, and rejects at the first failure. An email is deleted only once it is sent. */
export async function sendReportEmails({ pool, clock, mailer, operator }) {
  for (;;) {
    const now = clock.now();
    const retryAt = new Date(now.getTime() + RETRY_DELAY_MS);
    const email = await claimReportEmail(pool, { now, retryAt });
    if (!email) return;
    await mailer.sendMail({ to: operator.email, subject: email.subject, text: email.text });
    await deleteReportEmail(pool, email.id);
  }
}

export async function startReportEmailWorker(context) {
  await context.jobQueue.createQueue(REPORT_EMAIL_QUEUE);
  await context.jobQueue.work(REPORT_EMAIL_QUEUE, () => sendReportEmails(context));
}
