import { useMemo } from 'react';

/** A row that moves between two page requests can appear in both pages. The first copy is kept. */
function mergePages(pages) {
  const itemsById = new Map();
  for (const item of pages.flatMap((page) => page.items)) {
    if (!itemsById.has(item.id)) {
      itemsById.set(item.id, item);
    }
  }
  return [...itemsById.values()];
}

/**
 * Reads a cursor-paged list. Pass the result to <PagedList> or <ListFooter>.
 *
 * @param {object} endpoint The result of injectPagedEndpoint.
 * @param {object} [queryArguments] The generated endpoint's arguments, without `cursor`.
 * @param {object} [options] RTK Query hook options, such as `pollingInterval`.
 */
export function usePagedList(endpoint, queryArguments = {}, options) {
  const query = endpoint.useInfiniteQuery(queryArguments, options);
  const pages = query.currentData?.pages;
  const items = useMemo(() => mergePages(pages ?? []), [pages]);
  const error = query.isError ? query.error : undefined;
  const nextPageError = query.isFetchNextPageError ? error : undefined;
  const previousPageError = query.isFetchPreviousPageError ? error : undefined;

  return {
    items,
    pages,
    /** True until the first page for these arguments has arrived or failed. */
    isLoading: !pages && !error,
    /** Set only when there is no page to show. */
    error: pages ? undefined : error,
    refetch: query.refetch,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    nextPageError,
    retryNextPage: query.fetchNextPage,
    /** These apply only to an endpoint with getPreviousPageParam. */
    hasPreviousPage: query.hasPreviousPage,
    isFetchingPreviousPage: query.isFetchingPreviousPage,
    previousPageError,
    retryPreviousPage: query.fetchPreviousPage,
    loadPreviousPage() {
      if (query.hasPreviousPage && !query.isFetching && !previousPageError) {
        query.fetchPreviousPage();
      }
    },
    /** For onEndReached. After a failure, only retryNextPage requests the page again. */
    loadNextPage() {
      if (query.hasNextPage && !query.isFetching && !nextPageError) {
        query.fetchNextPage();
      }
    },
  };
}
