import assert from 'node:assert/strict';
import { test } from 'node:test';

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

test('acceptance check 11: Urdu mirrors the screen, and amounts still read correctly', async () => {
  const page = await openUrduBalances();

  const headerOrder = await listLeftToRight({
    backButton: page.getByRole('button', { name: 'واپس', exact: true }),
    title: page.getByRole('heading', { name: 'Jeju Trip' }),
    menuButton: page.getByRole('button', { name: 'مزید' }),
  });
  const tabOrder = await listLeftToRight({
    balancesTab: page.getByRole('tab', { name: 'حساب' }),
    expensesTab: page.getByRole('tab', { name: 'اخراجات' }),
  });
  const ownNetText = await page.getByText('+₩25,000').evaluate(getRenderedText);
  await page.getByRole('button', { name: 'آسان کریں' }).click();
  const sentenceText = await page.getByText(/کل .*25,000/).evaluate(getRenderedText);

  assert.deepEqual(headerOrder, ['menuButton', 'title', 'backButton']);
  assert.deepEqual(tabOrder, ['expensesTab', 'balancesTab']);
  assert.equal(ownNetText, '+₩25,000');
  assert.match(sentenceText, /^₩25,000 /);
});

test('mirrors an Urdu row with a Latin name and keeps sign, symbol and digits in order', async () => {
  const page = await openUrduBalances();
  const row = page.getByRole('button', { name: /Member 2/ });
  const amount = row.getByText('25,000');

  const rowOrder = await listLeftToRight({
    avatar: row.getByText('M', { exact: true }),
    name: row.getByText('Member 2'),
    amount,
  });

  assert.deepEqual(rowOrder, ['amount', 'name', 'avatar']);
  assert.equal(await amount.evaluate(getRenderedText), '−₩25,000');
});

test('keeps the session and a queued expense from English to Urdu to Korean offline', async () => {
  const { space, path, members } = await createLedger(server, { memberCount: 2 });
  const app = await openExpensesTab(openApp, members[0], space);
  const { page, navigate, setOffline } = app;
  await setOffline(true);
  await fillExpenseForm(page, { amount: '10000', title: 'Rice' });
  await saveExpense(page);
  await navigate('Settings');

  assert.equal(await selectLanguage(app, 'اردو'), 'rtl');
  assert.equal(await selectLanguage(app, '한국어'), 'ltr');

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
