import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildEdit, createLedger } from '../support/ledgerBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('lists who did what, newest first', async () => {
  const { path, members, addExpense, addSettlement } = await createLedger(server, {
    memberCount: 2,
  });
  const [manager, member] = members;
  const expense = await addExpense(member, members);
  await manager.delete(`${path}/expenses/${expense.id}`);
  await member.post(`${path}/expenses/${expense.id}/restore`);
  const settlement = await addSettlement(manager, member, 100);
  await member.delete(`${path}/settlements/${settlement.id}`);

  const { body } = await member.get(`${path}/activity`);

  assert.deepEqual(
    body.items.map(({ type, actorMemberId }) => [type, actorMemberId]),
    [
      ['settlement_undone', member.memberId],
      ['settlement_recorded', manager.memberId],
      ['expense_restored', member.memberId],
      ['expense_deleted', manager.memberId],
      ['expense_added', member.memberId],
    ],
  );
});

test('keeps the old and the new values of an edit', async () => {
  const { path, members, addExpense } = await createLedger(server, { memberCount: 1 });
  const [user] = members;
  const expense = await addExpense(user, members);
  await user.put(
    `${path}/expenses/${expense.id}`,
    buildEdit(expense, { title: 'Rice', amountMinor: 700 }),
  );

  const { body } = await user.get(`${path}/activity`);

  assert.deepEqual(body.items[0].details, {
    expenseId: expense.id,
    title: 'Rice',
    previousTitle: 'Groceries',
    amountMinor: 700,
    previousAmountMinor: 9000,
    splitMode: 'equal',
    payerMemberId: user.memberId,
    original: null,
    changedFields: ['title', 'amountMinor', 'shares'],
    changes: [
      { field: 'title', before: 'Groceries', after: 'Rice' },
      { field: 'amountMinor', before: 9000, after: 700 },
    ],
  });
});

test('says whether the expense of an entry is deleted now', async () => {
  const { path, members, addExpense } = await createLedger(server, { memberCount: 1 });
  const [user] = members;
  const expense = await addExpense(user, members);
  await user.delete(`${path}/expenses/${expense.id}`);

  const { body } = await user.get(`${path}/activity`);

  assert.deepEqual(body.items[1].expense, { isDeleted: true, createdByMemberId: user.memberId });
});

test('continues after the cursor', async () => {
  const { path, members, addExpense } = await createLedger(server, { memberCount: 1 });
  const [user] = members;
  for (let amountMinor = 1; amountMinor <= 32; amountMinor += 1) {
    await addExpense(user, members, { amountMinor });
  }
  const { body: firstPage } = await user.get(`${path}/activity`);

  const { body } = await user.get(`${path}/activity`).query({ cursor: firstPage.nextCursor });

  assert.deepEqual(
    body.items.map(({ details }) => details.amountMinor),
    [2, 1],
  );
});
