import { withTransaction } from '../../database/withTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import { publishSessionEnds } from '../../realtime/events.js';
import { findProfile } from '../profile/profileQueries.js';
import { deleteAccountCodes } from '../verificationCodes/verificationCodeQueries.js';
import {
  CODE_PURPOSES,
  deleteExpiredCodeRecords,
  redeemVerificationCode,
} from '../verificationCodes/verificationCodeService.js';
import {
  deleteAccountSessions,
  deleteRetriedSession,
  deleteSession,
  deleteUnusedSessions,
  findAccount,
  insertSession,
  listSessions,
  updateSessionLastUse,
} from './authQueries.js';
import { generateToken, hashToken } from './credentials.js';

const MINUTE_MS = 60_000;
const SESSION_IDLE_TIMEOUT_MS = 90 * 24 * 60 * MINUTE_MS;
// Recording every use would turn each read into a write.
const LAST_USE_RESOLUTION_MS = 60 * MINUTE_MS;

function getSessionCutoff(now) {
  return new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS);
}

async function createSession(transaction, { email, retryToken, device, now }) {
  const retryTokenHash = retryToken && hashToken(retryToken);
  // The phone never received the token of an earlier attempt, which would be listed as a second phone.
  if (retryTokenHash) {
    const tokenHashes = await deleteRetriedSession(transaction, { email, retryTokenHash });
    await publishSessionEnds(transaction, tokenHashes);
  }
  const token = generateToken();
  const tokenHash = hashToken(token);
  await insertSession(transaction, { tokenHash, retryTokenHash, email, device, now });
  return { token, profile: (await findProfile(transaction, email)) ?? null };
}

/** Exchanges a code for `{ token, profile }`: once, or again for the same `retryToken`. */
export async function signIn(context, request) {
  const attempt = { ...request, purpose: CODE_PURPOSES.signIn };
  const session = await redeemVerificationCode(context, attempt, (transaction) =>
    createSession(transaction, { ...request, now: context.clock.now() }),
  );
  if (!session) throw new ApiError('invalid_verification_code');
  return session;
}

/** Returns the result of findAccount for a valid token, or undefined, and records the use. */
export async function authenticateToken({ pool, clock }, token, spaceId) {
  const now = clock.now();
  const account = await findAccount(pool, {
    tokenHash: hashToken(token),
    usedAfter: getSessionCutoff(now),
    spaceId,
  });
  if (account && now - account.session.lastUsedAt >= LAST_USE_RESOLUTION_MS) {
    await updateSessionLastUse(pool, account.session.id, now);
  }
  return account;
}

export function listAccountSessions({ pool, clock }, currentSession) {
  return listSessions(pool, {
    email: currentSession.email,
    currentSessionId: currentSession.id,
    usedAfter: getSessionCutoff(clock.now()),
  });
}

/** Ends the session if it belongs to `email`: closes its sockets and deletes its device token. */
export function signOut({ pool }, { email, sessionId }) {
  return withTransaction(pool, async (transaction) => {
    await publishSessionEnds(transaction, await deleteSession(transaction, { email, sessionId }));
  });
}

/** Signs `email` out on every device, and voids the pending codes of it and of `profileId`. */
export async function endAccountSessions(transaction, { email, profileId }) {
  await deleteAccountCodes(transaction, { email, profileId });
  await publishSessionEnds(transaction, await deleteAccountSessions(transaction, email));
}

export function deleteExpiredCredentials({ pool, clock }) {
  const now = clock.now();
  return withTransaction(pool, async (transaction) => {
    await deleteExpiredCodeRecords(transaction, now);
    const tokenHashes = await deleteUnusedSessions(transaction, getSessionCutoff(now));
    await publishSessionEnds(transaction, tokenHashes);
  });
}
