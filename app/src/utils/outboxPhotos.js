import { createEntry, supersedeOperation } from './outboxEntries';

// The photos that a form adds or removes wait in their expense's entry, as `photoChanges`:
// `{ addedIds, removedIds }`. They are therefore stored and discarded with it. Once the server has
// acknowledged the expense, each becomes an entry of its own, which can fail on its own.

const NO_CHANGES = { addedIds: [], removedIds: [] };

export function isPhotoEntry({ resourceType }) {
  return resourceType === 'expensePhoto';
}

function isPhotoUpload(entry) {
  return isPhotoEntry(entry) && entry.operation.type === 'save';
}

/** Returns `entry` with `changes` after its earlier ones. Removing an added photo cancels it. */
export function mergePhotoChanges(entry, changes) {
  const { addedIds, removedIds } = entry.photoChanges ?? NO_CHANGES;
  const photoChanges = {
    addedIds: [...addedIds.filter((id) => !changes.removedIds.includes(id)), ...changes.addedIds],
    removedIds: [...removedIds, ...changes.removedIds.filter((id) => !addedIds.includes(id))],
  };
  return { ...entry, photoChanges };
}

/** Returns `entries` with one entry for each change. A removal supersedes a pending upload. */
export function addPhotoEntries(entries, { spaceId, expenseId }, { addedIds, removedIds }) {
  const createPhotoEntry = (id, type) =>
    createEntry({ resourceType: 'expensePhoto', id, spaceId, expenseId, operation: { type } });
  const isNew = (id) => !entries.some((entry) => entry.id === id);
  return [
    ...entries.map((entry) =>
      removedIds.includes(entry.id) ? supersedeOperation(entry, { type: 'delete' }) : entry,
    ),
    ...removedIds.filter(isNew).map((id) => createPhotoEntry(id, 'delete')),
    ...addedIds.filter(isNew).map((id) => createPhotoEntry(id, 'save')),
  ];
}

/** Moves the photo changes of an acknowledged expense into entries of their own. */
export function releasePhotoChanges(entries) {
  const owner = entries.find(
    ({ status, photoChanges }) => status === 'acknowledged' && photoChanges,
  );
  if (!owner) return entries;

  const { photoChanges, ...releasedOwner } = owner;
  const nextEntries = entries.map((entry) => (entry === owner ? releasedOwner : entry));
  if (owner.operation.type !== 'save') return nextEntries;
  return addPhotoEntries(
    nextEntries,
    { spaceId: owner.spaceId, expenseId: owner.id },
    photoChanges,
  );
}

/** An upload waits for its expense's removals, because the expense may be at its photo limit. */
export function isWaitingForRemoval(entry, entries) {
  return (
    isPhotoUpload(entry) &&
    entries.some(
      ({ expenseId, operation, status }) =>
        expenseId === entry.expenseId &&
        operation.type === 'delete' &&
        ['queued', 'failed'].includes(status),
    )
  );
}

/** Lists the ids of the photos whose files `entries` need. */
export function listPhotoFileIds(entries) {
  return entries.flatMap((entry) =>
    isPhotoUpload(entry) ? [entry.id] : (entry.photoChanges?.addedIds ?? []),
  );
}

/**
 * Lists the photos that `expense` has once `entries` are sent, as `{ id, status, rejectedEntry }`.
 * Only a photo whose file is on this phone has a `status`, that of its upload.
 */
export function listExpensePhotos(expense, entries) {
  const { addedIds, removedIds } =
    entries.find(({ id }) => id === expense.id)?.photoChanges ?? NO_CHANGES;
  const photoEntries = entries.filter(({ expenseId }) => expenseId === expense.id);
  const uploadIds = photoEntries.filter(isPhotoUpload).map(({ id }) => id);

  return [...new Set([...(expense.photoIds ?? []), ...uploadIds, ...addedIds])]
    .filter((id) => !removedIds.includes(id))
    .flatMap((id) => {
      const entry = photoEntries.find((candidate) => candidate.id === id);
      if (!entry) return { id, status: addedIds.includes(id) ? 'queued' : undefined };
      const rejectedEntry = entry.status === 'rejected' ? entry : undefined;
      if (isPhotoUpload(entry)) return { id, status: entry.status, rejectedEntry };
      return rejectedEntry ? { id, rejectedEntry } : [];
    });
}
