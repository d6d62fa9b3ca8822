import { screen, waitFor } from '@testing-library/react-native';

import { findPrimaryCharge } from '../../src/components/rent/TenantRentView';
import { expectText } from '../support/assertions';
import { buildProperty } from '../support/buildProperty';
import { openSpaceScreen } from '../members/memberFixtures';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { landlord, sita } from '../support/members';
import { renderApp } from '../support/renderApp';
import { createReply } from '../support/startApiStub';
import {
  buildCharge,
  buildReceipt,
  buildRentAccount,
  buildRentPayment,
  buildTenancy,
} from './rentFixtures';

const MEMBER_PATH = '/spaces/:spaceId/members/:memberId';

function openAccount(accountFields, { routeName = 'TenantAccount', routes } = {}) {
  const { space, routes: spaceRoutes } = buildProperty('landlord');
  const account = buildRentAccount(sita, { space, ...accountFields });
  return renderApp({
    route: { name: routeName, params: { spaceId: space.id, memberId: sita.id } },
    routes: { ...spaceRoutes, [`GET ${MEMBER_PATH}/rent-account`]: account, ...routes },
  });
}

test.each([
  ['the oldest charge that awaits payment', ['paid', 'rejected', 'pending'], 1],
  ['a charge that awaits payment over an older one in review', ['submitted', 'pending'], 1],
  ['a charge in review over a paid one', ['submitted', 'paid'], 0],
  ['the latest paid charge over a voided one', ['paid', 'paid', 'voided'], 1],
])('findPrimaryCharge chooses %s', (_description, statuses, expectedIndex) => {
  const charges = statuses.map((status) => ({ status }));

  expect(findPrimaryCharge(charges)).toBe(charges[expectedIndex]);
});

test('the page of a merged tenant shows the account that has their records', async () => {
  const mergedMemberId = '7d1c9c0e-52b4-4f0a-8f1d-3a6e2b9c4d10';
  const getAccount = ({ params }) =>
    buildRentAccount(sita, { creditMinor: params.memberId === sita.id ? 900_000 : 0 });

  await openSpaceScreen('TenantAccount', {
    members: [landlord, { ...sita, mergedMemberIds: [mergedMemberId] }],
    params: { memberId: mergedMemberId },
    routes: { [`GET ${MEMBER_PATH}/rent-account`]: getAccount },
  });

  await expectText('₩900,000');
});

test('the history shows who undid a payment and when', async () => {
  const undo = { undoneByMemberId: landlord.id, undoneAt: '2027-01-09T09:00:00.000Z' };

  await openAccount({ payments: [buildRentPayment(sita, undo)] });

  await expectText(/^₩450,000 · Jiyoung · Jan 9/);
});

test("the history names a part month's billed cost", async () => {
  const lines = [
    { type: 'move_out', amountMinor: 100_000, startDate: '2027-02-05', endDate: '2027-02-10' },
    { type: 'extra', title: 'Gas', amountMinor: 40_000 },
  ];

  await openAccount({ charges: [buildCharge(sita, { amountMinor: 140_000, lines })] });

  await expectText(/Feb 10.* · With Gas ₩40,000/);
});

test('a payment is undone after confirmation', async () => {
  const route = `DELETE ${MEMBER_PATH}/rent-payments/:paymentId`;
  const payment = buildRentPayment(sita);
  const { api } = await openAccount(
    { payments: [payment] },
    { routes: { [route]: createReply(204) } },
  );

  await pressButton(/Paid by transfer/);
  await pressButton('Undo payment');
  await pressButton('Undo');

  await screen.findByText('Payment undone');
  expect(api.getRequests(route)[0].params.paymentId).toBe(payment.id);
});

test('undoing a payment from the deposit says that the amount returns to it', async () => {
  await openAccount({ payments: [buildRentPayment(sita, { method: 'deposit' })] });

  await pressButton(/Paid from the deposit/);
  await pressButton('Undo payment');

  await expectText('₩450,000 goes back into the deposit.');
});

test("undoing a receipt's payment says that the receipt reopens", async () => {
  const payment = buildRentPayment(sita);
  const receipt = buildReceipt({ decision: 'verified', paymentId: payment.id, hasPhoto: false });
  await openAccount({ charges: [buildCharge(sita, { receipts: [receipt] })], payments: [payment] });

  await pressButton(/Paid by transfer/);
  await pressButton('Undo payment');

  await expectText('Its receipt will wait for your review again.');
});

test('an earlier tenancy opens with its own records', async () => {
  const dates = { startDate: '2018-01-01', endDate: '2018-12-31' };
  const tenancy = buildTenancy(sita, { id: 'earlier-tenancy', isCurrent: false, ...dates });
  const payments = [buildRentPayment(sita, { method: 'cash' })];
  const getAccount = ({ query }) =>
    query.tenancyId === tenancy.id
      ? buildRentAccount(sita, { tenancy, payments })
      : buildRentAccount(sita, { otherTenancies: [{ id: tenancy.id, ...dates }] });
  await openAccount({}, { routes: { [`GET ${MEMBER_PATH}/rent-account`]: getAccount } });

  await pressButton(/Dec 31, 2018/);

  await expectText('Paid in cash');
});

test('a corrected payment keeps the charge that it names', async () => {
  const route = `PUT ${MEMBER_PATH}/rent-payments/:paymentId`;
  const charge = buildCharge(sita);
  const payments = [buildRentPayment(sita, { chargeId: charge.id })];
  const { api } = await openAccount({ charges: [charge], payments }, { routes: { [route]: {} } });

  await pressButton(/Paid by transfer/);
  await pressButton('Correct payment');
  await enterText('Amount', '400000');
  await pressButton('Save');

  await screen.findByText('Payment corrected');
  expect(api.getRequests(route)[0].body).toMatchObject({
    amountMinor: 400_000,
    chargeId: charge.id,
  });
});

test('the payment form shows what an overpayment leaves as credit', async () => {
  await openAccount({ charges: [buildCharge(sita)] }, { routeName: 'RentPayment' });

  await enterText('Amount', '500000');

  await screen.findByText('Credit afterwards');
  expect(screen.getByText('₩50,000')).toBeOnTheScreen();
});

test('a refund is prefilled with the credit', async () => {
  const route = `POST ${MEMBER_PATH}/rent-refunds`;
  const tenancy = buildTenancy(sita, { creditMinor: 50_000 });
  const { api } = await openAccount({ tenancy }, { routes: { [route]: {} } });

  await pressButton('Refund credit');
  await pressButton('Save');

  await screen.findByText('Credit refunded');
  expect(api.getRequests(route)[0].body.amountMinor).toBe(50_000);
});

test("a departed tenant's account accepts no payment", async () => {
  await openAccount({ tenancy: buildTenancy(sita, { hasLeft: true }) });
  await screen.findByText('Nothing owed');

  expect(screen.queryByRole('button', { name: 'Record payment' })).toBeNull();
});

test('the statement can be shared in Korean', async () => {
  const { adapters } = await openAccount({
    charges: [buildCharge(sita, { dueDate: '2027-01-25' })],
  });

  await pressButton('Statement');
  await pressControl('tab', '한국어');
  await pressButton('Share PDF');

  await waitFor(() =>
    expect(adapters.documents.sharePdfFile).toHaveBeenCalledWith({
      fileName: '2027년-월세-내역서-Sita.pdf',
      html: expect.stringContaining('<html lang="ko"'),
    }),
  );
});
