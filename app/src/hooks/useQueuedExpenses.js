import { useShallow } from 'zustand/react/shallow';

import { useExpenseQueueStore } from '../stores/expenseQueueStore';

/** Returns the queue entries of `spaceId`, or of every space when it is omitted. */
export function useQueuedExpenses(spaceId) {
  return useExpenseQueueStore(
    useShallow(({ entries }) => entries.filter((entry) => !spaceId || entry.spaceId === spaceId)),
  );
}
