import { screen } from '@testing-library/react-native';

import { buildProperty } from '../support/buildProperty';
import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { listRequestBodies } from '../support/requests';
import { createErrorReply } from '../support/startApiStub';

const CREATE_ROUTE = 'POST /spaces/:spaceId/bills';
const EXPLANATION = /^The currency changed from .?KRW.? to .?USD/;

/** Types a bill in won, and then changes the space to dollars on the server only. */
async function typeBillBeforeChange() {
  const { space, routes } = buildProperty('landlord');
  const details = { requestCurrency: 'KRW', spaceCurrency: 'USD' };
  const { api } = await renderApp({
    route: { name: 'AddBill', params: { spaceId: space.id } },
    routes: {
      ...routes,
      [CREATE_ROUTE]: ({ body }) =>
        body.currency === 'USD' ? {} : createErrorReply(409, 'currency_changed', details),
    },
  });
  await enterText('Amount', '50,000');
  await enterText('Bill name', 'Internet');
  api.setRoutes({ 'GET /spaces/:spaceId': { ...space, currency: 'USD' } });
  return { api, space };
}

function findDollarSymbol() {
  return screen.findByText(/^(US)?\$$/, { hidden: true });
}

test("the server's refusal is explained and keeps the typed amount", async () => {
  await typeBillBeforeChange();

  await pressButton('Save bill');

  await screen.findByText(EXPLANATION);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50,000');
});

test('after the refusal, the amount is saved in the new currency', async () => {
  const { api } = await typeBillBeforeChange();
  await pressButton('Save bill');
  await findDollarSymbol();
  await enterText('Amount', '35');

  await pressButton('Save bill');

  await screen.findByText('Bill saved');
  expect(listRequestBodies(api, CREATE_ROUTE)).toMatchObject([
    { amountMinor: 50_000, currency: 'KRW' },
    { amountMinor: 3500, currency: 'USD' },
  ]);
});

test('an amount typed before a live change is not sent in the new currency', async () => {
  const { api, space } = await typeBillBeforeChange();
  await api.emitEvent({ type: 'space.changed', spaceId: space.id });
  await findDollarSymbol();

  await pressButton('Save bill');

  await screen.findByText(EXPLANATION);
  expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
});
