/** Treats several query hook results as one resource. `error` is set only while data is missing. */
export function combineQueries(queries) {
  return {
    isLoaded: queries.every((query) => query.data),
    error: queries.find((query) => !query.data && query.error)?.error,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
