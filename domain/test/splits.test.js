import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { MAX_AMOUNT_MINOR, TOTAL_BASIS_POINTS } from '../src/money.js';
import { calculateShares, sumIntegers } from '../src/splits.js';

const PROPERTY_OPTIONS = { seed: 2, numRuns: 2000 };

// Small amounts are where rounding differences exceed a share.
const amounts = fc.oneof(
  fc.integer({ min: 1, max: 50 }),
  fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
);

const percentages = fc
  .array(fc.integer({ min: 0, max: TOTAL_BASIS_POINTS }), { maxLength: 29, size: 'max' })
  .map((cutPoints) => [...cutPoints.toSorted((a, b) => a - b), TOTAL_BASIS_POINTS])
  .map((cutPoints) => cutPoints.map((cutPoint, index) => cutPoint - (cutPoints[index - 1] ?? 0)));

function splitEqually(amountMinor, participantCount) {
  const participants = Array.from({ length: participantCount }, (_, memberId) => ({ memberId }));
  const shares = calculateShares({ amountMinor, splitMode: 'equal', participants });
  return shares.map(({ shareMinor }) => shareMinor);
}

function splitByPercent(amountMinor, basisPointValues, { payerIndex }) {
  const shares = calculateShares({
    amountMinor,
    splitMode: 'percent',
    payerMemberId: payerIndex,
    participants: basisPointValues.map((basisPoints, memberId) => ({ memberId, basisPoints })),
  });
  return shares.map(({ shareMinor }) => shareMinor);
}

describe('equal split', () => {
  test('gives the remainder to the first participants in member order', () => {
    assert.deepEqual(splitEqually(100, 3), [34, 33, 33]);
    assert.deepEqual(splitEqually(10_001, 3), [3334, 3334, 3333]);
  });

  test('sums to the amount with shares at most one unit apart', () => {
    const property = fc.property(
      amounts,
      fc.integer({ min: 1, max: 100 }),
      (amountMinor, count) => {
        const shares = splitEqually(amountMinor, count);
        assert.equal(sumIntegers(shares), amountMinor);
        assert.ok(Math.max(...shares) - Math.min(...shares) <= 1);
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('percentage split', () => {
  test('rounds half up and gives the difference to the payer', () => {
    assert.deepEqual(splitByPercent(5000, [113, 9887], { payerIndex: 1 }), [57, 4943]);
  });

  test('gives the difference to the first participant when the payer has no share', () => {
    assert.deepEqual(splitByPercent(100, [3333, 3333, 3334], { payerIndex: 9 }), [34, 33, 33]);
  });

  test('moves a difference that would make a share negative to the next participant', () => {
    assert.deepEqual(splitByPercent(10_001, [0, 5000, 5000], { payerIndex: 0 }), [0, 5000, 5001]);
  });

  test('continues with the first participant when the payer is the last', () => {
    assert.deepEqual(splitByPercent(10_001, [5000, 5000, 0], { payerIndex: 2 }), [5000, 5001, 0]);
  });

  test('sums to the amount and is never negative', () => {
    const property = fc.property(
      amounts,
      percentages,
      fc.nat(30),
      (amountMinor, values, payerIndex) => {
        const shares = splitByPercent(amountMinor, values, { payerIndex });
        assert.equal(sumIntegers(shares), amountMinor);
        assert.ok(shares.every((shareMinor) => Number.isInteger(shareMinor) && shareMinor >= 0));
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('custom split', () => {
  test('keeps the given shares', () => {
    const participants = [
      { memberId: 'A', shareMinor: 7000 },
      { memberId: 'B', shareMinor: 3000 },
    ];

    const shares = calculateShares({ amountMinor: 10_000, splitMode: 'custom', participants });

    assert.deepEqual(shares, participants);
  });
});
