import assert from 'node:assert/strict';
import { test } from 'node:test';

import { generateEmail } from '../server/test/support/builders.js';
import { fillExpenseForm, saveExpense } from './support/expenseSteps.js';
import { readCodeFromChecklist } from './support/inviteSteps.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

async function signUpThroughScreens(displayName) {
  const { page } = await openApp();
  const email = generateEmail();
  await page.getByRole('button', { name: 'Sign in with email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByText('Check your email').waitFor();
  await page
    .getByRole('textbox', { name: '6-digit code' })
    .fill(server.mailer.getVerificationCode(email));
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName);
  await page.getByRole('button', { name: 'Get started' }).click();
  return page;
}

/** Returns the invite code, and leaves `page` on the Balances tab. */
async function createResidentProperty(page, name) {
  await page.getByRole('button', { name: 'Create property' }).click();
  await page.getByLabel('Property name').fill(name);
  await page.getByRole('checkbox', { name: 'I live here' }).click();
  await page.getByRole('button', { name: 'Create property' }).last().click();
  const inviteCode = await readCodeFromChecklist(page);
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 10, y: 10 } });
  await page.getByRole('button', { name: 'Back' }).last().click();
  return inviteCode;
}

async function joinByCode(page, inviteCode, name) {
  await page.getByRole('button', { name: 'Join with code' }).click();
  await page.getByLabel('Invite code', { exact: true }).fill(inviteCode);
  await page.getByRole('button', { name: `Join ${name}` }).click();
}

test('two new users go from sign-up to a settled expense', async () => {
  const organiserPage = await signUpThroughScreens('Sita');
  const tenantPage = await signUpThroughScreens('Minjun');
  await joinByCode(
    tenantPage,
    await createResidentProperty(organiserPage, 'Mapo House'),
    'Mapo House',
  );
  await tenantPage.getByText('Nothing to split yet').waitFor();
  await organiserPage.getByText('2 members').last().waitFor();

  await fillExpenseForm(organiserPage, { amount: '60000', title: 'Gas bill' });
  await saveExpense(organiserPage);
  await tenantPage.getByRole('button', { name: 'You owe ₩30,000' }).waitFor();

  await tenantPage.getByRole('button', { name: 'Simplify' }).click();
  await tenantPage.getByRole('button', { name: 'Mark settled: You pay Sita' }).click();
  await tenantPage.getByText('Everyone is settled up').waitFor();
  await organiserPage.getByText('Minjun paid you').waitFor();
  await organiserPage.getByText('You’re all settled').waitFor();

  assert.equal(await organiserPage.getByRole('button', { name: /all settled$/ }).count(), 2);
});
