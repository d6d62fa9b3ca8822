import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildParticipants,
  createBillProperty,
  listReminderTypes,
  runJobsAt,
} from '../support/billBuilders.js';
import { setSeoulTime } from '../support/clock.js';
import { raceForSpaceLock } from '../support/locks.js';
import { listInbox, listPushes, registerDevice } from '../support/notificationBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function buildPercentSplit(user) {
  return {
    splitMode: 'percent',
    participants: buildParticipants([user], { basisPoints: [10_000] }),
  };
}

test('sends no reminder before 09:00 on the first lead day', async () => {
  const { payer, createBill } = await createBillProperty(server, { reminderLeadDays: 3 });
  await createBill();

  await runJobsAt(server, '2027-03-21T23:50', '2027-03-22T08:50');

  assert.deepEqual(await listReminderTypes(payer), []);
});

test('reminds the payer and the participants, and nobody else', async () => {
  const { payer, participant, nonParticipant, createBill } = await createBillProperty(server);
  await createBill({ participants: [{ memberId: participant.memberId }] });

  await runJobsAt(server, '2027-03-22T09:05');

  assert.deepEqual(await listReminderTypes(payer), ['bill_due_soon']);
  assert.deepEqual(await listReminderTypes(participant), ['bill_due_soon']);
  assert.deepEqual(await listReminderTypes(nonParticipant), []);
});

test('pushes one reminder for a fixed bill, from its lead days until after it is due', async () => {
  const { participant, createBill } = await createBillProperty(server);
  const deviceToken = await registerDevice(participant);
  await createBill();

  await runJobsAt(server, ...[22, 23, 24, 25, 26].map((day) => `2027-03-${day}T09:05`));

  const titles = (await listPushes(server, deviceToken)).map(({ title }) => title);
  assert.deepEqual(titles, ['Internet is due on Mar 25', 'New expense: Internet']);
});

test('reminds on 26 February of a bill that is due on 1 March', async () => {
  await setSeoulTime(server, '2027-02-10');
  const { payer, createBill } = await createBillProperty(server, { reminderLeadDays: 3 });
  await createBill({ dueDay: 1 });

  await runJobsAt(server, '2027-02-25T09:05', '2027-02-26T09:05');

  const [{ title, createdAt }] = await listInbox(payer);
  assert.equal(title, 'Internet is due on Mar 1');
  assert.equal(createdAt, '2027-02-26T00:05:00.000Z');
});

test('with no lead days, reminds on the due date', async () => {
  const { payer, createBill } = await createBillProperty(server, { reminderLeadDays: 0 });
  await createBill();

  await runJobsAt(server, '2027-03-24T09:05');
  assert.deepEqual(await listReminderTypes(payer), []);
  await runJobsAt(server, '2027-03-25T00:05', '2027-03-25T09:05');
  assert.deepEqual(await listReminderTypes(payer), ['bill_due_soon']);
});

test('reminds again the next month', async () => {
  const { payer, createBill } = await createBillProperty(server);
  await createBill();

  await runJobsAt(server, '2027-03-22T09:05', '2027-04-22T09:05');

  assert.deepEqual(await listReminderTypes(payer), ['bill_due_soon', 'bill_due_soon']);
});

test('two instances running the job at once send each reminder once', async () => {
  const secondInstance = await server.startInstance();
  const { space, payer, createBill } = await createBillProperty(server);
  await createBill();
  await setSeoulTime(server, '2027-03-22', '09:05');

  await raceForSpaceLock(server, space.id, [server.runDueJobs, secondInstance.runDueJobs]);

  assert.deepEqual(await listReminderTypes(payer), ['bill_due_soon']);
});

test('a variable bill asks only its payer for the amount on the due date', async () => {
  const { payer, participant, createBill } = await createBillProperty(server);
  await createBill({ amountMinor: null });

  await runJobsAt(server, '2027-03-22T09:05', '2027-03-25T09:05', '2027-03-25T09:20');

  assert.deepEqual(await listReminderTypes(payer), ['bill_due_soon', 'bill_amount_requested']);
  assert.deepEqual(await listReminderTypes(participant), ['bill_due_soon']);
});

test('a variable bill without an amount sends one overdue reminder after its due date', async () => {
  const { payer, participant, createBill } = await createBillProperty(server);
  await createBill({ amountMinor: null });

  await runJobsAt(server, '2027-03-26T09:05', '2027-03-27T09:05');

  assert.deepEqual(await listReminderTypes(payer), ['bill_amount_overdue']);
  assert.deepEqual(await listReminderTypes(participant), ['bill_overdue']);
});

test('sends no reminder once the amount is entered', async () => {
  const { path, payer, buildExpense, createBill } = await createBillProperty(server);
  const bill = await createBill({ amountMinor: null });
  await runJobsAt(server, '2027-03-25T00:05');
  await payer.post(`${path}/bills/${bill.id}/periods/2027-03/expense`, buildExpense());

  await runJobsAt(server, '2027-03-25T09:05', '2027-03-26T09:05');

  assert.deepEqual(await listReminderTypes(payer), []);
});

test('sends no reminder for a stopped bill', async () => {
  const { path, payer, createBill } = await createBillProperty(server);
  const bill = await createBill();
  await payer.delete(`${path}/bills/${bill.id}`);

  await runJobsAt(server, '2027-03-22T09:05');

  assert.deepEqual(await listReminderTypes(payer), []);
});

test('a paused bill asks its creator to update it, instead of reminding', async () => {
  const { payer, participant, nonParticipant, createBill, leave } =
    await createBillProperty(server);
  await createBill(buildPercentSplit(participant), nonParticipant);
  await leave(participant);

  await runJobsAt(server, '2027-03-11T09:05', '2027-03-22T09:05');

  assert.deepEqual(await listReminderTypes(nonParticipant), ['bill_paused']);
  assert.deepEqual(await listReminderTypes(payer), []);
});

test('a paused bill asks the manager when its creator has left', async () => {
  const { landlord, payer, createBill, leave } = await createBillProperty(server);
  await createBill();
  await leave(payer);

  await runJobsAt(server, '2027-03-11T09:05');

  assert.deepEqual(await listReminderTypes(landlord), ['bill_paused']);
});

test('a resumed bill asks again when another member leaves in the same month', async () => {
  const { payer, participant, nonParticipant, createBill, updateBill, leave } =
    await createBillProperty(server);
  const bill = await createBill(buildPercentSplit(participant));
  await leave(participant);
  await runJobsAt(server, '2027-03-11T09:05');
  await updateBill(bill, buildPercentSplit(nonParticipant));

  await leave(nonParticipant);
  await runJobsAt(server, '2027-03-12T09:05');

  assert.deepEqual(await listReminderTypes(payer), ['bill_paused', 'bill_paused']);
});
