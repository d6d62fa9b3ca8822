import { addPeriods, getPeriod } from '@hanjip/domain/dates';
import { fillField, openScreen, pressButton } from '../sceneSteps.js';

function openRentTab(context, spaceKey, monthsAgo = 0) {
  const period = addPeriods(getPeriod(context.demo.today), -monthsAgo);
  return openScreen(context, 'Space', spaceKey, { screen: 'Rent', params: { period } });
}

function createTabScene(name, account, spaceKey, monthsAgo) {
  return { name, account, show: (context) => openRentTab(context, spaceKey, monthsAgo) };
}

function createLandlordScene(name, show) {
  return { name, account: 'landlord', show };
}

function pressTenantButton(context, key, tenantKey) {
  const { name } = context.demo.members.sinchon[tenantKey];
  return pressButton(context, key, { values: { name } });
}

async function fillCost(context) {
  await openScreen(context, 'BillCost', 'sinchon');
  await fillField(context, 'rent.amount', '100000');
  await fillField(context, 'rentCosts.titleLabel', 'Electricity');
}

/** Lists a cost without billing it, because the scenes share one database. */
async function openBilledCosts(context) {
  const { members, today } = context.demo;
  const shares = ['arjun', 'nusrat', 'hana'].map((tenantKey) => ({
    memberId: members.sinchon[tenantKey].id,
    shareMinor: 30_000,
    weight: 31,
    period: addPeriods(getPeriod(today), 1),
  }));
  const createdAt = `${today}T03:00:00.000Z`;
  const cost = { id: 'cost', title: 'Electricity', amountMinor: 90_000, shares, createdAt };
  await context.stubRequests('/rent-costs', { items: [cost], nextCursor: null });
  await openScreen(context, 'BilledCosts', 'sinchon');
}

function openYear({ demo, navigate }, yearsAgo = 0) {
  return navigate('RentYear', { year: Number(demo.today.slice(0, 4)) - yearsAgo });
}

export const collectionScenes = [
  createTabScene('rent-manager', 'landlord', 'mapo'),
  createTabScene('rent-manager-arrears', 'landlord', 'sinchon'),
  createTabScene('rent-manager-next-month', 'landlord', 'sinchon', -1),
  createTabScene('rent-manager-part-paid', 'landlord', 'yeonnam'),
  createTabScene('rent-manager-empty', 'housemate', 'vacant'),
  createTabScene('rent-manager-stress', 'stressLandlord', 'stress'),
  createTabScene('rent-organiser', 'organiser', 'mangwon'),
  createLandlordScene('rent-manager-loading', async (context) => {
    await context.holdRequests('/rent-charges');
    await openRentTab(context, 'sinchon');
  }),
  createLandlordScene('rent-grid', async (context) => {
    await openRentTab(context, 'yeonnam');
    const heading = await context.translate('spaceSettings.rentAccount');
    await context.page.getByText(heading, { exact: true }).scrollIntoViewIfNeeded();
  }),
  createLandlordScene('rent-add-charge', async (context) => {
    await openRentTab(context, 'sinchon', -1);
    await pressTenantButton(context, 'collection.addCharge', 'arjun');
  }),
  createLandlordScene('bill-cost', fillCost),
  createLandlordScene('bill-cost-days', async (context) => {
    await fillCost(context);
    await pressButton(context, 'split.modes.days', { role: 'tab' });
  }),
  createLandlordScene('billed-costs', openBilledCosts),
  createLandlordScene('billed-costs-empty', (context) => openScreen(context, 'BilledCosts')),
  createLandlordScene('billed-cost-shares', async (context) => {
    await openBilledCosts(context);
    await context.page.getByRole('button', { name: 'Electricity' }).click();
  }),
  createLandlordScene('rent-year', (context) => openYear(context, 1)),
  createLandlordScene('rent-year-empty', (context) => openYear(context, 5)),
  { name: 'rent-year-stress', account: 'stressLandlord', show: openYear },
];
