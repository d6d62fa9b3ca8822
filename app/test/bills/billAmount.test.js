import { screen } from '@testing-library/react-native';

import { buildList } from '../support/builders';
import { createReply } from '../support/startApiStub';
import {
  buildBill,
  fillField,
  LIST_ROUTE,
  minjun,
  pressControl,
  renderBillScreen,
  sita,
  waitForRequest,
} from './billFixtures';

const RECORD_ROUTE = 'POST /spaces/:spaceId/bills/:billId/periods/:period/expense';
const SKIP_ROUTE = 'DELETE /spaces/:spaceId/bills/:billId/periods/:period';

const gasBill = buildBill({
  title: 'Gas',
  amountMinor: null,
  amountRequests: [{ period: '2027-03', dueDate: '2027-03-25' }],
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
  await fillField('Amount', '52000');

  await pressControl('button', 'Save expense');

  await screen.findByText('Expense added');
  expect((await waitForRequest(api, RECORD_ROUTE)).body).toMatchObject({
    title: 'Gas',
    amountMinor: 52_000,
    expenseDate: '2027-03-25',
    payerMemberId: sita.id,
    participants: [{ memberId: sita.id }, { memberId: minjun.id }],
  });
});

test('skips the month after a confirmation', async () => {
  const { api } = await renderAmountForm();
  await pressControl('button', 'Skip month');
  api.setRoutes({ [LIST_ROUTE]: buildList([{ ...gasBill, amountRequests: [] }]) });

  await pressControl('button', 'Skip it');

  expect((await waitForRequest(api, SKIP_ROUTE)).params.period).toBe('2027-03');
  expect(await screen.findByText('Nothing to enter')).toBeOnTheScreen();
});

test('offline, a cached list without the month does not claim that it is taken care of', async () => {
  const bills = [{ ...gasBill, amountRequests: [] }];
  const { navigate, setOnline } = await renderBillScreen('Bills', { bills });
  await screen.findByText('Gas');
  await setOnline(false);

  await navigate('BillAmount', { spaceId: gasBill.spaceId, billId: gasBill.id, period: '2027-03' });

  await screen.findByText('Enter amount');
  expect(screen.queryByText('Nothing to enter')).not.toBeOnTheScreen();
});
