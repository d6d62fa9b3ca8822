import { openScreen, openTab, pressButton, waitForText } from '../sceneSteps.js';

const EMPTY_LIST = { items: [], nextCursor: null };

function openBalances(context, spaceKey) {
  return openTab(context, 'Balances', spaceKey);
}

async function openSimplify(context, spaceKey) {
  await openBalances(context, spaceKey);
  await pressButton(context, 'simplify.title');
}

async function scrollToPayments(context) {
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
  { name: 'balances-payments', account: 'sita', show: scrollToPayments },
  {
    name: 'balances-payment-sheet',
    account: 'landlord',
    async show(context) {
      await scrollToPayments(context);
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
  {
    name: 'simplify-bank-details',
    account: 'ayesha',
    show: openSimplify,
  },
  {
    name: 'simplify-stress',
    account: 'stressTenant',
    show: (context) => openSimplify(context, 'stress'),
  },
  {
    name: 'simplify-outdated',
    account: 'sita',
    async show(context) {
      await openSimplify(context);
      await context.waitUntilSettled();
      await context.stubRequests('/settlement-plan', {
        id: 'newer',
        isMinimal: true,
        transfers: [],
      });
      // Reconnecting refetches the plan.
      await context.setOffline(true);
      await context.setOffline(false);
      await waitForText(context, 'simplify.outdatedTitle');
    },
  },
  {
    name: 'simplify-settled',
    account: 'sita',
    prepare: ({ stubRequests }) =>
      stubRequests('/settlement-plan', { id: 'empty', isMinimal: true, transfers: [] }),
    show: openSimplify,
  },
  {
    name: 'payment-form',
    account: 'sita',
    show: (context) => openScreen(context, 'RecordPayment'),
  },
  {
    name: 'payment-form-outdated',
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
