import { randomUUID } from 'node:crypto';

import { toExpenseInput } from '@hanjip/domain/expenses';

import { openScreen, openTab, pressButton, waitForText } from '../sceneSteps.js';

async function findExpense({ demo }, spaceKey, title) {
  const path = `/spaces/${demo.spaces[spaceKey].id}/expenses?search=${encodeURIComponent(title)}`;
  const { items } = await demo.accounts.sita.api.get(path);
  return items[0];
}

function createDetailScene(name, spaceKey, title) {
  async function show(context) {
    const { id: expenseId } = await findExpense(context, spaceKey, title);
    await openScreen(context, 'ExpenseDetail', spaceKey, { expenseId });
  }
  return { name: `expense-detail-${name}`, account: 'sita', show };
}

/** Edits several fields of an expense, and records a payment with a note. */
async function openActivityAfterChanges(context) {
  const { api } = context.demo.accounts.sita;
  const { sita, minjun } = context.demo.members.mapo;
  const expense = await findExpense(context, 'mapo', 'Humidifier');
  const input = toExpenseInput(expense);
  await api.post(`/spaces/${expense.spaceId}/settlements`, {
    id: randomUUID(),
    fromMemberId: sita.id,
    toMemberId: minjun.id,
    amountMinor: 20_000,
    note: 'Cash, for the water bill',
  });
  await api.put(`/spaces/${expense.spaceId}/expenses/${expense.id}`, {
    ...input,
    version: expense.version,
    amountMinor: 64_000,
    note: 'With a spare filter',
    participants: input.participants.slice(0, -1),
  });
  await openScreen(context, 'Activity');
}

const openInsights = (context, spaceKey) => openScreen(context, 'Insights', spaceKey);

async function openOwnInsights(context) {
  await openInsights(context);
  await pressButton(context, 'insights.justMe', { role: 'tab' });
}

/** Repeats the demo's last three months over the year, so that the chart scrolls. */
async function openYearOfInsights(context) {
  const { demo } = context;
  const insights = await demo.accounts.sita.api.get(`/spaces/${demo.spaces.mapo.id}/insights`);
  const recentIntervals = insights.intervals.slice(-3);
  const intervals = insights.intervals.map(({ fromDate, toDate }, index) => ({
    ...recentIntervals[index % recentIntervals.length],
    fromDate,
    toDate,
  }));
  await context.stubRequests('/insights', { ...insights, intervals });
  await openInsights(context);
}

export const ledgerScenes = [
  {
    name: 'expenses-group',
    account: 'sita',
    show: (context) => openTab(context, 'Expenses', 'busan'),
  },
  {
    name: 'expenses-period',
    account: 'sita',
    async show(context) {
      await openTab(context, 'Expenses', 'busan');
      await pressButton(context, 'expenses.allTime');
    },
  },
  {
    name: 'expenses-search-filters',
    account: 'sita',
    async show(context) {
      await openOwnInsights(context);
      await context.page
        .getByText(await context.translate('categories.groceries'))
        .last()
        .click();
    },
  },
  createDetailScene('days', 'mapo', '86500'),
  createDetailScene('items', 'mapo', 'Hanaro Mart'),
  createDetailScene('payers', 'mapo', 'Electric heater'),
  createDetailScene('refund', 'mapo', 'Heater refund'),
  createDetailScene('currency', 'busan', 'Tsushima bike hire'),
  { name: 'activity-changes', account: 'sita', show: openActivityAfterChanges },
  { name: 'insights', account: 'sita', show: openInsights },
  { name: 'insights-year', account: 'sita', show: openYearOfInsights },
  { name: 'insights-own', account: 'sita', show: openOwnInsights },
  { name: 'insights-trip', account: 'sita', show: (context) => openInsights(context, 'busan') },
  {
    name: 'insights-stress',
    account: 'stressTenant',
    show: (context) => openInsights(context, 'stress'),
  },
  { name: 'insights-empty', account: 'landlord', show: openOwnInsights },
  {
    name: 'insights-loading',
    account: 'sita',
    prepare: ({ holdRequests }) => holdRequests('/insights'),
    show: openInsights,
  },
  {
    name: 'insights-error',
    account: 'sita',
    prepare: ({ failRequests }) => failRequests('/insights'),
    async show(context) {
      await openInsights(context);
      await waitForText(context, 'common.loadFailed');
    },
  },
  {
    name: 'insights-offline',
    account: 'sita',
    async show(context) {
      await openTab(context, 'Expenses');
      await context.page.getByText(await context.translate('expenses.yourShare')).waitFor();
      await context.setOffline(true);
      await openInsights(context);
    },
  },
];
