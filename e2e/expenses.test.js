import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createProperty } from '../server/test/support/builders.js';
import { fillExpenseForm, openExpensesTab, saveExpense } from './support/expenseSteps.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

async function openNewProperty(pageOptions) {
  const property = await createProperty(server, { tenantCount: 3 });
  const { page } = await openExpensesTab(openApp, property.tenants[0], property.space, pageOptions);
  return { ...property, page };
}

async function typePercentages(page, percentages) {
  await page.getByRole('tab', { name: 'Percentage' }).click();
  for (const [index, percentage] of percentages.entries()) {
    await page
      .getByLabel(/^Percentage for/)
      .nth(index)
      .fill(percentage);
  }
}

async function pickDay(page, { day, isPreviousMonth = false }) {
  await page.getByRole('button', { name: /^Date,/ }).click();
  if (isPreviousMonth) await page.getByRole('button', { name: 'Previous month' }).last().click();
  await page.getByRole('button', { name: day, exact: true }).click();
}

test('acceptance check 1: an equal split of ₩10,000 gives 3,334, 3,333 and 3,333', async () => {
  const { page, path, tenants } = await openNewProperty();
  await fillExpenseForm(page, { amount: '10000', title: 'Rice' });
  await saveExpense(page);
  await page.getByRole('button', { name: /Rice.*You paid/ }).click();
  await page.getByText('Split equally').waitFor();

  const shares = await page
    .getByText(/^₩3,33\d$/)
    .filter({ visible: true })
    .allTextContents();
  assert.deepEqual(shares.slice(-3), ['₩3,334', '₩3,333', '₩3,333']);
  const { items } = (await tenants[0].get(`${path}/balances`)).body;
  assert.deepEqual(
    items.map(({ netMinor }) => netMinor),
    [0, 6666, -3333, -3333],
  );
});

test('acceptance check 2: a 50 / 30 / 15 split is blocked with "must total 100%"', async () => {
  const { page } = await openNewProperty();
  await fillExpenseForm(page, { amount: '60000', title: 'Gas' });
  await typePercentages(page, ['50', '30', '15']);

  await page.getByText('Shares must total 100%').waitFor();
  assert.equal(await page.getByRole('button', { name: 'Save expense' }).isDisabled(), true);
});

test('acceptance check 4: an expense dated the 1st of last month is in that total only', async () => {
  const { page } = await openNewProperty({ timeZone: 'America/Los_Angeles' });
  await fillExpenseForm(page, { amount: '12000', title: 'Water' });
  await pickDay(page, { day: '1', isPreviousMonth: true });
  await saveExpense(page);
  await page.getByText('No expenses in March').waitFor();
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('button', { name: /^Feb 1 Water/ }).waitFor();

  const total = await page.getByText('House total').locator('..').textContent();
  assert.equal(total, 'House total₩12,000');
});

test('defaults to 1 March at 08:00 on 1 March in Seoul', async () => {
  server.clock.set('2027-02-28T23:00:00Z');
  const { page, path, tenants } = await openNewProperty();
  await fillExpenseForm(page, { amount: '5000', title: 'Bread' });
  await saveExpense(page);
  await page.getByRole('button', { name: /Bread.*You paid/ }).waitFor();

  const { items } = (await tenants[0].get(`${path}/expenses`)).body;
  assert.equal(items[0].expenseDate, '2027-03-01');
});

test('keeps retyped percentages of the usual split when the expense is reopened', async () => {
  const { page } = await openNewProperty();
  await fillExpenseForm(page, { amount: '40000', title: 'Gas' });
  await typePercentages(page, ['50', '25', '25']);
  await saveExpense(page);
  await fillExpenseForm(page, { amount: '60000', title: 'Power' });
  await page.getByRole('button', { name: 'Use the usual split' }).click();
  const inputs = page.getByLabel(/^Percentage for/);
  await inputs.nth(1).fill('30');
  await inputs.nth(2).fill('20');
  await saveExpense(page);
  await page.getByRole('button', { name: /Power.*You paid/ }).click();
  await page.getByRole('button', { name: 'Edit expense' }).click();
  await inputs.first().waitFor();

  const values = await inputs.evaluateAll((elements) => elements.map(({ value }) => value));
  assert.deepEqual(values, ['50', '30', '20']);
});

test('finds a deleted expense by search after Undo', async () => {
  const { page } = await openNewProperty();
  await fillExpenseForm(page, { amount: '9000', title: 'Light bulbs' });
  await saveExpense(page);
  await page.getByRole('button', { name: /Light bulbs.*You paid/ }).click();
  await page.getByRole('button', { name: 'Delete expense' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByText('No expenses in March').waitFor();
  await page.getByRole('button', { name: 'Undo' }).click();
  await page.getByRole('button', { name: 'Search expenses' }).click();
  await page.getByRole('textbox', { name: 'Search expenses' }).fill('BULB');

  assert.equal(await page.getByText('1 expense').locator('..').textContent(), '1 expense₩9,000');
});

test('shows a restored expense in a list whose rows were measured while hidden', async () => {
  const { space, tenants } = await createProperty(server, { tenantCount: 3 });
  const route = { name: 'Space', params: { spaceId: space.id } };
  const { page } = await openApp({ account: tenants[0], route });
  await fillExpenseForm(page, { amount: '9000', title: 'Light bulbs' });
  await saveExpense(page);
  await page.getByRole('tab', { name: 'Expenses' }).click();
  const row = page.getByRole('button', { name: /Light bulbs.*You paid/ });
  await row.click();
  await page.getByRole('button', { name: 'Edit expense' }).click();
  await page.getByLabel('Amount', { exact: true }).fill('12000');
  await saveExpense(page);
  await page.getByRole('button', { name: 'Delete expense' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByText('No expenses in March').waitFor();

  await page.getByRole('button', { name: 'Undo' }).click();

  assert.match(await row.textContent(), /₩12,000/);
});
