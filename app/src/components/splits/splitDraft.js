import { addCalendarDays, addPeriods, calculateDueDate, getPeriod } from '@hanjip/domain/dates';
import { countDaysAtHome } from '@hanjip/domain/residence';
import { getSplitMode } from '@hanjip/domain/splits';
import { randomUUID } from 'expo-crypto';

import { toAmountInput } from '../../utils/amountInput';
import { getDeviceDate } from '../../utils/deviceDate';

// A draft is a split as the form holds it:
// - `rows`: `{ memberId, isIncluded, texts }`. `texts` has what the user typed, by split mode; a row
//   without a text takes its automatic value.
// - `period`: `{ periodStartDate, periodEndDate }`, or null for a recurring bill.
// - `items`: `{ key, title, amountText, memberIds }`.

/** Converts a participant's value to the text of its input, by participant field. */
export const VALUE_FORMATTERS = {
  basisPoints: (basisPoints) => String(basisPoints / 100),
  shareMinor: toAmountInput,
  weight: String,
};

/** Returns the period of one month that starts on `periodStartDate`. */
export function createMonthPeriod(periodStartDate) {
  const nextMonth = addPeriods(getPeriod(periodStartDate), 1);
  const nextStartDate = calculateDueDate(nextMonth, Number(periodStartDate.slice(-2)));
  return { periodStartDate, periodEndDate: addCalendarDays(nextStartDate, -1) };
}

/** Returns the period of `split`, or else last month. */
function getInitialPeriod(split) {
  const { periodStartDate, periodEndDate } = split ?? {};
  if (periodStartDate) return { periodStartDate, periodEndDate };
  return createMonthPeriod(`${addPeriods(getPeriod(getDeviceDate()), -1)}-01`);
}

export function createItemDraft({ title = '', amountMinor, memberIds = [] } = {}, currency) {
  return { key: randomUUID(), title, amountText: toAmountInput(amountMinor, currency), memberIds };
}

/** A tenant who lives elsewhere today is not included by default, but shares their days at home. */
export function getAutomaticWeight({ splitMode, period }, { isIncluded }, member) {
  if (!getSplitMode(splitMode).hasPeriod) return isIncluded ? 1 : 0;
  const livesElsewhere = member.hasMovedOut || member.isAwaitingMoveIn;
  return isIncluded || livesElsewhere ? countDaysAtHome(member, period) : 0;
}

function createStoredRow(draft, { member, participant, currency }) {
  const row = { memberId: member.id, isIncluded: Boolean(participant), texts: {} };
  const { participantField, hasPeriod } = getSplitMode(draft.splitMode);
  let value = participant?.[participantField] ?? null;
  if (hasPeriod) {
    if (!draft.period) return row;
    if (!participant) value = 0;
    // Days that equal the automatic ones keep following the period.
    if (value === getAutomaticWeight(draft, row, member)) return row;
  }
  if (value === null) return row;
  const text = VALUE_FORMATTERS[participantField](value, currency);
  return { ...row, texts: { [draft.splitMode]: text } };
}

export function isHousemate(member) {
  return member.role !== 'landlord' && !member.leftAt;
}

/** Those who have yet to move in are included in a bill, or if nobody lives here yet. */
function listDefaultMembers(members, { isRecurring = false } = {}) {
  const housemates = members.filter((member) => isHousemate(member) && !member.hasMovedOut);
  const residents = housemates.filter(({ isAwaitingMoveIn }) => !isAwaitingMoveIn);
  return isRecurring || residents.length === 0 ? housemates : residents;
}

/**
 * Returns the draft of `split`, or without one, of an equal split among the current housemates.
 *
 * @param currency The currency of the amounts in `split`.
 * @param isRecurring The split is a bill's, whose days are counted for each occurrence.
 */
export function createSplitDraft(split, { members, currency, isRecurring = false }) {
  const draft = {
    splitMode: split?.splitMode ?? 'equal',
    period: isRecurring ? null : getInitialPeriod(split),
    items: (split?.items ?? []).map((item) => createItemDraft(item, currency)),
  };
  const participants =
    split?.participants ??
    listDefaultMembers(members, { isRecurring }).map(({ id }) => ({ memberId: id }));
  const participantsById = new Map(participants.map((entry) => [entry.memberId, entry]));
  const itemMemberIds = draft.items.flatMap(({ memberIds }) => memberIds);
  const rows = members
    .filter(({ id, leftAt }) => !leftAt || participantsById.has(id) || itemMemberIds.includes(id))
    .map((member) =>
      createStoredRow(draft, { member, participant: participantsById.get(member.id), currency }),
    );
  return { ...draft, rows };
}

/**
 * Returns the draft to edit, with a row for each member in member order. While `values.split` is
 * null the user has not touched it, so it follows the suggestion, the default split and the members.
 * After that, a member who joins gets an excluded row.
 */
export function resolveSplitDraft(values, { members, currency, defaultSplit }) {
  const usableDefaultSplit = defaultSplit?.isOutdated ? undefined : defaultSplit;
  const draft =
    values.split ??
    createSplitDraft(values.suggestedSplit ?? usableDefaultSplit, { members, currency });
  const rowsById = new Map(draft.rows.map((row) => [row.memberId, row]));
  const getRow = ({ id }) => rowsById.get(id) ?? { memberId: id, isIncluded: false, texts: {} };
  const rows = values.isForEveryone
    ? members.filter(isHousemate).map((member) => ({ ...getRow(member), isIncluded: true }))
    : members.filter((member) => !member.leftAt || rowsById.has(member.id)).map(getRow);
  return { ...draft, rows };
}

function updateRows(draft, memberIds, getChanges) {
  const rows = draft.rows.map((row) =>
    memberIds.includes(row.memberId) ? { ...row, ...getChanges(row) } : row,
  );
  return { ...draft, rows };
}

export function setRowsIncluded(draft, memberIds, isIncluded) {
  return updateRows(draft, memberIds, () => ({ isIncluded }));
}

export function setRowText(draft, memberId, text) {
  return updateRows(draft, [memberId], ({ texts }) => ({
    texts: { ...texts, [draft.splitMode]: text },
  }));
}

/** Whether `expense` was shared by everyone at the time, and a housemate has arrived since. */
export function isSupersededByNewcomer({ shares, createdAt, expenseDate }, members) {
  const excludedMembers = listDefaultMembers(members).filter(
    ({ id }) => !shares.some(({ memberId }) => memberId === id),
  );
  const isNewcomer = ({ joinedAt, moveInDate }) =>
    joinedAt > createdAt || (moveInDate !== null && moveInDate > expenseDate);
  return excludedMembers.length > 0 && excludedMembers.every(isNewcomer);
}

/**
 * Returns the part of an earlier expense's split that fits another amount and period, among those
 * who still live here, or null if none of them does.
 */
export function toReusableSplit({ splitMode, participants }, members) {
  const { hasAmounts, hasPeriod } = getSplitMode(splitMode);
  const residents = participants.filter(({ memberId }) =>
    members.some(({ id, leftAt, hasMovedOut }) => id === memberId && !leftAt && !hasMovedOut),
  );
  if (residents.length === 0) return null;
  return {
    splitMode: hasAmounts ? 'equal' : splitMode,
    participants:
      hasAmounts || hasPeriod ? residents.map(({ memberId }) => ({ memberId })) : residents,
  };
}
