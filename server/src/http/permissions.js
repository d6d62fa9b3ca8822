import { withSpaceTransaction } from '../database/spaceLocks.js';
import { findMembership } from '../features/members/memberQueries.js';
import { ApiError } from './ApiError.js';

/** A non-member gets the same 404 as for a space that does not exist. */
function assertMembership(membership) {
  if (!membership) throw new ApiError('space_not_found');
}

export function requireMembership(request, response, next) {
  assertMembership(request.membership);
  next();
}

/**
 * Runs `action(transaction, membership)` while holding the space's row lock, which serializes the
 * writes to one space. The membership is read again, since it may have changed during the wait.
 */
export function withSpaceLock(pool, { space, member }, action) {
  return withSpaceTransaction(pool, space.id, async (transaction) => {
    const lockedMembership = await findMembership(transaction, space.id, member.profileId);
    assertMembership(lockedMembership);
    return action(transaction, lockedMembership);
  });
}

function assertManager(member) {
  if (!member.isManager) throw new ApiError('forbidden');
}

/** Like withSpaceLock, for the manager only: management may have moved during the wait. */
export function withManagerLock(pool, membership, action) {
  return withSpaceLock(pool, membership, (transaction, lockedMembership) => {
    assertManager(lockedMembership.member);
    return action(transaction, lockedMembership);
  });
}

export function assertSelfOrManager(member, memberId) {
  if (member.id !== memberId) {
    assertManager(member);
  }
}

export function assertProperty(space) {
  if (space.kind !== 'property') throw new ApiError('property_only');
}

/** Call with the locked `space`, whose currency then cannot change before the amount is stored. */
export function assertSpaceCurrency(space, { currency = space.currency }) {
  if (currency !== space.currency) {
    throw new ApiError('currency_changed', {
      requestCurrency: currency,
      spaceCurrency: space.currency,
    });
  }
}

export function requireManager(request, response, next) {
  assertManager(request.membership.member);
  next();
}

export function requireProperty(request, response, next) {
  assertProperty(request.membership.space);
  next();
}

export const requirePropertyManager = [requireProperty, requireManager];
