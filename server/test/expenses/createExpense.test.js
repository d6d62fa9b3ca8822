import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertError } from '../support/assertions.js';
import { buildEdit, buildExpense, createLedger } from '../support/ledgerBuilders.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function getShareAmounts(expense) {
  return expense.shares.map(({ shareMinor }) => shareMinor);
}

test('gives the remainder to the first member whatever order the request lists', async () => {
  const { members, addExpense } = await createLedger(server);
  const [first, second, third] = members;

  const expense = await addExpense(third, [third, first, second], { amountMinor: 10_000 });

  assert.deepEqual(expense.shares, [
    { memberId: first.memberId, shareMinor: 3334, basisPoints: null },
    { memberId: second.memberId, shareMinor: 3333, basisPoints: null },
    { memberId: third.memberId, shareMinor: 3333, basisPoints: null },
  ]);
});

test('reads back exactly the percentage expense that it created', async () => {
  const { path, members, addExpense } = await createLedger(server, { memberCount: 2 });
  const participants = [
    { memberId: members[0].memberId, basisPoints: 113 },
    { memberId: members[1].memberId, basisPoints: 9887 },
  ];
  const expense = await addExpense(members[1], [], {
    amountMinor: 5000,
    splitMode: 'percent',
    participants,
  });

  const { body } = await members[0].get(`${path}/expenses/${expense.id}`);

  assert.deepEqual(body, expense);
  assert.deepEqual(getShareAmounts(body), [57, 4943]);
});

test('stores custom shares of an amount above 32 bits', async () => {
  const { members, addExpense, getNets } = await createLedger(server, { memberCount: 2 });
  const participants = [{ memberId: members[1].memberId, shareMinor: 3_000_000_000 }];

  await addExpense(members[0], [], {
    amountMinor: 3_000_000_000,
    splitMode: 'custom',
    participants,
  });

  assert.deepEqual(await getNets(), [3_000_000_000, -3_000_000_000]);
});

test('rejects a repeated participant and stores nothing', async () => {
  const { path, members, getNets } = await createLedger(server);
  const [first, second] = members;

  const response = await first.post(
    `${path}/expenses`,
    buildExpense(first, [first, first, second]),
  );

  assertError(response, 400, 'validation_failed');
  assert.deepEqual(await getNets(), [0, 0, 0]);
});

test('rejects a member of another space and stores nothing', async () => {
  const { path, members, getNets } = await createLedger(server, { memberCount: 1 });
  const other = await createLedger(server, { memberCount: 1 });

  const response = await members[0].post(
    `${path}/expenses`,
    buildExpense(members[0], other.members),
  );

  assertError(response, 400, 'member_unknown');
  assert.deepEqual(await getNets(), [0]);
});

test('rejects a participant who has left, naming them', async () => {
  const { path, members, addNamedGuest, removeMember } = await createLedger(server, {
    memberCount: 1,
  });
  const guest = await addNamedGuest('Rafi');
  await removeMember(guest);

  const response = await members[0].post(`${path}/expenses`, buildExpense(members[0], [guest]));

  assertError(response, 409, 'member_departed');
  assert.equal(response.body.error.details.name, 'Rafi');
});

test('stores one expense for two concurrent creates with one id', async () => {
  const { path, members, getNets } = await createLedger(server);
  const request = buildExpense(members[0], members);

  const responses = await Promise.all(
    [1, 2].map(() => members[0].post(`${path}/expenses`, request)),
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 201]);
  assert.deepEqual(await getNets(), [6000, -3000, -3000]);
});

test('answers a repeat with the stored expense after an edit and a deletion', async () => {
  const { path, members } = await createLedger(server);
  const [creator] = members;
  const request = buildExpense(creator, members);
  const { body: expense } = await creator.post(`${path}/expenses`, request);
  await creator.put(`${path}/expenses/${expense.id}`, buildEdit(expense, { title: 'Rice' }));
  await creator.delete(`${path}/expenses/${expense.id}`);

  const { status, body } = await creator.post(`${path}/expenses`, request);

  assert.deepEqual(
    [status, body.title, body.deletedAt],
    [200, 'Rice', server.clock.now().toISOString()],
  );
});

test('answers a repeat with the stored expense after a participant has left', async () => {
  const { path, members, addSettlement, removeMember } = await createLedger(server, {
    memberCount: 2,
  });
  const [creator, participant] = members;
  const request = buildExpense(creator, [participant]);
  await creator.post(`${path}/expenses`, request);
  await addSettlement(participant, creator, request.amountMinor);
  await removeMember(participant);

  const { status, body } = await creator.post(`${path}/expenses`, request);

  assert.deepEqual([status, body.id], [200, request.id]);
});

test("refuses the id of another member's expense", async () => {
  const { path, members, addExpense } = await createLedger(server, { memberCount: 2 });
  const { id } = await addExpense(members[0], members);

  const response = await members[1].post(
    `${path}/expenses`,
    buildExpense(members[1], members, { id }),
  );

  assertError(response, 409, 'id_conflict');
});

test('publishes expense.changed to the other members', async () => {
  const { space, members, addExpense } = await createLedger(server, { memberCount: 2 });
  const socket = await connectSocket(server, members[1], space.id);

  await addExpense(members[0], members);

  assert.equal((await socket.waitForEvent('expense.changed')).spaceId, space.id);
});

test('notifies the involved members but not the creator', async () => {
  const { members, addExpense } = await createLedger(server);

  await addExpense(members[0], members.slice(0, 2));

  const inboxes = await Promise.all(members.map((member) => member.get('/notifications')));
  const counts = inboxes.map(
    ({ body }) => body.items.filter(({ type }) => type === 'expense_added').length,
  );
  assert.deepEqual(counts, [0, 1, 0]);
});
