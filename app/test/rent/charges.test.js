import { screen } from '@testing-library/react-native';

import { expectText } from '../support/assertions';
import { buildProperty } from '../support/buildProperty';
import { enterText, pressButton, pressControl, pressText } from '../support/interactions';
import { sita } from '../support/members';
import { renderApp } from '../support/renderApp';
import { createErrorReply } from '../support/startApiStub';
import {
  buildCharge,
  buildPaidCharge,
  buildReceipt,
  buildRentPayment,
  buildSubmittedCharge,
  createRentRoutes,
} from './rentFixtures';

describe('a charge', () => {
  const CHARGE_PATH = '/spaces/:spaceId/rent-charges/:chargeId';
  const DECISION_ROUTE = 'POST /spaces/:spaceId/receipts/:receiptId/decision';

  /** `createCharge(tenant, landlord)` builds the charge to open. */
  async function openCharge(ownRole, createCharge, extraRoutes, payments = []) {
    const { space, landlord, tenant, routes } = buildProperty(ownRole);
    const charge = createCharge(tenant, { decidedByMemberId: landlord.id });
    return renderApp({
      route: { name: 'ChargeDetail', params: { spaceId: space.id, chargeId: charge.id } },
      routes: {
        ...routes,
        ...createRentRoutes({ charges: [charge], account: { payments } }),
        ...extraRoutes,
      },
    });
  }

  describe('rejecting a receipt', () => {
    async function chooseReason(reasonLabel) {
      const { api } = await openCharge('landlord', buildSubmittedCharge, { [DECISION_ROUTE]: {} });
      await pressButton('Reject');
      await pressControl('radio', reasonLabel);
      return api;
    }

    test('sends the code of a preset reason', async () => {
      const api = await chooseReason('The money hasn’t arrived.');

      await pressButton('Reject receipt');

      await screen.findByText('Receipt rejected');
      const expectedBody = { decision: 'rejected', rejectReason: 'payment_not_received' };
      expect(api.getRequests(DECISION_ROUTE)[0].body).toEqual(expectedBody);
    });

    test('sends a typed reason', async () => {
      const api = await chooseReason('Another reason');

      await enterText('Reason', 'Wrong account');
      await pressButton('Reject receipt');

      await screen.findByText('Receipt rejected');
      expect(api.getRequests(DECISION_ROUTE)[0].body.rejectReason).toBe('Wrong account');
    });

    test('asks for the text of another reason', async () => {
      await chooseReason('Another reason');

      await pressButton('Reject receipt');

      await expectText('Fill this in to continue.');
    });
  });

  test('verifying a replaced receipt states that a newer one has arrived', async () => {
    const routes = { [DECISION_ROUTE]: createErrorReply(409, 'receipt_replaced') };
    await openCharge('landlord', buildSubmittedCharge, routes);

    await pressButton('Verify');

    await expectText(/A newer receipt has just arrived/);
  });

  test('verifying offline shows a connection error', async () => {
    const { setOnline } = await openCharge('landlord', buildSubmittedCharge);
    await screen.findByRole('button', { name: 'Verify' });
    await setOnline(false);

    await pressButton('Verify');

    await expectText(/offline\. Connect and try again/);
  });

  function buildVoidedCharge(tenant, overrides) {
    return buildPaidCharge(tenant, { ...overrides, status: 'voided' });
  }

  test.each([
    ['Mark as paid', 'Yes, it’s paid', buildCharge, `PUT ${CHARGE_PATH}/payment`, 'Marked as paid'],
    ['Void this charge', 'Void charge', buildCharge, `PUT ${CHARGE_PATH}/void`, 'Charge voided'],
    [
      'Restore this charge',
      'Restore charge',
      buildVoidedCharge,
      `DELETE ${CHARGE_PATH}/void`,
      'Charge restored',
    ],
  ])('"%s" runs after "%s"', async (actionLabel, confirmLabel, createCharge, route, toastText) => {
    const { api } = await openCharge('landlord', createCharge, { [route]: {} });

    await pressText(actionLabel);
    await pressButton(confirmLabel);

    await screen.findByText(toastText);
    expect(api.getRequests(route)).toHaveLength(1);
  });

  describe('that is partly paid', () => {
    const CHARGE_ID = '0b0e5a0c-3f0b-4a57-9d54-5c1f0c6f7a11';
    const payment = buildRentPayment(sita, { amountMinor: 200_000, chargeId: CHARGE_ID });

    function openPartlyPaidCharge(routes) {
      const allocations = [{ ...payment, paymentId: payment.id }];
      const createCharge = (tenant) =>
        buildCharge(tenant, { id: CHARGE_ID, paidMinor: 200_000, allocations });
      return openCharge('landlord', createCharge, routes, [payment]);
    }

    test('is marked as paid with the amount that is left', async () => {
      const route = `PUT ${CHARGE_PATH}/payment`;
      const { api } = await openPartlyPaidCharge({ [route]: {} });

      await pressButton('Mark as paid');
      await pressButton('Yes, it’s paid');

      await screen.findByText('Marked as paid');
      expect(api.getRequests(route)[0].body.amountMinor).toBe(250_000);
    });

    test('undoes its payment after naming the amount', async () => {
      const route = `DELETE ${CHARGE_PATH}/payment`;
      const { api } = await openPartlyPaidCharge({ [route]: {} });

      await pressText('Undo payment');
      await screen.findByText(/The ₩200,000 from Sita/);
      await pressButton('Mark as unpaid');

      await screen.findByText('Payment undone');
      expect(api.getRequests(route)).toHaveLength(1);
    });

    test('states before voiding what becomes credit', async () => {
      await openPartlyPaidCharge();

      await pressText('Void this charge');

      await expectText(/^₩200,000 already paid will/);
    });

    test('states before a correction below its payments what becomes credit', async () => {
      await openPartlyPaidCharge();

      await pressText('Correct this charge');
      await enterText('Amount', '150000');

      await expectText(/^₩50,000 already paid will/);
    });
  });

  test('verifying offers to link the payment that the receipt repeats', async () => {
    const payment = buildRentPayment(sita, { paidDate: '2027-01-09' });
    const { api } = await openCharge('landlord', buildSubmittedCharge, { [DECISION_ROUTE]: {} }, [
      payment,
    ]);

    await pressButton('Verify');
    await pressButton('Verify payment');

    await screen.findByText('Receipt verified');
    expect(api.getRequests(DECISION_ROUTE)[0].body).toEqual({
      decision: 'verified',
      paymentId: payment.id,
      currency: 'KRW',
    });
  });

  test('"I paid" reports what is left as cash', async () => {
    const route = `POST ${CHARGE_PATH}/receipts`;
    const createCharge = (tenant) => buildCharge(tenant, { paidMinor: 200_000 });
    const { api } = await openCharge('tenant', createCharge, { [route]: {} });

    await pressButton('I paid');
    await pressButton('Send for confirmation');

    await screen.findByText('Cash payment reported');
    expect(api.getRequests(route)[0].body).toMatchObject({ method: 'cash', amountMinor: 250_000 });
  });

  test('correcting a charge sends the new amount', async () => {
    const route = `PATCH ${CHARGE_PATH}`;
    const { api } = await openCharge('landlord', buildCharge, { [route]: {} });

    await pressText('Correct this charge');
    await enterText('Amount', '300000');
    await pressButton('Save');

    await screen.findByText('Charge corrected');
    expect(api.getRequests(route)[0].body).toEqual({
      currency: 'KRW',
      amountMinor: 300_000,
      dueDate: expect.any(String),
    });
  });

  test('an earlier receipt keeps its rejection reason', async () => {
    const rejectedReceipt = buildReceipt({
      decision: 'rejected',
      rejectReason: 'Wrong account',
      decidedAt: '2027-01-09T09:00:00.000Z',
    });
    const receipts = [buildReceipt(), rejectedReceipt];
    await openCharge('tenant', (tenant) => buildSubmittedCharge(tenant, { receipts }));

    await expectText('Wrong account');
  });

  test("a tenant has none of the manager's actions", async () => {
    await openCharge('tenant', buildSubmittedCharge);

    await screen.findByRole('button', { name: 'Replace receipt' });

    expect(screen.queryByText(/^(Verify|Reject|Manage)$/)).toBeNull();
  });
});
