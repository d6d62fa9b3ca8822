export const CORE_ERRORS = {
  validation_failed: { status: 400, message: 'The input is invalid; see details.issues.' },
  malformed_request: { status: 400, message: 'The request URL or body cannot be parsed.' },
  unauthenticated: { status: 401, message: 'The bearer token is missing, unknown or expired.' },
  forbidden: { status: 403, message: 'The member lacks the permission for this action.' },
  not_found: { status: 404, message: 'The route or resource does not exist.' },
  id_conflict: { status: 409, message: 'The id belongs to another resource.' },
  payload_too_large: { status: 413, message: 'The request body exceeds the size limit.' },
  rate_limited: { status: 429, message: 'Rate limit exceeded; see details.retryAfterSeconds.' },
  internal_error: { status: 500, message: 'An unexpected error occurred.' },
  service_unavailable: { status: 503, message: 'The database is unreachable.' },

  invalid_verification_code: {
    status: 401,
    message: 'verificationCode is wrong, expired, used or out of attempts.',
  },
  mail_unavailable: { status: 503, message: 'The SMTP server did not accept the message.' },
  profile_required: { status: 403, message: 'This route needs a profile; call PUT /profile.' },
  profile_not_found: { status: 404, message: 'The account has no profile yet.' },

  space_not_found: { status: 404, message: 'spaceId does not name a space of the caller.' },
  property_only: { status: 403, message: 'A friend group does not have this feature.' },
  time_zone_unsupported: { status: 400, message: 'timeZone is unknown to the database.' },
  currency_locked: { status: 409, message: 'currency is fixed once the space holds an amount.' },
  space_has_members: { status: 409, message: 'The space has another member with an account.' },

  member_not_found: { status: 404, message: 'The member id does not name a current member.' },
  member_limit_reached: { status: 409, message: 'The space has details.maxMemberCount members.' },
  departure_blocked: { status: 409, message: 'The member cannot leave; see details.blockers.' },
  management_transfer_required: {
    status: 409,
    message: 'The manager must transfer management before leaving.',
  },
  account_required: { status: 409, message: 'memberId names a member without an account.' },

  invite_not_found: { status: 404, message: 'The invite is unknown, voided or used.' },
  invite_expired: { status: 410, message: 'inviteCode has expired.' },
  already_member: { status: 409, message: 'The caller is already a member of the space.' },
  invite_limit_reached: { status: 409, message: 'The space has too many open personal invites.' },
  guest_not_found: { status: 404, message: 'guestMemberId does not name a current guest.' },
  guest_claim_conflict: {
    status: 409,
    message: 'The caller has an earlier member row in the space, so cannot claim a guest.',
  },
};
