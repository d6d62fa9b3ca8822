export const CORE_ERRORS = {};
