import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withTransaction } from '../../src/database/withTransaction.js';
import { enqueueJobs } from '../../src/jobs/jobQueue.js';
import { generateEmail } from '../support/builders.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = setUpTestServer();

async function storeExpiredCode() {
  await server.anonymous.post('/auth/codes', { email: generateEmail() });
  server.clock.advance({ hours: 1 });
}

async function countSignInCodes() {
  return (await server.pool.query('SELECT FROM verification_codes')).rowCount;
}

test('enqueues a job only if its transaction commits', async () => {
  const { context, pool } = server;
  await context.jobQueue.createQueue('example');
  const enqueueJob = (transaction) => enqueueJobs(transaction, context, [{ name: 'example' }]);

  await withTransaction(pool, enqueueJob);
  const failedWrite = withTransaction(pool, async (transaction) => {
    await enqueueJob(transaction);
    throw new Error('Write failed');
  });

  await assert.rejects(failedWrite, /Write failed/);
  assert.equal(await context.jobQueue.getQueueSize('example'), 1);
});

test('runs later jobs when an earlier one fails', async (context) => {
  await storeExpiredCode();
  await server.pool.query('ALTER TABLE tenancies RENAME TO missing_tenancies');
  context.after(() => server.pool.query('ALTER TABLE missing_tenancies RENAME TO tenancies'));

  await assert.rejects(server.runDueJobs(), /tenancies/);

  assert.equal(await countSignInCodes(), 0);
});

test('runs the due jobs when the schedule starts', async () => {
  await storeExpiredCode();
  assert.equal(await countSignInCodes(), 1);

  await server.startSchedule();

  await waitUntil(async () => (await countSignInCodes()) === 0);
});
