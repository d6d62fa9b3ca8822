import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setSeoulTime } from '../server/test/support/clock.js';
import {
  createChargedProperty,
  createRentedProperty,
  getCharge,
  listCharges,
  RECEIPT_JPEG,
} from '../server/test/support/rentBuilders.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

async function openRentTab(account, space) {
  const route = { name: 'Space', params: { spaceId: space.id, screen: 'Rent' } };
  const { page } = await openApp({ account, route });
  return page;
}

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function waitForBadge(page, label) {
  return page.getByText(label, { exact: true }).filter({ visible: true }).first().waitFor();
}

async function uploadReceipt(page, buttonName) {
  await pressButton(page, buttonName);
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await chooser).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: RECEIPT_JPEG });
  await pressButton(page, 'Send receipt');
}

test('acceptance check 7: a rejected receipt turns overdue, is uploaded again and is verified', async () => {
  const property = await createChargedProperty(server, { date: '2027-01-24' });
  const { space, landlord, tenant } = property;
  const landlordPage = await openRentTab(landlord, space);
  const tenantPage = await openRentTab(tenant, space);

  await uploadReceipt(tenantPage, 'Upload receipt');
  await pressButton(landlordPage, 'Reject');
  await landlordPage.getByRole('radio', { name: /isn’t readable/ }).click();
  await pressButton(landlordPage, 'Reject receipt');
  await waitForBadge(tenantPage, 'Rejected');
  await tenantPage
    .getByRole('alert')
    .getByText('The amount isn’t readable in the photo.')
    .waitFor();

  await setSeoulTime(server, '2027-01-26');
  const laterTenantPage = await openRentTab(tenant, space);
  await waitForBadge(laterTenantPage, 'Overdue');

  await uploadReceipt(laterTenantPage, 'Upload receipt again');
  await waitForBadge(laterTenantPage, 'Submitted');
  await pressButton(landlordPage, 'Verify');
  await waitForBadge(laterTenantPage, 'Paid');

  const { receipts } = await getCharge(property);
  assert.deepEqual(
    receipts.map((receipt) => receipt.decision),
    ['verified', 'rejected'],
  );
});

test("acceptance check 6: the landlord sets a joined tenant's own rent", async () => {
  const property = await createRentedProperty(server, { tenantCount: 2 });
  const joinedTenant = property.tenants[1];
  const page = await openRentTab(property.landlord, property.space);

  await page.getByRole('button', { name: /Tenant 2.*Rent not set/ }).click();
  await page.getByRole('textbox', { name: 'Monthly rent' }).fill('450000');
  await page.getByText('First charge: ₩450,000').waitFor();
  await page.getByText('Due Jan 25, 2027').waitFor();
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: /Tenant 2.*450,000.*Pending/ }).waitFor();

  const [charge] = await listCharges(property, joinedTenant);
  assert.deepEqual([charge.amountMinor, charge.dueDate], [450_000, '2027-01-25']);
});
