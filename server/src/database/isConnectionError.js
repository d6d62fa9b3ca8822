const NETWORK_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'ENOTFOUND'];
// Connection exceptions, operator intervention and too_many_connections.
const SQLSTATE_PATTERN = /^(08...|57P0.|53300)$/;
// pg raises these without a code.
const MESSAGE_PATTERN = /Connection terminated|is not queryable|when trying to connect/;

/** Returns whether `error` means that the database is unreachable, so that a retry may succeed. */
export function isConnectionError(error) {
  return (
    NETWORK_ERROR_CODES.includes(error.code) ||
    SQLSTATE_PATTERN.test(error.code) ||
    MESSAGE_PATTERN.test(error.message)
  );
}
