import { allocateByWeight, allocateEqually, sumIntegers } from './allocation.js';
import { TOTAL_BASIS_POINTS } from './money.js';
import { countPeriodDays } from './residence.js';

/** The largest number of shares, and the longest period in days. */
export const MAX_WEIGHT = 999;

/** `field` is the path of the request field that fails the rule. */
export function createIssue(field, code, message, values = {}) {
  return { field, code, message, values };
}

function listValues({ participants }, field) {
  return participants.map((participant) => participant[field]);
}

function toShares(memberIds, amountsMinor) {
  return memberIds.map((memberId, index) => ({ memberId, shareMinor: amountsMinor[index] }));
}

function divideEqually(amountMinor, memberIds) {
  return toShares(memberIds, allocateEqually(amountMinor, memberIds.length));
}

// Percent

/** Rounds half up. The product is at most 10^15, so it is exact in a double. */
export function calculatePercentShare(amountMinor, basisPoints) {
  return Math.floor((amountMinor * basisPoints + TOTAL_BASIS_POINTS / 2) / TOTAL_BASIS_POINTS);
}

function findPercentIssue(split) {
  const basisPointValues = listValues(split, 'basisPoints');
  if (!basisPointValues.every(Number.isInteger)) {
    return createIssue('participants', 'percent_required', 'Every participant needs basisPoints');
  }
  const remainingBasisPoints = TOTAL_BASIS_POINTS - sumIntegers(basisPointValues);
  if (remainingBasisPoints === 0) return null;
  const message = 'basisPoints must total 10000 (100%)';
  return createIssue('participants', 'percent_total_mismatch', message, { remainingBasisPoints });
}

function allocatePercentShares(split) {
  const { amountMinor, payerMemberId } = split;
  const memberIds = listValues(split, 'memberId');
  const shares = listValues(split, 'basisPoints').map((basisPoints) =>
    calculatePercentShare(amountMinor, basisPoints),
  );

  // The rounding difference goes to the payer, or else to the first participant. A share stops
  // at 0, and the rest of the difference moves to the following participants.
  let index = Math.max(memberIds.indexOf(payerMemberId), 0);
  let differenceMinor = amountMinor - sumIntegers(shares);
  while (differenceMinor !== 0) {
    const adjustmentMinor = Math.max(differenceMinor, -shares[index]);
    shares[index] += adjustmentMinor;
    differenceMinor -= adjustmentMinor;
    index = (index + 1) % shares.length;
  }
  return toShares(memberIds, shares);
}

// Custom

function findCustomIssue(split) {
  const shares = listValues(split, 'shareMinor');
  if (!shares.every(Number.isInteger)) {
    return createIssue('participants', 'amount_required', 'Every participant needs shareMinor');
  }
  const remainingMinor = split.amountMinor - sumIntegers(shares);
  if (remainingMinor === 0) return null;
  const message = 'shareMinor values must total amountMinor';
  return createIssue('participants', 'custom_total_mismatch', message, { remainingMinor });
}

// Shares and days

function hasWeightsWithin(split, minWeight, maxWeight) {
  return listValues(split, 'weight').every(
    (weight) => Number.isInteger(weight) && weight >= minWeight && weight <= maxWeight,
  );
}

function findSharesIssue(split) {
  if (hasWeightsWithin(split, 1, MAX_WEIGHT)) return null;
  const message = `Every participant needs a weight from 1 to ${MAX_WEIGHT}`;
  return createIssue('participants', 'weight_invalid', message, { max: MAX_WEIGHT });
}

function findDaysIssue(split) {
  if (!split.periodStartDate || !split.periodEndDate) {
    const message = 'periodStartDate and periodEndDate are required';
    return createIssue('periodEndDate', 'period_required', message);
  }
  const dayCount = countPeriodDays(split);
  if (dayCount < 1 || dayCount > MAX_WEIGHT) {
    const message = `periodStartDate to periodEndDate must span 1 to ${MAX_WEIGHT} days`;
    return createIssue('periodEndDate', 'period_invalid', message, { max: MAX_WEIGHT });
  }
  if (!hasWeightsWithin(split, 0, dayCount)) {
    const message = `Every participant needs a weight from 0 to ${dayCount}`;
    return createIssue('participants', 'days_invalid', message, { max: dayCount });
  }
  if (hasWeightsWithin(split, 0, 0)) {
    return createIssue('participants', 'participants_required', 'A weight must be above 0');
  }
  return null;
}

function allocateWeightedShares(split) {
  const amountsMinor = allocateByWeight(split.amountMinor, listValues(split, 'weight'));
  return toShares(listValues(split, 'memberId'), amountsMinor);
}

function explainWeightedShare(split, { weight }) {
  return { weight, totalWeight: sumIntegers(listValues(split, 'weight')) };
}

// Items

/** Returns what the items leave of the amount: negative if they exceed it. */
export function calculateRestMinor({ amountMinor, items }) {
  return amountMinor - sumIntegers(items.map((item) => item.amountMinor));
}

function findItemsIssue(split) {
  if (!split.items?.length)
    return createIssue('items', 'items_required', 'items must not be empty');
  if (split.items.some(({ memberIds }) => memberIds.length === 0)) {
    return createIssue('items', 'item_members_required', 'Every item needs memberIds');
  }
  if (split.items.some(({ memberIds }) => new Set(memberIds).size < memberIds.length)) {
    return createIssue('items', 'participants_duplicated', 'memberIds must not repeat an id');
  }
  const remainingMinor = calculateRestMinor(split);
  if (remainingMinor >= 0) return null;
  const message = 'items must total at most amountMinor';
  return createIssue('items', 'items_exceed_total', message, { remainingMinor });
}

/** Returns the items, and what they leave as a last item whose title is null. */
function listItemsWithRest(split) {
  const amountMinor = calculateRestMinor(split);
  return [...split.items, { title: null, amountMinor, memberIds: listValues(split, 'memberId') }];
}

function allocateItemShares(split) {
  const sharesByMemberId = new Map();
  for (const item of listItemsWithRest(split)) {
    for (const { memberId, shareMinor } of divideEqually(item.amountMinor, item.memberIds)) {
      sharesByMemberId.set(memberId, (sharesByMemberId.get(memberId) ?? 0) + shareMinor);
    }
  }
  return toShares([...sharesByMemberId.keys()], [...sharesByMemberId.values()]);
}

function explainItemShare(split, { memberId }) {
  const parts = listItemsWithRest(split)
    .filter(({ amountMinor, memberIds }) => amountMinor > 0 && memberIds.includes(memberId))
    .map(({ title, amountMinor, memberIds }) => ({
      title,
      memberCount: memberIds.length,
      partMinor: allocateEqually(amountMinor, memberIds.length)[memberIds.indexOf(memberId)],
    }));
  return { parts };
}

const MODE_DEFAULTS = {
  /** The value that each participant carries: 'basisPoints', 'shareMinor', 'weight' or null. */
  participantField: null,
  hasPeriod: false,
  hasItems: false,
  /** The split names amounts: it fits one total only, and is in the original currency, if any. */
  hasAmounts: false,
  /** The participants' values must reach `getRequiredTotal(split)`, so none can simply drop out. */
  getRequiredTotal: null,
  canBeDefault: false,
  findIssue: () => null,
  explainShare: () => ({}),
};

/** Everything that differs between split modes. splits.js applies it. */
export const SPLIT_MODE_TABLE = {
  equal: {
    ...MODE_DEFAULTS,
    allocate: (split) => divideEqually(split.amountMinor, listValues(split, 'memberId')),
    explainShare: ({ participants }) => ({ participantCount: participants.length }),
  },
  percent: {
    ...MODE_DEFAULTS,
    participantField: 'basisPoints',
    getRequiredTotal: () => TOTAL_BASIS_POINTS,
    canBeDefault: true,
    findIssue: findPercentIssue,
    allocate: allocatePercentShares,
    explainShare: (split, { basisPoints }) => ({ basisPoints }),
  },
  custom: {
    ...MODE_DEFAULTS,
    participantField: 'shareMinor',
    hasAmounts: true,
    getRequiredTotal: ({ amountMinor, original }) => original?.amountMinor ?? amountMinor,
    findIssue: findCustomIssue,
    allocate: (split) => toShares(listValues(split, 'memberId'), listValues(split, 'shareMinor')),
  },
  shares: {
    ...MODE_DEFAULTS,
    participantField: 'weight',
    canBeDefault: true,
    findIssue: findSharesIssue,
    allocate: allocateWeightedShares,
    explainShare: explainWeightedShare,
  },
  days: {
    ...MODE_DEFAULTS,
    participantField: 'weight',
    hasPeriod: true,
    findIssue: findDaysIssue,
    allocate: allocateWeightedShares,
    explainShare: explainWeightedShare,
  },
  items: {
    ...MODE_DEFAULTS,
    hasItems: true,
    hasAmounts: true,
    findIssue: findItemsIssue,
    allocate: allocateItemShares,
    explainShare: explainItemShare,
  },
};
