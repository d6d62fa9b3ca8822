// The exact search takes time and memory proportional to 2^n for n balances.
const MAX_EXACT_BALANCE_COUNT = 20;

/** Matches the largest creditor with the largest debtor until none is left; ties in input order. */
function calculateGreedyTransfers(balances) {
  const nets = balances.map(({ netMinor }) => netMinor);
  const transfers = [];
  // Checks both signs, because nets above Number.MAX_SAFE_INTEGER are rounded and may not sum to 0.
  while (Math.max(...nets) > 0 && Math.min(...nets) < 0) {
    const creditorIndex = nets.indexOf(Math.max(...nets));
    const debtorIndex = nets.indexOf(Math.min(...nets));
    const amountMinor = Math.min(nets[creditorIndex], -nets[debtorIndex]);
    nets[creditorIndex] -= amountMinor;
    nets[debtorIndex] += amountMinor;
    transfers.push({
      fromMemberId: balances[debtorIndex].memberId,
      toMemberId: balances[creditorIndex].memberId,
      amountMinor,
    });
  }
  return transfers;
}

/** Separates the pairs of equal and opposite balances. Some minimal plan always contains them. */
function extractOppositePairs(balances) {
  const pairs = [];
  const unpairedBalances = [];
  for (const balance of balances) {
    const oppositeIndex = unpairedBalances.findIndex(
      ({ netMinor }) => netMinor === -balance.netMinor,
    );
    if (oppositeIndex === -1) unpairedBalances.push(balance);
    else pairs.push([...unpairedBalances.splice(oppositeIndex, 1), balance]);
  }
  return { pairs, unpairedBalances };
}

function selectByMask(items, mask) {
  return items.filter((_, index) => mask & (1 << index));
}

function getLowestBitIndex(mask) {
  return 31 - Math.clz32(mask & -mask);
}

/**
 * For every bit mask over `nets`, calculates its sum and the largest number of disjoint zero-sum
 * subsets that it contains.
 */
function buildSubsetTables(nets) {
  const maskCount = 2 ** nets.length;
  const sums = new Float64Array(maskCount);
  const subsetCounts = new Uint8Array(maskCount);
  for (let mask = 1; mask < maskCount; mask += 1) {
    sums[mask] = sums[mask & (mask - 1)] + nets[getLowestBitIndex(mask)];
    let largestCount = 0;
    for (let bits = mask; bits !== 0; bits &= bits - 1) {
      largestCount = Math.max(largestCount, subsetCounts[mask ^ (bits & -bits)]);
    }
    subsetCounts[mask] = largestCount + (sums[mask] === 0 ? 1 : 0);
  }
  return { sums, subsetCounts };
}

/** Partitions `balances` into as many zero-sum subsets as possible, each in input order. */
function partitionIntoZeroSumSubsets(balances) {
  if (balances.length === 0) return [];

  // The last balance belongs to whichever subset the others leave over, which halves the tables.
  const nets = balances.slice(0, -1).map(({ netMinor }) => netMinor);
  const { sums, subsetCounts } = buildSubsetTables(nets);

  // Removes one balance at a time without losing a subset. Each zero sum on the way ends a subset.
  const bits = nets.map((_, index) => 1 << index);
  const subsets = [];
  let unassignedMask = 2 ** balances.length - 1;
  let mask = 2 ** nets.length - 1;
  while (mask !== 0) {
    const isZeroSum = sums[mask] === 0;
    if (isZeroSum) {
      subsets.push(selectByMask(balances, unassignedMask ^ mask));
      unassignedMask = mask;
    }
    const remainingCount = subsetCounts[mask] - (isZeroSum ? 1 : 0);
    mask ^= bits.find((bit) => mask & bit && subsetCounts[mask ^ bit] === remainingCount);
  }
  return [...subsets, selectByMask(balances, unassignedMask)];
}

/**
 * Returns the `transfers` that bring every balance to 0. `balances` is `[{ memberId, netMinor }]`
 * in member order and sums to 0. `isMinimal` is false when there were too many balances to prove
 * that no shorter plan exists.
 *
 * A zero-sum subset of k balances settles in k - 1 transfers, so the shortest plan is the one
 * with the most subsets. The greedy plan is kept whenever it is equally short.
 */
export function simplifyDebts(balances) {
  const openBalances = balances.filter(({ netMinor }) => netMinor !== 0);
  const { pairs, unpairedBalances } = extractOppositePairs(openBalances);
  const isMinimal = unpairedBalances.length <= MAX_EXACT_BALANCE_COUNT;
  const subsets = isMinimal ? partitionIntoZeroSumSubsets(unpairedBalances) : [unpairedBalances];

  const greedyTransfers = calculateGreedyTransfers(openBalances);
  const subsetTransfers = [...pairs, ...subsets].flatMap(calculateGreedyTransfers);
  const transfers =
    subsetTransfers.length < greedyTransfers.length ? subsetTransfers : greedyTransfers;
  return { transfers, isMinimal };
}

/** Returns whether making every one of `transfers` brings every one of `balances` to 0. */
export function doTransfersSettleBalances(transfers, balances) {
  const netsByMemberId = new Map(balances.map(({ memberId, netMinor }) => [memberId, netMinor]));
  for (const { fromMemberId, toMemberId, amountMinor } of transfers) {
    netsByMemberId.set(fromMemberId, (netsByMemberId.get(fromMemberId) ?? 0) + amountMinor);
    netsByMemberId.set(toMemberId, (netsByMemberId.get(toMemberId) ?? 0) - amountMinor);
  }
  return [...netsByMemberId.values()].every((netMinor) => netMinor === 0);
}

/** Returns whether two transfers or settlements have the same sender, receiver and amount. */
export function isSameTransfer(first, second) {
  return (
    first.fromMemberId === second.fromMemberId &&
    first.toMemberId === second.toMemberId &&
    first.amountMinor === second.amountMinor
  );
}
