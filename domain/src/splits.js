import { TOTAL_BASIS_POINTS } from './money.js';

export const SPLIT_MODES = ['equal', 'percent', 'custom'];

export function sumIntegers(integers) {
  return integers.reduce((sum, integer) => sum + integer, 0);
}

/** Rounds half up. The product is at most 10^15, so it is exact in a double. */
export function calculatePercentShare(amountMinor, basisPoints) {
  return Math.floor((amountMinor * basisPoints + TOTAL_BASIS_POINTS / 2) / TOTAL_BASIS_POINTS);
}

function calculateEqualShares({ amountMinor, participants }) {
  const baseShareMinor = Math.floor(amountMinor / participants.length);
  const remainderMinor = amountMinor % participants.length;
  return participants.map((_, index) => baseShareMinor + (index < remainderMinor ? 1 : 0));
}

function calculatePercentShares({ amountMinor, payerMemberId, participants }) {
  const shares = participants.map(({ basisPoints }) =>
    calculatePercentShare(amountMinor, basisPoints),
  );

  // The rounding difference goes to the payer, or else to the first participant. A share stops
  // at 0, and the rest of the difference moves to the following participants.
  const payerIndex = participants.findIndex(({ memberId }) => memberId === payerMemberId);
  let index = Math.max(payerIndex, 0);
  let differenceMinor = amountMinor - sumIntegers(shares);
  while (differenceMinor !== 0) {
    const adjustmentMinor = Math.max(differenceMinor, -shares[index]);
    shares[index] += adjustmentMinor;
    differenceMinor -= adjustmentMinor;
    index = (index + 1) % shares.length;
  }
  return shares;
}

function getCustomShares({ participants }) {
  return participants.map(({ shareMinor }) => shareMinor);
}

const SHARE_CALCULATORS = {
  equal: calculateEqualShares,
  percent: calculatePercentShares,
  custom: getCustomShares,
};

/**
 * Returns `[{ memberId, shareMinor }]` for a split that passed `validateSplit`. The shares are
 * never negative and sum to `amountMinor`. `participants` must be in member order.
 */
export function calculateShares({ amountMinor, splitMode, payerMemberId, participants }) {
  const shares = SHARE_CALCULATORS[splitMode]({ amountMinor, payerMemberId, participants });
  return participants.map(({ memberId }, index) => ({ memberId, shareMinor: shares[index] }));
}
