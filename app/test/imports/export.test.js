import { screen, waitFor } from '@testing-library/react-native';

import { expectText } from '../support/assertions';
import { buildProperty } from '../support/buildProperty';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createTextReply } from '../support/startApiStub';

describe('Export', () => {
  const EXPENSES_ROUTE = 'GET /spaces/:spaceId/expenses.csv';
  const RENT_ROUTE = 'GET /spaces/:spaceId/rent-ledger.csv';

  async function openExport(role, { csv = '김치', documents } = {}) {
    const reply = createTextReply('text/csv; charset=utf-8', csv);
    const { space, routes } = buildProperty(role);
    return renderApp({
      route: { name: 'Export', params: { spaceId: space.id } },
      routes: { ...routes, [EXPENSES_ROUTE]: reply, [RENT_ROUTE]: reply },
      adapters: { documents },
    });
  }

  async function waitForSharedFile({ documents }) {
    await waitFor(() => expect(documents.shareCsvFile).toHaveBeenCalled());
    const [{ fileName, bytes }] = documents.shareCsvFile.mock.calls[0];
    return { fileName, text: Buffer.from(bytes).toString() };
  }

  test.each([
    ['kept', '\ufeff김치'],
    ['dropped', '김치'],
  ])('the shared file has one byte order mark when decoding %s it', async (_, csv) => {
    const { adapters } = await openExport('tenant', { csv });

    await pressButton('Share expenses');

    const expectedFile = { fileName: 'Mapo-House-expenses.csv', text: '\ufeff김치' };
    expect(await waitForSharedFile(adapters)).toEqual(expectedFile);
  });

  test('a tenant is not offered the rent ledger', async () => {
    await openExport('tenant');

    await screen.findByText('Expenses and payments');

    expect(screen.queryByText('Rent ledger')).toBeNull();
  });

  test('the manager shares the rent ledger of a chosen year', async () => {
    const { api, adapters } = await openExport('landlord');
    const year = String(new Date().getFullYear() - 2);

    await pressButton(/^Year/);
    await pressControl('radio', year);
    await pressButton('Share rent ledger');

    expect((await waitForSharedFile(adapters)).fileName).toBe(`Mapo-House-rent-ledger-${year}.csv`);
    expect(api.getRequests(RENT_ROUTE)[0].query).toEqual({ year });
  });

  test('a failure of the share sheet is reported', async () => {
    const shareCsvFile = () => Promise.reject(new Error('No space left on device'));
    await openExport('tenant', { documents: { shareCsvFile } });

    await pressButton('Share expenses');

    await expectText('The file couldn’t be shared. Try again.');
  });
});
