import { focusManager } from '@tanstack/react-query';

import { selectIsOnline, useConnectionStore } from '../stores/connectionStore';
import { updateOutboxEntry, useOutboxStore } from '../stores/outboxStore';
import { getQueryClient } from '../stores/sessionStore';
import { calculateBackoffDelay } from '../utils/backoff';
import { addAttempt, rejectEntry } from '../utils/outboxEntries';
import { isPhotoEntry, isWaitingForRemoval } from '../utils/outboxPhotos';
import { isConnectionError, isTransientError } from './apiErrors';
import { refetchForEntries } from './outboxRefetch';
import { runWriteBatch } from './ownWrites';
import { getExpenseQueryKey } from './queryKeys';
import { sendOutboxEntry } from './outboxSenders';

/** How long an unanswered entry holds up the next one. */
const MAX_SEND_DELAY_MS = 2000;
/** How many entries are sent between two refetches. */
const BATCH_SIZE = 100;

/** Resolves when `promise` settles, or at the latest after `timeoutMs`. */
function waitWithTimeout(promise, timeoutMs) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    promise.finally(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Applies `getNextEntry` unless the user has superseded the operation of `sentEntry` meanwhile. */
function updateSentEntry(sentEntry, getNextEntry) {
  return updateOutboxEntry(sentEntry.id, (entry) =>
    entry?.operation === sentEntry.operation ? getNextEntry(entry) : entry,
  );
}

async function recordAcknowledgement(sentEntry, result) {
  if (result)
    getQueryClient().setQueryData(getExpenseQueryKey(sentEntry.spaceId, result.id), result);
  await updateSentEntry(sentEntry, (entry) => ({ ...entry, status: 'acknowledged', result }));
}

/** After an error response the write is presumed not stored, so totals keep including the entry. */
function recordFailure(sentEntry, error, previousSentAt) {
  return updateSentEntry(sentEntry, (entry) => ({
    ...entry,
    status: 'failed',
    error: { code: error.code },
    sentAt: isConnectionError(error) ? entry.sentAt : previousSentAt,
  }));
}

/** Sends one entry. Throws when it must be sent again. */
async function syncEntry({ id, sentAt }, signal) {
  const sentEntry = await updateOutboxEntry(id, (entry) => entry && addAttempt(entry, Date.now()));
  if (!sentEntry) return;
  const saveVersion = (version) => updateOutboxEntry(id, (entry) => entry && { ...entry, version });

  try {
    await recordAcknowledgement(
      sentEntry,
      await sendOutboxEntry(sentEntry, { signal, saveVersion }),
    );
  } catch (error) {
    if (signal.aborted) throw error;
    const isRejection = error.status >= 400 && error.status !== 401 && !isTransientError(error);
    if (isRejection) return updateSentEntry(sentEntry, (entry) => rejectEntry(entry, error));
    await recordFailure(sentEntry, error, sentAt);
    throw error;
  }
}

/**
 * Sends the outbox oldest first: on every change, on reconnect and on foreground. A slow or failed
 * operation holds up only its own resource. Returns the function that stops it.
 */
export function startOutboxSync() {
  const abortController = new AbortController();
  const { signal } = abortController;
  const failureCounts = new WeakMap();
  const retryTimers = new Map();
  const inFlightIds = new Set();
  const refetchedEntries = new WeakSet(
    useOutboxStore.getState().entries.filter(({ status }) => status === 'rejected'),
  );
  let isSending = false;

  const getFailureCount = (operation) => failureCounts.get(operation) ?? 0;

  /** Prefers the fewest failures, so that timeouts cannot starve the others. Photos lose a tie. */
  function findNextEntry() {
    if (signal.aborted || !useConnectionStore.getState().hasNetwork) return undefined;
    const { entries, pausedIds } = useOutboxStore.getState();
    const dueEntries = entries.filter(
      ({ id, status, operation }) =>
        ['queued', 'failed'].includes(status) &&
        !pausedIds.includes(id) &&
        !inFlightIds.has(id) &&
        !retryTimers.has(operation),
    );
    dueEntries.sort(
      (first, second) =>
        getFailureCount(first.operation) - getFailureCount(second.operation) ||
        isPhotoEntry(first) - isPhotoEntry(second),
    );
    return dueEntries.find((entry) => !isWaitingForRemoval(entry, entries));
  }

  function scheduleRetry(operation) {
    const failureCount = getFailureCount(operation);
    failureCounts.set(operation, failureCount + 1);
    const timer = setTimeout(() => {
      retryTimers.delete(operation);
      sendEntries();
    }, calculateBackoffDelay(failureCount));
    retryTimers.set(operation, timer);
  }

  async function sendEntry(entry) {
    inFlightIds.add(entry.id);
    try {
      await syncEntry(entry, signal);
    } catch {
      if (!signal.aborted) scheduleRetry(entry.operation);
    }
    inFlightIds.delete(entry.id);
    // The entry may have been corrected while it was in flight.
    sendEntries();
  }

  /** Lists the entries that the server has answered since the last refetch. */
  function listAnsweredEntries() {
    if (signal.aborted) return [];
    const { entries } = useOutboxStore.getState();
    return entries.filter(
      (entry) =>
        ['acknowledged', 'rejected'].includes(entry.status) && !refetchedEntries.has(entry),
    );
  }

  async function sendBatch() {
    for (let sentCount = 0; sentCount < BATCH_SIZE; sentCount += 1) {
      const entry = findNextEntry();
      if (!entry) break;
      await waitWithTimeout(sendEntry(entry), MAX_SEND_DELAY_MS);
    }
    const answeredEntries = listAnsweredEntries();
    for (const entry of answeredEntries) refetchedEntries.add(entry);
    // Not awaited, so that a slow read does not delay the next entry.
    refetchForEntries(answeredEntries);
  }

  async function sendEntries() {
    if (isSending) return;
    isSending = true;
    while (findNextEntry() || listAnsweredEntries().length > 0) await runWriteBatch(sendBatch);
    isSending = false;
  }

  function clearRetryTimers() {
    retryTimers.forEach((timer) => clearTimeout(timer));
    retryTimers.clear();
  }

  function retryEntries() {
    clearRetryTimers();
    sendEntries();
  }

  const unsubscribeFunctions = [
    useOutboxStore.subscribe(sendEntries),
    useConnectionStore.subscribe((state, previousState) => {
      const hasRegainedNetwork = state.hasNetwork && !previousState.hasNetwork;
      const hasRegainedServer = selectIsOnline(state) && !selectIsOnline(previousState);
      if (hasRegainedNetwork || hasRegainedServer) retryEntries();
    }),
    focusManager.subscribe((isFocused) => isFocused && retryEntries()),
  ];
  sendEntries();

  return () => {
    abortController.abort();
    clearRetryTimers();
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
