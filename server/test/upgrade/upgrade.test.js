import assert from 'node:assert/strict';
import { cp, readFile } from 'node:fs/promises';
import { after, before, describe, test } from 'node:test';
import { getLocalDate } from '@hanjip/domain/dates';
import { getDepositStatus } from '@hanjip/domain/deposits';
import { getSpaceAppearance } from '@hanjip/domain/spaceAppearance';
import pg from 'pg';
import { createTemporaryDatabase } from '../../../dev/databases.js';
import { createFakeClock } from '../../../dev/fakes/createFakeClock.js';
import { runMigrations } from '../../src/database/runMigrations.js';
import { createApiClient, getBody } from '../support/apiClient.js';
import { assertStatus } from '../support/assertions.js';
import { createImporter } from '../support/importBuilders.js';
import { listNets } from '../support/ledgerBuilders.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const FIXTURE_URL = new URL('1.0.0/', import.meta.url);

function readFixture(fileName, encoding) {
  return readFile(new URL(fileName, FIXTURE_URL), encoding);
}

const recording = JSON.parse(await readFixture('api.json', 'utf8'));
const device = JSON.parse(await readFixture('device.json', 'utf8'));

async function loadDump(databaseUrl, additionalSql) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(await readFixture('database.sql', 'utf8'));
    await client.query(additionalSql);
    // pg-boss compares these with the database's clock, which the fake clock does not control.
    await client.query(`UPDATE pgboss.job SET start_after = now(), keep_until = 'infinity'`);
  } finally {
    await client.end();
  }
}

/**
 * Runs a server on a migrated copy of the fixture for the calling suite, after its first job run.
 * `additionalSql` changes the copy before the migrations.
 */
function setUpUpgradedServer(additionalSql = '') {
  const server = {
    createClient: (user) => createApiClient(server.url, recording.tokens[user]),
  };
  let database;
  before(async () => {
    database = await createTemporaryDatabase();
    const { databaseUrl } = database;
    await loadDump(databaseUrl, additionalSql);
    await runMigrations(databaseUrl);
    const clock = createFakeClock(recording.recordedAt);
    Object.assign(server, await startTestServer({ databaseUrl, clock }));
    await cp(new URL('uploads', FIXTURE_URL), server.uploadDirectory, { recursive: true });
    await server.runDueJobs();
  });
  after(async () => {
    await server.stop?.();
    await database?.drop();
  });
  return server;
}

function isObject(value) {
  return typeof value === 'object' && value !== null;
}

/** Returns `actual` without the object fields that `expected` lacks. Arrays keep their length. */
function omitAddedFields(actual, expected) {
  if (!isObject(actual) || !isObject(expected)) return actual;
  if (Array.isArray(actual)) {
    return actual.map((item, index) => omitAddedFields(item, expected[index]));
  }
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, omitAddedFields(actual[key], expected[key])]),
  );
}

describe('reading the data of 1.0.0', () => {
  const server = setUpUpgradedServer();

  for (const [resourceName, responses] of Object.entries(recording.responses)) {
    test(`returns the same ${resourceName}`, async () => {
      for (const { user, method, path, body } of responses) {
        const actualBody = await getBody(server.createClient(user)[method](path));

        assert.deepEqual(omitAddedFields(actualBody, body), body);
      }
    });
  }

  test("dates each settlement by its time in the space's time zone", async () => {
    const { rows } = await server.pool.query(
      `SELECT settlement_date, settled_at, time_zone
       FROM settlements JOIN spaces ON spaces.id = space_id`,
    );

    assert.notEqual(rows.length, 0);
    for (const row of rows) {
      assert.equal(row.settlement_date, getLocalDate(row.settled_at, row.time_zone));
    }
  });

  test('gives a stored friend group the default appearance of its kind', async () => {
    const { icon, color } = await getBody(server.createClient('sita').get(recording.groupPath));

    assert.deepEqual({ icon, color }, getSpaceAppearance({ kind: 'friend_group' }));
  });

  test('enables the chat push of a stored profile', async () => {
    const { pushEnabled } = await getBody(server.createClient('sita').get('/profile'));

    assert.equal(pushEnabled.chat, true);
  });

  test('serves the same receipt and maintenance photos', async () => {
    for (const { path, fileName } of recording.photos) {
      const photo = await getBody(server.createClient('jiyoung').get(path));

      assert.deepEqual(photo, await readFixture(`uploads/${fileName}`));
    }
  });

  test('delivers the queued push', async () => {
    const { sentMessages } = server.pushSender;

    await waitUntil(() => sentMessages.length > 0);

    assert.deepEqual(
      sentMessages.map(({ deviceToken }) => deviceToken),
      ['minjun-device-token'],
    );
  });
});

describe('writing to the data of 1.0.0', () => {
  const server = setUpUpgradedServer();

  function postQueuedExpense(title) {
    const queueKey = Object.keys(device.asyncStorage).find((key) => key.includes('expenseQueue'));
    const { entries } = JSON.parse(device.asyncStorage[queueKey]);
    const { spaceId, request } = entries.find((entry) => entry.request.title === title);
    return server.createClient('sita').post(`/spaces/${spaceId}/expenses`, request);
  }

  test('stores an unsent queued expense', async () => {
    const expense = assertStatus(await postQueuedExpense('Tofu'), 201);

    assert.equal(expense.amountMinor, 5000);
  });

  test('does not count a queued expense twice whose response was lost', async () => {
    const sita = server.createClient('sita');
    const expectedNets = await listNets(sita, recording.propertyPath);

    assertStatus(await postQueuedExpense('Eggs'), 200);

    assert.deepEqual(await listNets(sita, recording.propertyPath), expectedNets);
  });

  test('does not bill the months that a paused bill had dropped when it is fixed', async () => {
    const sita = server.createClient('sita');
    const billsPath = `${recording.propertyPath}/bills`;
    const { items } = await getBody(sita.get(billsPath));
    const bill = items.find(({ isPaused }) => isPaused);
    const edit = { ...bill, participants: [{ memberId: bill.payerMemberId }] };

    const fixed = await getBody(sita.put(`${billsPath}/${bill.id}`, edit));

    assert.deepEqual([fixed.lastPeriod, fixed.nextDueDate], [null, '2027-01-25']);
  });

  test('does not import the rows of an earlier import again', async () => {
    const importer = createImporter(server.createClient('sita'), recording.groupPath);

    const { duplicateCount } = await importer.previewCsv(await readFixture('import.csv', 'utf8'));

    assert.equal(duplicateCount, 3);
  });
});

describe('a tenant who left and returned under 1.0.0', () => {
  // This member paid November, got a deposit of 1,000,000 back, and left on 9 November 2026.
  const memberId = '99806744-ef0a-4175-9fe7-d969073c6b2e';
  const server = setUpUpgradedServer(`
    UPDATE public.members SET left_at = NULL, joined_at = '2027-01-08 03:00:00+00'
    WHERE id = '${memberId}';
    UPDATE public.tenancies SET start_date = '2027-01-08', end_date = NULL
    WHERE member_id = '${memberId}'`);

  function getAccount(query = '') {
    const accountPath = `${recording.propertyPath}/members/${memberId}/rent-account`;
    return getBody(server.createClient('jiyoung').get(`${accountPath}${query}`));
  }

  test('has the new deposit wholly still to pay', async () => {
    const { deposit } = await getAccount();

    assert.equal(getDepositStatus(deposit), 'unpaid');
  });

  test('has the earlier records in an earlier tenancy', async () => {
    const [{ id }] = (await getAccount()).otherTenancies;

    const { charges, payments, deposit } = await getAccount(`?tenancyId=${id}`);

    assert.deepEqual(
      [charges.map(({ status }) => status), payments.length, getDepositStatus(deposit)],
      [['paid'], 1, 'returned'],
    );
  });
});
