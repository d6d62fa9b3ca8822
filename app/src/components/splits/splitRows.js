import { parseAmountInput, parsePercentInput, TOTAL_BASIS_POINTS } from '@hanjip/domain/money';
import { calculatePercentShare, calculateShares, sumIntegers } from '@hanjip/domain/splits';

import { toAmountInput } from '../../utils/amountInput';

// A split row is the form's state for one member: { memberId, isIncluded, percentText, shareText }.

function toPercentInput(basisPoints) {
  return Number.isInteger(basisPoints) ? String(basisPoints / 100) : '';
}

function isIncludedByDefault(member) {
  return member.role !== 'landlord' && !member.hasMovedOut;
}

function distributePercentagesEvenly(rows) {
  const shares = calculateShares({
    amountMinor: TOTAL_BASIS_POINTS,
    splitMode: 'equal',
    participants: rows.filter((row) => row.isIncluded),
  });
  const basisPointsByMemberId = new Map(shares.map((share) => [share.memberId, share.shareMinor]));
  return rows.map((row) => ({
    ...row,
    percentText: toPercentInput(basisPointsByMemberId.get(row.memberId)),
  }));
}

/** Returns one row per member, from the stored `split` or with the default participants. */
export function createSplitRows({ members, currency, split }) {
  const participants = new Map(split?.participants.map((entry) => [entry.memberId, entry]));
  const rows = members
    .filter((member) => !member.leftAt || participants.has(member.id))
    .map((member) => {
      const participant = participants.get(member.id);
      const shareMinor = split?.splitMode === 'custom' ? participant?.shareMinor : null;
      return {
        memberId: member.id,
        isIncluded: split ? Boolean(participant) : isIncludedByDefault(member),
        percentText: toPercentInput(participant?.basisPoints),
        shareText: toAmountInput(shareMinor, currency),
      };
    });
  return split?.splitMode === 'percent' ? rows : distributePercentagesEvenly(rows);
}

/** Ticks or unticks members. Percentages that the user has not changed stay evenly distributed. */
export function setRowsIncluded(rows, memberIds, isIncluded) {
  const wasEven = distributePercentagesEvenly(rows).every(
    (row, index) => row.percentText === rows[index].percentText,
  );
  const nextRows = rows.map((row) =>
    memberIds.includes(row.memberId) ? { ...row, isIncluded } : row,
  );
  return wasEven ? distributePercentagesEvenly(nextRows) : nextRows;
}

/** An empty input counts as 0. */
function parseRow({ memberId, percentText, shareText }, splitMode, currency) {
  if (splitMode === 'equal') return { memberId };
  if (splitMode === 'percent') return { memberId, ...parsePercentInput(percentText.trim() || '0') };
  const { amountMinor, errorCode } = parseAmountInput(shareText.trim() || '0', currency);
  return { memberId, shareMinor: amountMinor, errorCode };
}

/** Returns the request's `participants`. An entry whose text does not parse has an `errorCode`. */
export function parseSplitRows({ rows, splitMode, currency }) {
  return rows.filter((row) => row.isIncluded).map((row) => parseRow(row, splitMode, currency));
}

function calculateRemainder({ splitMode, amountMinor, participants }) {
  const sumField = (field) => sumIntegers(participants.map((entry) => entry[field] ?? 0));
  if (splitMode === 'percent') return TOTAL_BASIS_POINTS - sumField('basisPoints');
  return splitMode === 'custom' ? amountMinor - sumField('shareMinor') : 0;
}

/**
 * Evaluates a split while it is being typed. `remainder` is what is left to assign (basis points or
 * minor units; negative when over), and `participants` carry the shares to show.
 */
export function previewSplit({ rows, splitMode, currency, amountText, payerMemberId }) {
  const amountMinor = parseAmountInput(amountText, currency).amountMinor ?? 0;
  const entries = parseSplitRows({ rows, splitMode, currency });
  const split = { amountMinor, splitMode, payerMemberId, participants: entries };
  const remainder = calculateRemainder(split);
  const hasInputError = entries.some((entry) => entry.errorCode);
  const isValid = entries.length > 0 && remainder === 0 && !hasInputError;
  const shares = isValid ? calculateShares(split) : [];
  const participants = entries.map((entry, index) => ({
    ...entry,
    shareMinor:
      shares[index]?.shareMinor ??
      entry.shareMinor ??
      calculatePercentShare(amountMinor, entry.basisPoints ?? 0),
  }));
  return { amountMinor, participants, remainder, hasInputError, isValid };
}
