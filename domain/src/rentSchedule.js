import { addPeriods, calculateDueDate, getPeriod } from './dates.js';

/**
 * @typedef {object} RentTerms
 * @property {number | null} monthlyRentMinor Null while the rent is not set.
 * @property {number} rentDay The tenancy's own rent day, or else the property's.
 * @property {string} joinDate The date on which the member joined, in the property's time zone.
 * @property {string} startDate
 * @property {string | null} endDate
 * @property {string[]} [retainedDueDates] See retainDueDates.
 */

/** @returns {RentTerms} */
export function getRentTerms(tenancy, propertyRentDay) {
  const { monthlyRentMinor, joinDate, startDate, endDate, retainedDueDates } = tenancy;
  const rentDay = tenancy.rentDay ?? propertyRentDay;
  return { monthlyRentMinor, rentDay, joinDate, startDate, endDate, retainedDueDates };
}

function isWithinTenancy({ joinDate, startDate, endDate }, date) {
  return joinDate <= date && startDate <= date && (endDate === null || date <= endDate);
}

/**
 * Returns the charge that `terms` produce for `period`, or null. The server's set-based generation
 * states the same rule in SQL, and a property test compares the two.
 */
export function calculateCharge(terms, period) {
  const { monthlyRentMinor, rentDay, retainedDueDates = [] } = terms;
  const retainedDueDate = retainedDueDates.find((date) => getPeriod(date) === period);
  const dueDate = retainedDueDate ?? calculateDueDate(period, rentDay);
  if (!monthlyRentMinor || !isWithinTenancy(terms, dueDate)) return null;
  return { period, amountMinor: monthlyRentMinor, dueDate, status: 'pending' };
}

/**
 * Returns `terms` with their retainedDueDates. A new rent day can fall before the start of the
 * tenancy in its first period, or after the end in its last. Such a period stays charged, on the
 * due date that it had under `previousTerms`.
 */
export function retainDueDates(previousTerms, terms) {
  const boundaryDates = [terms.joinDate, terms.startDate, terms.endDate].filter(Boolean);
  const previousDueDates = boundaryDates
    .map((date) => calculateCharge(previousTerms, getPeriod(date))?.dueDate)
    .filter((dueDate) => dueDate && isWithinTenancy(terms, dueDate));
  const candidateDates = new Set([...(previousTerms.retainedDueDates ?? []), ...previousDueDates]);
  const retainedDueDates = [...candidateDates].filter(
    (dueDate) => !isWithinTenancy(terms, calculateDueDate(getPeriod(dueDate), terms.rentDay)),
  );
  return { ...terms, retainedDueDates };
}

/** Returns the charges that change when `previousTerms` become `terms`, in their new state. */
export function reviseCharges({ previousTerms, terms, charges, nextChargePeriod, today }) {
  const currentPeriod = getPeriod(today);
  return [currentPeriod, addPeriods(currentPeriod, 1)].flatMap((period) => {
    const storedCharge = charges.find((charge) => charge.period === period);
    const isAwaitingGeneration = nextChargePeriod === null || period >= nextChargePeriod;
    if (!storedCharge && isAwaitingGeneration) return [];

    const previousCharge = calculateCharge(previousTerms, period);
    const newCharge = calculateCharge(terms, period);
    return reviseCharge({ storedCharge, previousCharge, newCharge, today }) ?? [];
  });
}

function reviseCharge({ storedCharge, previousCharge, newCharge, today }) {
  if (!previousCharge) {
    const isUncharged = !storedCharge || storedCharge.status === 'voided';
    return isUncharged && newCharge && newCharge.dueDate >= today ? newCharge : null;
  }
  if (storedCharge?.status !== 'pending' || storedCharge.dueDate <= today) return null;
  if (!newCharge) return { ...storedCharge, status: 'voided' };

  // A value that the terms leave unchanged keeps its manual correction. A due date never moves
  // into the past, which would make the charge overdue without notice.
  const isAmountChanged = newCharge.amountMinor !== previousCharge.amountMinor;
  const isDueDateMoved = newCharge.dueDate !== previousCharge.dueDate && newCharge.dueDate >= today;
  if (!isAmountChanged && !isDueDateMoved) return null;
  return {
    ...storedCharge,
    amountMinor: isAmountChanged ? newCharge.amountMinor : storedCharge.amountMinor,
    dueDate: isDueDateMoved ? newCharge.dueDate : storedCharge.dueDate,
  };
}

/** Returns the next charge that generation will create, or null if it will create none. */
export function findUpcomingCharge({ terms, charges, nextChargePeriod, today }) {
  const lowerBounds = [
    nextChargePeriod ?? getPeriod(today),
    getPeriod(terms.joinDate),
    getPeriod(terms.startDate),
  ];
  const firstPeriod = lowerBounds.sort().at(-1);
  const chargedPeriods = new Set(charges.map((charge) => charge.period));

  // The due date of firstPeriod may precede the start, and each stored charge occupies one period.
  for (let offset = 0; offset <= charges.length + 1; offset += 1) {
    const charge = calculateCharge(terms, addPeriods(firstPeriod, offset));
    if (charge && !chargedPeriods.has(charge.period)) return charge;
  }
  return null;
}

/**
 * Predicts the effect of saving `terms`: the earliest charge that is created, changed or still to
 * fall due afterwards (null if there is none), and the periods whose charges are voided.
 */
export function previewTermsChange({ terms, ...history }) {
  const { previousTerms, charges, today } = history;
  const change = { ...history, terms: retainDueDates(previousTerms, terms) };
  const revisedCharges = reviseCharges(change);
  const revisedPeriods = revisedCharges.map((charge) => charge.period);
  const unchangedCharges = charges.filter((charge) => !revisedPeriods.includes(charge.period));

  const [nextCharge = null] = [
    ...revisedCharges,
    ...unchangedCharges.filter((charge) => charge.dueDate > today),
    findUpcomingCharge(change),
  ]
    .filter((charge) => charge?.status === 'pending')
    .sort((first, second) => first.period.localeCompare(second.period));

  const voidedPeriods = revisedCharges
    .filter((charge) => charge.status === 'voided')
    .map((charge) => charge.period);
  return { nextCharge, voidedPeriods };
}
