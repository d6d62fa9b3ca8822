async function pressButton({ page, translate }, key) {
  await page.getByRole('button', { name: await translate(key) }).click();
}

/** Returns a scene's `show` that opens `routeName` for a demo space, and a member of it if given. */
function createShow(routeName, spaceKey, memberKey, params) {
  return ({ demo, navigate }) =>
    navigate(routeName, {
      spaceId: demo.spaces[spaceKey].id,
      memberId: demo.members[spaceKey][memberKey]?.id,
      ...params,
    });
}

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

const homeScenes = [
  { name: 'home-tenant', account: 'sita' },
  { name: 'home-overdue', account: 'hana' },
  { name: 'home-currencies', account: 'minjun', prepare: stubSeveralCurrencies },
  { name: 'home-empty', account: 'newcomer' },
  { name: 'home-stress', account: 'stressTenant' },
  { name: 'home-loading', account: 'sita', prepare: (scene) => scene.holdRequests('/api/home') },
  { name: 'home-error', account: 'sita', prepare: (scene) => scene.failRequests('/api/home') },
  { name: 'home-offline', account: 'sita', show: (scene) => scene.setOffline(true) },
  {
    name: 'home-create-or-join',
    account: 'sita',
    show: (scene) => pressButton(scene, 'home.createOrJoin'),
  },
  {
    name: 'home-landlord',
    account: 'landlord',
    async show({ page, translate }) {
      await page.getByRole('tab', { name: await translate('home.homeView') }).click();
    },
  },
  { name: 'dashboard', account: 'landlord' },
  { name: 'dashboard-stress', account: 'stressLandlord' },
];

const showDeductionForm = createShow('DepositEntryForm', 'mapo', 'sita', {
  entry: { type: 'deduction', amountMinor: 4_000_000 },
});

async function showEntryEditor({ demo, navigate }) {
  const [spaceId, memberId] = [demo.spaces.mapo.id, demo.members.mapo.sita.id];
  const depositPath = `/spaces/${spaceId}/members/${memberId}/deposit`;
  const { entries } = await demo.accounts.landlord.api.get(depositPath);
  await navigate('DepositEntryForm', { spaceId, memberId, entry: entries[0] });
}

const depositScenes = [
  { name: 'deposits-manager', account: 'landlord', show: createShow('Deposits', 'sinchon') },
  { name: 'deposits-tenant', account: 'sita', show: createShow('Deposits', 'mapo') },
  { name: 'deposits-stress', account: 'stressLandlord', show: createShow('Deposits', 'stress') },
  {
    name: 'deposits-detail',
    account: 'landlord',
    show: createShow('DepositDetail', 'mapo', 'sita'),
  },
  {
    name: 'deposits-empty',
    account: 'landlord',
    prepare: (scene) => scene.stubRequests('/deposits', { items: [] }),
    show: createShow('Deposits', 'mapo'),
  },
  { name: 'deposits-entry-edit', account: 'landlord', show: showEntryEditor },
  {
    name: 'deposits-entry-errors',
    account: 'landlord',
    async show(scene) {
      await showDeductionForm(scene);
      await pressButton(scene, 'deposits.form.save');
    },
  },
  {
    name: 'deposits-entry-delete',
    account: 'landlord',
    async show(scene) {
      await showEntryEditor(scene);
      await pressButton(scene, 'deposits.form.delete');
    },
  },
];

const moveOutScenes = [
  {
    name: 'move-out-manager',
    account: 'landlord',
    show: createShow('MoveOut', 'sinchon', 'arjun'),
  },
  { name: 'move-out-tenant', account: 'sita', show: createShow('MoveOut', 'mapo', 'sita') },
  {
    name: 'move-out-stress',
    account: 'stressLandlord',
    show: createShow('MoveOut', 'stress', 'stressTenant'),
  },
];

export const overviewScenes = [...homeScenes, ...depositScenes, ...moveOutScenes];
