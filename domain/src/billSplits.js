import { sumIntegers } from './allocation.js';
import { addCalendarDays, addPeriods, calculateDueDate, getPeriod } from './dates.js';
import { countDaysAtHome } from './residence.js';
import { findSplitIssue, getSplitMode, normalizeSplit, SPLIT_MODES } from './splits.js';

// An occurrence is one period of a bill. `members` are the space's members in member order, departed
// ones included, each with `role`, `leftAt`, `moveInDate` and `moveOutDate`.

/** Items describe one receipt, so a bill has every mode but that one. */
export const BILL_SPLIT_MODES = SPLIT_MODES.filter((mode) => !getSplitMode(mode).hasItems);

export function canSplitVariableAmount(splitMode) {
  return !getSplitMode(splitMode).hasAmounts;
}

export function canSplitAmongEveryone(splitMode) {
  return !getSplitMode(splitMode).getRequiredTotal;
}

export function listBillSplitModes({ amountMinor, isForEveryone }) {
  return BILL_SPLIT_MODES.filter(
    (splitMode) =>
      (amountMinor !== null || canSplitVariableAmount(splitMode)) &&
      (!isForEveryone || canSplitAmongEveryone(splitMode)),
  );
}

/**
 * Returns the occurrence that is due on `dueDate`, with the days that it covers. They start on
 * `previousDueDate`, or on the due day if the period before had no occurrence.
 */
export function buildOccurrence({ dueDay }, { dueDate, previousDueDate }) {
  const period = getPeriod(dueDate);
  const previousPeriod = addPeriods(period, -1);
  const isConsecutive = previousDueDate && getPeriod(previousDueDate) === previousPeriod;
  return {
    period,
    dueDate,
    periodStartDate: isConsecutive ? previousDueDate : calculateDueDate(previousPeriod, dueDay),
    periodEndDate: addCalendarDays(dueDate, -1),
  };
}

/** Returns null for a bill that has ended. */
export function getNextOccurrence(bill) {
  const { nextDueDate: dueDate, lastDueDate: previousDueDate } = bill;
  return dueDate && buildOccurrence(bill, { dueDate, previousDueDate });
}

/** Returns the participants to store. Days are counted for each occurrence, so they have no weight. */
export function normalizeBillParticipants(bill) {
  if (!getSplitMode(bill.splitMode).hasPeriod) return normalizeSplit(bill).participants;
  return bill.participants.map(({ memberId }) => ({ memberId }));
}

/** Returns the participants that `bill` names, or for a bill for everyone, those that it implies. */
export function listBillParticipants({ isForEveryone, splitMode, participants }, members) {
  if (!isForEveryone) return participants;
  const { participantField, hasPeriod } = getSplitMode(splitMode);
  const defaultValues = participantField && !hasPeriod ? { weight: 1 } : {};
  return members
    .filter(({ role, leftAt }) => role !== 'landlord' && !leftAt)
    .map(
      ({ id }) =>
        participants.find(({ memberId }) => memberId === id) ?? { memberId: id, ...defaultValues },
    );
}

/** Returns the weight of `member` in an occurrence. 0 leaves the member out. */
function calculateWeight({ splitMode }, { member, participant, occurrence }) {
  const { hasPeriod, getRequiredTotal } = getSplitMode(splitMode);
  const { dueDate } = occurrence;
  if (member.leftAt) return 0;
  if (hasPeriod) return countDaysAtHome(member, occurrence);
  if (member.moveOutDate && member.moveOutDate < dueDate) return 0;
  // Nobody could take over a fixed part, so it is owed before the move-in date too.
  if (member.moveInDate && member.moveInDate > dueDate && !getRequiredTotal) return 0;
  return participant.weight ?? 1;
}

/** Returns the split of one occurrence, among those who share it. It can have an issue. */
export function buildBillSplit(bill, members, occurrence) {
  const { payerMemberId, splitMode } = bill;
  const membersById = new Map(members.map((member) => [member.id, member]));
  const participants = listBillParticipants(bill, members).map((participant) => {
    const member = membersById.get(participant.memberId);
    return { ...participant, weight: calculateWeight(bill, { member, participant, occurrence }) };
  });
  const split = {
    ...occurrence,
    splitMode,
    participants: participants.filter(({ weight }) => weight > 0),
  };
  return { payerMemberId, ...normalizeSplit(split, [...membersById.keys()]) };
}

/** Like buildBillSplit, but returns null if the remaining participants cannot carry the bill. */
export function findBillSplit(bill, members, occurrence) {
  const split = buildBillSplit(bill, members, occurrence);
  return findSplitIssue({ ...split, amountMinor: bill.amountMinor }) ? null : split;
}

/** Returns the occurrences still to fall due as one, which covers their days up to `lastDate`. */
function mergeUpcomingOccurrences(bill, lastDate) {
  const nextOccurrence = getNextOccurrence(bill);
  if (!nextOccurrence) return null;
  const finalDueDate = bill.endPeriod && calculateDueDate(bill.endPeriod, bill.dueDay);
  const endsEarlier = finalDueDate && finalDueDate <= lastDate;
  const periodEndDate = endsEarlier ? addCalendarDays(finalDueDate, -1) : lastDate;
  return { ...nextOccurrence, periodEndDate };
}

/**
 * Returns what `bill` has still to bill `member`, who must have a `moveOutDate`, as
 * `{ waitingPeriods, nextDueDate, dayCount }`, or null if there is nothing.
 */
export function describeUnbilledShare(bill, member) {
  const participant = listBillParticipants(bill, [member]).find(
    ({ memberId }) => memberId === member.id,
  );
  if (!participant) return null;

  const getWeight = (occurrence) => calculateWeight(bill, { member, participant, occurrence });
  const upcoming = mergeUpcomingOccurrences(bill, member.moveOutDate);
  const unbilled = [...bill.waitingPeriods, upcoming].filter(
    (occurrence) => occurrence && getWeight(occurrence) > 0,
  );
  if (unbilled.length === 0) return null;
  return {
    waitingPeriods: unbilled.filter((entry) => entry !== upcoming).map(({ period }) => period),
    nextDueDate: unbilled.includes(upcoming) ? upcoming.dueDate : null,
    dayCount: getSplitMode(bill.splitMode).hasPeriod ? sumIntegers(unbilled.map(getWeight)) : null,
  };
}
