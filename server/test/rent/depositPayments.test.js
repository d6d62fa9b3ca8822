import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getBody } from '../support/apiClient.js';
import { assertError } from '../support/assertions.js';
import { addDepositEntry } from '../support/depositBuilders.js';
import {
  addRentPayment,
  createTenantAccount,
  getAccount,
  postRentPayment,
  putRentPayment,
} from '../support/rentAccountBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('a payment from the deposit', () => {
  async function createAccountWithDeposit(amountMinor) {
    const property = await createTenantAccount(server);
    await addDepositEntry(property, property.tenant, { amountMinor, date: '2027-01-01' });
    return property;
  }

  test('is also a deduction', async () => {
    const property = await createAccountWithDeposit(3_000_000);

    await addRentPayment(property, { method: 'deposit' });

    const { deposit } = await getAccount(property);
    assert.deepEqual([deposit.heldMinor, deposit.entries[0].type], [2_750_000, 'deduction']);
  });

  test('is undone together with its deduction', async () => {
    const property = await createAccountWithDeposit(3_000_000);
    const { id } = await addRentPayment(property, { method: 'deposit' });

    await getBody(property.landlord.delete(`${property.memberPath}/deposit/entries/${id}`));

    const { deposit, outstandingMinor } = await getAccount(property);
    assert.deepEqual([deposit.heldMinor, outstandingMinor], [3_000_000, 500_000]);
  });

  test('cannot exceed the deposit held', async () => {
    const property = await createAccountWithDeposit(100_000);

    assertError(await postRentPayment(property, { method: 'deposit' }), 409, 'deposit_exceeded');
  });

  test('cannot exceed the rent left', async () => {
    const property = await createAccountWithDeposit(3_000_000);

    const response = await postRentPayment(property, { method: 'deposit', amountMinor: 500_001 });

    assertError(response, 409, 'deposit_payment_exceeds_rent');
  });

  test('cannot come to exceed the deposit through a correction', async () => {
    const property = await createAccountWithDeposit(100_000);
    const payment = await addRentPayment(property);

    assertError(
      await putRentPayment(property, payment, { method: 'deposit' }),
      409,
      'deposit_exceeded',
    );
  });
});
