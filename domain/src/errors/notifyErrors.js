export const NOTIFY_ERRORS = {
  notification_not_found: { status: 404, message: 'The account has no notification with this id' },
  bill_not_found: { status: 404, message: 'The space has no recurring bill with this id' },
  bill_version_conflict: {
    status: 409,
    message: 'version is outdated; details.bill is the current bill',
  },
  bill_payer_is_guest: {
    status: 400,
    message: 'payerMemberId of a variable bill must be a member with an account',
  },
  bill_limit_reached: { status: 409, message: 'The space already has MAX_BILL_COUNT bills' },
  bill_ends_too_early: {
    status: 400,
    message: 'endPeriod must not be before the first period of the bill',
  },
  bill_amount_not_requested: {
    status: 409,
    message: 'The bill is not awaiting an amount for this period',
  },
};
