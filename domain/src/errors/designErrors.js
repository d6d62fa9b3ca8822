export const DESIGN_ERRORS = {
  account_deletion_blocked: {
    status: 409,
    message: 'The account cannot be deleted until every entry of details.blockers is cleared.',
  },
};
