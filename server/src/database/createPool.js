import pg from 'pg';

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

const typeParsers = new pg.TypeOverrides();
// A calendar date stays a 'YYYY-MM-DD' string; as a Date it would shift with the time zone.
typeParsers.setTypeParser(pg.types.builtins.DATE, String);
// Amounts are far below Number.MAX_SAFE_INTEGER. SUM(bigint) is numeric: cast it to bigint.
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types: typeParsers,
  });
  // An 'error' event without a listener ends the process. The pool listens to idle clients only;
  // a checked-out client reports the same error through its pending or next query.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection lost'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}
