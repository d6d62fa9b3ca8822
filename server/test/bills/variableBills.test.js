import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError, assertStatus } from '../support/assertions.js';
import { createBillProperty, runJobsAt } from '../support/billBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Creates a variable bill, as the landlord, that awaits its amount for March 2027. */
async function createAwaitingBill() {
  const property = await createBillProperty(server);
  const bill = await property.createBill({ amountMinor: null }, property.landlord);
  await runJobsAt(server, '2027-03-25T00:05');
  const billPath = `${property.path}/bills/${bill.id}`;
  const enterAmount = (user, fields) =>
    user.post(`${billPath}/periods/2027-03/expense`, property.buildExpense(fields));
  return { ...property, bill, billPath, enterAmount };
}

test('on its due date a variable bill awaits an amount and creates no expense', async () => {
  const { listBills, listExpenses } = await createAwaitingBill();

  const [{ amountRequests }] = await listBills();

  assert.deepEqual(amountRequests, [{ period: '2027-03', dueDate: '2027-03-25' }]);
  assert.deepEqual(await listExpenses(), []);
});

test("the payer's amount becomes the month's expense", async () => {
  const { payer, bill, enterAmount, listBills } = await createAwaitingBill();

  const expense = assertStatus(await enterAmount(payer, { amountMinor: 52_000 }), 201);

  const [{ amountRequests, lastAmountMinor }] = await listBills();
  assert.equal(expense.recurringBillId, bill.id);
  assert.deepEqual(amountRequests, []);
  assert.equal(lastAmountMinor, 52_000);
});

test('a repeated request returns the stored expense', async () => {
  const { payer, enterAmount } = await createAwaitingBill();
  const expense = assertStatus(await enterAmount(payer), 201);

  assert.deepEqual(assertStatus(await enterAmount(payer, { id: expense.id }), 200), expense);
});

test('the payer and the manager entering an amount at once create one expense', async () => {
  const { payer, landlord, enterAmount, listExpenses } = await createAwaitingBill();

  const responses = await Promise.all([enterAmount(payer), enterAmount(landlord)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
  assert.equal((await listExpenses()).length, 1);
});

test('another participant cannot enter or skip the amount', async () => {
  const { participant, billPath, enterAmount } = await createAwaitingBill();

  assertError(await enterAmount(participant), 403, 'forbidden');
  assertError(await participant.delete(`${billPath}/periods/2027-03`), 403, 'forbidden');
});

test('refuses an amount for a month that is not due', async () => {
  const { payer, billPath, buildExpense } = await createAwaitingBill();

  const response = await payer.post(`${billPath}/periods/2027-04/expense`, buildExpense());

  assertError(response, 409, 'bill_amount_not_requested');
});

test('a skipped month no longer awaits an amount', async () => {
  const { payer, billPath, listBills } = await createAwaitingBill();

  assertStatus(await payer.delete(`${billPath}/periods/2027-03`), 204);

  assert.deepEqual((await listBills())[0].amountRequests, []);
});

test('refuses to skip a month whose amount was entered', async () => {
  const { payer, billPath, enterAmount } = await createAwaitingBill();
  await enterAmount(payer);

  assertError(await payer.delete(`${billPath}/periods/2027-03`), 409, 'bill_amount_not_requested');
});

test('an unanswered month stays open when the next one falls due', async () => {
  const { listBills } = await createAwaitingBill();

  await runJobsAt(server, '2027-04-25T00:05');

  const periods = (await listBills())[0].amountRequests.map(({ period }) => period);
  assert.deepEqual(periods, ['2027-03', '2027-04']);
});
