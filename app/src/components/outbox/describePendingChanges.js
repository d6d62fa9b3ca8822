/** Says whether totals include the unsynced changes. Returns undefined if there are none. */
export function describePendingChanges(t, { pendingCount, isUncertain }) {
  if (isUncertain) return t('outbox.mayExcludePending');
  return pendingCount > 0 ? t('outbox.includesPending', { count: pendingCount }) : undefined;
}
