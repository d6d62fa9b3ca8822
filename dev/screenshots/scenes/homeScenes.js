import { pressButton } from '../sceneSteps.js';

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
    name: 'home-landlord',
    account: 'landlord',
    show: (context) => pressButton(context, 'home.homeView', { role: 'tab' }),
  },
  { name: 'dashboard', account: 'landlord' },
  { name: 'dashboard-stress', account: 'stressLandlord' },
];
