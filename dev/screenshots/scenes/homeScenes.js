import { openScreen, pressButton, waitForText } from '../sceneSteps.js';

async function stubSeveralCurrencies({ demo, stubRequests }) {
  const home = await demo.accounts.minjun.api.get('/home');
  const [group] = home.spaces;
  const dollarGroup = {
    ...group,
    id: 'usd',
    name: 'Guam weekend',
    currency: 'USD',
    netMinor: -8450,
  };
  await stubRequests('/api/home', { ...home, spaces: [...home.spaces, dollarGroup] });
}

export const homeScenes = [
  { name: 'home-tenant', account: 'sita' },
  { name: 'home-overdue', account: 'hana' },
  { name: 'home-currencies', account: 'minjun', prepare: stubSeveralCurrencies },
  { name: 'home-empty', account: 'newcomer' },
  { name: 'home-stress', account: 'stressTenant' },
  {
    name: 'home-loading',
    account: 'sita',
    prepare: (context) => context.holdRequests('/api/home'),
  },
  { name: 'home-error', account: 'sita', prepare: (context) => context.failRequests('/api/home') },
  { name: 'home-offline', account: 'sita', show: (context) => context.setOffline(true) },
  {
    name: 'home-create-or-join',
    account: 'sita',
    show: (context) => pressButton(context, 'home.createOrJoin'),
  },
  {
    name: 'home-archived',
    account: 'sita',
    async show(context) {
      await pressButton(context, 'home.archived', { values: { number: 1 } });
      await context.page.mouse.wheel(0, 2000);
    },
  },
  {
    name: 'home-add-expense',
    account: 'sita',
    show: (context) => pressButton(context, 'expenses.add'),
  },
  {
    name: 'home-archive-menu',
    account: 'sita',
    async show(context) {
      await openScreen(context, 'Space', 'busan');
      await pressButton(context, 'space.more');
    },
  },
  {
    name: 'space-appearance',
    account: 'sita',
    async show(context) {
      await context.navigate('CreateGroup');
      await pressButton(context, 'appearance.title');
    },
  },
  {
    name: 'home-landlord',
    account: 'landlord',
    show: (context) => pressButton(context, 'home.homeView', { role: 'tab' }),
  },
  { name: 'dashboard', account: 'landlord' },
  {
    name: 'dashboard-empty',
    account: 'housemate',
    show: (context) => pressButton(context, 'home.dashboardView', { role: 'tab' }),
  },
  {
    name: 'dashboard-loading',
    account: 'landlord',
    prepare: (context) => context.holdRequests('/api/dashboard'),
  },
  {
    name: 'dashboard-error',
    account: 'landlord',
    prepare: ({ failRequests }) => failRequests('/api/dashboard'),
    async show(context) {
      await waitForText(context, 'common.loadFailed');
    },
  },
  { name: 'dashboard-stress', account: 'stressLandlord' },
];
