import { focusManager } from '@tanstack/react-query';

import { invalidateForEvent } from '../queries/invalidation';
import { selectIsOnline, useConnectionStore } from '../stores/connectionStore';
import {
  markExpenseRejected,
  markExpenseSent,
  removeAcknowledgedExpense,
  useExpenseQueueStore,
} from '../stores/expenseQueueStore';
import { calculateBackoffDelay } from '../utils/backoff';
import { apiClient } from './apiClient';
import { isTransientError } from './apiErrors';
import { showError } from './feedback';

/** Requests that the server has stored and whose entries are still in the queue. */
const acknowledgedRequests = new WeakSet();

function findNextEntry() {
  const { entries } = useExpenseQueueStore.getState();
  return entries.find((entry) => !entry.rejection && !acknowledgedRequests.has(entry.request));
}

/** The entry stays until the lists contain the stored expense, so that its row does not vanish. */
async function removeEntryAfterRefetch({ spaceId, request }) {
  await invalidateForEvent({ type: 'expense.changed', spaceId });
  await removeAcknowledgedExpense(request.id);
}

/** Sends one entry. Throws when it must be sent again; the server ignores a repeated id. */
async function sendExpense(expenseId) {
  const entry = await markExpenseSent(expenseId);
  if (!entry) return;
  try {
    await apiClient.post(`/spaces/${entry.spaceId}/expenses`, entry.request);
  } catch (error) {
    if (isTransientError(error) || error.status === 401) throw error;
    await markExpenseRejected(expenseId, error);
    showError(error);
    return;
  }
  acknowledgedRequests.add(entry.request);
  // Not awaited, so that a slow read does not delay the next entry. An entry whose removal fails is
  // sent again when the queue is next opened.
  Promise.allSettled([removeEntryAfterRefetch(entry)]);
}

/**
 * Sends queued expenses in order: when one is added, on reconnect, on foreground, and with backoff
 * after a failure. Returns the function that stops it.
 */
export function startExpenseSync() {
  let isStopped = false;
  let isSending = false;
  let failureCount = 0;
  let retryTimer;

  async function sendQueue() {
    if (isSending) return;
    isSending = true;
    clearTimeout(retryTimer);
    try {
      while (!isStopped && useConnectionStore.getState().hasNetwork && findNextEntry()) {
        await sendExpense(findNextEntry().request.id);
        failureCount = 0;
      }
    } catch {
      if (!isStopped) retryTimer = setTimeout(sendQueue, calculateBackoffDelay(failureCount));
      failureCount += 1;
    } finally {
      isSending = false;
    }
  }

  const unsubscribeFunctions = [
    useExpenseQueueStore.subscribe(sendQueue),
    useConnectionStore.subscribe((state, previousState) => {
      const hasRegainedNetwork = state.hasNetwork && !previousState.hasNetwork;
      const hasRegainedServer = selectIsOnline(state) && !selectIsOnline(previousState);
      if (hasRegainedNetwork || hasRegainedServer) sendQueue();
    }),
    focusManager.subscribe((isFocused) => isFocused && sendQueue()),
  ];
  sendQueue();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
