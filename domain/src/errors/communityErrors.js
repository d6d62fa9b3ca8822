export const COMMUNITY_ERRORS = {};
