import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildExpense, toExpenseInput } from '../src/expenses.js';
import { mergeExpenseMembers } from '../src/memberMerges.js';
import { MAX_ITEM_COUNT, MAX_ITEM_TITLE_LENGTH } from '../src/schemas/expenseSchemas.js';
import { calculateShares } from '../src/splits.js';

const MEMBER_IDS = ['payer', 'source', 'target'];
const MERGE = { sourceMemberId: 'source', targetMemberId: 'target' };
const BEER = { title: 'Beer', amountMinor: 3001, memberIds: MEMBER_IDS };

function buildMergedExpense(fields) {
  const input = {
    title: 'Mart',
    amountMinor: 9000,
    payerMemberId: 'payer',
    splitMode: 'items',
    participants: MEMBER_IDS.map((memberId) => ({ memberId })),
    items: [BEER],
    ...fields,
  };
  return mergeExpenseMembers(buildExpense(input, MEMBER_IDS), MERGE);
}

function listShareAmounts(shares) {
  return shares.map(({ shareMinor }) => shareMinor);
}

test('an equal split of both members gives the target two shares', () => {
  const { splitMode, participants } = toExpenseInput(buildMergedExpense({ splitMode: 'equal' }));

  assert.equal(splitMode, 'shares');
  assert.deepEqual(participants, [
    { memberId: 'payer', weight: 1 },
    { memberId: 'target', weight: 2 },
  ]);
});

test("the source's parts of a common item and of the rest become items of the target", () => {
  assert.deepEqual(buildMergedExpense().items, [
    { title: 'Beer', amountMinor: 2001, memberIds: ['payer', 'target'] },
    { title: 'Beer', amountMinor: 1000, memberIds: ['target'] },
    { title: 'Mart', amountMinor: 2000, memberIds: ['target'] },
  ]);
});

for (const original of [null, { currency: 'JPY', amountMinor: 4000 }]) {
  test(`merged items in ${original?.currency ?? "the space's currency"} give the stored shares`, () => {
    const expense = buildMergedExpense({ original });

    assert.deepEqual(
      listShareAmounts(calculateShares(toExpenseInput(expense))),
      listShareAmounts(expense.shares),
    );
  });
}

test('an item of only the two members stays one item', () => {
  const { items } = buildMergedExpense({
    amountMinor: 3001,
    items: [{ ...BEER, memberIds: ['source', 'target'] }],
  });

  assert.deepEqual(items, [{ ...BEER, memberIds: ['target'] }]);
});

test('a part of 0 adds no item', () => {
  const { items } = buildMergedExpense({ amountMinor: 1, items: [{ ...BEER, amountMinor: 1 }] });

  assert.deepEqual(items, [{ title: 'Beer', amountMinor: 1, memberIds: ['payer', 'target'] }]);
});

test("the item for the source's part of the rest has a title within the limit", () => {
  const { items } = buildMergedExpense({ title: 'a'.repeat(MAX_ITEM_TITLE_LENGTH + 1) });

  assert.equal(items.at(-1).title, 'a'.repeat(MAX_ITEM_TITLE_LENGTH));
});

test('a split that would exceed MAX_ITEM_COUNT becomes custom', () => {
  const items = Array(MAX_ITEM_COUNT).fill({ ...BEER, amountMinor: 30 });

  const { splitMode, shares } = buildMergedExpense({ items });

  assert.deepEqual([splitMode, listShareAmounts(shares)], ['custom', [3000, 6000]]);
});
