import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { getBody } from '../server/test/support/apiClient.js';
import { addDepositEntry } from '../server/test/support/depositBuilders.js';
import {
  createTenantAccount,
  getAccount,
  getMoveOut,
  getPeriodCharge,
  settleMoveOut,
} from '../server/test/support/rentAccountBuilders.js';
import { postReceipt, verifyReceipt } from '../server/test/support/rentBuilders.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

async function openRoute(account, name, { space, tenant }, params) {
  const route = { name, params: { spaceId: space.id, memberId: tenant.memberId, ...params } };
  const { page } = await openApp({ account, route });
  return page;
}

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function fillAmount(page, text) {
  return page.getByRole('textbox', { name: 'Amount' }).fill(text);
}

test("a part payment leaves the rest on the tenant's open Rent tab", async () => {
  const property = await createTenantAccount(server);
  const tenantPage = await openRoute(property.tenant, 'Space', property, { screen: 'Rent' });
  const page = await openRoute(property.landlord, 'TenantAccount', property);

  await pressButton(page, 'Record payment');
  await fillAmount(page, '200000');
  await page.getByText('₩300,000 left').waitFor();
  await pressButton(page, 'Save');

  await tenantPage.getByText('₩300,000 left').waitFor();
  assert.equal((await getAccount(property)).outstandingMinor, 300_000);
});

test('"I paid" is verified with a corrected amount', async () => {
  const property = await createTenantAccount(server);
  const { id: chargeId } = await getPeriodCharge(property, '2027-01');
  const tenantPage = await openRoute(property.tenant, 'Space', property, { screen: 'Rent' });
  const page = await openRoute(property.landlord, 'ChargeDetail', property, { chargeId });

  await pressButton(tenantPage, 'I paid');
  await pressButton(tenantPage, 'Send for confirmation');
  await pressButton(page, 'Verify with changes');
  await fillAmount(page, '450000');
  await pressButton(page, 'Verify payment');

  await tenantPage.getByText('₩50,000 left').waitFor();
  const [{ amountMinor, method }] = (await getAccount(property)).payments;
  assert.deepEqual({ amountMinor, method }, { amountMinor: 450_000, method: 'cash' });
});

test('moving out takes a part month and unpaid rent from the deposit, then removes the tenant', async () => {
  const property = await createTenantAccount(server, { terms: { endDate: '2027-02-10' } });
  await addDepositEntry(property, property.tenant, { amountMinor: 3_000_000 });
  const page = await openRoute(property.landlord, 'MoveOut', property);

  await page.getByRole('button', { name: /Charge only Feb 5/ }).click();
  await pressButton(page, 'Save');
  await page.getByText('Takes ₩607,143 of rent from the deposit').waitFor();
  await pressButton(page, 'Record refund');
  await pressButton(page, 'Yes, settle');
  await page.getByText('All clear').waitFor();
  await pressButton(page, 'Remove Tenant 1');
  await pressButton(page, 'Remove');
  await page.getByRole('button', { name: 'Remove Tenant 1' }).waitFor({ state: 'detached' });

  const { settlement, deposit } = await getMoveOut(property);
  assert.equal(settlement.refundMinor, 2_392_857);
  assert.equal(deposit.hasLeft, true);
});

test('a part month lists the charge that it changes before saving', async () => {
  const property = await createTenantAccount(server, { terms: { endDate: '2027-01-10' } });
  const page = await openRoute(property.landlord, 'MoveOut', property);

  await page.getByRole('button', { name: /Charge only Jan 5/ }).click();
  await fillAmount(page, '100000');

  await page.getByText(/₩100,000.*₩500,000/).waitFor();
});

async function createDepartedTenant() {
  const property = await createTenantAccount(server, { terms: { endDate: '2027-01-10' } });
  const { landlord, tenant, memberPath } = property;
  const { path: chargePath } = await getPeriodCharge(property, '2027-01');
  await getBody(verifyReceipt(property, await getBody(postReceipt({ tenant, chargePath }))));
  await addDepositEntry(property, tenant, { amountMinor: 3_000_000 });
  await settleMoveOut(property);
  await getBody(landlord.delete(memberPath));
  return property;
}

async function openPastHome() {
  const { tenant, space } = await createDepartedTenant();
  const { page } = await openApp({ account: tenant, route: { name: 'Settings' } });
  await page.getByRole('button', { name: /Past homes/ }).click();
  await page.getByRole('button', { name: space.name }).click();
  return page;
}

test('a former tenant opens their receipt from Past homes', async () => {
  const page = await openPastHome();

  const photoResponse = page.waitForResponse(/past-homes\/.*\/file$/);
  await page.getByRole('button', { name: /Receipt verified/ }).click();

  assert.equal((await photoResponse).status(), 200);
});

test('a former tenant shares their move-out statement from Past homes', async () => {
  const page = await openPastHome();

  await page.getByRole('button', { name: /Move-out statement/ }).click();
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share PDF');

  assert.match(await readFile(await (await download).path(), 'utf8'), /Returned.*₩3,000,000/);
});
