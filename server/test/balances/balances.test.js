import { sumIntegers } from '@hanjip/domain/allocation';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { buildEdit, createLedger } from '../support/ledgerBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('returns the four amounts that make up a net', async () => {
  const { path, members, addExpense, addSettlement } = await createLedger(server);
  const [first, second, third] = members;
  await addExpense(first, members);
  await addSettlement(second, first, 2000);
  await addSettlement(first, third, 500);

  const { body } = await first.get(`${path}/balances`);

  assert.deepEqual(body.items[0], {
    memberId: first.memberId,
    paidMinor: 9000,
    shareMinor: 3000,
    sentMinor: 500,
    receivedMinor: 2000,
    netMinor: 4500,
  });
});

test('omits departed members', async () => {
  const { members, removeMember, getNets } = await createLedger(server);

  await removeMember(members[2]);

  assert.deepEqual(await getNets(), [0, 0]);
});

test('keeps the sum of the nets at 0 through creates, edits, deletions and settlements', async () => {
  const { path, members, addExpense, addSettlement, getNets } = await createLedger(server, {
    memberCount: 4,
  });
  const [manager] = members;
  const changes = {
    edit: (expense, amountMinor) =>
      manager
        .put(`${path}/expenses/${expense.id}`, buildEdit(expense, { amountMinor }))
        .expect(200),
    delete: (expense) => manager.delete(`${path}/expenses/${expense.id}`).expect(204),
    settle: (_, amountMinor) => addSettlement(members[1], members[2], amountMinor),
  };
  const amounts = fc.integer({ min: 1, max: 10_000_000 });
  const steps = fc.record({
    payerIndex: fc.nat(3),
    participantIndexes: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 1 }),
    amountMinor: amounts,
    changeName: fc.constantFrom(...Object.keys(changes)),
    changeAmountMinor: amounts,
  });

  const property = fc.asyncProperty(steps, async (step) => {
    const participants = step.participantIndexes.map((index) => members[index]);
    const expense = await addExpense(members[step.payerIndex], participants, {
      amountMinor: step.amountMinor,
    });
    await changes[step.changeName](expense, step.changeAmountMinor);
    assert.equal(sumIntegers(await getNets()), 0);
  });

  await fc.assert(property, { seed: 5, numRuns: 50 });
});

test('a request for balances sends two statements, authentication included', async (testContext) => {
  const { path, members } = await createLedger(server);
  const query = testContext.mock.method(server.pool, 'query');

  await members[0].get(`${path}/balances`).expect(200);

  assert.equal(query.mock.callCount(), 2);
});
