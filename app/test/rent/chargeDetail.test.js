import { screen, userEvent } from '@testing-library/react-native';

import { buildProperty } from '../support/buildProperty';
import { renderApp } from '../support/renderApp';
import { createErrorReply } from '../support/startApiStub';
import {
  buildCharge,
  buildPaidCharge,
  buildReceipt,
  buildSubmittedCharge,
  createRentRoutes,
} from './rentBuilders';

const CHARGE_PATH = '/spaces/:spaceId/rent-charges/:chargeId';
const DECISION_ROUTE = 'POST /spaces/:spaceId/receipts/:receiptId/decision';

/** `createCharge(tenant, landlord)` builds the charge to open. */
async function openCharge(ownRole, createCharge, extraRoutes) {
  const { space, landlord, tenant, routes } = buildProperty(ownRole);
  const charge = createCharge(tenant, { decidedByMemberId: landlord.id });
  return renderApp({
    route: { name: 'ChargeDetail', params: { spaceId: space.id, chargeId: charge.id } },
    routes: { ...routes, ...createRentRoutes({ charges: [charge] }), ...extraRoutes },
  });
}

async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

describe('rejecting a receipt', () => {
  async function chooseReason(reasonLabel) {
    const { api } = await openCharge('landlord', buildSubmittedCharge, { [DECISION_ROUTE]: {} });
    await press('Reject');
    await press(reasonLabel, 'radio');
    return api;
  }

  test('sends the code of a preset reason', async () => {
    const api = await chooseReason('The money hasn’t arrived.');

    await press('Reject receipt');

    await screen.findByText('Receipt rejected');
    const expectedBody = { decision: 'rejected', rejectReason: 'payment_not_received' };
    expect(api.getRequests(DECISION_ROUTE)[0].body).toEqual(expectedBody);
  });

  test('sends a typed reason', async () => {
    const api = await chooseReason('Another reason');

    await userEvent.paste(screen.getByLabelText('Reason'), 'Wrong account');
    await press('Reject receipt');

    await screen.findByText('Receipt rejected');
    expect(api.getRequests(DECISION_ROUTE)[0].body.rejectReason).toBe('Wrong account');
  });

  test('asks for the text of another reason', async () => {
    await chooseReason('Another reason');

    await press('Reject receipt');

    expect(await screen.findByText('Fill this in to continue.')).toBeOnTheScreen();
  });
});

test('verifying a replaced receipt says that a newer one has arrived', async () => {
  const routes = { [DECISION_ROUTE]: createErrorReply(409, 'receipt_replaced') };
  await openCharge('landlord', buildSubmittedCharge, routes);

  await press('Verify');

  expect(await screen.findByText(/A newer receipt has just arrived/)).toBeOnTheScreen();
});

test('verifying without a connection says so', async () => {
  const { setOnline } = await openCharge('landlord', buildSubmittedCharge);
  await screen.findByRole('button', { name: 'Verify' });
  await setOnline(false);

  await press('Verify');

  expect(await screen.findByText(/offline\. Connect and try again/)).toBeOnTheScreen();
});

function buildVoidedCharge(tenant, overrides) {
  return buildPaidCharge(tenant, { ...overrides, status: 'voided' });
}

test.each([
  ['Mark as paid', 'Yes, it’s paid', buildCharge, `PUT ${CHARGE_PATH}/payment`, 'Marked as paid'],
  [
    'Undo payment',
    'Mark as unpaid',
    buildPaidCharge,
    `DELETE ${CHARGE_PATH}/payment`,
    'Payment undone',
  ],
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

  await userEvent.press(await screen.findByText(actionLabel));
  await press(confirmLabel);

  await screen.findByText(toastText);
  expect(api.getRequests(route)).toHaveLength(1);
});

test('correcting a charge sends the new amount', async () => {
  const route = `PATCH ${CHARGE_PATH}`;
  const { api } = await openCharge('landlord', buildCharge, { [route]: {} });

  await userEvent.press(await screen.findByText('Correct this charge'));
  await userEvent.paste(await screen.findByLabelText('Amount'), '300000');
  await press('Save');

  await screen.findByText('Charge corrected');
  expect(api.getRequests(route)[0].body).toEqual({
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

  expect(await screen.findByText('Wrong account')).toBeOnTheScreen();
});

test("a tenant has none of the manager's actions", async () => {
  await openCharge('tenant', buildSubmittedCharge);

  await screen.findByRole('button', { name: 'Replace receipt' });

  expect(screen.queryByText(/^(Verify|Reject|Manage)$/)).toBeNull();
});
