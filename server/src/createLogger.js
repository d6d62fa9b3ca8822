import pino from 'pino';

// The SQLSTATE class "data exception", whose messages quote the offending value.
const DATA_EXCEPTION_CODE = /^22...$/;
const QUOTED_VALUE = /".*"/s;

/** Omits an error's other properties: a PostgreSQL error's `detail` quotes the whole row. */
function serializeError({ name, code, message, stack }) {
  const redactValues = (text) =>
    DATA_EXCEPTION_CODE.test(code) ? text?.replace(QUOTED_VALUE, '[value]') : text;
  return { name, code, message: redactValues(message), stack: redactValues(stack) };
}

/** Creates a JSON logger that writes to `destination`, or to standard output. */
export function createLogger(destination) {
  return pino({ serializers: { err: serializeError } }, destination);
}
