import { screen } from '@testing-library/react-native';

import { createReply } from '../support/startApiStub';
import {
  buildBill,
  buildParticipants,
  formerTenant,
  minjun,
  pressControl,
  renderBillScreen,
  sita,
  waitForRequest,
} from './billFixtures';

const STOP_ROUTE = 'DELETE /spaces/:spaceId/bills/:billId';

test("totals the user's share of the fixed bills that are running", async () => {
  const bills = [
    buildBill({ amountMinor: 33_000 }),
    buildBill({ amountMinor: 10_000, participants: buildParticipants(minjun) }),
    buildBill({ amountMinor: null }),
    buildBill({ isPaused: true }),
    buildBill({ nextDueDate: null, endPeriod: '2027-01' }),
  ];

  await renderBillScreen('Bills', { bills });

  expect(await screen.findByText('₩16,500')).toBeOnTheScreen();
  expect(screen.getByText('of ₩43,000 in fixed bills. 1 more bill varies.')).toBeOnTheScreen();
});

test('lists a paused bill above the upcoming ones', async () => {
  const bills = [buildBill(), buildBill({ title: 'Netflix', isPaused: true })];

  await renderBillScreen('Bills', { bills });

  const [firstRow, secondRow] = await screen.findAllByRole('button', { name: /You pay/ });
  expect(firstRow).toHaveTextContent(/Netflix.*Paused/);
  expect(secondRow).toHaveTextContent(/Internet.*Due Apr 25/);
});

test('a paused bill marks who has left and offers to update the split', async () => {
  const bill = buildBill({ isPaused: true, participants: buildParticipants(sita, formerTenant) });

  await renderBillScreen('BillDetail', { bills: [bill] });

  expect(await screen.findByText('Has left')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Update the split' })).toBeOnTheScreen();
});

test("another member's bill has no edit or stop button", async () => {
  await renderBillScreen('BillDetail', { bills: [buildBill({ createdByMemberId: minjun.id })] });

  await screen.findByText(/^Only the person who added this bill/);

  expect(screen.queryByRole('button', { name: /Edit bill|Stop bill/ })).not.toBeOnTheScreen();
});

test('stops a bill after a confirmation', async () => {
  const bill = buildBill();
  const routes = { [STOP_ROUTE]: createReply(204) };
  const { api } = await renderBillScreen('BillDetail', { bills: [bill], routes });

  await pressControl('button', 'Stop bill');
  await pressControl('button', 'Stop it');

  expect((await waitForRequest(api, STOP_ROUTE)).params.billId).toBe(bill.id);
  await screen.findByText('Bill stopped');
});

test('a bill that is no longer listed says that it was stopped', async () => {
  await renderBillScreen('BillDetail', { params: { billId: 'stopped-bill' } });

  expect(await screen.findByText('This bill was stopped')).toBeOnTheScreen();
});
