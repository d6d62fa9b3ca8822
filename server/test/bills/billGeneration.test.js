import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertStatus } from '../support/assertions.js';
import { createBillProperty, runJobsAt } from '../support/billBuilders.js';
import { setSeoulTime } from '../support/clock.js';
import { raceForSpaceLock } from '../support/locks.js';
import { listInbox } from '../support/notificationBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('a bill created on 17 June with due day 1 gives one July expense and none for June', async () => {
  await setSeoulTime(server, '2027-06-17');
  const { createBill, listExpenseDates } = await createBillProperty(server);
  await createBill({ dueDay: 1 });

  await runJobsAt(server, '2027-06-18T00:05', '2027-07-01T00:05', '2027-07-01T00:20');

  assert.deepEqual(await listExpenseDates(), ['2027-07-01']);
});

test("the expense has the bill's title, payer and split", async () => {
  const { payer, participant, createBill, listExpenses } = await createBillProperty(server);
  const shares = [
    { memberId: payer.memberId, shareMinor: 20_000, basisPoints: null },
    { memberId: participant.memberId, shareMinor: 13_000, basisPoints: null },
  ];
  const bill = await createBill({ splitMode: 'custom', participants: shares });

  await runJobsAt(server, '2027-03-25T00:05');

  const [expense] = await listExpenses();
  assert.equal(expense.title, 'Internet');
  assert.equal(expense.payerMemberId, payer.memberId);
  assert.equal(expense.recurringBillId, bill.id);
  assert.deepEqual(expense.shares, shares);
});

test("tells the bill's members about the expense", async () => {
  const { participant, createBill } = await createBillProperty(server);
  await createBill();

  await runJobsAt(server, '2027-03-25T00:05');

  const [{ body }] = await listInbox(participant);
  assert.equal(body, 'This monthly bill of ₩33,000 was added in Mapo House.');
});

test('a bill created on its due day becomes an expense at once', async () => {
  const { createBill, listExpenseDates } = await createBillProperty(server);

  const bill = await createBill({ dueDay: 10 });

  assert.deepEqual(await listExpenseDates(), ['2027-03-10']);
  assert.equal(bill.nextDueDate, '2027-04-10');
});

test("the due date starts at midnight in the space's time zone", async () => {
  const timeZone = 'America/Los_Angeles';
  const { createBill, listExpenseDates } = await createBillProperty(server, { timeZone });
  await createBill();

  await runJobsAt(server, '2027-03-25T15:50');
  assert.deepEqual(await listExpenseDates(), []);
  await runJobsAt(server, '2027-03-25T16:05');
  assert.deepEqual(await listExpenseDates(), ['2027-03-25']);
});

test('due day 31 falls on the last day of shorter months', async () => {
  await setSeoulTime(server, '2028-01-10');
  const { createBill, listExpenseDates } = await createBillProperty(server);
  await createBill({ dueDay: 31 });
  const expectedDates = ['2028-01-31', '2028-02-29', '2028-03-31', '2028-04-30'];

  await runJobsAt(server, ...expectedDates.map((date) => `${date}T00:05`));

  assert.deepEqual(await listExpenseDates(), expectedDates);
});

test('bills each month that was missed during downtime once', async () => {
  await setSeoulTime(server, '2027-01-29');
  const { createBill, listExpenseDates } = await createBillProperty(server);
  await createBill({ dueDay: 30 });

  await runJobsAt(server, '2027-03-02T00:05');

  assert.deepEqual(await listExpenseDates(), ['2027-01-30', '2027-02-28']);
});

test('two instances running the job at once create each expense once', async () => {
  const secondInstance = await server.startInstance();
  const { space, createBill, listExpenseDates } = await createBillProperty(server);
  await createBill();
  await setSeoulTime(server, '2027-04-25', '00:05');

  await raceForSpaceLock(server, space.id, [server.runDueJobs, secondInstance.runDueJobs]);

  assert.deepEqual(await listExpenseDates(), ['2027-03-25', '2027-04-25']);
});

test('a deleted expense is not generated again', async () => {
  const { path, payer, createBill, updateBill, listExpenses } = await createBillProperty(server);
  const bill = await createBill({ dueDay: 10 });
  const [expense] = await listExpenses();
  assertStatus(await payer.delete(`${path}/expenses/${expense.id}`), 204);

  assertStatus(await updateBill(bill, { title: 'Wi-Fi' }), 200);
  await runJobsAt(server, '2027-03-10T13:05');

  assert.deepEqual(await listExpenses(), []);
});

test('bills the end month and nothing after it', async () => {
  const { createBill, listBills, listExpenseDates } = await createBillProperty(server);
  await createBill({ endPeriod: '2027-04' });

  await runJobsAt(server, '2027-06-01T00:05');

  assert.deepEqual(await listExpenseDates(), ['2027-03-25', '2027-04-25']);
  assert.equal((await listBills())[0].nextDueDate, null);
});

test('extending an ended bill does not bill the months in between', async () => {
  const { createBill, updateBill, listExpenseDates } = await createBillProperty(server);
  const bill = await createBill({ endPeriod: '2027-03' });
  await runJobsAt(server, '2027-06-01T00:05');

  await updateBill(bill, { endPeriod: null });
  await runJobsAt(server, '2027-06-25T00:05');

  assert.deepEqual(await listExpenseDates(), ['2027-03-25', '2027-06-25']);
});

test('moving the due day from 25 to 5 on 10 February bills each month once', async () => {
  await setSeoulTime(server, '2027-01-10');
  const { createBill, updateBill, listExpenseDates } = await createBillProperty(server);
  const bill = await createBill();
  await runJobsAt(server, '2027-02-10T09:00');

  assertStatus(await updateBill(bill, { dueDay: 5 }), 200);
  await runJobsAt(server, '2027-03-31T00:05');

  assert.deepEqual(await listExpenseDates(), ['2027-01-25', '2027-02-10', '2027-03-05']);
});

test('moving the due day later does not bill the same month twice', async () => {
  const { createBill, updateBill, listExpenseDates } = await createBillProperty(server);
  const bill = await createBill({ dueDay: 10 });

  await updateBill(bill, { dueDay: 20 });
  await runJobsAt(server, '2027-04-20T00:05');

  assert.deepEqual(await listExpenseDates(), ['2027-03-10', '2027-04-20']);
});

test('an edit before the job has run bills the passed due date at the old amount', async () => {
  const { createBill, updateBill, listExpenses } = await createBillProperty(server);
  const bill = await createBill();
  await setSeoulTime(server, '2027-03-26', '08:00');

  await updateBill(bill, { amountMinor: 40_000 });

  const amounts = (await listExpenses()).map(({ amountMinor }) => amountMinor);
  assert.deepEqual(amounts, [33_000]);
});

test('a stopped bill keeps its expenses and creates no more', async () => {
  const { path, payer, createBill, listExpenseDates } = await createBillProperty(server);
  const bill = await createBill({ dueDay: 10 });

  await payer.delete(`${path}/bills/${bill.id}`);
  await runJobsAt(server, '2027-04-10T00:05');

  assert.deepEqual(await listExpenseDates(), ['2027-03-10']);
});
