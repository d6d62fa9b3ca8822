import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createLedger } from '../server/test/support/ledgerBuilders.js';
import { getRenderedText } from './support/renderedOrder.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

const IMRAN = 'عمران';
const ZAINAB = 'زینب';

/** An Urdu name is drawn right to left inside its sentence. */
function reverseText(text) {
  return [...text].reverse().join('');
}

/** Creates a group in which Imran has paid Zainab a part of his debt to her. */
async function createUrduNamedLedger() {
  const ledger = await createLedger(server);
  const [manager, imran, zainab] = ledger.members;
  await imran.put('/profile', { displayName: IMRAN, language: 'en' }).expect(200);
  await zainab.put('/profile', { displayName: ZAINAB, language: 'en' }).expect(200);
  await ledger.addExpense(zainab, [imran], { amountMinor: 30_000 });
  await ledger.addSettlement(imran, zainab, 10_000);
  return { spaceId: ledger.space.id, manager, zainab };
}

async function openScreen(name) {
  const { spaceId, manager } = await createUrduNamedLedger();
  const { page } = await openApp({ account: manager, route: { name, params: { spaceId } } });
  return page;
}

function readSentence(page, verb) {
  return page.getByText(new RegExp(`${IMRAN}.* ${verb} `)).evaluate(getRenderedText);
}

test('Simplify draws the sender first when both names are in Urdu script', async () => {
  const page = await openScreen('Space');
  await page.getByRole('button', { name: 'Simplify' }).click();

  const sentence = await readSentence(page, 'pays');

  assert.equal(sentence, `${reverseText(IMRAN)} pays ${reverseText(ZAINAB)}`);
});

for (const screenName of ['Space', 'Activity']) {
  test(`${screenName} draws the sender of a settlement first when both names are in Urdu script`, async () => {
    const page = await openScreen(screenName);

    const sentence = await readSentence(page, 'paid');

    assert.equal(sentence, `${reverseText(IMRAN)} paid ${reverseText(ZAINAB)}`);
  });
}

test('the inbox draws an English sentence left to right after a name in Urdu script', async () => {
  const { zainab } = await createUrduNamedLedger();
  const { page } = await openApp({ account: zainab, route: { name: 'Inbox' } });

  const sentence = await readSentence(page, 'paid');

  assert.equal(sentence, `${reverseText(IMRAN)} paid you ₩10,000`);
});
