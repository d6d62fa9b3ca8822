export const LEDGER_ERRORS = {
  member_unknown: { status: 400, message: 'details.memberId is not a member of this space' },
  member_departed: {
    status: 409,
    message: 'The change involves details.memberId, who has left the space',
  },
  member_account_deleted: {
    status: 409,
    message: 'The change involves details.memberId, whose account was deleted',
  },
  expense_not_found: { status: 404, message: 'No expense with this id exists in the space' },
  expense_deleted: { status: 409, message: 'A deleted expense must be restored before an edit' },
  expense_version_conflict: {
    status: 409,
    message: 'version is outdated; details.expense holds the stored values',
  },
  settlement_not_found: { status: 404, message: 'No settlement with this id exists in the space' },
  transfer_already_settled: { status: 409, message: 'transferId already has a settlement' },
  transfer_outdated: {
    status: 409,
    message: 'transferId is not a transfer of a plan that settles the current balances',
  },
};
