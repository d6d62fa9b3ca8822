import PQueue from 'p-queue';
import { ApiError } from '../http/ApiError.js';
import { runQueued } from '../runQueued.js';
import { executeStatement } from './queries.js';
import { withTransaction } from './withTransaction.js';

// A transaction that waits for a lock in PostgreSQL holds a pool connection. So the transactions of
// one space queue in memory, and only the first has a connection. If another instance or a due job
// holds the lock, it waits on one of a few connections, which all such spaces use in turns.

const MAX_WAITING_CONNECTION_COUNT = 3;
const SET_LOCK_TIMEOUT = "SET LOCAL lock_timeout = '250ms'";
const LOCK_NOT_AVAILABLE = '55P03';

// NO KEY still lets others insert rows that refer to the space.
const LOCK_SPACE = 'SELECT FROM spaces WHERE id = $1 FOR NO KEY UPDATE';

/** Returns the state of one pool. `timeoutMs` bounds a transaction's whole wait for its lock. */
export function createSpaceLocks(timeoutMs) {
  return {
    timeoutMs,
    queuesBySpaceId: new Map(),
    waitingConnections: new PQueue({ concurrency: MAX_WAITING_CONNECTION_COUNT }),
  };
}

function getSpaceQueue({ queuesBySpaceId }, spaceId) {
  if (!queuesBySpaceId.has(spaceId)) {
    const queue = new PQueue({ concurrency: 1 });
    queue.on('idle', () => queuesBySpaceId.delete(spaceId));
    queuesBySpaceId.set(spaceId, queue);
  }
  return queuesBySpaceId.get(spaceId);
}

function createTimeoutError() {
  return new ApiError('service_unavailable');
}

/** Calls `runAttempt(attemptIndex)` again whenever it fails to get a lock, until `deadlineMs`. */
async function retryUntilLocked(deadlineMs, runAttempt) {
  for (let attemptIndex = 0; ; attemptIndex += 1) {
    try {
      return await runAttempt(attemptIndex);
    } catch (error) {
      if (error.code !== LOCK_NOT_AVAILABLE) throw error;
      if (performance.now() >= deadlineMs) throw createTimeoutError();
    }
  }
}

export function lockSpace(transaction, spaceId) {
  return executeStatement(transaction, LOCK_SPACE, [spaceId]);
}

function runIfUnlocked(pool, spaceId, action) {
  return withTransaction(pool, async (transaction) => {
    await executeStatement(transaction, `${LOCK_SPACE} NOWAIT`, [spaceId]);
    return action(transaction);
  });
}

function runAfterShortWait(pool, spaceId, action) {
  const { waitingConnections, timeoutMs } = pool.spaceLocks;
  return runQueued(waitingConnections, { timeoutMs, createTimeoutError }, () =>
    withTransaction(pool, async (transaction) => {
      await transaction.query(SET_LOCK_TIMEOUT);
      await lockSpace(transaction, spaceId);
      await transaction.query('SET LOCAL lock_timeout TO DEFAULT');
      return action(transaction);
    }),
  );
}

/** Runs `action(transaction)` once, holding the space's row lock, and returns its result. */
export function withSpaceTransaction(pool, spaceId, action) {
  const { timeoutMs } = pool.spaceLocks;
  const deadlineMs = performance.now() + timeoutMs;
  const queue = getSpaceQueue(pool.spaceLocks, spaceId);
  return runQueued(queue, { timeoutMs, createTimeoutError }, () =>
    retryUntilLocked(deadlineMs, (attemptIndex) =>
      attemptIndex === 0
        ? runIfUnlocked(pool, spaceId, action)
        : runAfterShortWait(pool, spaceId, action),
    ),
  );
}

/**
 * Runs `action(transaction)`, which locks all of `spaceIds` itself, once each of them has been free.
 * If it still meets a long lock, it rolls back and starts again, so that it does not block the other
 * spaces while it waits. So `action` must change nothing outside the transaction.
 */
export function withMultiSpaceTransaction(pool, spaceIds, action) {
  return retryUntilLocked(performance.now() + pool.spaceLocks.timeoutMs, async () => {
    for (const spaceId of spaceIds) await withSpaceTransaction(pool, spaceId, () => {});
    return withTransaction(pool, async (transaction) => {
      await transaction.query(SET_LOCK_TIMEOUT);
      return action(transaction);
    });
  });
}
