import { publishEvents } from '../../realtime/events.js';
import { notifyMembers } from '../notifications/notificationService.js';

/** The event reaches only the account's tenant and the managers. */
export function buildTenantEvent(type, { space, tenancy }) {
  return { type, spaceId: space.id, privateToMemberId: tenancy.memberId };
}

export function publishTenantEvent(transaction, type, account) {
  return publishEvents(transaction, [buildTenantEvent(type, account)]);
}

/** Notifies the tenant `memberId` of what the member of `membership` did. */
export function notifyTenant(transaction, context, { membership, memberId, type, params }) {
  return notifyMembers(transaction, context, {
    spaceId: membership.space.id,
    memberIds: [memberId],
    actorMemberId: membership.member.id,
    type,
    params,
  });
}

/** The notification params that name `charge`. */
export function describeCharge({ id, period, amountMinor }) {
  return { chargeId: id, period, amountMinor };
}
