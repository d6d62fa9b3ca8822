import { MAX_IMPORT_BYTES } from '@hanjip/domain/importLimits';

/** `createServer({ limits })` overrides any of these. */
export const DEFAULT_LIMITS = {
  // Codes of any purpose. At five attempts each, an email takes fewer than 100 guesses an hour.
  signInCodesPerEmailPerHour: 19,
  // Per email and IP address: the wrong guesses that count against the codes of other addresses.
  crossNetworkGuessesPerHour: 5,
  signInCodesPerIpPerHour: 60,
  failedInvitesPerAccountPerHour: 20,
  failedInvitesPerIpPerHour: 100,
  messageReportsPerAccountPerHour: 20,
  // Per IP address and instance. Mobile carriers put many phones behind one address.
  requestsPerMinute: 12_000,
  // Any request: an import's file and its text fields.
  requestBodyBytes: MAX_IMPORT_BYTES + 1024 * 1024,
  jsonBodyBytes: 100 * 1024,
  // Per account and instance. An upload holds its photos in memory.
  parallelPhotoUploadsPerAccount: 4,
  photosPerAccountPerDay: 200,
  // Per account and instance.
  parallelImportsPerAccount: 4,
  parallelExportsPerAccount: 10,
  // Imports, dry runs and undos that are queued on an instance.
  waitingLargeImports: 4,
  waitingSmallImports: 100,
  importWaitMs: 180_000,
  // Per account and instance. A phone has one, and its previous one can linger for a minute.
  socketsPerAccount: 20,
  socketFrameBytes: 1024,
  socketFramesPerMinute: 1200,
  heartbeatIntervalMs: 30_000,
  pushTimeoutMs: 10_000,
  pushRetryDelaySeconds: 15,
};
