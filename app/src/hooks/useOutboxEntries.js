import { useQueries } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getMembersQueryOptions } from '../queries/members';
import { pauseOutboxEntry, useOutboxStore } from '../stores/outboxStore';
import { throttledOutboxStore } from '../stores/throttledOutboxStore';
import { listMerges, resolveMergedMembers } from '../utils/mergedMembers';
import { isUnsynced } from '../utils/outboxEntries';
import { isPhotoEntry } from '../utils/outboxPhotos';

function useMatchingEntries(isMatch, store = useOutboxStore) {
  return useStore(
    store,
    useShallow(({ entries }) => entries.filter(isMatch)),
  );
}

function listCachedMerges(membersQueries) {
  return membersQueries.flatMap(({ data }) => listMerges(data ?? []));
}

/** Like useMatchingEntries, with each member who was merged since replaced by the merge's target. */
function useResolvedEntries(isMatch, store) {
  const entries = useMatchingEntries(isMatch, store);
  const spaceIds = [...new Set(entries.map(({ spaceId }) => spaceId))];
  const merges = useQueries({
    queries: spaceIds.map((spaceId) => ({ ...getMembersQueryOptions(spaceId), enabled: false })),
    combine: listCachedMerges,
  });
  return useMemo(
    () => entries.map((entry) => resolveMergedMembers(entry, merges)),
    [entries, merges],
  );
}

/** Returns the expenses' and settlements' entries of `spaceId`, or of every space without it. */
export function useOutboxEntries(spaceId) {
  return useResolvedEntries(
    (entry) => !isPhotoEntry(entry) && (!spaceId || entry.spaceId === spaceId),
    throttledOutboxStore,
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
  return useResolvedEntries((entry) => entry.id === id)[0];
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
