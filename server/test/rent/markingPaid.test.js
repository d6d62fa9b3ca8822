import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { getBody } from '../support/apiClient.js';
import { assertError } from '../support/assertions.js';
import {
  addRentPayment,
  createTenantAccount,
  deleteRentPayment,
  getAccount,
  getPeriodCharge,
} from '../support/rentAccountBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('ticking a half-paid month', () => {
  async function createHalfPaidCharge() {
    const property = await createTenantAccount(server);
    await addRentPayment(property, { amountMinor: 200_000 });
    const charge = await getPeriodCharge(property, '2027-01');
    return { property, landlord: property.landlord, paymentPath: `${charge.path}/payment` };
  }

  test('records what is left', async () => {
    const { property, landlord, paymentPath } = await createHalfPaidCharge();

    await getBody(landlord.put(paymentPath));

    const { payments } = await getAccount(property);
    assert.deepEqual([payments[1].amountMinor, payments[1].paidDate], [300_000, '2027-01-10']);
  });

  test('is refused if the amount shown is outdated', async () => {
    const { landlord, paymentPath } = await createHalfPaidCharge();

    assertError(await landlord.put(paymentPath, { amountMinor: 500_000 }), 409, 'charge_changed');
  });

  test('and unticking it keeps the payment that named no charge', async () => {
    const { landlord, paymentPath } = await createHalfPaidCharge();
    await getBody(landlord.put(paymentPath));

    const charge = await getBody(landlord.delete(paymentPath));

    assert.equal(charge.outstandingMinor, 300_000);
  });

  test('is not applied again by a retry that arrives after its undo', async () => {
    const { property, landlord, paymentPath } = await createHalfPaidCharge();
    const paymentId = randomUUID();
    await getBody(landlord.put(paymentPath, { paymentId }));
    await getBody(deleteRentPayment(property, { id: paymentId }));

    const charge = await getBody(landlord.put(paymentPath, { paymentId }));

    assert.equal(charge.outstandingMinor, 300_000);
  });
});

test('unticking a month lists the payment that also pays other months', async () => {
  const property = await createTenantAccount(server, { date: '2026-12-01' });
  const charge = await getPeriodCharge(property, '2027-01');
  const payment = await addRentPayment(property, { amountMinor: 700_000, chargeId: charge.id });

  const response = await property.landlord.delete(`${charge.path}/payment`);

  assertError(response, 409, 'charge_paid_by_other_payments');
  assert.deepEqual(response.body.error.details.payments, [payment]);
});
