import { randomUUID } from 'expo-crypto';

export const CONFLICT_ERROR_CODES = ['expense_version_conflict', 'expense_deleted'];

/**
 * An outbox entry holds what the user expects of one resource, and what the server may hold of it.
 * A later operation on the resource supersedes the entry's operation.
 *
 * @property resourceType 'expense', 'settlement' or 'expensePhoto'.
 * @property expenseId The expense that a photo belongs to.
 * @property photoChanges The photos to add to and remove from an expense; see outboxPhotos.js.
 * @property operation `{ type, request }`. 'save' stores `request`, 'delete' removes the resource,
 *   and 'revert' returns it to `stored`.
 * @property stored The server's resource that the operation changes, or null for a new one.
 * @property version The version to name in an edit, or null until the resource is known to exist.
 * @property editId Lets the server tell this entry's earlier edits from another person's.
 * @property attempts The operations that were sent and may have been applied.
 * @property sentAt The time from which a read may include one of `attempts`, or null.
 * @property status 'queued', 'failed' (it is retried), 'rejected' or 'acknowledged'.
 * @property error The `{ code, details }` of a failure or rejection.
 * @property result The expense that the server returned with its acknowledgement.
 */
export function createEntry({
  resourceType,
  id,
  spaceId,
  expenseId,
  photoChanges,
  stored = null,
  operation,
}) {
  return {
    resourceType,
    id,
    spaceId,
    expenseId,
    photoChanges,
    operation,
    stored,
    version: stored?.version ?? null,
    editId: randomUUID(),
    attempts: [],
    sentAt: null,
    status: 'queued',
  };
}

export function supersedeOperation(entry, operation) {
  if (entry.result)
    return createEntry({ ...entry, stored: entry.result, photoChanges: undefined, operation });
  return { ...entry, operation, status: 'queued', error: undefined };
}

/** Returns the entry that cancels `entry` on the server, or null if nothing can have been applied. */
export function cancelEntry(entry) {
  const { attempts, stored, operation } = entry;
  if (attempts.length === 0) return null;
  const type = stored && !stored.deletedAt ? 'revert' : 'delete';
  return supersedeOperation(
    { ...entry, photoChanges: undefined },
    { type, request: stored ? undefined : operation.request },
  );
}

export function addAttempt(entry, now) {
  const isRetry = JSON.stringify(entry.attempts.at(-1)) === JSON.stringify(entry.operation);
  return {
    ...entry,
    attempts: isRetry ? entry.attempts : [...entry.attempts, entry.operation],
    sentAt: entry.sentAt ?? now,
  };
}

/**
 * A rejected entry starts afresh, from the server's current expense if the error carries it. It keeps
 * its attempts only if one is known to be stored, so that discarding it still cancels that one.
 */
export function rejectEntry(entry, { code, details: { expense, ...details } }) {
  const { operation, stored, version } = entry;
  const hasStoredAttempt = operation.type === 'save' && version !== (stored?.version ?? null);
  const baseEntry =
    hasStoredAttempt && !expense ? entry : createEntry({ ...entry, stored: expense ?? stored });
  return { ...baseEntry, status: 'rejected', error: { code, details } };
}

/** Converts an entry of the version 1 expense queue, whose requests name no currency. */
export function migrateQueuedExpense({ spaceId, request, isSent, rejection }, currency) {
  const operation = { type: 'save', request: { ...request, currency } };
  const entry = createEntry({ resourceType: 'expense', id: request.id, spaceId, operation });
  if (rejection) return { ...entry, status: 'rejected', error: rejection };
  return isSent ? addAttempt(entry, Date.now()) : entry;
}

export function isUnsynced(entry) {
  return Boolean(entry) && entry.status !== 'acknowledged';
}

export function isConflict({ status, error }) {
  return status === 'rejected' && CONFLICT_ERROR_CODES.includes(error.code);
}

/** False while the entry is itself the cancellation of a discarded operation. */
export function isDiscardable({ status, operation, stored }) {
  return (
    status === 'rejected' ||
    operation.type === 'save' ||
    (operation.type === 'delete' && Boolean(stored))
  );
}

/** Returns the `navigate` arguments of the screen that shows the entry. */
export function getEntryRoute({ resourceType, spaceId, id, expenseId = id }) {
  return resourceType === 'settlement'
    ? ['PendingSettlement', { spaceId, entryId: id }]
    : ['ExpenseDetail', { spaceId, expenseId }];
}
