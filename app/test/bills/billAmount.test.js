import { screen } from '@testing-library/react-native';

import { expectText } from '../support/assertions';
import { buildList } from '../support/builders';
import { enterText, pressButton } from '../support/interactions';
import { minjun, sita } from '../support/members';
import { waitForRequest } from '../support/requests';
import { createReply, HTML_PAGE_REPLY } from '../support/startApiStub';
import { buildBill, buildWaitingPeriod, LIST_ROUTE, renderBillScreen } from './billFixtures';

describe('the amount of a variable bill', () => {
  const RECORD_ROUTE = 'POST /spaces/:spaceId/bills/:billId/periods/:period/expense';
  const SKIP_ROUTE = 'DELETE /spaces/:spaceId/bills/:billId/periods/:period';

  const gasBill = buildBill({
    title: 'Gas',
    amountMinor: null,
    waitingPeriods: [buildWaitingPeriod('2027-03')],
  });

  function renderAmountForm() {
    return renderBillScreen('BillAmount', {
      bills: [gasBill],
      params: { period: '2027-03' },
      routes: { [RECORD_ROUTE]: createReply(201, {}), [SKIP_ROUTE]: createReply(204) },
    });
  }

  test("saves the typed amount with the bill's title, due date and split", async () => {
    const { api } = await renderAmountForm();
    await enterText('Amount', '52000');

    await pressButton('Save expense');

    await screen.findByText('Expense added');
    expect((await waitForRequest(api, RECORD_ROUTE)).body).toMatchObject({
      title: 'Gas',
      amountMinor: 52_000,
      expenseDate: '2027-03-25',
      payerMemberId: sita.id,
      participants: [{ memberId: sita.id }, { memberId: minjun.id }],
    });
  });

  test('uploads its photo to the expense of the month', async () => {
    const uploadRoute = 'POST /spaces/:spaceId/expenses/:expenseId/photos';
    const { api } = await renderAmountForm();
    api.setRoutes({
      [RECORD_ROUTE]: ({ body }) => createReply(201, { id: body.id }),
      [uploadRoute]: createReply(201, {}),
    });
    await enterText('Amount', '52000');
    await pressButton('Add a photo');
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Photo 1' });

    await pressButton('Save expense');

    const { params } = await waitForRequest(api, uploadRoute);
    expect(params.expenseId).toBe(api.getRequests(RECORD_ROUTE)[0].body.id);
  });

  test('keeps a correction when a refresh reports the attempt whose response was lost', async () => {
    const { api } = await renderAmountForm();
    api.setRoutes({ [RECORD_ROUTE]: HTML_PAGE_REPLY });
    await enterText('Amount', '520000');
    await pressButton('Save expense');
    await waitForRequest(api, RECORD_ROUTE);
    await enterText('Amount', '52,000');

    api.setRoutes({ [LIST_ROUTE]: buildList([{ ...gasBill, waitingPeriods: [] }]) });
    await api.emitEvent({ type: 'bill.changed', spaceId: gasBill.spaceId });

    await screen.findByText(/^March 2027 already has an amount/);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('52,000');
  });

  test('skips the month after a confirmation', async () => {
    const { api } = await renderAmountForm();
    await pressButton('Skip month');
    api.setRoutes({ [LIST_ROUTE]: buildList([{ ...gasBill, waitingPeriods: [] }]) });

    await pressButton('Skip it');

    expect((await waitForRequest(api, SKIP_ROUTE)).params.period).toBe('2027-03');
    await expectText('Nothing to enter');
  });

  test('offline, a cached list without the month does not claim that it is taken care of', async () => {
    const bills = [{ ...gasBill, waitingPeriods: [] }];
    const { navigate, setOnline } = await renderBillScreen('Bills', { bills });
    await screen.findByText('Gas');
    await setOnline(false);

    await navigate('BillAmount', {
      spaceId: gasBill.spaceId,
      billId: gasBill.id,
      period: '2027-03',
    });

    await screen.findByText('Enter amount');
    expect(screen.queryByText('Nothing to enter')).not.toBeOnTheScreen();
  });
});
