import { randomUUID, timingSafeEqual } from 'node:crypto';
import { VERIFICATION_CODE_LIFETIME_MINUTES } from '@hanjip/domain/schemas/authSchemas';
import { withTransaction } from '../../database/withTransaction.js';
import { renderEmail, sendEmail } from '../../emails/sendEmail.js';
import { ApiError } from '../../http/ApiError.js';
import { getNetworkKey } from '../../http/networkKey.js';
import {
  calculateCodeHmac,
  calculateHmac,
  generateVerificationCode,
  hashToken,
} from '../auth/credentials.js';
import {
  consumeAttempts,
  deleteCode,
  deleteCodeRequest,
  deleteCodeRequestsUntil,
  deleteExpiredCodes,
  insertCodeRequest,
  listCodeRequests,
  lockEmail,
  replaceCode,
  restrictCode,
} from './verificationCodeQueries.js';

/** A code works only for the purpose that its email names. */
export const CODE_PURPOSES = {
  signIn: 'sign_in',
  emailChange: 'email_change',
  accountDeletion: 'account_deletion',
};

const EMAIL_TEMPLATES = {
  [CODE_PURPOSES.signIn]: 'signInEmail',
  [CODE_PURPOSES.emailChange]: 'emailChangeEmail',
  [CODE_PURPOSES.accountDeletion]: 'accountDeletionEmail',
};

const MINUTE_MS = 60_000;
const MAX_ATTEMPT_COUNT = 5;
const CODE_LIFETIME_MS = VERIFICATION_CODE_LIFETIME_MINUTES * MINUTE_MS;
// Every code that can be guessed during one hour was requested within one such sliding window.
const REQUEST_WINDOW_MS = 60 * MINUTE_MS + CODE_LIFETIME_MS;
// A network gets a third of an email's codes, so that two networks cannot use up the owner's.
const NETWORK_SHARE_DIVISOR = 3;

function getWindowStart(now) {
  return new Date(now.getTime() - REQUEST_WINDOW_MS);
}

/** Returns the time until `requests`, oldest first, is below `maxRequestCount`, or 0. */
function calculateWaitMs(requests, maxRequestCount, now) {
  const blockingRequest = requests.at(-maxRequestCount);
  return blockingRequest ? blockingRequest.requestedAt - getWindowStart(now) : 0;
}

/** Records a request for a code of any purpose, or throws rate_limited. */
async function recordCodeRequest(transaction, { limits }, request) {
  const { emailHmac, networkHmac, now } = request;
  const requestedAfter = getWindowStart(now);
  const requests = await listCodeRequests(transaction, { emailHmac, requestedAfter });
  const networkRequests = requests.filter((earlier) => earlier.networkHmac === networkHmac);
  const maxCodeCount = limits.signInCodesPerEmailPerHour;
  const waitMs = Math.max(
    calculateWaitMs(requests, maxCodeCount, now),
    calculateWaitMs(networkRequests, Math.ceil(maxCodeCount / NETWORK_SHARE_DIVISOR), now),
  );
  if (waitMs > 0)
    throw new ApiError('rate_limited', { retryAfterSeconds: Math.ceil(waitMs / 1000) });
  await insertCodeRequest(transaction, request);
}

/** An outage must not use up the email's requests. A code that was already guessed at still counts. */
async function discardUnsentCode(pool, id) {
  const code = await deleteCode(pool, id);
  if (code?.attemptCount === 0) await deleteCodeRequest(pool, id);
}

/**
 * Emails a new code, which voids the previous one from the same network. It never reads profiles, so
 * it cannot reveal whether `email` has one. Throws rate_limited or mail_unavailable.
 *
 * @param profileId Restricts the code to that account.
 */
export async function sendVerificationCode(context, request) {
  const { pool, clock, authSecret, rateLimiters } = context;
  const { purpose, email, language, ipAddress, profileId } = request;
  await rateLimiters.signInByIp.consume(ipAddress);

  const id = randomUUID();
  const now = clock.now();
  const verificationCode = generateVerificationCode();
  const networkHmac = calculateHmac(authSecret, getNetworkKey(ipAddress));
  await withTransaction(pool, async (transaction) => {
    await lockEmail(transaction, email);
    const emailHmac = calculateHmac(authSecret, email);
    await recordCodeRequest(transaction, context, { id, emailHmac, networkHmac, now });
    await replaceCode(transaction, {
      id,
      email,
      purpose,
      profileId,
      networkHmac,
      codeHmac: calculateCodeHmac(authSecret, email, verificationCode),
      expiresAt: new Date(now.getTime() + CODE_LIFETIME_MS),
    });
  });

  const values = { verificationCode, minuteCount: VERIFICATION_CODE_LIFETIME_MINUTES };
  const content = renderEmail(language, EMAIL_TEMPLATES[purpose], values);
  const isSent = await sendEmail(context, { to: email, ...content });
  if (!isSent) {
    await discardUnsentCode(pool, id);
    throw new ApiError('mail_unavailable');
  }
}

/**
 * Resolves with the result of `action(transaction)` if the code is right, and otherwise with
 * undefined. A code works once, or again for the same `retryToken`. If `action` throws, the code
 * stays usable.
 *
 * A phone can change its network after the request, so a guess is tried against the codes of other
 * networks too. That ends after a few wrong guesses, so that an attacker cannot keep exhausting the
 * attempts of the owner's codes.
 */
export async function redeemVerificationCode(context, attempt, action) {
  const { pool, clock, authSecret, rateLimiters } = context;
  const { purpose, email, verificationCode, retryToken, ipAddress, profileId } = attempt;
  const networkKey = getNetworkKey(ipAddress);
  const guessKey = `${email} ${networkKey}`;
  const includesOtherNetworks = await rateLimiters.crossNetworkGuesses.tryConsume(guessKey);
  const retryTokenHash = retryToken && hashToken(retryToken);
  const guessHmac = Buffer.from(calculateCodeHmac(authSecret, email, verificationCode));

  // A wrong code returns instead of throwing, so that its attempt is committed.
  const result = await withTransaction(pool, async (transaction) => {
    await lockEmail(transaction, email);
    const codes = await consumeAttempts(transaction, {
      email,
      purpose,
      profileId,
      networkHmac: calculateHmac(authSecret, networkKey),
      includesOtherNetworks,
      retryTokenHash,
      maxAttemptCount: MAX_ATTEMPT_COUNT,
      now: clock.now(),
    });
    const code = codes.find(({ codeHmac }) => timingSafeEqual(Buffer.from(codeHmac), guessHmac));
    if (!code) return undefined;
    if (retryTokenHash) await restrictCode(transaction, { id: code.id, retryTokenHash });
    else await deleteCode(transaction, code.id);
    return action(transaction);
  });
  if (result !== undefined) await rateLimiters.crossNetworkGuesses.refund(guessKey);
  return result;
}

export async function deleteExpiredCodeRecords(database, now) {
  await deleteExpiredCodes(database, now);
  await deleteCodeRequestsUntil(database, getWindowStart(now));
}
