// A `history` is this device's copy of a conversation:
// - `items`: a contiguous run of messages that ends with the newest one, newest first
// - `earlierBoundary`: the sequence number below which messages are not loaded, or null if all are
// - `deletedIds`: the deletions that a page in flight may not reflect
// - `syncCursor`, `lastSequenceNumber`, `unreadCount`: as of the last changes applied
// - `resetCursor`: the `syncCursor` at which the server last replaced `items`

const RETAINED_MESSAGE_COUNT = 30;

function omitMessages(messages, ids) {
  return messages.filter(({ id }) => !ids.includes(id));
}

/** Applies a response of GET /messages/changes. `history` is undefined before the first one. */
export function applyChanges(history, changes) {
  const { items, deletedIds, syncCursor, lastSequenceNumber, unreadCount } = changes;
  const position = { syncCursor, lastSequenceNumber, unreadCount };
  if (changes.isReset) {
    const earlierBoundary = changes.hasEarlier ? items.at(-1).sequenceNumber : null;
    return { ...position, items, earlierBoundary, deletedIds, resetCursor: syncCursor };
  }
  return applyDeletions(
    { ...history, ...position, items: [...items, ...history.items] },
    deletedIds,
  );
}

export function applyDeletions(history, ids) {
  return {
    ...history,
    items: omitMessages(history.items, ids),
    deletedIds: [...history.deletedIds, ...ids],
  };
}

/** Appends the `page` that was requested for `requestedHistory`, unless it no longer adjoins. */
export function appendEarlierPage(history, { page, requestedHistory }) {
  const isAdjacent =
    history.resetCursor === requestedHistory.resetCursor &&
    history.earlierBoundary === requestedHistory.earlierBoundary;
  if (!isAdjacent) return history;
  return {
    ...history,
    items: [...history.items, ...omitMessages(page.items, history.deletedIds)],
    earlierBoundary: page.nextCursor ? page.items.at(-1).sequenceNumber : null,
  };
}

export function trimHistory(history) {
  if (history.items.length <= RETAINED_MESSAGE_COUNT) return history;
  const items = history.items.slice(0, RETAINED_MESSAGE_COUNT);
  return { ...history, items, earlierBoundary: items.at(-1).sequenceNumber, deletedIds: [] };
}
