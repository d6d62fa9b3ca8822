import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLedger } from '../server/test/support/ledgerBuilders.js';
import { openExpensesTab } from './support/expenseSteps.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

test('a category of a trip’s insights opens the expenses behind its total', async () => {
  const { space, members, addExpense } = await createLedger(server);
  const [user] = members;
  await addExpense(user, members, { title: 'Train', amountMinor: 60_000, category: 'transport' });
  await addExpense(user, members, { title: 'Train refund', category: 'transport', isRefund: true });
  await addExpense(user, members, { title: 'Snacks', expenseDate: '2027-03-06' });
  const { page } = await openExpensesTab(openApp, user, space);
  await page.getByRole('button', { name: 'Insights' }).click();

  await page.getByRole('button', { name: 'Transport 85% ₩51,000' }).click();

  await page.getByRole('button', { name: 'Remove filter: Transport' }).waitFor();
  assert.equal(await page.getByText('2 expenses').locator('..').textContent(), '2 expenses₩51,000');
});
