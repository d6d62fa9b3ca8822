import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { sumIntegers } from '../src/allocation.js';
import { doTransfersSettleBalances, simplifyDebts } from '../src/simplification.js';

/** Names the members A, B, C… in member order. */
function buildBalances(nets) {
  return nets.map((netMinor, index) => ({ memberId: String.fromCharCode(65 + index), netMinor }));
}

function appendOffsettingNet(nets) {
  return [...nets, 0 - sumIntegers(nets)];
}

function describeTransfers(nets) {
  return simplifyDebts(buildBalances(nets)).transfers.map(
    ({ fromMemberId, toMemberId, amountMinor }) => `${fromMemberId}>${toMemberId} ${amountMinor}`,
  );
}

/** Tries every way of moving the first open net onto a net of the opposite sign. */
function countMinimumTransfers(nets) {
  const [firstNet, ...otherNets] = nets.filter((net) => net !== 0);
  if (firstNet === undefined) return 0;
  const counts = otherNets.map((net, index) =>
    net * firstNet < 0 ? countMinimumTransfers(otherNets.with(index, net + firstNet)) : Infinity,
  );
  return 1 + Math.min(...counts);
}

describe('simplifyDebts', () => {
  test('returns no transfer when everyone is settled', () => {
    assert.deepEqual(simplifyDebts(buildBalances([0, 0])), { transfers: [], isMinimal: true });
  });

  test('terminates when rounding above the safe integers leaves a remainder', () => {
    assert.deepEqual(describeTransfers([2 ** 53 + 2, -(2 ** 53)]), [`B>A ${2 ** 53}`]);
  });

  test('matches the largest creditor with the largest debtor', () => {
    const transfers = describeTransfers([30_000, 10_000, -25_000, -15_000]);

    assert.deepEqual(transfers, ['C>A 25000', 'D>B 10000', 'D>A 5000']);
  });

  test('breaks ties in member order', () => {
    assert.deepEqual(describeTransfers([5, 5, -5, -5]), ['C>A 5', 'D>B 5']);
  });

  test('uses three transfers where the greedy rule needs four', () => {
    const transfers = describeTransfers([40_000, 30_000, -30_000, -20_000, -20_000]);

    assert.deepEqual(transfers, ['C>B 30000', 'D>A 20000', 'E>A 20000']);
  });

  test('finds the minimum for 20 balances without opposite pairs', () => {
    const quadruples = [1, 100, 1e4, 1e6, 1e8].map((scale) =>
      [9, 8, -11, -6].map((net) => net * scale),
    );

    const { transfers, isMinimal } = simplifyDebts(buildBalances(quadruples.flat()));

    assert.deepEqual([transfers.length, isMinimal], [15, true]);
  });

  test('does not claim the minimum above 20 unpaired balances', () => {
    const balances = buildBalances(appendOffsettingNet(Array(20).fill(1)));

    assert.equal(simplifyDebts(balances).isMinimal, false);
  });

  test('does not count opposite pairs towards the limit of 20', () => {
    const balances = buildBalances([...Array(15).fill(7), ...Array(15).fill(-7)]);

    assert.equal(simplifyDebts(balances).isMinimal, true);
  });

  test('uses as few transfers as a brute-force search', () => {
    const netLists = fc.array(fc.integer({ min: -12, max: 12 }), { maxLength: 9 });
    const property = fc.property(netLists.map(appendOffsettingNet), (nets) => {
      assert.equal(describeTransfers(nets).length, countMinimumTransfers(nets));
    });

    fc.assert(property, { seed: 3, numRuns: 1000 });
  });

  test('settles every balance with positive transfers', () => {
    const netLists = fc.array(fc.integer({ min: -500, max: 500 }), { maxLength: 99, size: 'max' });
    const property = fc.property(
      netLists.map(appendOffsettingNet).map(buildBalances),
      (balances) => {
        const { transfers } = simplifyDebts(balances);
        assert.ok(doTransfersSettleBalances(transfers, balances));
        assert.ok(transfers.every(({ amountMinor }) => amountMinor > 0));
      },
    );

    fc.assert(property, { seed: 4, numRuns: 300 });
  });
});

describe('doTransfersSettleBalances', () => {
  const transfers = [{ fromMemberId: 'B', toMemberId: 'A', amountMinor: 5 }];

  test('is false when a balance remains', () => {
    assert.equal(doTransfersSettleBalances(transfers, buildBalances([6, -6])), false);
  });

  test('is false when a transfer names members who have no balance', () => {
    assert.equal(doTransfersSettleBalances(transfers, []), false);
  });
});
