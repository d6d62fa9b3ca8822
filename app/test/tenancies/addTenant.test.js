import { screen } from '@testing-library/react-native';

import { buildProperty } from '../support/buildProperty';
import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { listRequestBodies } from '../support/requests';
import { createErrorReply } from '../support/startApiStub';

const CREATE_ROUTE = 'POST /spaces/:spaceId/tenants';
const RENAME_ROUTE = 'PATCH /spaces/:spaceId/members/:memberId';
const TERMS_ROUTE = 'PUT /spaces/:spaceId/members/:memberId/tenancy';

async function fillTenant(name) {
  await enterText('Tenant’s name', name);
  await pressButton(/^Start date/);
  await pressButton('Today');
}

async function openFilledForm(name, extraRoutes) {
  const { space, routes } = buildProperty('landlord');
  const app = await renderApp({
    route: { name: 'AddTenant', params: { spaceId: space.id } },
    routes: { ...routes, [CREATE_ROUTE]: {}, [TERMS_ROUTE]: {}, ...extraRoutes },
  });
  await fillTenant(name);
  return app;
}

test('a deposit that is already held is also the agreed one', async () => {
  const { api } = await openFilledForm('Tanvir');
  await enterText('Deposit already held', '5000000');

  await pressButton('Save');

  await screen.findByText('Tanvir was added');
  expect(listRequestBodies(api, TERMS_ROUTE)).toMatchObject([
    { depositHeldMinor: 5_000_000, depositAgreedMinor: 5_000_000 },
  ]);
});

test('the next tenant keeps the rent, and not the name or the room', async () => {
  await openFilledForm('Tanvir');
  await enterText('Room', '201');
  await enterText('Monthly rent', '450000');

  await pressButton('Save, add another');

  await screen.findByText('1 added so far');
  expect(screen.getByLabelText('Monthly rent')).toHaveDisplayValue('450,000');
  expect(screen.getByLabelText('Tenant’s name')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Room')).toHaveDisplayValue('');
});

test('a name that is already in the property asks before saving', async () => {
  const { api } = await openFilledForm('sita');

  await pressButton('Save');

  await screen.findByText('sita is already here');
  expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
});

test('a retry with a corrected name renames the tenant of the failed attempt', async () => {
  const routes = { [TERMS_ROUTE]: createErrorReply(500, 'internal_error'), [RENAME_ROUTE]: {} };
  const { api } = await openFilledForm('Tanvr', routes);
  await pressButton('Save');
  await screen.findByText(/went wrong/);
  api.setRoutes({ [CREATE_ROUTE]: createErrorReply(409, 'id_reused'), [TERMS_ROUTE]: {} });
  await enterText('Tenant’s name', 'Tanvir');

  await pressButton('Save');

  await screen.findByText('Tanvir was added');
  const [{ id: memberId }] = listRequestBodies(api, CREATE_ROUTE);
  expect(api.getRequests(RENAME_ROUTE)).toMatchObject([
    { params: { memberId }, body: { name: 'Tanvir' } },
  ]);
});
