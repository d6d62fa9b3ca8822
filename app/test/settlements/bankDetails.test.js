import { screen, waitFor } from '@testing-library/react-native';

import { expectText } from '../support/assertions';
import { buildList } from '../support/builders';
import { pressButton, pressControl } from '../support/interactions';
import { waitForRequest } from '../support/requests';
import { createReply } from '../support/startApiStub';
import {
  BANK_DETAILS_ROUTE,
  bankDetails,
  renderBalancesTab,
  renderLedgerScreen,
  space,
} from '../balances/balanceFixtures';

const SAVE_ROUTE = 'PUT /spaces/:spaceId/own-bank-details';
const REMOVE_ROUTE = 'DELETE /spaces/:spaceId/own-bank-details';
const PROMPT_TITLE = 'Where should they send the money?';

function createRoutes({ currentDetails = null, tripDetails = null }) {
  return {
    [BANK_DETAILS_ROUTE]: buildList([
      { spaceId: space.id, spaceName: space.name, bankDetails: currentDetails },
      { spaceId: 'trip', spaceName: 'Busan trip', bankDetails: tripDetails },
    ]),
    [SAVE_ROUTE]: ({ body }) => body,
    [REMOVE_ROUTE]: createReply(204),
  };
}

function listSpaceIds(api, route) {
  return api.getRequests(route).map(({ params }) => params.spaceId);
}

describe('the bank details form', () => {
  function renderForm(details) {
    return renderLedgerScreen('BankDetails', { routes: createRoutes(details) });
  }

  test('asks for the bank and the account number', async () => {
    await renderForm({});

    await pressButton('Save');

    await waitFor(() => expect(screen.getAllByText('Fill this in to continue.')).toHaveLength(2));
  });

  test('is prefilled from another space', async () => {
    await renderForm({ tripDetails: bankDetails });

    await waitFor(() =>
      expect(screen.getByLabelText('Account number')).toHaveDisplayValue('1002-345'),
    );
  });

  test('also saves to a space that the user checks', async () => {
    const { api } = await renderForm({ currentDetails: bankDetails });

    await pressControl('checkbox', 'Busan trip');
    await pressButton('Save');

    await screen.findByText('Bank details saved');
    expect(listSpaceIds(api, SAVE_ROUTE).sort()).toEqual([space.id, 'trip']);
  });

  test('removes the details from the current space only', async () => {
    const { api } = await renderForm({ currentDetails: bankDetails, tripDetails: bankDetails });
    await pressControl('checkbox', 'Busan trip');

    await pressButton('Remove bank details');
    await pressButton('Remove');

    await screen.findByText('Bank details removed');
    expect(listSpaceIds(api, REMOVE_ROUTE)).toEqual([space.id]);
  });
});

describe('a user who is owed money and has no bank details', () => {
  test('sees who can read them', async () => {
    await renderBalancesTab(createRoutes({}));

    await expectText(/^Only people who owe you money in Mapo/);
  });

  test("can use another space's account in one tap", async () => {
    const { api } = await renderBalancesTab(createRoutes({ tripDetails: bankDetails }));

    await pressButton('Use this account');

    const request = await waitForRequest(api, SAVE_ROUTE);
    expect(request).toMatchObject({ params: { spaceId: space.id }, body: bankDetails });
  });

  test('can dismiss the prompt', async () => {
    await renderBalancesTab(createRoutes({}));

    await pressButton('Not now');

    await waitFor(() => expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen());
  });
});
