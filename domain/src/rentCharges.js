import { sumIntegers } from './allocation.js';

/** A rejectReason equal to one of these is shown translated; any other value is free text. */
export const REJECT_REASON_PRESETS = [
  'amount_unreadable',
  'amount_mismatch',
  'payment_not_received',
  'wrong_month',
];

export const MAX_REJECT_REASON_LENGTH = 300;
export const MAX_RECEIPTS_PER_CHARGE = 20;

const UNPAID_STATUSES = ['pending', 'submitted', 'rejected'];
const PAYABLE_STATUSES = ['pending', 'rejected'];

/** In the order in which a charge lists them. */
const LINE_TYPES = ['move_in', 'rent', 'maintenance_fee', 'move_out', 'extra', 'adjustment'];

/** Mirrors the SQL function is_charge_unpaid. */
export function isChargeUnpaid(charge) {
  return UNPAID_STATUSES.includes(charge.status);
}

/**
 * Sets `isOverdue` on a `charge` whose due date has passed since the server sent it. Mirrors the SQL
 * function is_charge_overdue.
 */
export function markOverdue(charge, today) {
  const isOverdue = PAYABLE_STATUSES.includes(charge.status) && today > charge.dueDate;
  return isOverdue ? { ...charge, isOverdue } : charge;
}

export function sumOutstanding(charges) {
  return sumIntegers(charges.map((charge) => charge.outstandingMinor));
}

/** Returns the `overdueMinor` and `overdueSinceDate` of a rent account with `charges`. */
export function summarizeOverdue(charges) {
  const overdueCharges = charges.filter((charge) => charge.isOverdue).sort(compareByDueDate);
  return {
    overdueMinor: sumOutstanding(overdueCharges),
    overdueSinceDate: overdueCharges[0]?.dueDate ?? null,
  };
}

export function isVoided(charge) {
  return charge.status === 'voided';
}

/** A charge that a change of terms voided can be charged again; this one cannot. */
export function isVoidedByHand(charge) {
  return isVoided(charge) && Boolean(charge.decidedByMemberId);
}

export function isReceiptAwaitingReview(receipt) {
  return receipt.decision === 'none' && !receipt.isReplaced;
}

export function isExtraLine(line) {
  return line.type === 'extra';
}

export function isMoveInLine(line) {
  return line.type === 'move_in';
}

/** The rent, the fee, the last part of a month that replaces them, and their adjustment. */
export function isMonthlyLine(line) {
  return !isExtraLine(line) && !isMoveInLine(line);
}

export function sumAmounts(records) {
  return sumIntegers(records.map((record) => record.amountMinor));
}

export function compareByDueDate(first, second) {
  return first.dueDate.localeCompare(second.dueDate) || first.period.localeCompare(second.period);
}

export function voidByTerms(charge) {
  if (isVoided(charge)) return charge;
  return { ...charge, status: 'voided', decidedByMemberId: null, decidedAt: null };
}

/** A charge whose `lines` total nothing is voided, and keeps none. */
export function replaceLines(charge, lines) {
  const amountMinor = sumAmounts(lines);
  if (amountMinor <= 0) return { ...voidByTerms(charge), lines: [], amountMinor: 0 };

  const getIndex = (line) => LINE_TYPES.indexOf(line.type);
  const sortedLines = [...lines].sort((first, second) => getIndex(first) - getIndex(second));
  return { ...charge, lines: sortedLines, amountMinor };
}

/** Returns `charge` with the one adjustment line that makes its total `amountMinor`. */
export function adjustTotal(charge, amountMinor) {
  const lines = charge.lines.filter((line) => line.type !== 'adjustment');
  const adjustment = { type: 'adjustment', amountMinor: amountMinor - sumAmounts(lines) };
  return replaceLines(charge, adjustment.amountMinor === 0 ? lines : [...lines, adjustment]);
}

/**
 * Adds `lines` to `charge`. If `charge` is undefined or voided, the result is a pending charge for
 * `period` that is due on `dueDate`.
 */
export function addLines(charge, { period, dueDate, lines }) {
  if (charge && !isVoided(charge)) return replaceLines(charge, [...charge.lines, ...lines]);

  const extraLines = charge?.lines.filter(isExtraLine) ?? [];
  const pendingCharge = { ...charge, period, dueDate, status: 'pending' };
  return replaceLines(pendingCharge, [...extraLines, ...lines]);
}

export function findCharge(charges, period) {
  return charges.find((charge) => charge.period === period);
}

/** Returns `charges`, in period order, with `charge` as the one of its period. */
export function putCharge(charges, charge) {
  return [
    ...charges.filter(({ period }) => period < charge.period),
    charge,
    ...charges.filter(({ period }) => period > charge.period),
  ];
}
