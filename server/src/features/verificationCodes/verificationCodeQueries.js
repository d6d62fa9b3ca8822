import { executeStatement, queryRow, queryRows } from '../../database/queries.js';

/** Serializes the codes, sign-ins and account changes of `email` until the transaction ends. */
export function lockEmail(transaction, email) {
  const sql = 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))';
  return executeStatement(transaction, sql, [email]);
}

/** Lists `{ networkHmac, requestedAt }`, oldest first. */
export function listCodeRequests(database, { emailHmac, requestedAfter }) {
  return queryRows(
    database,
    `SELECT network_hmac, requested_at FROM code_requests
     WHERE email_hmac = $1 AND requested_at > $2 ORDER BY requested_at`,
    [emailHmac, requestedAfter],
  );
}

export function insertCodeRequest(database, { id, emailHmac, networkHmac, now }) {
  return executeStatement(
    database,
    'INSERT INTO code_requests (id, email_hmac, network_hmac, requested_at) VALUES ($1, $2, $3, $4)',
    [id, emailHmac, networkHmac, now],
  );
}

export function deleteCodeRequest(database, id) {
  return executeStatement(database, 'DELETE FROM code_requests WHERE id = $1', [id]);
}

export function deleteCodeRequestsUntil(database, instant) {
  const sql = 'DELETE FROM code_requests WHERE requested_at <= $1';
  return executeStatement(database, sql, [instant]);
}

/** Stores a code in place of the one that the same network requested for the same purpose. */
export function replaceCode(database, code) {
  const { id, email, purpose, profileId, networkHmac, codeHmac, expiresAt } = code;
  return executeStatement(
    database,
    `WITH replaced AS (
       DELETE FROM verification_codes
       WHERE email = $2 AND purpose = $3 AND profile_id IS NOT DISTINCT FROM $4 AND network_hmac = $5
     )
     INSERT INTO verification_codes (id, email, purpose, profile_id, network_hmac, code_hmac, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [id, email, purpose, profileId, networkHmac, codeHmac, expiresAt],
  );
}

/**
 * Counts one attempt against each code that the caller may try, and lists them as `{ id, codeHmac }`.
 * A code that was already accepted may be tried only with the same `retryTokenHash`.
 */
export function consumeAttempts(database, attempt) {
  const { email, purpose, profileId, networkHmac, includesOtherNetworks } = attempt;
  const { retryTokenHash, maxAttemptCount, now } = attempt;
  return queryRows(
    database,
    `UPDATE verification_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND purpose = $2 AND profile_id IS NOT DISTINCT FROM $3
       AND CASE WHEN retry_token_hash IS NULL THEN network_hmac = $4 OR $5 ELSE retry_token_hash = $6 END
       AND attempt_count < $7 AND expires_at > $8
     RETURNING id, code_hmac`,
    [
      email,
      purpose,
      profileId,
      networkHmac,
      includesOtherNetworks,
      retryTokenHash,
      maxAttemptCount,
      now,
    ],
  );
}

/** Restricts an accepted code to `retryTokenHash`, and gives its retries their own attempts. */
export function restrictCode(database, { id, retryTokenHash }) {
  return executeStatement(
    database,
    `UPDATE verification_codes SET retry_token_hash = $2, attempt_count = 0
     WHERE id = $1 AND retry_token_hash IS NULL`,
    [id, retryTokenHash],
  );
}

/** Returns `{ attemptCount }`, or undefined if the code is no longer stored. */
export function deleteCode(database, id) {
  const sql = 'DELETE FROM verification_codes WHERE id = $1 RETURNING attempt_count';
  return queryRow(database, sql, [id]);
}

/**
 * Deletes the codes that were sent to `email`, and those that the profile sent to other addresses.
 * It skips a code that is being redeemed, whose transaction may be waiting for the caller's profile.
 */
export function deleteAccountCodes(database, { email, profileId }) {
  return executeStatement(
    database,
    `DELETE FROM verification_codes WHERE id IN (
       SELECT id FROM verification_codes WHERE email = $1 OR profile_id = $2 FOR UPDATE SKIP LOCKED
     )`,
    [email, profileId],
  );
}

export function deleteExpiredCodes(database, now) {
  return executeStatement(database, 'DELETE FROM verification_codes WHERE expires_at <= $1', [now]);
}
