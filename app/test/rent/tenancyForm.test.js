import { screen, waitFor } from '@testing-library/react-native';

import { buildProperty } from '../support/buildProperty';
import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createErrorReply } from '../support/startApiStub';
import { buildTenancy, createRentRoutes } from './rentFixtures';

const SAVE_ROUTE = 'PUT /spaces/:spaceId/members/:memberId/tenancy';

/** Opens a tenancy without a rent that starts on 26 January 2099, a day after the rent day. */
async function openTenancyForm({ saveReply = {}, ...tenancyOverrides } = {}) {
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
    routes: { ...routes, ...createRentRoutes({ tenancies: [tenancy] }), [SAVE_ROUTE]: saveReply },
  });
}

async function enterRent(text) {
  await enterText('Monthly rent', text);
}

test('states the first charge and its due date before saving', async () => {
  await openTenancyForm();

  await enterRent('450000');

  expect(await screen.findByText('First charge: ₩450,000')).toBeOnTheScreen();
  expect(screen.getByText('Due Feb 25, 2099')).toBeOnTheScreen();
});

test("clamps the previewed due date of the tenancy's own rent day", async () => {
  await openTenancyForm({ startDate: '2099-02-01', rentDay: 31 });

  await enterRent('450000');

  expect(await screen.findByText('Due Feb 28, 2099')).toBeOnTheScreen();
});

test('states that a rent of 0 creates no charge', async () => {
  await openTenancyForm();

  await enterRent('0');

  expect(await screen.findByText('No new rent will be charged.')).toBeOnTheScreen();
});

test('saves an empty deposit as not set', async () => {
  const { api } = await openTenancyForm();

  await enterRent('450000');
  await pressButton('Save');

  await screen.findByText('Lease saved');
  expect(api.getRequests(SAVE_ROUTE)[0].body).toEqual({
    currency: 'KRW',
    monthlyRentMinor: 450_000,
    depositAgreedMinor: null,
    startDate: '2099-01-26',
    endDate: null,
    rentDay: null,
  });
});

test('shows the saved rent when it is opened again', async () => {
  const { api, navigate, getCurrentRoute } = await openTenancyForm();
  const { name, params } = getCurrentRoute();
  await enterRent('500000');
  const savedTenancy = buildTenancy({ id: params.memberId }, { monthlyRentMinor: 500_000 });
  await pressButton('Save');
  await screen.findByText('Lease saved');
  await waitFor(() =>
    expect(screen.queryByLabelText('Monthly rent', { includeHiddenElements: true })).toBeNull(),
  );
  api.setRoutes(createRentRoutes({ tenancies: [savedTenancy] }));

  await navigate(name, params);

  expect(await screen.findByLabelText('Monthly rent')).toHaveDisplayValue('500,000');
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

  expect(await screen.findByText(/on or after the start date/)).toBeOnTheScreen();
});

test('keeps the typed rent when saving fails', async () => {
  await openTenancyForm({ saveReply: createErrorReply(409, 'tenancy_ended') });

  await enterRent('450000');
  await pressButton('Save');

  await screen.findByText(/This tenant has left/);
  expect(screen.getByLabelText('Monthly rent')).toHaveDisplayValue('450,000');
});
