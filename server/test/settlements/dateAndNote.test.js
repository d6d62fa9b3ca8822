import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_SETTLEMENT_NOTE_LENGTH } from '@hanjip/domain/schemas/settlementSchemas';

import { getBody, listItems } from '../support/apiClient.js';
import { assertError } from '../support/assertions.js';
import { createFriendGroup } from '../support/builders.js';
import { setSeoulTime } from '../support/clock.js';
import { createImporter } from '../support/importBuilders.js';
import { buildSettlement } from '../support/ledgerBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createGroup() {
  const { path, members } = await createFriendGroup(server);
  const [sender, receiver] = members;
  const postSettlement = (fields) =>
    sender.post(`${path}/settlements`, { ...buildSettlement(sender, receiver, 5000), ...fields });
  return { path, sender, postSettlement };
}

/** Exports a group with one settlement, and returns that settlement as another group imports it. */
async function exportAndImport(fields) {
  const source = await createGroup();
  await source.postSettlement(fields).expect(201);
  const { text } = await source.sender.get(`${source.path}/expenses.csv`).expect(200);
  const { path, sender } = await createGroup();
  await createImporter(sender, path).importCsv(text);
  const [{ settlementDate, note }] = await listItems(sender, `${path}/settlements`);
  return { settlementDate, note };
}

test("the date defaults to today in the space's time zone", async () => {
  const { postSettlement } = await createGroup();
  await setSeoulTime(server, '2027-03-11', '00:30');

  assert.equal((await getBody(postSettlement())).settlementDate, '2027-03-11');
});

test('accepts tomorrow, which is today in a later time zone', async () => {
  const { postSettlement } = await createGroup();

  await postSettlement({ settlementDate: '2027-03-11' }).expect(201);
});

test('refuses a date after tomorrow', async () => {
  const { postSettlement } = await createGroup();

  const response = await postSettlement({ settlementDate: '2027-03-12' });

  assertError(response, 400, 'settlement_date_in_future');
});

test('stores a blank note as null', async () => {
  const { postSettlement } = await createGroup();

  assert.equal((await getBody(postSettlement({ note: ' ' }))).note, null);
});

test('lists settlements by their date', async () => {
  const { path, sender, postSettlement } = await createGroup();
  const latest = await getBody(postSettlement());
  const backDated = await getBody(postSettlement({ settlementDate: '2027-03-01' }));

  assert.deepEqual(await listItems(sender, `${path}/settlements`), [latest, backDated]);
});

test('reads one settlement with its date and note', async () => {
  const { path, sender, postSettlement } = await createGroup();
  const { id } = await getBody(postSettlement({ settlementDate: '2027-03-01', note: 'Cash' }));

  const { settlementDate, note } = await getBody(sender.get(`${path}/settlements/${id}`));

  assert.deepEqual([settlementDate, note], ['2027-03-01', 'Cash']);
});

test('the activity entry has the id, date and note', async () => {
  const { path, sender, postSettlement } = await createGroup();
  const { id } = await getBody(postSettlement({ settlementDate: '2027-03-01', note: 'Cash' }));

  const [{ details }] = await listItems(sender, `${path}/activity`);

  const { settlementId, settlementDate, note } = details;
  assert.deepEqual([settlementId, settlementDate, note], [id, '2027-03-01', 'Cash']);
});

test('export followed by import preserves the date and the longest note', async () => {
  const note = '현금 (Note: "half"), '.padEnd(MAX_SETTLEMENT_NOTE_LENGTH, 'x');
  const fields = { settlementDate: '2027-02-14', note };

  assert.deepEqual(await exportAndImport(fields), fields);
});

test('export followed by import adds no note', async () => {
  assert.equal((await exportAndImport()).note, null);
});
