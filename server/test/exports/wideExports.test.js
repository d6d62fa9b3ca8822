import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';

import { MAX_IMPORT_PERSON_COUNT } from '@hanjip/domain/importLimits';

import { readCsvRows } from '../../src/features/imports/readCsvRows.js';
import { addGuest } from '../support/builders.js';
import { buildCsv, createImportGroup } from '../support/importBuilders.js';
import { buildExpense } from '../support/ledgerBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const BATCH_GUEST_COUNT = 110;

const server = setUpTestServer();

async function listPersonLabels(csv) {
  const [header] = await readCsvRows(Buffer.from(csv), ({ cells }) => cells);
  return header.slice(5);
}

/** Returns a row of an import into which the people of `netsByIndex` enter, of `BATCH_GUEST_COUNT + 1`. */
function buildRow(label, netsByIndex) {
  const cells = Array.from(
    { length: BATCH_GUEST_COUNT + 1 },
    (_, index) => netsByIndex[index] ?? 0,
  );
  return `2026-01-15,${label},${label},5,USD,${cells}`;
}

/** Imports removed guests who each owed the manager and paid, and the first two likewise each other. */
function importSettledGuests(group, namePrefix) {
  const indexes = Array.from({ length: BATCH_GUEST_COUNT }, (_, index) => index + 1);
  const rows = [[1, 2], ...indexes.map((index) => [0, index])].flatMap(([creditor, debtor]) => [
    buildRow('General', { [creditor]: 5, [debtor]: -5 }),
    buildRow('Payment', { [creditor]: -5, [debtor]: 5 }),
  ]);
  const people = ['Member 1', ...indexes.map((index) => `${namePrefix} ${index} (removed)`)];
  return group.importCsv(buildCsv(rows, people.join()), { keepsEarlierImports: true });
}

/** Adds a current guest 'Sam', who owes the manager 90.00. */
async function addDebtor({ space, path, members: [manager] }) {
  const { id: memberId } = await addGuest(manager, space, 'Sam');
  await manager.post(`${path}/expenses`, buildExpense(manager, [{ memberId }])).expect(201);
}

async function createGroupWithUnusedGuests() {
  const group = await createImportGroup(server);
  await server.pool.query(
    `INSERT INTO members (space_id, guest_name, role, member_order, joined_at, left_at)
     SELECT $1, 'Sam', 'guest', 1 + index, $3, $3 FROM generate_series(1, $2) AS index`,
    [group.space.id, MAX_IMPORT_PERSON_COUNT, server.clock.now()],
  );
  await addDebtor(group);
  return group;
}

async function createGroupWithSettledGuests() {
  const group = await createImportGroup(server);
  await importSettledGuests(group, 'Early');
  await importSettledGuests(group, 'Late');
  await addDebtor(group);
  return group;
}

test('omits the departed members without entries when the columns exceed the limit', async () => {
  const group = await createGroupWithUnusedGuests();

  assert.deepEqual(await listPersonLabels(await group.exportCsv()), ['Member 1', 'Sam #201']);
});

test('matches a numbered column to its member among omitted ones of the same name', async () => {
  const group = await createGroupWithUnusedGuests();

  const { expenseCount, duplicateCount } = await group.importCsv(await group.exportCsv());

  assert.deepEqual({ expenseCount, duplicateCount }, { expenseCount: 0, duplicateCount: 1 });
});

test('combines the earliest departed members, and imports with the same nets', async () => {
  const csv = await (await createGroupWithSettledGuests()).exportCsv();
  const destination = await createImportGroup(server);

  await destination.importCsv(csv);

  const labels = await listPersonLabels(csv);
  assert.equal(labels.length, MAX_IMPORT_PERSON_COUNT);
  assert.equal(labels.at(-1), 'Other former members (removed)');
  assert.deepEqual((await destination.getNets()).filter(Boolean), [9000, -9000]);
});

test('adds nothing when a space imports its own combined export', async () => {
  const group = await createGroupWithSettledGuests();

  const result = await group.importCsv(await group.exportCsv(), { keepsEarlierImports: true });

  assert.deepEqual([result.expenseCount, result.settlementCount, result.guestCount], [0, 0, 0]);
});

test('leaves no temporary file behind', async () => {
  const group = await createImportGroup(server);

  await group.exportCsv();

  assert.deepEqual(await readdir(server.uploadDirectory), []);
});
