/** Every API error code, with its HTTP status and its message for developers. */
export const ERROR_CATALOGUE = {
  // Any route
  validation_failed: { status: 400, message: 'The input is invalid; see details.issues.' },
  malformed_request: { status: 400, message: 'The request URL or body cannot be parsed.' },
  unauthenticated: { status: 401, message: 'The bearer token is missing, unknown or expired.' },
  forbidden: { status: 403, message: 'The member lacks the permission for this action.' },
  not_found: { status: 404, message: 'The route or resource does not exist.' },
  id_conflict: { status: 409, message: 'The id belongs to another resource.' },
  id_reused: { status: 409, message: 'id was sent before with other content; see details.stored.' },
  resource_deleted: { status: 409, message: 'The resource with this id has been deleted.' },
  currency_changed: { status: 409, message: 'currency differs from details.spaceCurrency.' },
  payload_too_large: { status: 413, message: 'The request body exceeds the size limit.' },
  update_required: { status: 426, message: 'X-App-Version is below details.minAppVersion.' },
  rate_limited: { status: 429, message: 'Rate limit exceeded; see details.retryAfterSeconds.' },
  internal_error: { status: 500, message: 'An unexpected error occurred.' },
  service_unavailable: { status: 503, message: 'The database is unreachable or busy.' },

  // Sign-in and profile
  invalid_verification_code: {
    status: 401,
    message: 'verificationCode is wrong, expired, used or out of attempts.',
  },
  // Not 401, which on a route with a session means that the session has ended.
  invalid_email_change_code: {
    status: 400,
    message: 'verificationCode is wrong, expired, used or out of attempts.',
  },
  email_unchanged: { status: 409, message: "email is already the account's address." },
  email_taken: { status: 409, message: 'email belongs to another account.' },
  mail_unavailable: { status: 503, message: 'The SMTP server did not accept the message.' },
  profile_required: { status: 403, message: 'This route needs a profile; call PUT /profile.' },
  profile_not_found: { status: 404, message: 'The account has no profile yet.' },

  // Spaces, members and invites
  space_not_found: { status: 404, message: 'spaceId does not name a space of the caller.' },
  property_only: { status: 403, message: 'A friend group does not have this feature.' },
  time_zone_unsupported: { status: 400, message: 'timeZone is unknown to the database.' },
  currency_locked: { status: 409, message: 'currency is fixed once the space holds an amount.' },
  space_has_members: { status: 409, message: 'The space has another member with an account.' },

  member_not_found: { status: 404, message: 'The member id does not name a current member.' },
  space_limit_reached: { status: 409, message: 'The account is in details.maxSpaceCount spaces.' },
  member_limit_reached: { status: 409, message: 'The space has details.maxMemberCount members.' },
  departure_blocked: { status: 409, message: 'The member cannot leave; see details.blockers.' },
  management_transfer_required: {
    status: 409,
    message: 'The only manager must transfer management before leaving.',
  },
  account_required: { status: 409, message: 'memberId names a member without an account.' },
  other_landlord_manages: {
    status: 409,
    message: 'A tenant cannot manage while another landlord does.',
  },
  member_has_account: { status: 409, message: 'name can be changed only without an account.' },
  role_not_assignable: {
    status: 409,
    message: 'role does not fit whether the member has an account.',
  },
  role_change_blocked: { status: 409, message: 'The tenancy cannot end; see details.blockers.' },
  merge_not_allowed: {
    status: 409,
    message:
      'Only a member without an account merges into one with an account, and a tenant into a tenant.',
  },
  merge_terms_required: {
    status: 409,
    message: 'keptTerms is required, because both members were charged for details.periods.',
  },

  invite_not_found: { status: 404, message: 'The invite is unknown, voided or used.' },
  invite_expired: { status: 410, message: 'inviteCode has expired.' },
  already_member: { status: 409, message: 'The caller is already a member of the space.' },
  invite_limit_reached: { status: 409, message: 'The space has too many open personal invites.' },
  invite_terms_not_allowed: {
    status: 409,
    message: 'guestMemberId names a tenant, whose terms stay.',
  },
  guest_not_found: {
    status: 404,
    message: 'guestMemberId does not name a current member without an account.',
  },
  guest_claim_conflict: {
    status: 409,
    message: 'The caller has an earlier member row in the space, so cannot claim a guest.',
  },

  account_deletion_blocked: {
    status: 409,
    message: 'The account cannot be deleted until every entry of details.blockers is cleared.',
  },

  // Expenses and settlements
  member_unknown: { status: 400, message: 'details.memberId is not a member of this space.' },
  member_departed: {
    status: 409,
    message: 'The change involves details.memberId, who has left the space.',
  },
  member_account_deleted: {
    status: 409,
    message: 'The change involves details.memberId, whose account was deleted.',
  },
  expense_not_found: { status: 404, message: 'No expense with this id exists in the space.' },
  expense_deleted: { status: 409, message: 'A deleted expense must be restored before an edit.' },
  expense_photo_limit_reached: { status: 409, message: 'The expense has details.maxCount photos.' },
  expense_version_conflict: {
    status: 409,
    message: 'version is outdated; details.expense holds the stored values.',
  },
  settlement_not_found: { status: 404, message: 'No settlement with this id exists in the space.' },
  settlement_date_in_future: { status: 400, message: 'settlementDate must not be after tomorrow.' },
  settlement_within_member: {
    status: 409,
    message: 'fromMemberId and toMemberId have been merged into one member.',
  },
  transfer_already_settled: { status: 409, message: 'transferId already has a settlement.' },
  transfer_outdated: {
    status: 409,
    message: 'transferId is not a transfer of a plan that settles the current balances.',
  },

  // Rent and receipts
  tenancy_not_found: { status: 404, message: 'The member has no tenancy in this space.' },
  tenancy_ended: { status: 409, message: 'The member of this tenancy has left the space.' },
  charge_not_found: { status: 404, message: 'No rent charge has this chargeId in this space.' },
  charge_exists: { status: 409, message: 'The member already has a charge for this period.' },
  charge_period_too_late: { status: 400, message: 'period must not be after the next period.' },
  charge_already_paid: { status: 409, message: 'The charge has status paid.' },
  charge_voided: { status: 409, message: 'The charge has status voided.' },
  charge_changed: { status: 409, message: 'amountMinor is not what is left of details.charge.' },
  charge_empty: { status: 409, message: 'The voided charge has no lines to restore.' },
  charge_paid_by_other_payments: {
    status: 409,
    message: 'No payment belongs to the charge alone; undo one of details.payments.',
  },
  tenancy_version_conflict: {
    status: 409,
    message: 'version is outdated; details.tenancy holds the stored terms.',
  },
  rent_required: {
    status: 400,
    message: 'paidThroughPeriod and rentChange need monthlyRentMinor.',
  },
  rent_change_not_future: { status: 400, message: 'rentChange.period must be a future period.' },
  paid_through_out_of_range: {
    status: 400,
    message: 'paidThroughPeriod must be from 120 periods ago to 24 periods ahead.',
  },
  part_month_unavailable: {
    status: 400,
    message: 'The dates give moveInPart or moveOutPart no part of a charged cycle.',
  },
  date_in_future: { status: 400, message: 'The date is after tomorrow in the space.' },
  rent_payment_not_found: { status: 404, message: 'The member has no payment with this id.' },
  rent_payment_undone: { status: 409, message: 'An undone payment cannot be corrected.' },
  rent_payment_refunded: { status: 409, message: 'A refund depends on the amount of the payment.' },
  refund_exceeds_credit: { status: 409, message: 'amountMinor exceeds details.creditMinor.' },
  rent_cost_not_found: { status: 404, message: 'The space has no cost with this costId.' },
  end_date_required: { status: 409, message: 'The tenancy has no endDate.' },
  move_out_changed: {
    status: 409,
    message: 'refundMinor is outdated, or nothing is left to settle.',
  },
  receipt_not_found: { status: 404, message: 'No receipt has this receiptId in this space.' },
  receipt_upload_denied: { status: 403, message: 'Only the charged tenant can upload a receipt.' },
  receipt_limit_reached: { status: 409, message: 'The charge has the maximum number of receipts.' },
  receipt_replaced: { status: 409, message: 'A newer receipt has replaced this receipt.' },
  receipt_already_decided: { status: 409, message: 'The receipt already has another decision.' },

  // Uploads
  multipart_invalid: { status: 400, message: 'The multipart body is malformed.' },
  file_required: { status: 400, message: 'The request has no file in the expected field.' },
  too_many_files: { status: 400, message: 'The request has more than details.maxCount files.' },
  file_too_large: { status: 413, message: 'A file is larger than details.maxFileBytes.' },
  daily_photo_limit_reached: {
    status: 409,
    message: 'The account uploaded details.maxCount photos within 24 hours.',
  },
  photo_invalid: { status: 415, message: 'A file is not a complete JPEG or PNG image.' },
  photo_too_many_pixels: {
    status: 413,
    message: 'An image has more than details.maxPixelCount pixels.',
  },
  photo_not_found: { status: 404, message: 'The photo does not exist.' },
  photo_storage_unavailable: { status: 503, message: 'UPLOAD_DIRECTORY is not accessible.' },

  // Deposits
  deposit_not_found: { status: 404, message: 'memberId is not a tenant of this property.' },
  deposit_closed: { status: 409, message: 'The deposit of a departed member cannot change.' },
  deposit_entry_not_found: { status: 404, message: 'The deposit entry does not exist.' },
  deposit_entry_is_payment: { status: 409, message: 'The entry is a rent payment; correct that.' },
  deposit_already_recorded: {
    status: 409,
    message: 'depositHeldMinor needs a deposit without entries.',
  },
  deposit_payment_exceeds_rent: {
    status: 409,
    message: 'A payment by deposit exceeds the rent left by details.excessMinor.',
  },
  deposit_exceeded: {
    status: 409,
    message: 'Deductions plus refunds would exceed the deposit paid by details.excessMinor.',
  },

  // Notifications
  notification_not_found: { status: 404, message: 'The account has no notification with this id.' },

  // Reminders
  reminder_already_sent: { status: 409, message: 'The caller has reminded debtorMemberId today.' },
  reminder_nothing_owed: { status: 409, message: 'debtorMemberId has no debt of this kind.' },
  reminder_account_required: { status: 409, message: 'debtorMemberId has no account to notify.' },

  // Archiving
  archive_friend_group_only: { status: 409, message: 'A property cannot be archived.' },
  archive_balance_open: { status: 409, message: "The caller's net in the space is not 0." },

  // Recurring bills
  bill_not_found: { status: 404, message: 'The space has no recurring bill with this id.' },
  bill_version_conflict: {
    status: 409,
    message: 'version is outdated; details.bill is the current bill.',
  },
  bill_payer_is_guest: {
    status: 400,
    message: 'payerMemberId of a variable bill must be a member with an account.',
  },
  bill_limit_reached: { status: 409, message: 'The space has details.limit bills.' },
  bill_ends_too_early: {
    status: 400,
    message: 'endPeriod must not be before the first period of the bill.',
  },
  bill_periods_waiting: {
    status: 409,
    message: 'skippedPeriods must name every one of details.periods.',
  },
  bill_amount_not_requested: {
    status: 409,
    message: 'The bill is not awaiting an amount for this period.',
  },

  // Chat
  chat_suspended: {
    status: 403,
    message: 'The operator has barred this account from sending chat messages.',
  },
  message_not_found: {
    status: 404,
    message: 'messageId names no message that the caller can see.',
  },

  // Announcements and maintenance
  announcement_not_found: {
    status: 404,
    message: 'The space has no announcement with this announcementId.',
  },
  maintenance_request_not_found: {
    status: 404,
    message: 'The space has no maintenance request with this requestId.',
  },
  maintenance_status_unchanged: {
    status: 409,
    message: 'The maintenance request already has this status, and note is empty.',
  },

  // Imports
  import_busy: { status: 429, message: 'The import queue is full; see details.retryAfterSeconds.' },
  import_not_utf8: { status: 400, message: 'file is not UTF-8 text.' },
  import_format_invalid: {
    status: 400,
    message: 'file needs a header and rows of date, description, category, cost, currency, people.',
  },
  import_quotes_invalid: { status: 400, message: 'A quote on details.lineNumber is malformed.' },
  import_date_ambiguous: {
    status: 400,
    message: 'The file does not determine the field order of details.value on details.lineNumber.',
  },
  import_amount_ambiguous: {
    status: 400,
    message: 'The file does not determine the decimal mark of details.value on details.lineNumber.',
  },
  import_too_many_rows: { status: 413, message: 'file has more than details.maxRowCount rows.' },
  import_too_many_people: {
    status: 413,
    message: 'file has more than details.maxPersonCount person columns.',
  },
  import_person_unknown: {
    status: 400,
    message: 'memberMapping has the key details.name, which is not a person of the file.',
  },
  import_choice_required: {
    status: 409,
    message: 'file changes or lacks imported rows. Send replacedImportId or keepsEarlierImports.',
  },
  import_not_found: { status: 404, message: 'The space has no import with this id.' },
  import_not_undoable: {
    status: 409,
    message: 'An import of version 1.0.0 cannot be undone or replaced.',
  },
  import_member_repeated: { status: 400, message: 'memberMapping repeats a member id.' },
};
