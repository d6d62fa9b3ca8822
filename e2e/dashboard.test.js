import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { getBody } from '../server/test/support/apiClient.js';
import { createMixedPortfolio } from '../server/test/support/dashboardBuilders.js';
import { createChargedProperty, postReceipt } from '../server/test/support/rentBuilders.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

/** Returns the count in each of the three status badges of a property's row. */
async function readCounts(page, propertyName) {
  const row = page.getByRole('button', { name: new RegExp(`^${propertyName}\\. Paid`) });
  const matches = (await row.innerText()).matchAll(/(\d+)\s+(paid|pending|overdue)/g);
  return Object.fromEntries([...matches].map(([, count, status]) => [status, Number(count)]));
}

test('acceptance check 8: the dashboard counts match 5 charges in 2 properties', async () => {
  const { landlord } = await createMixedPortfolio(server);

  const { page } = await openApp({ account: landlord });

  assert.deepEqual(await readCounts(page, 'Mapo House'), { paid: 1, pending: 2, overdue: 0 });
  assert.deepEqual(await readCounts(page, 'Sinchon Flat'), { paid: 1, pending: 0, overdue: 1 });
});

test('an open dashboard shows a new receipt and opens it for review', async () => {
  const property = await createChargedProperty(server);
  const { page } = await openApp({ account: property.landlord });
  await page.getByText('Collected for January').waitFor();

  await getBody(postReceipt(property));
  await page.getByRole('button', { name: '1 receipt to review' }).click();

  await page.getByRole('button', { name: 'Verify', exact: true }).waitFor();
});

test('the year view exports a payment with its real date', async () => {
  const { landlord, chargePath } = await createChargedProperty(server);
  await getBody(landlord.put(`${chargePath}/payment`, { paidDate: '2027-01-07' }));
  const { page } = await openApp({ account: landlord });
  await page.getByRole('button', { name: '2027 totals' }).click();

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export all payments' }).click();

  const csv = await readFile(await (await downloadPromise).path(), 'utf8');
  assert.match(csv, /2027-01-07.*Tenant 1.*500000/);
});
