import { timingSafeEqual } from 'node:crypto';
import { VERIFICATION_CODE_LIFETIME_MINUTES } from '@hanjip/domain/schemas/authSchemas';
import { withTransaction } from '../../database/withTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import { translate } from '../../i18n/translate.js';
import { publishSessionEnds } from '../../realtime/events.js';
import { findProfile } from '../profile/profileQueries.js';
import {
  consumeSignInAttempt,
  deleteAccountSessions,
  deleteExpiredSignInCodes,
  deleteSession,
  deleteSignInCode,
  deleteUnsentSignInCode,
  deleteUnusedSessions,
  findAccount,
  insertSession,
  restrictSignInCode,
  updateSessionLastUse,
  upsertSignInCode,
} from './authQueries.js';
import {
  calculateCodeHmac,
  generateToken,
  generateVerificationCode,
  hashToken,
} from './credentials.js';

const MINUTE_MS = 60_000;
const MAX_ATTEMPT_COUNT = 5;
const SESSION_IDLE_TIMEOUT_MS = 90 * 24 * 60 * MINUTE_MS;
// Recording every use would turn each read into a write.
const LAST_USE_RESOLUTION_MS = 60 * MINUTE_MS;

function getSessionCutoff(now) {
  return new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS);
}

/** Emails a new code. It never reads profiles, so it cannot reveal whether `email` has one. */
export async function sendSignInCode(context, { email, language }, ipAddress) {
  const { pool, clock, mailer, logger, authSecret, rateLimiters } = context;
  await rateLimiters.signInByIp.consume(ipAddress);
  await rateLimiters.signInByEmail.consume(email);

  const verificationCode = generateVerificationCode();
  const values = { verificationCode, minuteCount: VERIFICATION_CODE_LIFETIME_MINUTES };
  const codeHmac = calculateCodeHmac(authSecret, email, verificationCode);
  await upsertSignInCode(pool, {
    email,
    codeHmac,
    expiresAt: new Date(clock.now().getTime() + VERIFICATION_CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
  try {
    await mailer.sendMail({
      to: email,
      subject: translate(language, 'signInEmail.subject', values),
      text: translate(language, 'signInEmail.body', values),
    });
  } catch (error) {
    // The message of an SMTP error can quote the email, which contains the code.
    logger.error({ errorCode: error.code, smtpStatus: error.responseCode }, 'Sign-in email failed');
    // An outage must not use up the email's requests; deleting the code keeps it from being guessed.
    await deleteUnsentSignInCode(pool, { email, codeHmac });
    await rateLimiters.signInByEmail.refund(email);
    throw new ApiError('mail_unavailable');
  }
}

/** Exchanges a code for `{ token, profile }`: once, or again for the same `retryToken`. */
export async function signIn({ pool, clock, authSecret }, { email, verificationCode, retryToken }) {
  const now = clock.now();
  const retryTokenHash = retryToken && hashToken(retryToken);
  const codeHmac = calculateCodeHmac(authSecret, email, verificationCode);
  // A wrong code returns instead of throwing, so that its attempt is committed.
  const session = await withTransaction(pool, async (transaction) => {
    const storedCode = await consumeSignInAttempt(transaction, {
      email,
      retryTokenHash,
      maxAttemptCount: MAX_ATTEMPT_COUNT,
      now,
    });
    if (!storedCode || !timingSafeEqual(Buffer.from(storedCode.codeHmac), Buffer.from(codeHmac))) {
      return undefined;
    }
    const token = generateToken();
    if (retryTokenHash) await restrictSignInCode(transaction, { email, retryTokenHash });
    else await deleteSignInCode(transaction, email);
    await insertSession(transaction, { tokenHash: hashToken(token), email, now });
    return { token, profile: (await findProfile(transaction, email)) ?? null };
  });
  if (!session) throw new ApiError('invalid_verification_code');
  return session;
}

/** Returns `{ session, profile }` for a valid token, or undefined, and records the use. */
export async function authenticateToken({ pool, clock }, token) {
  const now = clock.now();
  const account = await findAccount(pool, {
    tokenHash: hashToken(token),
    usedAfter: getSessionCutoff(now),
  });
  if (account && now - account.session.lastUsedAt >= LAST_USE_RESOLUTION_MS) {
    await updateSessionLastUse(pool, account.session.id, now);
  }
  return account;
}

export function signOut({ pool }, session) {
  return withTransaction(pool, async (transaction) => {
    await publishSessionEnds(transaction, await deleteSession(transaction, session.id));
  });
}

/** Signs `email` out on every device, and voids its pending sign-in code. */
export async function endAccountSessions(transaction, email) {
  await deleteSignInCode(transaction, email);
  await publishSessionEnds(transaction, await deleteAccountSessions(transaction, email));
}

export function deleteExpiredCredentials({ pool, clock }) {
  const now = clock.now();
  return withTransaction(pool, async (transaction) => {
    await deleteExpiredSignInCodes(transaction, now);
    const tokenHashes = await deleteUnusedSessions(transaction, getSessionCutoff(now));
    await publishSessionEnds(transaction, tokenHashes);
  });
}
