import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_BILL_COUNT } from '@hanjip/domain/bills';
import { assertError, assertStatus } from '../support/assertions.js';
import { createBillProperty } from '../support/billBuilders.js';
import { addGuest } from '../support/builders.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('lists a new bill with its next due date', async () => {
  const { createBill, listBills } = await createBillProperty(server);

  const bill = await createBill();

  assert.deepEqual(await listBills(), [bill]);
  assert.equal(bill.nextDueDate, '2027-03-25');
});

test("returns a bill's split in member order", async () => {
  const { payer, participant, createBill } = await createBillProperty(server);
  const participants = [
    { memberId: payer.memberId, basisPoints: 7000, shareMinor: null },
    { memberId: participant.memberId, basisPoints: 3000, shareMinor: null },
  ];

  const bill = await createBill({ splitMode: 'percent', participants: participants.toReversed() });

  assert.deepEqual(bill.participants, participants);
});

test('two concurrent creates with one id store one bill', async () => {
  const { path, payer, buildBill, listBills } = await createBillProperty(server);
  const input = buildBill();

  const responses = await Promise.all([1, 2].map(() => payer.post(`${path}/bills`, input)));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 201]);
  assert.equal((await listBills()).length, 1);
});

test("refuses the id of another member's bill", async () => {
  const { path, participant, buildBill, createBill } = await createBillProperty(server);
  const { id } = await createBill();

  assertError(await participant.post(`${path}/bills`, buildBill({ id })), 409, 'id_conflict');
});

test('refuses invalid fields and stores nothing', async () => {
  const { path, payer, buildBill, listBills } = await createBillProperty(server);
  const invalidFields = [
    { dueDay: 0 },
    { dueDay: 32 },
    { title: ' ' },
    { amountMinor: 0 },
    { endPeriod: '2027-13' },
    { participants: [] },
    { splitMode: 'percent', participants: [{ memberId: payer.memberId, basisPoints: 9500 }] },
  ];

  for (const fields of invalidFields) {
    assertError(await payer.post(`${path}/bills`, buildBill(fields)), 400, 'validation_failed');
  }
  assert.deepEqual(await listBills(), []);
});

test('refuses a variable bill with a custom split', async () => {
  const { path, payer, buildBill } = await createBillProperty(server);
  const input = buildBill({ amountMinor: null, splitMode: 'custom' });

  const { error } = assertStatus(await payer.post(`${path}/bills`, input), 400);

  assert.equal(error.details.issues[0].code, 'bill_custom_split_not_allowed');
});

test('a guest can pay a fixed bill', async () => {
  const { space, path, payer, buildBill } = await createBillProperty(server);
  const payerMemberId = (await addGuest(payer, space)).id;

  assertStatus(await payer.post(`${path}/bills`, buildBill({ payerMemberId })), 201);
});

test('a guest cannot pay a variable bill', async () => {
  const { space, path, payer, buildBill } = await createBillProperty(server);
  const payerMemberId = (await addGuest(payer, space)).id;
  const variableBill = buildBill({ payerMemberId, amountMinor: null });

  assertError(await payer.post(`${path}/bills`, variableBill), 400, 'bill_payer_is_guest');
});

test('refuses a participant from another space', async () => {
  const { path, payer, buildBill } = await createBillProperty(server);
  const { payer: nonMember } = await createBillProperty(server);
  const input = buildBill({ participants: [{ memberId: nonMember.memberId }] });

  assertError(await payer.post(`${path}/bills`, input), 400, 'member_unknown');
});

test('refuses a participant who has left', async () => {
  const { path, payer, participant, buildBill, leave } = await createBillProperty(server);
  await leave(participant);

  assertError(await payer.post(`${path}/bills`, buildBill()), 409, 'member_departed');
});

test('refuses an end month before the first due date', async () => {
  const { path, payer, buildBill } = await createBillProperty(server);
  const input = buildBill({ dueDay: 1, endPeriod: '2027-03' });

  assertError(await payer.post(`${path}/bills`, input), 400, 'bill_ends_too_early');
});

test('refuses a bill above the limit per space', async () => {
  const { path, payer, buildBill, createBill } = await createBillProperty(server);
  await Promise.all(Array.from({ length: MAX_BILL_COUNT }, () => createBill()));

  assertError(await payer.post(`${path}/bills`, buildBill()), 409, 'bill_limit_reached');
});

test('a participant cannot edit a bill', async () => {
  const { participant, createBill, updateBill } = await createBillProperty(server);
  const bill = await createBill();

  assertError(await updateBill(bill, { title: 'Wi-Fi' }, participant), 403, 'forbidden');
});

test("the manager can edit another member's bill", async () => {
  const { landlord, createBill, updateBill } = await createBillProperty(server);
  const bill = await createBill();

  const edited = assertStatus(await updateBill(bill, { title: 'Wi-Fi' }, landlord), 200);

  assert.deepEqual(edited, { ...bill, title: 'Wi-Fi', version: 2 });
});

test('refuses an edit of an outdated version and returns the current bill', async () => {
  const { createBill, updateBill } = await createBillProperty(server);
  const bill = await createBill();
  await updateBill(bill, { title: 'Wi-Fi' });

  const response = await updateBill(bill, { amountMinor: 40_000 });

  assertError(response, 409, 'bill_version_conflict');
  assert.equal(response.body.error.details.bill.title, 'Wi-Fi');
});

test('a participant cannot stop a bill', async () => {
  const { path, participant, createBill } = await createBillProperty(server);
  const { id } = await createBill();

  assertError(await participant.delete(`${path}/bills/${id}`), 403, 'forbidden');
});

test('a bill that its creator stops leaves the list', async () => {
  const { path, payer, createBill, listBills } = await createBillProperty(server);
  const { id } = await createBill();

  assertStatus(await payer.delete(`${path}/bills/${id}`), 204);

  assert.deepEqual(await listBills(), []);
});

test('refuses to edit a stopped bill', async () => {
  const { path, payer, createBill, updateBill } = await createBillProperty(server);
  const bill = await createBill();
  await payer.delete(`${path}/bills/${bill.id}`);

  assertError(await updateBill(bill), 404, 'bill_not_found');
});

test('the manager of another space cannot stop a bill through their own space', async () => {
  const { id } = await (await createBillProperty(server)).createBill();
  const { path, landlord } = await createBillProperty(server);

  assertError(await landlord.delete(`${path}/bills/${id}`), 404, 'bill_not_found');
});

test('publishes bill.changed to the space', async () => {
  const { space, nonParticipant, createBill } = await createBillProperty(server);
  const socket = await connectSocket(server, nonParticipant, space.id);

  await createBill();

  assert.deepEqual(await socket.listEvents(), [{ type: 'bill.changed', spaceId: space.id }]);
});
