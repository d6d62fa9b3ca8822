import { enqueueEmail } from '../../emails/emailQueue.js';
import { renderEmail } from '../../emails/sendEmail.js';
import { ApiError } from '../../http/ApiError.js';
import { moveSessions } from '../auth/authQueries.js';
import { endAccountSessions } from '../auth/authService.js';
import { findProfile, lockProfileEmail, updateProfileEmail } from '../profile/profileQueries.js';
import { deleteAccountCodes, lockEmail } from '../verificationCodes/verificationCodeQueries.js';
import {
  CODE_PURPOSES,
  redeemVerificationCode,
  sendVerificationCode,
} from '../verificationCodes/verificationCodeService.js';

// The previous mailbox may be closed for good, so its notice is not retried for longer.
const NOTICE_LIFETIME_MS = 24 * 60 * 60_000;

/** The previous address may have a new owner by now, who must not learn the new one. */
function maskEmail(email) {
  return `${email[0]}•••${email.slice(email.lastIndexOf('@'))}`;
}

/** Sends a code to the new address, whether or not it has an account. */
export async function sendEmailChangeCode(context, profile, request) {
  if (request.email === profile.email) throw new ApiError('email_unchanged');
  const purpose = CODE_PURPOSES.emailChange;
  await sendVerificationCode(context, { ...request, purpose, profileId: profile.id });
}

/** Moves the profile and its sessions to `email`, and returns the previous address. */
async function moveAccount(transaction, { profileId, email }) {
  if (await findProfile(transaction, email)) throw new ApiError('email_taken');
  const previousEmail = await lockProfileEmail(transaction, profileId);
  if (!previousEmail) throw new ApiError('unauthenticated');
  await lockEmail(transaction, previousEmail);

  // A sign-in at the new address that never created a profile must not gain this account.
  await endAccountSessions(transaction, { email });
  await deleteAccountCodes(transaction, { email: previousEmail, profileId });
  await updateProfileEmail(transaction, { profileId, email });
  await moveSessions(transaction, { previousEmail, email });
  return previousEmail;
}

function enqueueNotice(transaction, context, { previousEmail, email, language }) {
  return enqueueEmail(transaction, context, {
    ...renderEmail(language, 'emailChangedEmail', { email: maskEmail(email) }),
    recipient: previousEmail,
    expiresAt: new Date(context.clock.now().getTime() + NOTICE_LIFETIME_MS),
  });
}

/**
 * Returns the profile with its new email. Every phone stays signed in. A repeat finds its code used
 * and the email already changed, and succeeds without a second notice.
 */
export async function changeEmail(context, { id: profileId, language }, request) {
  const { email } = request;
  const attempt = { ...request, purpose: CODE_PURPOSES.emailChange, profileId };
  await redeemVerificationCode(context, attempt, async (transaction) => {
    const previousEmail = await moveAccount(transaction, { profileId, email });
    await enqueueNotice(transaction, context, { previousEmail, email, language });
    return previousEmail;
  });
  const profile = await findProfile(context.pool, email);
  if (profile?.id !== profileId) throw new ApiError('invalid_email_change_code');
  return profile;
}
