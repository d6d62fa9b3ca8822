import { createLogger } from '@hanjip/server/createLogger';
import { createServer } from '@hanjip/server/createServer';
import { createPool } from '@hanjip/server/database/createPool';
import { runMigrations } from '@hanjip/server/database/runMigrations';
import { API_MARKER_HEADER } from '@hanjip/domain/apiHeaders';
import cors from 'cors';
import express from 'express';

const AUTH_SECRET = 'hanjip-development-secret-not-for-production';
const OPERATOR = { name: 'Hanjip Demo', email: 'support@hanjip.test' };
// A developer signs in to the same test logins far more often than the production limits allow.
const LIMITS = { signInCodesPerEmailPerHour: 1000, signInCodesPerIpPerHour: 1000 };

/**
 * Migrates the database and starts the real server with CORS allowed for the browser preview.
 *
 * @param dependencies `clock`, `mailer`, `pushSender` and `uploadDirectory` of createServer.
 */
export async function startApiServer({
  databaseUrl,
  port = 0,
  host = '127.0.0.1',
  ...dependencies
}) {
  const logger = createLogger().child({}, { level: 'warn' });
  await runMigrations(databaseUrl);
  const pool = createPool(databaseUrl, logger);
  const server = await createServer({
    pool,
    logger,
    authSecret: AUTH_SECRET,
    operator: OPERATOR,
    limits: LIMITS,
    ...dependencies,
  });
  const corsApp = express()
    .use(cors({ exposedHeaders: [API_MARKER_HEADER] }))
    .use(server.app);
  const boundPort = await server.attach(corsApp.listen(port, host));

  return {
    url: `http://127.0.0.1:${boundPort}`,
    runDueJobs: server.runDueJobs,
    startSchedule: server.startSchedule,
    async close() {
      await server.close();
      await pool.end();
    },
  };
}
