import { allocateByWeight, allocateEqually } from './allocation.js';
import { buildExpense, toExpenseInput } from './expenses.js';
import { MAX_ITEM_COUNT, MAX_ITEM_TITLE_LENGTH } from './schemas/expenseSchemas.js';
import { calculateRestMinor } from './splitModes.js';
import { findSplitIssue, withTypedTotal } from './splits.js';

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

function includesBothMembers(memberIds, { sourceMemberId, targetMemberId }) {
  return memberIds.includes(sourceMemberId) && memberIds.includes(targetMemberId);
}

/** Returns the part of `item` that the source owes, as an item of the source alone. */
function getSourceItem({ title, amountMinor, memberIds }, { sourceMemberId }) {
  const partsMinor = allocateEqually(amountMinor, memberIds.length);
  const partMinor = partsMinor[memberIds.indexOf(sourceMemberId)];
  return { title, amountMinor: partMinor, memberIds: [sourceMemberId] };
}

function separateSourcePart(item, merge) {
  if (!includesBothMembers(item.memberIds, merge)) return [item];
  if (item.memberIds.length === 2) return [{ ...item, memberIds: [merge.targetMemberId] }];
  const sourceItem = getSourceItem(item, merge);
  const othersItem = {
    title: item.title,
    amountMinor: item.amountMinor - sourceItem.amountMinor,
    memberIds: item.memberIds.filter((memberId) => memberId !== merge.sourceMemberId),
  };
  return [othersItem, sourceItem];
}

/** Returns the items of `split` with the source's part of each common one, and of the rest, apart. */
function separateSourceItems(split, merge) {
  const items = split.items.flatMap((item) => separateSourcePart(item, merge));
  const rest = {
    title: [...split.title].slice(0, MAX_ITEM_TITLE_LENGTH).join('').trim(),
    amountMinor: calculateRestMinor(withTypedTotal(split)),
    memberIds: split.participants.map(({ memberId }) => memberId),
  };
  if (includesBothMembers(rest.memberIds, merge)) items.push(getSourceItem(rest, merge));
  return items.filter(({ amountMinor }) => amountMinor > 0);
}

/** Returns `expense` without an equal division between both members, who would count once in it. */
function restateEqualDivisions(expense, merge) {
  if (expense.splitMode === 'items') {
    return { ...expense, items: separateSourceItems(toExpenseInput(expense), merge) };
  }
  const memberIds = expense.shares.map(({ memberId }) => memberId);
  if (expense.splitMode === 'equal' && includesBothMembers(memberIds, merge)) {
    const shares = expense.shares.map((share) => ({ ...share, weight: 1 }));
    return { ...expense, splitMode: 'shares', shares };
  }
  return expense;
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
  const { splitMode, shares, items } = restateEqualDivisions(expense, merge);
  const mergedExpense = {
    ...expense,
    payerMemberId: replaceMemberId(expense.payerMemberId, merge),
    payers: mergeRows(expense.payers, merge),
    splitMode,
    shares: mergeRows(shares, merge),
    items:
      items?.map((item) => ({
        ...item,
        memberIds: item.memberIds.map((memberId) => replaceMemberId(memberId, merge)),
      })) ?? null,
  };
  const hasTooManyItems = items?.length > MAX_ITEM_COUNT;
  const fitsSplitMode = !hasTooManyItems && !findSplitIssue(toExpenseInput(mergedExpense));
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
