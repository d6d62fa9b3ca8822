import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { addPeriods, getLocalDate, getPeriod } from '@hanjip/domain/dates';
import { DUE_JOBS_QUEUE } from '../../src/jobs/jobQueue.js';
import { assertStatus } from '../support/assertions.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { buildExpense, createLedger } from '../support/ledgerBuilders.js';
import { registerDevice } from '../support/notificationBuilders.js';
import { startProductionServer } from '../support/productionServer.js';
import {
  createRentedProperty,
  listDueDates,
  listRentNotificationTypes,
} from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const HANGING_DELAY_MS = 3_600_000;
// Several polling intervals, so that the other instance polls while a send is in progress.
const SLOW_DELAY_MS = 2000;
const CRON_TIMEOUT_MS = 120_000;

// Without a sender this instance consumes no push, which leaves them to the child processes.
const server = setUpTestServer({ pushSender: undefined });

beforeEach(() => server.clock.set(new Date()));

function startInstance(testContext, sendDelayMs) {
  return startProductionServer(testContext, server, {
    PUSH_SENDER_MODULE: fileURLToPath(new URL('printingPushSender.js', import.meta.url)),
    SEND_DELAY_MS: String(sendDelayMs),
  });
}

function listPushedTypes({ script }, deviceToken) {
  const matches = script.output.matchAll(new RegExp(`^push ${deviceToken} (\\w+)$`, 'gm'));
  return [...matches].map(([, type]) => type);
}

function waitForEmptyQueue(queueName) {
  const countJobs = () => server.context.jobQueue.getQueueSize(queueName, { before: 'completed' });
  return waitUntil(async () => (await countJobs()) === 0);
}

/** Reminders go out from 09:00 local time. */
function findDaytimeZone() {
  return ['Asia/Seoul', 'Europe/London', 'America/Los_Angeles'].find((timeZone) => {
    const hour = Number(new Date().toLocaleTimeString('en-GB', { timeZone, hour: 'numeric' }));
    return hour >= 9 && hour <= 22;
  });
}

/** Starts an instance, and resolves once its sender hangs in the push of a new expense. */
async function startHangingPush(testContext) {
  const { path, members } = await createLedger(server, { memberCount: 2 });
  const deviceToken = await registerDevice(members[1]);
  const instance = await startInstance(testContext, HANGING_DELAY_MS);
  const postExpense = () =>
    instance.createClient(members[0]).post(`${path}/expenses`, buildExpense(members[0], members));
  assertStatus(await postExpense(), 201);
  await waitUntil(() => listPushedTypes(instance, deviceToken).length > 0);
  return { instance, deviceToken, postExpense };
}

test('the schedule of two processes charges, reminds and pushes once', async (context) => {
  const instances = [
    await startInstance(context, SLOW_DELAY_MS),
    await startInstance(context, SLOW_DELAY_MS),
  ];
  await waitForEmptyQueue(DUE_JOBS_QUEUE);
  const timeZone = findDaytimeZone();
  const period = getPeriod(getLocalDate(new Date(), timeZone));
  const lastPeriod = addPeriods(period, -1);
  const property = await createRentedProperty(server, { date: `${lastPeriod}-10`, timeZone });
  const deviceToken = await registerDevice(property.tenant);
  const listPushes = () => instances.flatMap((instance) => listPushedTypes(instance, deviceToken));

  await server.context.jobQueue.schedule(DUE_JOBS_QUEUE, '* * * * *');
  await waitUntil(() => listPushes().includes('rent_overdue'), CRON_TIMEOUT_MS);
  await waitForEmptyQueue('push');

  const expectedDueDates = [`${lastPeriod}-25`, `${period}-25`];
  assert.deepEqual(await listDueDates(property, property.tenant), expectedDueDates);
  const notifiedTypes = await listRentNotificationTypes(server, property.tenant);
  assert.deepEqual(listPushes().sort(), notifiedTypes.sort());
});

test('another instance sends the push that a killed one had started', async (context) => {
  const { instance, deviceToken } = await startHangingPush(context);

  await instance.kill();
  const successor = await startInstance(context, 0);
  // Stands in for the minutes after which pg-boss's maintenance finds the job expired.
  await server.pool.query("UPDATE pgboss.job SET expire_in = '0', retry_delay = 0");
  await server.context.jobQueue.maintain();

  await waitForEmptyQueue('push');
  assert.deepEqual(listPushedTypes(successor, deviceToken), ['expense_added']);
});

test('a hanging push sender blocks neither writes nor SIGTERM', async (context) => {
  const { instance, postExpense } = await startHangingPush(context);

  assertStatus(await postExpense(), 201);
  instance.script.child.kill('SIGTERM');

  assert.equal(await instance.script.exitCode, 0);
});

test('SIGTERM ends a process whose database connections stall', async (context) => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  context.after(proxy.close);
  const variables = { DATABASE_URL: proxy.databaseUrl };
  const { script } = await startProductionServer(context, server, variables);
  proxy.stallConnections();

  script.child.kill('SIGTERM');

  assert.equal(await script.exitCode, 1);
  assert.match(script.output, /Shutdown did not finish/);
});
