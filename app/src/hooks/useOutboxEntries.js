import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { pauseOutboxEntry, useOutboxStore } from '../stores/outboxStore';
import { isUnsynced } from '../utils/outboxEntries';

/** Returns the entries of `spaceId`, or of every space when it is omitted. */
export function useOutboxEntries(spaceId) {
  return useOutboxStore(
    useShallow(({ entries }) => entries.filter((entry) => !spaceId || entry.spaceId === spaceId)),
  );
}

/** Returns how many of the account's changes exist only on this phone. */
export function useUnsyncedCount() {
  return useOutboxEntries().filter(isUnsynced).length;
}

export function useOutboxEntry(id) {
  return useOutboxStore(({ entries }) => entries.find((entry) => entry.id === id));
}

/**
 * Returns the entry `id` for a form that corrects it, and pauses its sending. If a request that was
 * already under way succeeds, the entry leaves the outbox and this returns its last state.
 */
export function useEditedOutboxEntry(id) {
  const entry = useOutboxEntry(id);
  const [lastEntry, setLastEntry] = useState(entry);
  if (entry && entry !== lastEntry) setLastEntry(entry);
  useEffect(() => (id ? pauseOutboxEntry(id) : undefined), [id]);
  return entry ?? lastEntry;
}
