import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildCsv, createImportGroup, ENGLISH_CSV } from '../support/importBuilders.js';
import { buildExpense } from '../support/ledgerBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const ENGLISH_NETS = [0, 6254, -307, -5947];
const LAUNDRY_ROW = '2026-11-09,Laundry,General,6.00,USD,4.00,-2.00,-2.00';

async function createImportedGroup(csv = ENGLISH_CSV) {
  const group = await createImportGroup(server);
  await group.importCsv(csv);
  return group;
}

function countAddedEntries({ expenseCount, settlementCount }) {
  return expenseCount + settlementCount;
}

test('the same file again adds no entry and no guest', async () => {
  const group = await createImportedGroup();

  const result = await group.importCsv(ENGLISH_CSV);

  assert.deepEqual([countAddedEntries(result), result.duplicateCount], [0, 6]);
  assert.deepEqual(await group.getNets(), ENGLISH_NETS);
});

test('the same file again adds nothing when its people are matched differently', async () => {
  const group = await createImportedGroup();

  const memberMapping = { Asha: group.members[0].memberId, Bora: null };
  await group.importCsv(ENGLISH_CSV, { memberMapping });

  assert.deepEqual(await group.getNets(), ENGLISH_NETS);
});

test('two concurrent imports of one file add it once', async () => {
  const group = await createImportGroup(server);

  await Promise.all([group.importCsv(ENGLISH_CSV), group.importCsv(ENGLISH_CSV)]);

  assert.deepEqual(await group.getNets(), ENGLISH_NETS);
});

test('a later export adds only its third occurrence of an identical row', async () => {
  const group = await createImportedGroup();

  const laterCsv = ENGLISH_CSV.replace(LAUNDRY_ROW, `${LAUNDRY_ROW}\n${LAUNDRY_ROW}`);
  await group.importCsv(laterCsv);

  assert.deepEqual(await group.getNets(), [0, 6654, -507, -6147]);
});

test('a row that differs only in its payer is new', async () => {
  const group = await createImportedGroup(buildCsv([LAUNDRY_ROW]));

  await group.importCsv(buildCsv(['2026-11-09,Laundry,General,6,USD,-2,4,-2', LAUNDRY_ROW]));

  assert.deepEqual(await group.getNets(), [0, 200, 200, -400]);
});

test('a row is recognised after a new column, a new column order and a removal', async () => {
  const group = await createImportedGroup(buildCsv([LAUNDRY_ROW]));
  const laterCsv = buildCsv(
    ['2026-11-09,Laundry,General,6.00,USD,0.00,-2.00,-2.00,4.00'],
    'Dev,Chandra (removed),Bora,Asha',
  );

  assert.equal(countAddedEntries(await group.importCsv(laterCsv)), 0);
});

test('rows are recognised once a renamed person is matched to the same member', async () => {
  const group = await createImportedGroup();
  const [, asha] = await group.listItems('members');

  const result = await group.importCsv(ENGLISH_CSV.replaceAll('Asha', 'Asha Rai'), {
    memberMapping: { 'Asha Rai': asha.id },
  });

  assert.equal(countAddedEntries(result), 0);
});

test('a later export uses the matches of the earlier import', async () => {
  const group = await createImportGroup(server);
  const memberMapping = { Asha: group.members[0].memberId };
  await group.importCsv(buildCsv([LAUNDRY_ROW]), { memberMapping });

  await group.importCsv(buildCsv([LAUNDRY_ROW, LAUNDRY_ROW]));

  assert.deepEqual(await group.getNets(), [800, -400, -400]);
});

test('an imported expense that was deleted is not added again', async () => {
  const group = await createImportedGroup();
  const [expense] = await group.listItems('expenses');
  await group.members[0].delete(`${group.path}/expenses/${expense.id}`).expect(204);

  assert.equal(countAddedEntries(await group.importCsv(ENGLISH_CSV)), 0);
});

test("a space's own export adds nothing to it", async () => {
  const group = await createImportGroup(server, { memberCount: 2 });
  const [manager] = group.members;
  await group.importCsv(ENGLISH_CSV);
  await manager.post(`${group.path}/expenses`, buildExpense(manager, group.members)).expect(201);

  const result = await group.importCsv(await group.exportCsv());

  assert.deepEqual([countAddedEntries(result), result.duplicateCount], [0, 7]);
});

test('a row with half a won is recognised after a new column order', async () => {
  const group = await createImportGroup(server, { currency: 'KRW' });
  await group.importCsv(
    buildCsv(['2026-11-02,Tea,General,1001.00,KRW,500.50,-500.50'], 'Asha,Bora'),
  );
  const laterCsv = buildCsv(['2026-11-02,Tea,General,1001.00,KRW,-500.50,500.50'], 'Bora,Asha');

  assert.equal(countAddedEntries(await group.importCsv(laterCsv)), 0);
});

test('a preview points out a missing person and suggests their new name', async () => {
  const group = await createImportedGroup();
  const chandra = (await group.listItems('members')).at(-1);

  const preview = await group.previewCsv(ENGLISH_CSV.replaceAll('Chandra', 'Moon'));

  assert.deepEqual(preview.missingMemberIds, [chandra.id]);
  assert.equal(preview.people[2].suggestedMemberId, chandra.id);
});

test('a deleted expense stays deleted through a rename and a later export', async () => {
  const group = await createImportedGroup();
  const chandra = (await group.listItems('members')).at(-1);
  const [expense] = await group.listItems('expenses');
  await group.members[0].delete(`${group.path}/expenses/${expense.id}`).expect(204);
  const laterCsv = `${ENGLISH_CSV.replaceAll('Chandra', 'Moon')}${LAUNDRY_ROW}`;

  const result = await group.importCsv(laterCsv, { memberMapping: { Moon: chandra.id } });

  assert.equal(countAddedEntries(result), 1);
  assert.equal(countAddedEntries(await group.importCsv(laterCsv)), 0);
});

test('a file whose entries were all deleted by hand is imported again', async () => {
  const group = await createImportedGroup();
  for (const resource of ['expenses', 'settlements']) {
    for (const { id } of await group.listItems(resource)) {
      await group.members[0].delete(`${group.path}/${resource}/${id}`).expect(204);
    }
  }

  await group.importCsv(ENGLISH_CSV);

  assert.deepEqual(await group.getNets(), ENGLISH_NETS);
});
