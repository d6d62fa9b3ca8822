import assert from 'node:assert/strict';
import { test } from 'node:test';

import { generateEmail, signUp } from '../server/test/support/builders.js';
import { createLedger } from '../server/test/support/ledgerBuilders.js';
import { waitUntil } from '../server/test/support/waitUntil.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const environment = setUpEndToEnd();

function waitForRevocation(account) {
  return waitUntil(async () => (await account.get('/profile')).status === 401);
}

async function requestCode(page, email) {
  await page.getByRole('button', { name: 'Sign in with email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByText('Check your email').waitFor();
}

function enterEmailedCode(page, email) {
  const verificationCode = environment.server.mailer.getVerificationCode(email);
  return page.getByRole('textbox', { name: '6-digit code' }).fill(verificationCode);
}

test('signs a new user up and keeps the session after a restart', async () => {
  const { page, reload } = await environment.openApp();
  const email = generateEmail();

  await requestCode(page, email);
  await enterEmailedCode(page, email);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Mira');
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('button', { name: 'Settings' }).waitFor();
  await reload();
  await page.getByRole('button', { name: 'Settings' }).click();

  await page.getByText(email).waitFor();
});

test('signs in with a new code after the first one expired', async () => {
  const { server, openApp } = environment;
  const { email } = await signUp(server);
  const { page } = await openApp();
  await requestCode(page, email);
  server.clock.advance({ minutes: 11 });

  await enterEmailedCode(page, email);
  await page.getByRole('alert').waitFor();
  await page.getByRole('button', { name: 'Send a new code', exact: true }).click();
  await page.getByText('We sent you a new code').waitFor();
  await enterEmailedCode(page, email);

  await page.getByRole('button', { name: 'Settings' }).waitFor();
});

test('revokes the session on sign-out', async () => {
  const account = await signUp(environment.server);
  const { page } = await environment.openApp({ account, route: { name: 'Settings' } });

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign in with email' }).waitFor();

  await waitForRevocation(account);
});

test('revokes a session that was signed out offline once the network returns', async () => {
  const account = await signUp(environment.server);
  const { page, setOffline } = await environment.openApp({ account, route: { name: 'Settings' } });
  await setOffline(true);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign in with email' }).waitFor();
  assert.equal((await account.get('/profile')).status, 200);

  await setOffline(false);

  await waitForRevocation(account);
});

test('deletes an account once its debt is settled, and keeps the history of the others', async () => {
  const { server, openApp } = environment;
  const { space, members, addExpense, addSettlement, getNets } = await createLedger(server);
  const [payer, , debtor] = members;
  const expense = await addExpense(payer, members, { amountMinor: 9000 });
  const { page } = await openApp({ account: debtor, route: { name: 'DeleteAccount' } });

  await page.getByRole('button', { name: 'Pay the ₩3,000 you owe' }).waitFor();
  await addSettlement(debtor, payer, 3000);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await page.getByRole('button', { name: 'Sign in with email' }).waitFor();

  const route = { name: 'ExpenseDetail', params: { spaceId: space.id, expenseId: expense.id } };
  const { page: payerPage } = await openApp({ account: payer, route });
  await payerPage.getByText('Former member', { exact: true }).waitFor();
  assert.deepEqual(await getNets(), [3000, -3000]);
});
