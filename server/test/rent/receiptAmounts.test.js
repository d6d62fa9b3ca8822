import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getBody } from '../support/apiClient.js';
import { assertError } from '../support/assertions.js';
import { listInbox } from '../support/notificationBuilders.js';
import {
  addRentPayment,
  deleteRentPayment,
  getAccount,
  postRentCost,
  selectTenant,
} from '../support/rentAccountBuilders.js';
import {
  createChargedProperty,
  getCharge,
  postReceipt,
  verifyReceipt,
} from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe("a receipt's amount", () => {
  async function createProperty() {
    const property = await createChargedProperty(server);
    return selectTenant(property, property.tenant);
  }

  function decide({ path, landlord }, receipt, fields) {
    const body = { decision: 'verified', ...fields };
    return landlord.post(`${path}/receipts/${receipt.id}/decision`, body);
  }

  test('is what was left at its upload, so a cost added since stays owed', async () => {
    const property = await createProperty();
    const receipt = await getBody(postReceipt(property));
    await getBody(postRentCost(property, { amountMinor: 30_000 }));

    await getBody(verifyReceipt(property, receipt));

    assert.equal((await getCharge(property)).outstandingMinor, 30_000);
  });

  test('that is half tells the tenant what is left', async () => {
    const property = await createProperty();
    const receipt = await getBody(postReceipt(property).field('amountMinor', '200000'));

    await getBody(verifyReceipt(property, receipt));

    const [{ title }] = await listInbox(property.tenant);
    assert.equal(title, 'Your receipt was verified. ₩300,000 is left');
  });

  test('can be corrected on verifying', async () => {
    const property = await createProperty();
    const receipt = await getBody(postReceipt(property));

    await getBody(decide(property, receipt, { amountMinor: 450_000, paidDate: '2027-01-08' }));

    const { paidMinor, paidDate } = await getCharge(property);
    assert.deepEqual([paidMinor, paidDate], [450_000, '2027-01-08']);
  });

  test('cannot be verified again as another', async () => {
    const property = await createProperty();
    const receipt = await getBody(postReceipt(property));
    await getBody(verifyReceipt(property, receipt));

    assertError(
      await decide(property, receipt, { amountMinor: 1 }),
      409,
      'receipt_already_decided',
    );
  });

  test('counts once if it is linked to a recorded payment', async () => {
    const property = await createProperty();
    const receipt = await getBody(postReceipt(property));
    const { id: paymentId } = await addRentPayment(property, { amountMinor: 500_000 });

    await getBody(decide(property, receipt, { paymentId }));

    const { payments, receipts } = await getAccount(property);
    assert.deepEqual([payments.length, receipts[0].paymentId], [1, paymentId]);
  });

  test('is not recorded unasked for a charge that another payment has paid', async () => {
    const property = await createProperty();
    const receipt = await getBody(postReceipt(property));
    await addRentPayment(property, { amountMinor: 500_000 });

    assertError(await verifyReceipt(property, receipt), 409, 'charge_already_paid');
  });

  test('awaits review again once its payment is undone, also after a later receipt', async () => {
    const property = await createProperty();
    const firstHalf = await getBody(postReceipt(property).field('amountMinor', '250000'));
    const { paymentId } = await getBody(verifyReceipt(property, firstHalf));
    await getBody(verifyReceipt(property, await getBody(postReceipt(property))));

    await getBody(deleteRentPayment(property, { id: paymentId }));

    const { status, latestReceipt } = await getCharge(property);
    assert.deepEqual([status, latestReceipt.id], ['submitted', firstHalf.id]);
  });
});
