import { sumIntegers } from '@hanjip/domain/allocation';
import { getLocalDate } from '@hanjip/domain/dates';

import { createRequestScenes } from '../sceneBuilders.js';
import { openScreen, openTab, pressButton, waitForText } from '../sceneSteps.js';

const EMPTY_LIST = { items: [], nextCursor: null };

function openBalances(context, spaceKey) {
  return openTab(context, 'Balances', spaceKey);
}

async function openSimplify(context, spaceKey) {
  await openBalances(context, spaceKey);
  await pressButton(context, 'simplify.title');
}

async function openTransfer(context) {
  await openBalances(context);
  await pressButton(context, 'balances.settleWith', { values: { name: 'Sita' } });
}

async function openStatement(context, memberName, spaceKey) {
  await openBalances(context, spaceKey);
  await context.waitUntilSettled();
  // Of the buttons that name the member, only their balance row is titled with the name alone.
  const rows = context.page.getByRole('button', { name: memberName });
  await rows
    .filter({ has: context.page.getByText(memberName, { exact: true }) })
    .last()
    .click();
}

/** Stubs a plan of three transfers, and the balances that its unsettled ones leave. */
async function stubPlan({ demo, stubRequests }, { settledCount }) {
  const { ayesha, minjun, rafi, sita } = demo.members.mapo;
  const account = { bankName: 'Woori', accountNumber: '1002-345-678901', accountHolder: 'Sita' };
  const allTransfers = [
    { fromMemberId: ayesha.id, toMemberId: minjun.id, amountMinor: 10_000 },
    { fromMemberId: rafi.id, toMemberId: sita.id, amountMinor: 25_000 },
    {
      fromMemberId: ayesha.id,
      toMemberId: sita.id,
      amountMinor: 5000,
      receiverBankDetails: account,
    },
  ].map((transfer, index) => ({ ...transfer, id: `transfer-${index}`, index }));
  const transfers = allTransfers.slice(settledCount);
  const settledTransfers = allTransfers.slice(0, settledCount);

  const sumAmounts = (side, memberId) =>
    sumIntegers(
      transfers.map((transfer) => (transfer[side] === memberId ? transfer.amountMinor : 0)),
    );
  const items = [ayesha, minjun, rafi, sita].map(({ id: memberId }) => ({
    memberId,
    netMinor: sumAmounts('toMemberId', memberId) - sumAmounts('fromMemberId', memberId),
    paidMinor: 40_000,
    shareMinor: 40_000,
    sentMinor: 0,
    receivedMinor: 0,
  }));
  await stubRequests('/balances', { items, nextCursor: null });
  await stubRequests('/settlement-plan', {
    id: 'plan',
    isMinimal: true,
    transfers,
    settledTransfers,
  });
}

/** Like stubPlan, for an open sheet: reconnecting refetches its queries. */
async function publishPlan(context, options) {
  await context.waitUntilSettled();
  await stubPlan(context, options);
  await context.setOffline(true);
  await context.setOffline(false);
}

async function scrollToSettlements(context) {
  const { page, translate } = context;
  await openBalances(context);
  await page.getByText(await translate('balances.everyone')).hover();
  await page.mouse.wheel(0, 2000);
}

export const balanceScenes = [
  { name: 'balances', account: 'sita', show: openBalances },
  { name: 'balances-group', account: 'sita', show: (context) => openBalances(context, 'busan') },
  { name: 'balances-landlord', account: 'landlord', show: openBalances },
  {
    name: 'balances-stress',
    account: 'stressTenant',
    show: (context) => openBalances(context, 'stress'),
  },
  { name: 'balances-settlements', account: 'sita', show: scrollToSettlements },
  {
    name: 'balances-settlement-sheet',
    account: 'landlord',
    async show(context) {
      await scrollToSettlements(context);
      await context.waitUntilSettled();
      await context.page.getByRole('button', { name: 'Rafi' }).last().click();
    },
  },
  { name: 'balances-owing', account: 'ayesha', show: openBalances },
  {
    name: 'balances-bank-prompt',
    account: 'minjun',
    async show(context) {
      const bankDetails = {
        bankName: 'Toss Bank',
        accountNumber: '1000-2345-6789',
        accountHolder: 'Minjun',
      };
      const items = [
        { spaceId: context.demo.spaces.mapo.id, spaceName: 'Mapo House', bankDetails },
      ];
      await context.stubRequests('/own-bank-details', { items, nextCursor: null });
      await openBalances(context, 'busan');
    },
  },
  { name: 'transfer', account: 'ayesha', show: openTransfer },
  {
    name: 'transfer-pending',
    account: 'ayesha',
    async show(context) {
      await openTransfer(context);
      await context.waitUntilSettled();
      await context.setOffline(true);
      await pressButton(context, 'simplify.markSettled');
    },
  },
  { name: 'statement', account: 'sita', show: (context) => openStatement(context, 'Ayesha') },
  {
    name: 'statement-earlier',
    account: 'sita',
    async show(context) {
      await openStatement(context, 'Hana', 'seoraksan');
      await pressButton(context, 'statement.showEarlier');
    },
  },
  {
    name: 'statement-error',
    account: 'sita',
    prepare: ({ failRequests }) => failRequests('/statement'),
    async show(context) {
      await openStatement(context, 'Ayesha');
      await waitForText(context, 'common.loadFailed');
    },
  },
  {
    name: 'reminder',
    account: 'sita',
    async show(context) {
      await openBalances(context);
      await pressButton(context, 'reminders.title', { values: { name: 'Ayesha' } });
    },
  },
  {
    name: 'reminder-already-sent',
    account: 'sita',
    async show(context) {
      const { demo, stubRequests } = context;
      const reminderDate = getLocalDate(
        await context.page.evaluate(() => new Date()),
        'Asia/Seoul',
      );
      const items = [{ debtorMemberId: demo.members.mapo.ayesha.id, reminderDate }];
      await stubRequests('/reminders', { items, nextCursor: null });
      await openBalances(context);
      await pressButton(context, 'reminders.remindedName', { values: { name: 'Ayesha' } });
    },
  },
  {
    name: 'balances-empty',
    account: 'sita',
    async prepare({ stubRequests }) {
      await stubRequests('/balances', EMPTY_LIST);
      await stubRequests('/settlements', EMPTY_LIST);
    },
    show: openBalances,
  },
  {
    name: 'balances-loading',
    account: 'sita',
    prepare: ({ holdRequests }) => holdRequests('/balances'),
    show: openBalances,
  },
  {
    name: 'balances-error',
    account: 'sita',
    prepare: ({ failRequests }) => failRequests('/balances'),
    async show(context) {
      await openBalances(context);
      await waitForText(context, 'common.loadFailed');
    },
  },
  { name: 'simplify', account: 'sita', show: openSimplify },
  { name: 'simplify-bank-details', account: 'ayesha', show: openSimplify },
  {
    name: 'simplify-stress',
    account: 'stressTenant',
    show: (context) => openSimplify(context, 'stress'),
  },
  {
    name: 'simplify-progress',
    account: 'ayesha',
    async show(context) {
      await stubPlan(context, { settledCount: 1 });
      await openSimplify(context);
    },
  },
  {
    name: 'simplify-pending',
    account: 'ayesha',
    async show(context) {
      await openSimplify(context);
      await context.waitUntilSettled();
      await context.setOffline(true);
      await pressButton(context, 'simplify.markSettled');
    },
  },
  {
    name: 'simplify-complete',
    account: 'ayesha',
    async show(context) {
      await stubPlan(context, { settledCount: 2 });
      await openSimplify(context);
      await publishPlan(context, { settledCount: 3 });
      await waitForText(context, 'simplify.settledTitle');
    },
  },
  {
    name: 'simplify-outdated',
    account: 'ayesha',
    async show(context) {
      await openSimplify(context);
      await publishPlan(context, { settledCount: 0 });
      await waitForText(context, 'simplify.outdatedTitle');
    },
  },
  {
    name: 'simplify-unavailable',
    account: 'sita',
    prepare: ({ failRequests }) => failRequests('/settlement-plan'),
    async show(context) {
      await openSimplify(context);
      await waitForText(context, 'simplify.unavailableTitle');
    },
  },
  {
    name: 'simplify-settled',
    account: 'sita',
    async show(context) {
      await stubPlan(context, { settledCount: 3 });
      await context.stubRequests('/settlement-plan', { id: 'empty', transfers: [] });
      await openSimplify(context);
    },
  },
  {
    name: 'settlement-form',
    account: 'sita',
    show: (context) => openScreen(context, 'RecordSettlement'),
  },
  {
    name: 'settlement-form-outdated',
    account: 'ayesha',
    show: ({ navigate, demo }) =>
      navigate('RecordSettlement', {
        spaceId: demo.spaces.mapo.id,
        fromMemberId: demo.members.mapo.ayesha.id,
        toMemberId: demo.members.mapo.sita.id,
        amountMinor: 25_000,
        isTransferOutdated: true,
      }),
  },
  { name: 'activity', account: 'sita', show: (context) => openScreen(context, 'Activity') },
  {
    name: 'activity-stress',
    account: 'stressTenant',
    show: (context) => openScreen(context, 'Activity', 'stress'),
  },
  {
    name: 'activity-empty',
    account: 'sita',
    prepare: ({ stubRequests }) => stubRequests('/activity', EMPTY_LIST),
    show: (context) => openScreen(context, 'Activity'),
  },
  ...createRequestScenes('activity', 'sita', '/activity', (context) =>
    openScreen(context, 'Activity'),
  ),
  {
    name: 'own-bank-details',
    account: 'sita',
    show: (context) => openScreen(context, 'BankDetails'),
  },
];
