export const DESIGN_ERRORS = {};
