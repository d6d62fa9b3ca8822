import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { getSpaceQueryKey } from '../services/queryKeys';
import {
  cancelEntry,
  createEntry,
  isUnsynced,
  migrateQueuedExpense,
  supersedeOperation,
} from '../utils/outboxEntries';

const FORMAT_VERSION = 2;

/**
 * One account's unsynced writes: one entry per resource (see createEntry), oldest first. The
 * entries in `pausedIds` are open in a form and are not sent.
 */
export const useOutboxStore = create(() => ({ profileId: null, entries: [], pausedIds: [] }));

/** Version 1 used this key too, so that one write migrates it. */
function getStorageKey(profileId) {
  return `hanjip.expenseQueue.${profileId}`;
}

let lastTask = Promise.resolve();

/** Runs storage tasks one at a time, so that each starts from the previous one's result. */
function runExclusively(task) {
  const result = lastTask.then(task);
  lastTask = Promise.allSettled([result]);
  return result;
}

function writeEntries(profileId, entries) {
  const text = JSON.stringify({ version: FORMAT_VERSION, entries });
  return AsyncStorage.setItem(getStorageKey(profileId), text);
}

async function readEntries(profileId, queryClient) {
  const text = await AsyncStorage.getItem(getStorageKey(profileId));
  if (!text) return [];
  const { version, entries } = JSON.parse(text);
  if (version === FORMAT_VERSION) return entries.filter(isUnsynced);

  const migratedEntries = entries.map((entry) =>
    migrateQueuedExpense(
      entry,
      queryClient.getQueryData(getSpaceQueryKey(entry.spaceId, 'space'))?.currency,
    ),
  );
  // After a failed write, the next start migrates again.
  await Promise.allSettled([writeEntries(profileId, migratedEntries)]);
  return migratedEntries;
}

/** `queryClient` must hold the account's restored cache, because the migration reads currencies from it. */
export function openOutbox(profileId, queryClient) {
  return runExclusively(async () =>
    useOutboxStore.setState({ profileId, entries: await readEntries(profileId, queryClient) }),
  );
}

/** Unloads the outbox and leaves it in storage for the account's next sign-in. */
export function closeOutbox() {
  return runExclusively(() => useOutboxStore.setState({ profileId: null, entries: [] }));
}

export async function deleteOutbox(profileId) {
  await closeOutbox();
  await AsyncStorage.removeItem(getStorageKey(profileId));
}

export function findOutboxEntry(id) {
  return useOutboxStore.getState().entries.find((entry) => entry.id === id);
}

/**
 * Replaces the entry `id` with `getNextEntry(entry)` and returns it; `entry` is undefined if there
 * is none, and an empty result removes it. Stores the change before publishing it, so that every
 * entry on screen survives a restart.
 */
export function updateOutboxEntry(id, getNextEntry) {
  return runExclusively(async () => {
    const { profileId, entries } = useOutboxStore.getState();
    if (profileId === null) throw new Error('The outbox is closed: profileId is null.');
    const entry = findOutboxEntry(id);
    const nextEntry = getNextEntry(entry);
    const nextEntries = (
      entry
        ? entries.map((other) => (other === entry ? nextEntry : other))
        : [...entries, nextEntry]
    ).filter(Boolean);
    await writeEntries(profileId, nextEntries);
    useOutboxStore.setState({ entries: nextEntries });
    return nextEntry;
  });
}

/**
 * Persists `operation` and returns its entry. `target` is the entry that the user saw, which may
 * have synced since, or else `{ resourceType, id, spaceId, stored }`.
 */
export function enqueueOperation(target, operation) {
  return updateOutboxEntry(target.id, (entry = target) =>
    entry.operation ? supersedeOperation(entry, operation) : createEntry({ ...entry, operation }),
  );
}

/** Returns the entry that remains to cancel an attempt on the server, if there was one. */
export function discardOutboxEntry(id) {
  return updateOutboxEntry(id, (entry) => entry && cancelEntry(entry));
}

/** Keeps the entry `id` from being sent until the returned function is called. */
export function pauseOutboxEntry(id) {
  useOutboxStore.setState(({ pausedIds }) => ({ pausedIds: [...pausedIds, id] }));
  return () =>
    useOutboxStore.setState(({ pausedIds }) => ({
      pausedIds: pausedIds.filter((pausedId) => pausedId !== id),
    }));
}
