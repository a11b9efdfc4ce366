/** Returns one query result, as QueryView takes it, for `data` that was derived from `queries`. */
export const combineQueries = (queries, data) => ({
  data,
  error: queries.find((query) => query.error)?.error ?? null,
  isFetching: queries.some((query) => query.isFetching),
  refetch: () => Promise.all(queries.map((query) => query.refetch())),
});
