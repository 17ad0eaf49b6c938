import { api } from '../api/generated/endpoints';
import { useOptimisticMutation } from './useOptimisticMutation';

/** Returns a function that changes the business optimistically, and rolls back on failure. */
export function useBusinessUpdate() {
  const submitUpdate = useOptimisticMutation(api.endpoints.updateBusiness);

  return function updateBusiness(changes) {
    const cacheUpdate = api.util.updateQueryData('getBusiness', undefined, (business) => {
      Object.assign(business, changes);
    });
    return submitUpdate({ body: changes }, { cacheUpdate });
  };
}
