import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import {
  CHANGED_ENGLISH_CSV,
  createImportGroup,
  ENGLISH_CSV,
} from '../server/test/support/importBuilders.js';
import { createLedger } from '../server/test/support/ledgerBuilders.js';
import { createChargedProperty } from '../server/test/support/rentBuilders.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

async function openScreen(account, name, space) {
  return openApp({ account, route: { name, params: { spaceId: space.id } } });
}

async function chooseFile(page, csv) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  const file = { name: 'flat.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) };
  await (await chooserPromise).setFiles(file);
}

async function shareFile(page, buttonName) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await downloadPromise).path(), 'utf8');
}

test('the manager imports a Splitwise file and finds it in Balances and Activity', async () => {
  const { members, space } = await createImportGroup(server);
  const { page, navigate } = await openScreen(members[0], 'Import', space);

  await chooseFile(page, ENGLISH_CSV);
  await page.getByRole('button', { name: 'Asha, New guest' }).click();
  await page.getByRole('radio', { name: 'You' }).click();
  await page.getByRole('button', { name: 'Preview import' }).click();
  await page.getByText('File total +$62.54').waitFor();
  await page.getByRole('button', { name: 'Import 6 entries' }).click();
  await page.getByRole('button', { name: 'See balances' }).click();

  await page.getByRole('button', { name: /^You get back \$62\.54/ }).waitFor();
  await page.getByRole('button', { name: /^Chandra owes \$59\.47/ }).waitFor();
  await navigate('Activity', { spaceId: space.id });
  await page.getByText('6 entries from a file').waitFor();
});

test('the manager replaces an import with a corrected file', async () => {
  const group = await createImportGroup(server);
  await group.importCsv(ENGLISH_CSV);
  const { page } = await openScreen(group.members[0], 'Import', group.space);

  await chooseFile(page, CHANGED_ENGLISH_CSV);
  await page.getByRole('button', { name: 'Preview import' }).click();
  await page.getByRole('radio', { name: /Replace the import of/ }).click();
  await page.getByRole('button', { name: 'Replace and import' }).click();
  await page.getByRole('button', { name: 'Replace', exact: true }).click();

  await page.getByText('Import complete').waitFor();
  assert.deepEqual(await group.getNets(), [0, 8254, -1307, -6947]);
});

test('the manager undoes an import', async () => {
  const group = await createImportGroup(server);
  await group.importCsv(ENGLISH_CSV);
  const { page } = await openScreen(group.members[0], 'Import', group.space);

  await page.getByRole('button', { name: /Undo the import of/ }).click();
  await page.getByRole('button', { name: 'Undo import' }).click();

  await page.getByText('Past imports').waitFor({ state: 'hidden' });
  assert.deepEqual(await group.getNets(), [0, 0, 0, 0]);
});

test('a file that a member exports imports into another group with the same balances', async () => {
  const ledger = await createLedger(server, { memberCount: 2 });
  await ledger.addExpense(ledger.members[0], ledger.members, { title: '김치' });
  const { page } = await openScreen(ledger.members[1], 'Export', ledger.space);

  const csv = await shareFile(page, 'Share expenses');

  assert.match(csv, /^\ufeff"Date",.*,"김치",/s);
  const target = await createImportGroup(server, { currency: 'KRW' });
  await target.importCsv(csv);
  assert.deepEqual(await target.getNets(), [4500, -4500]);
});

test("the landlord exports this year's rent ledger", async () => {
  const { landlord, space } = await createChargedProperty(server);
  const { page } = await openScreen(landlord, 'Export', space);

  const csv = await shareFile(page, 'Share rent ledger');

  assert.match(csv, /^2027-01,"Tenant 1",2027-01-25,"Pending","KRW",500000,0,500000,/m);
});
