import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBody } from '../server/test/support/apiClient.js';
import { createProperty } from '../server/test/support/builders.js';
import { setSeoulTime } from '../server/test/support/clock.js';
import {
  createChargedProperty,
  getCharge,
  listCharges,
  putTenancy,
} from '../server/test/support/rentBuilders.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();

const SITTING_TENANT_COUNT = 14;
const MAX_TAPS_PER_TENANT = 12;

async function openScreen({ landlord, space }, name, params) {
  const route = { name, params: { spaceId: space.id, ...params } };
  const { page } = await openApp({ account: landlord, route });
  return page;
}

function openRentTab(property) {
  return openScreen(property, 'Space', { screen: 'Rent' });
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Enters a tenant who moved in last March and has paid up to December. Returns the tap count. */
async function enterSittingTenant(page, index) {
  let tapCount = 0;
  async function tap(locator) {
    await locator.click();
    tapCount += 1;
  }
  async function typeInto(label, text) {
    const field = getField(page, label);
    if (!(await field.evaluate((input) => input.matches(':focus')))) await tap(field);
    await field.fill(text);
  }

  await typeInto('Tenant’s name', `Resident ${index}`);
  await typeInto('Room', String(200 + index));
  await typeInto('Monthly rent', String(400_000 + index * 1000));
  await typeInto('Maintenance fee', '50000');
  await typeInto('Deposit already held', '5000000');
  await tap(getButton(page, 'Start date, Choose'));
  await tap(getButton(page, 'January 2027'));
  await tap(getButton(page, 'Previous year'));
  await tap(getButton(page, 'March 2026'));
  await tap(getButton(page, '15'));
  if (index === 1) {
    await tap(getButton(page, 'Paid up to, Optional'));
    await tap(getButton(page, 'December 2026'));
  }
  await tap(getButton(page, index < SITTING_TENANT_COUNT ? 'Save, add another' : 'Save'));
  await page.getByText(`Resident ${index} was added`).waitFor();
  return tapCount;
}

test('a landlord enters 14 sitting tenants in at most 12 taps each, and ticks off a month in one each', async () => {
  await setSeoulTime(server, '2027-01-18');
  const property = await createProperty(server, { tenantCount: 0, rentDay: 5 });
  const page = await openRentTab(property);
  const indexes = Array.from({ length: SITTING_TENANT_COUNT }, (_, index) => index + 1);

  await getButton(page, 'Add tenant').click();
  for (const index of indexes) {
    const tapCount = await enterSittingTenant(page, index);
    assert.ok(tapCount <= MAX_TAPS_PER_TENANT, `index=${index} took tapCount=${tapCount}`);
  }
  for (const index of indexes) {
    const control = getButton(page, `Mark Resident ${index} as paid`);
    await control.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await control.click();
    await getButton(page, `Resident ${index}: Paid. Open the charge`).waitFor();
  }

  const charges = await listCharges(property, property.landlord);
  assert.deepEqual(
    charges.map(({ period, status, paidMinor }) => [period, status, paidMinor]).sort(),
    indexes.map((index) => ['2027-01', 'paid', 450_000 + index * 1000]),
  );
});

/** Saves a sitting tenant who owes December and January. The terms are stored, but the response is lost. */
async function addTenantAndDropResponse(property, { depositHeld = '' } = {}) {
  const page = await openScreen(property, 'AddTenant');
  await getField(page, 'Tenant’s name').fill('Tanvir');
  await getField(page, 'Monthly rent').fill('45000');
  await getButton(page, 'Start date, Choose').click();
  for (const name of [
    'January 2027',
    'Previous year',
    'March 2026',
    '15',
    'Paid up to, Optional',
  ]) {
    await getButton(page, name).click();
  }
  await getButton(page, 'November 2026').click();
  await getField(page, 'Deposit already held').fill(depositHeld);
  await page.route(
    /\/tenancy$/,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const failure = page.waitForEvent('requestfailed', (request) => request.method() === 'PUT');
  await getButton(page, 'Save').click();
  await failure;
  return page;
}

test('amounts that are corrected after a lost response are stored', async () => {
  await setSeoulTime(server, '2027-01-18');
  const property = await createProperty(server, { tenantCount: 0, rentDay: 5 });
  const page = await addTenantAndDropResponse(property);

  await getField(page, 'Monthly rent').fill('450000');
  await page.getByRole('textbox', { name: /December 2026/ }).fill('200000');
  await getButton(page, 'Save').click();

  await page.getByText('Tanvir was added').waitFor();
  const charges = await listCharges(property, property.landlord);
  assert.deepEqual(
    charges.map(({ amountMinor }) => amountMinor),
    [450_000, 200_000],
  );
});

test('months that stay charged after a lost response are pointed out', async () => {
  await setSeoulTime(server, '2027-01-18');
  const property = await createProperty(server, { tenantCount: 0, rentDay: 5 });
  const page = await addTenantAndDropResponse(property);

  await getField(page, 'Monthly rent').fill('0');
  await getButton(page, 'Save').click();

  await page.getByText(/an earlier try had recorded other months/).waitFor();
});

test('a deposit that stays recorded after a lost response is pointed out', async () => {
  await setSeoulTime(server, '2027-01-18');
  const property = await createProperty(server, { tenantCount: 0, rentDay: 5 });
  const page = await addTenantAndDropResponse(property, { depositHeld: '3000000' });

  await getField(page, 'Deposit already held').fill('');
  await getButton(page, 'Save').click();

  await page.getByText(/an earlier try had recorded other months or a deposit/).waitFor();
});

test('marking a charge as paid and undoing it moves no control', async () => {
  const property = await createChargedProperty(server);
  const page = await openRentTab(property);
  const markPaidButton = getButton(page, 'Mark Tenant 1 as paid');
  const expectedBox = await markPaidButton.boundingBox();

  await markPaidButton.click();
  const paidBox = await getButton(page, 'Tenant 1: Paid. Open the charge').boundingBox();
  await getButton(page, 'Undo').click();

  assert.deepEqual([paidBox, await markPaidButton.boundingBox()], [expectedBox, expectedBox]);
  assert.equal((await getCharge(property)).status, 'pending');
});

test('a cost billed by days joins each charge, until it is removed', async () => {
  const property = await createChargedProperty(server, { tenantCount: 2 });
  await getBody(putTenancy(property, property.tenants[1], { startDate: '2026-12-23' }));
  const listAmounts = async () =>
    (await listCharges(property, property.landlord)).map(({ amountMinor }) => amountMinor).sort();
  const page = await openRentTab(property);

  await getButton(page, 'Bill a cost').click();
  await getField(page, 'Amount').fill('40000');
  await getField(page, 'What it’s for').fill('Gas');
  await page.getByRole('tab', { name: 'Days' }).click();
  await page.getByRole('checkbox', { name: 'Tenant 2' }).getByText('With January rent').waitFor();
  await page.getByText('₩9,000').waitFor();
  await getButton(page, 'Add to their rent').click();
  await page.getByRole('button', { name: /Gas/ }).click();
  assert.deepEqual(await listAmounts(), [509_000, 531_000]);

  await getButton(page, 'Remove this cost').click();
  await getButton(page, 'Remove').click();
  await page.getByText('No costs billed yet').waitFor();
  assert.deepEqual(await listAmounts(), [500_000, 500_000]);
});

test("a property's new rent day lists the charges that it moves before saving", async () => {
  const property = await createChargedProperty(server);
  const page = await openScreen(property, 'EditSpace');

  await getField(page, 'Rent day').fill('28');
  await getButton(page, 'Save').click();
  await page.getByText('Due Jan 28 instead of Jan 25').waitFor();
  assert.equal((await getCharge(property)).dueDate, '2027-01-25');

  await getButton(page, 'Save these changes').click();
  await page.getByText('Saved', { exact: true }).waitFor();
  assert.equal((await getCharge(property)).dueDate, '2027-01-28');
});

test('the lease form opens offline once its tenant has been seen', async () => {
  const { landlord, space, tenant } = await createChargedProperty(server);
  const route = { name: 'TenancyForm', params: { spaceId: space.id, memberId: tenant.memberId } };
  const { page, navigate, setOffline } = await openApp({ account: landlord, route });
  await getField(page, 'Monthly rent').waitFor();
  await getButton(page, 'Close').click();

  await setOffline(true);
  await navigate(route.name, route.params);

  assert.equal(await getField(page, 'Monthly rent').inputValue(), '500,000');
});
