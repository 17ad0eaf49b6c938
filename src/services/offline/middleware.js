import { createListenerMiddleware } from '@reduxjs/toolkit';

import { addResponseCacheListeners } from './responseCache';
import { addUnsentMessageListeners } from './unsentMessages';

/** @param {import('../ServicesContext').Services} services */
export function createOfflineMiddleware(services) {
  const { middleware, startListening } = createListenerMiddleware({
    // With a full disk, the app continues to work from memory.
    onError: (error) => console.warn('An offline storage operation failed.', error),
  });
  addResponseCacheListeners(startListening, services);
  addUnsentMessageListeners(startListening, services);
  return middleware;
}
