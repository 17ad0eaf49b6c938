import { isPending, isRejectedWithValue } from '@reduxjs/toolkit';
import Constants from 'expo-constants';

import { api } from '../../api/generated/endpoints';
import { contactDeleted } from '../../redux/actions';
import { selectAccountId, sessionEnded } from '../../redux/sessionSlice';
import { isCachedQuery } from './cachedOperations';

const WRITE_INTERVAL_MS = 500;

const selectQueries = (state) => state[api.reducerPath].queries;
const isNotFound = (error) => error?.status === 404;

/** No account reads another's rows, and no app version reads a format that another one wrote. */
function selectStorageKey(state, queryCacheKey) {
  return [Constants.expoConfig.version, selectAccountId(state), queryCacheKey].join('/');
}

function truncateToFirstPage(data) {
  return data.pageParams
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/**
 * Copies query results to the offline database, socket updates included, and gives a query its
 * stored result until the server's response replaces it.
 */
export function addResponseCacheListeners(startListening, { offlineDatabase }) {
  const storedResults = new WeakSet();

  startListening({
    predicate: (action) => isPending(action) && isCachedQuery(action.meta.arg),
    effect: async ({ meta }, { dispatch, getState }) => {
      const { endpointName, originalArgs, queryCacheKey } = meta.arg;
      const storageKey = selectStorageKey(getState(), queryCacheKey);

      function needsStoredResult() {
        const query = selectQueries(getState())[queryCacheKey];
        const isSameAccount = selectStorageKey(getState(), queryCacheKey) === storageKey;
        return isSameAccount && query && query.data === undefined && !isNotFound(query.error);
      }

      const value = needsStoredResult() && (await offlineDatabase.readResponse(storageKey));
      if (value && needsStoredResult()) {
        // Unlike an upsert, a patch leaves the request running.
        const patches = [{ op: 'replace', path: [], value }];
        dispatch(api.util.patchQueryData(endpointName, originalArgs, patches));
        storedResults.add(selectQueries(getState())[queryCacheKey].data);
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectQueries(state) !== selectQueries(previousState),
    effect: async (_action, { delay, getState, subscribe, unsubscribe }) => {
      unsubscribe();
      await delay(WRITE_INTERVAL_MS);
      subscribe();

      const state = getState();
      const changedQueries = Object.entries(selectQueries(state)).filter(
        ([, query]) =>
          query.data &&
          !storedResults.has(query.data) &&
          !isNotFound(query.error) &&
          isCachedQuery(query),
      );
      await Promise.all(
        changedQueries.map(([queryCacheKey, { data }]) => {
          storedResults.add(data);
          const storageKey = selectStorageKey(state, queryCacheKey);
          return offlineDatabase.writeResponse(storageKey, truncateToFirstPage(data));
        }),
      );
    },
  });

  startListening({
    predicate: (action) =>
      isRejectedWithValue(action) && isNotFound(action.payload) && isCachedQuery(action.meta.arg),
    effect: ({ meta }, { getState }) =>
      offlineDatabase.deleteResponsesContaining(
        selectStorageKey(getState(), meta.arg.queryCacheKey),
      ),
  });

  startListening({
    actionCreator: contactDeleted,
    effect: ({ payload: { id, conversationIds } }) =>
      Promise.all(
        [id, ...conversationIds].map((recordId) =>
          offlineDatabase.deleteResponsesContaining(recordId),
        ),
      ),
  });

  startListening({ actionCreator: sessionEnded, effect: () => offlineDatabase.clearResponses() });
}
