import { mkdir } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { readConfig } from './config.js';
import { createLogger } from './createLogger.js';
import { createServer } from './createServer.js';
import { createPool } from './database/createPool.js';
import { assertMigrated } from './database/runMigrations.js';
import { createMailer } from './emails/createMailer.js';

// Above the 15 s that requests, and then jobs, get to finish.
const SHUTDOWN_TIMEOUT_MS = 35_000;

const logger = createLogger();

/** Runs `action`, and names the variable that it depends on in any error. */
async function attributeErrors(variableName, action) {
  try {
    return await action();
  } catch (error) {
    const reason = error.message || error.code;
    throw new Error(`${variableName} is not usable: ${reason}`, { cause: error });
  }
}

async function loadPushSender(modulePath) {
  if (!modulePath) {
    logger.warn('PUSH_SENDER_MODULE is not set: notifications reach the inbox only');
    return undefined;
  }
  const { default: pushSender } = await import(pathToFileURL(modulePath).href);
  if (typeof pushSender?.send !== 'function') {
    throw new Error('its default export has no send function');
  }
  return pushSender;
}

/** The listeners stay: a wrapper such as npm repeats the signal, which would end the drain. */
function waitForStopSignal() {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** Closing a connection to an unreachable database never finishes. */
function exitAfterShutdownTimeout() {
  setTimeout(() => {
    process.stderr.write(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms\n`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
}

async function runServer() {
  const config = readConfig(process.env);
  const pool = createPool(config.databaseUrl, logger);
  const pushSender = await attributeErrors('PUSH_SENDER_MODULE', () =>
    loadPushSender(config.pushSenderModule),
  );
  await attributeErrors('UPLOAD_DIRECTORY', () =>
    mkdir(config.uploadDirectory, { recursive: true }),
  );
  await attributeErrors('DATABASE_URL', () => assertMigrated(pool));

  const server = await createServer({
    pool,
    clock: { now: () => new Date() },
    mailer: createMailer(config),
    pushSender,
    logger,
    authSecret: config.authSecret,
    uploadDirectory: config.uploadDirectory,
    operator: config.operator,
    minAppVersion: config.minAppVersion,
    appLinks: config.appLinks,
    trustProxy: config.trustProxy,
    limits: { requestsPerMinute: config.requestsPerMinute },
  });
  const stopSignal = waitForStopSignal();
  const port = await attributeErrors('PORT', () => server.attach(server.app.listen(config.port)));
  await server.startSchedule();
  logger.info({ port }, 'Server is listening');

  await stopSignal;
  logger.info('Draining requests');
  exitAfterShutdownTimeout();
  await server.close();
  await pool.end();
}

// pg-boss does not await the query that completes a job, so a lost connection rejects unhandled.
process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));

try {
  await runServer();
  // A push sender may hold connections that would keep the process alive.
  process.exit(0);
} catch (error) {
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
