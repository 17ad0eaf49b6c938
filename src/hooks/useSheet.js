import { useCallback, useState } from 'react';

/** The state of a sheet about one `value`, which remains set during the closing animation. */
export function useSheet() {
  const [state, setState] = useState({ isOpen: false, value: undefined });
  const openSheet = useCallback((value) => setState({ isOpen: true, value }), []);
  const closeSheet = useCallback(() => setState(({ value }) => ({ isOpen: false, value })), []);

  return { ...state, openSheet, closeSheet };
}
