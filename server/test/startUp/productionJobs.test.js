import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createResource } from '../support/apiClient.js';
import { createProperty } from '../support/builders.js';
import { registerDevice } from '../support/notificationBuilders.js';
import { startProductionServer } from '../support/productionServer.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const PUSH_SENDER_MODULE = fileURLToPath(new URL('scriptedPushSender.js', import.meta.url));
// The production entry waits 15 s between attempts and checks its schedule every 30 s.
const TIMEOUT_MS = 150_000;

let server;

before(async () => {
  // Without a push sender this server takes no push job from the production instance.
  server = await startTestServer({ pushSender: undefined, clock: { now: () => new Date() } });
});

after(() => server?.stop());

async function countRows(source) {
  return (await server.pool.query(`SELECT FROM ${source}`)).rowCount;
}

// The subtests run concurrently, because each mostly waits for a timer of the server.
test('the production entry', { concurrency: true }, async (context) => {
  const instance = await startProductionServer(context, server, { PUSH_SENDER_MODULE });

  /** Posts an announcement to one device, whose token selects `outcome` in the push sender. */
  async function pushAnnouncement(outcome) {
    const { path, landlord, tenants } = await createProperty(server);
    const deviceToken = await registerDevice(tenants[0], `${outcome}-${randomUUID()}`);
    await createResource(instance.createClient(landlord), `${path}/announcements`, {
      body: 'Water is off on Friday',
    });
    const listAttempts = () =>
      [...instance.script.output.matchAll(/^push (.*)\n/gm)]
        .map(([, attempt]) => JSON.parse(attempt))
        .filter((attempt) => attempt.deviceToken === deviceToken);
    const waitForJob = (state) =>
      waitUntil(
        () =>
          countRows(
            `pgboss.job WHERE data ->> 'deviceToken' = '${deviceToken}' AND state = '${state}'`,
          ),
        TIMEOUT_MS,
      );
    const waitForAttempts = (count) => waitUntil(() => listAttempts().length >= count, TIMEOUT_MS);
    return { deviceToken, listAttempts, waitForAttempts, waitForJob };
  }

  await Promise.all([
    context.test("passes a push's text and platform to the sender module", async () => {
      const { listAttempts, waitForAttempts } = await pushAnnouncement('working');

      await waitForAttempts(1);

      const [{ payload, options }] = listAttempts();
      assert.deepEqual(Object.keys(payload), ['type', 'title', 'body']);
      assert.match(payload.body, /Water is off on Friday/);
      assert.deepEqual(options, { platform: 'android' });
    }),

    context.test('gives up on a failing push after three attempts', async () => {
      const { listAttempts, waitForJob } = await pushAnnouncement('failing');

      await waitForJob('failed');

      assert.equal(listAttempts().length, 3);
    }),

    context.test('retries a push on which the sender hangs', async () => {
      const { listAttempts, waitForAttempts } = await pushAnnouncement('hanging');

      await waitForAttempts(2);

      assert.deepEqual(listAttempts()[1], listAttempts()[0]);
    }),

    context.test('deletes an unregistered token without a retry', async () => {
      const { deviceToken, listAttempts, waitForJob } = await pushAnnouncement('unregistered');

      await waitForJob('completed');

      assert.equal(await countRows(`device_tokens WHERE token = '${deviceToken}'`), 0);
      assert.equal(listAttempts().length, 1);
    }),

    context.test('runs the due jobs again when their schedule fires', async () => {
      const countRuns = () =>
        countRows("pgboss.job WHERE name = 'due-jobs' AND state = 'completed'");
      await waitUntil(countRuns, TIMEOUT_MS);

      // Shortens the registered schedule from 15 minutes to one, and lets the next check run.
      const { rowCount } = await server.pool.query("UPDATE pgboss.schedule SET cron = '* * * * *'");
      await server.pool.query('UPDATE pgboss.version SET cron_on = NULL');

      assert.equal(rowCount, 1);
      await waitUntil(async () => (await countRuns()) >= 2, TIMEOUT_MS);
    }),
  ]);
});
