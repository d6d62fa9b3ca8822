import { screen, waitFor } from '@testing-library/react-native';

import { renderBalancesTab, SETTLE_ROUTE, UNDO_ROUTE } from '../balances/balanceFixtures';
import { expectText } from '../support/assertions';
import { enterText, pressButton } from '../support/interactions';
import { createErrorReply } from '../support/startApiStub';

describe('a settlement', () => {
  async function recordSettlement() {
    await pressButton('Record payment');
    await enterText('Amount', '12000');
    await pressButton('Save payment');
  }

  test('is listed as pending and counted in the balances offline', async () => {
    const { setOnline } = await renderBalancesTab();
    await setOnline(false);
    await recordSettlement();

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /Pending sync/ })).toHaveTextContent(
        /Ayesha paid you/,
      ),
    );
    await expectText('−₩28,000');
  });

  test('is never sent after an offline Undo', async () => {
    const { api, setOnline } = await renderBalancesTab();
    await setOnline(false);
    await recordSettlement();
    await pressButton('Undo');
    await screen.findByText('Payment undone');
    await setOnline(true);
    await recordSettlement();

    await screen.findByText('Payment of ₩12,000 recorded');
    expect([SETTLE_ROUTE, UNDO_ROUTE].map((route) => api.getRequests(route).length)).toEqual([
      1, 0,
    ]);
  });

  test('that the user may no longer record shows who can', async () => {
    await renderBalancesTab({ [SETTLE_ROUTE]: createErrorReply(403, 'forbidden') });
    await recordSettlement();
    await pressButton(/Needs attention/);

    await expectText(/^Only the two people in this payment/);
  });

  test('that was refused is reachable from Home after its space becomes inaccessible', async () => {
    const { api, restart } = await renderBalancesTab({
      [SETTLE_ROUTE]: createErrorReply(404, 'space_not_found'),
    });
    await recordSettlement();
    await screen.findByText('Needs attention');
    api.setRoutes({ 'GET /home': { spaces: [], attentionItems: [] } });
    await restart();
    await pressButton(/Payment of ₩12,000 wasn’t saved/);

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Discard payment' })).toBeOnTheScreen(),
    );
  });
});
