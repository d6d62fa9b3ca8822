import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';

import { createProperty } from '../server/test/support/builders.js';
import { waitUntil } from '../server/test/support/waitUntil.js';
import { fillExpenseForm, openExpensesTab, saveExpense } from './support/expenseSteps.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

const pressControl = (page, role, name) => page.getByRole(role, { name }).last().click();

async function selectMoreMode(page, name) {
  await pressControl(page, 'tab', 'More');
  await page.getByRole('radio').getByText(name, { exact: true }).click();
}

async function addPhoto(page) {
  const create = { width: 40, height: 40, channels: 3, background: 'white' };
  const buffer = await sharp({ create }).jpeg().toBuffer();
  await pressControl(page, 'button', 'Add a photo');
  const chooser = page.waitForEvent('filechooser');
  await pressControl(page, 'button', 'Choose from library');
  await (await chooser).setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer });
}

async function openNewProperty() {
  const { space, path, tenants } = await createProperty(server, { tenantCount: 3 });
  const app = await openExpensesTab(openApp, tenants[0], space);
  const readExpense = async () => (await tenants[0].get(`${path}/expenses`)).body.items[0];

  /** Waits until the stored expense satisfies `isExpected`, and returns it. */
  async function waitForExpense(isExpected = () => true) {
    await waitUntil(async () => {
      const expense = await readExpense();
      return Boolean(expense) && isExpected(expense);
    });
    return readExpense();
  }

  const openEditForm = ({ id }) =>
    app.navigate('EditExpense', { spaceId: space.id, expenseId: id });
  return { ...app, waitForExpense, openEditForm };
}

const listShares = ({ shares }) => shares.map(({ shareMinor }) => shareMinor);
const listPaidAmounts = ({ payers }) => payers.map(({ paidMinor }) => paidMinor);

async function fillInputs(page, label, texts) {
  const inputs = page.getByRole('textbox', { name: label });
  for (const [index, text] of texts.entries()) await inputs.nth(index).fill(text);
}

// Each case starts from ₩90,000 among three. The first of `texts` go into the inputs named `label`
// when it is added, and the second when it is edited; `expected` has the stored result of each.
const CASES = {
  'an equal split': {
    label: /^Amount$/,
    texts: [['90,000'], ['60,000']],
    expected: [
      [30_000, 30_000, 30_000],
      [20_000, 20_000, 20_000],
    ],
  },
  'a percentage split': {
    prepare: (page) => pressControl(page, 'tab', 'Percentage'),
    label: /^Percentage for/,
    texts: [['40'], ['50', '20']],
    expected: [
      [36_000, 27_000, 27_000],
      [45_000, 18_000, 27_000],
    ],
  },
  'a custom split': {
    prepare: (page) => pressControl(page, 'tab', 'Custom'),
    label: /^Share for/,
    texts: [['50,000'], ['60000', '10000']],
    expected: [
      [50_000, 20_000, 20_000],
      [60_000, 10_000, 20_000],
    ],
  },
  'a split by shares': {
    prepare: (page) => selectMoreMode(page, 'Shares'),
    label: /^Shares for/,
    texts: [['2'], ['4']],
    expected: [
      [45_000, 22_500, 22_500],
      [60_000, 15_000, 15_000],
    ],
  },
  'a split by days': {
    prepare: (page) => selectMoreMode(page, 'Days'),
    label: /^Days for/,
    texts: [['14'], ['0']],
    expected: [
      [18_000, 36_000, 36_000],
      [45_000, 45_000],
    ],
  },
  'a split by items': {
    async prepare(page) {
      await selectMoreMode(page, 'Items');
      await pressControl(page, 'checkbox', 'Item 1 for You');
    },
    label: 'Price of Item 1',
    texts: [['30,000'], ['60000']],
    expected: [
      [50_000, 20_000, 20_000],
      [70_000, 10_000, 10_000],
    ],
  },
  'a refund': {
    prepare: (page) => pressControl(page, 'checkbox', 'Refund'),
    label: /^Amount$/,
    texts: [['90,000'], ['30000']],
    readValues: ({ isRefund, amountMinor }) => [isRefund, amountMinor],
    expected: [
      [true, 90_000],
      [true, 30_000],
    ],
  },
  'an expense in yen': {
    prepare: (page) => fillInputs(page, /^Amount$/, ['¥12,800']),
    label: 'Rate for 1 JPY',
    texts: [['9.15'], ['9']],
    readValues: ({ original, amountMinor }) => [original.amountMinor, amountMinor],
    expected: [
      [12_800, 117_120],
      [12_800, 115_200],
    ],
  },
};

for (const [name, testCase] of Object.entries(CASES)) {
  const { prepare, label, texts, expected, readValues = listShares } = testCase;

  test(`${name} is queued offline, stored, reopened and edited`, async () => {
    const { page, setOffline, waitForExpense, openEditForm } = await openNewProperty();
    await setOffline(true);
    await fillExpenseForm(page, { amount: '90000', title: 'Mart' });
    await prepare?.(page);
    await fillInputs(page, label, texts[0]);
    await saveExpense(page);
    await setOffline(false);
    const expense = await waitForExpense();
    assert.deepEqual(readValues(expense), expected[0]);

    await openEditForm(expense);
    assert.equal(
      await page.getByRole('textbox', { name: label }).first().inputValue(),
      texts[0][0],
    );
    await fillInputs(page, label, texts[1]);
    await saveExpense(page);
    assert.deepEqual(readValues(await waitForExpense(({ version }) => version === 2)), expected[1]);
  });
}

test('two payers are stored, and unticking one leaves a single payer', async () => {
  const { page, waitForExpense, openEditForm } = await openNewProperty();
  const otherPayer = page.getByRole('dialog').getByRole('checkbox').nth(2);
  await fillExpenseForm(page, { amount: '120000', title: 'Mart' });
  await pressControl(page, 'button', /^Paid by/);
  await pressControl(page, 'radio', 'Several people');
  await otherPayer.click();
  await fillInputs(page, 'Amount for You', ['80000']);
  await pressControl(page, 'button', 'Done');
  await saveExpense(page);
  const expense = await waitForExpense();
  assert.deepEqual(listPaidAmounts(expense), [80_000, 40_000]);

  await openEditForm(expense);
  await pressControl(page, 'button', /^Paid by/);
  await otherPayer.click();
  await pressControl(page, 'button', 'Done');
  await saveExpense(page);
  assert.deepEqual(
    listPaidAmounts(await waitForExpense(({ version }) => version === 2)),
    [120_000],
  );
});

test('a photo added offline is uploaded after a restart, and an edit removes it', async () => {
  const { page, setOffline, reload, waitForExpense, openEditForm } = await openNewProperty();
  await setOffline(true);
  await fillExpenseForm(page, { amount: '9000', title: 'Mart' });
  await addPhoto(page);
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
  await saveExpense(page);
  await reload();
  await setOffline(false);
  const expense = await waitForExpense(({ photoIds }) => photoIds.length === 1);

  await openEditForm(expense);
  await pressControl(page, 'button', 'Remove photo 1');
  await saveExpense(page);

  const editedExpense = await waitForExpense(({ photoIds }) => photoIds.length === 0);
  assert.deepEqual(editedExpense.photoIds, []);
});
