import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { allocateByWeight, sumIntegers } from '../src/allocation.js';
import { buildExpense, listExpenseIssues, toExpenseInput } from '../src/expenses.js';
import { MAX_AMOUNT_MINOR, TOTAL_BASIS_POINTS } from '../src/money.js';
import { addNetEffects } from '../src/netEffects.js';
import { MAX_WEIGHT, SPLIT_MODE_TABLE } from '../src/splitModes.js';

const PROPERTY_OPTIONS = { seed: 2, numRuns: 300 };
const MEMBER_IDS = [...'ABCDEFGH'];

// Small amounts are where rounding differences exceed a share.
const amounts = fc.oneof(
  fc.integer({ min: 1, max: 50 }),
  fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
);
const weights = fc.integer({ min: 1, max: MAX_WEIGHT });
const memberIdLists = fc.shuffledSubarray(MEMBER_IDS, { minLength: 1 });
const weightedMembers = fc.uniqueArray(
  fc.record({ memberId: fc.constantFrom(...MEMBER_IDS), weight: weights }),
  { minLength: 1, selector: ({ memberId }) => memberId },
);

/** Returns `rows` with a `field` whose values sum to `total`. */
function distributeTotal(rows, field, total) {
  const values = allocateByWeight(
    total,
    rows.map(({ weight }) => weight),
  );
  return rows.map((row, index) => ({ ...row, [field]: values[index] }));
}

/** The result is valid in every mode, since a mode ignores the values that it does not use. */
function buildInput({ amountMinor, originalMinor, isRefund, payers, participants, items }) {
  const typedTotalMinor = originalMinor ?? amountMinor;
  const paidRows = distributeTotal(payers, 'paidMinor', amountMinor)
    .filter(({ paidMinor }) => paidMinor > 0)
    .map(({ memberId, paidMinor }) => ({ memberId, paidMinor }));
  const percentRows = distributeTotal(participants, 'basisPoints', TOTAL_BASIS_POINTS);
  return {
    amountMinor,
    isRefund,
    original: originalMinor && { currency: 'JPY', amountMinor: originalMinor },
    payerMemberId: paidRows[0].memberId,
    payers: paidRows,
    participants: distributeTotal(percentRows, 'shareMinor', typedTotalMinor),
    periodStartDate: '2025-01-01',
    periodEndDate: '2027-09-26',
    // The first part is left over as the rest.
    items: distributeTotal(items, 'amountMinor', typedTotalMinor).slice(1),
  };
}

const inputs = fc
  .record({
    amountMinor: amounts,
    originalMinor: fc.option(amounts, { freq: 2 }),
    isRefund: fc.boolean(),
    payers: weightedMembers,
    participants: weightedMembers,
    items: fc.array(fc.record({ weight: weights, memberIds: memberIdLists }), { minLength: 2 }),
  })
  .map(buildInput);

for (const splitMode of Object.keys(SPLIT_MODE_TABLE)) {
  function assertProperty(check) {
    const property = fc.property(inputs, (fields) => {
      const input = { ...fields, splitMode };
      assert.deepEqual(listExpenseIssues(input), []);
      check(buildExpense(input, MEMBER_IDS), input);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  }

  describe(`any ${splitMode} split, with several payers, refunds and currencies`, () => {
    test('has shares that sum to the amount', () => {
      assertProperty(({ shares, amountMinor }) => {
        assert.equal(sumIntegers(shares.map(({ shareMinor }) => shareMinor)), amountMinor);
      });
    });

    test('has only whole shares of 0 or more', () => {
      assertProperty(({ shares }) => {
        assert.ok(
          shares.every(({ shareMinor }) => Number.isInteger(shareMinor) && shareMinor >= 0),
        );
      });
    });

    test('has nets that sum to 0', () => {
      assertProperty((expense) => {
        assert.equal(sumIntegers([...addNetEffects(new Map(), expense).values()]), 0);
      });
    });

    test('is unchanged when it is reopened and saved', () => {
      assertProperty((expense) => {
        assert.deepEqual(buildExpense(toExpenseInput(expense), MEMBER_IDS), expense);
      });
    });

    test('does not depend on the order of participants', () => {
      assertProperty((expense, input) => {
        const participants = input.participants.toReversed();
        assert.deepEqual(buildExpense({ ...input, participants }, MEMBER_IDS), expense);
      });
    });
  });
}
