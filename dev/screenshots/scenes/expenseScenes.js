import { fillField, openScreen, openTab, pressButton, waitForText } from '../sceneSteps.js';
import { expenseFormScenes } from './expenseFormScenes.js';

function openExpensesTab(context, spaceKey) {
  return openTab(context, 'Expenses', spaceKey);
}

export async function fillForm(context, { spaceKey, amount = '60000', splitMode } = {}) {
  await openExpensesTab(context, spaceKey);
  await pressButton(context, 'expenses.add');
  await fillField(context, 'expenses.amount', amount);
  await fillField(context, 'expenses.title', 'Gas bill');
  if (splitMode) {
    await pressButton(context, `split.modes.${splitMode}`, { role: 'tab' });
  }
}

export async function openNewestExpense({ navigate, demo }) {
  const spaceId = demo.spaces.mapo.id;
  const { items } = await demo.accounts.sita.api.get(`/spaces/${spaceId}/expenses`);
  await navigate('ExpenseDetail', { spaceId, expenseId: items[0].id });
  return items[0];
}

export const expenseScenes = [
  ...expenseFormScenes,
  { name: 'expenses', account: 'sita', show: openExpensesTab },
  {
    name: 'expenses-stress',
    account: 'stressTenant',
    show: (context) => openExpensesTab(context, 'stress'),
  },
  {
    name: 'expenses-empty',
    account: 'sita',
    async show(context) {
      await openExpensesTab(context);
      await pressButton(context, 'common.nextMonth');
    },
  },
  {
    name: 'expenses-loading',
    account: 'sita',
    prepare: ({ holdRequests }) => holdRequests('/expenses'),
    show: openExpensesTab,
  },
  {
    name: 'expenses-error',
    account: 'sita',
    prepare: ({ failRequests }) => failRequests('/expenses'),
    async show(context) {
      await openExpensesTab(context);
      await waitForText(context, 'common.loadFailed');
    },
  },
  {
    name: 'expenses-search',
    account: 'sita',
    show: (context) => openScreen(context, 'ExpenseSearch'),
  },
  { name: 'expense-form-equal', account: 'sita', show: fillForm },
  {
    name: 'expense-form-percent',
    account: 'sita',
    async show(context) {
      await fillForm(context, { splitMode: 'percent' });
      await context.page.getByRole('textbox').last().fill('20');
    },
  },
  {
    name: 'expense-form-custom-stress',
    account: 'stressTenant',
    async show(context) {
      await fillForm(context, { spaceKey: 'stress', amount: '3000000000', splitMode: 'custom' });
      await context.page.getByRole('textbox').nth(2).fill('1500000000');
    },
  },
  {
    name: 'expense-form-invalid',
    account: 'sita',
    async show(context) {
      await openExpensesTab(context);
      await pressButton(context, 'expenses.add');
      await pressButton(context, 'expenses.save');
    },
  },
  {
    name: 'expense-form-date',
    account: 'sita',
    async show(context) {
      await fillForm(context);
      await pressButton(context, 'common.today');
    },
  },
  {
    name: 'expense-form-discard',
    account: 'sita',
    async show(context) {
      await fillForm(context);
      await pressButton(context, 'common.close');
    },
  },
  { name: 'expense-detail', account: 'sita', show: openNewestExpense },
  {
    name: 'expense-detail-delete',
    account: 'landlord',
    async show(context) {
      await openNewestExpense(context);
      await pressButton(context, 'expenses.delete');
    },
  },
  {
    name: 'expense-edit',
    account: 'landlord',
    async show(context) {
      await openNewestExpense(context);
      await pressButton(context, 'expenses.edit');
    },
  },
  {
    name: 'space-menu',
    account: 'landlord',
    async show(context) {
      await openExpensesTab(context);
      await pressButton(context, 'space.more');
    },
  },
];
