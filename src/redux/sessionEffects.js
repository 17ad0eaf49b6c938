import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { Image } from 'expo-image';
import { jwtDecode } from 'jwt-decode';

import { api } from '../api/generated/endpoints';
import { deleteSession, loadSession, saveSession } from '../services/sessionStorage';
import { onboardingCompleted, selectSession, sessionEnded, sessionStarted } from './sessionSlice';

function isTokenExpired(token) {
  return jwtDecode(token).exp * 1000 <= Date.now();
}

export function restoreSession() {
  return async (dispatch) => {
    try {
      const session = await loadSession();
      if (session && !isTokenExpired(session.token)) {
        dispatch(sessionStarted(session));
      } else {
        dispatch(sessionEnded({ hasExpired: session !== null }));
      }
    } catch (error) {
      console.warn('The stored session is unreadable and was discarded.', error);
      dispatch(sessionEnded());
    }
  };
}

/** Mirrors the session to storage. Its end cancels requests and removes pushes and cached files. */
export function createSessionMiddleware({ fileSharing, notifications }) {
  const listener = createListenerMiddleware();
  listener.startListening({
    matcher: isAnyOf(sessionStarted, onboardingCompleted),
    effect: (_action, { getState }) => saveSession(selectSession(getState())),
  });
  listener.startListening({
    matcher: api.endpoints.getBusiness.matchFulfilled,
    effect: ({ payload: business }, { dispatch, getState }) => {
      // Stored with the token, so that later launches need no request to choose the first screen.
      const { token, isOnboarded } = selectSession(getState());
      if (token && !isOnboarded && business.onboardingCompleted) {
        dispatch(onboardingCompleted());
      }
    },
  });
  // As separate listeners, a failure of one does not skip the others.
  const cleanupEffects = [
    (_action, { dispatch }) => dispatch(api.util.resetApiState()),
    () => deleteSession(),
    () => notifications.dismissAll(),
    () => fileSharing.deleteDownloads(),
    () => Image.clearDiskCache(),
  ];
  for (const effect of cleanupEffects) {
    listener.startListening({ actionCreator: sessionEnded, effect });
  }
  return listener.middleware;
}
