import { createHash } from 'node:crypto';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './ApiError.js';
import { getNetworkKey } from './networkKey.js';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3600;
const DAY_SECONDS = 24 * HOUR_SECONDS;

async function consumePoint(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
      throw new ApiError('rate_limited', { retryAfterSeconds });
    }
    throw rejection;
  }
}

/** Keeps emails and IP addresses out of the table, and any key within its column's length. */
function hashKey(key) {
  return createHash('sha256').update(String(key)).digest('base64url');
}

function createSharedLimiter(pool, { keyPrefix, points, duration }) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix,
    points,
    duration,
  });
  return {
    consume: (key) => consumePoint(limiter, hashKey(key)),
    tryConsume: async (key, count = 1) =>
      (await limiter.penalty(hashKey(key), count)).consumedPoints <= points,
    refund: (key) => limiter.reward(hashKey(key)),
  };
}

/** Wraps `limiter` so that its keys are IP addresses, counted by network. */
function createNetworkLimiter(limiter) {
  return {
    consume: (ipAddress) => limiter.consume(getNetworkKey(ipAddress)),
    refund: (ipAddress) => limiter.refund(getNetworkKey(ipAddress)),
  };
}

/**
 * Creates the limiters that all instances share. Over the limit, `consume(key)` throws rate_limited
 * and `tryConsume(key)` resolves with false.
 */
export function createRateLimiters(pool, limits) {
  const createLimiter = (keyPrefix, points, duration = HOUR_SECONDS) =>
    createSharedLimiter(pool, { keyPrefix, points, duration });
  return {
    codeForms: createLimiter('code-form', 1),
    crossNetworkGuesses: createLimiter('cross-network-guess', limits.crossNetworkGuessesPerHour),
    signInByIp: createNetworkLimiter(createLimiter('sign-in-ip', limits.signInCodesPerIpPerHour)),
    messageReportByAccount: createLimiter('message-report', limits.messageReportsPerAccountPerHour),
    photoByAccount: createLimiter('photo-account', limits.photosPerAccountPerDay, DAY_SECONDS),
    inviteByAccount: createLimiter('invite-account', limits.failedInvitesPerAccountPerHour),
    inviteByIp: createNetworkLimiter(createLimiter('invite-ip', limits.failedInvitesPerIpPerHour)),
  };
}

/** Returns the middleware that limits all requests of an IP address to this instance. */
export function createRequestLimit({ limits }) {
  const limiter = new RateLimiterMemory({
    points: limits.requestsPerMinute,
    duration: MINUTE_SECONDS,
  });
  return async (request, response, next) => {
    await consumePoint(limiter, getNetworkKey(request.ip));
    next();
  };
}

/**
 * Returns a function that wraps route handlers, so that at most `maxCount` of them run for an account.
 * A request counts until its handler settles, also after its client has disconnected.
 */
export function createParallelRequestLimit(maxCount) {
  const countsByProfileId = new Map();
  function addToCount(profileId, difference) {
    const count = (countsByProfileId.get(profileId) ?? 0) + difference;
    if (count === 0) countsByProfileId.delete(profileId);
    else countsByProfileId.set(profileId, count);
  }
  return (handleRequest) => async (request, response) => {
    const profileId = request.profile.id;
    if (countsByProfileId.get(profileId) === maxCount) {
      throw new ApiError('rate_limited', { retryAfterSeconds: 1 });
    }
    addToCount(profileId, 1);
    try {
      await handleRequest(request, response);
    } finally {
      addToCount(profileId, -1);
    }
  };
}
