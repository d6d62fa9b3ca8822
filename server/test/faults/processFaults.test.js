import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addPeriods, getLocalDate, getPeriod } from '@hanjip/domain/dates';
import { SPACE_BATCH_SIZE } from '../../src/jobs/spaceBatches.js';
import { assertStatus } from '../support/assertions.js';
import { buildExpense, createLedger } from '../support/ledgerBuilders.js';
import { holdLock, holdSpaceLock, waitForLockWaiters } from '../support/locks.js';
import { startProductionServer } from '../support/productionServer.js';
import { copyProperty, createRentedProperty } from '../support/rentBuilders.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = setUpTestServer();

beforeEach(() => server.clock.set(new Date()));

/** Posts an expense that blocks on a lock, runs `interrupt`, and resolves with the response. */
async function interruptExpense({ instance, ledger, request, releaseLock }, interrupt) {
  const client = instance.createClient(ledger.members[0]);
  const [response] = await Promise.all([
    client.post(`${ledger.path}/expenses`, request),
    waitForLockWaiters(server, 1).then(interrupt).finally(releaseLock),
  ]);
  return response;
}

async function countCharges(period) {
  const sql = 'SELECT FROM rent_charges WHERE period = $1';
  return (await server.pool.query(sql, [period])).rowCount;
}

test('a kill in the middle of a write stores none of it', async (context) => {
  const ledger = await createLedger(server, { memberCount: 2 });
  const request = buildExpense(ledger.members[0], ledger.members);
  const instance = await startProductionServer(context, server);
  // The activity is written after the expense and its shares.
  const releaseLock = await holdLock(server, (transaction) =>
    transaction.query('LOCK TABLE activities IN SHARE MODE'),
  );

  await assert.rejects(interruptExpense({ instance, ledger, request, releaseLock }, instance.kill));

  assertStatus(await ledger.members[0].post(`${ledger.path}/expenses`, request), 201);
  assert.deepEqual(await ledger.getNets(), [4500, -4500]);
});

test('SIGTERM drains a request in progress, also when it is repeated', async (context) => {
  const ledger = await createLedger(server, { memberCount: 2 });
  const request = buildExpense(ledger.members[0], ledger.members);
  const instance = await startProductionServer(context, server);
  const socket = await connectSocket(instance, ledger.members[0]);
  const releaseLock = await holdSpaceLock(server, ledger.space.id);

  const response = await interruptExpense({ instance, ledger, request, releaseLock }, async () => {
    instance.script.child.kill('SIGTERM');
    assert.equal(await socket.waitForClose(), 1001);
    instance.script.child.kill('SIGTERM');
  });

  assertStatus(response, 201);
  assert.equal(await instance.script.exitCode, 0);
});

test('a restart completes the rent job that a kill interrupted', async (context) => {
  const period = getPeriod(getLocalDate(new Date(), 'Asia/Seoul'));
  const property = await createRentedProperty(server, { date: `${addPeriods(period, -1)}-10` });
  await copyProperty(server, property, SPACE_BATCH_SIZE);
  // The last space is alone in the second batch, which then blocks while it charges.
  const releaseLock = await holdLock(server, (transaction) =>
    transaction.query('SELECT FROM tenancies ORDER BY space_id DESC LIMIT 1 FOR UPDATE'),
  );
  const instance = await startProductionServer(context, server);
  await waitForLockWaiters(server, 1).then(instance.kill).finally(releaseLock);
  assert.equal(await countCharges(period), SPACE_BATCH_SIZE);

  await startProductionServer(context, server);

  await waitUntil(async () => (await countCharges(period)) > SPACE_BATCH_SIZE);
  assert.equal(await countCharges(period), SPACE_BATCH_SIZE + 1);
});
