import { api } from './generated/endpoints';

function getEndpointDefinition(operationId) {
  if (!api.endpoints[operationId]) {
    throw new Error(`operationId "${operationId}" is not a generated endpoint`);
  }
  // This callback is RTK Query's only public access to an endpoint's definition.
  let endpointDefinition;
  api.enhanceEndpoints({
    endpoints: {
      [operationId]: (definition) => {
        endpointDefinition = definition;
      },
    },
  });
  return endpointDefinition;
}

/**
 * Adds the infinite query `<operationId>Pages` for a generated endpoint that takes `cursor` and
 * returns `{ items, nextCursor }`. Call it once, at module level, and pass the result to
 * usePagedList.
 *
 * @param {string} operationId
 * @param {object} [overrides] Further infinite query options, such as `providesTags`.
 */
export function injectPagedEndpoint(operationId, overrides) {
  const { query, providesTags } = getEndpointDefinition(operationId);
  const endpointName = `${operationId}Pages`;

  return api.injectEndpoints({
    // Fast Refresh evaluates the calling module again.
    overrideExisting: true,
    endpoints: (build) => ({
      [endpointName]: build.infiniteQuery({
        infiniteQueryOptions: {
          initialPageParam: '',
          getNextPageParam: (lastPage) => lastPage.nextCursor,
        },
        query: ({ queryArg, pageParam }) => query({ ...queryArg, cursor: pageParam || undefined }),
        providesTags,
        ...overrides,
      }),
    }),
  }).endpoints[endpointName];
}
