import { allocateByWeight } from './allocation.js';
import { createIssue, SPLIT_MODE_TABLE } from './splitModes.js';

// A split has `amountMinor`, `payerMemberId`, `splitMode` and `participants`, and where they apply
// `periodStartDate`, `periodEndDate`, `items` and `original`.

export const SPLIT_MODES = Object.keys(SPLIT_MODE_TABLE);

export function getSplitMode(splitMode) {
  return SPLIT_MODE_TABLE[splitMode];
}

function hasOriginalAmounts(split) {
  return Boolean(split.original) && getSplitMode(split.splitMode).hasAmounts;
}

/** Returns `split` with the total that its own amounts refer to. */
export function withTypedTotal(split) {
  return hasOriginalAmounts(split) ? { ...split, amountMinor: split.original.amountMinor } : split;
}

/** Returns the first rule that `split` fails, as `{ field, code, message, values }`, or null. */
export function findSplitIssue(split) {
  const memberIds = split.participants.map(({ memberId }) => memberId);
  if (memberIds.length === 0) {
    return createIssue('participants', 'participants_required', 'participants must not be empty');
  }
  if (new Set(memberIds).size < memberIds.length) {
    const message = 'participants must not repeat a memberId';
    return createIssue('participants', 'participants_duplicated', message);
  }
  return getSplitMode(split.splitMode).findIssue(withTypedTotal(split));
}

function listMemberIds({ participants, items }) {
  const itemMemberIds = (items ?? []).flatMap(({ memberIds }) => memberIds);
  return [...new Set([...participants.map(({ memberId }) => memberId), ...itemMemberIds])];
}

/** Returns a comparator of member ids. An id that is not in `orderedMemberIds` sorts last. */
function createMemberComparator(orderedMemberIds) {
  const indexesById = new Map(orderedMemberIds.map((memberId, index) => [memberId, index]));
  const getIndex = (memberId) => indexesById.get(memberId) ?? indexesById.size;
  return (first, second) => getIndex(first) - getIndex(second);
}

/**
 * Returns the fields that say how `split` is divided, in one canonical form: members in the order of
 * `orderedMemberIds`, no participant with a weight of 0, and no value that the mode does not use.
 */
export function normalizeSplit(split, orderedMemberIds = listMemberIds(split)) {
  const { participantField, hasPeriod, hasItems } = getSplitMode(split.splitMode);
  const compareMembers = createMemberComparator(orderedMemberIds);
  const participants = split.participants
    .map(({ memberId, ...values }) =>
      participantField ? { memberId, [participantField]: values[participantField] } : { memberId },
    )
    .filter(({ weight }) => weight !== 0)
    .sort((first, second) => compareMembers(first.memberId, second.memberId));
  const normalizeItem = ({ title, amountMinor, memberIds }) => ({
    title,
    amountMinor,
    memberIds: [...memberIds].sort(compareMembers),
  });
  return {
    splitMode: split.splitMode,
    participants,
    periodStartDate: hasPeriod ? split.periodStartDate : null,
    periodEndDate: hasPeriod ? split.periodEndDate : null,
    items: hasItems ? split.items.map(normalizeItem) : null,
  };
}

/**
 * Returns `[{ memberId, shareMinor }]` in member order for a split without an issue. The shares are
 * never negative and sum to `amountMinor`. Amounts in the original currency are divided first, as
 * `originalShareMinor`, and are then the weights of `amountMinor`.
 *
 * @param orderedMemberIds Member ids in member order; by default, the order in which `split` has them.
 */
export function calculateShares(split, orderedMemberIds = listMemberIds(split)) {
  const compareMembers = createMemberComparator(orderedMemberIds);
  const shares = getSplitMode(split.splitMode)
    .allocate({ ...withTypedTotal(split), ...normalizeSplit(split, orderedMemberIds) })
    .sort((first, second) => compareMembers(first.memberId, second.memberId));
  if (!hasOriginalAmounts(split)) return shares;

  const originalShares = shares.map(({ shareMinor }) => shareMinor);
  return allocateByWeight(split.amountMinor, originalShares).map((shareMinor, index) => ({
    memberId: shares[index].memberId,
    shareMinor,
    originalShareMinor: originalShares[index],
  }));
}

/** Returns the values that explain the share of `memberId` in a normalized split. */
export function explainShare(split, memberId) {
  const participant = split.participants.find((entry) => entry.memberId === memberId);
  const mode = getSplitMode(split.splitMode);
  return mode.explainShare(withTypedTotal(split), participant ?? { memberId });
}

/** Returns the participants of `edit`, with the weight in `storedSplit` for each that omits its own. */
export function completeWeights(storedSplit, edit) {
  // Days are not a number of shares, so a weight is kept only within its mode.
  const hasSameMode = edit.splitMode === storedSplit.splitMode;
  const storedWeights = new Map(
    hasSameMode ? storedSplit.participants.map(({ memberId, weight }) => [memberId, weight]) : [],
  );
  return edit.participants.map((participant) => ({
    ...participant,
    weight: participant.weight ?? storedWeights.get(participant.memberId),
  }));
}
