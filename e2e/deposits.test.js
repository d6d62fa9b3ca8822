import { test } from 'node:test';
import { addDepositEntry } from '../server/test/support/depositBuilders.js';
import { createRentedProperty } from '../server/test/support/rentBuilders.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

test("a deduction by the landlord appears on the tenant's open deposit", async () => {
  const property = await createRentedProperty(server);
  await addDepositEntry(property, property.tenant, { amountMinor: 3_000_000 });
  const route = { name: 'Deposits', params: { spaceId: property.space.id } };
  const { page: tenantPage } = await openApp({ account: property.tenant, route });
  const { page } = await openApp({ account: property.landlord, route });

  await page.getByRole('button', { name: 'Tenant 1' }).click();
  await page.getByRole('button', { name: 'Add entry' }).click();
  await page.getByRole('tab', { name: 'Deduction' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('80000');
  await page.getByRole('textbox', { name: 'What is it for?' }).fill('Broken window');
  await page.getByRole('button', { name: 'Save entry' }).click();

  await tenantPage.getByText('Broken window').waitFor();
  await tenantPage.getByText('₩2,920,000').waitFor();
});
