/** Presents several queries as one for QueryState. `data` is an array, set once all have data. */
export function combineQueries(...queries) {
  const incompleteQueries = queries.filter((query) => query.data === undefined);
  const refetch = () => Promise.all(queries.map((query) => query.refetch()));
  if (incompleteQueries.length === 0) {
    return { ...queries[0], data: queries.map((query) => query.data), refetch };
  }
  const blockingQuery =
    incompleteQueries.find((query) => query.isError || query.isPaused) ?? incompleteQueries[0];
  return { ...blockingQuery, refetch };
}
