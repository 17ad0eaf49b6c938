// A session that was signed out without a connection receives pushes until its token is revoked.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { api } from '../../api/generated/endpoints';

const STORAGE_KEY = 'shopbell.unrevokedTokens';
const RETRY_INTERVAL_MS = 30_000;

const { revokeToken } = api.injectEndpoints({
  overrideExisting: true,
  endpoints: (build) => ({
    revokeToken: build.mutation({
      query: (token) => ({ url: '/api/v1/auth/logout', method: 'POST', token }),
    }),
  }),
}).endpoints;

async function loadTokens() {
  return JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) ?? [];
}

function saveTokens(tokens) {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
}

/** Takes the result of a sign-out request. A 401 means that the token was already invalid. */
export function isTokenRevoked({ error }) {
  return !error || error.status === 401;
}

export async function queueSignOut(token) {
  await saveTokens([...(await loadTokens()), token]);
}

/**
 * Revokes the queued tokens whenever the server may be reachable, whoever is signed in.
 *
 * @returns {() => void} Removes the listeners.
 */
export function retryPendingSignOuts(dispatch) {
  async function revokeQueuedTokens() {
    for (const token of await loadTokens()) {
      if (isTokenRevoked(await dispatch(revokeToken.initiate(token, { track: false })))) {
        await saveTokens((await loadTokens()).filter((queuedToken) => queuedToken !== token));
      }
    }
  }

  const intervalId = setInterval(revokeQueuedTokens, RETRY_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', revokeQueuedTokens);
  // NetInfo also calls a new listener with the current state, which covers the launch.
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected) {
      revokeQueuedTokens();
    }
  });

  return () => {
    clearInterval(intervalId);
    appStateSubscription.remove();
    unsubscribeFromNetInfo();
  };
}
