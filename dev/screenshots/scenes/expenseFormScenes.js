import sharp from 'sharp';

import {
  chooseFile,
  fillField,
  openScreen,
  pressButton,
  pressControl,
  waitForText,
} from '../sceneSteps.js';

const TAB_SPLIT_MODES = ['equal', 'percent', 'custom'];

async function selectSplitMode(context, splitMode) {
  const isTab = TAB_SPLIT_MODES.includes(splitMode);
  if (!isTab) await pressButton(context, 'split.more', { role: 'tab' });
  const name = await context.translate(`split.modes.${splitMode}`);
  await pressControl(context, isTab ? 'tab' : 'radio', new RegExp(`^\\W*${name}`));
}

async function openForm(
  context,
  { spaceKey, amount = '60000', title = 'Gas bill', splitMode } = {},
) {
  await openScreen(context, 'AddExpense', spaceKey);
  await fillField(context, 'expenses.amount', amount);
  await fillField(context, 'expenses.title', title);
  if (splitMode) await selectSplitMode(context, splitMode);
}

function fillInput({ page }, index, text) {
  return page.getByRole('textbox').nth(index).fill(text);
}

async function addPhoto(context) {
  const create = { width: 600, height: 800, channels: 3, background: '#d6c7a8' };
  const buffer = await sharp({ create }).jpeg().toBuffer();
  await pressButton(context, 'expenseForm.addPhoto');
  await chooseFile(context, 'photos.chooseFromLibrary', {
    name: 'receipt.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  const name = await context.translate('photos.removeNumbered', { number: 1 });
  await context.page.getByRole('button', { name }).waitFor();
}

/** Returns the scene of a form that is filled with `options` and then changed by `change`. */
function createFormScene(name, options, change) {
  return {
    name: `expense-form-${name}`,
    account: 'sita',
    async show(context) {
      await openForm(context, options);
      await change?.(context);
    },
  };
}

/** Scenes share one database, so the default split is stubbed. */
function createDefaultSplitScene(name, { isOutdated }) {
  return {
    ...createFormScene(name),
    async prepare({ demo, stubRequests }) {
      const path = `/spaces/${demo.spaces.mapo.id}/expense-suggestions`;
      const { sita, minjun, ayesha } = demo.members.mapo;
      const participants = [sita, minjun, ayesha].map(({ id }, index) => ({
        memberId: id,
        weight: index === 0 ? 2 : 1,
      }));
      const defaultSplit = { splitMode: 'shares', participants, isOutdated };
      await stubRequests(path, { ...(await demo.accounts.sita.api.get(path)), defaultSplit });
    },
  };
}

async function enterHousemateAmount(context) {
  const { accounts, members, spaces } = context.demo;
  const { items } = await accounts.sita.api.get(`/spaces/${spaces.mapo.id}/expenses`);
  const expense = {
    ...items[0],
    title: 'City gas',
    amountMinor: 45_000,
    isRefund: false,
    expenseDate: context.demo.today,
    createdByMemberId: members.mapo.minjun.id,
  };
  await context.stubRequests('amountMinor=45000', { items: [expense] });
  await fillField(context, 'expenses.amount', '45000');
  await context.page
    .getByText(members.mapo.minjun.name)
    .filter({ hasText: expense.title })
    .waitFor();
}

export const expenseFormScenes = [
  createDefaultSplitScene('default-split', { isOutdated: false }),
  createDefaultSplitScene('default-split-outdated', { isOutdated: true }),
  createFormScene('same-amount', {}, enterHousemateAmount),
  createFormScene('sum', { title: '' }, (context) =>
    fillField(context, 'expenses.amount', '12000+3500'),
  ),
  createFormScene('modes', {}, (context) => pressButton(context, 'split.more', { role: 'tab' })),
  createFormScene('mismatch', { splitMode: 'percent' }, async (context) => {
    await fillInput(context, 2, '70');
    await fillInput(context, 3, '45');
  }),
  createFormScene('shares', { amount: '100001', splitMode: 'shares' }, (context) =>
    fillInput(context, 2, '2'),
  ),
  createFormScene('days', { amount: '86500', title: 'City gas', splitMode: 'days' }, (context) =>
    fillInput(context, 4, '19'),
  ),
  createFormScene(
    'items',
    { amount: '50000', title: 'Mart', splitMode: 'items' },
    async (context) => {
      await fillInput(context, 2, 'Beer');
      await fillInput(context, 3, '12000');
      const memberChips = context.page.getByRole('checkbox');
      await memberChips.nth(1).click();
      await memberChips.nth(2).click();
    },
  ),
  createFormScene('payers', { amount: '120000' }, async (context) => {
    await pressButton(context, 'expenses.payer');
    await pressButton(context, 'expenseForm.severalPeople', { role: 'radio' });
    await pressControl(context, 'checkbox', context.demo.members.mapo.minjun.name);
    await context.page.getByRole('textbox').last().fill('40000');
  }),
  createFormScene('currency', { amount: '¥12,800', title: 'Ramen' }, (context) =>
    fillInput(context, 1, '9.15'),
  ),
  createFormScene('refund', { title: 'Heater refund' }, async (context) => {
    await pressButton(context, 'expenses.detail.refund', { role: 'checkbox' });
    await pressButton(context, 'expenseForm.addNote');
    await fillField(context, 'expenses.detail.note', 'Returned to the shop on Saturday');
  }),
  createFormScene('photos', { title: 'Mart' }, addPhoto),
  createFormScene('photo-rejected', { title: 'Corner shop' }, async (context) => {
    const json = { error: { code: 'photo_invalid', message: 'The file is not an image.' } };
    await context.stubRequests(/\/photos$/, json, 400);
    await addPhoto(context);
    await pressButton(context, 'expenses.save');
    await pressButton(context, 'outbox.rejectedPhoto');
  }),
  createFormScene('period', { splitMode: 'days' }, async (context) => {
    await pressButton(context, 'split.period');
    await context.page.getByRole('button', { name: '15', exact: true }).click();
    await waitForText(context, 'split.lastDay');
  }),
  createFormScene('category', {}, (context) => pressButton(context, 'expenses.category')),
];
