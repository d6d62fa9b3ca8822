import { openScreen, pressButton } from '../sceneSteps.js';

async function scrollToText({ page, translate }, key) {
  await page.getByText(await translate(key)).hover();
  await page.mouse.wheel(0, 300);
}

async function openBill(context, title, spaceKey) {
  await openScreen(context, 'Bills', spaceKey);
  await context.page.getByText(title, { exact: true }).click();
}

async function openGasAmount(context) {
  await openBill(context, 'City gas');
  await pressButton(context, 'bills.enterAmount');
}

/** Returns a scene that calls `open(context)` and then presses the controls with these labels. */
function createScene(name, open, { account = 'sita', press = [], role } = {}) {
  async function show(context) {
    await open(context);
    for (const key of press) await pressButton(context, key, { role });
  }
  return { name, account, show };
}

const openList = (context) => openScreen(context, 'Bills');
const openForm = (context) => openScreen(context, 'AddBill');
const openPurifierBill = (context) => openBill(context, 'Water purifier');
const openPausedBill = (context) => openBill(context, 'Netflix', 'sinchon');

/** Scenes share one database, so the stop is stubbed. */
async function openStoppedBill(context) {
  const { demo } = context;
  const list = await demo.accounts.sita.api.get(`/spaces/${demo.spaces.mapo.id}/bills`);
  const stop = { stoppedAt: new Date().toISOString(), nextDueDate: null, nextSplit: null };
  const items = list.items.map((bill) => ({ ...bill, ...stop }));
  await context.stubRequests('/bills', { ...list, items });
  await openBill(context, 'City gas');
}

async function openDayPreview(context) {
  await openBill(context, 'City gas');
  await pressButton(context, 'bills.edit');
  await scrollToText(context, 'bills.plan.daysHint');
}

async function fixPausedBill(context) {
  await openPausedBill(context);
  await pressButton(context, 'bills.updateSplit');
  await pressButton(context, 'split.modes.equal', { role: 'tab' });
}

async function openUnbilledBills(context) {
  await openScreen(context, 'MoveOut', 'mapo', { memberId: context.demo.members.mapo.sita.id });
  await scrollToText(context, 'bills.unbilled.title');
}

export const billScenes = [
  createScene('bills-unbilled', openUnbilledBills),
  createScene('bills-list', openList),
  createScene('bills-empty', (context) => openScreen(context, 'Bills', 'busan')),
  {
    ...createScene('bills-loading', openList),
    prepare: (context) => context.holdRequests('/bills'),
  },
  { ...createScene('bills-error', openList), prepare: (context) => context.failRequests('/bills') },
  createScene('bills-paused', (context) => openScreen(context, 'Bills', 'sinchon'), {
    account: 'hana',
  }),
  createScene('bills-stress', (context) => openScreen(context, 'Bills', 'stress'), {
    account: 'stressTenant',
  }),
  createScene('bill-detail', openPurifierBill),
  createScene('bill-detail-variable', (context) => openBill(context, 'City gas')),
  createScene('bill-detail-paused', openPausedBill, { account: 'hana' }),
  createScene('bill-stop', openPurifierBill, { press: ['bills.stop'] }),
  createScene('bill-stop-waiting', (context) => openBill(context, 'City gas'), {
    press: ['bills.stop'],
  }),
  createScene('bill-detail-stopped', openStoppedBill),
  createScene('bill-edit-days', openDayPreview),
  createScene('bill-edit-fixed', fixPausedBill, { account: 'hana' }),
  createScene('bill-add', openForm),
  createScene('bill-add-errors', openForm, { press: ['bills.save'] }),
  createScene('bill-add-variable', openForm, { press: ['bills.varies'], role: 'tab' }),
  createScene('bill-add-due-day', openForm, { press: ['bills.dueDay'] }),
  createScene('bill-edit-paused', openPausedBill, {
    account: 'hana',
    press: ['bills.updateSplit'],
  }),
  createScene('bill-amount', openGasAmount),
  createScene('bill-amount-skip', openGasAmount, { press: ['bills.skip'] }),
];
