import { sumIntegers } from '@hanjip/domain/allocation';
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { buildExpense, createLedger } from '../support/ledgerBuilders.js';
import { startProductionServer } from '../support/productionServer.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const FAULT_COUNT = 12;
const WRITES_BETWEEN_FAULTS = 40;
const APPLICATION_NAME = 'production-under-test';

const server = setUpTestServer();

beforeEach(() => server.clock.set(new Date()));

function startInstance(testContext) {
  const databaseUrl = new URL(server.databaseUrl);
  databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
  return startProductionServer(testContext, server, { DATABASE_URL: databaseUrl.href });
}

/** Ends the pool, job queue and LISTEN connections of the instances under test. */
function terminateConnections() {
  return server.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [APPLICATION_NAME],
  );
}

/**
 * Has every member post expenses to both `instances` while `injectFault(faultIndex)` runs
 * repeatedly. Like the app, a member repeats a request until it is acknowledged, and never after.
 */
async function writeDuringFaults({ path, members }, instances, injectFault) {
  const acknowledgedExpenses = [];
  const failures = [];
  let isWriting = true;
  let attemptCount = 0;

  async function attemptWrite(payer, request) {
    const instance = instances[attemptCount++ % instances.length];
    const response = await instance
      .createClient(payer)
      .post(`${path}/expenses`, request)
      .catch(() => ({ status: 'no response' }));
    if (!response.ok) failures.push(response.status);
    return response.ok && response.body;
  }

  async function writeExpenses(payer) {
    while (isWriting) {
      const request = buildExpense(payer, members, { amountMinor: 1000 + attemptCount });
      acknowledgedExpenses.push(await waitUntil(() => attemptWrite(payer, request)));
    }
  }

  async function injectFaults() {
    for (let faultIndex = 0; faultIndex < FAULT_COUNT; faultIndex += 1) {
      const expectedCount = acknowledgedExpenses.length + WRITES_BETWEEN_FAULTS;
      await waitUntil(() => acknowledgedExpenses.length >= expectedCount);
      await injectFault(faultIndex);
    }
  }

  const faults = injectFaults().finally(() => {
    isWriting = false;
  });
  await Promise.all([faults, ...members.map(writeExpenses)]);
  return { acknowledgedExpenses, failures };
}

function calculateNet(expenses, { memberId }) {
  const changes = expenses.map(({ payerMemberId, amountMinor, shares }) => {
    const { shareMinor } = shares.find((share) => share.memberId === memberId);
    return (payerMemberId === memberId ? amountMinor : 0) - shareMinor;
  });
  return sumIntegers(changes);
}

async function assertStoredOnce({ space, members, getNets }, expenses) {
  const { rows } = await server.pool.query(
    `SELECT (SELECT array_agg(id ORDER BY id) FROM expenses WHERE space_id = $1) AS "expenseIds",
       (SELECT count(*) FROM activities WHERE space_id = $1) AS "activityCount",
       (SELECT count(*) FROM notifications WHERE space_id = $1 AND type = 'expense_added')
         AS "notificationCount"`,
    [space.id],
  );
  assert.deepEqual(rows[0], {
    expenseIds: expenses.map(({ id }) => id).sort(),
    activityCount: expenses.length,
    notificationCount: expenses.length * (members.length - 1),
  });
  const nets = await getNets();
  const expectedNets = members.map((member) => calculateNet(expenses, member));
  assert.deepEqual(nets, expectedNets);
  assert.equal(sumIntegers(nets), 0);
}

test('every acknowledged expense is stored once while instances are killed', async (context) => {
  const ledger = await createLedger(server, { memberCount: 6 });
  const instances = [await startInstance(context), await startInstance(context)];

  const result = await writeDuringFaults(ledger, instances, async (faultIndex) => {
    const instanceIndex = faultIndex % instances.length;
    await instances[instanceIndex].kill();
    instances[instanceIndex] = await startInstance(context);
  });

  assert.deepEqual(new Set(result.failures), new Set(['no response']));
  await assertStoredOnce(ledger, result.acknowledgedExpenses);
});

test('every acknowledged expense is stored once while connections are destroyed', async (context) => {
  const ledger = await createLedger(server, { memberCount: 6 });
  const instances = [await startInstance(context), await startInstance(context)];

  const result = await writeDuringFaults(ledger, instances, terminateConnections);

  assert.deepEqual(new Set(result.failures), new Set([503]));
  await assertStoredOnce(ledger, result.acknowledgedExpenses);
});

test('events cross between processes again after all connections are destroyed', async (context) => {
  const { space, path, members } = await createLedger(server, { memberCount: 2 });
  const [writer, reader] = [await startInstance(context), await startInstance(context)];
  const staleSocket = await connectSocket(reader, members[1], space.id);

  await terminateConnections();

  assert.equal(await staleSocket.waitForClose(), 1012);
  const socket = await connectSocket(reader, members[1], space.id);
  await writer.createClient(members[0]).post(`${path}/expenses`, buildExpense(members[0], members));
  assert.equal((await socket.waitForEvent('expense.changed')).spaceId, space.id);
});
