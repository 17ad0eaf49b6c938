import { api } from '../../../api/generated/endpoints';
import { useOptimisticMutation } from '../../../hooks';

/** Returns a function that dismisses or restores the checklist optimistically. */
export function useSetupDismissal() {
  const updateSetup = useOptimisticMutation(api.endpoints.updateSetup);

  return function setDismissed(dismissed, onSuccess) {
    const cacheUpdate = api.util.updateQueryData('getSetup', undefined, (setup) => {
      setup.dismissed = dismissed;
    });
    return updateSetup({ body: { dismissed } }, { cacheUpdate, onSuccess });
  };
}
