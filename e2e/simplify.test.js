import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createLedger } from '../server/test/support/ledgerBuilders.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';
import { getStableBox } from './support/stableBox.js';

const { server, openApp } = setUpEndToEnd();

async function openSimplify(account, space) {
  const route = { name: 'Space', params: { spaceId: space.id } };
  const { page } = await openApp({ account, route });
  await page.getByRole('button', { name: 'Simplify' }).click();
  await page.getByText(/in total/).waitFor();
  return page;
}

test('records one payment when the middle transfer is tapped twice', async () => {
  const { space, members, setNets, getNets } = await createLedger(server, { memberCount: 4 });
  await setNets([60_000, -30_000, -20_000, -10_000]);
  const page = await openSimplify(members[0], space);
  const button = page.getByRole('button', { name: 'Mark settled: Member 3' });
  const { x, y, width, height } = await getStableBox(button);
  const tapButtonPosition = () => page.mouse.click(x + width / 2, y + height / 2);

  await tapButtonPosition();
  await page.getByText('Settled', { exact: true }).waitFor();
  await tapButtonPosition();

  await getStableBox(page.getByRole('button', { name: 'Mark settled: Member 4' }));
  await page.getByText('2 transfers to go').waitFor();
  assert.deepEqual(await getNets(), [40_000, -30_000, 0, -10_000]);
});

test('moves no control when a transfer with an account is settled', async () => {
  const { space, path, members, setNets } = await createLedger(server, { memberCount: 3 });
  await setNets([-30_000, 10_000, 20_000]);
  const bankDetails = { bankName: 'Woori', accountNumber: '1002-345', accountHolder: 'Sita' };
  await members[1].put(`${path}/own-bank-details`, bankDetails);
  const page = await openSimplify(members[0], space);
  const otherButton = page.getByRole('button', { name: 'Mark settled: You pay Member 3' });
  const expectedBox = await getStableBox(otherButton);

  await page.getByRole('button', { name: 'Mark settled: You pay Member 2' }).click();

  await page.getByText('Settled', { exact: true }).waitFor();
  assert.deepEqual(await getStableBox(otherButton), expectedBox);
});

test('records one payment when two people settle a transfer of an outdated plan', async () => {
  const { space, members, setNets, addExpense, getNets } = await createLedger(server, {
    memberCount: 2,
  });
  await setNets([25_000, -25_000]);
  const receiverPage = await openSimplify(members[0], space);
  const senderPage = await openSimplify(members[1], space);
  await addExpense(members[0], members, { amountMinor: 6000 });
  for (const page of [receiverPage, senderPage]) {
    await page.getByText('Balances have changed').waitFor();
    await page.getByRole('button', { name: 'Mark settled' }).click();
  }

  await senderPage.getByRole('button', { name: 'Save payment' }).click();
  await senderPage.getByText('Payment of ₩25,000 recorded').waitFor();
  await receiverPage.getByRole('button', { name: 'Save payment' }).click();

  await receiverPage.getByText('This transfer is already marked settled.').first().waitFor();
  assert.deepEqual(await getNets(), [3000, -3000]);
});
