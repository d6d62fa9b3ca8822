import { getPeriod } from '@hanjip/domain/dates';
import { calculateShares } from '@hanjip/domain/splits';

/** Returns a queue entry in the shape of a stored expense, with the entry as `queueEntry`. */
export function toQueuedExpense(queueEntry) {
  const { participants, ...fields } = queueEntry.request;
  const shares = calculateShares(queueEntry.request).map((share, index) => ({
    ...participants[index],
    ...share,
  }));
  return { ...fields, shares, queueEntry };
}

/**
 * Merges the queue into one month's stored expenses, newest first. Entries that were refused or
 * belong to another month come first, with `isPinned`, so that none is out of sight.
 */
export function mergeQueuedExpenses({ storedExpenses, queueEntries, period }) {
  if (queueEntries.length === 0) return storedExpenses;
  const storedIds = new Set(storedExpenses.map((expense) => expense.id));
  const queuedExpenses = queueEntries
    .filter((entry) => !storedIds.has(entry.request.id))
    .map((entry) => ({
      ...toQueuedExpense(entry),
      isPinned: Boolean(entry.rejection) || getPeriod(entry.request.expenseDate) !== period,
    }))
    .reverse();
  const monthExpenses = [...queuedExpenses.filter((entry) => !entry.isPinned), ...storedExpenses];
  monthExpenses.sort(
    (first, second) => Date.parse(second.expenseDate) - Date.parse(first.expenseDate),
  );
  return [...queuedExpenses.filter((entry) => entry.isPinned), ...monthExpenses];
}
