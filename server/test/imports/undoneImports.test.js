import assert from 'node:assert/strict';
import { test } from 'node:test';

import { toExpenseInput } from '@hanjip/domain/expenses';

import { assertError } from '../support/assertions.js';
import { addGuest } from '../support/builders.js';
import { createImportGroup, ENGLISH_CSV, SPANISH_CSV } from '../support/importBuilders.js';
import { buildSettlement } from '../support/ledgerBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createImportedGroup({ guestNames = [], ...options } = {}) {
  const group = await createImportGroup(server, options);
  const [manager] = group.members;
  for (const name of guestNames) await addGuest(manager, group.space, name);
  const { id } = await group.importCsv(ENGLISH_CSV);
  const chandra = (await group.listItems('members')).find(({ name }) => name === 'Chandra');
  return { ...group, manager, importId: id, chandraId: chandra.id };
}

/** Records the payment that settles Chandra's imported debt, and removes her. */
async function removeChandra({ manager, path, chandraId }) {
  const settlement = buildSettlement({ memberId: chandraId }, manager, 5947);
  await manager.post(`${path}/settlements`, settlement).expect(201);
  await manager.delete(`${path}/members/${chandraId}`).expect(204);
}

test('an undo removes the expenses and settlements of the import', async () => {
  const group = await createImportedGroup();

  await group.deleteImport(group.importId).expect(204);

  assert.deepEqual(
    [await group.listItems('expenses'), await group.listItems('settlements')],
    [[], []],
  );
});

test('a file with two people swapped can be undone and imported correctly', async () => {
  const group = await createImportGroup(server);
  const asha = await addGuest(group.members[0], group.space, 'Asha');
  const bora = await addGuest(group.members[0], group.space, 'Bora');
  const { id } = await group.importCsv(ENGLISH_CSV, {
    memberMapping: { Asha: bora.id, Bora: asha.id },
  });

  await group.deleteImport(id).expect(204);
  await group.importCsv(ENGLISH_CSV);

  assert.deepEqual(await group.getNets(), [0, 6254, -307, -5947]);
});

test('a repeated undo leaves a later import of the same file', async () => {
  const group = await createImportedGroup();
  await group.deleteImport(group.importId).expect(204);
  await group.importCsv(ENGLISH_CSV);

  await group.deleteImport(group.importId).expect(204);

  assert.deepEqual(await group.getNets(), [0, 6254, -307, -5947]);
});

test('an undo is one entry of the activity list', async () => {
  const group = await createImportedGroup();

  await group.deleteImport(group.importId).expect(204);

  const [{ details }] = await group.listItems('activity');
  assert.deepEqual(details, { expenseCount: 5, settlementCount: 1, isUndone: true });
});

test('a late retry of an undone import is refused', async () => {
  const group = await createImportedGroup();
  await group.deleteImport(group.importId).expect(204);

  assertError(await group.postImport(ENGLISH_CSV, { id: group.importId }), 409, 'resource_deleted');
});

test('the list has only imports that added entries and are not undone', async () => {
  const group = await createImportedGroup();
  await group.deleteImport(group.importId).expect(204);
  const { id } = await group.importCsv(ENGLISH_CSV);
  await group.importCsv(ENGLISH_CSV);

  const imports = await group.listItems('imports');

  assert.deepEqual(
    imports.map((item) => [item.id, item.canUndo]),
    [[id, true]],
  );
});

test('the preview of an undo lists an expense that was edited since', async () => {
  const group = await createImportedGroup();
  const [expense] = await group.listItems('expenses');
  const edit = { ...toExpenseInput(expense), version: 1, title: 'Blue sofa' };
  await group.manager.put(`${group.path}/expenses/${expense.id}`, edit).expect(200);

  const { editedEntries } = await group.previewUndo(group.importId);

  assert.deepEqual(
    editedEntries.map(({ title }) => title),
    ['Blue sofa'],
  );
});

test("an undo that would change a departed member's net is refused", async () => {
  const group = await createImportedGroup({ guestNames: ['Chandra'] });
  await removeChandra(group);

  assertError(await group.deleteImport(group.importId), 409, 'member_departed');
});

test("a replacement that keeps a departed member's net is accepted", async () => {
  const group = await createImportedGroup({ guestNames: ['Chandra'] });
  await removeChandra(group);

  const result = await group.importCsv(ENGLISH_CSV.replace('Sofa', 'Couch'), {
    replacedImportId: group.importId,
  });

  assert.deepEqual([result.expenseCount, result.skippedRows], [5, []]);
});

test('an undo readmits a departed guest whom the import created and whose net changes', async () => {
  const group = await createImportedGroup();
  await removeChandra(group);

  await group.deleteImport(group.importId).expect(204);

  assert.deepEqual(await group.getNets(), [-5947, 0, 0, 5947]);
});

test('a file with a removed person can be undone and imported again', async () => {
  const group = await createImportGroup(server, { currency: 'KRW' });
  const { id } = await group.importCsv(SPANISH_CSV);

  await group.deleteImport(id).expect(204);
  await group.importCsv(SPANISH_CSV);

  assert.deepEqual(await group.getNets(), [0, 14000, -14000]);
});

async function createMergedGroup() {
  const group = await createImportedGroup();
  const { manager, path, chandraId } = group;
  await manager
    .post(`${path}/members/${manager.memberId}/merge`, { sourceMemberId: chandraId })
    .expect(200);
  return group;
}

test('an import can be undone after one of its guests was merged', async () => {
  const group = await createMergedGroup();

  await group.deleteImport(group.importId).expect(204);

  assert.deepEqual(await group.getNets(), [0, 0, 0]);
});

test('a replacement that names a merged guest is stored for the remaining member', async () => {
  const group = await createMergedGroup();

  await group.importCsv(ENGLISH_CSV, {
    replacedImportId: group.importId,
    memberMapping: { Chandra: group.chandraId },
  });

  assert.deepEqual(await group.getNets(), [-5947, 6254, -307]);
});
