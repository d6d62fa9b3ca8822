import pino from 'pino';

/** Omits an error's other properties: a PostgreSQL error's `detail` quotes the whole row. */
function serializeError({ name, code, message, stack }) {
  return { name, code, message, stack };
}

/** Creates a JSON logger that writes to `destination`, or to standard output. */
export function createLogger(destination) {
  return pino({ serializers: { err: serializeError } }, destination);
}
