import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { MAX_IMPORT_BYTES } from '@hanjip/domain/importLimits';
import { MAX_MEMBER_COUNT } from '@hanjip/domain/schemas/memberSchemas';

import { assertError, assertStatus } from '../support/assertions.js';
import { addGuest } from '../support/builders.js';
import {
  buildCsv,
  createImporter,
  createImportGroup,
  ENGLISH_CSV,
  SPANISH_CSV,
} from '../support/importBuilders.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function importEnglishFile(options) {
  const group = await createImportGroup(server, options);
  return { ...group, result: await group.importCsv(ENGLISH_CSV) };
}

async function listExpenses(group, expectedTitle) {
  return (await group.listItems('expenses')).filter(({ title }) => title === expectedTitle);
}

test('the English file gives 5 expenses, 1 settlement and its total row as nets', async () => {
  const { result, getNets } = await importEnglishFile();

  assert.deepEqual([result.expenseCount, result.settlementCount, result.skippedRows], [5, 1, []]);
  assert.deepEqual(await getNets(), [0, 6254, -307, -5947]);
});

test('the Spanish file gives 2 expenses and 1 settlement in won, and skips its USD row', async () => {
  const group = await createImportGroup(server, { currency: 'KRW' });

  const { expenseCount, settlementCount, skippedRows } = await group.importCsv(SPANISH_CSV);

  assert.deepEqual([expenseCount, settlementCount], [2, 1]);
  assert.deepEqual(skippedRows, [
    { lineNumber: 4, code: 'other_currency', title: 'Música', currency: 'USD' },
  ]);
  assert.deepEqual(await group.getNets(), [0, 14000, -14000]);
});

test("a single payer's share is the cost minus their cell", async () => {
  const [expense] = await listExpenses(await importEnglishFile(), 'Power bill');

  assert.deepEqual(
    expense.shares.map(({ shareMinor }) => shareMinor),
    [3000, 3000, 3000],
  );
});

test("an expense has its row's date and category", async () => {
  const [expense] = await listExpenses(await importEnglishFile(), 'Power bill');

  assert.deepEqual([expense.expenseDate, expense.category], ['2026-11-02', 'utilities']);
});

test('shares that an equal split would reproduce are an equal split', async () => {
  const [expense] = await listExpenses(await importEnglishFile(), 'Power bill');

  assert.equal(expense.splitMode, 'equal');
});

test('shares that an equal split would not reproduce are a custom split', async () => {
  const [expense] = await listExpenses(await importEnglishFile(), 'Tofu, milk and tea');

  assert.equal(expense.splitMode, 'custom');
});

test('a row with two payers becomes one expense with both', async () => {
  const expenses = await listExpenses(await importEnglishFile(), 'Sofa');

  assert.deepEqual(
    expenses.map(({ payers }) => payers.map(({ paidMinor }) => paidMinor)),
    [[6750, 5250]],
  );
});

test('a heater and its refund total 0', async () => {
  const group = await createImportGroup(server);
  await group.importCsv(
    buildCsv([
      '2026-11-02,Heater,General,90.00,USD,60.00,-30.00,-30.00',
      '2026-11-03,Heater,General,-90.00,USD,-60.00,30.00,30.00',
    ]),
  );

  const { body } = await group.members[0].get(`${group.path}/expenses?period=2026-11`);

  assert.deepEqual([body.expenseCount, body.totalMinor], [2, 0]);
});

test("a settlement is recorded on its date in the space's time zone", async () => {
  const group = await importEnglishFile({ timeZone: 'America/Los_Angeles' });

  const [settlement] = await group.listItems('settlements');

  assert.equal(settlement.settledAt, '2026-11-30T20:00:00.000Z');
});

test('unmapped people become guests, without the suffix of a removed person', async () => {
  const group = await createImportGroup(server, { currency: 'KRW' });
  const memberMapping = { Asha: group.members[0].memberId };

  const { guestCount } = await group.importCsv(SPANISH_CSV, { memberMapping });

  assert.equal(guestCount, 2);
  assert.deepEqual(
    (await group.listItems('members')).map(({ name, role }) => `${name}: ${role}`),
    ['Member 1: member', 'Bora: guest', 'Chandra: guest'],
  );
});

test('memberMapping distinguishes equal names by number', async () => {
  const group = await createImportGroup(server);
  const csv = buildCsv(['2026-11-02,Tea,General,6.00,USD,3.00,-3.00'], 'Sam,Sam');

  await group.importCsv(csv, { memberMapping: { 'Sam (2)': group.members[0].memberId } });

  assert.deepEqual(await group.getNets(), [-300, 300]);
});

test('a row that would change the net of a departed member is skipped', async () => {
  const group = await createImportGroup(server);
  const guest = await addGuest(group.members[0], group.space, 'Chandra');
  await group.members[0].delete(`${group.path}/members/${guest.id}`).expect(204);
  const rows = ['2026-11-02,Tea,General,2,USD,1,0,-1', '2026-11-02,Milk,General,2,USD,1,-1,0'];

  const { skippedRows } = await group.importCsv(buildCsv(rows));

  assert.deepEqual(skippedRows, [{ lineNumber: 2, code: 'member_departed', title: 'Tea' }]);
});

test('an import is one entry of the activity list', async () => {
  const activities = await (await importEnglishFile()).listItems('activity');

  assert.deepEqual(
    activities.map(({ type, details }) => [type, details]),
    [['expenses_imported', { expenseCount: 5, settlementCount: 1 }]],
  );
});

test("an import refreshes the other members' screens", async () => {
  const group = await createImportGroup(server, { memberCount: 2 });
  const socket = await connectSocket(server, group.members[1], group.space.id);

  await group.importCsv(ENGLISH_CSV);

  assert.equal((await socket.waitForEvent('expense.changed')).spaceId, group.space.id);
});

test('a repeated request returns the first result with 200', async () => {
  const group = await importEnglishFile();

  const response = await group.postImport(ENGLISH_CSV, { id: group.result.id });

  assert.deepEqual(assertStatus(response, 200), group.result);
});

test("the id of another space's import gets 409", async () => {
  const { result } = await importEnglishFile();
  const group = await createImportGroup(server);

  assertError(await group.postImport(ENGLISH_CSV, { id: result.id }), 409, 'id_conflict');
});

test('an import that fails at the member limit stores nothing', async () => {
  const group = await createImportGroup(server);
  const names = Array.from({ length: MAX_MEMBER_COUNT }, (_, index) => `Person ${index}`);
  const row = `2026-11-02,Tea,General,2,USD,1,-1${',0'.repeat(names.length - 2)}`;

  const response = await group.postImport(buildCsv([row], names));

  assertError(response, 409, 'member_limit_reached');
  assert.deepEqual(await group.getNets(), [0]);
});

test('only the manager can import', async () => {
  const { members, path } = await createImportGroup(server, { memberCount: 2 });

  assertError(await createImporter(members[1], path).postImport(ENGLISH_CSV), 403, 'forbidden');
});

test('a file above MAX_IMPORT_BYTES gets 413', async () => {
  const group = await createImportGroup(server);

  assertError(await group.postImport('x'.repeat(MAX_IMPORT_BYTES + 1)), 413, 'file_too_large');
});

const INVALID_MAPPINGS = {
  member_unknown: () => ({ Asha: randomUUID() }),
  import_person_unknown: (memberId) => ({ Nobody: memberId }),
  import_member_repeated: (memberId) => ({ Asha: memberId, Bora: memberId }),
  validation_failed: () => ({ Asha: 'not an id' }),
};

for (const [expectedCode, buildMapping] of Object.entries(INVALID_MAPPINGS)) {
  test(`an invalid memberMapping gets ${expectedCode}`, async () => {
    const group = await createImportGroup(server);
    const memberMapping = buildMapping(group.members[0].memberId);

    assertError(await group.postImport(ENGLISH_CSV, { memberMapping }), 400, expectedCode);
  });
}

async function findMember(group, expectedName) {
  return (await group.listItems('members')).find(({ name }) => name === expectedName);
}

test('a removed person whose net is 0 is imported as departed', async () => {
  const group = await createImportGroup(server, { currency: 'KRW' });

  await group.importCsv(SPANISH_CSV);

  assert.notEqual((await findMember(group, 'Chandra')).leftAt, null);
});

test('a removed person whose net is not 0 is imported as a current guest', async () => {
  const group = await createImportGroup(server, { currency: 'KRW' });

  await group.importCsv(SPANISH_CSV, { exchangeRates: { USD: '1400' } });

  assert.equal((await findMember(group, 'Chandra')).leftAt, null);
});

test('a row in another currency is converted and keeps its original amount', async () => {
  const group = await createImportGroup(server, { currency: 'KRW' });

  await group.importCsv(SPANISH_CSV, { exchangeRates: { USD: '1400' } });

  const [{ amountMinor, original }] = await listExpenses(group, 'Música');
  assert.equal(amountMinor, 12_600);
  assert.deepEqual(original, { currency: 'USD', amountMinor: 900, rate: '1400' });
});

test('a skipped row in another currency can be imported later', async () => {
  const group = await createImportGroup(server, { currency: 'KRW' });
  await group.importCsv(SPANISH_CSV);

  await group.importCsv(SPANISH_CSV, { exchangeRates: { USD: '1400' } });

  assert.deepEqual(await group.getNets(), [0, 9800, -5600, -4200]);
});

test('a rate of 0 is refused', async () => {
  const group = await createImportGroup(server, { currency: 'KRW' });

  const response = await group.postImport(SPANISH_CSV, { exchangeRates: { USD: '0' } });

  assertError(response, 400, 'validation_failed');
});
