import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allocateByWeight } from '@hanjip/domain/allocation';
import { toExpenseInput } from '@hanjip/domain/expenses';
import { SPLIT_MODES } from '@hanjip/domain/splits';
import fc from 'fast-check';
import { getBody } from '../support/apiClient.js';
import { createLedger } from '../support/ledgerBuilders.js';
import { postMerge } from '../support/memberBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const RUN_OPTIONS = { seed: 20270115, numRuns: 12 };
// The manager, the target, a third account and the guest who is the source.
const MEMBER_INDEXES = [0, 1, 2, 3];

const server = setUpTestServer();

const amountArbitrary = fc.integer({ min: 1000, max: 999_999 });

const expenseArbitrary = fc.record({
  amountMinor: amountArbitrary,
  splitMode: fc.constantFrom(...SPLIT_MODES),
  payerIndexes: fc.shuffledSubarray(MEMBER_INDEXES, { minLength: 1 }),
  participantIndexes: fc.subarray(MEMBER_INDEXES, { minLength: 2 }),
  itemIndexes: fc.subarray(MEMBER_INDEXES, { minLength: 1 }),
  weights: fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 4, maxLength: 4 }),
  foreignAmountMinor: fc.option(amountArbitrary, { freq: 2 }),
  isRefund: fc.boolean(),
});

const historyArbitrary = fc.record({
  expenses: fc.array(expenseArbitrary, { minLength: 8, maxLength: 12 }),
  settlements: fc.array(
    fc.tuple(fc.shuffledSubarray(MEMBER_INDEXES, { minLength: 2, maxLength: 2 }), amountArbitrary),
    { maxLength: 4 },
  ),
});

/** Returns expense fields that are valid in every split mode, since a mode ignores the others' values. */
function buildExpenseFields(members, sample) {
  const { amountMinor, splitMode, isRefund, foreignAmountMinor, weights } = sample;
  const getId = (index) => members[index].memberId;
  const allocate = (total, indexes) =>
    allocateByWeight(
      total,
      indexes.map((index) => weights[index]),
    );
  const paidAmounts = allocate(amountMinor, sample.payerIndexes);
  const basisPointValues = allocate(10_000, sample.participantIndexes);
  const shareAmounts = allocate(foreignAmountMinor ?? amountMinor, sample.participantIndexes);
  return {
    amountMinor,
    splitMode,
    isRefund,
    original: foreignAmountMinor && { currency: 'JPY', amountMinor: foreignAmountMinor },
    payerMemberId: getId(sample.payerIndexes[0]),
    payers: sample.payerIndexes.map((memberIndex, index) => ({
      memberId: getId(memberIndex),
      paidMinor: paidAmounts[index],
    })),
    participants: sample.participantIndexes.map((memberIndex, index) => ({
      memberId: getId(memberIndex),
      weight: weights[memberIndex],
      basisPoints: basisPointValues[index],
      shareMinor: shareAmounts[index],
    })),
    periodStartDate: '2027-01-01',
    periodEndDate: '2027-01-30',
    items: [{ title: 'Beer', amountMinor: 499, memberIds: sample.itemIndexes.map(getId) }],
  };
}

/** Stores `history`, merges the guest, and returns the nets that the merge must leave. */
async function createMergedLedger(history) {
  const ledger = await createLedger(server);
  const members = [...ledger.members, await ledger.addNamedGuest('Rafi')];
  const [manager, target, , source] = members;
  const expenses = [];
  for (const sample of history.expenses) {
    expenses.push(await ledger.addExpense(manager, [], buildExpenseFields(members, sample)));
  }
  for (const [[senderIndex, receiverIndex], amountMinor] of history.settlements) {
    await ledger.addSettlement(members[senderIndex], members[receiverIndex], amountMinor);
  }
  const [managerNet, targetNet, thirdNet, sourceNet] = await ledger.getNets();
  await getBody(postMerge(manager, ledger.path, { source, target }));
  return {
    ...ledger,
    manager,
    expenses,
    expectedNets: [managerNet, targetNet + sourceNet, thirdNet],
  };
}

function assertForEveryHistory(check) {
  const property = fc.asyncProperty(historyArbitrary, async (history) =>
    check(await createMergedLedger(history)),
  );
  return fc.assert(property, RUN_OPTIONS);
}

function retitleExpense({ manager, path }, expense) {
  const edit = { ...toExpenseInput(expense), version: expense.version, title: 'Edited' };
  return getBody(manager.put(`${path}/expenses/${expense.id}`, edit));
}

test("a merge adds the two nets and keeps everyone else's", () =>
  assertForEveryHistory(async ({ getNets, expectedNets }) => {
    assert.deepEqual(await getNets(), expectedNets);
  }));

test('editing the title of every merged expense keeps the nets', () =>
  assertForEveryHistory(async (ledger) => {
    for (const { id } of ledger.expenses) {
      await retitleExpense(
        ledger,
        await getBody(ledger.manager.get(`${ledger.path}/expenses/${id}`)),
      );
    }

    assert.deepEqual(await ledger.getNets(), ledger.expectedNets);
  }));

test('title edits that were queued before the merge keep the nets', () =>
  assertForEveryHistory(async (ledger) => {
    for (const expense of ledger.expenses) await retitleExpense(ledger, expense);

    assert.deepEqual(await ledger.getNets(), ledger.expectedNets);
  }));
