import { lockSpace } from '../../src/database/spaceLocks.js';
import { waitUntil } from './waitUntil.js';

/** Runs `acquireLock(transaction)` and returns the function that releases the lock. */
export async function holdLock({ pool }, acquireLock) {
  const transaction = await pool.connect();
  await transaction.query('BEGIN');
  await acquireLock(transaction);
  return async () => {
    await transaction.query('COMMIT');
    transaction.release();
  };
}

export function holdSpaceLock(server, spaceId) {
  return holdLock(server, (transaction) => lockSpace(transaction, spaceId));
}

/** Counts the transactions that wait in the server's memory behind another one of their space. */
export function countQueuedTransactions({ pool }) {
  return [...pool.spaceLocks.queuesBySpaceId.values()].reduce((sum, { size }) => sum + size, 0);
}

/** Resolves once `waiterCount` transactions wait for a lock, in PostgreSQL or in `server`'s memory. */
export function waitForLockWaiters(server, waiterCount) {
  return waitUntil(async () => {
    const { rowCount } = await server.pool.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount + countQueuedTransactions(server) === waiterCount;
  });
}

/**
 * Starts each of `actions` while the space's row is locked, and releases the lock once all wait for
 * it. Each has then passed every check that precedes the lock, and they get it in the given order.
 * Resolves with their results.
 */
export async function raceForSpaceLock(server, spaceId, actions) {
  const releaseLock = await holdSpaceLock(server, spaceId);
  const results = [];
  try {
    for (const action of actions) {
      // A supertest request is sent only when its then() is called.
      results.push(Promise.resolve(action()));
      await waitForLockWaiters(server, results.length);
    }
  } finally {
    await releaseLock();
  }
  return Promise.all(results);
}
