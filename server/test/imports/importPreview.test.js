import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_MEMBER_COUNT } from '@hanjip/domain/schemas/memberSchemas';

import { assertError } from '../support/assertions.js';
import { addGuest } from '../support/builders.js';
import {
  buildCsv,
  createImportGroup,
  ENGLISH_CSV,
  SPANISH_CSV,
} from '../support/importBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('a similar name is suggested but not matched', async () => {
  const group = await createImportGroup(server);
  const guest = await addGuest(group.members[0], group.space, 'Asha Rai');

  const [person] = (await group.previewCsv(ENGLISH_CSV)).people;

  assert.deepEqual([person.memberId, person.suggestedMemberId], [null, guest.id]);
});

test('a name that is similar to two members gets no suggestion', async () => {
  const group = await createImportGroup(server);
  await addGuest(group.members[0], group.space, 'Asha Rai');
  await addGuest(group.members[0], group.space, 'Asha Kim');

  const [person] = (await group.previewCsv(ENGLISH_CSV)).people;

  assert.equal(person.suggestedMemberId, null);
});

test("a preview shows the resulting nets beside the file's totals", async () => {
  const group = await createImportGroup(server);
  await group.importCsv(buildCsv(['2026-10-01,Tea,General,2.00,USD,1.00,-1.00,0.00']));

  const { people } = await group.previewCsv(ENGLISH_CSV);

  assert.deepEqual(
    people.map(({ name, netMinor, fileTotalMinor }) => [name, netMinor, fileTotalMinor]),
    [
      ['Asha', 6354, 6254],
      ['Bora', -407, -307],
      ['Chandra', -5947, -5947],
    ],
  );
});

test('a preview stores nothing', async () => {
  const group = await createImportGroup(server);

  await group.previewCsv(ENGLISH_CSV);

  assert.deepEqual(await group.getNets(), [0]);
});

test('a dry run is refused at the member limit', async () => {
  const group = await createImportGroup(server);
  const names = Array.from({ length: MAX_MEMBER_COUNT }, (_, index) => `Person ${index}`);
  const row = `2026-11-02,Tea,General,2,USD,1,-1${',0'.repeat(names.length - 2)}`;

  const response = await group.postImport(buildCsv([row], names), { isDryRun: true });

  assertError(response, 409, 'member_limit_reached');
});

test('a preview lists the currencies that need a rate', async () => {
  const group = await createImportGroup(server, { currency: 'KRW' });

  const { otherCurrencies } = await group.previewCsv(SPANISH_CSV);

  assert.deepEqual(otherCurrencies, [{ currency: 'USD', rowCount: 1 }]);
});

test('a preview names a total row that disagrees with the rows', async () => {
  const group = await createImportGroup(server);

  const { mismatchedTotals } = await group.previewCsv(ENGLISH_CSV.replace('62.54', '72.54'));

  assert.deepEqual(mismatchedTotals, [{ lineNumber: 10, currency: 'USD' }]);
});

test('a preview of a first import matches the file', async () => {
  const group = await createImportGroup(server);

  const { people, mismatchedTotals } = await group.previewCsv(ENGLISH_CSV);

  assert.deepEqual(
    people.map(({ matchesFile }) => matchesFile),
    [true, true, true],
  );
  assert.deepEqual(mismatchedTotals, []);
});
