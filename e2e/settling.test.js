import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createLedger } from '../server/test/support/ledgerBuilders.js';
import { waitUntil } from '../server/test/support/waitUntil.js';
import { getStableBox } from './support/stableBox.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

async function openSpaceFromHome(account, space) {
  const { page } = await openApp({ account });
  await page.getByRole('button', { name: space.name }).click();
  return page;
}

async function createDebt() {
  const ledger = await createLedger(server, { memberCount: 2 });
  await ledger.setNets([25_000, -25_000]);
  const [creditor, debtor] = ledger.members;
  return { ...ledger, creditor, debtor };
}

/** Asserts that the toast with Undo lies wholly above `topRow`, and so above every later row. */
async function assertToastIsAbove(page, topRow) {
  const undoButton = page.getByRole('button', { name: 'Undo', exact: true });
  await undoButton.waitFor();
  // The toast slides in from below, and waitUntil throws if it never arrives above the row.
  await waitUntil(async () => {
    const [toastBox, rowBox] = await Promise.all([undoButton.boundingBox(), topRow.boundingBox()]);
    return toastBox.y + toastBox.height <= rowBox.y;
  });
}

test('a debtor settles a transfer in three taps from Home', async () => {
  const { space, debtor, getNets } = await createDebt();

  const page = await openSpaceFromHome(debtor, space);
  await page.getByRole('button', { name: 'Settle with Member 1' }).click();
  await page.getByRole('button', { name: 'Mark settled' }).click();

  await page.getByText('Settled', { exact: true }).waitFor();
  assert.deepEqual(await getNets(), [0, 0]);
});

test('the toast of a settled transfer appears above its sheet', async () => {
  const { space, debtor } = await createDebt();
  const page = await openSpaceFromHome(debtor, space);
  await page.getByRole('button', { name: 'Settle with Member 1' }).click();
  const button = page.getByRole('button', { name: 'Mark settled' });
  // A click during the opening animation makes Playwright scroll the sheet's container.
  await getStableBox(button);

  await button.click();

  await assertToastIsAbove(page, page.getByRole('heading', { name: 'You pay Member 1' }));
});

test('a hidden toast lets touches through', async () => {
  const { space, debtor } = await createDebt();
  const page = await openSpaceFromHome(debtor, space);
  await page.getByRole('button', { name: 'Settle with Member 1' }).click();
  await page.getByRole('button', { name: 'Mark settled' }).click();

  // The toast hides itself after a few seconds, and stays mounted.
  const hiddenText = page.locator('[aria-hidden=true]').getByText('Undo', { exact: true });
  const pointerEvents = await hiddenText.evaluate(
    (element) => window.getComputedStyle(element).pointerEvents,
  );

  assert.equal(pointerEvents, 'none');
});

test('the toast covers no transfer of a Simplify sheet that fills the screen', async () => {
  const { space, members, setNets } = await createLedger(server, { memberCount: 12 });
  await setNets([11_000, ...Array(11).fill(-1000)]);
  const page = await openSpaceFromHome(members[0], space);
  await page.getByRole('button', { name: 'Simplify' }).click();
  const buttons = page.getByRole('button', { name: 'Mark settled' });
  await getStableBox(buttons.first());

  await buttons.nth(1).click();

  await assertToastIsAbove(page, buttons.first());
});

test('a second reminder on one day is refused with a kind message', async () => {
  const { space, creditor } = await createDebt();
  const firstPage = await openSpaceFromHome(creditor, space);
  const secondPage = await openSpaceFromHome(creditor, space);
  for (const page of [firstPage, secondPage]) {
    await page.getByRole('button', { name: 'Remind Member 2' }).click();
  }
  await firstPage.getByRole('button', { name: 'Send a notification' }).click();
  await firstPage.getByText('Member 2 has been reminded').waitFor();

  await secondPage.getByRole('button', { name: 'Send a notification' }).click();

  await secondPage.getByText('You’ve already reminded them today.').waitFor();
});

test("a statement's row opens its expense, and Back returns to the statement", async () => {
  const { space, debtor } = await createDebt();
  const page = await openSpaceFromHome(debtor, space);
  await page.getByRole('button', { name: 'You owe ₩25,000' }).click();

  await page.getByRole('button', { name: 'Share of ₩25,000' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByRole('button', { name: 'Back' }).last().click();

  await page.getByText('Since the first expense').waitFor();
});

test('a settled group is archived, found again and moved back', async () => {
  const { space, members } = await createLedger(server, { memberCount: 2 });
  const page = await openSpaceFromHome(members[1], space);
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Archive group' }).click();

  await page.getByRole('button', { name: 'Archived (1)' }).click();
  await page.getByRole('button', { name: space.name }).click();
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Move back to Home' }).click();

  await page.getByText(`${space.name} is back on Home`).waitFor();
});
