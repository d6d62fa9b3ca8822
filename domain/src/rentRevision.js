import { addPeriods, getPeriod, listPeriods } from './dates.js';
import { isMonthlyLine, isVoided, replaceLines, voidByTerms } from './rentCharges.js';
import {
  addMonthlyRent,
  applyMoveInPart,
  generateCharges,
  hasMonthlyRent,
  removeMoveInPart,
  revisePeriods,
} from './rentGeneration.js';
import {
  calculateMonthlyRent,
  getAccountTerms,
  isAfterEnd,
  isSettledBefore,
  listMoveInLines,
  retainDueDates,
} from './rentSchedule.js';

// A `change` is `{ previousTerms, terms, previousRent, rent, today }` for one period, where the two
// rents are results of calculateMonthlyRent. Whatever the terms leave unchanged keeps its correction.

function areLinesEqual(firstRent, secondRent) {
  return JSON.stringify(firstRent?.lines) === JSON.stringify(secondRent?.lines);
}

function isMoveOutPart(rent) {
  return rent?.lines[0].type === 'move_out';
}

/** A due date never moves into the past, which would make the charge overdue without notice. */
function moveDueDate(charge, { previousRent, rent, today }) {
  const isMoved = rent && rent.dueDate !== previousRent?.dueDate && rent.dueDate >= today;
  return isMoved ? { ...charge, dueDate: rent.dueDate } : charge;
}

/** This month's charge keeps its amount and date once it is due, paid or has a receipt. */
function isRevisable({ period, dueDate, status }, today) {
  return dueDate > today && (status === 'pending' || period > getPeriod(today));
}

function isVoidedByChange(charge, { previousTerms, terms, today }) {
  if (isSettledBefore(terms, charge.period) && !isSettledBefore(previousTerms, charge.period)) {
    return charge.status === 'pending' && charge.paidMinor === 0;
  }
  const isEndChanged = terms.endDate !== previousTerms.endDate;
  return isEndChanged && charge.dueDate > today && isAfterEnd(terms, charge);
}

function reviseChargedPeriod(storedCharge, change) {
  const { previousRent, rent, today } = change;
  const followsTerms = previousRent !== null && isRevisable(storedCharge, today);
  const charge = followsTerms ? moveDueDate(storedCharge, change) : storedCharge;
  const isRepriced =
    !areLinesEqual(previousRent, rent) &&
    (followsTerms || isMoveOutPart(previousRent) || isMoveOutPart(rent));

  if (isVoidedByChange(charge, change) || (isRepriced && !rent)) return voidByTerms(charge);
  if (!isRepriced) return charge;
  const otherLines = charge.lines.filter((line) => !isMonthlyLine(line));
  return replaceLines(charge, [...otherLines, ...rent.lines]);
}

/** Includes the previous last month, whose due date a new rent day may have moved before that end. */
function wasCutOff(dueRent, { previousTerms, terms, previousRent }) {
  const { endDate } = previousTerms;
  if (previousRent === null || endDate === null) return false;
  const isExtended = terms.endDate === null || terms.endDate > endDate;
  return (
    isAfterEnd(previousTerms, dueRent) || (isExtended && dueRent.period === getPeriod(endDate))
  );
}

/** A due date in the past is charged only if the previous end date had cut it off. */
function reviseUnchargedPeriod(storedCharge, change) {
  const { terms, rent, today } = change;
  if (!rent) return storedCharge;

  const isReopened = storedCharge !== undefined && isVoided(storedCharge);
  const charge = isReopened ? moveDueDate(storedCharge, change) : storedCharge;
  const dueRent = isReopened ? { ...rent, dueDate: charge.dueDate } : rent;
  const isCharged =
    !isAfterEnd(terms, dueRent) && (dueRent.dueDate >= today || wasCutOff(dueRent, change));
  return isCharged ? addMonthlyRent(charge, dueRent) : charge;
}

/** A part that the previous terms did not give came from a merged tenancy, and stays owed. */
function isMoveInPartRemoved({ previousTerms, terms }, period) {
  return (
    listMoveInLines(previousTerms, period).length > 0 && listMoveInLines(terms, period).length === 0
  );
}

function reviseCharge(storedCharge, period, { previousTerms, terms, today }) {
  const previousRent = calculateMonthlyRent(previousTerms, period);
  const rent = calculateMonthlyRent(terms, period);
  const change = { previousTerms, terms, previousRent, rent, today };
  const charge = hasMonthlyRent(storedCharge)
    ? reviseChargedPeriod(storedCharge, change)
    : reviseUnchargedPeriod(storedCharge, change);
  if (charge && isMoveInPartRemoved(change, period)) return removeMoveInPart(charge);
  return applyMoveInPart(charge, terms, period);
}

/** Generation starts in the month in which the rent is first set, or after "paid up to". */
function getNextChargePeriod({ previousTerms, terms, today }) {
  const isRentFirstSet = terms.nextChargePeriod === null && terms.monthlyRentMinor !== null;
  const nextChargePeriod = isRentFirstSet ? getPeriod(today) : terms.nextChargePeriod;
  const { paidThroughPeriod } = terms;
  if (paidThroughPeriod === null || paidThroughPeriod === previousTerms.paidThroughPeriod) {
    return nextChargePeriod;
  }
  return [nextChargePeriod, addPeriods(paidThroughPeriod, 1)].sort()[0];
}

/** The periods with a charge, and those without one that generation has already passed. */
function listAffectedPeriods({ charges, previousTerms, terms, nextChargePeriod, today }) {
  const [firstPeriod] = [today, previousTerms.endDate, terms.moveInPart?.startDate]
    .filter(Boolean)
    .map(getPeriod)
    .sort();
  const passedPeriods = nextChargePeriod
    ? listPeriods(firstPeriod, addPeriods(nextChargePeriod, -1))
    : [];
  return [...new Set([...charges.map((charge) => charge.period), ...passedPeriods])];
}

/**
 * Returns `account` under a new `tenancy` or `space`, with the charges that follow from it.
 * generateCharges must have brought `account` up to `today`.
 */
export function reviseAccount(
  account,
  { tenancy = account.tenancy, space = account.space },
  today,
) {
  const previousTerms = getAccountTerms(account);
  const retainedDueDates = retainDueDates(previousTerms, getAccountTerms({ tenancy, space }));
  const terms = { ...getAccountTerms({ tenancy, space }), retainedDueDates };
  const change = { previousTerms, terms, today };

  const nextChargePeriod = getNextChargePeriod(change);
  const periods = listAffectedPeriods({ ...change, charges: account.charges, nextChargePeriod });
  const charges = revisePeriods(account.charges, periods, (charge, period) =>
    reviseCharge(charge, period, change),
  );
  const revisedTenancy = { ...tenancy, retainedDueDates, nextChargePeriod };
  return generateCharges({ ...account, space, tenancy: revisedTenancy, charges }, today);
}
