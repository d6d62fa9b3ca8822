import { executeStatement } from '../database/queries.js';
import { getWriteOrigin } from './writeOrigin.js';

export const REALTIME_CHANNEL = 'realtime';

/** PostgreSQL delivers the messages to every instance, in order, if `transaction` commits. */
async function publishMessages(transaction, messages) {
  if (messages.length > 0) {
    const origin = getWriteOrigin();
    await executeStatement(
      transaction,
      'SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload',
      [REALTIME_CHANNEL, messages.map((message) => JSON.stringify({ ...message, origin }))],
    );
  }
}

/**
 * Publishes `{ type, spaceId }` events, by default to every socket that joined the space.
 * An event with `privateToMemberId` reaches only that member and the manager. One with `profileId`
 * reaches that account's sockets, joined or not. Clients receive neither field.
 */
export function publishEvents(transaction, events) {
  const messages = events.map(({ privateToMemberId, profileId, ...event }) => ({
    event,
    privateToMemberId,
    profileId,
  }));
  return publishMessages(transaction, messages);
}

export function publishEvent(transaction, event) {
  return publishEvents(transaction, [event]);
}

/** Applies an account's new `member` (null if it lost access) to its sockets, and publishes the change to them. */
export function publishMembershipChange(transaction, { profileId, spaceId, member }) {
  const message = {
    event: { type: 'membership.changed', spaceId },
    profileId,
    changedMember: member && { id: member.id, isManager: member.isManager },
  };
  return publishMessages(transaction, [message]);
}

/** Closes the sockets of the sessions with these token hashes. */
export function publishSessionEnds(transaction, tokenHashes) {
  const messages = tokenHashes.map((endedTokenHash) => ({ endedTokenHash }));
  return publishMessages(transaction, messages);
}
