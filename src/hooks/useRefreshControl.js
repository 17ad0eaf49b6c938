import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useSnackbar } from '../components/overlays/SnackbarProvider';
import { colors } from '../theme';

/**
 * Returns the `refreshControl` of a list or scroll view. It spins only for a pull, never for a
 * background refetch, and reports a failed refresh in a snackbar.
 *
 * @param {() => Promise<object | object[]>} [refetch] Resolves with one or more query results.
 */
export function useRefreshControl(refetch) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { showError } = useSnackbar();

  async function handleRefresh() {
    setIsRefreshing(true);
    const results = [await refetch()].flat();
    setIsRefreshing(false);
    const failedResult = results.find((result) => result?.error);
    if (failedResult) {
      showError(failedResult.error);
    }
  }

  return (
    refetch && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    )
  );
}
