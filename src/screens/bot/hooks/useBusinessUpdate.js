import { useDispatch } from 'react-redux';

import { api, useUpdateBusinessMutation } from '../../../api/generated/endpoints';
import { useSnackbar } from '../../../components';

/** Returns a function that changes the business optimistically, and rolls back on failure. */
export function useBusinessUpdate() {
  const dispatch = useDispatch();
  const { showError } = useSnackbar();
  const [requestUpdate] = useUpdateBusinessMutation();

  return async function updateBusiness(changes) {
    const patch = dispatch(
      api.util.updateQueryData('getBusiness', undefined, (business) => {
        Object.assign(business, changes);
      }),
    );
    const { error } = await requestUpdate({ body: changes });
    if (error) {
      patch.undo();
      showError(error, { onRetry: () => updateBusiness(changes) });
    }
  };
}
