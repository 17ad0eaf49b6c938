import { api } from '../../api/generated/endpoints';
import { injectPagedEndpoint } from '../../api/pagination';
import { findItem } from '../../services/cache/pages';

const REFETCH_DELAY_MS = 2000;

export const productPages = injectPagedEndpoint('listProducts');

// A refetch after every tap would reload every loaded page, and would remove a row from the Low stock
// list while its stepper is still being tapped.
api.enhanceEndpoints({ endpoints: { adjustProductStock: { invalidatesTags: [] } } });

let refetchTimeoutId;

function scheduleRefetch(dispatch) {
  clearTimeout(refetchTimeoutId);
  refetchTimeoutId = setTimeout(
    () => dispatch(api.util.invalidateTags(['Products'])),
    REFETCH_DELAY_MS,
  );
}

function shiftCachedStock(productId, delta) {
  function shiftStock({ pages }) {
    const product = findItem(pages, productId);
    if (product) {
      product.stock += delta;
      product.availableQuantity += delta;
    }
  }

  return (dispatch, getState) => {
    for (const queryArguments of api.util.selectCachedArgsForQuery(getState(), productPages.name)) {
      dispatch(api.util.updateQueryData(productPages.name, queryArguments, shiftStock));
    }
  };
}

/**
 * Adds `delta` to a product's stock, optimistically. The rollback subtracts `delta` instead of
 * restoring a snapshot, because several adjustments can be in flight.
 */
export function adjustStock(productId, delta) {
  return async (dispatch) => {
    clearTimeout(refetchTimeoutId);
    dispatch(shiftCachedStock(productId, delta));
    const result = await dispatch(
      api.endpoints.adjustProductStock.initiate({ productId, body: { delta } }),
    );
    if (result.error) {
      dispatch(shiftCachedStock(productId, -delta));
    }
    scheduleRefetch(dispatch);
    return result;
  };
}
