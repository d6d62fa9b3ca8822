import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { getSpaceQueryKey } from '../services/queryKeys';
import {
  cancelEntry,
  createEntry,
  migrateQueuedExpense,
  supersedeOperation,
} from '../utils/outboxEntries';
import {
  addPhotoEntries,
  listPhotoFileIds,
  mergePhotoChanges,
  releasePhotoChanges,
} from '../utils/outboxPhotos';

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

/** The device's adapter for the files of photos that wait for their upload. */
let photoFiles;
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

/** Deletes the files of `photoIds` that `entries` do not need. One that remains goes at sign-out. */
function deleteUnusedPhotoFiles(profileId, photoIds, entries) {
  const neededIds = listPhotoFileIds(entries);
  const unusedIds = photoIds.filter((id) => !neededIds.includes(id));
  return Promise.allSettled(unusedIds.map((id) => photoFiles.deleteFile(profileId, id)));
}

async function readEntries(profileId, queryClient) {
  const text = await AsyncStorage.getItem(getStorageKey(profileId));
  if (!text) return [];
  const { version, entries } = JSON.parse(text);
  if (version === FORMAT_VERSION) return entries;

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

export function configureOutbox(adapters) {
  photoFiles = adapters.photoFiles;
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
  await photoFiles.deleteAllFiles(profileId);
}

export function getOutboxPhotoUri(photoId) {
  return photoFiles.getUri(useOutboxStore.getState().profileId, photoId);
}

/** Resolves the photo's value for a FormData, or null if its file is missing. */
export function readOutboxPhoto(photoId) {
  return photoFiles.getFormDataPart(useOutboxStore.getState().profileId, photoId);
}

export function findOutboxEntry(id) {
  return useOutboxStore.getState().entries.find((entry) => entry.id === id);
}

/**
 * Replaces the entries with `getNextEntries(entries)`. Stores the files of `addedPhotos` and then
 * the entries before publishing them, so that everything on screen survives a restart.
 */
function updateEntries(getNextEntries, addedPhotos = []) {
  return runExclusively(async () => {
    const { profileId, entries } = useOutboxStore.getState();
    if (profileId === null) throw new Error('The outbox is closed: profileId is null.');
    const photoIds = [...listPhotoFileIds(entries), ...addedPhotos.map(({ id }) => id)];
    try {
      for (const { id, uri } of addedPhotos) await photoFiles.saveFile(profileId, id, uri);
      const nextEntries = releasePhotoChanges(getNextEntries(entries));
      await writeEntries(profileId, nextEntries);
      useOutboxStore.setState({ entries: nextEntries });
    } finally {
      await deleteUnusedPhotoFiles(profileId, photoIds, useOutboxStore.getState().entries);
    }
  });
}

/**
 * Replaces the entry `id` with `getNextEntry(entry)` and returns it; `entry` is undefined if there
 * is none, and an empty result removes it.
 */
export async function updateOutboxEntry(id, getNextEntry, addedPhotos) {
  let nextEntry;
  await updateEntries((entries) => {
    const entry = findOutboxEntry(id);
    nextEntry = getNextEntry(entry);
    const nextEntries = entry
      ? entries.map((other) => (other === entry ? nextEntry : other))
      : [...entries, nextEntry];
    return nextEntries.filter(Boolean);
  }, addedPhotos);
  return nextEntry;
}

/** Removes `removedEntries`, except those whose operation the user has superseded since. */
export function removeOutboxEntries(removedEntries) {
  const operations = new Set(removedEntries.map(({ operation }) => operation));
  return updateEntries((entries) => entries.filter(({ operation }) => !operations.has(operation)));
}

function toPhotoIdChanges({ addedPhotos, removedIds }) {
  return { addedIds: addedPhotos.map(({ id }) => id), removedIds };
}

/**
 * Persists `operation` and returns its entry. `target` is the entry that the user saw, which may
 * have synced since, or else `{ resourceType, id, spaceId, stored }`.
 *
 * @param photoChanges An expense's `{ addedPhotos: [{ id, uri }], removedIds }`, sent after it.
 */
export function enqueueOperation(target, operation, photoChanges) {
  function getNextEntry(entry = target) {
    const nextEntry = entry.operation
      ? supersedeOperation(entry, operation)
      : createEntry({ ...entry, operation });
    return photoChanges ? mergePhotoChanges(nextEntry, toPhotoIdChanges(photoChanges)) : nextEntry;
  }
  return updateOutboxEntry(target.id, getNextEntry, photoChanges?.addedPhotos);
}

/** Persists the `photoChanges` of the stored expense `{ spaceId, expenseId }`. */
export function enqueuePhotoChanges(target, photoChanges) {
  return updateEntries(
    (entries) => addPhotoEntries(entries, target, toPhotoIdChanges(photoChanges)),
    photoChanges.addedPhotos,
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
