import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFriendGroup } from '../server/test/support/builders.js';
import { fillExpenseForm, openExpensesTab, saveExpense } from './support/expenseSteps.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

async function openNewGroup() {
  const group = await createFriendGroup(server);
  return { ...group, ...(await openExpensesTab(openApp, group.members[0], group.space)) };
}

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function addRice(page, amount = '10000') {
  await fillExpenseForm(page, { amount, title: 'Rice' });
  await saveExpense(page);
}

async function openRiceForm(page) {
  await page.getByRole('button', { name: /Rice/ }).click();
  await pressButton(page, 'Edit expense');
}

async function saveAmount(page, amount) {
  await page.getByLabel('Amount', { exact: true }).fill(amount);
  await saveExpense(page);
}

async function listAmounts({ members, path }, resource) {
  const { body } = await members[0].get(`${path}/${resource}`);
  return body.items.map(({ amountMinor }) => amountMinor);
}

/** Lets the server apply each write that has `amountMinor`, and drops its response. */
function dropResponses(page, url, amountMinor, { maxCount = Infinity } = {}) {
  let droppedCount = 0;
  return page.route(url, async (route) => {
    const isMatch = route.request().postDataJSON()?.amountMinor === amountMinor;
    if (!isMatch || droppedCount === maxCount) return route.fallback();
    droppedCount += 1;
    await route.fetch();
    await route.abort();
  });
}

async function openStoredRiceForm() {
  const group = await openNewGroup();
  await addRice(group.page);
  await group.page.getByText('Expense added').waitFor();
  await openRiceForm(group.page);
  return group;
}

test('an edit whose response was lost succeeds on its retry', async () => {
  const group = await openStoredRiceForm();
  const { page } = group;
  await dropResponses(page, '**/expenses/*', 17_000, { maxCount: 1 });
  const retry = page.waitForResponse((response) => response.request().method() === 'PUT');
  await saveAmount(page, '17000');

  assert.equal((await retry).status(), 200);
  await page.getByRole('button', { name: 'Delete expense' }).waitFor();
  assert.deepEqual(await listAmounts(group, 'expenses'), [17_000]);
});

test('an edit corrected after a lost response does not conflict with itself', async () => {
  const group = await openStoredRiceForm();
  const { page } = group;
  await dropResponses(page, '**/expenses/*', 170_000);
  await saveAmount(page, '170000');
  await page.getByText('Saved on this phone').waitFor();
  await pressButton(page, 'Edit expense');
  await saveAmount(page, '17000');

  await page.getByRole('button', { name: 'Delete expense' }).waitFor();
  assert.deepEqual(await listAmounts(group, 'expenses'), [17_000]);
});

test('a new expense corrected after a lost response is stored once, corrected', async () => {
  const group = await openNewGroup();
  const { page } = group;
  await dropResponses(page, '**/expenses', 170_000);
  await addRice(page, '170000');
  await page.getByText('Saved on this phone').waitFor();
  await openRiceForm(page);
  await saveAmount(page, '17000');

  await page.getByText('Added by').waitFor();
  assert.deepEqual(await listAmounts(group, 'expenses'), [17_000]);
});

test('an expense edited while the network returns reaches the server only corrected', async () => {
  const group = await openNewGroup();
  const { page, setOffline, members, path } = group;
  await setOffline(true);
  await addRice(page, '170000');
  await openRiceForm(page);
  const refetch = page.waitForResponse('**/members');
  await setOffline(false);
  await refetch;
  await saveAmount(page, '17000');

  await page.getByText('Added by').waitFor();
  const { items } = (await members[0].get(`${path}/expenses`)).body;
  assert.deepEqual(
    items.map(({ amountMinor, version }) => ({ amountMinor, version })),
    [{ amountMinor: 17_000, version: 1 }],
  );
});

async function queueWonAndChangeToDollars() {
  const group = await openNewGroup();
  await group.setOffline(true);
  await addRice(group.page, '50000');
  await group.members[0].patch(group.path, { currency: 'USD' }).expect(200);
  await group.setOffline(false);
  await group.page.getByRole('button', { name: /₩50,000.*Needs attention/ }).waitFor();
  return group;
}

test('won queued while the group changes to dollars is not stored', async () => {
  const group = await queueWonAndChangeToDollars();

  assert.deepEqual(await listAmounts(group, 'expenses'), []);
});

test('an amount in the previous currency is typed again in the new one', async () => {
  const group = await queueWonAndChangeToDollars();
  const { page } = group;
  await page.getByText('$0.00').first().waitFor();
  await openRiceForm(page);
  assert.equal(await page.getByLabel('Amount', { exact: true }).inputValue(), '');
  await saveAmount(page, '35');

  await page.getByText('Added by').waitFor();
  assert.deepEqual(await listAmounts(group, 'expenses'), [3500]);
});

test('a settlement corrected after a lost response is stored once, corrected', async () => {
  const group = await openNewGroup();
  const { page, navigate, space } = group;
  async function saveSettlement(amount) {
    await page.getByLabel('Amount', { exact: true }).fill(amount);
    await pressButton(page, 'Save payment');
  }
  await dropResponses(page, '**/settlements', 170_000);
  await navigate('Space', { spaceId: space.id, screen: 'Balances' });
  await pressButton(page, 'Record payment');
  await saveSettlement('170000');
  await page.getByText('Saved on this phone').waitFor();
  await page.getByRole('button', { name: /Pending sync/ }).click();
  await pressButton(page, 'Edit payment');
  await saveSettlement('17000');

  await page.getByRole('button', { name: /You paid.*₩17,000/ }).waitFor();
  assert.deepEqual(await listAmounts(group, 'settlements'), [17_000]);
});
