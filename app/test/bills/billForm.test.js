import { screen } from '@testing-library/react-native';

import { createErrorReply, createReply } from '../support/startApiStub';
import {
  buildBill,
  buildParticipants,
  fillField,
  formerTenant,
  guest,
  minjun,
  pressControl,
  renderBillScreen,
  sita,
  waitForRequest,
} from './billFixtures';

const CREATE_ROUTE = 'POST /spaces/:spaceId/bills';
const UPDATE_ROUTE = 'PUT /spaces/:spaceId/bills/:billId';

function renderNewBill() {
  return renderBillScreen('AddBill', { routes: { [CREATE_ROUTE]: createReply(201, {}) } });
}

function renderEdit(bill, reply = {}) {
  return renderBillScreen('EditBill', { bills: [bill], routes: { [UPDATE_ROUTE]: reply } });
}

async function saveBill(api, route) {
  await pressControl('button', 'Save bill');
  await screen.findByText('Bill saved');
  return (await waitForRequest(api, route)).body;
}

test('creates a fixed bill from an amount and a name', async () => {
  const { api } = await renderNewBill();
  await fillField('Amount', '33,000');
  await fillField('Bill name', 'Internet');

  expect(await saveBill(api, CREATE_ROUTE)).toEqual({
    id: expect.any(String),
    title: 'Internet',
    amountMinor: 33_000,
    category: 'utilities',
    dueDay: 1,
    endPeriod: null,
    payerMemberId: sita.id,
    splitMode: 'equal',
    participants: [sita, minjun, guest].map(({ id }) => ({ memberId: id })),
  });
});

test('a fixed bill without an amount is not saved as a variable one', async () => {
  const { api } = await renderNewBill();
  await fillField('Bill name', 'Internet');

  await pressControl('button', 'Save bill');

  expect(await screen.findByText('Enter an amount.')).toBeOnTheScreen();
  expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
});

test('a bill that failed for its missing amount saves once it is made variable', async () => {
  const { api } = await renderNewBill();
  await fillField('Bill name', 'Gas');
  await pressControl('button', 'Save bill');
  await screen.findByText('Enter an amount.');

  await pressControl('tab', 'Varies');

  expect((await saveBill(api, CREATE_ROUTE)).amountMinor).toBeNull();
});

test('making a bill variable replaces its custom split and its guest payer', async () => {
  const participants = [{ memberId: minjun.id, basisPoints: null, shareMinor: 33_000 }];
  const bill = buildBill({ splitMode: 'custom', participants, payerMemberId: guest.id });
  const { api } = await renderEdit(bill);

  await pressControl('tab', 'Varies');

  const expectedFields = { amountMinor: null, splitMode: 'equal', payerMemberId: sita.id };
  expect(await saveBill(api, UPDATE_ROUTE)).toMatchObject(expectedFields);
});

test('saving a paused bill removes the member who left', async () => {
  const bill = buildBill({ isPaused: true, participants: buildParticipants(sita, formerTenant) });
  const { api } = await renderEdit(bill);

  expect((await saveBill(api, UPDATE_ROUTE)).participants).toEqual([{ memberId: sita.id }]);
});

test('shows the newer values after a version conflict', async () => {
  const bill = buildBill();
  const newerBill = { ...bill, title: 'Fibre', version: 2 };
  await renderEdit(bill, createErrorReply(409, 'bill_version_conflict', { bill: newerBill }));

  await pressControl('button', 'Save bill');

  expect(await screen.findByDisplayValue('Fibre')).toBeOnTheScreen();
  expect(screen.getByText(/^Someone else just changed this bill/)).toBeOnTheScreen();
});
