export const OVERVIEW_ERRORS = {};
