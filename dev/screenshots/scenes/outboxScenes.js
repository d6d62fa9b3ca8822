import { API_RESPONSE_HEADERS } from '@hanjip/domain/apiHeaders';

import { fillField, openTab, pressButton, pressControl, waitForText } from '../sceneSteps.js';
import { fillForm, openNewestExpense } from './expenseScenes.js';

async function queueExpense(context) {
  await fillForm(context);
  await context.waitUntilSettled();
  await context.setOffline(true);
  await pressButton(context, 'expenses.save');
}

async function openPendingRow(context) {
  await pressButton(context, 'expenses.pendingSync');
}

async function fillSettlementForm(context) {
  await openTab(context, 'Balances');
  await pressButton(context, 'settlements.record');
  await fillField(context, 'settlements.amount', '12000');
}

async function queueSettlement(context) {
  await fillSettlementForm(context);
  await context.waitUntilSettled();
  await context.setOffline(true);
  await pressButton(context, 'settlements.save');
}

/** Answers the writes to `url` with a 409 that has `code` and `details`. */
function rejectWrites({ page }, url, code, details) {
  const response = {
    status: 409,
    headers: API_RESPONSE_HEADERS,
    json: { error: { code, message: code, details } },
  };
  return page.route(url, (route) =>
    ['POST', 'PUT'].includes(route.request().method()) ? route.fulfill(response) : route.fallback(),
  );
}

async function rejectExpense(context) {
  const details = { requestCurrency: 'KRW', spaceCurrency: 'USD' };
  await rejectWrites(context, '**/expenses', 'currency_changed', details);
  await fillForm(context);
  await pressButton(context, 'expenses.save');
  await waitForText(context, 'expenses.needsAttention');
}

async function createVersionConflict(context) {
  const expense = await openNewestExpense(context);
  await rejectWrites(context, '**/expenses/*', 'expense_version_conflict', { expense });
  await pressButton(context, 'expenses.edit');
  await fillField(context, 'expenses.title', 'Rice and eggs');
  await pressButton(context, 'expenses.save');
  await waitForText(context, 'outbox.ownVersion');
}

async function rejectSettlement(context) {
  await rejectWrites(context, '**/settlements', 'forbidden');
  await fillSettlementForm(context);
  await pressButton(context, 'settlements.save');
  await pressButton(context, 'expenses.needsAttention');
}

/** Reconnecting reads the totals again while the expense's request is unanswered. */
async function readDuringAttempt(context) {
  await queueExpense(context);
  await context.holdRequests(/\/expenses$/);
  const attempt = context.page.waitForRequest(/\/expenses$/);
  await context.setOffline(false);
  await attempt;
  await openTab(context, 'Balances');
  await waitForText(context, 'outbox.mayExcludePending');
}

function createScene(name, ...steps) {
  return {
    name,
    account: 'sita',
    async show(context) {
      for (const step of steps) await step(context);
    },
  };
}

export const outboxScenes = [
  createScene('outbox-expenses', queueExpense),
  createScene('outbox-expense-detail', queueExpense, openPendingRow),
  createScene('outbox-home', queueExpense, (context) => pressButton(context, 'common.back')),
  createScene('outbox-balances', queueSettlement),
  createScene('outbox-uncertain', readDuringAttempt),
  createScene('outbox-settlement', queueSettlement, openPendingRow),
  createScene('outbox-rejected-detail', rejectExpense, (context) =>
    pressControl(context, 'button', 'Gas bill'),
  ),
  createScene('outbox-rejected-balances', rejectExpense, (context) => openTab(context, 'Balances')),
  createScene('outbox-rejected-settlement', rejectSettlement),
  { name: 'outbox-conflict', account: 'landlord', show: createVersionConflict },
];
