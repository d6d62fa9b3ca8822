import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getBody } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { buildParticipants, createBillProperty, runJobsAt } from '../support/billBuilders.js';
import { setSeoulTime } from '../support/clock.js';
import { listInbox } from '../support/notificationBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Creates a bill at 50 / 30 / 20 %, with `fixBill`, which splits it 60 / 40 without `leaver`. */
async function createPercentBill(fields) {
  const property = await createBillProperty(server);
  const { path, tenants, createBill, updateBill } = property;
  const participants = buildParticipants(tenants, { basisPoints: [5000, 3000, 2000] });
  const bill = await createBill({ splitMode: 'percent', participants, ...fields });
  const remaining = buildParticipants(tenants.slice(0, 2), { basisPoints: [6000, 4000] });
  return {
    ...property,
    bill,
    billPath: `${path}/bills/${bill.id}`,
    leaver: tenants[2],
    fixBill: (changes) => getBody(updateBill(bill, { participants: remaining, ...changes })),
  };
}

/** On 10 May, March and April await the fix of a percentage bill whose participant left in March. */
async function createUnfixedBill(fields) {
  const property = await createPercentBill(fields);
  await property.leave(property.leaver);
  await runJobsAt(server, '2027-05-10T08:00');
  return property;
}

function listWaitingPeriods({ waitingPeriods }) {
  return waitingPeriods.map(({ period, status }) => `${period} ${status}`);
}

describe('a bill that needs a fix', () => {
  test('keeps the months that pass, without billing them', async () => {
    const { listBills, listExpenses } = await createUnfixedBill();

    const [bill] = await listBills();

    assert.deepEqual(listWaitingPeriods(bill), ['2027-03 awaiting_fix', '2027-04 awaiting_fix']);
    assert.deepEqual(await listExpenses(), []);
  });

  test('bills March and April once each when it is fixed in May', async () => {
    const { fixBill, updateBill, listExpenseDates } = await createUnfixedBill();

    await getBody(updateBill(await fixBill(), { title: 'Wi-Fi' }));
    await runJobsAt(server, '2027-05-25T00:05');

    assert.deepEqual(await listExpenseDates(), ['2027-03-25', '2027-04-25', '2027-05-25']);
  });

  test('bills the months that waited with the fixed split', async () => {
    const { fixBill, listShares } = await createUnfixedBill();

    await fixBill();

    const expectedShares = [19_800, 13_200, 0];
    assert.deepEqual(await listShares(), [expectedShares, expectedShares]);
  });

  test('bills nothing twice when the fix is retried', async () => {
    const { fixBill, listExpenses } = await createUnfixedBill();

    await Promise.all([fixBill(), fixBill()]);

    assert.equal((await listExpenses()).length, 2);
  });

  test('can be fixed after its end month', async () => {
    const { fixBill, listExpenseDates } = await createUnfixedBill({ endPeriod: '2027-03' });

    await fixBill();

    assert.deepEqual(await listExpenseDates(), ['2027-03-25']);
  });

  test('does not bill a waiting month after the end month that the fix sets', async () => {
    const { fixBill, listExpenseDates } = await createUnfixedBill();

    const bill = await fixBill({ endPeriod: '2027-03' });

    assert.deepEqual(await listExpenseDates(), ['2027-03-25']);
    assert.deepEqual(bill.waitingPeriods, []);
  });

  test('does not bill a month that was skipped before the fix', async () => {
    const { payer, billPath, fixBill, listExpenseDates } = await createUnfixedBill();
    assertStatus(await payer.delete(`${billPath}/periods/2027-03`), 204);

    await fixBill();

    assert.deepEqual(await listExpenseDates(), ['2027-04-25']);
  });

  test('does not bill again a month that was entered by hand before the fix', async () => {
    const { payer, billPath, buildExpense, fixBill, listExpenseDates } = await createUnfixedBill();
    await getBody(payer.post(`${billPath}/periods/2027-03/expense`, buildExpense()));

    await fixBill();

    assert.deepEqual(await listExpenseDates(), ['2027-03-25', '2027-04-25']);
  });

  test('asks for the amounts of a variable bill once it is fixed', async () => {
    const { fixBill } = await createUnfixedBill({ amountMinor: null });

    const bill = await fixBill();

    const expectedPeriods = ['2027-03 awaiting_amount', '2027-04 awaiting_amount'];
    assert.deepEqual(listWaitingPeriods(bill), expectedPeriods);
  });

  test('goes on waiting after a save that keeps a tenant past their end date', async () => {
    const { bill, leaver, setMoveDates, updateBill } = await createPercentBill();
    await setMoveDates(leaver, { endDate: '2027-03-15' });
    await runJobsAt(server, '2027-03-25T00:05');

    const edited = await getBody(updateBill(bill, { title: 'Wi-Fi' }));

    assert.deepEqual(listWaitingPeriods(edited), ['2027-03 awaiting_fix']);
  });

  test('resumes by itself if the end date is removed before the due date', async () => {
    const { leaver, setMoveDates, listShares } = await createPercentBill();
    await setMoveDates(leaver, { endDate: '2027-03-15' });

    await setMoveDates(leaver, { endDate: null });
    await runJobsAt(server, '2027-03-25T00:05');

    assert.deepEqual(await listShares(), [[16_500, 9900, 6600]]);
  });

  test('waits for a new payer when its payer has left', async () => {
    const { landlord, payer, participant, createBill, updateBill, leave, listShares } =
      await createBillProperty(server);
    const bill = await createBill();
    await leave(payer);
    await runJobsAt(server, '2027-04-01T00:05');

    const participants = buildParticipants([participant]);
    await updateBill(bill, { payerMemberId: participant.memberId, participants }, landlord);

    assert.deepEqual(await listShares(), [[0, 33_000, 0]]);
  });

  test('waits when nobody is left to share it', async () => {
    const { participant, createBill, leave, listBills } = await createBillProperty(server);
    await createBill({ participants: buildParticipants([participant]) });
    await leave(participant);

    await runJobsAt(server, '2027-03-25T00:05');

    assert.deepEqual(listWaitingPeriods((await listBills())[0]), ['2027-03 awaiting_fix']);
  });

  test('warns its creator before a participant moves out', async () => {
    const { payer, leaver, setMoveDates } = await createPercentBill();
    await setMoveDates(leaver, { endDate: '2027-03-15' });

    await runJobsAt(server, '2027-03-11T09:05');

    const [{ body }] = await listInbox(payer);
    assert.match(body, /^A tenancy in Mapo House ends before Mar 25/);
  });

  test('tells its creator once which month is waiting', async () => {
    const { payer } = await createUnfixedBill();

    await runJobsAt(server, '2027-05-10T09:05', '2027-05-11T09:05');

    const notifications = (await listInbox(payer)).filter(({ type }) => type === 'bill_paused');
    assert.deepEqual(
      notifications.map(({ body }) => body),
      ['April 2027 hasn’t been billed in Mapo House. Update the split to bill it.'],
    );
  });
});

describe('stopping a bill', () => {
  /** Creates a variable bill whose February awaits its amount. */
  async function createAwaitingBill() {
    await setSeoulTime(server, '2027-02-10');
    const property = await createBillProperty(server);
    const bill = await property.createBill({ amountMinor: null });
    await runJobsAt(server, '2027-03-01T00:05');
    const billPath = `${property.path}/bills/${bill.id}`;
    const stopBill = (query = '') => property.payer.delete(`${billPath}${query}`);
    return { ...property, billPath, stopBill };
  }

  test('is refused, naming February, while skippedPeriods omits it', async () => {
    const { stopBill, listBills } = await createAwaitingBill();

    const response = await stopBill('?skippedPeriods=');

    assertError(response, 409, 'bill_periods_waiting');
    assert.deepEqual(response.body.error.details.periods, ['2027-02']);
    assert.equal((await listBills())[0].stoppedAt, null);
  });

  test('skips the months that it names', async () => {
    const { stopBill, listBills } = await createAwaitingBill();

    assertStatus(await stopBill('?skippedPeriods=2027-02'), 204);

    assert.deepEqual(await listBills(), []);
  });

  test('succeeds again when it is repeated', async () => {
    const { stopBill } = await createAwaitingBill();
    await stopBill('?skippedPeriods=2027-02');

    assertStatus(await stopBill('?skippedPeriods=2027-02'), 204);
  });

  test('refuses skippedPeriods that are not months', async () => {
    const { stopBill } = await createAwaitingBill();

    assertError(await stopBill('?skippedPeriods=February'), 400, 'validation_failed');
  });

  test('without skippedPeriods keeps February listed and adds no later month', async () => {
    const { stopBill, listBills } = await createAwaitingBill();

    assertStatus(await stopBill(), 204);
    await runJobsAt(server, '2027-04-01T00:05');

    assert.deepEqual(listWaitingPeriods((await listBills())[0]), ['2027-02 awaiting_amount']);
  });

  test('leaves the list once its last waiting month is entered', async () => {
    const { payer, billPath, buildExpense, stopBill, listBills } = await createAwaitingBill();
    await stopBill();

    assertStatus(await payer.post(`${billPath}/periods/2027-02/expense`, buildExpense()), 201);

    assert.deepEqual(await listBills(), []);
  });

  test('without skippedPeriods asks for the amounts of months that awaited a fix', async () => {
    const { payer, billPath, listBills } = await createUnfixedBill();

    await payer.delete(billPath);

    const expectedPeriods = ['2027-03 awaiting_amount', '2027-04 awaiting_amount'];
    assert.deepEqual(listWaitingPeriods((await listBills())[0]), expectedPeriods);
  });

  test('on the due day, before the job has run, bills that month first', async () => {
    const { path, payer, createBill, listExpenseDates } = await createBillProperty(server);
    const bill = await createBill();
    await setSeoulTime(server, '2027-03-25', '00:01');

    await payer.delete(`${path}/bills/${bill.id}`);

    assert.deepEqual(await listExpenseDates(), ['2027-03-25']);
  });
});

test('extending an ended bill asks about the months in between', async () => {
  const { createBill, updateBill } = await createBillProperty(server);
  const bill = await createBill({ endPeriod: '2027-03' });
  await runJobsAt(server, '2027-06-01T00:05');

  const extended = await getBody(updateBill(bill, { endPeriod: null }));

  const expectedPeriods = ['2027-04 awaiting_amount', '2027-05 awaiting_amount'];
  assert.deepEqual(listWaitingPeriods(extended), expectedPeriods);
});
