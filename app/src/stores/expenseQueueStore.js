import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const FORMAT_VERSION = 1;

/**
 * New expenses that the server has not acknowledged, oldest first. An entry is
 * `{ spaceId, request, isSent, rejection }`: `isSent` means that the server may already hold it, and
 * `rejection` is the `{ code, details }` of a refusal.
 */
export const useExpenseQueueStore = create(() => ({ profileId: null, entries: [] }));

function getStorageKey(profileId) {
  return `hanjip.expenseQueue.${profileId}`;
}

let lastOperation = Promise.resolve();

/** Runs storage operations one at a time, so that each starts from the previous one's result. */
function runExclusively(operation) {
  const result = lastOperation.then(operation);
  lastOperation = Promise.allSettled([result]);
  return result;
}

/** Stores the change before publishing it, so that every entry on screen survives a restart. */
function updateEntries(getNextEntries) {
  return runExclusively(async () => {
    const { profileId, entries } = useExpenseQueueStore.getState();
    if (profileId === null) throw new Error('The expense queue is closed: profileId is null.');
    const nextEntries = getNextEntries(entries);
    const stored = JSON.stringify({ version: FORMAT_VERSION, entries: nextEntries });
    await AsyncStorage.setItem(getStorageKey(profileId), stored);
    useExpenseQueueStore.setState({ entries: nextEntries });
    return nextEntries;
  });
}

function findEntry(entries, expenseId) {
  return entries.find((entry) => entry.request.id === expenseId);
}

function patchEntry(entries, expenseId, changes) {
  return entries.map((entry) =>
    entry.request.id === expenseId ? { ...entry, ...changes } : entry,
  );
}

function omitEntry(entries, expenseId) {
  return entries.filter((entry) => entry.request.id !== expenseId);
}

function requireUnsentEntry(entries, expenseId) {
  if (findEntry(entries, expenseId)?.isSent === false) return;
  const error = new Error(`The queued expense with id ${expenseId} has already been sent.`);
  throw Object.assign(error, { code: 'expense_already_sent' });
}

export function openExpenseQueue(profileId) {
  return runExclusively(async () => {
    const stored = await AsyncStorage.getItem(getStorageKey(profileId));
    useExpenseQueueStore.setState({ profileId, entries: stored ? JSON.parse(stored).entries : [] });
  });
}

/** Unloads the queue and leaves it in storage for the account's next sign-in. */
export function closeExpenseQueue() {
  return runExclusively(() => useExpenseQueueStore.setState({ profileId: null, entries: [] }));
}

export async function deleteExpenseQueue(profileId) {
  await closeExpenseQueue();
  await AsyncStorage.removeItem(getStorageKey(profileId));
}

export function enqueueExpense(spaceId, request) {
  return updateEntries((entries) => [
    ...omitEntry(entries, request.id),
    { spaceId, request, isSent: false, rejection: null },
  ]);
}

export function replaceQueuedExpense(request) {
  return updateEntries((entries) => {
    requireUnsentEntry(entries, request.id);
    return patchEntry(entries, request.id, { request, rejection: null });
  });
}

export function discardQueuedExpense(expenseId) {
  return updateEntries((entries) => {
    requireUnsentEntry(entries, expenseId);
    return omitEntry(entries, expenseId);
  });
}

/** Locks the entry against edits and returns it, or undefined if it was discarded meanwhile. */
export async function markExpenseSent(expenseId) {
  const entries = await updateEntries((current) =>
    patchEntry(current, expenseId, { isSent: true }),
  );
  return findEntry(entries, expenseId);
}

export function markExpenseRejected(expenseId, { code, details }) {
  const changes = { isSent: false, rejection: { code, details } };
  return updateEntries((entries) => patchEntry(entries, expenseId, changes));
}

export function removeAcknowledgedExpense(expenseId) {
  return updateEntries((entries) => omitEntry(entries, expenseId));
}
