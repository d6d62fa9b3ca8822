import assert from 'node:assert/strict';
import { test } from 'node:test';

import { generateEmail, signIn, signUp } from '../server/test/support/builders.js';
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

/** Signs a new account up through the screens, and waits for Home. */
async function signUpInApp(page, email) {
  await requestCode(page, email);
  await enterEmailedCode(page, email);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Mira');
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('button', { name: 'Settings' }).waitFor();
}

/** Creates a group in which `debtor` owes `payer` ₩3,000, and opens the debtor's DeleteAccount. */
async function openDeletionWithDebt() {
  const ledger = await createLedger(environment.server);
  const [payer, , debtor] = ledger.members;
  const expense = await ledger.addExpense(payer, ledger.members, { amountMinor: 9000 });
  const { page } = await environment.openApp({ account: debtor, route: { name: 'DeleteAccount' } });
  await page.getByRole('button', { name: 'Pay the ₩3,000 you owe' }).waitFor();
  return { ...ledger, payer, debtor, expense, page };
}

async function confirmDeletion(page) {
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await page.getByRole('button', { name: 'Sign in with email' }).waitFor();
}

test('signs a new user up', async () => {
  const { page } = await environment.openApp();
  const email = generateEmail();

  await signUpInApp(page, email);

  const { profile } = await signIn(environment.server, email);
  assert.equal(profile.displayName, 'Mira');
});

test('keeps the session after a restart', async () => {
  const { page, reload } = await environment.openApp();
  const email = generateEmail();
  await signUpInApp(page, email);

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

test('deletes an account once its debt is settled', async () => {
  const { page, payer, debtor, addSettlement, getNets } = await openDeletionWithDebt();
  await addSettlement(debtor, payer, 3000);

  await confirmDeletion(page);

  assert.deepEqual(await getNets(), [3000, -3000]);
});

test('shows a deleted account as a former member in an earlier expense', async () => {
  const { page, space, payer, debtor, expense, addSettlement } = await openDeletionWithDebt();
  await addSettlement(debtor, payer, 3000);
  await confirmDeletion(page);

  const route = { name: 'ExpenseDetail', params: { spaceId: space.id, expenseId: expense.id } };
  const { page: payerPage } = await environment.openApp({ account: payer, route });

  await payerPage.getByText('Former member', { exact: true }).waitFor();
});

test('changes the email from Settings, and can then start another change', async () => {
  const account = await signUp(environment.server);
  const email = generateEmail();
  const { page } = await environment.openApp({ account, route: { name: 'Settings' } });
  await page.getByRole('button', { name: 'Change email' }).click();
  await page.getByRole('textbox', { name: 'New email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByText('Check your email').waitFor();

  await enterEmailedCode(page, email);
  await page.getByText('Check your email').waitFor({ state: 'detached' });

  assert.equal((await account.get('/profile')).body.email, email);
  await page.getByRole('button', { name: 'Change email' }).click();
  await page.getByRole('textbox', { name: 'New email' }).waitFor();
});

test('signs a lost phone out from the list of phones', async () => {
  const account = await signUp(environment.server);
  const { page: lostPage } = await environment.openApp();
  await requestCode(lostPage, account.email);
  await enterEmailedCode(lostPage, account.email);
  await lostPage.getByRole('button', { name: 'Settings' }).waitFor();
  const { page } = await environment.openApp({ account, route: { name: 'SignedInPhones' } });

  await page.getByRole('button', { name: 'Sign out Browser preview' }).click();
  await page.getByText('Sign out Browser preview?').waitFor();
  await page.getByRole('button', { name: 'Sign out', exact: true }).last().click();

  await page.getByText('You’re not signed in anywhere else.').waitFor();
  await lostPage.getByRole('button', { name: 'Sign in with email' }).waitFor();
});
