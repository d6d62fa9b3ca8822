import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBody } from '../support/apiClient.js';
import { createBillProperty, runJobsAt } from '../support/billBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Creates a bill due on the 25th, whose participant's tenancy ends on `endDate`. */
async function createLeavingParticipant(endDate, billFields) {
  const { path, participant, createBill, setMoveDates } = await createBillProperty(server);
  const bill = await createBill(billFields);
  await setMoveDates(participant, { endDate });
  const memberPath = `${path}/members/${participant.memberId}`;
  const listUnbilledBills = async () =>
    (await getBody(participant.get(`${memberPath}/move-out`))).unbilledBills;
  return { bill, participant, memberPath, listUnbilledBills };
}

test('points out the days of a bill by days that are not yet billed', async () => {
  const { bill, listUnbilledBills } = await createLeavingParticipant('2027-03-15', {
    splitMode: 'days',
  });

  assert.deepEqual(await listUnbilledBills(), [
    {
      billId: bill.id,
      title: 'Internet',
      waitingPeriods: [],
      nextDueDate: '2027-03-25',
      dayCount: 19,
    },
  ]);
});

test('a departure points out the same days as the statement', async () => {
  const { participant, memberPath, listUnbilledBills } = await createLeavingParticipant(null, {
    splitMode: 'days',
  });

  const { unbilledBills } = await getBody(participant.get(`${memberPath}/departure-blockers`));

  assert.equal(unbilledBills.length, 1);
  assert.deepEqual(unbilledBills, await listUnbilledBills());
});

test('counts the days up to today for a tenant without an end date', async () => {
  const { listUnbilledBills } = await createLeavingParticipant(null, { splitMode: 'days' });

  assert.equal((await listUnbilledBills())[0].dayCount, 14);
});

test('points out nothing once the last days are billed', async () => {
  const { listUnbilledBills } = await createLeavingParticipant('2027-03-15', { splitMode: 'days' });

  await runJobsAt(server, '2027-03-25T00:05');

  assert.deepEqual(await listUnbilledBills(), []);
});

test('points out a month that awaits its amount', async () => {
  const { listUnbilledBills } = await createLeavingParticipant('2027-03-31', { amountMinor: null });

  await runJobsAt(server, '2027-03-25T00:05');

  const [{ waitingPeriods, nextDueDate }] = await listUnbilledBills();
  assert.deepEqual([waitingPeriods, nextDueDate], [['2027-03'], null]);
});

test('leaves out an equal bill that is next due after the end date', async () => {
  const { listUnbilledBills } = await createLeavingParticipant('2027-03-15');

  assert.deepEqual(await listUnbilledBills(), []);
});
