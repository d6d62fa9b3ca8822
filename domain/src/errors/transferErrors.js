export const TRANSFER_ERRORS = {};
