export const CLOSE_CODES = {
  shuttingDown: 1001,
  serverError: 1011,
  eventsMissed: 1012,
  malformedFrame: 4400,
  unauthenticated: 4401,
  rateLimited: 4429,
};
