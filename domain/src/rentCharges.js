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

/** Mirrors the SQL function is_charge_unpaid. */
export function isChargeUnpaid(charge) {
  return UNPAID_STATUSES.includes(charge.status);
}
