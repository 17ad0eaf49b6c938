import { api } from '../../api/generated/endpoints';

/**
 * Applies `updateData(draft, queryArguments)` to every cached result of an endpoint. A response in
 * flight may predate the change and would overwrite it, so the update is repeated after that
 * response: `updateData` must be idempotent.
 */
export function updateCacheEntries(endpointName, updateData) {
  return (dispatch, getState) => {
    for (const queryArguments of api.util.selectCachedArgsForQuery(getState(), endpointName)) {
      const applyUpdate = () =>
        dispatch(
          api.util.updateQueryData(endpointName, queryArguments, (draft) => {
            updateData(draft, queryArguments);
          }),
        );
      const applyUpdateIfLoaded = () =>
        api.endpoints[endpointName].select(queryArguments)(getState()).data && applyUpdate();

      applyUpdateIfLoaded();
      const request = dispatch(api.util.getRunningQueryThunk(endpointName, queryArguments));
      request?.then(applyUpdateIfLoaded);
    }
  };
}

/** True if `cachedRecord` is a later version than `record`. Events can arrive out of order. */
export function isSuperseded(record, cachedRecord) {
  return Boolean(cachedRecord) && Date.parse(cachedRecord.updatedAt) > Date.parse(record.updatedAt);
}
