import { test } from 'node:test';
import { assertStatus } from '../support/assertions.js';
import { createImporter } from '../support/importBuilders.js';
import { buildExpense } from '../support/ledgerBuilders.js';
import { startProductionServer } from '../support/productionServer.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { buildLargeCsv, createRemoteGroup } from './largeLedgers.js';
import { assertOtherUserUnaffected } from './otherUserLatency.js';

const CSV = buildLargeCsv({ rowCount: 20_000, personCount: 6, sharerCount: 5 });
const WAITING_WRITE_COUNT = 10;
const LOCK_TIMEOUT_MS = 60_000;

const server = setUpTestServer();

function postExpense({ manager, path }) {
  return manager.post(`${path}/expenses`, buildExpense(manager, [manager]));
}

function waitUntilLocked({ space }) {
  const sql = 'SELECT FROM spaces WHERE id = $1 FOR NO KEY UPDATE SKIP LOCKED';
  const isLocked = async () => (await server.pool.query(sql, [space.id])).rowCount === 0;
  return waitUntil(isLocked, LOCK_TIMEOUT_MS);
}

/** Runs `holdLock()` and, once that holds the lock of `busyGroup`, sends writes that wait for it. */
async function queueWrites(busyGroup, holdLock) {
  async function sendWrites() {
    await waitUntilLocked(busyGroup);
    return Promise.all(Array.from({ length: WAITING_WRITE_COUNT }, () => postExpense(busyGroup)));
  }
  const [, responses] = await Promise.all([holdLock(), sendWrites()]);
  for (const response of responses) assertStatus(response, 201);
}

function assertOnlySpaceWaits(context, { busyGroup, otherGroup }, holdLock) {
  const getBalances = () => otherGroup.manager.get(`${otherGroup.path}/balances`);
  return assertOtherUserUnaffected(context, getBalances, () => queueWrites(busyGroup, holdLock));
}

async function createGroups(context) {
  server.clock.set(new Date());
  const instance = await startProductionServer(context, server);
  return {
    busyGroup: await createRemoteGroup(server, instance),
    otherGroup: await createRemoteGroup(server, instance),
  };
}

test('an import of 20,000 rows delays only its own space', async (context) => {
  const groups = await createGroups(context);

  await assertOnlySpaceWaits(context, groups, () => groups.busyGroup.importCsv(CSV));
});

test('an import on another instance delays only its own space', async (context) => {
  const groups = await createGroups(context);
  const { path, manager } = groups.busyGroup;
  const otherInstance = await startProductionServer(context, server);
  const { importCsv } = createImporter(otherInstance.createClient(manager), path);

  await assertOnlySpaceWaits(context, groups, () => importCsv(CSV));
});

test('an undo of 20,000 rows delays only its own space', async (context) => {
  const groups = await createGroups(context);
  const { id } = await groups.busyGroup.importCsv(CSV);

  await assertOnlySpaceWaits(context, groups, () => groups.busyGroup.deleteImport(id).expect(204));
});
