import { addPeriods } from '@hanjip/domain/dates';
import { screen } from '@testing-library/react-native';

import { expectText } from '../support/assertions';
import { buildProperty } from '../support/buildProperty';
import { enterText, pressButton } from '../support/interactions';
import { sita } from '../support/members';
import { renderApp } from '../support/renderApp';
import { listRequestBodies } from '../support/requests';
import { createErrorReply } from '../support/startApiStub';
import { buildCharge, buildTenancy, createRentRoutes, CURRENT_PERIOD } from '../rent/rentFixtures';

const SAVE_ROUTE = 'PUT /spaces/:spaceId/members/:memberId/tenancy';

/** Opens a tenancy without a rent that starts on 26 January 2099, a day after the rent day. */
async function openTenancyForm({ saveReply = {}, charges, ...tenancyOverrides } = {}) {
  const { space, tenant, routes } = buildProperty('landlord');
  const tenancy = buildTenancy(tenant, {
    monthlyRentMinor: null,
    depositAgreedMinor: null,
    nextChargePeriod: null,
    startDate: '2099-01-26',
    ...tenancyOverrides,
  });
  return renderApp({
    route: { name: 'TenancyForm', params: { spaceId: space.id, memberId: tenant.id } },
    routes: {
      ...routes,
      ...createRentRoutes({ tenancies: [tenancy], charges }),
      [SAVE_ROUTE]: saveReply,
    },
  });
}

async function enterRent(text) {
  await enterText('Monthly rent', text);
}

test('states the first charge and its due date before saving', async () => {
  await openTenancyForm();

  await enterRent('450000');

  await expectText('First charge: ₩450,000');
  expect(screen.getByText('Due Feb 25, 2099')).toBeOnTheScreen();
});

test("clamps the previewed due date of the tenancy's own rent day", async () => {
  await openTenancyForm({ startDate: '2099-02-01', rentDay: 31 });

  await enterRent('450000');

  await expectText('Due Feb 28, 2099');
});

test('states that a rent of 0 creates no charge', async () => {
  await openTenancyForm();

  await enterRent('0');

  await expectText('No new rent will be charged.');
});

test('saves an empty deposit as not set', async () => {
  const { api } = await openTenancyForm();

  await enterRent('450000');
  await pressButton('Save');

  await screen.findByText('Lease saved');
  expect(api.getRequests(SAVE_ROUTE)[0].body).toMatchObject({
    currency: 'KRW',
    monthlyRentMinor: 450_000,
    depositAgreedMinor: null,
    startDate: '2099-01-26',
    endDate: null,
    rentDay: null,
  });
});

test('a conflict keeps what was typed and saves it over the latest terms', async () => {
  const saveReply = createErrorReply(409, 'tenancy_version_conflict');
  const { api } = await openTenancyForm({ saveReply });
  await enterRent('500000');
  const latestTenancy = buildTenancy(sita, { version: 2, room: '302', startDate: '2099-01-26' });
  api.setRoutes(createRentRoutes({ tenancies: [latestTenancy] }));
  await pressButton('Save');
  await screen.findByText(/This lease has changed/);
  api.setRoutes({ [SAVE_ROUTE]: {} });

  await pressButton('Save');

  await screen.findByText('Lease saved');
  expect(listRequestBodies(api, SAVE_ROUTE)).toMatchObject([
    { version: 1, monthlyRentMinor: 500_000, room: null },
    { version: 2, monthlyRentMinor: 500_000, room: '302' },
  ]);
});

test('asks before it changes a charge', async () => {
  const charges = [buildCharge(sita, { period: '2099-02', dueDate: '2099-02-25' })];
  const terms = { monthlyRentMinor: 450_000, nextChargePeriod: '2099-03' };
  const { api } = await openTenancyForm({ ...terms, charges });
  await enterRent('500000');
  await screen.findByText('₩500,000 instead of ₩450,000');

  await pressButton('Save');

  await screen.findByText('Saving affects these months');
  expect(api.getRequests(SAVE_ROUTE)).toEqual([]);
});

test('plans a rent change from next month', async () => {
  const { api } = await openTenancyForm({ monthlyRentMinor: 450_000 });
  await pressButton('Change the rent from a later month');
  await enterText('New rent', '480000');

  await pressButton('Save');

  await screen.findByText('Lease saved');
  expect(api.getRequests(SAVE_ROUTE)[0].body.rentChange).toEqual({
    period: addPeriods(CURRENT_PERIOD, 1),
    monthlyRentMinor: 480_000,
    maintenanceFeeMinor: 0,
  });
});

test('removes an end date', async () => {
  const { api } = await openTenancyForm({ endDate: '2099-12-31' });

  await pressButton('Remove end date');
  await pressButton('Save');

  await screen.findByText('Lease saved');
  expect(api.getRequests(SAVE_ROUTE)[0].body.endDate).toBeNull();
});

test('explains an end date before the start date', async () => {
  await openTenancyForm({ endDate: '2099-01-25' });

  await enterRent('450000');
  await pressButton('Save');

  await expectText(/on or after the start date/);
});

test('keeps the typed rent when saving fails', async () => {
  await openTenancyForm({ saveReply: createErrorReply(409, 'tenancy_ended') });

  await enterRent('450000');
  await pressButton('Save');

  await screen.findByText(/This tenant has left/);
  expect(screen.getByLabelText('Monthly rent')).toHaveDisplayValue('450,000');
});
