import pg from 'pg';
import { createSpaceLocks } from './spaceLocks.js';

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
const DEFAULT_TIMEOUT_MS = 30_000;
// Lets PostgreSQL cancel a slow statement before the client abandons it.
const READ_TIMEOUT_MARGIN_MS = 500;

const typeParsers = new pg.TypeOverrides();
// A calendar date stays a 'YYYY-MM-DD' string; as a Date it would shift with the time zone.
typeParsers.setTypeParser(pg.types.builtins.DATE, String);
// Amounts are far below Number.MAX_SAFE_INTEGER. SUM(bigint) is numeric: cast it to bigint.
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);

/**
 * `pool.connectionOptions` holds the address and the timeouts, for connections outside the pool.
 *
 * @param timeoutMs Bounds a statement, a pause inside a transaction, and the wait for a reply or
 *   for a space's lock.
 */
export function createPool(databaseUrl, logger, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const connectionOptions = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: timeoutMs,
    // Releases the locks of an instance that became unreachable in the middle of a transaction.
    idle_in_transaction_session_timeout: timeoutMs,
    // A database that became unreachable sends neither a reply nor an error.
    query_timeout: timeoutMs + READ_TIMEOUT_MARGIN_MS,
  };
  const pool = new pg.Pool({
    ...connectionOptions,
    max: MAX_CONNECTION_COUNT,
    types: typeParsers,
    // Statements that a transaction starts together share one round trip, and run in their order.
    pipeline: true,
  });
  // An 'error' event without a listener ends the process. The pool listens to idle clients only;
  // a checked-out client reports the same error through its pending or next query.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection lost'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return Object.assign(pool, { connectionOptions, spaceLocks: createSpaceLocks(timeoutMs) });
}
