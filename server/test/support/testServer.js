import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, beforeEach } from 'node:test';
import { createFakeClock } from '../../../dev/fakes/createFakeClock.js';
import { createFakeMailer } from '../../../dev/fakes/createFakeMailer.js';
import { createFakePushSender } from '../../../dev/fakes/createFakePushSender.js';
import { createLogger } from '../../src/createLogger.js';
import { createServer } from '../../src/createServer.js';
import { createPool } from '../../src/database/createPool.js';
import { createApiClient } from './apiClient.js';
import { createTestDatabase } from './testDatabase.js';

/** Noon on 10 March 2027 in Seoul. */
const TEST_START_INSTANT = '2027-03-10T03:00:00.000Z';

const HOST = '127.0.0.1';
// All users of a test file share one IP address.
const TEST_LIMITS = {
  signInCodesPerIpPerHour: 1_000_000,
  failedInvitesPerIpPerHour: 1_000_000,
  requestsPerMinute: 1_000_000,
};

/** `databaseTimeoutMs` goes to createPool(), and the other options go to createServer(). */
async function startServerInstance({ databaseUrl, databaseTimeoutMs, limits, ...options }) {
  const pool = createPool(databaseUrl, options.logger, databaseTimeoutMs);
  const instance = await createServer({ ...options, pool, limits: { ...TEST_LIMITS, ...limits } });
  const port = await instance.attach(instance.app.listen(0, HOST));
  const url = `http://${HOST}:${port}`;
  let closing;
  return {
    ...options,
    url,
    pool,
    databaseUrl,
    app: instance.app,
    context: instance.context,
    runDueJobs: instance.runDueJobs,
    startSchedule: instance.startSchedule,
    anonymous: createApiClient(url),
    close: () => (closing ??= instance.close().then(() => pool.end())),
  };
}

/** Starts a server with fakes on a database of its own. `stop()` removes both. */
export async function startTestServer(options = {}) {
  const database = await createTestDatabase();
  const uploadDirectory = await mkdtemp(join(tmpdir(), 'hanjip-uploads-'));
  const logLines = [];
  const sharedOptions = {
    databaseUrl: database.databaseUrl,
    clock: createFakeClock(TEST_START_INSTANT),
    mailer: createFakeMailer(),
    pushSender: createFakePushSender(),
    logger: createLogger({ write: (line) => logLines.push(line) }),
    authSecret: 'test-secret-with-at-least-32-characters',
    operator: { name: 'Example Homes', email: 'operator@example.com' },
    uploadDirectory,
    ...options,
  };
  const instances = [];

  /** Starts another instance on the same database and fakes. */
  async function startInstance(overrides) {
    const instance = await startServerInstance({ ...sharedOptions, ...overrides });
    instances.push(instance);
    return instance;
  }

  async function stop() {
    await Promise.all(instances.map((instance) => instance.close()));
    await database.drop();
    await rm(uploadDirectory, { recursive: true, force: true });
  }

  return { ...(await startInstance()), logLines, startInstance, stop };
}

/** Runs a test server for the calling file, and resets its clock before each test. */
export function setUpTestServer(options) {
  const server = {};
  before(async () => Object.assign(server, await startTestServer(options)));
  beforeEach(() => server.clock.set(TEST_START_INSTANT));
  after(() => server.stop?.());
  return server;
}
