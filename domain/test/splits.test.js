import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { sumIntegers } from '../src/allocation.js';
import { MAX_AMOUNT_MINOR, TOTAL_BASIS_POINTS } from '../src/money.js';
import { calculateShares, explainShare, findSplitIssue } from '../src/splits.js';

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

function listShares(split, orderedMemberIds) {
  return calculateShares(split, orderedMemberIds).map(({ shareMinor }) => shareMinor);
}

function buildWeightedSplit(amountMinor, weights, overrides) {
  const participants = weights.map((weight, index) => ({ memberId: 'ABCD'[index], weight }));
  return { amountMinor, splitMode: 'shares', participants, ...overrides };
}

describe('split by shares', () => {
  test('divides ₩100,001 by 2 / 1 / 1 / 1', () => {
    const split = buildWeightedSplit(100_001, [2, 1, 1, 1]);

    assert.deepEqual(listShares(split), [40_001, 20_000, 20_000, 20_000]);
  });

  test('divides ₩10,000 by 1 / 1 / 1 as the equal split does', () => {
    assert.deepEqual(listShares(buildWeightedSplit(10_000, [1, 1, 1])), [3334, 3333, 3333]);
  });

  test('breaks ties in member order, not in the order of participants', () => {
    const shares = calculateShares(buildWeightedSplit(3, [1, 1]), ['B', 'A']);

    assert.deepEqual(shares, [
      { memberId: 'B', shareMinor: 2 },
      { memberId: 'A', shareMinor: 1 },
    ]);
  });

  for (const weight of [0, 1000, 1.5, undefined]) {
    test(`rejects the weight ${weight}`, () => {
      assert.equal(findSplitIssue(buildWeightedSplit(100, [1, weight])).code, 'weight_invalid');
    });
  }
});

describe('split by days', () => {
  const PERIOD = { splitMode: 'days', periodStartDate: '2026-11-15', periodEndDate: '2026-12-14' };
  const buildSplit = (weights, overrides) =>
    buildWeightedSplit(86_500, weights, { ...PERIOD, ...overrides });

  test('divides ₩86,500 by 30 / 30 / 18 / 14 days', () => {
    assert.deepEqual(listShares(buildSplit([30, 30, 18, 14])), [28_207, 28_206, 16_924, 13_163]);
  });

  test('leaves out a participant with 0 days', () => {
    assert.deepEqual(calculateShares(buildSplit([0, 30])), [{ memberId: 'B', shareMinor: 86_500 }]);
  });

  test('explains a share as 18 of 92 days', () => {
    assert.deepEqual(explainShare(buildSplit([30, 30, 18, 14]), 'C'), {
      weight: 18,
      totalWeight: 92,
    });
  });

  for (const [description, split, code] of [
    ['more days than the period has', buildSplit([31, 30]), 'days_invalid'],
    ['0 days for everyone', buildSplit([0, 0]), 'participants_required'],
    ['a missing period', buildSplit([1], { periodStartDate: null }), 'period_required'],
    ['a reversed period', buildSplit([1], { periodEndDate: '2026-11-14' }), 'period_invalid'],
    ['a period of 1,000 days', buildSplit([1], { periodEndDate: '2029-08-10' }), 'period_invalid'],
  ]) {
    test(`rejects ${description}`, () => assert.equal(findSplitIssue(split).code, code));
  }
});

describe('split by items', () => {
  const BEER = { title: 'Beer', amountMinor: 12_000, memberIds: ['B', 'C'] };
  const SHAMPOO = { title: 'Shampoo', amountMinor: 8000, memberIds: ['A'] };

  function buildSplit(items, overrides) {
    const participants = ['A', 'B', 'C'].map((memberId) => ({ memberId }));
    return { amountMinor: 50_000, splitMode: 'items', participants, items, ...overrides };
  }

  test('divides each item among its people and the rest among the participants', () => {
    assert.deepEqual(listShares(buildSplit([BEER, SHAMPOO])), [18_000, 16_000, 16_000]);
  });

  test('charges someone who is not a participant only for their items', () => {
    const split = buildSplit([{ ...BEER, amountMinor: 20_000, memberIds: ['D'] }]);

    assert.deepEqual(listShares(split), [10_000, 10_000, 10_000, 20_000]);
  });

  test('explains a share as half of the beer and a third of the rest', () => {
    assert.deepEqual(explainShare(buildSplit([BEER, SHAMPOO]), 'B').parts, [
      { title: 'Beer', memberCount: 2, partMinor: 6000 },
      { title: null, memberCount: 3, partMinor: 10_000 },
    ]);
  });

  test('reports by how much the items exceed the total', () => {
    const { code, values } = findSplitIssue(buildSplit([BEER, SHAMPOO], { amountMinor: 19_000 }));

    assert.deepEqual([code, values], ['items_exceed_total', { remainingMinor: -1000 }]);
  });

  for (const [description, items, code] of [
    ['no items', [], 'items_required'],
    ['an item without people', [{ ...BEER, memberIds: [] }], 'item_members_required'],
    ['a repeated person', [{ ...BEER, memberIds: ['B', 'B'] }], 'participants_duplicated'],
  ]) {
    test(`rejects ${description}`, () => {
      assert.equal(findSplitIssue(buildSplit(items)).code, code);
    });
  }
});

describe('split in another currency', () => {
  const SPLIT = {
    amountMinor: 117_120,
    original: { currency: 'JPY', amountMinor: 12_800 },
    splitMode: 'custom',
    participants: [
      { memberId: 'A', shareMinor: 8001 },
      { memberId: 'B', shareMinor: 4799 },
    ],
  };

  test('uses the custom amounts as weights of the converted amount', () => {
    assert.deepEqual(calculateShares(SPLIT), [
      { memberId: 'A', shareMinor: 73_209, originalShareMinor: 8001 },
      { memberId: 'B', shareMinor: 43_911, originalShareMinor: 4799 },
    ]);
  });

  test('requires custom amounts to total the original amount', () => {
    const participants = [{ memberId: 'A', shareMinor: 117_120 }];

    assert.equal(findSplitIssue({ ...SPLIT, participants }).code, 'custom_total_mismatch');
  });

  test('divides the converted amount directly in an equal split', () => {
    const split = { ...SPLIT, amountMinor: 117_121, splitMode: 'equal' };

    assert.deepEqual(listShares(split), [58_561, 58_560]);
  });
});
