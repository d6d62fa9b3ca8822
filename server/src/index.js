import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { readConfig } from './config.js';
import { createLogger } from './createLogger.js';
import { createMailer } from './createMailer.js';
import { createServer } from './createServer.js';
import { createPool } from './database/createPool.js';
import { assertMigrated } from './database/runMigrations.js';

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
    trustProxy: config.trustProxy,
    limits: { requestsPerMinute: config.requestsPerMinute },
  });
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const port = await attributeErrors('PORT', () => server.listen({ port: config.port }));
  await server.startSchedule();
  logger.info({ port }, 'Server is listening');

  await stopSignal;
  logger.info('Draining requests');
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
