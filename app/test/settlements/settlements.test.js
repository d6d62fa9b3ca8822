import { screen } from '@testing-library/react-native';

import { getDeviceDate } from '../../src/utils/deviceDate';
import { expectText } from '../support/assertions';
import { enterText, pressButton } from '../support/interactions';
import { ayesha, minjun, sita } from '../support/members';
import { waitForRequest } from '../support/requests';
import {
  buildTransfer,
  defaultPlan,
  PLAN_ROUTE,
  renderLedgerScreen,
  SETTLE_ROUTE,
} from '../balances/balanceFixtures';

describe('Record payment', () => {
  async function fillSettlementForm(amountText, params) {
    const app = await renderLedgerScreen('RecordSettlement', { params });
    await enterText('Amount', amountText);
    return app;
  }

  test('records a settlement from the largest debtor to a user who is owed', async () => {
    const { api } = await fillSettlementForm('12000');

    await pressButton('Save payment');

    await screen.findByText('Payment of ₩12,000 recorded');
    expect(api.getRequests(SETTLE_ROUTE)[0].body).toMatchObject({
      fromMemberId: ayesha.id,
      toMemberId: sita.id,
      amountMinor: 12_000,
    });
  });

  test("is prefilled with the user's own transfer of the plan", async () => {
    const { api } = await renderLedgerScreen('RecordSettlement', {
      routes: { [PLAN_ROUTE]: defaultPlan },
    });

    await pressButton('Save payment');

    const { body } = await waitForRequest(api, SETTLE_ROUTE);
    expect(body).toMatchObject({ transferId: defaultPlan.transfers[1].id, amountMinor: 30_000 });
  });

  test('sends the date and the note', async () => {
    const { api } = await fillSettlementForm('12000');
    await enterText('Note', ' In cash ');

    await pressButton('Save payment');

    const { body } = await waitForRequest(api, SETTLE_ROUTE);
    expect(body).toMatchObject({ settlementDate: getDeviceDate(), note: 'In cash' });
  });

  test('previews both balances while the amount is typed', async () => {
    await fillSettlementForm('12000');

    await expectText('−₩28,000');
    expect(screen.getByText('+₩18,000')).toBeOnTheScreen();
  });

  test.each([
    ['decimals in won', '100.5', {}, 'KRW has no decimals. Enter a whole amount.'],
    [
      'a future date',
      '100',
      { settlementDate: '2099-01-01' },
      'A payment can’t have a future date.',
    ],
    [
      'one member on both sides',
      '100',
      { fromMemberId: sita.id, toMemberId: sita.id },
      'Choose two different people.',
    ],
    [
      'two other members',
      '100',
      { fromMemberId: ayesha.id, toMemberId: minjun.id },
      /you or a guest/,
    ],
  ])('refuses %s without a request', async (_, amountText, params, expectedMessage) => {
    const { api } = await fillSettlementForm(amountText, params);

    await pressButton('Save payment');

    await screen.findByText(expectedMessage);
    expect(api.getRequests(SETTLE_ROUTE)).toEqual([]);
  });

  test('states that an offline settlement is only on this phone', async () => {
    const { setOnline } = await fillSettlementForm('12000');
    await setOnline(false);

    await pressButton('Save payment');

    await expectText('Saved on this phone. Not synced yet.');
  });

  test.each([
    ['names the transfer while the amount is unchanged', '30000', true],
    ['names no transfer once the amount has changed', '12000', false],
  ])('%s', async (_, amountText, isSameTransfer) => {
    const { id: transferId, ...settlement } = buildTransfer(ayesha, sita, 30_000);
    const { api } = await fillSettlementForm(amountText, { ...settlement, transferId });

    await pressButton('Save payment');

    const { body } = await waitForRequest(api, SETTLE_ROUTE);
    expect(body.transferId).toBe(isSameTransfer ? transferId : undefined);
  });
});
