import { enqueueEmail } from '../../emails/emailQueue.js';
import { ApiError } from '../../http/ApiError.js';
import { withSpaceLock } from '../../http/permissions.js';
import { listManagers } from '../members/memberQueries.js';
import { notifyMembers } from '../notifications/notificationService.js';
import { findMessage } from './chatQueries.js';
import { getReceivedMessage } from './chatService.js';
import { buildReportEmail } from './reportEmail.js';
import { hasReported, insertReport, listReportReasons } from './reportQueries.js';

/** The notification has no actor, because no member may learn who reported. */
async function notifyOfReport(transaction, context, { space, member }, message) {
  const managers = await listManagers(transaction, space.id);
  await notifyMembers(transaction, context, {
    spaceId: space.id,
    memberIds: managers
      .map(({ id }) => id)
      .filter((id) => id !== member.id && id !== message.authorMemberId),
    type: 'chat_message_reported',
    params: { messageId: message.id, memberId: message.authorMemberId },
  });
}

/** Reports a message to the operator and the managers but its author. A repeat changes nothing. */
export async function reportMessage(context, membership, { messageId, reason }) {
  const reportKey = { messageId, reporterProfileId: membership.member.profileId };
  // The limiter takes a connection of its own, so it runs before the transaction.
  if (!(await hasReported(context.pool, reportKey))) {
    await context.rateLimiters.messageReportByAccount.consume(reportKey.reporterProfileId);
  }

  await withSpaceLock(context.pool, membership, async (transaction, { space, member }) => {
    const message = await getReceivedMessage(transaction, { space, member }, messageId);
    if (await hasReported(transaction, reportKey)) return;
    if (message.body === null) throw new ApiError('message_not_found');

    const report = { ...reportKey, reason, createdAt: context.clock.now() };
    await insertReport(transaction, report);
    await notifyOfReport(transaction, context, { space, member }, message);
    const email = await buildReportEmail(transaction, { space, message, report });
    await enqueueEmail(transaction, context, email);
  });
}

/** To its author, a reported message is indistinguishable from one that nobody reported. */
export async function getReportedMessage({ pool }, { space, member }, messageId) {
  const message = await findMessage(pool, { spaceId: space.id, messageId });
  const reasons = await listReportReasons(pool, messageId);
  if (!message || message.authorMemberId === member.id || reasons.length === 0) {
    throw new ApiError('message_not_found');
  }
  const { id, authorMemberId, body, createdAt } = message;
  return { id, authorMemberId, body, createdAt, reasons };
}
