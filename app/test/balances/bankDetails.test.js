import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/pressButton';
import { createReply } from '../support/startApiStub';
import { renderLedgerScreen } from './balanceFixtures';

const READ_ROUTE = 'GET /spaces/:spaceId/own-bank-details';
const REMOVE_ROUTE = 'DELETE /spaces/:spaceId/own-bank-details';

describe('own bank details', () => {
  it('asks for the bank and the account number', async () => {
    await renderLedgerScreen('BankDetails', { routes: { [READ_ROUTE]: { bankDetails: null } } });

    await pressButton('Save');

    expect(await screen.findAllByText('Fill this in to continue.')).toHaveLength(2);
  });

  it('are removed after a confirmation', async () => {
    const bankDetails = { bankName: 'Woori', accountNumber: '1002-345', accountHolder: 'Sita' };
    const { api } = await renderLedgerScreen('BankDetails', {
      routes: { [READ_ROUTE]: { bankDetails }, [REMOVE_ROUTE]: createReply(204) },
    });

    await pressButton('Remove bank details');
    await pressButton('Remove');

    await screen.findByText('Bank details removed');
    expect(api.getRequests(REMOVE_ROUTE)).toHaveLength(1);
  });
});
