export const LEDGER_ERRORS = {};
