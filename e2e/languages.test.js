import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signUp } from '../server/test/support/builders.js';
import { createLedger } from '../server/test/support/ledgerBuilders.js';
import { fillExpenseForm, openExpensesTab, saveExpense } from './support/expenseSteps.js';
import { getRenderedText, listLeftToRight } from './support/renderedOrder.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

/** Opens Balances in Urdu as 'Member 1', to whom 'Member 2' owes ₩25,000. */
async function openUrduBalances() {
  const { space, members, setNets } = await createLedger(server, { memberCount: 2 });
  await setNets([25_000, -25_000]);
  const [creditor] = members;
  const { body: profile } = await creditor
    .put('/profile', { displayName: 'Member 1', language: 'ur' })
    .expect(200);
  const route = { name: 'Space', params: { spaceId: space.id } };
  const { page } = await openApp({ account: { ...creditor, profile }, route });
  await page.getByText('سب کا حساب').waitFor();
  return page;
}

/** Selects a language on the open Settings screen and returns the resulting layout direction. */
async function selectLanguage({ page, translate }, nativeName) {
  await page.getByRole('radio', { name: nativeName }).click();
  await page.getByRole('radio', { name: nativeName, checked: true }).waitFor();
  const [leftmostName] = await listLeftToRight({
    backButton: page.getByRole('button', { name: await translate('common.back'), exact: true }),
    title: page.getByRole('heading', { name: await translate('settings.title'), exact: true }),
  });
  return leftmostName === 'backButton' ? 'ltr' : 'rtl';
}

test('acceptance check 11: Urdu mirrors the header', async () => {
  const page = await openUrduBalances();

  const headerOrder = await listLeftToRight({
    backButton: page.getByRole('button', { name: 'واپس', exact: true }),
    title: page.getByRole('heading', { name: 'Jeju Trip' }),
    menuButton: page.getByRole('button', { name: 'مزید' }),
  });

  assert.deepEqual(headerOrder, ['menuButton', 'title', 'backButton']);
});

test('acceptance check 11: Urdu mirrors the tabs', async () => {
  const page = await openUrduBalances();

  const tabOrder = await listLeftToRight({
    balancesTab: page.getByRole('tab', { name: 'حساب' }),
    expensesTab: page.getByRole('tab', { name: 'اخراجات' }),
  });

  assert.deepEqual(tabOrder, ['expensesTab', 'balancesTab']);
});

test('acceptance check 11: a positive amount keeps its character order in Urdu', async () => {
  const page = await openUrduBalances();

  assert.equal(await page.getByText('+₩25,000').evaluate(getRenderedText), '+₩25,000');
});

test('acceptance check 11: a negative amount keeps its character order in Urdu', async () => {
  const page = await openUrduBalances();
  const amount = page.getByRole('button', { name: /Member 2/ }).getByText('25,000');

  assert.equal(await amount.evaluate(getRenderedText), '−₩25,000');
});

test('acceptance check 11: an amount keeps its character order in an Urdu sentence', async () => {
  const page = await openUrduBalances();

  await page.getByRole('button', { name: 'آسان کریں' }).click();

  assert.match(await page.getByText(/کل .*25,000/).evaluate(getRenderedText), /^₩25,000 /);
});

test('mirrors an Urdu row that has a Latin name', async () => {
  const page = await openUrduBalances();
  const row = page.getByRole('button', { name: /Member 2/ });

  const rowOrder = await listLeftToRight({
    avatar: row.getByText('M', { exact: true }),
    name: row.getByText('Member 2'),
    amount: row.getByText('25,000'),
  });

  assert.deepEqual(rowOrder, ['amount', 'name', 'avatar']);
});

test('changes the layout direction with the language while offline', async () => {
  const app = await openApp({ account: await signUp(server), route: { name: 'Settings' } });
  await app.setOffline(true);

  assert.equal(await selectLanguage(app, 'اردو'), 'rtl');
  assert.equal(await selectLanguage(app, '한국어'), 'ltr');
});

test('keeps the session and a queued expense from English to Urdu to Korean offline', async () => {
  const { space, path, members } = await createLedger(server, { memberCount: 2 });
  const app = await openExpensesTab(openApp, members[0], space);
  const { page, navigate, setOffline } = app;
  await setOffline(true);
  await fillExpenseForm(page, { amount: '10000', title: 'Rice' });
  await saveExpense(page);
  await navigate('Settings');

  await selectLanguage(app, 'اردو');
  await selectLanguage(app, '한국어');

  await page.getByRole('button', { name: '뒤로' }).click();
  await page.getByRole('button', { name: /Rice.*전송 대기/ }).waitFor();
  const syncResponse = page.waitForResponse((response) => response.request().method() === 'POST');
  await setOffline(false);
  assert.equal((await syncResponse).status(), 201);
  const { body } = await members[1].get(`${path}/expenses`);
  assert.deepEqual(
    body.items.map(({ title }) => title),
    ['Rice'],
  );
});

test("follows the device's language on the first launch", async () => {
  const { page } = await openApp({ language: 'ur-PK' });

  await page.getByText('اپنی زبان منتخب کریں').waitFor();

  assert.equal(await page.getByRole('radio', { checked: true }).textContent(), 'اردو');
});
