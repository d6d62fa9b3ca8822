import { allocateByWeight } from './allocation.js';
import { buildExpense, toExpenseInput } from './expenses.js';
import { findSplitIssue, getSplitMode } from './splits.js';

// A `merge` is `{ sourceMemberId, targetMemberId }`: the source's rows become the target's.

const SUMMED_FIELDS = ['paidMinor', 'shareMinor', 'originalShareMinor', 'basisPoints'];

function replaceMemberId(memberId, { sourceMemberId, targetMemberId }) {
  return memberId === sourceMemberId ? targetMemberId : memberId;
}

function combineRows(first, second, combineWeights) {
  const { isItemsOnly, ...row } = first;
  for (const field of SUMMED_FIELDS.filter((name) => Number.isInteger(first[name]))) {
    row[field] += second[field];
  }
  if (first.weight) row.weight = combineWeights(first.weight, second.weight);
  return isItemsOnly && second.isItemsOnly ? { ...row, isItemsOnly } : row;
}

/** Returns one row per member, at the index of that member's first row. */
export function mergeRows(rows, merge, combineWeights = (first, second) => first + second) {
  const rowsByMemberId = new Map();
  for (const row of rows) {
    const memberId = replaceMemberId(row.memberId, merge);
    const earlierRow = rowsByMemberId.get(memberId);
    const mergedRow = earlierRow ? combineRows(earlierRow, row, combineWeights) : row;
    rowsByMemberId.set(memberId, { ...mergedRow, memberId });
  }
  return [...rowsByMemberId.values()];
}

/** For a split of future expenses, in which the person counts once: weights are not added. */
export function mergeParticipants(participants, merge) {
  return mergeRows(participants, merge, Math.max);
}

/** Whether an equal division in `expense`, of its amount or of an item, includes both members. */
function dividesEquallyBetween(expense, { sourceMemberId, targetMemberId }) {
  if (getSplitMode(expense.splitMode).participantField) return false;
  const { participants, items } = toExpenseInput(expense);
  const memberIdGroups = [
    participants.map(({ memberId }) => memberId),
    ...(items ?? []).map(({ memberIds }) => memberIds),
  ];
  return memberIdGroups.some((ids) => ids.includes(sourceMemberId) && ids.includes(targetMemberId));
}

function toCustomSplit(expense) {
  const { original } = expense;
  const shareAmounts = expense.shares.map(({ shareMinor }) => shareMinor);
  const originalAmounts = original && allocateByWeight(original.amountMinor, shareAmounts);
  const shares = expense.shares.map(({ memberId, shareMinor, originalShareMinor }, index) => ({
    memberId,
    shareMinor,
    basisPoints: null,
    ...(original && { originalShareMinor: originalShareMinor ?? originalAmounts[index] }),
  }));
  const unusedFields = { periodStartDate: null, periodEndDate: null, items: null };
  return { ...expense, ...unusedFields, splitMode: 'custom', shares };
}

/**
 * Returns `expense` with what the source paid and owes added to the target's. Nothing is divided
 * again. The split becomes custom if its mode cannot state the target's new share.
 */
export function mergeExpenseMembers(expense, merge) {
  const mergedExpense = {
    ...expense,
    payerMemberId: replaceMemberId(expense.payerMemberId, merge),
    payers: mergeRows(expense.payers, merge),
    shares: mergeRows(expense.shares, merge),
    items:
      expense.items?.map((item) => ({
        ...item,
        memberIds: item.memberIds.map((memberId) => replaceMemberId(memberId, merge)),
      })) ?? null,
  };
  const fitsSplitMode =
    !dividesEquallyBetween(expense, merge) && !findSplitIssue(toExpenseInput(mergedExpense));
  return fitsSplitMode ? mergedExpense : toCustomSplit(mergedExpense);
}

/**
 * Returns the edited `content` with the shares of `expense` if the edit leaves the split as it is.
 * After a merge, dividing the same split again can round differently.
 */
export function retainShares(expense, content) {
  const orderedMemberIds = expense.shares.map(({ memberId }) => memberId);
  const { shares } = buildExpense(toExpenseInput(expense), orderedMemberIds);
  const isSameSplit =
    content.splitMode === expense.splitMode &&
    JSON.stringify(shares) === JSON.stringify(content.shares);
  return isSameSplit ? { ...content, shares: expense.shares } : content;
}
