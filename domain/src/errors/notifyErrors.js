export const NOTIFY_ERRORS = {};
