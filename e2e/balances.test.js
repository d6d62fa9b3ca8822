import { sumIntegers } from '@hanjip/domain/allocation';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createProperty } from '../server/test/support/builders.js';
import { buildEdit, buildExpense, createLedger } from '../server/test/support/ledgerBuilders.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

async function openScreen(account, space, name) {
  const { page } = await openApp({ account, route: { name, params: { spaceId: space.id } } });
  return page;
}

async function openSimplify(account, space) {
  const page = await openScreen(account, space, 'Space');
  await page.getByRole('button', { name: 'Simplify' }).click();
  await page.getByText(/in total/).waitFor();
  return page;
}

test('acceptance check 3: Simplify gives at most 3 transfers that total ₩40,000', async () => {
  const { space, path, landlord, tenants } = await createProperty(server, {
    tenantCount: 3,
    isResident: true,
  });
  const [memberA, memberB, memberC, memberD] = [landlord, ...tenants];
  const debts = [
    [memberA, memberC, 15_000],
    [memberA, memberD, 15_000],
    [memberB, memberC, 10_000],
  ];
  for (const [payer, debtor, amountMinor] of debts) {
    await payer
      .post(`${path}/expenses`, buildExpense(payer, [debtor], { amountMinor }))
      .expect(201);
  }

  const page = await openSimplify(memberA, space);

  const amountTexts = await page
    .getByRole('dialog')
    .getByText(/^₩[\d,]+$/)
    .allTextContents();
  const [totalMinor, ...transferAmounts] = amountTexts.map((text) =>
    Number(text.replace(/\D/g, '')),
  );
  assert.deepEqual(transferAmounts, [25_000, 5000, 10_000]);
  assert.deepEqual([totalMinor, sumIntegers(transferAmounts)], [40_000, 40_000]);
});

test('records an outdated transfer through the prefilled settlement form', async () => {
  const { space, members, setNets, addExpense, getNets } = await createLedger(server, {
    memberCount: 2,
  });
  await setNets([25_000, -25_000]);
  const page = await openSimplify(members[1], space);
  await addExpense(members[0], members, { amountMinor: 6000 });
  await page.getByText('Balances have changed').waitFor();

  await page.getByRole('button', { name: 'Mark settled' }).click();
  await page.getByRole('button', { name: 'Save payment' }).click();

  await page.getByText('You paid Member 1').waitFor();
  assert.deepEqual(await getNets(), [3000, -3000]);
});

test('shows an edit in the history and restores the deleted expense', async () => {
  const { space, path, members, addExpense, getNets } = await createLedger(server, {
    memberCount: 2,
  });
  const [manager, creator] = members;
  const expense = await addExpense(creator, members);
  await manager.put(`${path}/expenses/${expense.id}`, buildEdit(expense, { amountMinor: 12_000 }));
  await manager.delete(`${path}/expenses/${expense.id}`);
  const page = await openScreen(creator, space, 'Activity');
  await page
    .getByRole('button', { name: /₩12,000 Edited by Member 1.*Amount changed from ₩9,000/ })
    .waitFor();

  await page.getByRole('button', { name: 'Restore Groceries' }).click();

  await page.getByText('Restored by you').waitFor();
  assert.deepEqual(await getNets(), [-6000, 6000]);
});

test('lets a debtor copy the account number that the receiver saved', async () => {
  const { space, members, setNets } = await createLedger(server, { memberCount: 2 });
  await setNets([25_000, -25_000]);
  const receiverPage = await openSimplify(members[0], space);
  await receiverPage
    .getByRole('dialog')
    .getByRole('button', { name: 'Add your bank details' })
    .click();
  await receiverPage.getByLabel('Bank', { exact: true }).fill('Woori');
  await receiverPage.getByLabel('Account number').fill('1002-345-678901');
  await receiverPage.getByRole('button', { name: 'Save' }).click();
  await receiverPage.getByText('Bank details saved').waitFor();
  const debtorPage = await openSimplify(members[1], space);

  await debtorPage.getByRole('button', { name: 'Copy account number' }).click();

  await debtorPage.getByText('Copied').waitFor();
  assert.equal(await debtorPage.evaluate(() => navigator.clipboard.readText()), '1002-345-678901');
});
