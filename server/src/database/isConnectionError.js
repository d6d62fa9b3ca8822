const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
// Connection exceptions, operator intervention (with statement_timeout), too_many_connections and
// idle_in_transaction_session_timeout.
const SQLSTATE_PATTERN = /^(08...|57...|53300|25P03)$/;
// pg raises these without a code.
const MESSAGE_PATTERN =
  /Connection terminated|is not queryable|when trying to connect|Query read timeout/;

/** Returns whether `error` means that the database is unreachable or timed out, so that a retry may succeed. */
export function isConnectionError(error) {
  return (
    NETWORK_ERROR_CODES.includes(error.code) ||
    SQLSTATE_PATTERN.test(error.code) ||
    MESSAGE_PATTERN.test(error.message)
  );
}
