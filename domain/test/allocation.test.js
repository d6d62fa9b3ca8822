import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { allocateByWeight, fillUntypedValues, sumIntegers } from '../src/allocation.js';
import { MAX_AMOUNT_MINOR } from '../src/money.js';

describe('allocateByWeight', () => {
  test('gives the remaining unit to the largest fraction', () => {
    assert.deepEqual(allocateByWeight(10, [1, 2]), [3, 7]);
  });

  test('gives nothing to a weight of 0', () => {
    assert.deepEqual(allocateByWeight(3, [0, 1, 1]), [0, 2, 1]);
  });

  test('returns the weights themselves when they sum to the total, however large', () => {
    const weights = fc.array(fc.integer({ min: 1, max: MAX_AMOUNT_MINOR / 10 }), { minLength: 1 });
    const property = fc.property(weights, (values) => {
      assert.deepEqual(allocateByWeight(sumIntegers(values), values), values);
    });

    fc.assert(property, { seed: 2, numRuns: 500 });
  });
});

describe('fillUntypedValues', () => {
  test('shares what a typed 40 % leaves among the other three', () => {
    assert.deepEqual(fillUntypedValues([4000, null, null, null], 10_000), [4000, 2000, 2000, 2000]);
  });

  test('gives the remaining units to the first untyped values', () => {
    assert.deepEqual(fillUntypedValues([null, 0, null], 101), [51, 0, 50]);
  });

  test('never changes typed values that miss the total', () => {
    assert.deepEqual(fillUntypedValues([5000, 3000, 1500], 10_000), [5000, 3000, 1500]);
  });

  test('fills in 0 when the typed values exceed the total', () => {
    assert.deepEqual(fillUntypedValues([120, null], 100), [120, 0]);
  });
});
