import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';
import { getLocalDate, getPeriod } from '@hanjip/domain/dates';
import pg from 'pg';
import { createTemporaryDatabase } from '../../../dev/databases.js';
import { createFakeClock } from '../../../dev/fakes/createFakeClock.js';
import { DUE_JOBS_QUEUE } from '../../src/jobs/jobQueue.js';
import { getBody, listItems } from '../support/apiClient.js';
import { assertStatus } from '../support/assertions.js';
import { signIn } from '../support/builders.js';
import { addDebt, buildSettlement, listNets } from '../support/ledgerBuilders.js';
import { startProductionServer } from '../support/productionServer.js';
import { createChargedProperty, postReceipt } from '../support/rentBuilders.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const runCommand = promisify(execFile);

let workDirectory;
let restoredDatabase;
/** The settings of the restored copy, in the form that startProductionServer reads. */
let restoredCopy;
let space;
/** The landlord's session on the restored copy. */
let landlordSession;

/** The tenant owes the landlord 7,000, and has uploaded a receipt. */
async function createPopulatedSpace(server) {
  const date = `${getPeriod(getLocalDate(new Date(), 'Asia/Seoul'))}-01`;
  const property = await createChargedProperty(server, { date });
  const { path, landlord, tenant } = property;
  await addDebt(landlord, path, { debtorMemberId: tenant.memberId, amountMinor: 10_000 });
  await getBody(tenant.post(`${path}/settlements`, buildSettlement(tenant, landlord, 3000)));
  const receipt = await getBody(postReceipt(property));
  const photoPath = `${path}/receipts/${receipt.id}/file`;
  return { ...property, photoPath, photo: await getBody(tenant.get(photoPath)) };
}

// These are the commands of docs/deployment.md.
async function createBackup({ databaseUrl, uploadDirectory }) {
  const options = { cwd: workDirectory };
  await runCommand('pg_dump', ['--format=custom', '--file=hanjip.dump', databaseUrl], options);
  await runCommand('tar', ['-cf', 'uploads.tar', '-C', uploadDirectory, '.'], options);
}

async function restoreBackup({ databaseUrl, uploadDirectory }) {
  const options = { cwd: workDirectory };
  const flags = ['--single-transaction', '--no-owner', `--dbname=${databaseUrl}`];
  await runCommand('pg_restore', [...flags, 'hanjip.dump'], options);
  await runCommand('psql', ['--command=DELETE FROM sessions', databaseUrl]);
  await mkdir(uploadDirectory);
  await runCommand('tar', ['-xf', 'uploads.tar', '-C', uploadDirectory], options);
}

/** Signs in through a test server, because the production entry cannot send the code. */
async function signInToRestoredCopy(email) {
  const server = await startTestServer({ ...restoredCopy, clock: createFakeClock() });
  try {
    return await signIn(server, email);
  } finally {
    await server.stop();
  }
}

before(async () => {
  workDirectory = await mkdtemp(join(tmpdir(), 'hanjip-backup-'));
  restoredDatabase = await createTemporaryDatabase();
  const original = await startTestServer();
  try {
    space = await createPopulatedSpace(original);
    await createBackup(original);
  } finally {
    // Deletes the original database and upload directory.
    await original.stop();
  }
  restoredCopy = {
    databaseUrl: restoredDatabase.databaseUrl,
    uploadDirectory: join(workDirectory, 'uploads'),
    authSecret: original.authSecret,
  };
  await restoreBackup(restoredCopy);
  landlordSession = await signInToRestoredCopy(space.landlord.email);
});

after(async () => {
  await restoredDatabase.drop();
  await rm(workDirectory, { recursive: true });
});

/** Starts a server on the restored copy, and returns a client for the landlord. */
async function connectLandlord(testContext) {
  const instance = await startProductionServer(testContext, restoredCopy);
  return { ...space.landlord, ...instance.createClient(landlordSession) };
}

test('the restored copy refuses a session of the dump', async (context) => {
  const instance = await startProductionServer(context, restoredCopy);

  assertStatus(await instance.createClient(space.landlord).get('/profile'), 401);
});

test('the restored copy serves the balances', async (context) => {
  assert.deepEqual(await listNets(await connectLandlord(context), space.path), [7000, -7000]);
});

test("the restored copy serves the receipt's photo", async (context) => {
  const landlord = await connectLandlord(context);

  assert.deepEqual(assertStatus(await landlord.get(space.photoPath), 200), space.photo);
});

test('the restored copy accepts a new expense', async (context) => {
  const landlord = await connectLandlord(context);
  const debt = { debtorMemberId: space.tenant.memberId, amountMinor: 500 };

  await addDebt(landlord, space.path, debt);

  assert.deepEqual(await listNets(landlord, space.path), [7500, -7500]);
});

test('the restored copy runs its due jobs without charging again', async (context) => {
  const client = new pg.Client(restoredCopy.databaseUrl);
  await client.connect();
  context.after(() => client.end());

  const landlord = await connectLandlord(context);

  const sql = "SELECT FROM pgboss.job WHERE name = $1 AND state = 'completed'";
  await waitUntil(async () => (await client.query(sql, [DUE_JOBS_QUEUE])).rowCount > 0);
  const charges = await listItems(landlord, `${space.path}/rent-charges`);
  assert.deepEqual(
    charges.map(({ id }) => id),
    [space.charge.id],
  );
});
