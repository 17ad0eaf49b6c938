import { usePagedList } from './usePagedList';
import { useSearchText } from './useSearchText';

/** Reads a paged `endpoint` whose `search` parameter follows a <SearchField>. */
export function useSearchableList(endpoint, queryArguments) {
  const { search, fieldProps } = useSearchText();
  const list = usePagedList(endpoint, { ...queryArguments, search });

  return { list, isSearching: search !== '', searchFieldProps: fieldProps };
}
