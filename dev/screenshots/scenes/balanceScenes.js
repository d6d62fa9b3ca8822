import { sumIntegers } from '@hanjip/domain/splits';

import { openScreen, openTab, pressButton, waitForText } from '../sceneSteps.js';

const EMPTY_LIST = { items: [], nextCursor: null };

function openBalances(context, spaceKey) {
  return openTab(context, 'Balances', spaceKey);
}

async function openSimplify(context, spaceKey) {
  await openBalances(context, spaceKey);
  await pressButton(context, 'simplify.title');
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
  {
    name: 'balances-breakdown',
    account: 'sita',
    async show(context) {
      await openBalances(context);
      await context.page.getByRole('button', { name: 'Minjun' }).first().click();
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
    show: (context) => openScreen(context, 'RecordPayment'),
  },
  {
    name: 'settlement-form-outdated',
    account: 'ayesha',
    show: ({ navigate, demo }) =>
      navigate('RecordPayment', {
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
  {
    name: 'own-bank-details',
    account: 'sita',
    show: (context) => openScreen(context, 'BankDetails'),
  },
];
