import { api } from '../../api/generated/endpoints';
import { injectPagedEndpoint } from '../../api/pagination';
import { findItem } from '../../services/cache/pages';

export const productPages = injectPagedEndpoint('listProducts');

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
    dispatch(shiftCachedStock(productId, delta));
    const result = await dispatch(
      api.endpoints.adjustProductStock.initiate({ productId, body: { delta } }),
    );
    if (result.error) {
      dispatch(shiftCachedStock(productId, -delta));
    }
    return result;
  };
}
