import { REJECT_REASON_PRESETS } from '@hanjip/domain/rentCharges';

/** A preset is translated for its reader; free text stays as the manager wrote it. */
export function getRejectReasonText(rejectReason, t) {
  if (!REJECT_REASON_PRESETS.includes(rejectReason)) return rejectReason;
  return t(`receipts.rejectReasons.${rejectReason}`);
}
