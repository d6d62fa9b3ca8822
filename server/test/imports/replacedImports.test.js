import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { sumIntegers } from '@hanjip/domain/allocation';
import fc from 'fast-check';

import { assertError, assertStatus } from '../support/assertions.js';
import {
  buildCsv,
  CHANGED_ENGLISH_CSV,
  createImportGroup,
  ENGLISH_CSV,
} from '../support/importBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const ENGLISH_NETS = [0, 6254, -307, -5947];
const CHANGED_NETS = [0, 8254, -1307, -6947];
const TEA_ROW = '2026-11-21,Tea,General,6.00,USD,4.00,-2.00,-2.00';

async function createImportedGroup() {
  const group = await createImportGroup(server);
  const { id } = await group.importCsv(ENGLISH_CSV);
  return { ...group, importId: id };
}

/** Leaves the group's import as version 1.0.0 stored it. */
async function createUpgradedGroup() {
  const group = await createImportedGroup();
  await server.pool.query('UPDATE imports SET series_id = NULL WHERE id = $1', [group.importId]);
  await server.pool.query(
    'UPDATE imported_rows SET import_id = NULL, entry_id = NULL WHERE import_id = $1',
    [group.importId],
  );
  return group;
}

for (const [description, csv] of [
  ['a changed row', CHANGED_ENGLISH_CSV],
  ['an unmatched new name', ENGLISH_CSV.replaceAll('Chandra', 'Moon')],
  ['a removed row', ENGLISH_CSV.replace(/.*Sofa.*\n/, '')],
]) {
  test(`a file with ${description} is refused without a choice`, async () => {
    const group = await createImportedGroup();

    assertError(await group.postImport(csv), 409, 'import_choice_required');
    assert.deepEqual(await group.getNets(), ENGLISH_NETS);
  });
}

test('a preview names the import whose rows have changed', async () => {
  const group = await createImportedGroup();

  const [{ id, rowCount, missingRowCount }] = (await group.previewCsv(CHANGED_ENGLISH_CSV))
    .changedImports;

  assert.deepEqual([id, rowCount, missingRowCount], [group.importId, 6, 1]);
});

test('a preview that would count rows twice does not match the file', async () => {
  const group = await createImportedGroup();

  const { people } = await group.previewCsv(ENGLISH_CSV.replaceAll('Chandra', 'Moon'));

  assert.deepEqual(
    people.slice(0, 2).map(({ matchesFile }) => matchesFile),
    [false, false],
  );
});

test('a replacement gives the nets of the new file', async () => {
  const group = await createImportedGroup();

  await group.importCsv(CHANGED_ENGLISH_CSV, { replacedImportId: group.importId });

  assert.deepEqual(await group.getNets(), CHANGED_NETS);
});

test('a repeated replacement changes nothing', async () => {
  const group = await createImportedGroup();
  const fields = { id: randomUUID(), replacedImportId: group.importId };
  await group.importCsv(CHANGED_ENGLISH_CSV, fields);

  assertStatus(await group.postImport(CHANGED_ENGLISH_CSV, fields), 200);

  assert.deepEqual(await group.getNets(), CHANGED_NETS);
});

test('replacing an import that another phone has replaced needs a new choice', async () => {
  const group = await createImportedGroup();
  const fields = { replacedImportId: group.importId };
  await group.importCsv(CHANGED_ENGLISH_CSV, fields);

  assertError(await group.postImport(ENGLISH_CSV, fields), 409, 'import_choice_required');
});

test("keeping both adds another group's rows", async () => {
  const group = await createImportedGroup();

  await group.importCsv(buildCsv([TEA_ROW]), { keepsEarlierImports: true });

  assert.deepEqual(await group.getNets(), [0, 6654, -507, -6147]);
});

test("a replacement keeps another group's import", async () => {
  const group = await createImportedGroup();
  await group.importCsv(buildCsv([TEA_ROW]), { keepsEarlierImports: true });

  await group.importCsv(CHANGED_ENGLISH_CSV, { replacedImportId: group.importId });

  assert.deepEqual(await group.getNets(), [0, 8654, -1507, -7147]);
});

test('a changed file is added to an import of 1.0.0 only with keepsEarlierImports', async () => {
  const group = await createUpgradedGroup();

  const response = await group.postImport(CHANGED_ENGLISH_CSV);

  assertError(response, 409, 'import_choice_required');
  assert.equal((await group.previewCsv(CHANGED_ENGLISH_CSV)).missingPermanentRowCount, 1);
});

test('a later export adds its new row to an import of 1.0.0', async () => {
  const group = await createUpgradedGroup();

  const { expenseCount } = await group.importCsv(`${ENGLISH_CSV}${TEA_ROW}`);

  assert.equal(expenseCount, 1);
});

test('an import of 1.0.0 can be neither replaced nor undone', async () => {
  const { importId, postImport, deleteImport } = await createUpgradedGroup();

  assertError(
    await postImport(ENGLISH_CSV, { replacedImportId: importId }),
    409,
    'import_not_undoable',
  );
  assertError(await deleteImport(importId), 409, 'import_not_undoable');
});

const rowArbitrary = fc
  .record({
    category: fc.constantFrom('General', 'Payment'),
    payerIndex: fc.nat(2),
    shares: fc.array(fc.nat(3), { minLength: 3, maxLength: 3 }),
    sign: fc.constantFrom(1, 1, -1),
  })
  .filter(({ payerIndex, shares }) => sumIntegers(shares) > shares[payerIndex])
  .map(({ category, payerIndex, shares, sign }) => {
    const cost = sumIntegers(shares);
    const nets = shares.map((share, index) => sign * ((index === payerIndex ? cost : 0) - share));
    return `2026-11-02,Tea,${category},${sign * cost},USD,${nets}`;
  });
const rowsArbitrary = fc.array(rowArbitrary, { minLength: 1, maxLength: 4 });

async function getNetsByName(group) {
  const members = (await group.listItems('members')).filter(({ leftAt }) => !leftAt);
  const nets = await group.getNets();
  const entries = members.map(({ name }, index) => [name, nets[index]]);
  return Object.fromEntries(entries.filter(([, netMinor]) => netMinor !== 0));
}

test('imports followed by a replacement give the nets of the last file alone', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({
        firstRows: rowsArbitrary,
        laterRows: rowsArbitrary,
        changedRows: rowsArbitrary,
        keptRowCount: fc.nat(8),
        lastName: fc.constantFrom('Chandra', 'Moon', 'Chandra (removed)'),
      }),
      async ({ firstRows, laterRows, changedRows, keptRowCount, lastName }) => {
        const group = await createImportGroup(server);
        const referenceGroup = await createImportGroup(server);
        const earlierRows = [...firstRows, ...laterRows];
        const lastRows = [...earlierRows.slice(0, keptRowCount), ...changedRows];
        const lastCsv = buildCsv(lastRows, `Asha,Bora,${lastName}`);

        await group.importCsv(buildCsv(firstRows));
        const { id } = await group.importCsv(buildCsv(earlierRows));
        await group.importCsv(lastCsv, { replacedImportId: id });
        await referenceGroup.importCsv(lastCsv);

        assert.deepEqual(await getNetsByName(group), await getNetsByName(referenceGroup));
      },
    ),
    { seed: 20270110, numRuns: 20 },
  ));
