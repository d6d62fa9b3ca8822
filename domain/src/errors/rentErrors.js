export const RENT_ERRORS = {};
