import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBody } from '../server/test/support/apiClient.js';
import { createMixedPortfolio } from '../server/test/support/dashboardBuilders.js';
import { createChargedProperty, postReceipt } from '../server/test/support/rentBuilders.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

/** Returns the count drawn above each of the three status labels on a property's card. */
async function readCounts(page, propertyName) {
  const card = page.getByRole('button', { name: new RegExp(`^${propertyName}`) });
  const matches = (await card.innerText()).matchAll(/(\d+)\s+(Paid|Pending|Overdue)/g);
  return Object.fromEntries([...matches].map(([, count, status]) => [status, Number(count)]));
}

test('acceptance check 8: the dashboard counts match 5 charges in 2 properties', async () => {
  const { landlord } = await createMixedPortfolio(server);

  const { page } = await openApp({ account: landlord });

  assert.deepEqual(await readCounts(page, 'Mapo House'), { Paid: 1, Pending: 2, Overdue: 0 });
  assert.deepEqual(await readCounts(page, 'Sinchon Flat'), { Paid: 1, Pending: 0, Overdue: 1 });
});

test('an open dashboard shows a new receipt and opens it for review', async () => {
  const property = await createChargedProperty(server);
  const { page } = await openApp({ account: property.landlord });
  await page.getByText('Collected in January').waitFor();

  await getBody(postReceipt(property));
  await page.getByRole('button', { name: '1 receipt to review' }).click();

  await page.getByRole('button', { name: 'Verify' }).waitFor();
});
