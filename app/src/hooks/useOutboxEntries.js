import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { pauseOutboxEntry, useOutboxStore } from '../stores/outboxStore';
import { isUnsynced } from '../utils/outboxEntries';
import { isPhotoEntry } from '../utils/outboxPhotos';

function useMatchingEntries(isMatch) {
  return useOutboxStore(useShallow(({ entries }) => entries.filter(isMatch)));
}

/** Returns the expenses' and settlements' entries of `spaceId`, or of every space without it. */
export function useOutboxEntries(spaceId) {
  return useMatchingEntries(
    (entry) => !isPhotoEntry(entry) && (!spaceId || entry.spaceId === spaceId),
  );
}

/** Returns the entries that the server refused, photos included. */
export function useRejectedEntries() {
  return useMatchingEntries(({ status }) => status === 'rejected');
}

/** Returns how many of the account's changes exist only on this phone. */
export function useUnsyncedCount() {
  return useMatchingEntries(isUnsynced).length;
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
