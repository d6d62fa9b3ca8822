import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBody } from '../server/test/support/apiClient.js';
import { addDepositEntry, getDepositPath } from '../server/test/support/depositBuilders.js';
import {
  createChargedProperty,
  createRentedProperty,
} from '../server/test/support/rentBuilders.js';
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

test('the move-out statement clears as the rent is paid and the deposit refunded', async () => {
  const property = await createChargedProperty(server, { terms: { endDate: '2027-01-31' } });
  const { space, landlord, tenant, chargePath } = property;
  await addDepositEntry(property, tenant, { amountMinor: 3_000_000 });
  const route = { name: 'MoveOut', params: { spaceId: space.id, memberId: tenant.memberId } };
  const { page } = await openApp({ account: landlord, route });
  await page.getByText('2 things to clear').waitFor();

  await getBody(landlord.put(`${chargePath}/payment`));
  await page.getByText('1 thing to clear').waitFor();
  await page.getByRole('button', { name: 'Record refund' }).click();
  await page.getByRole('button', { name: 'Save entry' }).click();

  await page.getByText('All clear').waitFor();
  const { refundedMinor } = await getBody(tenant.get(getDepositPath(property, tenant)));
  assert.equal(refundedMinor, 3_000_000);
});
