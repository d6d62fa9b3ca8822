import { publishEvents } from '../../realtime/events.js';
import { notifyMembers } from '../notifications/notificationService.js';

/** Each event reaches only the charged member and the manager. */
export function publishChargeChanges(transaction, tenants) {
  return publishEvents(
    transaction,
    tenants.map(({ spaceId, memberId }) => ({
      type: 'charge.changed',
      spaceId,
      privateToMemberId: memberId,
    })),
  );
}

/** Notifies `recipientIds` of what the member of `membership` did to `charge`. */
export function notifyOfCharge(transaction, context, { membership, recipientIds, type, charge }) {
  return notifyMembers(transaction, context, {
    spaceId: membership.space.id,
    memberIds: recipientIds,
    actorMemberId: membership.member.id,
    type,
    params: { chargeId: charge.id, period: charge.period, amountMinor: charge.amountMinor },
  });
}
