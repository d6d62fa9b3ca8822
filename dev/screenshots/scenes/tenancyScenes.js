import { addPeriods, getPeriod } from '@hanjip/domain/dates';
import { createFormatters } from '@hanjip/domain/formatting';
import { createShowForMember } from '../sceneBuilders.js';
import { fillField, openScreen, pressButton } from '../sceneSteps.js';

const openSitasLease = createShowForMember('TenancyForm', 'mapo', 'sita');

/** Chooses the 18th of the month `monthsAgo` in the date field `labelKey`. */
async function chooseDate(context, labelKey, monthsAgo) {
  await pressButton(context, labelKey);
  for (let count = 0; count < monthsAgo; count += 1) {
    await pressButton(context, 'common.previousMonth');
  }
  const day = createFormatters(context.language).formatNumber(18);
  await context.page.getByRole('dialog').getByText(day, { exact: true }).click();
}

async function fillTenant(context, monthsAgo) {
  await openScreen(context, 'AddTenant', 'sinchon');
  await fillField(context, 'members.tenantName', 'Tanvir');
  await fillField(context, 'tenancy.room', '302');
  await fillField(context, 'tenancy.monthlyRent', '450000');
  await fillField(context, 'tenancy.fee', '50000');
  await fillField(context, 'tenancy.depositHeld', '5000000');
  await chooseDate(context, 'tenancy.startDate', monthsAgo);
}

/** Chooses the month before last. The picker opens on the year of last month. */
async function choosePaidThrough(context) {
  const period = addPeriods(getPeriod(context.demo.today), -2);
  await pressButton(context, 'tenancy.paidThrough');
  if (period.endsWith('-12')) await pressButton(context, 'common.previousYear');
  const name = createFormatters(context.language).formatPeriod(period);
  await context.page.getByRole('button', { name, exact: true }).click();
}

function createLandlordScene(name, show) {
  return { name, account: 'landlord', show };
}

export const tenancyScenes = [
  createLandlordScene('add-tenant', (context) => openScreen(context, 'AddTenant', 'sinchon')),
  createLandlordScene('add-tenant-sitting', async (context) => {
    await fillTenant(context, 6);
    await choosePaidThrough(context);
  }),
  createLandlordScene('add-tenant-paid-through', async (context) => {
    await openScreen(context, 'AddTenant', 'sinchon');
    await pressButton(context, 'tenancy.paidThrough');
  }),
  createLandlordScene('add-tenant-part-month', (context) => fillTenant(context, 0)),
  {
    name: 'tenancy-first-charge',
    account: 'organiser',
    async show(context) {
      await createShowForMember('TenancyForm', 'mangwon', 'newTenant')(context);
      await fillField(context, 'tenancy.monthlyRent', '450000');
    },
  },
  createLandlordScene('tenancy-edit', openSitasLease),
  createLandlordScene('tenancy-rent-change', async (context) => {
    await openSitasLease(context);
    await pressButton(context, 'tenancy.planRentChange');
    await fillField(context, 'tenancy.changedRent', '480000');
  }),
  createLandlordScene('tenancy-confirm', async (context) => {
    await openSitasLease(context);
    await chooseDate(context, 'tenancy.endDate', 1);
    await pressButton(context, 'common.save');
  }),
  {
    name: 'property-rent-day',
    account: 'organiser',
    async show(context) {
      await openScreen(context, 'EditSpace', 'mangwon');
      await fillField(context, 'spaceForm.rentDay', '31');
      await pressButton(context, 'common.save');
    },
  },
  {
    name: 'tenancy-stress',
    account: 'stressLandlord',
    show: createShowForMember('TenancyForm', 'stress', 'stressTenant'),
  },
];
