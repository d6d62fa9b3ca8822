import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { getDeviceDate } from '../../src/utils/deviceDate';
import { expectText } from '../support/assertions';
import { buildPlan } from '../support/builders';
import { pressButton } from '../support/interactions';
import { minjun, sita } from '../support/members';
import { waitForRequest } from '../support/requests';
import {
  BALANCES_ROUTE,
  bankDetails,
  buildBalances,
  buildTransfer,
  defaultPlan,
  PLAN_ROUTE,
  renderBalancesTab,
  SETTLE_ROUTE,
  space,
} from '../balances/balanceFixtures';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const transfer = buildTransfer(sita, minjun, 15_000);

async function openTransfer(receiverBankDetails = bankDetails) {
  const app = await renderBalancesTab({
    [BALANCES_ROUTE]: buildBalances([0, -15_000, 15_000, 0]),
    [PLAN_ROUTE]: buildPlan({ ...transfer, receiverBankDetails }),
  });
  await pressButton('Settle with Minjun');
  return app;
}

describe('the summary card', () => {
  test("shows only the user's own transfers", async () => {
    await renderBalancesTab({ [PLAN_ROUTE]: defaultPlan });

    await waitFor(() => expect(screen.getAllByText(/^(From|To) /)).toHaveLength(1));
    expect(screen.getByText('From Ayesha')).toBeOnTheScreen();
  });

  test('removes the transfers once they contradict the balances', async () => {
    const { api } = await renderBalancesTab({ [PLAN_ROUTE]: defaultPlan });
    await screen.findByText('From Ayesha');
    api.setRoutes({ [BALANCES_ROUTE]: buildBalances([0, 700, -700, 0]) });

    await api.emitEvent({ type: 'expense.changed', spaceId: space.id });

    await screen.findByText('+₩700');
    expect(screen.queryByText('From Ayesha')).not.toBeOnTheScreen();
  });
});

describe('the transfer sheet', () => {
  test.each([
    ['Copy account number', '1002-345'],
    ['Copy amount', '15000'],
  ])('%s copies %s', async (buttonName, expectedText) => {
    await openTransfer();

    await pressButton(buttonName);

    await screen.findByText('Copied');
    expect(setStringAsync).toHaveBeenLastCalledWith(expectedText);
  });

  test('shows a notice when the receiver has no bank account', async () => {
    await openTransfer(null);

    await expectText(/^Minjun hasn’t added an account/);
  });

  test('records the transfer with the date of today', async () => {
    const { api } = await openTransfer();

    await pressButton('Mark settled');

    const { body } = await waitForRequest(api, SETTLE_ROUTE);
    expect(body).toMatchObject({ transferId: transfer.id, settlementDate: getDeviceDate() });
  });

  test('keeps the opened transfer when the balances change', async () => {
    const { api } = await openTransfer();
    api.setRoutes({
      [BALANCES_ROUTE]: buildBalances([0, -18_000, 18_000, 0]),
      [PLAN_ROUTE]: buildPlan(buildTransfer(sita, minjun, 18_000)),
    });

    await api.emitEvent({ type: 'expense.changed', spaceId: space.id });

    await screen.findByText('Balances have changed');
    expect(screen.getByText('₩15,000')).toBeOnTheScreen();
  });
});
