import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBody, listItems } from '../support/apiClient.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { createPersonalInvite, createProperty, signUp } from '../support/builders.js';
import { addDepositEntry, buildDepositEntry, getDepositPath } from '../support/depositBuilders.js';
import { buildEdit, buildExpense, createLedger } from '../support/ledgerBuilders.js';
import { raceForSpaceLock } from '../support/locks.js';
import {
  createChargedProperty,
  getCharge,
  postReceipt,
  verifyReceipt,
} from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createRemovalRace() {
  const { space, path, members, getNets } = await createLedger(server, { memberCount: 2 });
  const [manager, participant] = members;
  return {
    space,
    getNets,
    postExpense: () => manager.post(`${path}/expenses`, buildExpense(manager, [participant])),
    removeParticipant: () => manager.delete(`${path}/members/${participant.memberId}`),
  };
}

async function createReceiptRace() {
  const property = await createChargedProperty(server);
  const receipt = await getBody(postReceipt(property));
  return {
    property,
    verifyFirstReceipt: () => verifyReceipt(property, receipt),
    uploadSecondReceipt: () => postReceipt(property),
  };
}

test('the second of two concurrent edits is refused with the values of the first', async () => {
  const { space, path, members, addExpense } = await createLedger(server, { memberCount: 2 });
  const [manager, creator] = members;
  const expense = await addExpense(creator, members);
  const expensePath = `${path}/expenses/${expense.id}`;

  const [firstEdit, secondEdit] = await raceForSpaceLock(server, space.id, [
    () => manager.put(expensePath, buildEdit(expense, { amountMinor: 4000 })),
    () => creator.put(expensePath, buildEdit(expense, { amountMinor: 6000 })),
  ]);

  assertError(secondEdit, 409, 'expense_version_conflict');
  assert.deepEqual(secondEdit.body.error.details.expense, assertStatus(firstEdit, 200));
  assert.deepEqual(await getBody(manager.get(expensePath)), firstEdit.body);
});

test('an expense blocks the concurrent removal of its participant', async () => {
  const { space, getNets, postExpense, removeParticipant } = await createRemovalRace();

  const [, removal] = await raceForSpaceLock(server, space.id, [postExpense, removeParticipant]);

  assertError(removal, 409, 'departure_blocked');
  assert.deepEqual(await getNets(), [9000, -9000]);
});

test('a removal blocks a concurrent expense for that member', async () => {
  const { space, getNets, postExpense, removeParticipant } = await createRemovalRace();

  const [, creation] = await raceForSpaceLock(server, space.id, [removeParticipant, postExpense]);

  assertError(creation, 409, 'member_departed');
  assert.deepEqual(await getNets(), [0]);
});

test('a verification blocks a concurrent re-upload', async () => {
  const { property, verifyFirstReceipt, uploadSecondReceipt } = await createReceiptRace();

  const [, upload] = await raceForSpaceLock(server, property.space.id, [
    verifyFirstReceipt,
    uploadSecondReceipt,
  ]);

  assertError(upload, 409, 'charge_already_paid');
  const { status, receipts } = await getCharge(property);
  assert.deepEqual([status, receipts.length], ['paid', 1]);
});

test('a re-upload blocks the concurrent verification of the replaced receipt', async () => {
  const { property, verifyFirstReceipt, uploadSecondReceipt } = await createReceiptRace();

  const [, verification] = await raceForSpaceLock(server, property.space.id, [
    uploadSecondReceipt,
    verifyFirstReceipt,
  ]);

  assertError(verification, 409, 'receipt_replaced');
  const { status, receipts } = await getCharge(property);
  assert.deepEqual([status, receipts.length], ['submitted', 2]);
});

test('a personal invite admits the first of two accounts that accept concurrently', async () => {
  const { space, path, landlord } = await createProperty(server, { tenantCount: 0 });
  const { inviteCode } = await createPersonalInvite(landlord, path, { monthlyRentMinor: 450_000 });
  const users = [await signUp(server), await signUp(server)];
  const acceptRequests = users.map((user) => () => user.post('/invites/accept', { inviteCode }));

  const [firstAccept, secondAccept] = await raceForSpaceLock(server, space.id, acceptRequests);

  assertError(secondAccept, 404, 'invite_not_found');
  const charges = await listItems(landlord, `${path}/rent-charges`);
  assert.deepEqual(
    charges.map(({ memberId }) => memberId),
    [firstAccept.body.id],
  );
});

test('the second of two concurrent refunds that exceed the deposit is refused', async () => {
  const property = await createProperty(server);
  const { space, landlord, tenants } = property;
  await addDepositEntry(property, tenants[0], { amountMinor: 1_000_000 });
  const depositPath = getDepositPath(property, tenants[0]);
  const refund = { type: 'refund', amountMinor: 600_000 };
  const postRefund = () => landlord.post(`${depositPath}/entries`, buildDepositEntry(refund));

  const [, secondRefund] = await raceForSpaceLock(server, space.id, [postRefund, postRefund]);

  assertError(secondRefund, 409, 'deposit_exceeded');
  assert.equal((await getBody(landlord.get(depositPath))).heldMinor, 400_000);
});
