import { useDispatch } from 'react-redux';

import { useSnackbar } from '../components/overlays/SnackbarProvider';

/**
 * Returns a function that dispatches `cacheUpdate`, an `api.util.updateQueryData` thunk, and calls
 * the mutation `endpoint`. A failure undoes the update and is shown with Retry.
 */
export function useOptimisticMutation(endpoint) {
  const dispatch = useDispatch();
  const { showError } = useSnackbar();

  return async function submitMutation(mutationArguments, { cacheUpdate, onSuccess }) {
    const patch = dispatch(cacheUpdate);
    const { error } = await dispatch(endpoint.initiate(mutationArguments, { track: false }));
    if (!error) {
      onSuccess?.();
      return;
    }
    patch.undo();
    showError(error, {
      onRetry: () => submitMutation(mutationArguments, { cacheUpdate, onSuccess }),
    });
  };
}
