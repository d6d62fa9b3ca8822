import { addCalendarDays, getPeriod } from './dates.js';
import { findCharge, isChargeUnpaid, isVoided, sumAmounts } from './rentCharges.js';
import { generateCharges } from './rentGeneration.js';
import { allocateRentPayments } from './rentPayments.js';
import { findAccountUpcomingCharge } from './rentSchedule.js';

/** Both sides are reminded this many days before a tenancy ends. */
export const LEASE_REMINDER_DAY_COUNTS = [90, 14];

/** Returns the first reminder date on or after `fromDate`, or null. */
export function findLeaseReminderDate(endDate, fromDate) {
  if (endDate === null) return null;
  const dates = LEASE_REMINDER_DAY_COUNTS.map((dayCount) => addCalendarDays(endDate, -dayCount));
  return dates.find((date) => date >= fromDate) ?? null;
}

/** Returns `account` with every charge up to its end date, or without one up to `today`. */
export function generateRemainingCharges(account, today) {
  return generateCharges(account, today, getPeriod(account.tenancy.endDate ?? today));
}

/** Lists what is not yet charged, by period. An amount leaves out what that period has stored. */
function listUpcomingCharges(account, today) {
  const finalAccount = generateRemainingCharges(account, today);
  const upcomingCharges = finalAccount.charges
    .filter((charge) => !isVoided(charge))
    .map(({ period, dueDate, amountMinor, lines }) => {
      const storedCharge = findCharge(account.charges, period);
      const storedMinor = storedCharge && !isVoided(storedCharge) ? storedCharge.amountMinor : 0;
      return { period, dueDate, amountMinor: amountMinor - storedMinor, lines };
    })
    .filter(({ amountMinor }) => amountMinor > 0);

  // Without an end date the next month's rent is not owed, but the costs that wait for it are.
  const lines = finalAccount.tenancy.waitingLines;
  const nextCharge = lines.length > 0 && findAccountUpcomingCharge(finalAccount, today);
  if (!nextCharge) return upcomingCharges;
  const { period, dueDate } = nextCharge;
  return [...upcomingCharges, { period, dueDate, amountMinor: sumAmounts(lines), lines }];
}

/** Without an end date, rent that is paid and not yet due is neither earned nor credit. */
export function calculatePrepaidRent(account, today) {
  if (account.tenancy.endDate !== null) return 0;
  return allocateRentPayments(account)
    .charges.filter(({ dueDate }) => dueDate > today)
    .reduce((total, { paidMinor }) => total + paidMinor, 0);
}

/** `refundMinor` is the one figure of moving out. It is negative when the tenant owes. */
export function calculateMoveOut(account, { heldMinor, today }) {
  const { charges, creditMinor, outstandingMinor } = allocateRentPayments(account);
  const upcomingCharges = listUpcomingCharges(account, today);
  const upcomingRentMinor = sumAmounts(upcomingCharges);
  const rentMinor = outstandingMinor + upcomingRentMinor - creditMinor;
  return {
    creditMinor,
    unpaidCharges: charges.filter(isChargeUnpaid),
    unpaidRentMinor: outstandingMinor,
    upcomingCharges,
    upcomingRentMinor,
    rentFromDepositMinor: Math.min(Math.max(rentMinor, 0), heldMinor),
    refundMinor: heldMinor - rentMinor,
  };
}
