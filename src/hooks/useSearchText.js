import { useState } from 'react';

import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DELAY_MS = 300;
const MAX_SEARCH_LENGTH = 100;

/** Returns the props of a <SearchField>, and its trimmed and debounced text as `search`. */
export function useSearchText() {
  const [value, onChangeText] = useState('');
  const search = useDebouncedValue(value.trim(), SEARCH_DELAY_MS);

  return { search, fieldProps: { value, onChangeText, maxLength: MAX_SEARCH_LENGTH } };
}
