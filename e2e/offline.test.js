import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createProperty } from '../server/test/support/builders.js';
import { fillExpenseForm, openExpensesTab, saveExpense } from './support/expenseSteps.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

async function openNewProperty() {
  const property = await createProperty(server, { tenantCount: 2 });
  const app = await openExpensesTab(openApp, property.tenants[0], property.space);
  return { ...property, ...app };
}

async function addRice(page) {
  await fillExpenseForm(page, { amount: '10000', title: 'Rice' });
  await saveExpense(page);
}

async function listTitles({ tenants, path }) {
  return (await tenants[0].get(`${path}/expenses`)).body.items.map(({ title }) => title);
}

test('acceptance check 10: an offline expense is pending, then reaches the other members', async () => {
  const { page, setOffline, tenants, space } = await openNewProperty();
  const { page: otherPage } = await openExpensesTab(openApp, tenants[1], space);
  await setOffline(true);
  await addRice(page);
  await page.getByRole('button', { name: /Rice.*Pending sync/ }).waitFor();
  assert.equal(await otherPage.getByText('Rice').count(), 0);

  await setOffline(false);

  await otherPage.getByRole('button', { name: /Rice.*you owe ₩5,000/ }).waitFor();
  await page.getByRole('button', { name: /Rice.*Pending sync/ }).waitFor({ state: 'detached' });
});

test('keeps the cache and the outbox through a cold start without a connection', async () => {
  const property = await openNewProperty();
  const { page, setOffline, reload, navigate, space } = property;
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('categoryTotals'));
  await setOffline(true);
  await addRice(page);
  await reload();
  await navigate('Space', { spaceId: space.id, screen: 'Expenses' });
  await page.getByRole('button', { name: /Rice.*Pending sync/ }).waitFor();
  await setOffline(false);
  await page.getByRole('button', { name: /Rice.*You paid/ }).waitFor();

  assert.deepEqual(await listTitles(property), ['Rice']);
});

test('stores an expense once when the response is lost after the commit', async () => {
  const property = await openNewProperty();
  const { page } = property;
  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  await page.route('**/expenses', dropResponse, { times: 1 });
  const retry = page.waitForResponse((response) => response.request().method() === 'POST');
  await addRice(page);

  assert.equal((await retry).status(), 200);
  assert.deepEqual(await listTitles(property), ['Rice']);
});

test('lets the user fix a queued expense whose participant left meanwhile', async () => {
  const property = await openNewProperty();
  const { page, setOffline, tenants, path } = property;
  await setOffline(true);
  await addRice(page);
  await tenants[1].delete(`${path}/members/${tenants[1].memberId}`).expect(204);
  await setOffline(false);
  await page.getByText('Needs attention').click();
  await page.getByRole('button', { name: 'Edit expense' }).click();
  await page.getByText('Has left', { exact: true }).click();
  await saveExpense(page);
  await page.getByText('Added by').waitFor();

  assert.deepEqual(await listTitles(property), ['Rice']);
});
