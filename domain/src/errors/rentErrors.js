export const RENT_ERRORS = {
  tenancy_not_found: { status: 404, message: 'The member has no tenancy in this space.' },
  tenancy_ended: { status: 409, message: 'The member of this tenancy has left the space.' },
  charge_not_found: { status: 404, message: 'No rent charge has this chargeId in this space.' },
  charge_exists: { status: 409, message: 'The tenancy already has a charge for this period.' },
  charge_period_too_late: { status: 400, message: 'period must not be after the next period.' },
  charge_already_paid: { status: 409, message: 'The charge has status paid.' },
  charge_voided: { status: 409, message: 'The charge has status voided.' },
  receipt_not_found: { status: 404, message: 'No receipt has this receiptId in this space.' },
  receipt_upload_denied: { status: 403, message: 'Only the charged tenant can upload a receipt.' },
  receipt_limit_reached: { status: 409, message: 'The charge has the maximum number of receipts.' },
  receipt_replaced: { status: 409, message: 'A newer receipt has replaced this receipt.' },
  receipt_already_decided: { status: 409, message: 'The receipt already has another decision.' },
};
