import { addPeriods, getPeriod, listPeriods } from './dates.js';
import {
  addLines,
  compareByDueDate,
  findCharge,
  isExtraLine,
  isMonthlyLine,
  isMoveInLine,
  isVoided,
  isVoidedByHand,
  putCharge,
  replaceLines,
} from './rentCharges.js';
import {
  calculateRentUntilEnd,
  findAccountUpcomingCharge,
  getAccountTerms,
  getLastChargePeriod,
  listMoveInLines,
} from './rentSchedule.js';

// An `account` is `{ space, tenancy, charges, payments, refunds }`. These functions return a changed
// copy, whose payments allocateRentPayments has yet to apply.

export function hasMonthlyRent(charge) {
  if (!charge || isVoided(charge)) return false;
  return charge.lines.some((line) => isMonthlyLine(line) && line.type !== 'adjustment');
}

export function addMonthlyRent(charge, monthlyRent) {
  return { ...addLines(charge, monthlyRent), dueDate: monthlyRent.dueDate };
}

function listLinesWithoutMoveIn(charge) {
  return charge.lines.filter((line) => !isMoveInLine(line));
}

export function removeMoveInPart(charge) {
  return replaceLines(charge, listLinesWithoutMoveIn(charge));
}

/** Returns `charge`, which may be undefined, with the first part of a month that `terms` give it. */
export function applyMoveInPart(charge, terms, period) {
  const lines = listMoveInLines(terms, period);
  if (lines.length === 0) return charge;
  const chargeWithoutPart = charge && { ...charge, lines: listLinesWithoutMoveIn(charge) };
  return addLines(chargeWithoutPart, { period, dueDate: terms.startDate, lines });
}

/** Returns `charges` after `reviseCharge(charge, period)` for each period not voided by hand. */
export function revisePeriods(charges, periods, reviseCharge) {
  return periods.reduce((revisedCharges, period) => {
    const storedCharge = findCharge(revisedCharges, period);
    if (storedCharge && isVoidedByHand(storedCharge)) return revisedCharges;
    const charge = reviseCharge(storedCharge, period);
    return charge ? putCharge(revisedCharges, charge) : revisedCharges;
  }, charges);
}

function generateCharge(storedCharge, terms, period) {
  const monthlyRent = calculateRentUntilEnd(terms, period);
  const isRentMissing = monthlyRent && !hasMonthlyRent(storedCharge);
  const charge = isRentMissing ? addMonthlyRent(storedCharge, monthlyRent) : storedCharge;
  return applyMoveInPart(charge, terms, period);
}

/** It is never a later month, whose rent a returning tenant could then not be charged. */
function findFreePeriod({ tenancy, charges }, today) {
  const takenPeriods = [
    ...tenancy.unavailablePeriods,
    ...charges.filter(isVoidedByHand).map((charge) => charge.period),
  ];
  let period = getPeriod(today);
  while (takenPeriods.includes(period)) period = addPeriods(period, -1);
  return period;
}

/** Returns the period whose charge takes `line`, or null if it waits for one that is coming. */
function findLinePeriod(account, line, today) {
  const activeCharges = account.charges
    .filter((charge) => !isVoided(charge))
    .sort(compareByDueDate);
  const nextCharge = activeCharges.find((charge) => charge.dueDate > line.date);
  if (nextCharge) return nextCharge.period;
  if (findAccountUpcomingCharge(account, today)) return null;
  return activeCharges.at(-1)?.period ?? findFreePeriod(account, today);
}

function hasDisplacedLines(charge) {
  return isVoided(charge) && !isVoidedByHand(charge) && charge.lines.some(isExtraLine);
}

/** Puts each waiting line, and each extra of a charge that the terms voided, on its charge. */
function attachExtraLines(account, today) {
  const displacedLines = account.charges
    .filter(hasDisplacedLines)
    .flatMap((charge) => charge.lines.filter(isExtraLine));
  const removeExtraLines = (charge) =>
    replaceLines(
      charge,
      charge.lines.filter((line) => !isExtraLine(line)),
    );
  let charges = account.charges.map((charge) =>
    hasDisplacedLines(charge) ? removeExtraLines(charge) : charge,
  );

  const waitingLines = [];
  for (const line of [...displacedLines, ...account.tenancy.waitingLines]) {
    const period = findLinePeriod({ ...account, charges }, line, today);
    if (period === null) {
      waitingLines.push(line);
    } else {
      const addition = { period, dueDate: today, lines: [line] };
      charges = putCharge(charges, addLines(findCharge(charges, period), addition));
    }
  }
  return { ...account, charges, tenancy: { ...account.tenancy, waitingLines } };
}

/** From its month on, a planned change is the tenancy's rent and fee. */
function applyDueRentChange(tenancy, today) {
  if (!tenancy.rentChange || tenancy.rentChange.period > getPeriod(today)) return tenancy;
  const { period, ...rates } = tenancy.rentChange;
  return { ...tenancy, ...rates, rentChange: null };
}

/** Charges each unprocessed period that is due to be on `today`, or else up to `untilPeriod`. */
export function generateCharges(account, today, untilPeriod = getPeriod(today)) {
  const terms = getAccountTerms(account);
  const { nextChargePeriod } = account.tenancy;
  const lastPeriod = [getLastChargePeriod(terms, account.space, today), untilPeriod].sort().at(-1);
  const periods = nextChargePeriod === null ? [] : listPeriods(nextChargePeriod, lastPeriod);

  const charges = revisePeriods(account.charges, periods, (charge, period) =>
    generateCharge(charge, terms, period),
  );
  const tenancy = {
    ...applyDueRentChange(account.tenancy, today),
    nextChargePeriod: periods.length > 0 ? addPeriods(lastPeriod, 1) : nextChargePeriod,
  };
  return attachExtraLines({ ...account, tenancy, charges }, today);
}

/** Bills the extra `line` on the first charge that falls due after its date. */
export function addExtraLine(account, line) {
  const waitingLines = [...account.tenancy.waitingLines, line];
  return attachExtraLines({ ...account, tenancy: { ...account.tenancy, waitingLines } }, line.date);
}

export function removeCostLines(account, costId) {
  const keepOthers = (lines) => lines.filter((line) => line.costId !== costId);
  return {
    ...account,
    charges: account.charges.map((charge) => replaceLines(charge, keepOthers(charge.lines))),
    tenancy: { ...account.tenancy, waitingLines: keepOthers(account.tenancy.waitingLines) },
  };
}
