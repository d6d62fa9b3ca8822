import { screen, waitFor } from '@testing-library/react-native';

import { buildTenancy, createRentRoutes } from '../rent/rentFixtures';
import { buildProperty } from '../support/buildProperty';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createErrorReply } from '../support/startApiStub';

async function openFilledForm(reply) {
  const { space, tenant, routes } = buildProperty('landlord');
  await renderApp({
    route: { name: 'BillCost', params: { spaceId: space.id } },
    routes: {
      ...routes,
      ...createRentRoutes({ tenancies: [buildTenancy(tenant)] }),
      'POST /spaces/:spaceId/rent-costs': reply,
    },
  });
  await enterText('Amount', '40000');
  await enterText('What it’s for', 'Gas');
}

test('asks for a tenant until one is included', async () => {
  await openFilledForm({});
  await pressControl('checkbox', 'Sita');
  await pressButton('Add to their rent');
  await screen.findByText('Include at least one person');

  await pressControl('checkbox', 'Sita');

  await waitFor(() => expect(screen.queryByText('Include at least one person')).toBeNull());
});

test('shows the cost that an attempt with a lost response billed', async () => {
  const stored = { title: 'Gas', amountMinor: 4000 };
  await openFilledForm(createErrorReply(409, 'id_reused', { stored, isEdited: false }));

  await pressButton('Add to their rent');

  await screen.findByText('Already saved');
  expect(screen.getByText('₩4,000')).toBeOnTheScreen();
});
