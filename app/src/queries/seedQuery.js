/** Caches `data` as stale, unless a screen keeps that query current. */
export function seedQuery(queryClient, queryKey, data) {
  if (queryClient.getQueryCache().find({ queryKey })?.isActive()) return;
  queryClient.setQueryData(queryKey, data);
  queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
}
