import { useState } from 'react';

import { useDebouncedValue, usePagedList } from '../../../hooks';

const SEARCH_DELAY_MS = 300;
const MAX_SEARCH_LENGTH = 100;

/** Reads a paged `endpoint` whose `search` parameter follows a <SearchField>. */
export function useSearchableList(endpoint, queryArguments) {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);

  return {
    list: usePagedList(endpoint, { ...queryArguments, search }),
    isSearching: search !== '',
    searchFieldProps: {
      value: searchText,
      onChangeText: setSearchText,
      maxLength: MAX_SEARCH_LENGTH,
    },
  };
}
