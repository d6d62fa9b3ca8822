import { randomUUID } from 'node:crypto';

import { landlord } from '../support/members';

export function buildMessage(sequenceNumber, overrides) {
  return {
    id: randomUUID(),
    sequenceNumber,
    authorMemberId: landlord.id,
    body: `Message ${sequenceNumber}`,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** A response of GET /messages/changes, by default one that replaces the history with `items`. */
export function buildChanges(items, overrides) {
  const lastSequenceNumber = items[0]?.sequenceNumber ?? 0;
  return {
    isReset: true,
    items,
    deletedIds: [],
    hasEarlier: false,
    lastSequenceNumber,
    unreadCount: 0,
    syncCursor: String(lastSequenceNumber),
    ...overrides,
  };
}
