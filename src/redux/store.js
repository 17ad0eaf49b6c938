import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import { createOfflineMiddleware } from '../services/offline/middleware';
import { chatSlice } from './chatSlice';
import { outboxSlice } from './outboxSlice';
import { createSessionMiddleware } from './sessionEffects';
import { sessionEnded, sessionSlice } from './sessionSlice';

const combinedReducer = combineSlices(baseApi, chatSlice, outboxSlice, sessionSlice);

/** Resets every slice when the session ends, so that no data reaches the next account. */
function reduceRootState(state, action) {
  return combinedReducer(sessionEnded.match(action) ? undefined : state, action);
}

/** @param {import('../services/ServicesContext').Services} services The thunks' extra argument. */
export function createStore(services) {
  return configureStore({
    reducer: reduceRootState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks would traverse every cached response on every action.
        immutableCheck: { ignoredPaths: [baseApi.reducerPath] },
        serializableCheck: { ignoredPaths: [baseApi.reducerPath] },
      })
        .prepend(createSessionMiddleware(services), createOfflineMiddleware(services))
        .concat(baseApi.middleware),
  });
}
