import { findContact } from './reportQueries.js';

async function describeAccount(database, profileId) {
  const contact = await findContact(database, profileId);
  return contact ? `${JSON.stringify(contact.name)} <${contact.email}>` : 'a deleted account';
}

function listOperatorCommands({ id, authorProfileId }) {
  return [
    `To delete it: npm run moderate -- delete-message ${id}`,
    authorProfileId &&
      `To bar its author from chat: npm run moderate -- suspend ${authorProfileId}`,
  ].filter(Boolean);
}

/** Names are quoted and the message comes last, so that users' text cannot imitate a field. */
export async function buildReportEmail(database, { space, message, report }) {
  const lines = [
    `Reason: ${report.reason}`,
    `Reported at: ${report.createdAt.toISOString()}`,
    `Reporter: ${await describeAccount(database, report.reporterProfileId)}`,
    `Author: ${await describeAccount(database, message.authorProfileId)}`,
    `Property: ${JSON.stringify(space.name)} (${space.id})`,
    `Message: ${message.id}, sent at ${message.createdAt.toISOString()}`,
    ...listOperatorCommands(message),
    '',
    'Do not tell the author who reported. The text when it was reported:',
    '',
    message.body,
  ];
  return { subject: `Hanjip chat report: ${report.reason}`, text: lines.join('\n') };
}
