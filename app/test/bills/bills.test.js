import { screen, waitFor } from '@testing-library/react-native';

import { expectText } from '../support/assertions';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { guest, minjun, sita } from '../support/members';
import { waitForRequest } from '../support/requests';
import { createErrorReply, createReply } from '../support/startApiStub';
import {
  buildBill,
  buildParticipants,
  buildWaitingPeriod,
  formerTenant,
  renderBillScreen,
} from './billFixtures';

describe('the bill list and details', () => {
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

    await expectText('₩16,500');
    expect(screen.getByText('of ₩43,000 in fixed bills. 1 more bill varies.')).toBeOnTheScreen();
  });

  test('lists a paused bill above the upcoming ones', async () => {
    const bills = [buildBill(), buildBill({ title: 'Netflix', isPaused: true })];

    await renderBillScreen('Bills', { bills });

    await screen.findAllByRole('button', { name: /You pay/ });
    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /You pay/ });
    expect(firstRow).toHaveTextContent(/Netflix.*Paused/);
    expect(secondRow).toHaveTextContent(/Internet.*Due Apr 25/);
  });

  function renderPausedBill() {
    const bill = buildBill({ isPaused: true, participants: buildParticipants(sita, formerTenant) });
    return renderBillScreen('BillDetail', { bills: [bill] });
  }

  test('a paused bill marks who has left', async () => {
    await renderPausedBill();

    await expectText('Has left');
  });

  test('a paused bill offers to update the split', async () => {
    await renderPausedBill();

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Update the split' })).toBeOnTheScreen(),
    );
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

    await pressButton('Stop bill');
    await pressButton('Stop it');

    expect((await waitForRequest(api, STOP_ROUTE)).params.billId).toBe(bill.id);
    await screen.findByText('Bill stopped');
  });

  async function openStopConfirmation(reply = createReply(204)) {
    const bills = [buildBill({ waitingPeriods: [buildWaitingPeriod('2027-02')] })];
    const app = await renderBillScreen('BillDetail', { bills, routes: { [STOP_ROUTE]: reply } });
    await pressButton('Stop bill');
    await screen.findByText(/^Not billed yet: February 2027\./);
    return app;
  }

  test.each([
    ['Stop and skip', { skippedPeriods: '2027-02' }],
    ['Stop, and enter later', {}],
  ])('with a waiting month, "%s" sends %j', async (buttonName, expectedQuery) => {
    const { api } = await openStopConfirmation();

    await pressButton(buttonName);

    await screen.findByText('Bill stopped');
    expect(api.getRequests(STOP_ROUTE)[0].query).toEqual(expectedQuery);
  });

  test('stopping asks again if another month has started to wait', async () => {
    const periods = ['2027-02', '2027-03'];
    await openStopConfirmation(createErrorReply(409, 'bill_periods_waiting', { periods }));

    await pressButton('Stop and skip');

    await expectText(/February 2027 and March 2027/);
  });

  test('a bill that is no longer listed states that it was stopped', async () => {
    await renderBillScreen('BillDetail', { params: { billId: 'stopped-bill' } });

    await expectText('This bill was stopped');
  });
});

describe('the bill form', () => {
  const CREATE_ROUTE = 'POST /spaces/:spaceId/bills';
  const UPDATE_ROUTE = 'PUT /spaces/:spaceId/bills/:billId';

  function renderNewBill() {
    return renderBillScreen('AddBill', { routes: { [CREATE_ROUTE]: createReply(201, {}) } });
  }

  function renderEditForm(bill, reply = {}) {
    return renderBillScreen('EditBill', { bills: [bill], routes: { [UPDATE_ROUTE]: reply } });
  }

  async function saveBill(api, route) {
    await pressButton('Save bill');
    await screen.findByText('Bill saved');
    return (await waitForRequest(api, route)).body;
  }

  test('creates a fixed bill from an amount and a name', async () => {
    const { api } = await renderNewBill();
    await enterText('Amount', '33,000');
    await enterText('Bill name', 'Internet');

    expect(await saveBill(api, CREATE_ROUTE)).toEqual({
      currency: 'KRW',
      id: expect.any(String),
      title: 'Internet',
      amountMinor: 33_000,
      category: 'utilities',
      dueDay: 1,
      endPeriod: null,
      isForEveryone: false,
      payerMemberId: sita.id,
      splitMode: 'equal',
      participants: [sita, minjun, guest].map(({ id }) => ({ memberId: id })),
    });
  });

  test('a fixed bill without an amount is not saved as a variable one', async () => {
    const { api } = await renderNewBill();
    await enterText('Bill name', 'Internet');

    await pressButton('Save bill');

    await expectText('Enter an amount.');
    expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
  });

  test('a bill that failed for its missing amount saves once it is made variable', async () => {
    const { api } = await renderNewBill();
    await enterText('Bill name', 'Gas');
    await pressButton('Save bill');
    await screen.findByText('Enter an amount.');

    await pressControl('tab', 'Varies');

    expect((await saveBill(api, CREATE_ROUTE)).amountMinor).toBeNull();
  });

  test('making a bill variable replaces its custom split and its guest payer', async () => {
    const participants = [{ memberId: minjun.id, basisPoints: null, shareMinor: 33_000 }];
    const bill = buildBill({ splitMode: 'custom', participants, payerMemberId: guest.id });
    const { api } = await renderEditForm(bill);

    await pressControl('tab', 'Varies');

    const expectedFields = { amountMinor: null, splitMode: 'equal', payerMemberId: sita.id };
    expect(await saveBill(api, UPDATE_ROUTE)).toMatchObject(expectedFields);
  });

  test('saving a paused bill removes the member who left', async () => {
    const bill = buildBill({ isPaused: true, participants: buildParticipants(sita, formerTenant) });
    const { api } = await renderEditForm(bill);

    expect((await saveBill(api, UPDATE_ROUTE)).participants).toEqual([{ memberId: sita.id }]);
  });

  test('shows which waiting months saving will bill', async () => {
    const waitingPeriods = ['2027-03', '2027-04'].map((period) =>
      buildWaitingPeriod(period, 'awaiting_fix'),
    );

    await renderEditForm(buildBill({ isPaused: true, waitingPeriods }));

    await expectText('March 2027 and April 2027 will be billed with this amount and split.');
  });

  test('a bill for everyone replaces its percentage split', async () => {
    const participants = [{ memberId: minjun.id, basisPoints: 10_000 }];
    const { api } = await renderEditForm(buildBill({ splitMode: 'percent', participants }));

    await pressControl('switch', 'Everyone living here');

    expect(await saveBill(api, UPDATE_ROUTE)).toMatchObject({
      isForEveryone: true,
      splitMode: 'equal',
    });
  });

  test('shows the newer values after a version conflict', async () => {
    const bill = buildBill();
    const newerBill = { ...bill, title: 'Fibre', version: 2 };
    await renderEditForm(bill, createErrorReply(409, 'bill_version_conflict', { bill: newerBill }));

    await pressButton('Save bill');

    await waitFor(() => expect(screen.getByDisplayValue('Fibre')).toBeOnTheScreen());
    expect(screen.getByText(/^Someone else just changed this bill/)).toBeOnTheScreen();
  });
});
