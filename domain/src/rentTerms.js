import { addPeriods, getPeriod } from './dates.js';
import {
  adjustTotal,
  compareByDueDate,
  findCharge,
  isChargeUnpaid,
  isVoided,
} from './rentCharges.js';
import { generateCharges } from './rentGeneration.js';
import { allocateRentPayments } from './rentPayments.js';
import { getMoveInOffer, getMoveOutOffer } from './rentProration.js';
import { reviseAccount } from './rentRevision.js';
import { DEFAULT_TERMS, findAccountUpcomingCharge } from './rentSchedule.js';

const MAX_PAST_PAID_THROUGH_MONTH_COUNT = 120;
const MAX_FUTURE_PAID_THROUGH_MONTH_COUNT = 24;

/** The fields of a tenancy that its form edits. */
export const TERM_FIELDS = [
  'room',
  'monthlyRentMinor',
  'maintenanceFeeMinor',
  'depositAgreedMinor',
  'startDate',
  'endDate',
  'rentDay',
  'paidThroughPeriod',
  'rentChange',
  'moveInPart',
  'moveOutPart',
];

function pickDefinedTerms(source) {
  const fields = TERM_FIELDS.filter((field) => source[field] !== undefined);
  return Object.fromEntries(fields.map((field) => [field, source[field]]));
}

/** Returns the request that saves `tenancy` unchanged. */
export function toTenancyRequest(tenancy) {
  return { ...pickDefinedTerms(tenancy), version: tenancy.version };
}

/** The account of a tenant who is added on `today`, before any terms are saved. */
export function buildEmptyAccount(space, today) {
  const dates = { joinDate: today, startDate: today, rentDay: null, nextChargePeriod: null };
  const tenancy = { ...DEFAULT_TERMS, ...dates };
  return { space, tenancy, charges: [], payments: [], refunds: [] };
}

/** Checks only what the request changes, so that stored terms can always be saved again. */
function findTermsIssue(storedTenancy, tenancy, today) {
  const period = getPeriod(today);
  const { paidThroughPeriod, rentChange } = tenancy;
  const isNewOpening = paidThroughPeriod && paidThroughPeriod !== storedTenancy.paidThroughPeriod;
  const isNewRentChange = rentChange && rentChange.period !== storedTenancy.rentChange?.period;

  if ((isNewOpening || isNewRentChange) && tenancy.monthlyRentMinor === null) {
    return { field: 'monthlyRentMinor', code: 'rent_required' };
  }
  if (isNewRentChange && rentChange.period <= period) {
    return { field: 'rentChange', code: 'rent_change_not_future' };
  }
  const isOpeningInRange =
    paidThroughPeriod >= addPeriods(period, -MAX_PAST_PAID_THROUGH_MONTH_COUNT) &&
    paidThroughPeriod <= addPeriods(period, MAX_FUTURE_PAID_THROUGH_MONTH_COUNT);
  if (isNewOpening && !isOpeningInRange) {
    return { field: 'paidThroughPeriod', code: 'paid_through_out_of_range' };
  }
  return null;
}

/**
 * Returns the part of a month to store: null if none is requested for the tenancy's `dateField`,
 * and undefined if one is requested that is not on offer.
 */
function resolvePart({ tenancy, storedPart, requestedPart, offer, dateField }) {
  if (requestedPart?.[dateField] !== tenancy[dateField]) return null;
  const part = storedPart?.[dateField] === tenancy[dateField] ? storedPart : offer;
  if (!part) return undefined;
  const { period, startDate, endDate } = part;
  return { period, startDate, endDate, amountMinor: requestedPart.amountMinor };
}

function resolveParts(account, tenancy, today) {
  const wholeMonthTenancy = { ...tenancy, moveInPart: null, moveOutPart: null };
  const wholeMonthAccount = reviseAccount(account, { tenancy: wholeMonthTenancy }, today);
  const moveInOffer = getMoveInOffer(wholeMonthAccount);
  const moveOutOffer = getMoveOutOffer(wholeMonthAccount);
  const resolve = (field, dateField, offer) =>
    resolvePart({
      tenancy,
      storedPart: account.tenancy[field],
      requestedPart: tenancy[field],
      offer,
      dateField,
    });
  return {
    offers: { moveInOffer, moveOutOffer },
    parts: {
      moveInPart: resolve('moveInPart', 'startDate', moveInOffer),
      moveOutPart: resolve('moveOutPart', 'endDate', moveOutOffer),
    },
  };
}

function findActiveCharge(charges, period) {
  const charge = findCharge(charges, period);
  return charge && !isVoided(charge) ? charge : undefined;
}

function correctAddedCharges(previousAccount, account, corrections = []) {
  const charges = account.charges.map((charge) => {
    const correction = findCharge(corrections, charge.period);
    const isAdded = !isVoided(charge) && !findActiveCharge(previousAccount.charges, charge.period);
    return correction && isAdded ? adjustTotal(charge, correction.amountMinor) : charge;
  });
  return { ...account, charges };
}

function describeChange(previousAccount, account, today) {
  const { charges, creditMinor } = allocateRentPayments(account);
  const withPrevious = (charge) => ({
    ...charge,
    previous: findActiveCharge(previousAccount.charges, charge.period),
  });
  const activeCharges = charges.filter((charge) => !isVoided(charge)).map(withPrevious);
  const voidedCharges = charges.filter(isVoided).map(withPrevious);
  const { endDate } = account.tenancy;

  const [nextStoredCharge] = account.charges
    .filter((charge) => charge.status === 'pending')
    .filter((charge) => charge.dueDate > today || !withPrevious(charge).previous)
    .sort(compareByDueDate);
  return {
    account,
    addedCharges: activeCharges.filter(({ previous }) => !previous),
    changedCharges: activeCharges.filter(
      ({ previous, amountMinor, dueDate }) =>
        previous && (previous.amountMinor !== amountMinor || previous.dueDate !== dueDate),
    ),
    voidedCharges: voidedCharges.filter(({ previous }) => previous),
    unpaidChargesAfterEnd: activeCharges.filter(
      (charge) => endDate !== null && charge.dueDate > endDate && isChargeUnpaid(charge),
    ),
    nextCharge: nextStoredCharge ?? findAccountUpcomingCharge(account, today),
    creditMinor,
  };
}

/** Periods that the job has missed are charged on the stored terms, before any change. */
function updateAccount(storedAccount, today) {
  const account = generateCharges(storedAccount, today);
  return { ...account, charges: allocateRentPayments(account).charges };
}

/**
 * Returns what saving the tenancy `request` does: the resulting `account`, and the charges that it
 * adds, changes and voids. The form shows this, and the server stores it unless it has an `issue`.
 */
export function planTermsChange(storedAccount, request, today) {
  const account = updateAccount(storedAccount, today);
  const requestedTenancy = { ...account.tenancy, ...pickDefinedTerms(request) };
  const termsIssue = findTermsIssue(account.tenancy, requestedTenancy, today);
  if (termsIssue) {
    const offers = { moveInOffer: null, moveOutOffer: null };
    return { ...describeChange(account, account, today), ...offers, issue: termsIssue };
  }

  const { offers, parts } = resolveParts(account, requestedTenancy, today);
  const { moveInPart = null, moveOutPart = null } = parts;
  const tenancy = { ...requestedTenancy, moveInPart, moveOutPart };
  const revisedAccount = correctAddedCharges(
    account,
    reviseAccount(account, { tenancy }, today),
    request.chargeCorrections,
  );
  const field = Object.keys(parts).find((partField) => parts[partField] === undefined);
  const issue = field ? { field, code: 'part_month_unavailable' } : null;
  return { ...describeChange(account, revisedAccount, today), ...offers, issue };
}

/** Like planTermsChange, for a change of the property's rent day. */
export function planRentDayChange(storedAccount, rentDay, today) {
  const account = updateAccount(storedAccount, today);
  const space = { ...account.space, rentDay };
  return describeChange(account, reviseAccount(account, { space }, today), today);
}
